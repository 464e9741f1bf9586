import type { CallQuality, EndedCall, EndReason } from '@/platform/sip-engine';
import { isRinging, type Call } from './state';

type CallStatus =
  | 'ringing'
  | 'calling'
  | 'ringback'
  | 'connecting'
  | 'reconnecting'
  | 'transferring'
  | 'held'
  | 'held-by-remote';

/** What to say of a call. Null: the two sides are simply talking. */
export function statusOf(call: Call): CallStatus | null {
  if (isRinging(call)) return 'ringing';
  if (call.phase === 'ringback') return 'ringback';
  if (call.phase !== 'connected') return call.direction === 'out' ? 'calling' : 'connecting';
  if (call.reconnecting) return 'reconnecting';
  if (call.transferring) return 'transferring';
  if (call.held) return 'held';
  return call.heldByRemote ? 'held-by-remote' : null;
}

export type QualityGrade = 'good' | 'fair' | 'poor';

/** The worst of the three figures decides. Past 300 ms there and back, people talk over each other. */
export function gradeOf({ lossPercent, jitterMs, roundTripMs }: CallQuality): QualityGrade {
  if (lossPercent > 8 || jitterMs > 80 || roundTripMs > 600) return 'poor';
  return lossPercent > 2 || jitterMs > 30 || roundTripMs > 300 ? 'fair' : 'good';
}

type Ending = EndReason | 'too-late';

/** Why the call in progress ended, as its user saw it. */
export function endingOf({ direction, connectedAt, reason }: EndedCall): Ending {
  const gaveUp = reason === 'no-answer' || reason === 'remote-hung-up';
  return direction === 'in' && connectedAt === null && gaveUp ? 'too-late' : reason;
}

/** Whether the call ended the way somebody meant it to, and so needs no explaining. */
export function endedAsMeant(call: EndedCall): boolean {
  return ['hung-up', 'remote-hung-up', 'declined', 'transferred'].includes(endingOf(call));
}
