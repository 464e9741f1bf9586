import type { EngineEvent, SipEngine } from '@/platform/sip-engine';
import { CallControl } from './call-control';
import type { EngineHost } from './host';
import { IncomingCalls } from './incoming-calls';
import { Line } from './line';
import type { LiveCall } from './live-call';
import { LiveCalls } from './live-calls';

/** A command runs after the present event, as on a phone, so a listener may give one safely. */
const command = <Result>(action: () => Result): Promise<Result> => Promise.resolve().then(action);

/** The `SipEngine` on JsSIP and WebRTC. It passes the same contract as the phones' engines. */
export function createBrowserEngine(host: EngineHost): SipEngine {
  const listeners = new Set<(event: EngineEvent) => void>();

  function emit(event: EngineEvent): void {
    control.play();
    listeners.forEach((listener) => listener(event));
  }

  const calls = new LiveCalls(host, emit);
  const line: Line = new Line(host, {
    status(status) {
      emit({ type: 'line', line: status });
      if (line.isRegistered) return;
      // JsSIP can answer an INVITE only over the connection that brought it.
      for (const call of calls.all) if (call.view.phase === 'offered') calls.end(call, 'failed');
    },
    session(event) {
      if (event.originator === 'remote') incoming.onInvite(event);
    },
  });
  const control = new CallControl(host, line, calls);
  const incoming = new IncomingCalls(line, calls, control);

  const onCall = (callId: string, action: (call: LiveCall) => unknown): Promise<void> =>
    command(() => {
      const call = calls.find(callId);
      if (call) action(call);
    });

  return {
    start: (account, schedule) => command(() => line.start(account, schedule)),
    stop: () =>
      command(() => {
        for (const call of calls.all) control.hangUp(call);
        incoming.pausedUntil = null;
        line.stop();
      }),
    retry: () => command(() => line.retry()),
    probe: () => command(() => line.probe()),
    networkChanged: (online) =>
      command(() => {
        line.networkChanged(online);
        const call = calls.inProgress;
        if (call?.isConnected) control.wish(call, { reconnecting: true });
      }),
    pauseUntil: (time) => command(() => void (incoming.pausedUntil = time)),

    expectCall: (callId, number) => command(() => incoming.expect(callId, number)),
    withdrawCall: (callId, reason) =>
      onCall(callId, (call) => call.view.phase === 'expected' && calls.end(call, reason)),

    dial: (callId, number) => command(() => control.dial(callId, number)),
    answer: (callId) => onCall(callId, (call) => control.answer(call)),
    hangUp: (callId) => onCall(callId, (call) => control.hangUp(call)),
    setHeld: (callId, held) =>
      onCall(callId, (call) => call.isConnected && control.wish(call, { held })),
    setMuted: (callId, muted) => onCall(callId, (call) => control.wish(call, { muted })),
    sendDigit: (callId, digit) => onCall(callId, (call) => control.sendDigit(call, digit)),
    transfer: (callId, number) => onCall(callId, (call) => control.transfer(call, number)),

    snapshot: () =>
      command(() => ({
        line: line.status,
        calls: calls.all.map(({ view }) => view),
        journal: calls.journal,
      })),
    forget: (callIds) => command(() => calls.forget(callIds)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
