import type { Screens } from '@/navigation/routes';
import { CallScreen } from './call';
import { DialerScreen } from './dialer';
import { MicrophoneScreen } from './microphone';

export { CallEffects } from './call-effects';
export { CallsTab } from './calls-tab';

export type CallRoutes = { Dialer: undefined; Call: undefined; Microphone: undefined };

export const callScreens: Screens<CallRoutes> = {
  Dialer: { component: DialerScreen },
  // A cheek on the screen must not swipe the call away.
  Call: {
    component: CallScreen,
    options: { animation: 'fade_from_bottom', gestureEnabled: false },
  },
  Microphone: { component: MicrophoneScreen },
};
