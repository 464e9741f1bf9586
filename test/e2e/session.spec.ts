import { testServer } from '../support/company';
import { appStorage, button, cutOffServer, expect, signIn, test } from './fixtures';

test('acceptance 1: a wrong password shows "Invalid credentials" and stores nothing', async ({
  company,
  openPhone,
}) => {
  const page = await openPhone();
  await expect(page.getByText('Ask your administrator')).toBeVisible();
  await signIn(page, { ...company.employees.anna, password: 'not-the-password' });
  await expect(page.getByText('Invalid credentials')).toBeVisible();
  expect(await appStorage(page)).toEqual([]);
});

test('sign-in names a disabled account, an administrator and a lost connection', async ({
  company,
  openPhone,
}) => {
  const { anna, boris } = company.employees;
  await testServer().auth.updateUser(boris.id, { disabled: true });
  const page = await openPhone();
  await signIn(page, boris);
  await expect(page.getByText('Account disabled')).toBeVisible();
  await signIn(page, company.admin);
  await expect(page.getByText('Use it in the web dashboard')).toBeVisible();
  await page.context().setOffline(true);
  await signIn(page, anna);
  await expect(page.getByText('No connection')).toBeVisible();
  expect(await appStorage(page)).toEqual([]);
});

test('a skipped permission leaves a banner until it is granted', async ({ company, openPhone }) => {
  const { anna } = company.employees;
  const names = ['microphone', 'notifications', 'contacts', 'bluetooth', 'background'];
  const page = await openPhone(undefined, {
    permissions: Object.fromEntries(names.map((name) => [name, 'askable'])),
    contacts: [{ name: 'Zinaida Secret', numbers: ['5550001'] }],
    browser: { permissions: ['microphone', 'clipboard-read', 'clipboard-write'] },
  });
  await signIn(page, anna);
  for (const [at, choice] of ['Allow', 'Skip', 'Allow', 'Skip', 'Allow'].entries()) {
    await expect(page.getByText(`Step ${at + 1} of 5`)).toBeVisible();
    await button(page, choice).click();
  }
  const banner = page.getByRole('alert').filter({ hasText: 'incoming calls may be missed' });
  await expect(banner).toBeVisible();
  await page.reload();
  await expect(banner).toBeVisible();

  await button(page, 'Fix').first().click();
  await expect(page.getByText('You may miss calls')).toBeVisible();
  await button(page, 'Fix: Notifications').click();
  await expect(page.getByText('Yes, it will ring')).toBeVisible();

  await button(page, 'Share diagnostic log').click();
  const log = await page.evaluate(() => navigator.clipboard.readText());
  expect(log).toContain('line: registered');
  for (const secret of [anna.password, anna.sipPassword, 'Zinaida']) {
    expect(log).not.toContain(secret);
  }

  await button(page, 'Back').click();
  await expect(page.getByRole('alert')).toHaveText([/Bluetooth access is off/]);
});

test('the session outlasts a restart with no server, and sign-out leaves nothing', async ({
  company,
  openPhone,
}) => {
  const { anna } = company.employees;
  const page = await openPhone(anna);
  await expect(button(page, /^Line registered/)).toBeVisible();
  const holders = await page.evaluate(
    (secret) => Object.keys(localStorage).filter((key) => localStorage[key].includes(secret)),
    anna.sipPassword,
  );
  expect(holders).toEqual(['secret:main:offhook.sip-account']);

  await cutOffServer(page);
  await page.reload();
  await expect(button(page, /^Line registered/)).toBeVisible();
  await button(page, 'Profile').click();
  await expect(page.getByText('Anna Sokolova')).toBeVisible();
  await expect(page.getByText('Ext. 101')).toBeVisible();

  await page.getByRole('radio', { name: 'Русский' }).click();
  await button(page, 'Выйти').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();
  await expect(page.getByText('Обратитесь к администратору')).toBeVisible();
  expect(await appStorage(page)).toEqual([]);
});
