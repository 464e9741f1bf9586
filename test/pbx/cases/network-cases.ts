import assert from 'node:assert/strict';
import { Phone, reaches } from '../../engine-contract/phone';
import { announcedCall, conversation, hearEachOther, pair } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';
import { roam } from './steps';

export const NETWORK_CASES: LabCase[] = [
  {
    title: 'a call survives a change of address, and the far end can still hang up',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      await roam(harness, phone);
      await until('"Reconnecting"', () => phone.history(id).some((call) => call.reconnecting));
      await phone.call({ id, reconnecting: false });
      await hearEachOther(harness, farEnd);
      await farEnd.hangUp();
      await phone.ended(id, 'remote-hung-up');
    },
  },
  {
    title: 'a second report of one change of address does not interrupt the repair of a call',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      const unsubscribe = harness.engine.subscribe((event) => {
        if (event.type !== 'line' || event.line.registrationState !== 'registered') return;
        unsubscribe();
        phone.changeNetwork();
      });
      await roam(harness, phone);
      await phone.call({ id, reconnecting: false });
      await hearEachOther(harness, farEnd);
      phone.ask(id, { type: 'hold', on: true });
      await reaches(farEnd, 'held');
    },
  },
  {
    title: 'a held call stays held through a change of address, and resumes',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      phone.ask(id, { type: 'hold', on: true });
      await reaches(farEnd, 'held');
      await until('the hold to be in force', async () => !(await harness.hearsTone()));
      await roam(harness, phone);
      await phone.call({ id, held: true, reconnecting: false });
      await reaches(farEnd, 'held');

      phone.ask(id, { type: 'hold', on: false });
      await reaches(farEnd, 'connected');
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'a ringing call can be answered after a change of address',
    async run(harness) {
      const farEnd = harness.secondEngine();
      const [phone, caller] = await Promise.all([
        Phone.registered(harness),
        Phone.registered(farEnd),
      ]);
      await caller.call({ id: caller.dial(harness.account.username), phase: 'ringback' });
      const { id } = await phone.call({ phase: 'offered' });
      await roam(harness, phone);
      phone.answer(id);
      await phone.call({ id, phase: 'connected' });
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'a call dialled just as the address changes goes out over the new connection',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      await Promise.all([roam(harness, phone), phone.talkTo(farEnd)]);
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'a call dialled over a dead connection goes out over a new one',
    async run(harness) {
      const { phone, farEnd } = await pair(harness, { probeTimeoutMs: 1000 });
      await harness.pbx.silenceConnection();
      await phone.talkTo(farEnd);
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'a call declined over a dead connection does not ring again on the new one',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      const id = await phone.rungBy(farEnd);
      await harness.pbx.silenceConnection();
      phone.hangUp(id);
      await roam(harness, phone);
      await until('the PBX to hear the refusal', () => harness.pbx.logged('reply 603')[0]);
      await phone.ended(id, 'declined');
      assert.deepEqual([phone.liveCalls, [...phone.logged.keys()]], [[], [id]]);
    },
  },
  {
    title: 'a hold asked for over a dead connection takes effect once the line is back',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness, { probeTimeoutMs: 1000 });
      await harness.pbx.silenceConnection();
      phone.ask(id, { type: 'hold', on: true });
      await reaches(farEnd, 'held');
      phone.ask(id, { type: 'hold', on: false });
      await reaches(farEnd, 'connected');
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'a call goes on through a restart of the PBX',
    async run(harness) {
      const { phone, farEnd, id } = await conversation(harness);
      await harness.pbx.stop();
      await phone.line('failed', 'unreachable');
      await harness.pbx.start();
      await phone.line('registered');
      await hearEachOther(harness, farEnd);
      await phone.call({ id, phase: 'connected', reconnecting: false });
      await farEnd.hangUp();
      await phone.ended(id, 'remote-hung-up');
    },
  },
  {
    title: 'a call whose media does not come back ends with that reason',
    async run(harness) {
      const { phone, id } = await conversation(harness, { mediaTimeoutMs: 4000 });
      harness.lab.network.drop('iifname eth0');
      await phone.ended(id, 'media-lost');
      assert.equal(phone.history(id).at(-1)?.reconnecting, true);
    },
  },
  {
    title: 'with 5% of packets lost both sides hear the tone, and the loss is reported',
    async run(harness) {
      harness.lab.network.drop('iifname eth0 meta l4proto { tcp, udp } numgen inc mod 20 == 19');
      const { phone, farEnd, id } = await conversation(harness);
      await until('a report of the loss', () =>
        phone
          .eventsOf('quality')
          .find(({ quality }) => quality.lossPercent >= 3 && quality.lossPercent <= 8),
      );
      await hearEachOther(harness, farEnd);
      assert.ok(phone.history(id).every((call) => !call.reconnecting));
    },
  },
  {
    title: 'an attempt that gets no answer after roaming times out and is repeated',
    async run(harness) {
      const phone = await Phone.registered(harness, { attemptTimeoutMs: 2000 });
      harness.lab.network.drop('iifname eth0');
      await roam(harness, phone);
      await phone.line('failed', 'unreachable');
      harness.lab.network.heal();
      await phone.line('registered');
    },
  },
  {
    title: 'a push rescues a call that the PBX sent down a dead connection',
    async run(harness) {
      const { phone, farEnd } = await pair(harness, { probeTimeoutMs: 500 });
      await harness.pbx.silenceConnection();
      const id = await announcedCall(harness, farEnd);
      phone.push('incoming', id, farEnd.number);
      await phone.call({ id });
      phone.answer(id);
      await phone.call({ id, phase: 'connected' });
      await hearEachOther(harness, farEnd);
    },
  },
];
