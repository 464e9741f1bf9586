import type InCallManager from 'react-native-incall-manager';
import type { AudioDevice, AudioDevices } from '../../audio-devices';

type Manager = Pick<
  typeof InCallManager,
  | 'start'
  | 'stop'
  | 'chooseAudioRoute'
  | 'startProximitySensor'
  | 'stopProximitySensor'
  | 'turnScreenOn'
>;

interface DeviceStatus {
  /** A JSON array of device ids. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

interface Emitter {
  addListener(
    name: 'onAudioDeviceChanged',
    listener: (status: DeviceStatus) => void,
  ): { remove(): void };
}

/** Every device that the library knows, the most private first. It tells no headset names. */
const DEVICES: AudioDevice[] = [
  { id: 'BLUETOOTH', route: 'bluetooth', name: null },
  { id: 'WIRED_HEADSET', route: 'wired', name: null },
  { id: 'EARPIECE', route: 'earpiece', name: null },
  { id: 'SPEAKER_PHONE', route: 'speaker', name: null },
];

/** The route on an Android phone without Telecom. Under Telecom or CallKit it must stay closed. */
export function createInCallAudio(manager: Manager, emitter: Emitter): AudioDevices {
  return {
    open(listener) {
      const subscription = emitter.addListener('onAudioDeviceChanged', (status) => {
        const present = JSON.parse(status.availableAudioDeviceList) as string[];
        const devices = DEVICES.filter(({ id }) => present.includes(id));
        const current = devices.find(({ id }) => id === status.selectedAudioDevice);
        listener({ type: 'devices', devices, currentId: current?.id ?? null });
      });
      manager.start({ media: 'audio' });
      return () => {
        subscription.remove();
        manager.stop();
      };
    },
    async select(deviceId) {
      await manager.chooseAudioRoute(deviceId);
    },
    setProximity(on) {
      if (on) {
        manager.startProximitySensor();
      } else {
        manager.stopProximitySensor();
        manager.turnScreenOn();
      }
      return Promise.resolve();
    },
  };
}
