import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startAudio } from '@/services/audio';
import { currentDevice } from '@/services/audio/route-state';
import { createDiagnosticLog } from '@/services/diagnostics/diagnostic-log';
import { createAudioSystem } from './audio-system';
import { createCallSystem } from './call-system';
import { FAULTY_HEADSET, HEADSETS } from './headsets';

const headsetIds = HEADSETS.map(({ id }) => id);
const call = { id: 'call', direction: 'out', phase: 'connected', connectedAt: 1 };

const step = fc.oneof(
  fc.tuple(fc.constant('plug'), fc.constantFrom(...headsetIds)),
  fc.tuple(fc.constant('choose'), fc.constantFrom(...headsetIds, 'earpiece', 'speaker')),
  fc.tuple(fc.constantFrom('screenSpeaker', 'shadeSpeaker', 'wait', 'nextCall')),
);

/** The app's audio service on the dev handset, in a call. */
function handset(headsets) {
  const listeners = [];
  const emit = (type) => listeners.forEach((listener) => listener({ type, call }));
  const sipEngine: any = {
    subscribe: (listener) => listeners.push(listener),
    snapshot: async () => ({ calls: [] }),
  };
  const plugged = createStore(() => ({ headsets }));
  const hardware = createAudioSystem(plugged);
  const system = createCallSystem(sipEngine, hardware);
  const platform = { sipEngine, audioDevices: hardware.audioDevices };
  const audio = startAudio({ platform, log: createDiagnosticLog(), onClose() {} });
  emit('call');

  const shadeButton = () => system.cards()[0].toggles.find((name) => name.startsWith('Speaker'));
  const steps = {
    plug: (id) =>
      plugged.setState(({ headsets }) => ({
        headsets: headsets.includes(id) ? headsets.filter((it) => it !== id) : [...headsets, id],
      })),
    choose: audio.choose,
    screenSpeaker: audio.toggleSpeaker,
    shadeSpeaker: () => system.press(shadeButton(), call.id),
    wait: () => vi.runAllTimers(),
    nextCall: () => ['ended', 'call'].forEach(emit),
  };
  return { steps, plugged, hardware, audio, shadeButton };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('after any plugging and choosing, a present device plays, and screen and shade agree', () => {
  const steps = fc.array(step, { maxLength: 40, size: 'max' });
  const property = fc.property(fc.subarray(headsetIds), steps, (atStart, taken) => {
    const { steps, plugged, hardware, audio, shadeButton } = handset(atStart);
    for (const [name, id] of taken) {
      const before = hardware.store.getState().currentId;
      steps[name](id);
      const { currentId, proximity } = hardware.store.getState();
      const present = ['earpiece', 'speaker', ...plugged.getState().headsets];

      expect(present).toContain(currentId);
      expect(currentDevice(audio.store.getState()).id).toBe(currentId);
      expect(shadeButton()).toBe(currentId === 'speaker' ? 'Speaker off' : 'Speaker');
      expect(proximity).toBe(currentId === 'earpiece');
      if (present.includes(id) && id !== FAULTY_HEADSET) expect(currentId).toBe(id);
      const asksForSpeaker = id === 'speaker' || name.endsWith('Speaker');
      if (before !== 'speaker') expect(currentId === 'speaker').toBe(asksForSpeaker);
    }
  });
  fc.assert(property);
});
