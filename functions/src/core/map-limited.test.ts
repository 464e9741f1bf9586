import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { mapLimited } from './map-limited';

const items = Array.from({ length: 120 }, (_, index) => index);

test('keeps the order, with 50 items under way at most', async () => {
  let [running, most] = [0, 0];
  const results = await mapLimited(items, async (item) => {
    most = Math.max(most, ++running);
    await nextTurn();
    running--;
    return item;
  });
  expect([results, most]).toEqual([items, 50]);
});

test('finishes every other item before it fails', async () => {
  let finished = 0;
  const mapped = mapLimited(items, async (item) => {
    if (item === 0) throw new Error('refused');
    await nextTurn();
    finished++;
  });
  await expect(mapped).rejects.toThrow('refused');
  expect(finished).toBe(119);
});
