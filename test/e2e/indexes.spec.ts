import { expect, test } from '@playwright/test';
import { missingIndexes } from '../support/indexes';

test('there is an index for every query that the browser tests ran', async () => {
  expect(await missingIndexes()).toEqual([]);
});
