import { AppState } from 'react-native';
import type { Foreground } from '../foreground';

export const phoneForeground: Foreground = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const change = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => change.remove();
  },
};
