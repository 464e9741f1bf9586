import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import type { Refusal } from '@schemas/actions/action';
import { RefusalError } from './refusal-error';

function toRefusal(error: unknown): Refusal {
  if (!(error instanceof FunctionsError)) return { reason: 'unknown' };
  if (error.details) return error.details as Refusal;
  // A request that got no answer is "internal" like a crash; only its HTTP status of 0 differs.
  const unanswered = error.code === 'functions/deadline-exceeded' || error.message.endsWith('[0]');
  if (unanswered) return { reason: 'offline' };
  return { reason: error.code === 'functions/unauthenticated' ? 'expired' : 'unknown' };
}

/** Calls a Cloud Function. It fails with a `RefusalError` only. */
export async function callFunction<Output>(
  functions: Functions,
  name: 'employee' | 'admin' | 'standing',
  data: unknown,
  timeout = 30_000,
): Promise<Output> {
  try {
    return (await httpsCallable<unknown, Output>(functions, name, { timeout })(data)).data;
  } catch (error) {
    throw new RefusalError(toRefusal(error));
  }
}
