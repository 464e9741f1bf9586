import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '@/platform';
import type { AudioDevice } from '@/platform/audio-devices';
import type { Unsubscribe } from '@/platform/subscription';
import type { Account } from '../session/account';
import { followCallAudio } from './follow-call-audio';
import {
  currentDevice,
  NO_ROUTE,
  routeAfter,
  wantedDevice,
  type RouteEvent,
  type RouteState,
} from './route-state';

/** A Bluetooth voice link usually takes a second or two. */
const LINK_TIMEOUT_MS = 5000;

export interface Audio {
  /** It lists no devices between calls. */
  store: StoreApi<RouteState>;
  choose: (deviceId: string) => void;
  toggleSpeaker: () => void;
}

type Needs = Pick<Account, 'log' | 'onClose'> & {
  platform: Pick<Platform, 'sipEngine' | 'audioDevices'>;
};

/** Owns the audio route for as long as a call has audio. */
export function startAudio(account: Needs): Audio {
  const { log, platform } = account;
  const { audioDevices } = platform;
  const store = createStore(() => NO_ROUTE);
  let release: Unsubscribe | null = null;
  /** What the system has been asked for and has not confirmed. */
  let request: { deviceId: string; timer: ReturnType<typeof setTimeout> } | null = null;

  function dropRequest(): void {
    if (request) clearTimeout(request.timer);
    request = null;
  }

  function askFor({ id: deviceId, route }: AudioDevice): void {
    const giveUp = (): void => {
      if (request !== mine) return;
      dropRequest();
      log.note(`audio did not move to ${route}`);
      if (route === 'bluetooth') apply({ type: 'link-failed', deviceId });
    };
    const mine = { deviceId, timer: setTimeout(giveUp, LINK_TIMEOUT_MS) };
    request = mine;
    audioDevices.select(deviceId).catch(giveUp);
  }

  function apply(event: RouteEvent): void {
    const state = routeAfter(store.getState(), event);
    store.setState(state);
    const wanted = wantedDevice(state);
    if (!wanted) return dropRequest();
    // Asking for the device in use calls off a link that the system may still be setting up.
    const unsettled = request !== null || event.type === 'link-failed';
    if (wanted.id !== request?.deviceId && (wanted.id !== state.currentId || unsettled)) {
      dropRequest();
      askFor(wanted);
    }
    if (request?.deviceId === store.getState().currentId) dropRequest();
  }

  function setAudible(audible: boolean): void {
    if (audible) {
      release ??= audioDevices.open(apply);
    } else if (release) {
      dropRequest();
      store.setState(NO_ROUTE);
      release();
      release = null;
    }
  }

  store.subscribe((state, previous) => {
    const [route, before] = [currentDevice(state)?.route, currentDevice(previous)?.route];
    if (route === before) return;
    log.note(`audio on ${route ?? 'no device'}`);
    if (route !== 'earpiece' && before !== 'earpiece') return;
    audioDevices.setProximity(route === 'earpiece').catch(log.failure('the proximity sensor'));
  });
  account.onClose(followCallAudio(platform.sipEngine, setAudible, log.failure('reading calls')));

  function choose(deviceId: string | null): void {
    if (release) apply({ type: 'chosen', deviceId });
  }

  return {
    store,
    choose,
    toggleSpeaker() {
      const { devices, currentId } = store.getState();
      const speaker = devices.find(({ route }) => route === 'speaker');
      if (speaker) choose(speaker.id === currentId ? null : speaker.id);
    },
  };
}
