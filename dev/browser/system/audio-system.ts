import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioDevice, AudioDevices, AudioEvent } from '@/platform/audio-devices';
import { chooseRoute } from '@/services/audio/choose-route';
import { BUILT_IN, FAULTY_HEADSET, HEADSETS } from './headsets';

export interface AudioSystemState {
  currentId: string;
  proximity: boolean;
}

export interface AudioSystem {
  store: StoreApi<AudioSystemState>;
  /** The app's side. */
  audioDevices: AudioDevices;
  /** The Speaker button of the shade and the lock screen. */
  setSpeaker(on: boolean): void;
}

/** A handset's audio hardware. It never picks a headset by itself, so all routing is the app's. */
export function createAudioSystem(
  plugged: Pick<StoreApi<{ headsets: string[] }>, 'getState' | 'subscribe'>,
): AudioSystem {
  const store = createStore<AudioSystemState>(() => ({ currentId: 'earpiece', proximity: false }));
  let owner: ((event: AudioEvent) => void) | null = null;

  const present = (): AudioDevice[] => [
    ...HEADSETS.filter(({ id }) => plugged.getState().headsets.includes(id)),
    ...BUILT_IN,
  ];
  const working = (): AudioDevice[] => present().filter(({ id }) => id !== FAULTY_HEADSET);
  const works = (deviceId: string): boolean => working().some(({ id }) => id === deviceId);

  function playThrough(currentId: string): void {
    store.setState({ currentId });
    owner?.({ type: 'devices', devices: present(), currentId });
  }

  plugged.subscribe(({ headsets }, before) => {
    const { currentId } = store.getState();
    if (headsets !== before.headsets) playThrough(works(currentId) ? currentId : 'earpiece');
  });

  return {
    store,
    setSpeaker(on) {
      const deviceId = chooseRoute(working(), on ? 'speaker' : null)?.id ?? 'earpiece';
      owner?.({ type: 'chosen', deviceId });
      playThrough(deviceId);
    },
    audioDevices: {
      open(listener) {
        owner = listener;
        playThrough(store.getState().currentId);
        return () => {
          owner = null;
          playThrough('earpiece');
        };
      },
      async select(deviceId) {
        if (works(deviceId)) playThrough(deviceId);
      },
      setProximity: async (proximity) => store.setState({ proximity }),
    },
  };
}
