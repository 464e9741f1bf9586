// A caller whose connection changes while the call rings has to place it again.
import assert from 'node:assert/strict';
import { toReport } from '@/services/call-log/to-report';
import { leavesRow } from '@schemas/call-record';
import { Phone, reaches } from '../../engine-contract/phone';
import { hearEachOther, pair } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase, LabHarness } from '../harness';
import type { HostedEngine } from '../hosted-engine';
import { assertNotices, roam } from './steps';

const WENT_ON_ELSEWHERE = ['incoming 102', 'answered elsewhere', 'ended 102'];

interface Ringing {
  caller: Phone;
  callee: Phone;
  farEnd: HostedEngine;
  /** The caller's. */
  id: string;
  /** The callee's, for the ring that will be replaced. */
  firstId: string;
}

async function ringColleague(harness: LabHarness): Promise<Ringing> {
  const farEnd = harness.secondEngine();
  const [caller, callee] = await Promise.all([Phone.registered(harness), Phone.registered(farEnd)]);
  const { id } = await caller.call({ id: caller.dial(farEnd.account.username), phase: 'ringback' });
  return { caller, callee, farEnd, id, firstId: (await callee.call({ phase: 'offered' })).id };
}

function newRing({ callee, firstId }: Ringing): Promise<string> {
  return until('the new ring to be the only one', () =>
    callee.logged.has(firstId) ? callee.liveCalls[0]?.id : undefined,
  );
}

async function hangUpWithRows({ caller, callee, id }: Ringing, result: string): Promise<void> {
  caller.hangUp(id);
  for (const phone of [caller, callee]) {
    const isLogged = ({ call }: { call: { id: string } }): boolean => phone.logged.has(call.id);
    await until('every call to be logged', () => phone.eventsOf('call').every(isLogged));
    const rows = [...phone.logged.values()].map(toReport).filter(leavesRow);
    assert.deepEqual(
      rows.map((row) => row.result),
      [result],
    );
  }
}

async function talkOnce(harness: LabHarness, ringing: Ringing): Promise<void> {
  await ringing.caller.call({ id: ringing.id, phase: 'connected' });
  await hearEachOther(harness, ringing.farEnd);
  await hangUpWithRows(ringing, 'answered');
}

export const REDIAL_CASES: LabCase[] = [
  {
    title: 'an outgoing call that is still ringing survives a change of address',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      const id = phone.dial(farEnd.number);
      await phone.call({ id, phase: 'ringback' });
      const since = performance.now();
      await roam(harness, phone);
      await until('the call to be offered again', () => harness.pbx.logged('ringing', since)[0]);
      await reaches(farEnd, 'ringing');
      await farEnd.answer();
      await phone.call({ id, phase: 'connected' });
      await hearEachOther(harness, farEnd);
    },
  },
  {
    title: 'a redialled call that nobody answers is missed once, by the phone and by the webhook',
    async run(harness) {
      const ringing = await ringColleague(harness);
      await roam(harness, ringing.caller);
      const secondId = await newRing(ringing);
      await hangUpWithRows(ringing, 'missed');
      await assertNotices(harness, ringing.firstId, WENT_ON_ELSEWHERE);
      await assertNotices(harness, secondId, ['incoming 102', 'ended 102']);
    },
  },
  {
    title: 'a call redialled after a restart of the PBX takes the place of its first ring',
    async run(harness) {
      const ringing = await ringColleague(harness);
      await harness.pbx.stop();
      await ringing.caller.line('failed', 'unreachable');
      await harness.pbx.start();
      ringing.callee.answer(await newRing(ringing));
      await talkOnce(harness, ringing);
    },
  },
  {
    title: 'an answer that never reached the caller counts for the redialled call',
    async run(harness) {
      const ringing = await ringColleague(harness);
      harness.lab.network.changePhoneAddress();
      ringing.callee.answer(ringing.firstId);
      await until('the answer to pass the PBX', () => harness.pbx.logged('reply 200')[0]);
      ringing.caller.changeNetwork();
      await talkOnce(harness, ringing);
      await assertNotices(harness, ringing.firstId, WENT_ON_ELSEWHERE);
    },
  },
];
