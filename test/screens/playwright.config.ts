import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  timeout: 300_000,
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'ru', use: { locale: 'ru-RU' } },
  ],
});
