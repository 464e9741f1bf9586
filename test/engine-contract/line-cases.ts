import assert from 'node:assert/strict';
import type { ContractCase } from './harness';
import { Phone, reaches } from './phone';
import { retryWaits } from './retry-waits';
import { pair } from './steps';
import { until } from './until';

const NEVER = 3_600_000;
const TIMER_ROUNDING_MS = 2;

export const LINE_CASES: ContractCase[] = [
  {
    title: 'starting again changes nothing, and stopping ends the call and the line',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      const id = await phone.talkTo(farEnd);
      await harness.engine.start(harness.account, phone.schedule);
      await harness.engine.stop();

      await phone.ended(id, 'hung-up');
      await reaches(farEnd, 'idle');
      const states = phone.eventsOf('line').map(({ line }) => line.registrationState);
      assert.deepEqual(states, ['registering', 'registered', 'unregistered']);
    },
  },
  {
    title: 'a refused password is reported, and only a tap or a new password tries again',
    async run(harness) {
      const { pbx } = harness;
      const phone = new Phone(harness, { inviteTimeoutMs: 2000 });
      phone.start({ password: 'mistyped' });
      await phone.line('failed', 'password-refused');
      const reports = phone.eventsOf('line').length;

      phone.bringToFront();
      phone.changeNetwork();
      // This call's deadline outlasts the whole back-off of the tests.
      phone.push('incoming', 'pushed', '102');
      await phone.ended('pushed', 'no-answer');
      assert.equal(phone.eventsOf('line').length, reports);
      const refusals = await pbx.refusals();
      assert.ok(refusals >= 1 && refusals <= 3, `${refusals} refused attempts`);

      phone.services.line.retry();
      await until('one more attempt', async () => (await pbx.refusals()) > refusals);
      phone.start();
      await phone.line('registered');
    },
  },
  {
    title: 'the line backs off through an outage of the PBX, then registers for 300 s and rings',
    async run(harness) {
      const phone = await Phone.registered(harness, { backoffMs: [200, 400, 800] });
      const stepsMs = [200, 400, 800, 800];
      const waitsMs = await retryWaits(harness.engine, stepsMs.length, () => harness.pbx.stop());
      assert.ok(
        stepsMs.every((stepMs, index) => (waitsMs[index] ?? 0) >= stepMs - TIMER_ROUNDING_MS),
        `The line waited ${waitsMs.map(Math.round).join(', ')} ms`,
      );
      await phone.line('failed', 'unreachable');

      await harness.pbx.start();
      await phone.line('registered');
      assert.equal(await harness.pbx.requestedExpiry(), 300);
      await phone.rungBy(await harness.farEnd());
    },
  },
  {
    title: 'with no network a call fails, and a new network registers without the back-off',
    async run(harness) {
      const phone = await Phone.registered(harness, { backoffMs: [NEVER] });
      phone.changeNetwork(false);
      await phone.line('failed', 'no-network');
      await harness.engine.dial('offline', '102');
      await phone.ended('offline', 'failed');

      phone.changeNetwork();
      await phone.line('registered');
    },
  },
  {
    title: 'an idle line finds a silently dead connection by itself, and then rings',
    async run(harness) {
      const { phone, farEnd } = await pair(harness, { probeAfterMs: 1000 });
      const reports = phone.eventsOf('line').length;
      await harness.pbx.silenceConnection();
      await until('the loss to be noticed', () => phone.eventsOf('line').length > reports);
      await phone.line('registered');
      await phone.rungBy(farEnd);
    },
  },
  {
    title: 'returning to the foreground finds a silently dead connection',
    async run(harness) {
      const { pbx } = harness;
      const phone = await Phone.registered(harness, { probeAfterMs: NEVER, probeTimeoutMs: 500 });
      await pbx.silenceConnection();
      const registrations = await pbx.registrations();
      phone.bringToFront();
      await until('a new registration', async () => (await pbx.registrations()) > registrations);
      await phone.line('registered');
    },
  },
];
