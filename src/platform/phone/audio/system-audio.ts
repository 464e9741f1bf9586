import type { AudioReport, TelephonyModule } from '../../../../modules/telephony/types';
import type { AudioDevices } from '../../audio-devices';
import { listen } from '../telephony-events';

export type NativeAudio = Pick<
  TelephonyModule,
  'addListener' | 'reportAudio' | 'selectAudioDevice' | 'showAudioRoute' | 'setProximity'
>;

const deviceIds = ({ devices }: AudioReport): string =>
  JSON.stringify(devices.map(({ id }) => id).sort());

/**
 * Neither Telecom nor CallKit says who moved the audio. With the same devices present it was the
 * user: in the shade, on CallKit's screen, on a watch or in a car. No call starts on the speaker,
 * so one that is found there was switched before JavaScript ran.
 */
function movedByUser(before: AudioReport | null, now: AudioReport): boolean {
  if (!before?.currentId) {
    return now.devices.some(({ id, route }) => id === now.currentId && route === 'speaker');
  }
  return now.currentId !== before.currentId && deviceIds(now) === deviceIds(before);
}

/** The route as Telecom (Android) or the audio session under CallKit (iOS) owns it. */
export function createSystemAudio(telephony: NativeAudio): AudioDevices {
  const awaited = new Set<string>();
  return {
    open(listener) {
      let last: AudioReport | null = null;
      awaited.clear();
      const close = listen(telephony, 'onAudioReport', (report) => {
        const { currentId } = report;
        const moved = movedByUser(last, report);
        // The system never confirms a request for the device that was playing already.
        if (last?.currentId) awaited.delete(last.currentId);
        last = report;
        if (currentId !== null && !awaited.delete(currentId) && moved) {
          listener({ type: 'chosen', deviceId: currentId });
        }
        listener({ type: 'devices', ...report });
      });
      void telephony.reportAudio();
      return close;
    },
    select(deviceId) {
      awaited.add(deviceId);
      return telephony.selectAudioDevice(deviceId);
    },
    setProximity: (on) => telephony.setProximity(on),
  };
}
