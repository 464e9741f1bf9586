import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { Refusal } from '@schemas/actions/action';

const CODES: Partial<Record<Refusal['reason'], FunctionsErrorCode>> = {
  invalid: 'invalid-argument',
  forbidden: 'permission-denied',
  disabled: 'permission-denied',
  expired: 'unauthenticated',
  'not-found': 'not-found',
  'too-many': 'resource-exhausted',
};

/** The error to throw when the answer is no. The client words the reason in its own language. */
export function refuse(reason: Refusal['reason'], field?: string): HttpsError {
  const details: Refusal = field ? { reason, field } : { reason };
  return new HttpsError(CODES[reason] ?? 'failed-precondition', reason, details);
}
