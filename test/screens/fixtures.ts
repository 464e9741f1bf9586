import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createI18n } from '@/lib/i18n';
import { test as base, expect } from '../e2e/fixtures';

export { button, expect, openTab, signIn } from '../e2e/fixtures';

// The browser and Firebase log these themselves when a test cuts the network or is refused.
const EXPECTED_NOISE = /Failed to load resource|WebSocket connection to|@firebase\/firestore/;

export const test = base.extend<{
  /** The app's text in this run's language: `t('account:signIn.submit')`. */
  t: (key: string, values?: object) => string;
}>({
  t: async ({ locale }, use) => use(createI18n(locale === 'ru-RU' ? 'ru' : 'en').t as any),

  async newPage({ newPage }, use) {
    const complaints = [];
    await use(async (options) => {
      const page = await newPage(options);
      page.on('console', (message) => {
        const loud = ['error', 'warning'].includes(message.type());
        if (loud && !EXPECTED_NOISE.test(message.text())) complaints.push(message.text());
      });
      return page;
    });
    expect(complaints).toEqual([]);
  },
});

async function expectAccessible(page: Page, picture: string) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(serious, picture).toEqual([]);
}

/** Saves the page as it is now, light and dark at each width, and checks it with axe. */
export async function capture(page: Page, name: string, widths = [320, 390]) {
  const language = test.info().project.name;
  for (const width of widths) {
    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
    for (const colorScheme of ['dark', 'light'] as const) {
      const picture = `${name}-${language}-${width}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      // React draws the new theme in one frame and lists measure themselves in the next.
      await page.evaluate(
        'new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))',
      );
      await page.screenshot({ path: `.cache/screens/${picture}.png` });
      if (width === widths.at(-1)) await expectAccessible(page, picture);
    }
  }
}
