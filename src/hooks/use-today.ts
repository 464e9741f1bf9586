import { startOfToday } from 'date-fns/startOfToday';
import { createContext, useCallback, useSyncExternalStore } from 'react';
import { usePhone } from './use-services';

/** How soon after midnight an open app moves on. */
const CHECK_MS = 30_000;

/** The start of the present day. */
export const TodayContext = createContext(0);

/** The value for `TodayContext`. Screens stay mounted overnight, so they must be told. */
export function useCalendarDay(): number {
  const { foreground } = usePhone().platform;
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, CHECK_MS);
      const unsubscribe = foreground.subscribe(check);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [foreground],
  );
  return useSyncExternalStore(subscribe, () => startOfToday().getTime());
}
