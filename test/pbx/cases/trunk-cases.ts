import assert from 'node:assert/strict';
import type { EndReason } from '@/platform/sip-engine';
import { Phone } from '../../engine-contract/phone';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';
import {
  cancelledCall,
  OUTSIDE_NUMBER,
  playAnnouncement,
  receive,
  respond,
  runTrunk,
} from '../lab/trunk';

const ANSWERED = [respond('INVITE', 200), receive('ACK')];
const HUNG_UP = [receive('BYE'), respond('BYE', 200)];

const REFUSALS: [number, EndReason][] = [
  [486, 'busy'],
  [480, 'unavailable'],
  [408, 'no-answer'],
  [488, 'not-encrypted'],
  [403, 'failed'],
];

const CANCEL_REASONS: [string, EndReason][] = [
  ['Reason: SIP;cause=200;text="Call completed elsewhere"', 'answered-elsewhere'],
  ['Reason: Q.850;cause=26', 'answered-elsewhere'],
  ['Reason: Q.850;cause=16', 'remote-hung-up'],
  ['Reason: SIP;cause=487;text="ORIGINATOR_CANCEL"', 'remote-hung-up'],
  ['', 'remote-hung-up'],
];

export const TRUNK_CASES: LabCase[] = [
  {
    title: 'an early announcement follows the ringback, is heard, and starts no timer',
    async run(harness) {
      const phone = await Phone.registered(harness);
      const trunkPassed = await runTrunk(harness.lab.network, [
        receive('INVITE', `INVITE sip:${OUTSIDE_NUMBER}@`),
        ...[respond('INVITE', 180), respond('INVITE', 183), playAnnouncement()],
        ...[receive('CANCEL'), respond('CANCEL', 200), respond('INVITE', 487), receive('ACK')],
      ]);
      const id = phone.dial('+7 (495) 123-45-67');
      await until('the announcement', () => harness.hearsTone());
      phone.hangUp(id);
      await trunkPassed();

      assert.equal((await phone.ended(id, 'hung-up')).connectedAt, null);
      assert.deepEqual(
        phone.history(id).map(({ phase }) => phase),
        ['dialing', 'ringback', 'early-media'],
      );
    },
  },
  {
    title: 'digits go as INFO where RFC 4733 was not negotiated',
    async run(harness) {
      const phone = await Phone.registered(harness);
      const digits = [...'1#'];
      const trunkPassed = await runTrunk(harness.lab.network, [
        // Opus, G.722 and both kinds of G.711 are offered, in that order.
        ...[receive('INVITE', 'RTP/AVP 96 9 8 0 '), ...ANSWERED],
        ...digits.flatMap((digit) => [receive('INFO', `Signal=${digit}`), respond('INFO', 200)]),
      ]);
      const { id } = await phone.call({ id: phone.dial(OUTSIDE_NUMBER), phase: 'connected' });
      for (const digit of digits) phone.ask(id, { type: 'digit', digit });
      await trunkPassed();
    },
  },
  {
    title: 'a hold that meets an unanswered digit is sent afterwards',
    async run(harness) {
      const phone = await Phone.registered(harness);
      const trunkPassed = await runTrunk(harness.lab.network, [
        ...[receive('INVITE'), ...ANSWERED],
        ...[receive('INFO'), '<pause milliseconds="1000"/>', respond('INFO', 200)],
        ...[receive('INVITE', 'a=sendonly'), ...ANSWERED],
      ]);
      const { id } = await phone.call({ id: phone.dial(OUTSIDE_NUMBER), phase: 'connected' });
      await harness.engine.sendDigit(id, '1');
      phone.ask(id, { type: 'hold', on: true });
      await trunkPassed();
    },
  },
  {
    title: 'each refusal of an outside call has its own reason',
    async run(harness) {
      const phone = await Phone.registered(harness);
      for (const [status, reason] of REFUSALS) {
        const steps = [
          receive('INVITE', 'INVITE sip:*72%23@'),
          respond('INVITE', status),
          receive('ACK'),
        ];
        const trunkPassed = await runTrunk(harness.lab.network, steps);
        await phone.ended(phone.dial('*72#'), reason);
        await trunkPassed();
      }
    },
  },
  {
    title: 'a hold that the far end refuses is taken back, and the call goes on',
    async run(harness) {
      const phone = await Phone.registered(harness);
      const trunkPassed = await runTrunk(harness.lab.network, [
        ...[receive('INVITE'), ...ANSWERED, playAnnouncement()],
        ...[receive('INVITE', 'a=sendonly'), respond('INVITE', 488), receive('ACK')],
        ...[receive('INVITE'), ...ANSWERED, ...HUNG_UP],
      ]);
      const id = phone.dial(OUTSIDE_NUMBER);
      await until('audio', () => harness.hearsTone());
      phone.ask(id, { type: 'hold', on: true });
      await until('the hold', () => phone.history(id).some(({ held }) => held));
      await phone.call({ id, held: false });
      await until('audio after the refusal', () => harness.hearsTone());
      phone.hangUp(id);
      await trunkPassed();
    },
  },
  {
    title: 'the phone replies 180, and a CANCEL is a missed call unless it was answered elsewhere',
    async run(harness) {
      const phone = await Phone.registered(harness);
      for (const [index, [header, reason]] of CANCEL_REASONS.entries()) {
        const trunkPassed = await runTrunk(harness.lab.network, cancelledCall(header));
        await trunkPassed();
        const { call } = await until('the call to end', () => phone.eventsOf('ended')[index]);
        assert.equal((await phone.ended(call.id, reason)).remoteNumber, OUTSIDE_NUMBER);
      }
    },
  },
];
