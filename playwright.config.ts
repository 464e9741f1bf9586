import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromeOptions } from './dev/stack/chrome';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: path.resolve('test/support/pages-setup.ts'),
  workers: 1,
  // Real audio on a shared runner can stutter. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  projects: [
    { name: 'e2e', testIgnore: 'indexes.spec.ts', teardown: 'indexes' },
    { name: 'indexes', testMatch: 'indexes.spec.ts' },
  ],
  use: {
    launchOptions: chromeOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
