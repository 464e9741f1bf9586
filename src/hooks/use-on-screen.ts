import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { usePhone } from './use-services';

/** Whether the user can see this screen: it is on top, and the app is in front. */
export function useOnScreen(): boolean {
  const { foreground } = usePhone().platform;
  const subscribe = useCallback(
    (changed: () => void) => foreground.subscribe(changed),
    [foreground],
  );
  const inFront = useSyncExternalStore(subscribe, () => foreground.isActive());
  return useIsFocused() && inFront;
}
