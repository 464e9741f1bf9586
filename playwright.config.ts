import { defineConfig } from '@playwright/test';
import { chromeOptions } from './dev/stack/chrome';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/pages-setup.ts',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: chromeOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
