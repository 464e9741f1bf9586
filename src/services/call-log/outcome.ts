import type { LoggedCall } from '@schemas/call-record';

type Outcome =
  'incoming' | 'outgoing' | 'missed' | 'declined' | 'no-answer' | 'busy' | 'cancelled' | 'failed';

/** The word for a row of the log: a key of `calls:outcomes`. */
export function outcomeOf(call: Pick<LoggedCall, 'direction' | 'result' | 'detail'>): Outcome {
  const { direction, result, detail } = call;
  if (result === 'answered') return direction === 'in' ? 'incoming' : 'outgoing';
  if (direction === 'in') return result === 'declined' ? result : 'missed';
  return detail ?? (result === 'missed' ? 'no-answer' : result);
}
