import type { ChannelProblem } from '@schemas/actions/channels';
import { cutText } from '@schemas/cut-text';

/** A failure after which the other side certainly has not taken the message. */
export class ChannelError extends Error {
  constructor(
    readonly kind: ChannelProblem['kind'],
    detail = '',
  ) {
    super(detail);
  }
}

export function problemOf(error: unknown): ChannelProblem {
  const kind = error instanceof ChannelError ? error.kind : 'unreachable';
  return { kind, detail: cutText(error instanceof Error ? error.message : String(error), 300) };
}

/** Classes a failure to open a connection. Nothing has been sent by then. */
export function connectionError(error: unknown): ChannelError {
  if (error instanceof ChannelError) return error;
  const { detail } = problemOf(error);
  // OpenSSL's words for a port that answers in plain text.
  if (/wrong version number|packet length too long/.test(detail))
    return new ChannelError('encryption');
  return new ChannelError(/certificate/i.test(detail) ? 'certificate' : 'unreachable', detail);
}
