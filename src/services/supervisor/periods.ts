import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { CallStats, TimeRange } from '@schemas/call-stats';

/** The first and the last day of each, counted from today. */
const PRESETS = { today: [0, 0], yesterday: [-1, -1], week: [-6, 0], month: [-29, 0] } as const;

type Preset = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as Preset[];

/** Any moment of the first day and of the last. */
export interface Days {
  first: number;
  last: number;
}

export type Period = Preset | Days;

export function daysOf(period: Period, now: number): Days {
  if (typeof period !== 'string') return period;
  const [first, last] = PRESETS[period];
  return { first: addDays(now, first).getTime(), last: addDays(now, last).getTime() };
}

/** Whole days of the phone's time zone, which are not all 24 hours long. */
export function rangeOf({ first, last }: Days): TimeRange {
  return { from: startOfDay(first).getTime(), to: startOfDay(addDays(last, 1)).getTime() };
}

/** Whole percent, which reads 100 only if nothing was missed and 0 only if nothing was answered. */
export function answerRate({ accepted, missed }: Pick<CallStats, 'accepted' | 'missed'>): number {
  if (accepted === 0) return 0;
  const rounded = Math.round((100 * accepted) / (accepted + missed));
  return missed === 0 ? 100 : Math.min(99, Math.max(1, rounded));
}
