import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseNumber, type NumberProblem } from '@schemas/phone-number';
import type { LineStatus } from '@schemas/sip-account';
import type { PushGateway } from '@/platform/push-gateway';
import type { EndedCall, SipEngine } from '@/platform/sip-engine';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import { transition } from './machine';
import { createCommandRunner } from './run-commands';
import { liveCalls, NO_CALLS, type CallEvent, type CallState, type Wish } from './state';

interface CallParts {
  engine: SipEngine;
  line: Pick<StoreApi<LineStatus>, 'getState'>;
  userId: string;
  push: Pick<PushGateway, 'onIncomingCall'> | null;
  log: DiagnosticLog;
  newCallId(): string;
  hasMicrophone(): boolean;
  /** Stores ended calls. One may come again, since the engine keeps it until this has resolved. */
  record(calls: EndedCall[]): Promise<void>;
}

export type CallRefusal = NumberProblem | 'no-microphone' | 'not-registered' | 'in-call';

export interface Calls {
  store: StoreApi<CallState>;
  /** Dials a number as typed, or says why not. */
  place(typed: string): CallRefusal | null;
  /** Ends the call in progress, if there is one. */
  answer(callId: string): 'no-microphone' | null;
  ask(callId: string, wish: Exclude<Wish, { type: 'answer' }>): void;
  /** The screen has shown why the last call ended. */
  dismiss(): void;
  /** Learns from the engine what happened while JavaScript was not running. */
  catchUp(): Promise<void>;
  close(): void;
}

/** Runs the call machine over an engine. */
export function startCalls(parts: CallParts): Calls {
  const { engine, log } = parts;
  const store = createStore<CallState>(() => NO_CALLS);
  const run = createCommandRunner(engine);
  /** For each snapshot on its way, the calls that have had newer news. */
  const awaited = new Set<Set<string>>();
  let closed = false;

  function dispatch(event: CallEvent): void {
    if (closed) return;
    if ('call' in event) awaited.forEach((ids) => ids.add(event.call.id));
    if (event.type === 'dial') awaited.forEach((ids) => ids.add(event.callId));
    const { state, commands } = transition(store.getState(), event);
    store.setState(state, true);
    for (const command of commands) {
      run(command).catch((error: unknown) => {
        log.failure(command[0])(error);
        catchUp().catch(log.failure('catching up'));
      });
    }
  }

  async function record(calls: EndedCall[]): Promise<void> {
    if (calls.length === 0 || closed) return;
    await parts.record(calls);
    // A closed account ignores writes, so the journal may hold the only copy.
    if (!closed) await engine.forget(calls.map((call) => call.id));
  }

  async function catchUp(): Promise<void> {
    const overtaken = new Set<string>();
    awaited.add(overtaken);
    try {
      const { calls, journal } = await engine.snapshot();
      dispatch({ type: 'snapshot', calls, overtaken });
      await record(journal);
    } finally {
      awaited.delete(overtaken);
    }
  }

  const subscriptions = [
    engine.subscribe((event) => {
      if (event.type !== 'line') dispatch(event);
      if (event.type !== 'ended') return;
      log.note(`call ${event.call.direction} ended: ${event.call.reason}`);
      record([event.call]).catch(log.failure('storing a call'));
    }),
    parts.push?.onIncomingCall((push) => {
      if (push.userId !== parts.userId) return;
      log.note(`call push: ${push.event}`);
      dispatch({ type: 'push', push, now: Date.now() });
    }),
  ];
  catchUp().catch(log.failure('catching up'));

  return {
    store,
    catchUp,
    place(typed) {
      const to = parseNumber(typed);
      if ('problem' in to) return to.problem;
      if (liveCalls(store.getState()).length > 0) return 'in-call';
      if (parts.line.getState().registrationState !== 'registered') return 'not-registered';
      if (!parts.hasMicrophone()) return 'no-microphone';
      dispatch({ type: 'dial', callId: parts.newCallId(), to, now: Date.now() });
      return null;
    },
    answer(callId) {
      if (!parts.hasMicrophone()) return 'no-microphone';
      dispatch({ type: 'wish', callId, wish: { type: 'answer' } });
      return null;
    },
    ask: (callId, wish) => dispatch({ type: 'wish', callId, wish }),
    dismiss: () => dispatch({ type: 'dismiss' }),
    close() {
      closed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
