import { z } from 'zod';
import { timeSchema } from './document';

export const CALL_DIRECTIONS = ['in', 'out'] as const;
export type CallDirection = (typeof CALL_DIRECTIONS)[number];

export const CALL_RESULTS = ['answered', 'missed', 'declined', 'failed'] as const;
export type CallResult = (typeof CALL_RESULTS)[number];

/** A SIP Call-ID or a caller's number is the far end's text, of any length that it likes. */
export const MAX_CALL_TEXT = 256;
export const MAX_CALL_SECONDS = 24 * 3600;

export const callIdSchema = z.string().min(1).max(MAX_CALL_TEXT);
export const remoteNumberSchema = z.string().max(MAX_CALL_TEXT);

/** An ended call as one phone saw it. Being strict, it has no room for a name. */
export const callReportSchema = z.strictObject({
  callId: callIdSchema,
  direction: z.enum(CALL_DIRECTIONS),
  result: z.enum([...CALL_RESULTS, 'answered-elsewhere']),
  detail: z.enum(['busy', 'cancelled']).nullable(),
  remoteNumber: remoteNumberSchema,
  startedAt: timeSchema,
  durationSec: z.int().min(0).max(MAX_CALL_SECONDS),
});
export type CallReport = z.infer<typeof callReportSchema>;

/** `callRecords/{id}`. The caller's name is matched on the phone and is never part of it. */
export interface CallRecord {
  id: string;
  companyId: string;
  userId: string;
  /** The id that the phone and the PBX share for this call. */
  callId: string;
  direction: CallDirection;
  result: CallResult;
  /** Why an outgoing call was not answered, where `result` alone does not say. */
  detail?: CallReport['detail'];
  remoteNumber: string;
  /** `matchKey(remoteNumber)`, by which customers are linked. Null for a colleague. */
  numberKey: string | null;
  startedAt: number;
  durationSec: number;
  customerId: string | null;
}

/** What a row of the log says, whether it comes from the server or has yet to reach it. */
export type LoggedCall = Pick<CallRecord, keyof CallReport> &
  Partial<Pick<CallRecord, 'customerId'>>;

/** A call that somebody else answered leaves no row. */
export function leavesRow(report: CallReport): report is CallReport & LoggedCall {
  return report.result !== 'answered-elsewhere';
}

/** The one definition of a missed call, for the Missed list and the statistics alike. */
export function isMissed(call: Pick<CallRecord, 'direction' | 'result'>): boolean {
  return call.direction === 'in' && call.result !== 'answered';
}
