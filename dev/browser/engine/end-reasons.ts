import { C } from 'jssip';
import type { EndEvent, TerminateOptions } from 'jssip/lib/RTCSession';
import type { EndReason, EngineCall } from '@/platform/sip-engine';

const RESPONSES: [EndReason, number[]][] = [
  ['busy', [486, 600]],
  ['remote-declined', [603]],
  ['not-found', [404, 410, 484, 604]],
  ['no-answer', [408, 487]],
  ['unavailable', [480, 503]],
  ['not-encrypted', [488, 606]],
];

/** SIP's 200, or the telephone network's "non-selected user". */
const ANSWERED_ELSEWHERE = /SIP\s*;\s*cause=200|Q\.850\s*;\s*cause=26/i;

/** Why JsSIP ended a call that the engine did not end. */
export function endReasonOf(call: EngineCall, { originator, message, cause }: EndEvent): EndReason {
  if (cause === C.causes.RTP_TIMEOUT) return 'media-lost';
  if (originator !== 'remote' || !message) return 'failed';
  if (call.transferring) return 'transferred';
  if (call.phase === 'connected') return 'remote-hung-up';
  if ('status_code' in message) {
    return RESPONSES.find(([, codes]) => codes.includes(message.status_code))?.[0] ?? 'failed';
  }
  const elsewhere = ANSWERED_ELSEWHERE.test(message.getHeaders('Reason').join());
  return elsewhere ? 'answered-elsewhere' : 'remote-hung-up';
}

/** Only the user's own refusal is a 603, which stops their other phones ringing too. */
export function refusalFor(reason: EndReason): TerminateOptions {
  if (reason === 'declined') return { status_code: 603 };
  return { status_code: reason === 'turned-away' ? 486 : 480 };
}
