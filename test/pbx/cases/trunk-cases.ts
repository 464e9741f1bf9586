import assert from 'node:assert/strict';
import type { EndReason } from '@/platform/sip-engine';
import { Phone } from '../../engine-contract/phone';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';
import {
  OUTSIDE_NUMBER,
  playAnnouncement,
  receive,
  request,
  respond,
  response,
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
    title: 'an early announcement is heard before the timer starts, and digits fall back to INFO',
    async run(harness) {
      const phone = await Phone.registered(harness);
      const trunkPassed = await runTrunk(harness.lab.network, [
        receive('INVITE', `INVITE sip:${OUTSIDE_NUMBER}@`),
        ...[respond('INVITE', 180), respond('INVITE', 183), playAnnouncement()],
        ...[receive('INFO', 'Signal=1'), respond('INFO', 200), ...ANSWERED],
        ...[receive('INFO', 'Signal=#'), respond('INFO', 200), ...HUNG_UP],
      ]);
      const id = await phone.dial(OUTSIDE_NUMBER);
      await until('the announcement', () => harness.hearsTone());
      await phone.call({ id, phase: 'early-media', connectedAt: null });

      await harness.engine.sendDigit(id, '1');
      await phone.call({ id, phase: 'connected' });
      await harness.engine.sendDigit(id, '#');
      await until('audio after the answer', () => harness.hearsTone());
      await harness.engine.hangUp(id);
      await trunkPassed();
      const phases = new Set(phone.history(id).map(({ phase }) => phase));
      assert.deepEqual([...phases], ['dialing', 'ringback', 'early-media', 'connected']);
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
        await phone.ended(await phone.dial('*72#'), reason);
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
      const id = await phone.dial(OUTSIDE_NUMBER);
      await until('audio', () => harness.hearsTone());
      await harness.engine.setHeld(id, true);
      await phone.call({ id, held: false });
      await until('audio after the refusal', () => harness.hearsTone());
      await harness.engine.hangUp(id);
      await trunkPassed();
    },
  },
  {
    title: 'the phone replies 180, and a CANCEL is a missed call unless it was answered elsewhere',
    async run(harness) {
      const phone = await Phone.registered(harness);
      for (const [index, [header, reason]] of CANCEL_REASONS.entries()) {
        const trunkPassed = await runTrunk(harness.lab.network, [
          ...[request('INVITE'), response(100, true), response(180)],
          ...[request('CANCEL', header), response(200), response(487), request('ACK')],
        ]);
        await trunkPassed();
        const { call } = await until('the call to end', () => phone.eventsOf('ended')[index]);
        assert.equal((await phone.ended(call.id, reason)).remoteNumber, OUTSIDE_NUMBER);
      }
    },
  },
];
