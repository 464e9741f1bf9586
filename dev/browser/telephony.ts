import type { EndedCall } from '@/platform/sip-engine';
import { isRinging } from '@/services/call/state';
import { createBrowserEngine } from './engine';
import { handsetName, handsetSettings } from './handset';
import { openSocket } from './network';
import { createOutput, type Sound } from './sound/output';
import { CALL_WAITING, RINGBACK, RINGTONE, steadyTone } from './sound/tones';
import { createAudioSystem } from './system/audio-system';
import { createCallSystem } from './system/call-system';
import { BUILT_IN, HEADSETS } from './system/headsets';

const JOURNAL_KEY = `journal:${handsetName}`;

export const audioSystem = createAudioSystem(handsetSettings);

/** Each device has an output of its own, and a call plays through one of them. */
export const outputs = new Map([...BUILT_IN, ...HEADSETS].map(({ id }) => [id, createOutput(id)]));
let callSound: Sound = null;

function routeSound(): void {
  const { currentId } = audioSystem.store.getState();
  outputs.forEach((output, id) => output.play(id === currentId ? callSound : null));
}
audioSystem.store.subscribe(routeSound);

async function openMicrophone(): Promise<MediaStream> {
  const { tone } = handsetSettings.getState();
  return tone ? steadyTone(tone) : navigator.mediaDevices.getUserMedia({ audio: true });
}

export const sipEngine = createBrowserEngine({
  openSocket,
  openMicrophone,
  play(sound) {
    callSound = sound === 'ringback' ? RINGBACK : sound;
    routeSound();
  },
  loadJournal: () => JSON.parse(localStorage.getItem(JOURNAL_KEY) ?? '[]') as EndedCall[],
  saveJournal(calls) {
    if (calls.length > 0) localStorage.setItem(JOURNAL_KEY, JSON.stringify(calls));
    else localStorage.removeItem(JOURNAL_KEY);
  },
});

export const callSystem = createCallSystem(sipEngine, audioSystem);

const ringer = createOutput('ringer');
callSystem.store.subscribe(({ calls }) => {
  if (calls.some(isRinging)) ringer.play(calls.every(isRinging) ? RINGTONE : CALL_WAITING);
  else ringer.play(null);
});
