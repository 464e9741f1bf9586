import type { AudioDevice } from '@/platform/audio-devices';

export const BUILT_IN: AudioDevice[] = [
  { id: 'earpiece', route: 'earpiece', name: null },
  { id: 'speaker', route: 'speaker', name: null },
];

/** It pairs and is listed, but its voice link never comes up. */
export const FAULTY_HEADSET = 'faulty';

export const HEADSETS: AudioDevice[] = [
  { id: 'bluetooth', route: 'bluetooth', name: 'Office Buds' },
  { id: 'wired', route: 'wired', name: null },
  { id: FAULTY_HEADSET, route: 'bluetooth', name: 'Old car kit' },
];
