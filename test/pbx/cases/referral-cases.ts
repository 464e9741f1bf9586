import assert from 'node:assert/strict';
import { Phone, reaches } from '../../engine-contract/phone';
import { hearEachOther } from '../../engine-contract/steps';
import type { LabCase, LabHarness } from '../harness';

/** A call with a colleague who has the same app, and has just transferred it to a third phone. */
async function beingTransferred(harness: LabHarness) {
  const [phone, colleague, target] = await Promise.all([
    Phone.registered(harness),
    Phone.registered(harness.secondEngine()),
    harness.farEnd(),
  ]);
  const colleagueId = colleague.dial(harness.account.username);
  const { id } = await phone.call({ phase: 'offered' });
  phone.answer(id);
  await colleague.call({ phase: 'connected' });

  async function transfer(): Promise<void> {
    colleague.ask(colleagueId, { type: 'transfer', number: target.number });
    await reaches(target, 'ringing');
    await phone.call({ id, heldByRemote: true });
  }
  await transfer();
  return { phone, id, colleague, colleagueId, target, transfer };
}

export const REFERRAL_CASES: LabCase[] = [
  {
    title: 'being transferred stays one call, which comes back if the third party declines',
    async run(harness) {
      const { phone, id, colleague, colleagueId, target, transfer } =
        await beingTransferred(harness);
      await target.hangUp();
      await colleague.call({ transferFailed: true, heldByRemote: false });
      await phone.call({ id, heldByRemote: false });
      await reaches(target, 'idle');

      await transfer();
      await target.answer();
      await colleague.ended(colleagueId, 'transferred');
      await hearEachOther(harness, target);
      await phone.call({ id, heldByRemote: false });
      phone.hangUp(id);
      await reaches(target, 'idle');
      await phone.ended(id, 'hung-up');
      assert.equal(phone.logged.size, 1);
    },
  },
  {
    title: 'a transfer goes through when the colleague hangs up before it is answered',
    async run(harness) {
      const { phone, id, colleague, colleagueId, target } = await beingTransferred(harness);
      colleague.hangUp(colleagueId);
      await colleague.ended(colleagueId, 'hung-up');
      await target.answer();
      await hearEachOther(harness, target);
      await target.hangUp();
      await phone.ended(id, 'remote-hung-up');
    },
  },
  {
    title: 'hanging up while being transferred stops the third phone ringing',
    async run(harness) {
      const { phone, id, target } = await beingTransferred(harness);
      phone.hangUp(id);
      await phone.ended(id, 'hung-up');
      await reaches(target, 'idle');
    },
  },
];
