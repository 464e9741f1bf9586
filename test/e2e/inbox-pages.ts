import { expect, type Locator, type Page } from '@playwright/test';

/** Screens under the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const conversationRows = (page: Page, hasText?: string) =>
  page.getByTestId('conversation').filter({ hasText });

export const composer = (page: Page) =>
  page.getByRole('textbox', { name: /^(Message|Сообщение)$/ });

/** Turns the wheel where the mouse is, as a list loads page after page. */
export function scrollUntil(target: Locator, step: number) {
  return expect(async () => {
    await target.page().mouse.wheel(0, step);
    await expect(target).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 40_000 });
}

/** Keeps the page's requests for a server action back until the returned function is called. */
export async function holdAction(page: Page, action: string) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/employee', async (route) => {
    if (route.request().postDataJSON()?.data.action === action) await released;
    await route.continue();
  });
  return release;
}
