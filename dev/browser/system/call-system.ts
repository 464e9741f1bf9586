import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RegistrationState } from '@schemas/sip-account';
import type { EndedCall, EngineCall, EngineEvent, SipEngine } from '@/platform/sip-engine';
import type { SystemCalls, SystemRequest } from '@/platform/system-calls';
import { isRinging } from '@/services/call/state';
import { createMailbox } from '../../push/mailbox';
import type { AudioSystem } from './audio-system';
import { callCards, type CallButton, type CallCard } from './call-cards';

export type CellularCall = 'none' | 'ringing' | 'answered';

export interface CallSystemState {
  line: RegistrationState;
  backgroundService: boolean;
  calls: EngineCall[];
  /** By call id. */
  names: Record<string, string>;
  missed: EndedCall[];
  cellular: CellularCall;
}

export interface CallSystem {
  store: StoreApi<CallSystemState>;
  /** The app's side. */
  systemCalls: SystemCalls;
  cards(): CallCard[];
  /** Goes straight to the engine, as on a phone. The app learns of it from the engine's events. */
  press(button: CallButton, callId: string): void;
  request(request: SystemRequest): void;
  setCellular(cellular: CellularCall): void;
}

const notifiesAsMissed = ({ direction, connectedAt, reason }: EndedCall): boolean =>
  direction === 'in' && !connectedAt && reason !== 'declined' && reason !== 'answered-elsewhere';

function after(state: CallSystemState, event: EngineEvent): Partial<CallSystemState> {
  if (event.type === 'line') return { line: event.line.registrationState };
  if (event.type === 'ended') {
    const calls = state.calls.filter(({ id }) => id !== event.call.id);
    return notifiesAsMissed(event.call)
      ? { calls, missed: [event.call, ...state.missed] }
      : { calls };
  }
  if (event.type !== 'call') return state;
  const { call } = event;
  const calls = [...new Map([...state.calls, call].map((it) => [it.id, it])).values()];
  // Only one call can have the audio, so going back to the work call ends the cellular one.
  const takesAudio = state.cellular === 'answered' && !isRinging(call) && !call.held;
  return takesAudio ? { calls, cellular: 'none' } : { calls };
}

/** What Telecom and the call notifications are to an Android phone. */
export function createCallSystem(engine: SipEngine, audio: AudioSystem): CallSystem {
  const requests = createMailbox<SystemRequest>();
  const store = createStore<CallSystemState>(() => ({
    line: 'unregistered',
    backgroundService: false,
    calls: [],
    names: {},
    missed: [],
    cellular: 'none',
  }));
  engine.subscribe((event) => store.setState((state) => after(state, event)));

  const actions: Record<CallButton, (callId: string) => unknown> = {
    Answer: (id) => engine.answer(id),
    'End and answer': (id) => engine.answer(id),
    Decline: (id) => engine.hangUp(id),
    'Hang up': (id) => engine.hangUp(id),
    Hold: (id) => engine.setHeld(id, true),
    Resume: (id) => engine.setHeld(id, false),
    Mute: (id) => engine.setMuted(id, true),
    Unmute: (id) => engine.setMuted(id, false),
    Speaker: () => audio.setSpeaker(true),
    'Speaker off': () => audio.setSpeaker(false),
  };

  return {
    store,
    press: (button, callId) => void actions[button](callId),
    request: requests.deliver,
    cards() {
      const { calls, names } = store.getState();
      return callCards(calls, names, audio.store.getState().currentId === 'speaker');
    },
    setCellular(cellular) {
      store.setState({ cellular });
      const call = store.getState().calls.find((it) => !isRinging(it));
      if (call && cellular === 'answered') actions[call.connectedAt ? 'Hold' : 'Hang up'](call.id);
    },
    systemCalls: {
      async setBackgroundService(backgroundService) {
        store.setState({ backgroundService });
        if (backgroundService) return;
        store.setState({ missed: [], names: {} });
        requests.clear();
      },
      setCallerName: async (callId, name) =>
        store.setState(({ names }) => ({ names: { ...names, [callId]: name } })),
      // The drawn shade belongs to the dev page, which is in English.
      setLanguage: () => Promise.resolve(),
      clearMissedCalls: async () => store.setState({ missed: [] }),
      subscribe: requests.subscribe,
    },
  };
}
