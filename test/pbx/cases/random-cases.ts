import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import type { SipEngine } from '@/platform/sip-engine';
import { isRinging } from '@/services/call/state';
import { Phone } from '../../engine-contract/phone';
import { hearEachOther } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';

interface Situation {
  engine: SipEngine;
  /** The id of a live call, if there is one. */
  id: string;
  newId: string;
  otherNumber: string;
  on: boolean;
}

const COMMANDS: ((situation: Situation) => Promise<void>)[] = [
  ({ engine, newId, otherNumber }) => engine.dial(newId, otherNumber),
  ({ engine, newId, otherNumber, on }) => engine.dial(newId, on ? otherNumber : '1@x;y'),
  ({ engine, id }) => engine.answer(id),
  ({ engine, id, on }) => (on ? engine.answer(id) : engine.hangUp(id)),
  ({ engine, id, on }) => engine.setHeld(id, on),
  ({ engine, id, on }) => engine.setMuted(id, on),
  ({ engine, id, on }) => engine.sendDigit(id, on ? '5' : 'five'),
  ({ engine, id, on }) => engine.transfer(id, on ? '999' : ''),
  ({ engine, id, newId, on }) =>
    on ? engine.expectCall(newId, '555') : engine.withdrawCall(id, 'remote-hung-up'),
  ({ engine, on }) => (on ? engine.probe() : engine.networkChanged(true)),
];

const step = fc.record({
  side: fc.constantFrom(0, 1),
  command: fc.constantFrom(...COMMANDS),
  call: fc.constantFrom(0, -1),
  on: fc.boolean(),
  pauseMs: fc.constantFrom(0, 0, 20, 100),
});

export const RANDOM_CASES = [1, 2].map((seed): LabCase => ({
  title: `after any commands at any moment, each call ends once and the next one works (seed ${seed})`,
  async run(harness) {
    const sides = [harness.hosted, harness.secondEngine()] as const;
    const phones = await Promise.all(
      sides.map((side) => Phone.registered(side, { inviteTimeoutMs: 200 })),
    );

    for (const [index, { side, command, call, on, pauseMs }] of fc
      .sample(step, { seed, numRuns: 200 })
      .entries()) {
      const { engine } = sides[side];
      const { calls } = await engine.snapshot();
      assert.ok(calls.length <= 2 && calls.filter((each) => !isRinging(each)).length <= 1);
      const otherNumber = sides[side ? 0 : 1].account.username;
      await command({
        engine,
        id: calls.at(call)?.id ?? 'none',
        newId: `call-${index}`,
        otherNumber,
        on,
      });
      await sleep(pauseMs);
    }

    const [phone] = phones;
    assert.ok(phone);
    await sides[1].engine.stop();
    const farEnd = await harness.farEnd();
    await phone.line('registered');
    await until('every call to end', () => {
      phone.liveCalls.forEach(({ id }) => phone.hangUp(id));
      return phone.liveCalls.length === 0;
    });
    for (const each of phones) {
      const ended = each.eventsOf('ended').map(({ call }) => call.id);
      const seen = new Set([...ended, ...each.eventsOf('call').map(({ call }) => call.id)]);
      assert.deepEqual(ended, [...seen]);
    }
    await phone.talkTo(farEnd);
    await hearEachOther(harness, farEnd);
  },
}));
