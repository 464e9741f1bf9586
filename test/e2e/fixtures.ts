import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Frame,
  type Locator,
  type Page,
} from '@playwright/test';
import { ALL_GRANTED } from '../../dev/browser/all-granted';
import type { HandsetSettings } from '../../dev/browser/handset';
import type { SeededCompany } from '../../dev/seed/company';
import { urlOf } from '../../dev/stack/addresses';
import { newCompany } from '../support/company';
import { testPorts } from '../support/stack';
import { outsidePhone, type OutsidePhone } from './phone-lab';

export { expect };

type Credentials = { login: string; password: string };
type PhoneOptions = Partial<HandsetSettings> & { browser?: BrowserContextOptions };

export async function signIn(page: Page | Frame, { login, password }: Credentials) {
  await page.getByLabel(/^(Login|Логин)$/).fill(login);
  const field = page.getByLabel(/^(Password|Пароль)$/);
  await field.fill(password);
  await field.press('Enter');
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const press = (within: Pick<Locator, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Everything that the app keeps, secrets included. The rest of the storage is the handset's. */
export const appStorage = (app: Page | Frame) =>
  app.evaluate(() => Object.entries(localStorage).filter(([key]) => !key.startsWith('handset:')));

/** The app's own page still loads and the PBX still answers, but nothing else does. */
export function cutOffServer(page: Page) {
  const app = urlOf(testPorts().app);
  return page.route(
    (url) => url.origin !== app,
    (route) => route.abort(),
  );
}

export const test = base.extend<{
  /** A company of this test's own: see `newCompany`. */
  company: SeededCompany;
  /** A page with storage of its own. An uncaught error in it fails the test. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** The app on a handset with every permission granted, signed in if an employee is given. */
  openPhone: (employee?: Credentials, options?: PhoneOptions) => Promise<Page>;
  /** A phone outside the company. It calls from any number and gets every call to one. */
  openOutside: (tone?: number) => Promise<OutsidePhone>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
  company: async ({}, use) => use(await newCompany()),

  async newPage({ browser }, use) {
    const contexts = [];
    const errors = [];
    await use(async (options) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  async openOutside({ newPage, company }, use) {
    await use(async (tone) => outsidePhone(await newPage(), company.domain, tone));
  },

  async openPhone({ newPage }, use) {
    await use(async (employee, { permissions, browser, ...handset } = {}) => {
      const page = await newPage(browser);
      const state = { permissions: { ...ALL_GRANTED, ...permissions }, contacts: [], ...handset };
      await page.addInitScript(
        (handset) => void (localStorage['handset:main'] ??= handset),
        JSON.stringify({ state, version: 0 }),
      );
      await page.goto(urlOf(testPorts().app));
      if (!employee) return page;

      await signIn(page, employee);
      const skip = button(page, /^(Skip|Пропустить)$/);
      const home = page.getByRole('tablist');
      // Whatever the test withheld is skipped, as its user would.
      await expect(async () => {
        if (await skip.isVisible()) await skip.click();
        expect(await home.isVisible()).toBe(true);
      }).toPass({ intervals: [50], timeout: 40_000 });
      return page;
    });
  },
});
