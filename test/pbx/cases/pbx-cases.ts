import assert from 'node:assert/strict';
import { Phone, reaches } from '../../engine-contract/phone';
import { announcedCall, hearEachOther, pair } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';
import { PHONE_EXTENSION } from '../lab/kamailio';
import { BARESIP } from '../lab/peer-kinds';
import { assertNotices } from './steps';

export const PBX_CASES: LabCase[] = [
  {
    title: 'calls to and from another make of phone carry G.711, and the webhook hears of them',
    async run(harness) {
      const [phone, farEnd] = await Promise.all([
        Phone.registered(harness),
        harness.lab.peer(BARESIP),
      ]);
      const incoming = await phone.rungBy(farEnd);
      phone.answer(incoming);
      await hearEachOther(harness, farEnd);
      phone.hangUp(incoming);
      await reaches(farEnd, 'idle');
      await assertNotices(harness, incoming, ['incoming 101', 'answered 101', 'ended 101']);

      const outgoing = await phone.talkTo(farEnd);
      await hearEachOther(harness, farEnd);
      phone.ask(outgoing, { type: 'digit', digit: '7' });
      assert.equal(await until('the digit', () => farEnd.digits()), '7');
    },
  },
  {
    title: 'a call taken on the desk phone ends as answered elsewhere',
    async run(harness) {
      const { lab } = harness;
      const { phone, farEnd } = await pair(harness);
      const desk = await lab.peer(BARESIP, { ...lab.farPlace(), extension: PHONE_EXTENSION });
      const id = await phone.rungBy(farEnd);
      await reaches(desk, 'ringing');
      await desk.answer();
      await phone.ended(id, 'answered-elsewhere');
    },
  },
  {
    title: 'of the calls that waited for a sleeping phone, only those still there ring',
    async run(harness) {
      const [first, gone, last] = await Promise.all([
        harness.farEnd(),
        harness.farEnd(),
        harness.farEnd(),
      ]);
      const firstId = await announcedCall(harness, first);
      const goneId = await announcedCall(harness, gone);
      const lastId = await announcedCall(harness, last);
      await gone.hangUp();
      await assertNotices(harness, goneId, ['incoming 101', 'ended 101']);

      const phone = await Phone.registered(harness);
      await phone.call({ id: firstId, phase: 'offered' });
      await phone.call({ id: lastId, phase: 'offered' });
      assert.deepEqual(phone.eventsOf('ended'), []);
    },
  },
  {
    title: 'the time that a call may ring counts from its push',
    async run(harness) {
      const ringTimeoutMs = 500;
      const phone = new Phone(harness, { ringTimeoutMs });
      const farEnd = await harness.farEnd();
      const id = await announcedCall(harness, farEnd);
      phone.push('incoming', id, farEnd.number);
      const { startedAt } = await phone.call({ id, phase: 'expected' });
      await until('that time to pass', () => Date.now() > startedAt + ringTimeoutMs);
      phone.start();
      await until('the INVITE', () => phone.history(id).some(({ phase }) => phase === 'offered'));
      assert.deepEqual((await harness.engine.snapshot()).calls, []);
      await phone.ended(id, 'no-answer');
    },
  },
  {
    title: 'a push that comes after the notice of its end rings nothing',
    async run({ engine }) {
      await engine.withdrawCall('over', 'remote-hung-up');
      for (const id of ['over', 'next']) await engine.expectCall(id, '102');
      assert.deepEqual(
        (await engine.snapshot()).calls.map(({ id }) => id),
        ['next'],
      );
    },
  },
  {
    title: 'stopping takes the registration back, and the line can be started again',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      await harness.engine.stop();
      await until(
        'the PBX to let go',
        () => harness.pbx.logged(`unregistered ${PHONE_EXTENSION}`)[0],
      );
      phone.start();
      await phone.rungBy(farEnd);
    },
  },
  {
    title: 'the journal outlives the process, even one killed in the middle of a call',
    async run(harness) {
      const { engine, hosted } = harness;
      const { phone, farEnd } = await pair(harness);
      await phone.ended(phone.dial('999'), 'not-found');
      const cutOff = await phone.call({ id: await phone.talkTo(farEnd) });
      await phone.detach();
      for (const id of ['forgotten', 'an id, with\nodd characters']) {
        await engine.expectCall(id, 'Аноним %');
        await engine.hangUp(id);
      }
      const kept = phone.eventsOf('ended').at(-1)?.call;
      await engine.forget(['forgotten']);
      await hosted.relaunch();

      const [first, second, ...rest] = (await engine.snapshot()).journal;
      assert.deepEqual([first, rest], [kept, []]);
      assert.deepEqual(
        [second?.id, second?.connectedAt, second?.reason],
        [cutOff.id, cutOff.connectedAt, 'failed'],
      );
    },
  },
];
