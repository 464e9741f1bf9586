import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type {
  EndedCall,
  EndReason,
  EngineCall,
  EngineEvent,
  LineSchedule,
} from '@/platform/sip-engine';
import { LINE_SCHEDULE } from '@/services/line/schedule';
import type { LineError, RegistrationState, SipAccount } from '@schemas/sip-account';
import type { FarEnd, FarEndState, Harness } from './harness';
import { until } from './until';

/** Quick retries, and deadlines that a slow machine meets. A case shortens the one it is about. */
const TEST_SCHEDULE: LineSchedule = { ...LINE_SCHEDULE, backoffMs: [200, 400, 800] };

export function reaches(farEnd: FarEnd, state: FarEndState): Promise<unknown> {
  return until(`${farEnd.number} to be ${state}`, async () => (await farEnd.state()) === state);
}

/** The phone under test, and everything that its engine has reported. */
export class Phone {
  readonly events: EngineEvent[] = [];

  constructor(private readonly harness: Harness) {
    harness.engine.subscribe((event) => this.events.push(event));
  }

  static async registered(harness: Harness, schedule?: Partial<LineSchedule>): Promise<Phone> {
    const phone = new Phone(harness);
    await phone.start(schedule);
    await phone.line('registered');
    return phone;
  }

  start(schedule?: Partial<LineSchedule>, account?: Partial<SipAccount>): Promise<void> {
    return this.harness.engine.start(
      { ...this.harness.account, ...account },
      { ...TEST_SCHEDULE, ...schedule },
    );
  }

  async dial(number: string): Promise<string> {
    const callId = randomUUID();
    await this.harness.engine.dial(callId, number);
    return callId;
  }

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
      const line = this.eventsOf('line').at(-1)?.line;
      return line?.registrationState === state && line.lastError === error;
    });
  }

  /** Waits for a live call with these values. */
  call(values: Partial<EngineCall>): Promise<EngineCall> {
    const keys = Object.keys(values) as (keyof EngineCall)[];
    return until(`a call with ${JSON.stringify(values)}`, async () => {
      const { calls } = await this.harness.engine.snapshot();
      return calls.find((call) => keys.every((key) => call[key] === values[key]));
    });
  }

  /** Waits for a call's end, which must be announced once and be in the journal once. */
  async ended(callId: string, reason: EndReason): Promise<EndedCall> {
    const announced = (): EndedCall[] =>
      this.eventsOf('ended').flatMap(({ call }) => (call.id === callId ? call : []));
    const ended = await until(`the call to end as ${reason}`, () => announced()[0]);
    assert.equal(ended.reason, reason);
    const { calls, journal } = await this.harness.engine.snapshot();
    assert.deepEqual(announced(), [ended]);
    assert.deepEqual(
      [...calls, ...journal].filter(({ id }) => id === callId),
      [ended],
    );
    return ended;
  }

  /** Has the far end call this phone, and returns the id of the ringing call. */
  async rungBy(farEnd: FarEnd): Promise<string> {
    await farEnd.call(this.harness.account.username);
    return (await this.call({ phase: 'offered', remoteNumber: farEnd.number })).id;
  }

  /** Calls the far end, which answers. Returns the call's id. */
  async talkTo(farEnd: FarEnd, typed = farEnd.number): Promise<string> {
    const id = await this.dial(typed);
    await reaches(farEnd, 'ringing');
    await farEnd.answer();
    await this.call({ id, phase: 'connected' });
    await reaches(farEnd, 'connected');
    return id;
  }
}
