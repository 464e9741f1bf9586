const MAX_RANGE_DAYS = 366;

/** Clocks may go back within a range, which makes its days add up to a little more. */
const MAX_RANGE_MS = (MAX_RANGE_DAYS * 24 + 3) * 3_600_000;

/** From an instant up to, but not including, another. The phone turns its days into these. */
export interface TimeRange {
  from: number;
  to: number;
}

export interface CallStats extends TimeRange {
  agentId: string;
  accepted: number;
  missed: number;
}

export const CALL_OUTCOMES = ['accepted', 'missed'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export function rangeFault({ from, to }: TimeRange): 'range-reversed' | 'range-too-long' | null {
  if (to <= from) return 'range-reversed';
  return to - from > MAX_RANGE_MS ? 'range-too-long' : null;
}
