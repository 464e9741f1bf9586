import type { RTCSessionEvent, UA } from 'jssip/lib/UA';
import type { LineError, LineStatus, RegistrationState, SipAccount } from '@schemas/sip-account';
import type { LineSchedule } from '@/platform/sip-engine';
import type { EngineHost } from './host';
import { createSipLink, type SipLink } from './sip-link';
import { Timer } from './timer';

interface LineListener {
  status(status: LineStatus): void;
  session(event: RTCSessionEvent): void;
}

/** Keeps the line registered: attempts, the back-off, and the probe that finds a dead connection. */
export class Line {
  status: LineStatus = { registrationState: 'unregistered', lastError: null };
  online = true;
  private started: { link: SipLink; schedule: LineSchedule; settings: string } | null = null;
  private readonly next = new Timer();
  private failures = 0;
  private probing = false;
  private registeredAt = 0;

  constructor(
    private readonly host: EngineHost,
    private readonly listener: LineListener,
  ) {}

  get schedule(): LineSchedule | undefined {
    return this.started?.schedule;
  }

  get ua(): UA | undefined {
    return this.started?.link.ua;
  }

  get isRegistered(): boolean {
    return this.status.registrationState === 'registered';
  }

  private get isRefused(): boolean {
    const { registrationState, lastError } = this.status;
    return registrationState === 'failed' && lastError === 'password-refused';
  }

  start(account: SipAccount, schedule: LineSchedule): void {
    const settings = JSON.stringify(Object.entries({ ...account, ...schedule }).sort());
    if (settings === this.started?.settings) return;
    this.started?.link.close();
    const link = createSipLink(this.host, account, schedule.renewSec, {
      registered: () => this.succeed(schedule),
      failed: (error) => this.fail(error),
      session: (event) => this.listener.session(event),
    });
    this.started = { link, schedule, settings };
    this.retry();
  }

  stop(): void {
    this.next.cancel();
    this.started?.link.close();
    this.started = null;
    this.report('unregistered', null);
  }

  retry(): void {
    this.failures = 0;
    this.attempt();
  }

  /** The probe is an early renewal: every PBX answers one, and it restores a lost registration. */
  probe(): void {
    if (this.status.registrationState === 'failed' && !this.isRefused) return this.attempt();
    if (!this.started || !this.isRegistered || this.probing) return;
    this.probing = true;
    this.next.after(this.started.schedule.probeTimeoutMs, () => this.fail('unreachable'));
    this.started.link.ua.register();
  }

  /** A push proves that there is a network, and its caller will not sit out a long back-off. */
  wakeForCall(): void {
    this.online = true;
    this.failures = 0;
    this.probe();
  }

  networkChanged(online: boolean): void {
    this.online = online;
    if (!this.isRefused) this.retry();
  }

  private attempt(): void {
    if (!this.started) return;
    const { link, schedule } = this.started;
    if (this.online) {
      this.next.after(schedule.attemptTimeoutMs, () => this.fail('unreachable'));
      this.report('registering', this.status.lastError);
      link.reconnect();
    } else {
      this.next.cancel();
      this.report('failed', 'no-network');
      link.disconnect();
    }
  }

  private succeed(schedule: LineSchedule): void {
    if (!this.isRegistered) this.registeredAt = Date.now();
    this.failures = 0;
    this.probing = false;
    this.next.after(schedule.probeAfterMs, () => this.probe());
    this.report('registered', null);
  }

  private fail(error: LineError): void {
    if (!this.started) return;
    const { backoffMs, refusedRetryMs } = this.started.schedule;
    const wait = backoffMs[Math.min(this.failures, backoffMs.length - 1)] ?? 0;
    // A connection that had lasted is replaced at once. One that keeps dropping must not spin.
    const hadLasted = this.isRegistered && Date.now() - this.registeredAt >= wait;
    if (hadLasted && error === 'unreachable') return this.attempt();

    this.failures += 1;
    this.next.after(error === 'password-refused' ? refusedRetryMs : wait, () => this.attempt());
    this.report('failed', error);
    this.started.link.disconnect();
  }

  private report(registrationState: RegistrationState, lastError: LineError | null): void {
    const { status } = this;
    if (status.registrationState === registrationState && status.lastError === lastError) return;
    this.status = { registrationState, lastError };
    this.listener.status(this.status);
  }
}
