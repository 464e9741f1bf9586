import assert from 'node:assert/strict';
import type { ContractCase } from './harness';
import { reaches } from './phone';
import { conversation, hearEachOther } from './steps';
import { until } from './until';

export const IN_CALL_CASES: ContractCase[] = [
  {
    title: 'either side can hold, and audio is back both ways after each resume',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      phone.ask(id, { type: 'hold', on: true });
      await phone.call({ id, held: true });
      await reaches(farEnd, 'held');
      phone.ask(id, { type: 'hold', on: false });
      await reaches(farEnd, 'connected');
      await hearEachOther(harness, farEnd);

      await farEnd.setHeld(true);
      await phone.call({ id, held: false, heldByRemote: true });
      await until('the far end to stop listening', async () => !(await farEnd.hearsTone()));
      await farEnd.setHeld(false);
      await phone.call({ id, heldByRemote: false });
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'of hold and resume tapped in a row, the last one counts',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      const tap = (...taps: boolean[]) => taps.forEach((on) => phone.ask(id, { type: 'hold', on }));
      tap(true, false);
      await hearEachOther(harness, farEnd);
      await reaches(farEnd, 'connected');
      await phone.call({ id, held: false });

      tap(true);
      await reaches(farEnd, 'held');
      tap(false, true);
      await until('silence', async () => !(await harness.hearsTone()));
      await reaches(farEnd, 'held');
      await phone.call({ id, held: true });
    },
  },
  {
    title: 'mute silences the microphone only, also across a hold',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      phone.ask(id, { type: 'mute', on: true });
      await phone.call({ id, muted: true });
      await until('silence at the far end', async () => !(await farEnd.hearsTone()));

      phone.ask(id, { type: 'hold', on: true });
      await reaches(farEnd, 'held');
      phone.ask(id, { type: 'hold', on: false });
      await reaches(farEnd, 'connected');
      await until('the far end to be heard', () => harness.hearsTone());
      assert.equal(await farEnd.hearsTone(), false);

      phone.ask(id, { type: 'mute', on: false });
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'quickly typed keypad digits reach the far end once each, in order',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      for (const digit of '1104*#') phone.ask(id, { type: 'digit', digit });
      await until('the last digit', async () => (await farEnd.digits()).endsWith('#'));
      assert.equal(await farEnd.digits(), '1104*#');
    },
  },
  {
    title: 'a failed transfer keeps the call, and a good one joins the other two',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      const colleague = await harness.farEnd();
      phone.ask(id, { type: 'transfer', number: '999' });
      await phone.call({ id, transferFailed: true, transferring: false, heldByRemote: false });
      await hearEachOther(harness, farEnd);

      phone.ask(id, { type: 'transfer', number: colleague.number });
      await reaches(colleague, 'ringing');
      await phone.call({ id, transferring: true });
      await colleague.answer();
      await phone.ended(id, 'transferred');
      await hearEachOther(farEnd, colleague);
    },
  },
];
