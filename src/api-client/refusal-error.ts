import type { Refusal } from '@schemas/actions/action';

/** A failure that the catalogue can word, under `reasons.<reason>`. */
export class RefusalError extends Error {
  readonly reason: Refusal['reason'];
  readonly field: string | undefined;

  constructor({ reason, field }: Refusal) {
    super(field ? `${reason}: ${field}` : reason);
    this.reason = reason;
    this.field = field;
  }
}

export function reasonOf(error: unknown): Refusal['reason'] {
  return error instanceof RefusalError ? error.reason : 'unknown';
}
