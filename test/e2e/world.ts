import type { Page } from '@playwright/test';
import { urlOf } from '../../dev/stack/addresses';
import { testServer } from '../support/company';
import { testPorts } from '../support/stack';
import { expect, press } from './fixtures';
import { expectTone, OUTSIDE_TONE } from './phone-lab';

export const LAPTOP = { viewport: { width: 1440, height: 800 } };

/** The pitch that Anna's phone sends on the dev page. */
export const ANNAS_TONE = 400;

/** Waits until a push can reach an employee's phone. */
export async function pushTokenOf({ id }) {
  const devices = testServer().db.collection('devices').where('userId', '==', id);
  const read = async () => (await devices.get()).docs[0]?.get('pushToken');
  await expect.poll(read).toBeTruthy();
  return read();
}

/** Signs an employee in with one click, and gives the parts of their handset. */
export async function pickUp(page: Page, name: string) {
  await press(page, new RegExp(`^${name}`));
  const handset = page.getByRole('region', { name: `${name}'s phone` });
  const part = (label) => handset.getByLabel(label, { exact: true });
  const app = await (await handset.locator('iframe').elementHandle()).contentFrame();
  await expect(app.getByLabel('Line registered')).toBeVisible({ timeout: 60_000 });
  return {
    app,
    part,
    frame: handset.locator('iframe'),
    shade: part('Notification shade'),
    lockScreen: part('Lock screen'),
    meter: (name) => handset.getByRole('meter', { name }),
    /** Flips a switch beside the phone, and waits until the phone has followed. */
    async flip(name: string) {
      const key = part('Handset').getByRole('button', { name });
      const before = await key.getAttribute('aria-pressed');
      await key.click();
      await expect(key).not.toHaveAttribute('aria-pressed', before);
    },
  };
}

/** The dev page for a test's company, with Anna's phone on it. */
export async function openWorld(page: Page, company: { id: string }) {
  await page.goto(`${urlOf(testPorts().world)}/?company=${company.id}`);
  const outside = page.getByRole('region', { name: 'Outside phone' });
  const anna = await pickUp(page, 'Anna Sokolova');
  const hearEachOther = () =>
    Promise.all([expectTone(anna.app, OUTSIDE_TONE), expectTone(page, ANNAS_TONE)]);
  return {
    ...anna,
    page,
    outside,
    hearEachOther,
    async takeCall() {
      await press(outside, 'Call 101');
      await press(anna.app, 'Answer');
      await hearEachOther();
    },
  };
}
