import { isDeepStrictEqual } from 'node:util';
import { reaches } from '../../engine-contract/phone';
import { hearEachOther, pair } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';

/** Only Android has a shade of our own, so only the Kotlin host runs these. */
export const SHADE_CASES: LabCase[] = [
  {
    title: 'the shade answers, holds, resumes and ends a real call with no JavaScript attached',
    async run(harness) {
      const { hosted } = harness;
      const press = (button: string): Promise<string> => hosted.request('pressInShade', button);
      const shows = (...cards: string[][]): Promise<unknown> =>
        until(`the shade to show ${JSON.stringify(cards)}`, async () =>
          isDeepStrictEqual(await hosted.request('shadeButtons'), cards),
        );
      const { phone, farEnd } = await pair(harness);
      const second = await harness.farEnd();
      await phone.detach();

      await farEnd.call(harness.account.username);
      await shows(['decline', 'answer']);
      await press('answer');
      await hearEachOther(harness, farEnd);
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
];
