import assert from 'node:assert/strict';
import type { ContractCase, FarEnd, Harness } from './harness';
import { Phone, reaches } from './phone';
import { announcedCall, hearEachOther } from './steps';
import { until } from './until';

/** A call waits at the PBX, and its push has reached a phone that is not started yet. */
async function pushedCall(harness: Harness): Promise<{ phone: Phone; farEnd: FarEnd; id: string }> {
  const phone = new Phone(harness);
  const farEnd = await harness.farEnd();
  const id = await announcedCall(harness, farEnd);
  phone.push('incoming', id, farEnd.number);
  await phone.call({ id, phase: 'expected', remoteNumber: farEnd.number });
  return { phone, farEnd, id };
}

function assertOnlyCall(phone: Phone, callId: string): void {
  assert.deepEqual([...phone.liveCalls.map(({ id }) => id), ...phone.logged.keys()], [callId]);
}

export const PUSH_CASES: ContractCase[] = [
  {
    title: 'an answer given before the INVITE connects the call when it comes',
    async run(harness) {
      const { phone, farEnd, id } = await pushedCall(harness);
      phone.answer(id);
      await phone.call({ id, phase: 'expected', answerWanted: true });
      phone.start();

      await phone.call({ id, phase: 'connected' });
      await hearEachOther(harness, farEnd);
      assertOnlyCall(phone, id);
    },
  },
  {
    title: 'a pushed call stops ringing when the caller hangs up, and a late push rings nothing',
    async run(harness) {
      const { phone, farEnd, id } = await pushedCall(harness);
      phone.start();
      await phone.call({ id, phase: 'offered' });
      phone.push('incoming', id, farEnd.number);
      phone.push('answered-elsewhere', id, farEnd.number);
      await farEnd.hangUp();
      await phone.ended(id, 'remote-hung-up');

      await harness.engine.expectCall(id, farEnd.number);
      assertOnlyCall(phone, id);
    },
  },
  {
    title: 'the late INVITE of a declined call is declined too',
    async run(harness) {
      const { phone, farEnd, id } = await pushedCall(harness);
      phone.hangUp(id);
      phone.start();

      await reaches(farEnd, 'idle');
      await phone.ended(id, 'declined');
      assertOnlyCall(phone, id);
    },
  },
  {
    title: 'a pushed call ends on a notice from the server, or when its INVITE never comes',
    async run(harness) {
      const phone = await Phone.registered(harness, { inviteTimeoutMs: 1500 });
      phone.push('incoming', 'taken', '102');
      phone.push('answered-elsewhere', 'taken', '102');
      phone.push('incoming', 'given-up', '102');
      phone.push('ended', 'given-up', '102');
      phone.push('incoming', 'dead', '102');
      await harness.engine.answer('dead');

      await phone.ended('given-up', 'remote-hung-up');
      await phone.ended('taken', 'answered-elsewhere');
      assert.equal((await phone.ended('dead', 'no-answer')).connectedAt, null);
    },
  },
  {
    title: 'every call push registers afresh',
    async run(harness) {
      const { pbx } = harness;
      const phone = await Phone.registered(harness);
      const registrations = await until('the first registration', () => pbx.registrations());
      phone.push('incoming', 'pushed', '102');
      await until('a new registration', async () => (await pbx.registrations()) > registrations);
    },
  },
];
