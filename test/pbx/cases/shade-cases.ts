import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { FarEnd } from '../../engine-contract/harness';
import { reaches } from '../../engine-contract/phone';
import { conversation, hearEachOther, pair } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase, LabHarness } from '../harness';

interface Surface {
  /** Returns the id of the call that had the button. */
  press: (button: string) => Promise<string>;
  shows: (...cards: string[][]) => Promise<unknown>;
}

function surfaceOf({ hosted }: LabHarness, name: 'shade' | 'lock-screen'): Surface {
  return {
    press: (button) => hosted.request('pressOn', name, button),
    shows: (...cards) =>
      until(`the ${name} to show ${JSON.stringify(cards)}`, async () =>
        isDeepStrictEqual(await hosted.request('buttonsOn', name), cards),
      ),
  };
}

/** Answers a call with no JavaScript attached. Returns its far end and an idle one. */
async function answerDetached(
  harness: LabHarness,
  { press, shows }: Surface,
): Promise<[FarEnd, FarEnd]> {
  const { phone, farEnd } = await pair(harness);
  const second = await harness.farEnd();
  await phone.detach();

  await farEnd.call(harness.account.username);
  await shows(['decline', 'answer']);
  await press('answer');
  await hearEachOther(harness, farEnd);
  return [farEnd, second];
}

/** Only Android has a shade and a lock screen of our own, so only the Kotlin host runs these. */
export const SHADE_CASES: LabCase[] = [
  {
    title: 'the shade answers, holds, resumes and ends a real call with no JavaScript attached',
    async run(harness) {
      const { press, shows } = surfaceOf(harness, 'shade');
      const [farEnd, second] = await answerDetached(harness, { press, shows });
      await shows(['hang-up', 'hold', 'speaker-on']);

      await press('speaker-on');
      await press('hold');
      await reaches(farEnd, 'held');
      await shows(['hang-up', 'resume', 'speaker-off']);
      await press('resume');
      await reaches(farEnd, 'connected');
      await hearEachOther(harness, farEnd);

      await second.call(harness.account.username);
      await shows(['hang-up', 'hold', 'speaker-off'], ['decline', 'end-and-answer']);
      await press('decline');
      await reaches(second, 'idle');
      await press('hang-up');
      await reaches(farEnd, 'idle');
      await shows();
    },
  },
  {
    title: 'the lock screen mutes and unmutes a real call, then ends it to answer a second one',
    async run(harness) {
      const { press, shows } = surfaceOf(harness, 'lock-screen');
      const talking = ['hang-up', 'mute', 'speaker-on', 'hold'];
      const muted = ['hang-up', 'unmute', 'speaker-on', 'hold'];
      const [farEnd, second] = await answerDetached(harness, { press, shows });
      await shows(talking);

      await press('mute');
      await shows(muted);
      await until('silence at the far end', async () => !(await farEnd.hearsTone()));
      await until('the far end to be heard', () => harness.hearsTone());
      await press('unmute');
      await shows(talking);
      await hearEachOther(harness, farEnd);

      // The second call must not inherit the first one's mute.
      await press('mute');
      await second.call(harness.account.username);
      await shows(muted, ['decline', 'end-and-answer']);
      await press('end-and-answer');
      await reaches(farEnd, 'idle');
      await reaches(second, 'connected');
      await hearEachOther(harness, second);
      await shows(talking);
    },
  },
  {
    title: 'the library is set not to hold a call when a ringing cellular call takes audio focus',
    async run(harness) {
      await conversation(harness);
      const key = 'android_pause_calls_when_audio_focus_lost';
      assert.equal(await harness.hosted.request('librarySetting', 'audio', key), '0');
    },
  },
];
