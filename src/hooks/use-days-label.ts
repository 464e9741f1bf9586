import type { Days } from '@/services/supervisor/periods';
import { useDates } from './use-dates';

/** Jan 2 – Jan 8, or the one date of a single day. */
export function useDaysLabel({ first, last }: Days): string {
  const { date } = useDates();
  return [...new Set([date(first), date(last)])].join(' – ');
}
