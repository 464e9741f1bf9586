import { MAX_CALL_SECONDS, MAX_CALL_TEXT, type CallReport } from '@schemas/call-record';
import { cutText } from '@schemas/cut-text';
import type { EndedCall, EndReason } from '@/platform/sip-engine';

type Result = Pick<CallReport, 'result'> & Partial<Pick<CallReport, 'detail'>>;

const UNANSWERED_OUT: Partial<Record<EndReason, Result>> = {
  'hung-up': { result: 'missed', detail: 'cancelled' },
  'no-answer': { result: 'missed' },
  busy: { result: 'declined', detail: 'busy' },
  'remote-declined': { result: 'declined' },
};

function resultOf({ direction, connectedAt, reason }: EndedCall): Result {
  if (connectedAt !== null) return { result: 'answered' };
  if (direction === 'out') return UNANSWERED_OUT[reason] ?? { result: 'failed' };
  return { result: reason === 'declined' || reason === 'answered-elsewhere' ? reason : 'missed' };
}

/** Always within the server's limits: one refused call would hold up all those behind it. */
export function toReport(call: EndedCall): CallReport {
  const seconds = Math.round((call.endedAt - (call.connectedAt ?? call.endedAt)) / 1000);
  return {
    callId: cutText(call.id, MAX_CALL_TEXT) || String(call.startedAt),
    direction: call.direction,
    detail: null,
    ...resultOf(call),
    remoteNumber: cutText(call.remoteNumber, MAX_CALL_TEXT),
    startedAt: Math.round(call.startedAt),
    durationSec: Math.min(Math.max(seconds, 0), MAX_CALL_SECONDS),
  };
}
