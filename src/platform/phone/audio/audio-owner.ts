import type { AudioDevice, AudioDevices, AudioEvent } from '../../audio-devices';
import { listen } from '../telephony-events';
import { createSystemAudio, type NativeAudio } from './system-audio';

/** Gives a call's route to the system, or to `fallback` when the call runs without Telecom. */
export function createAudioOwner(telephony: NativeAudio, fallback: AudioDevices): AudioDevices {
  const system = createSystemAudio(telephony);
  let owner = system;

  return {
    open(listener) {
      let devices: AudioDevice[] = [];
      let speakerShown = false;
      let speakerPressed = false;

      // A press on the shade's Speaker waits here until the fallback has listed its devices.
      function passOnSpeakerPress(): void {
        const device = devices.find(({ route }) => (route === 'speaker') === speakerShown);
        if (!speakerPressed || !device) return;
        speakerPressed = false;
        listener({ type: 'chosen', deviceId: device.id });
        void fallback.select(device.id);
      }

      function onFallbackEvent(event: AudioEvent): void {
        listener(event);
        if (event.type !== 'devices') return;
        devices = event.devices;
        if (speakerPressed) return passOnSpeakerPress();
        const route = devices.find(({ id }) => id === event.currentId)?.route;
        if (!route) return;
        speakerShown = route === 'speaker';
        void telephony.showAudioRoute(route);
      }

      const stopListening = listen(telephony, 'onTelecomAbsent', ({ speakerOn }) => {
        speakerPressed ||= speakerOn !== speakerShown;
        speakerShown = speakerOn;
        if (owner === system) {
          closeOwner();
          owner = fallback;
          closeOwner = fallback.open(onFallbackEvent);
        }
        passOnSpeakerPress();
      });
      let closeOwner = system.open(listener);

      return () => {
        stopListening();
        closeOwner();
        owner = system;
      };
    },
    select: (deviceId) => owner.select(deviceId),
    setProximity: (on) => owner.setProximity(on),
  };
}
