import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

const MORNING_HOUR = 8;
const MINUTES = { halfHour: 30, hour: 60, twoHours: 120, fourHours: 240 };

export const PAUSE_CHOICES = ['halfHour', 'hour', 'twoHours', 'fourHours', 'morning'] as const;

export function pauseEnd(choice: (typeof PAUSE_CHOICES)[number], now: number): number {
  if (choice !== 'morning') return addMinutes(now, MINUTES[choice]).getTime();
  const thisMorning = new Date(now).setHours(MORNING_HOUR, 0, 0, 0);
  return thisMorning > now ? thisMorning : addDays(thisMorning, 1).getTime();
}
