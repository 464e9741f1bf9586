import type { Unsubscribe } from './subscription';

export type AudioRoute = 'earpiece' | 'speaker' | 'bluetooth' | 'wired';

export interface AudioDevice {
  id: string;
  route: AudioRoute;
  /** A headset's own name, where the system tells it. */
  name: string | null;
}

export type AudioEvent =
  /** The devices present and the one that the system really plays through. */
  | { type: 'devices'; devices: AudioDevice[]; currentId: string | null }
  /** The user picked a device outside the app, such as Speaker in the shade. */
  | { type: 'chosen'; deviceId: string };

/** The one owner of the audio route during a call. It reports and obeys; the app decides. */
export interface AudioDevices {
  /** Takes the route for a call and reports the devices at once, then on every change. */
  open(listener: (event: AudioEvent) => void): Unsubscribe;
  /** Asks for a device. A `devices` event confirms it; a link that fails may say nothing. */
  select(deviceId: string): Promise<void>;
  /** Lets the proximity sensor blank the screen. */
  setProximity(on: boolean): Promise<void>;
}
