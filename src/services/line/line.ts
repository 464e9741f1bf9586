import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LineError, LineStatus, SipAccount } from '@schemas/sip-account';
import type { Foreground } from '@/platform/foreground';
import type { NetworkState } from '@/platform/network';
import type { LineSchedule, SipEngine } from '@/platform/sip-engine';
import type { Secrets } from '@/platform/storage';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import type { Shelf } from '../storage/saved-data';
import { openCredentials } from './credentials';
import { openPause, type Pause } from './pause';

interface LineParts {
  engine: SipEngine;
  schedule: LineSchedule;
  secrets: Secrets;
  kept: Shelf;
  foreground: Pick<Foreground, 'subscribe'>;
  network: StoreApi<NetworkState>;
  me: Pick<StoreApi<{ id: string; lineRevision: number }>, 'getState' | 'subscribe'>;
  log: DiagnosticLog;
  fetchAccount(): Promise<SipAccount | null>;
}

export interface Line {
  store: StoreApi<LineStatus>;
  pause: Pick<Pause, 'store' | 'set'>;
  /** A tap on the dot. */
  retry(): void;
  /** Makes sure that the engine has its account, and has it check the connection. */
  sync(): Promise<void>;
  /** Lets go of the engine, which runs on until the session stops it. */
  close(): Promise<void>;
}

/** Gives the engine its account and news of the phone. The engine does the registering. */
export function startLine(parts: LineParts): Line {
  const { engine, schedule, network, me, log } = parts;
  const store = createStore<LineStatus>(() => ({
    registrationState: 'registering',
    lastError: null,
  }));
  const pause = openPause(engine, parts.kept, log);
  const failed = log.failure('commanding the line');
  let closed = false;
  let heardEngine = false;
  let askedSinceRefusal = false;
  let afterCall: (() => Promise<void>) | null = null;

  function show(status: LineStatus): void {
    log.note(`line ${status.registrationState} ${status.lastError ?? ''}`.trim());
    store.setState(status);
  }
  const showFault = (lastError: LineError): void =>
    show({ registrationState: 'failed', lastError });

  async function deliver(account: SipAccount | null): Promise<void> {
    // Set first, since the end of a call may overtake the snapshot that still has it.
    const again = (afterCall = () => deliver(account));
    await pause.restore();
    const { line, calls } = await engine.snapshot();
    if (closed) return;
    // The engine may have been running long before this JavaScript started.
    if (!heardEngine) follow(line);
    // Another account means another connection, which would cut the call off.
    if (calls.some((call) => call.phase !== 'expected')) return;
    if (afterCall === again) afterCall = null;
    await (account ? engine.start(account, schedule) : engine.stop());
    if (!account) showFault('not-configured');
  }

  const credentials = openCredentials({
    ...parts,
    userId: me.getState().id,
    backoffMs: schedule.backoffMs,
    revision: () => me.getState().lineRevision,
    deliver,
    onUnavailable() {
      if (!heardEngine) showFault(network.getState().online ? 'unreachable' : 'no-network');
    },
  });

  function follow(status: LineStatus): void {
    // A stopped engine does not know why it has no account.
    if (status.registrationState === 'unregistered') return;
    heardEngine = true;
    show(status);
    if (status.registrationState === 'registered') askedSinceRefusal = false;
    if (status.lastError !== 'password-refused' || askedSinceRefusal) return;
    askedSinceRefusal = true;
    void credentials.refetch();
  }

  function onNetwork({ online }: NetworkState, before: NetworkState): void {
    const firstReport = before.online && before.path === '';
    const engineAgrees = online && store.getState().lastError !== 'no-network';
    if (firstReport && engineAgrees) return;
    engine.networkChanged(online).catch(failed);
    if (online) void credentials.supply();
  }

  async function sync(): Promise<void> {
    if (closed) return;
    const missedNetwork = network.getState().online && store.getState().lastError === 'no-network';
    const checking = missedNetwork ? engine.networkChanged(true) : engine.probe();
    await Promise.all([checking, pause.restore(), credentials.supply()]);
  }

  const subscriptions = [
    engine.subscribe((event) => {
      if (event.type === 'line') follow(event.line);
      if (event.type === 'ended') afterCall?.().catch(failed);
    }),
    network.subscribe(onNetwork),
    me.subscribe(({ lineRevision }, before) => {
      if (lineRevision !== before.lineRevision) void credentials.supply();
    }),
    parts.foreground.subscribe((active) => {
      if (active) sync().catch(failed);
    }),
  ];
  if (!network.getState().online) engine.networkChanged(false).catch(failed);
  pause.restore().catch(failed);
  void credentials.supply();

  return {
    store,
    pause,
    sync,
    retry() {
      if (closed) return;
      const { registrationState, lastError } = store.getState();
      // A healthy connection may be carrying a call, so it is checked and not replaced.
      (registrationState === 'registered' ? engine.probe() : engine.retry()).catch(failed);
      const doubtful = lastError === 'not-configured' || lastError === 'password-refused';
      void (doubtful ? credentials.refetch() : credentials.supply());
    },
    close() {
      closed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      pause.close();
      return credentials.close();
    },
  };
}
