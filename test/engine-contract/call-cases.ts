import assert from 'node:assert/strict';
import type { ContractCase } from './harness';
import { reaches } from './phone';
import { conversation, hearEachOther, pair } from './steps';
import { until } from './until';

export const CALL_CASES: ContractCase[] = [
  {
    title:
      'a number typed with separators rings, shows the company line, and is timed from the answer',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      const id = phone.dial(` (${[...farEnd.number].join('-')}) `);
      await phone.call({ id, direction: 'out', phase: 'ringback', connectedAt: null });
      await reaches(farEnd, 'ringing');
      assert.equal(await farEnd.callerNumber(), harness.account.username);

      await farEnd.answer();
      const { connectedAt } = await phone.call({ id, phase: 'connected' });
      await hearEachOther(harness, farEnd);
      phone.hangUp(id);

      assert.ok(connectedAt);
      assert.equal((await phone.ended(id, 'hung-up')).connectedAt, connectedAt);
      await reaches(farEnd, 'idle');
    },
  },
  {
    title: 'an answered call has audio both ways until the caller hangs up',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      const id = await phone.rungBy(farEnd);
      phone.answer(id);
      await phone.call({ id, direction: 'in', phase: 'connected', answerWanted: false });
      await hearEachOther(harness, farEnd);
      await farEnd.hangUp();
      await phone.ended(id, 'remote-hung-up');
    },
  },
  {
    title: 'an incoming call that is given up or declined ends unanswered',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      const givenUp = await phone.rungBy(farEnd);
      await farEnd.hangUp();
      assert.equal((await phone.ended(givenUp, 'remote-hung-up')).connectedAt, null);
      await reaches(farEnd, 'idle');

      const declined = await phone.rungBy(farEnd);
      phone.hangUp(declined);
      await phone.ended(declined, 'declined');
      await reaches(farEnd, 'idle');
    },
  },
  {
    title: 'a call that nobody answers stops ringing at the deadline',
    async run(harness) {
      const { phone, farEnd } = await pair(harness, { ringTimeoutMs: 500 });
      await farEnd.call(harness.account.username);
      const { call } = await until('the ring', () => phone.eventsOf('call')[0]);
      await phone.ended(call.id, 'no-answer');
      await reaches(farEnd, 'idle');
    },
  },
  {
    title: 'an outgoing call says why it was not connected',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      await phone.ended(phone.dial('999'), 'not-found');

      const declined = phone.dial(farEnd.number);
      await reaches(farEnd, 'ringing');
      await farEnd.hangUp();
      await phone.ended(declined, 'remote-declined');
      await reaches(farEnd, 'idle');

      const cancelled = phone.dial(farEnd.number);
      await reaches(farEnd, 'ringing');
      phone.hangUp(cancelled);
      await phone.ended(cancelled, 'hung-up');
      await reaches(farEnd, 'idle');
    },
  },
  {
    title: 'a paused line turns a call away without ringing, and rings again afterwards',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      await phone.services.line.pause.set(Date.now() + 3_600_000);
      await farEnd.call(harness.account.username);
      const { call } = await until('the call to end', () => phone.eventsOf('ended')[0]);
      await phone.ended(call.id, 'turned-away');
      assert.deepEqual(phone.eventsOf('call'), []);
      await reaches(farEnd, 'idle');

      // The engine's own clock ends a pause.
      await harness.engine.pauseUntil(Date.now() - 1000);
      await phone.rungBy(farEnd);
      await phone.detach();
    },
  },
  {
    title: 'a second call waits, a third is turned away, and answering ends the first',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      const [second, third] = [await harness.farEnd(), await harness.farEnd()];
      const waiting = await phone.rungBy(second);
      await third.call(harness.account.username);
      const { call } = await until('the third call to end', () => phone.eventsOf('ended')[0]);
      assert.deepEqual([call.remoteNumber, call.reason], [third.number, 'turned-away']);

      phone.answer(waiting);
      await phone.ended(id, 'hung-up');
      await reaches(farEnd, 'idle');
      await hearEachOther(harness, second);
    },
  },
];
