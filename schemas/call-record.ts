import { z } from 'zod';

/** A SIP Call-ID or a caller's number is the far end's text, of any length that it likes. */
export const MAX_CALL_TEXT = 256;
export const callIdSchema = z.string().min(1).max(MAX_CALL_TEXT);
export const remoteNumberSchema = z.string().max(MAX_CALL_TEXT);

export const CALL_DIRECTIONS = ['in', 'out'] as const;
export type CallDirection = (typeof CALL_DIRECTIONS)[number];

export const CALL_RESULTS = ['answered', 'missed', 'declined', 'failed'] as const;
export type CallResult = (typeof CALL_RESULTS)[number];

/** `callRecords/{id}`. The caller's name is matched on the phone and is never part of it. */
export interface CallRecord {
  id: string;
  companyId: string;
  userId: string;
  /** The id that the phone and the PBX share for this call. */
  callId: string;
  direction: CallDirection;
  result: CallResult;
  remoteNumber: string;
  /** `matchKey(remoteNumber)`, by which customers are linked. */
  numberKey: string | null;
  startedAt: number;
  durationSec: number;
  customerId: string | null;
}

/** The one definition of a missed call, for the Missed list and the statistics alike. */
export function isMissed(call: Pick<CallRecord, 'direction' | 'result'>): boolean {
  return call.direction === 'in' && call.result !== 'answered';
}
