import type { LoggedCall } from '@schemas/call-record';

export const PAGE_SIZE = 30;

type Dated = Pick<LoggedCall, 'callId' | 'startedAt'>;

/** One row for each call, newest first. Where two lists have a call, the later list is right. */
export function mergeRows<Row extends Dated>(...lists: Row[][]): Row[] {
  const byId = new Map(lists.flat().map((row) => [row.callId, row]));
  return [...byId.values()].sort((a, b) => b.startedAt - a.startedAt);
}

export function withoutRows<Row extends Dated>(rows: Row[], gone: Dated[]): Row[] {
  const ids = new Set(gone.map((row) => row.callId));
  return rows.filter((row) => !ids.has(row.callId));
}
