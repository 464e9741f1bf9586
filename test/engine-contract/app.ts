import { randomUUID } from 'node:crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkState } from '@/platform/network';
import type { EndedCall, LineSchedule, SipEngine } from '@/platform/sip-engine';
import { startCalls, type Calls } from '@/services/call/calls';
import { createDiagnosticLog } from '@/services/diagnostics/diagnostic-log';
import { startLine, type Line } from '@/services/line/line';
import { openSavedData } from '@/services/storage/saved-data';
import type { CallPush } from '@schemas/push';
import type { SipAccount } from '@schemas/sip-account';
import { memoryStorage } from '../support/memory-storage';

const USER_ID = 'employee';

/** The app's real line and call services over an engine, with the rest of the phone played by the test. */
export class App {
  /** What the call log has been given, by call id. */
  readonly logged = new Map<string, EndedCall>();
  services: { line: Line; calls: Calls };

  private readonly network = createStore<NetworkState>(() => ({ online: true, path: 'first' }));
  private readonly me = createStore(() => ({
    id: USER_ID,
    lineRevision: 0,
    account: null as SipAccount | null,
  }));
  private readonly pushes = createStore<CallPush>(() => ({}) as CallPush);
  private readonly openings: StoreApi<object> = createStore(() => ({}));

  constructor(
    private readonly engine: SipEngine,
    readonly schedule: LineSchedule,
  ) {
    this.services = this.launch();
  }

  /** The server has a new account for the phone. Until the first, the engine is not started. */
  issue(account: SipAccount): void {
    this.me.setState(({ lineRevision }) => ({ lineRevision: lineRevision + 1, account }));
  }

  changeNetwork(online = true): void {
    this.network.setState({ online, path: randomUUID() });
  }

  bringToFront(): void {
    this.openings.setState({});
  }

  push(event: CallPush['event'], callId: string, remoteNumber: string): void {
    const startedAt = Date.now();
    this.pushes.setState({ type: 'call', userId: USER_ID, event, callId, remoteNumber, startedAt });
  }

  /** JavaScript stops, and the engine is left alone. */
  async detach(): Promise<void> {
    this.services.calls.close();
    await this.services.line.close();
  }

  /** JavaScript starts afresh, knowing nothing of what the engine has done. */
  attach(): void {
    this.services = this.launch();
  }

  private async fetchAccount(): Promise<SipAccount | null> {
    if (!this.me.getState().account) await new Promise((resolve) => this.me.subscribe(resolve));
    return this.me.getState().account;
  }

  private launch(): App['services'] {
    const { engine, schedule, network, me } = this;
    const log = createDiagnosticLog();
    const nothing = (): Promise<void> => Promise.resolve();
    const line = startLine({
      engine,
      schedule,
      network,
      me,
      log,
      secrets: { read: () => Promise.resolve(null), write: nothing, remove: nothing },
      kept: openSavedData(memoryStorage()).kept,
      foreground: { subscribe: (listener) => this.openings.subscribe(() => listener(true)) },
      fetchAccount: () => this.fetchAccount(),
    });
    const calls = startCalls({
      engine,
      log,
      line: line.store,
      userId: USER_ID,
      push: { onIncomingCall: this.pushes.subscribe },
      newCallId: randomUUID,
      hasMicrophone: () => true,
      record: (ended) => {
        for (const call of ended) this.logged.set(call.id, call);
        return nothing();
      },
    });
    return { line, calls };
  }
}
