import assert from 'node:assert/strict';
import type { ContractCase } from './harness';
import { Phone } from './phone';
import { hearEachOther, pair } from './steps';
import { until } from './until';

export const DETACHED_CASES: ContractCase[] = [
  {
    title:
      'with JavaScript detached in a back-off, the line recovers, rings and keeps the missed call',
    async run(harness) {
      const { engine, pbx } = harness;
      const phone = await Phone.registered(harness);
      await pbx.stop();
      await phone.line('failed', 'unreachable');
      await phone.detach();

      const registrations = await pbx.registrations();
      await pbx.start();
      await until('a new registration', async () => (await pbx.registrations()) > registrations);
      const farEnd = await harness.farEnd();
      await farEnd.call(harness.account.username);
      const { call } = await until('the ring', () => phone.eventsOf('call')[0]);
      await farEnd.hangUp();
      await until('the journal to have it', async () => (await engine.snapshot()).journal[0]);
      assert.equal(phone.logged.size, 0);

      phone.attach();
      assert.equal((await phone.ended(call.id, 'remote-hung-up')).connectedAt, null);
      await until('an empty journal', async () => (await engine.snapshot()).journal.length === 0);
      await phone.line('registered');
    },
  },
  {
    title: 'JavaScript that starts after a call was answered takes it over',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      await phone.detach();
      await farEnd.call(harness.account.username);
      const { id } = (await until('the ring', () => phone.eventsOf('call')[0])).call;
      await harness.engine.answer(id);
      await hearEachOther(harness, farEnd);

      phone.attach();
      await phone.call({ id, phase: 'connected', remoteNumber: farEnd.number });
      await hearEachOther(harness, farEnd);
      phone.hangUp(id);
      await phone.ended(id, 'hung-up');
    },
  },
];
