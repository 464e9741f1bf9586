import type { Unsubscribe } from './subscription';

/** Whether the user is looking at the app. */
export interface Foreground {
  isActive(): boolean;
  subscribe(listener: (active: boolean) => void): Unsubscribe;
}
