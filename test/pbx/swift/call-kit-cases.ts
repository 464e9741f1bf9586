import assert from 'node:assert/strict';
import { Phone, reaches } from '../../engine-contract/phone';
import { announcedCall, conversation, hearEachOther, pair } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase, LabHarness } from '../harness';

interface CallKit {
  /** LabCallKit.swift has the commands. Returns all that CallKit has been told so far. */
  does(command: string): Promise<string[]>;
  /** Waits for exactly these notes since the last such check. */
  hears(...notes: string[]): Promise<void>;
}

async function attachCallKit({ hosted }: LabHarness): Promise<CallKit> {
  const does = (command: string): Promise<string[]> =>
    hosted.request('callKit', ...command.split(' '));
  let checked = 0;
  await does('attach');
  return {
    does,
    async hears(...notes) {
      const fresh = await until(`CallKit to hear ${notes.join(', ')}`, async () => {
        const heard = (await does('notes')).slice(checked);
        return heard.length >= notes.length ? heard : null;
      });
      assert.deepEqual(fresh, notes);
      checked += notes.length;
    },
  };
}

/** The iPhone's decisions against real calls. A stand-in takes the place of CallKit itself. */
export const CALL_KIT_CASES: LabCase[] = [
  {
    title: 'CallKit answers, sends digits, mutes, holds and ends a real call, and hears no echo',
    async run(harness) {
      const callKit = await attachCallKit(harness);
      const { phone, farEnd } = await pair(harness);
      const id = await phone.rungBy(farEnd);
      await callKit.does('press answer 1');
      await hearEachOther(harness, farEnd);
      await callKit.hears('ring 1', 'offer hold 1');
      await callKit.does('activate');
      await callKit.hears('audio on');

      await callKit.does('press 42 1');
      await until('the digits to arrive', async () => (await farEnd.digits()) === '42');
      await callKit.does('press mute 1');
      await callKit.does('press hold 1');
      await reaches(farEnd, 'held');
      await phone.call({ id, held: true, muted: true });
      await Promise.all([callKit.does('press unmute 1'), callKit.does('press resume 1')]);
      await reaches(farEnd, 'connected');
      await hearEachOther(harness, farEnd);

      await callKit.does('press end 1');
      await phone.ended(id, 'hung-up');
      await reaches(farEnd, 'idle');
      await callKit.hears();
    },
  },
  {
    title:
      'CallKit follows a call that the app places, and audio returns after a hold that lost it',
    async run(harness) {
      const callKit = await attachCallKit(harness);
      const { phone, farEnd, id } = await conversation(harness);
      await callKit.hears('start 1', 'connected 1', 'offer hold 1');
      await callKit.does('activate');
      await harness.engine.setMuted(id, true);
      await harness.engine.setHeld(id, true);
      await callKit.does('deactivate');
      await callKit.hears('audio on', 'mute 1', 'hold 1', 'audio off');

      await harness.engine.setHeld(id, false);
      await callKit.hears('resume 1', 'audio on');
      await harness.engine.hangUp(id);
      await callKit.hears('end 1');

      await reaches(farEnd, 'idle');
      await phone.dial(farEnd.number);
      await reaches(farEnd, 'ringing');
      await callKit.does('press hold 2');
      await reaches(farEnd, 'idle');
      await callKit.hears('start 2', 'end 2');
    },
  },
  {
    title:
      'after "End & Accept" in CallKit the new call has audio, though the old one took it away',
    async run(harness) {
      const callKit = await attachCallKit(harness);
      const { phone, farEnd, id } = await conversation(harness);
      const second = await harness.farEnd();
      await callKit.does('activate');
      await phone.rungBy(second);
      await callKit.hears(
        'start 1',
        'connected 1',
        'offer hold 1',
        'audio on',
        'ring 2',
        'withdraw hold 1',
      );

      await Promise.all([callKit.does('press end 1'), callKit.does('press answer 2')]);
      await phone.ended(id, 'hung-up');
      await reaches(farEnd, 'idle');
      await callKit.hears('offer hold 2');
      await callKit.does('deactivate');
      await callKit.hears('audio off', 'audio on');
      await hearEachOther(harness, second);

      await second.hangUp();
      await callKit.hears('remoteEnded 2');
    },
  },
  {
    title: 'a VoIP push rings in CallKit before the line starts, and its early answer is kept',
    async run(harness) {
      const callKit = await attachCallKit(harness);
      const phone = new Phone(harness);
      const farEnd = await harness.farEnd();
      const id = await announcedCall(harness, farEnd);
      assert.deepEqual(await callKit.does(`push ${id} ${farEnd.number}`), ['ring 1']);
      await callKit.does('press answer 1');
      await callKit.does('activate');

      await phone.start();
      await hearEachOther(harness, farEnd);
      await farEnd.hangUp();
      await callKit.hears('ring 1', 'audio on', 'offer hold 1', 'remoteEnded 1');

      await callKit.does(`push ${id} ${farEnd.number}`);
      await callKit.does('push-for-another other-call 100');
      await callKit.hears('ring 2', 'unanswered 2', 'ring 3', 'unanswered 3');
      await harness.engine.withdrawCall('overtaken', 'remote-hung-up');
      await callKit.does('push overtaken 100');
      await callKit.hears('ring 4', 'unanswered 4');
      assert.equal(phone.eventsOf('ended').length, 1);
    },
  },
  {
    title: 'what CallKit refuses or loses does not go on unseen',
    async run(harness) {
      const callKit = await attachCallKit(harness);
      const { phone, farEnd, id } = await conversation(harness);
      await callKit.does('press hold 1');
      await reaches(farEnd, 'held');
      await callKit.does('refuse');
      await harness.engine.setHeld(id, false);
      await phone.call({ id, held: true });

      await callKit.does('reset');
      await phone.ended(id, 'hung-up');
      await reaches(farEnd, 'idle');

      await phone.ended(await announcedCall(harness, farEnd), 'turned-away');
      await phone.ended(await phone.dial(farEnd.number), 'failed');
    },
  },
];
