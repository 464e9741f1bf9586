import assert from 'node:assert/strict';
import { pbxEventSchema } from '@schemas/pbx-event';
import type { Phone } from '../../engine-contract/phone';
import { until } from '../../engine-contract/until';
import type { LabHarness } from '../harness';

/** Returns once the engine has begun to register from the new address. */
export async function roam({ lab, engine }: LabHarness, phone: Phone): Promise<void> {
  lab.network.changePhoneAddress();
  phone.changeNetwork();
  await engine.snapshot();
}

/** Waits for the webhook to hear of a call's end. A notice is written as "ended 101". */
export async function assertNotices(
  { pbx }: LabHarness,
  id: string,
  notices: string[],
): Promise<void> {
  const posted = async (): Promise<string[]> =>
    (await pbx.notices())
      .map((notice) => pbxEventSchema.parse(notice))
      .flatMap(({ callId, event, extension }) => (callId === id ? `${event} ${extension}` : []));
  await until('the last notice', async () => (await posted()).at(-1)?.startsWith('ended'));
  assert.deepEqual(await posted(), notices);
}
