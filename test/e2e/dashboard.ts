import { expect, type Locator, type Page } from '@playwright/test';
import { urlOf } from '../../dev/stack/addresses';
import { testPorts } from '../support/stack';
import { signIn } from './fixtures';

export const dashboardUrl = (route = '') => `${urlOf(testPorts().dashboard)}/#${route}`;

/** Signs an administrator in, in a desktop window. */
export async function openDashboard(page: Page, admin, route = '') {
  await page.setViewportSize({ width: 1280, height: 844 });
  await page.goto(dashboardUrl(route));
  await signIn(page, admin);
  await expect(page.getByRole('navigation')).toBeVisible({ timeout: 60_000 });
  return page;
}

/** Fills a form's fields and lists by their labels. */
export async function fill(form: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const field = form.getByLabel(label, { exact: true });
    const isList = await field.evaluate(({ tagName }) => tagName === 'SELECT');
    await (isList ? field.selectOption(value) : field.fill(value));
  }
}

export function chooseCsv(page: Page, content: string | Buffer) {
  const file = { name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return page.locator('input[type=file]').setInputFiles(file);
}
