import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDiagnosticLog } from '../diagnostics/diagnostic-log';
import { startAudio } from '.';

const ROUTES = { buds: 'bluetooth', car: 'bluetooth' };
const BUILT_IN = ['earpiece', 'speaker'];
const talking = { id: 'first', direction: 'in', phase: 'connected', answerWanted: false };
const ringing = { id: 'second', direction: 'in', phase: 'offered', answerWanted: false };

/** A system that drops to the loudspeaker when its device leaves, and never links `car`. */
function setUp({ headsets = [], calls = [], builtIn = BUILT_IN } = {}) {
  let engineListener, close;
  const system = {
    listener: null,
    headsets,
    playing: builtIn[0],
    proximity: false,
    selected: [],
    report() {
      const devices = [...builtIn, ...system.headsets].map((id) => ({
        id,
        route: ROUTES[id] ?? id,
        name: null,
      }));
      system.listener?.({ type: 'devices', devices, currentId: system.playing });
    },
    plug(...present) {
      system.headsets = present;
      if (![...builtIn, ...present].includes(system.playing)) system.playing = 'speaker';
      system.report();
    },
  };
  const audioDevices = {
    open(listener) {
      system.listener = listener;
      system.report();
      return () => (system.listener = null);
    },
    select: vi.fn(async (id) => {
      system.selected.push(id);
      if (id === 'car') return;
      system.playing = id;
      system.report();
    }),
    setProximity: async (on) => void (system.proximity = on),
  };
  const sipEngine = {
    subscribe(listener) {
      engineListener = listener;
      return () => (engineListener = null);
    },
    snapshot: async () => ({ calls }),
  };
  const audio = startAudio({
    platform: { audioDevices, sipEngine },
    log: createDiagnosticLog(),
    onClose: (cleanUp) => (close = cleanUp),
  } as any);
  const emit = (type, call) => engineListener({ type, call });
  return { audio, system, audioDevices, emit, close };
}

function inCall(options = {}) {
  const parts = setUp(options);
  parts.emit('call', talking);
  return parts;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  [[], 'earpiece'],
  [['wired'], 'wired'],
  [['wired', 'buds'], 'buds'],
])('with %j connected before the call, it plays through %s', (headsets, expected) => {
  expect(inCall({ headsets }).system.playing).toBe(expected);
});

test('a headset that arrives mid-call is listed and takes over, once', () => {
  const { audio, system } = inCall();
  audio.toggleSpeaker();
  system.plug('buds');
  expect(audio.store.getState().devices.map(({ id }) => id)).toContain('buds');
  expect(system.playing).toBe('buds');

  audio.choose('earpiece');
  system.report();
  expect(system.playing).toBe('earpiece');
});

test('a stray wired event does not move the call from Bluetooth to the earpiece', () => {
  const { system } = inCall({ headsets: ['buds'] });
  system.plug('buds', 'wired');
  system.plug('buds');
  expect(system.playing).toBe('buds');
  expect(system.selected).not.toContain('earpiece');
});

test('the choice stands when another device leaves', () => {
  const { audio, system } = inCall({ headsets: ['buds', 'wired'] });
  audio.choose('speaker');
  system.plug('buds');
  expect(system.playing).toBe('speaker');
});

test('a headset that leaves gives way to another, then the earpiece, never the loudspeaker', () => {
  const { audio, system } = inCall({ headsets: ['wired'] });
  audio.toggleSpeaker();
  system.plug('wired', 'buds');
  system.plug('wired');
  expect(system.playing).toBe('wired');
  system.plug();
  expect(system.playing).toBe('earpiece');
});

test('a Bluetooth link that stays down is given up, and tried again only when chosen', () => {
  const { audio, system } = inCall({ headsets: ['car', 'wired'] });
  vi.runAllTimers();
  system.report();
  expect(audio.store.getState().failedIds).toEqual(['car']);
  expect(system.selected).toEqual(['car', 'wired']);

  audio.choose('car');
  expect(audio.store.getState().failedIds).toEqual([]);
  expect(system.selected.at(-1)).toBe('car');
});

test('a refused Bluetooth link leaves the call on the speaker that the user chose', async () => {
  const { audio, system, audioDevices } = inCall();
  audio.toggleSpeaker();
  audioDevices.select.mockRejectedValueOnce(new Error('refused'));
  system.plug('buds');
  await vi.advanceTimersByTimeAsync(0);
  expect(audio.store.getState().failedIds).toEqual(['buds']);
  expect(system.playing).toBe('speaker');
});

test('choosing the device in use calls off a link that is still coming up', () => {
  const { audio, system } = inCall({ headsets: ['car'] });
  audio.choose('earpiece');
  vi.runAllTimers();
  expect(system.selected).toEqual(['car', 'earpiece']);
  expect(audio.store.getState().failedIds).toEqual([]);
});

test('a device with only a loudspeaker is left as it is', () => {
  expect(inCall({ builtIn: ['speaker'] }).system.selected).toEqual([]);
});

test('the proximity sensor is on only while the call is on the earpiece', () => {
  const { audio, system, emit } = inCall();
  const readings = [system.proximity];
  for (const step of [
    audio.toggleSpeaker,
    audio.toggleSpeaker,
    () => system.plug('wired'),
    () => system.plug(),
    () => emit('ended', talking),
  ]) {
    step();
    readings.push(system.proximity);
  }
  expect(readings).toEqual([true, false, true, false, true, false]);
});

test('the route is taken from the answer to the end, also across "End and answer"', () => {
  const { system, emit } = inCall({ headsets: ['buds'] });
  emit('call', ringing);
  emit('ended', talking);
  expect(system.listener).toBeNull();

  system.playing = 'earpiece';
  emit('call', { ...ringing, answerWanted: true });
  expect(system.playing).toBe('buds');
  emit('ended', ringing);
  expect(system.listener).toBeNull();
});

test('a call answered before the app started is routed, and signing out lets it go', async () => {
  const { system, close } = setUp({ calls: [talking], headsets: ['wired'] });
  await vi.runAllTimersAsync();
  expect(system.playing).toBe('wired');
  close();
  expect(system.listener).toBeNull();
});

test('a late snapshot does not bring back a call that has ended', async () => {
  const { system, emit } = setUp({ calls: [talking] });
  emit('ended', talking);
  await vi.runAllTimersAsync();
  expect(system.listener).toBeNull();
});
