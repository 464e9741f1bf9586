import type { AudioDevice, AudioEvent } from '@/platform/audio-devices';
import { chooseRoute } from './choose-route';

export interface RouteState {
  devices: AudioDevice[];
  /** The device that the system really plays through. */
  currentId: string | null;
  /** The user's choice, or the headset that has arrived since. */
  chosenId: string | null;
  /** The choice before that one, for as long as the call still plays there. */
  earlierId: string | null;
  /** Headsets whose link did not come up. They are passed over until chosen or connected again. */
  failedIds: string[];
}

export type RouteEvent =
  AudioEvent | { type: 'chosen'; deviceId: null } | { type: 'link-failed'; deviceId: string };

export const NO_ROUTE: RouteState = {
  devices: [],
  currentId: null,
  chosenId: null,
  earlierId: null,
  failedIds: [],
};

export function currentDevice({ devices, currentId }: RouteState): AudioDevice | null {
  return devices.find(({ id }) => id === currentId) ?? null;
}

export function wantedDevice({ devices, chosenId, failedIds }: RouteState): AudioDevice | null {
  const usable = devices.filter(({ id }) => !failedIds.includes(id));
  return chooseRoute(usable, chosenId);
}

function choose(state: RouteState, deviceId: string | null): RouteState {
  return {
    ...state,
    chosenId: deviceId,
    earlierId: state.chosenId === state.currentId ? state.chosenId : state.earlierId,
    failedIds: state.failedIds.filter((id) => id !== deviceId),
  };
}

function follow(state: RouteState, devices: AudioDevice[], currentId: string | null): RouteState {
  const next = {
    ...state,
    devices,
    currentId,
    earlierId: state.earlierId === currentId ? currentId : null,
    failedIds: state.failedIds.filter((failed) => devices.some(({ id }) => id === failed)),
  };
  // The first report lists what was there before the call.
  if (state.devices.length === 0) return next;
  const arrived = devices.filter(
    ({ id, route }) => route !== 'earpiece' && !state.devices.some((known) => known.id === id),
  );
  const headset = chooseRoute(arrived, null);
  return headset ? choose(next, headset.id) : next;
}

export function routeAfter(state: RouteState, event: RouteEvent): RouteState {
  switch (event.type) {
    case 'devices':
      return follow(state, event.devices, event.currentId);
    case 'chosen':
      return choose(state, event.deviceId);
    case 'link-failed':
      return {
        ...state,
        chosenId: state.earlierId,
        failedIds: [...state.failedIds, event.deviceId],
      };
  }
}
