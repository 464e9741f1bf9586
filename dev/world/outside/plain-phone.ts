import { UA, WebSocketInterface } from 'jssip';
import type { IncomingDTMFEvent, RTCSession } from 'jssip/lib/RTCSession';
import type { RTCSessionEvent } from 'jssip/lib/UA';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { followSession, soundOf } from '../../browser/engine/sessions';
import { createOutput } from '../../browser/sound/output';
import { steadyTone } from '../../browser/sound/tones';

export interface PlainLine {
  wsUrl: string;
  domain: string;
  username: string;
  password: string;
}

export interface PlainPhoneState {
  registered: boolean;
  /** `held`: the other side has put this phone on hold. */
  state: 'idle' | 'calling' | 'ringing' | 'connected' | 'held';
  /** This phone has put the other side on hold. */
  holding: boolean;
  /** The two numbers of the latest call. */
  from: string | null;
  to: string | null;
  /** The keypad digits that the latest call has brought. */
  digits: string;
  /** How the latest call ended, in JsSIP's words: "Busy", "Rejected", "Terminated"… */
  ending: string | null;
}

export interface PlainPhone {
  store: StoreApi<PlainPhoneState>;
  call(number: string, from?: string): void;
  answer(): void;
  /** Cancels or ends. A ringing call is refused with `status`. */
  hangUp(status?: number): void;
  setHeld(held: boolean): void;
  /** How loud the other side is, from 0 to 1. */
  level(): number;
}

/** A one-call SIP phone with none of the app in it. It sends a tone and plays nothing aloud. */
export function createPlainPhone(line: PlainLine, hertz: number): PlainPhone {
  const store = createStore<PlainPhoneState>(() => ({
    registered: false,
    state: 'idle',
    holding: false,
    from: null,
    to: null,
    digits: '',
    ending: null,
  }));
  const ear = createOutput(line.username, 0);
  let session: RTCSession | null = null;
  let voice: MediaStream | undefined;

  const ua = new UA({
    sockets: [new WebSocketInterface(line.wsUrl)],
    uri: `sip:${line.username}@${line.domain}`,
    password: line.password,
    session_timers: false,
    connection_recovery_min_interval: 1,
    connection_recovery_max_interval: 2,
  });
  ua.on('registered', () => store.setState({ registered: true }));
  ua.on('unregistered', () => store.setState({ registered: false }));
  ua.on('newRTCSession', ({ session: fresh, originator, request }: RTCSessionEvent) => {
    const incoming = originator === 'remote';
    fresh.on('newDTMF', ({ dtmf }: IncomingDTMFEvent) =>
      store.setState(({ digits }) => ({ digits: digits + dtmf.tone })),
    );
    if (session && incoming) return fresh.terminate({ status_code: 486 });
    // The second session of a transfer is followed from the first.
    if (session) return;

    session = fresh;
    const [from, to] = [request.from.uri.user, request.to.uri.user];
    store.setState({ state: incoming ? 'ringing' : 'calling', from, to, digits: '', ending: null });
    followSession(fresh, {
      replaced(next) {
        session = next;
        store.setState({ from: next.local_identity.uri.user, to: next.remote_identity.uri.user });
      },
      answered(answered) {
        ear.play(soundOf(answered));
        store.setState({ state: 'connected', holding: false });
      },
      heldByRemote: (held) => store.setState({ state: held ? 'held' : 'connected' }),
      ended({ cause }) {
        session = null;
        ear.play(null);
        voice?.getTracks().forEach((track) => track.stop());
        store.setState({ state: 'idle', holding: false, ending: cause });
      },
    });
  });
  ua.start();

  return {
    store,
    call: (number, fromUserName) =>
      void ua.call(number, { fromUserName, mediaStream: (voice = steadyTone(hertz)) }),
    answer() {
      if (session?.isInProgress()) session.answer({ mediaStream: (voice = steadyTone(hertz)) });
    },
    hangUp: (status_code = 603) =>
      session?.terminate(store.getState().state === 'ringing' ? { status_code } : {}),
    setHeld(holding) {
      if (holding ? session?.hold() : session?.unhold()) store.setState({ holding });
    },
    level: () => ear.level(),
  };
}
