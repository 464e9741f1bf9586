import { CONTRACT_CASES } from '../engine-contract';
import { browserHarness } from './browser-harness';
import { test } from './fixtures';

for (const { title, run } of CONTRACT_CASES) {
  test(title, async ({ newPage }) => {
    const harness = await browserHarness(await newPage());
    await run(harness).finally(harness.close);
  });
}
