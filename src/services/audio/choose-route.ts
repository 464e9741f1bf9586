import type { AudioDevice, AudioRoute } from '@/platform/audio-devices';

/** The loudspeaker is absent: only the user may let a room hear a call. */
const DEFAULT_ORDER: AudioRoute[] = ['bluetooth', 'wired', 'earpiece'];

/** Where a call should play. Null leaves it to the system, on a device with only a loudspeaker. */
export function chooseRoute(devices: AudioDevice[], chosenId: string | null): AudioDevice | null {
  const [preferred] = DEFAULT_ORDER.flatMap((route) => devices.filter((d) => d.route === route));
  return devices.find(({ id }) => id === chosenId) ?? preferred ?? null;
}
