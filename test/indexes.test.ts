import { expect, it } from 'vitest';
import { missingIndexes } from './support/indexes';

it('has an index for every query that the function tests ran', async () => {
  expect(await missingIndexes()).toEqual([]);
});
