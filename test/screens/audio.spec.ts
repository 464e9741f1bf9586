import { expectRegistered } from '../e2e/phone-lab';
import { button, capture, expect, test } from './fixtures';

test('the route sheet', async ({ company, openPhone, openOutside, t }) => {
  const page = await openPhone(company.employees.anna, {
    headsets: ['bluetooth', 'wired', 'faulty'],
  });
  await expectRegistered(company, '101');
  await (await openOutside()).call('101', '+74955550117');
  await button(page, t('calls:incoming.answer')).click();
  await button(page, t('audio:title')).click();
  await page.getByRole('radio', { name: 'Old car kit' }).click();
  await button(page, t('audio:title')).click();
  await expect(page.getByText(t('audio:tryAgain'))).toBeVisible();
  await capture(page, 'audio-route');
});
