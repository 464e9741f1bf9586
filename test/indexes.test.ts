import { expect, it } from 'vitest';
import { missingIndexes, neededIndexes } from './support/indexes';

it('has an index for every query that the function tests ran', async () => {
  expect(await neededIndexes()).not.toEqual([]);
  expect(await missingIndexes()).toEqual([]);
});
