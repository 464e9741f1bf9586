import assert from 'node:assert/strict';
import type { ContractCase, FarEnd, Harness } from './harness';
import { Phone, reaches } from './phone';
import { announcedCall, hearEachOther, pair } from './steps';
import { until } from './until';

/** A call waits at the PBX, and its push has reached a phone that is not started yet. */
async function pushedCall(harness: Harness): Promise<{ phone: Phone; farEnd: FarEnd; id: string }> {
  const phone = new Phone(harness);
  const farEnd = await harness.farEnd();
  const id = await announcedCall(harness, farEnd);
  await harness.engine.expectCall(id, farEnd.number);
  await phone.call({ id, phase: 'expected', remoteNumber: farEnd.number });
  return { phone, farEnd, id };
}

async function assertOnlyCall(harness: Harness, callId: string): Promise<void> {
  const { calls, journal } = await harness.engine.snapshot();
  assert.deepEqual(
    [...calls, ...journal].map(({ id }) => id),
    [callId],
  );
}

export const PUSH_CASES: ContractCase[] = [
  {
    title: 'an answer given before the INVITE connects the call when it comes',
    needs: 'parking',
    async run(harness) {
      const { phone, farEnd, id } = await pushedCall(harness);
      await harness.engine.answer(id);
      await phone.call({ id, phase: 'expected', answerWanted: true });
      await phone.start();

      await phone.call({ id, phase: 'connected' });
      await hearEachOther(harness, farEnd);
      await assertOnlyCall(harness, id);
    },
  },
  {
    title: 'a pushed call stops ringing when the caller hangs up, and a late push rings nothing',
    needs: 'parking',
    async run(harness) {
      const { phone, farEnd, id } = await pushedCall(harness);
      await phone.start();
      await phone.call({ id, phase: 'offered' });
      await harness.engine.expectCall(id, farEnd.number);
      await harness.engine.withdrawCall(id, 'answered-elsewhere');
      await farEnd.hangUp();
      await phone.ended(id, 'remote-hung-up');

      await harness.engine.expectCall(id, farEnd.number);
      await assertOnlyCall(harness, id);
    },
  },
  {
    title: 'the late INVITE of a declined call is declined too',
    needs: 'parking',
    async run(harness) {
      const { phone, farEnd, id } = await pushedCall(harness);
      await harness.engine.hangUp(id);
      await phone.start();

      await reaches(farEnd, 'idle');
      await phone.ended(id, 'declined');
      await assertOnlyCall(harness, id);
    },
  },
  {
    title: 'a pushed call ends on a notice from the server, or when its INVITE never comes',
    async run(harness) {
      const { engine } = harness;
      const phone = await Phone.registered(harness, { inviteTimeoutMs: 1500 });
      await Promise.all([
        engine.expectCall('taken', '102'),
        engine.withdrawCall('taken', 'answered-elsewhere'),
        engine.expectCall('dead', '102'),
        engine.answer('dead'),
      ]);
      await phone.ended('taken', 'answered-elsewhere');
      assert.equal((await phone.ended('dead', 'no-answer')).connectedAt, null);
    },
  },
  {
    title: 'every call push registers afresh',
    async run(harness) {
      const { engine, pbx } = harness;
      await Phone.registered(harness);
      const registrations = await until('the first registration', () => pbx.registrations());
      await engine.expectCall('pushed', '102');
      await until('a new registration', async () => (await pbx.registrations()) > registrations);
    },
  },
];
