import { press } from '../e2e/fixtures';
import { expectTone } from '../e2e/phone-lab';
import { ANNAS_TONE, LAPTOP, openWorld, pickUp } from '../e2e/world';
import { expect, test } from './fixtures';

test('the dev page', async ({ newPage, company, locale }) => {
  test.skip(locale !== 'en-US', 'It is in English only');
  const page = await newPage(LAPTOP);
  async function picture(name, colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `.cache/screens/world-${name}.png` });
  }

  const anna = await openWorld(page, company);
  await picture('start', 'light');
  const boris = await pickUp(page, 'Boris Lebedev');
  await anna.flip('Bluetooth');
  await anna.takeCall();
  await boris.flip('Settings');
  await picture('call', 'light');

  await boris.flip('Lock');
  await press(anna.app, 'Transfer');
  await anna.app.getByRole('radio', { name: 'Boris Lebedev' }).click();
  await press(anna.app, 'Transfer now');
  await expect(boris.lockScreen).toContainText('Incoming call');
  await anna.flip('Shade');
  await picture('transfer', 'dark');

  await press(boris.lockScreen, 'Decline');
  await expectTone(page, ANNAS_TONE);
  await anna.flip('Shade');
  await anna.flip('Swipe off');
  await press(page, 'Customer messages');
  await page.setViewportSize({ width: 1280, height: 680 });
  await page.frameLocator('.outside iframe').getByRole('button').first().waitFor();
  await picture('customers', 'light');
});
