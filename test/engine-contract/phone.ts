import assert from 'node:assert/strict';
import type {
  EndedCall,
  EndReason,
  EngineCall,
  EngineEvent,
  LineSchedule,
} from '@/platform/sip-engine';
import type { Calls } from '@/services/call/calls';
import { liveCalls, type Call } from '@/services/call/state';
import { LINE_SCHEDULE } from '@/services/line/schedule';
import type { LineError, RegistrationState, SipAccount } from '@schemas/sip-account';
import { App } from './app';
import type { FarEnd, FarEndState, Harness } from './harness';
import { until } from './until';

/** Quick retries, and deadlines that a slow machine meets. A case shortens the one it is about. */
const TEST_SCHEDULE: LineSchedule = { ...LINE_SCHEDULE, backoffMs: [200, 400, 800] };

type Handset = Pick<Harness, 'engine' | 'account'>;

export function reaches(farEnd: FarEnd, state: FarEndState): Promise<unknown> {
  return until(`${farEnd.number} to be ${state}`, async () => (await farEnd.state()) === state);
}

/** The app as a test uses it: what the user does, and waits for what they should then see. */
export class Phone extends App {
  private readonly events: EngineEvent[] = [];

  constructor(
    private readonly handset: Handset,
    schedule?: Partial<LineSchedule>,
  ) {
    super(handset.engine, { ...TEST_SCHEDULE, ...schedule });
    handset.engine.subscribe((event) => this.events.push(event));
  }

  static async registered(handset: Handset, schedule?: Partial<LineSchedule>): Promise<Phone> {
    const phone = new Phone(handset, schedule);
    phone.start();
    await phone.line('registered');
    return phone;
  }

  get liveCalls(): Call[] {
    return liveCalls(this.services.calls.store.getState());
  }

  start(account?: Partial<SipAccount>): void {
    this.issue({ ...this.handset.account, ...account });
  }

  /** Returns the call's id. */
  dial(typed: string): string {
    assert.equal(this.services.calls.place(typed), null);
    const [call] = this.liveCalls;
    assert.ok(call);
    return call.id;
  }

  answer(callId: string): void {
    this.services.calls.answer(callId);
  }

  hangUp(callId: string): void {
    this.ask(callId, { type: 'hang-up' });
  }

  ask(...wish: Parameters<Calls['ask']>): void {
    this.services.calls.ask(...wish);
  }

  /** What the engine has reported, also while the services were detached. */
  eventsOf<Type extends EngineEvent['type']>(type: Type): Extract<EngineEvent, { type: Type }>[] {
    return this.events.filter(
      (event): event is Extract<EngineEvent, { type: Type }> => event.type === type,
    );
  }

  /** Every state of a call so far. */
  history(callId: string): EngineCall[] {
    return this.eventsOf('call').flatMap(({ call }) => (call.id === callId ? call : []));
  }

  async line(state: RegistrationState, error: LineError | null = null): Promise<void> {
    await until(`the line to be ${state} (${error})`, () => {
      const line = this.services.line.store.getState();
      return line.registrationState === state && line.lastError === error;
    });
  }

  /** Waits for a live call with these values. */
  call(values: Partial<Call>): Promise<Call> {
    const keys = Object.keys(values) as (keyof Call)[];
    return until(`a call with ${JSON.stringify(values)}`, () =>
      this.liveCalls.find((call) => keys.every((key) => call[key] === values[key])),
    );
  }

  /** Waits for a call to reach the log. Its end must have been announced once. */
  async ended(callId: string, reason: EndReason): Promise<EndedCall> {
    const logged = await until(`the call to end as ${reason}`, () => this.logged.get(callId));
    assert.equal(logged.reason, reason);
    const { calls } = await this.handset.engine.snapshot();
    const announced = this.eventsOf('ended').map(({ call }) => call);
    const traces = [...calls, ...this.liveCalls, ...announced].filter(({ id }) => id === callId);
    assert.deepEqual(traces, [logged]);
    return logged;
  }

  /** Has the far end call this phone, and returns the id of the ringing call. */
  async rungBy(farEnd: FarEnd): Promise<string> {
    await farEnd.call(this.handset.account.username);
    return (await this.call({ phase: 'offered', remoteNumber: farEnd.number })).id;
  }

  /** Calls the far end, which answers. Returns the call's id. */
  async talkTo(farEnd: FarEnd): Promise<string> {
    const id = this.dial(farEnd.number);
    await reaches(farEnd, 'ringing');
    await farEnd.answer();
    await this.call({ id, phase: 'connected' });
    await reaches(farEnd, 'connected');
    return id;
  }
}
