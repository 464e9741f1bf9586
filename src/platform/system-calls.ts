import type { Language } from '@schemas/device';
import type { Unsubscribe } from './subscription';

export type SystemRequest =
  /** "Call back" on a missed-call notification. */
  | { type: 'call-back'; number: string }
  /** A tap on the notification of a live call. */
  | { type: 'show-call' }
  /** A tap on a missed-call notification. */
  | { type: 'show-missed' };

/**
 * The phone's own call surfaces: ringing, the shade and the lock screen. They follow the
 * `SipEngine` and command it directly, so they work with no JavaScript. The app learns of
 * what was pressed there from the engine's events.
 */
export interface SystemCalls {
  /** Keeps the line up with the app swiped away and after a reboot. Off clears every notice. */
  setBackgroundService(on: boolean): Promise<void>;
  /** Shows a name in place of the number. */
  setCallerName(callId: string, name: string): Promise<void>;
  setLanguage(language: Language): Promise<void>;
  clearMissedCalls(): Promise<void>;
  /** A request made before anyone listened goes to the first listener. */
  subscribe(listener: (request: SystemRequest) => void): Unsubscribe;
}
