import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { IMPORT_BATCH } from '@schemas/employee';
import { clientOf } from '../support/client';
import { newCompany } from '../support/company';
import { authUserOf } from '../support/employees';
import { documentsHolding } from '../support/stored';
import { chooseCsv, dashboardUrl, fill, openDashboard } from './dashboard';
import { appStorage, button, expect, openTab, signIn, test } from './fixtures';
import { expectRegistered, expectTone, OUTSIDE_TONE } from './phone-lab';

/** The phone asks a function that nothing has started yet. */
const COLD_START = { timeout: 60_000 };

const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function takeCredentials(page: Page) {
  const shown = (name) => page.getByRole('group', { name }).getByRole('code').innerText();
  const credentials = { login: await shown('Login'), password: await shown('Password') };
  await confirm(page, 'Done');
  return credentials;
}

test('a new account takes a call, follows its changes, and is wiped when deactivated', async ({
  company,
  newPage,
  openOutside,
  openPhone,
}) => {
  const dashboard = await openDashboard(await newPage(), company.admin);
  await button(dashboard, 'Add employee').click();
  await fill(dashboard, {
    'Full name': 'Olga Kim',
    Login: 'Olga',
    Extension: '101',
    'Reports to': 'Vera Orlova (100)',
    'SIP user': 'olga-sip',
    'SIP password': 'first-secret',
  });
  await confirm(dashboard, 'Create account');
  await expect(dashboard.getByLabel('Extension')).toHaveAccessibleDescription(
    'Someone else already has this',
  );
  await fill(dashboard, { Extension: '110' });
  await dashboard.keyboard.press('Enter');
  const olga = await takeCredentials(dashboard);

  const phone = await openPhone(olga);
  const caller = await openOutside();
  await expectRegistered(company, '110');
  await caller.call('110');
  await button(phone, 'Answer').click();
  await expectTone(phone, OUTSIDE_TONE);
  await button(phone, 'Hang up').click();

  await dashboard.getByRole('searchbox').fill('ki ol');
  await expect(async () => {
    await button(dashboard, 'Refresh').click();
    const row = /Olga Kim.*110.*Vera Orlova.*Registered/;
    await expect(dashboard.locator('tbody tr')).toHaveText([row], { timeout: 5000 });
  }).toPass();
  await button(dashboard, 'Edit: Olga Kim').click();
  await fill(dashboard, { Role: 'Supervisor', Extension: '111', 'SIP password': 'second-secret' });
  await confirm(dashboard, 'Save');
  await expect(phone.getByRole('tab', { name: 'Supervisor' })).toBeVisible();
  await button(phone, 'Profile').click();
  await expect(phone.getByText('Ext. 111')).toBeVisible();
  await expect.poll(async () => String(await appStorage(phone))).toContain('second-secret');
  await expectRegistered(company, '111');

  await button(dashboard, 'More actions: Olga Kim').click();
  await button(dashboard, /^Deactivate/).click();
  await confirm(dashboard, 'Deactivate');
  await expect(dashboard.getByText('change the password of SIP user olga-sip')).toBeVisible();
  await expect(phone.getByText('Account disabled')).toBeVisible(COLD_START);
  expect(await appStorage(phone)).toEqual([]);
  await expectRegistered(company);
});

test('a confirmed deletion request wipes the phone and leaves no trace of the person', async ({
  newPage,
  openPhone,
}) => {
  const company = await newCompany({
    anna: { displayName: 'Anna Sokolova', extension: '101' },
    leaver: { displayName: 'Yaroslava Uhodova', extension: '102' },
  });
  const { anna, leaver } = company.employees;
  const traces = () =>
    documentsHolding('Uhodova', 'uhodova', leaver.login, 'marmalade', `devices/${leaver.id}`);

  await (await clientOf(leaver)).perform('chat.openDirect', { userId: anna.id });
  const phone = await openPhone(leaver);
  await expectRegistered(company, '102');
  await openTab(phone, 'Team');
  await phone.getByLabel('Search', { exact: true }).fill('Anna');
  await button(phone, /Anna Sokolova/)
    .first()
    .click();
  await phone.getByRole('textbox', { name: 'Message' }).fill('My recipe for marmalade');
  await button(phone, 'Send').click();
  await expect.poll(async () => String(await traces())).toContain('teamChats/');

  await button(phone, 'Back').click();
  await button(phone, 'Profile').click();
  await button(phone, /^Request data deletion/).click();
  await button(phone, 'Send request').click();
  await expect(phone.getByText('Request sent').first()).toBeVisible();

  const dashboard = await openDashboard(await newPage(), company.admin);
  await expect(dashboard.getByRole('region', { name: 'Deletion requests' })).toContainText(
    leaver.displayName,
  );
  await button(dashboard, 'Remove and erase').click();
  await confirm(dashboard, 'Remove and erase');
  await expect(dashboard.getByRole('dialog', { name: 'Account erased' })).toBeVisible();

  await expect(phone.getByText('Your account and its data have been deleted')).toBeVisible(
    COLD_START,
  );
  expect(await appStorage(phone)).toEqual([]);
  await expectRegistered(company);
  expect(await traces()).toEqual([]);
  expect(await authUserOf(leaver.login)).toBeUndefined();
});

test('an import outlives a lost answer, gives every password once, and repeats without duplicates', async ({
  company,
  newPage,
}) => {
  const team = Array.from(
    { length: IMPORT_BATCH + 1 },
    (_, n) => `Пётр ${n};petr${n};${300 + n};;Ольга Ким`,
  );
  const csv = [
    '\uFEFFОтдел продаж',
    '',
    'ФИО;ЛОГИН;Добавочный;Роль;Руководитель',
    ...team,
    'Занятый номер;taken;101;;',
    'Ольга Ким;olga;200;Супервизор;vera',
  ].join('\r\n');
  const page = await openDashboard(await newPage(), company.admin);
  async function downloadLogins() {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Download logins').click(),
    ]);
    return Papa.parse<any>(await readFile(await file.path(), 'utf8'), {
      header: true,
      skipEmptyLines: true,
    }).data;
  }

  await page.getByRole('link', { name: 'Import from CSV' }).click();
  await chooseCsv(page, Buffer.from('\xD4\xC8\xCE', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
  await chooseCsv(page, csv);
  await expect(page.locator('tbody tr').first()).toHaveText(
    /^35Занятый номер.*Extension: Someone else already has this$/,
  );

  let batches = 0;
  await page.route('**/admin', async (route) => {
    if (!route.request().postData()?.includes('employee.import') || ++batches !== 2)
      return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Create 32 accounts').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(page.getByRole('progressbar')).toHaveAttribute('value', String(IMPORT_BATCH));
  expect(await downloadLogins()).toHaveLength(IMPORT_BATCH);

  await button(page, 'Continue').click();
  await expect(page.getByText('Created: 32')).toBeVisible();
  // Playwright answers no to the question about passwords that are not downloaded yet.
  await page.getByRole('link', { name: 'Back to employees' }).click();
  const logins = await downloadLogins();
  expect(logins).toHaveLength(32);
  for (const { Login: login, Password: password } of logins) await clientOf({ login, password });

  await button(page, 'Choose another file').click();
  await chooseCsv(page, csv);
  await expect(page.getByText('Already added: 32')).toBeVisible();
  await expect(button(page, /^Create/)).toBeHidden();
  await page.getByRole('link', { name: 'Back to employees' }).click();
  await page.getByRole('searchbox').fill('петр 17');
  await expect(page.locator('tbody tr')).toHaveText([/Пётр 17.*317AgentОльга Ким/]);
});

test('administrators set up the PBX, add one another and find it all in the audit log', async ({
  company,
  newPage,
}) => {
  const second = await newPage();
  await second.goto(dashboardUrl());
  await signIn(second, company.employees.anna);
  await expect(second.getByRole('alert')).toContainText("not an administrator's login");

  const page = await openDashboard(await newPage(), company.admin, 'pbx');
  await fill(page, { Host: 'sip:pbx.example.test' });
  await button(page, 'Save').click();
  await expect(page.getByLabel('Host')).toHaveAccessibleDescription(/without a prefix/);
  await fill(page, { Host: 'pbx.example.test' });
  await button(page, 'Save').click();
  await expect(page.getByText('PBX settings saved')).toBeVisible();

  await page.getByRole('link', { name: 'Administrators' }).click();
  await button(page, 'Add administrator').click();
  await fill(page, { 'Full name': 'Oleg Titov', Login: 'oleg' });
  await confirm(page, 'Create account');
  const oleg = await takeCredentials(page);

  await openDashboard(second, oleg, 'admins');
  const password = 'a password of my own';
  await fill(second, {
    'Current password': 'wrong',
    'New password': password,
    'New password again': password,
  });
  await button(second, 'Change password').click();
  await expect(second.getByText('This is not your current password')).toBeVisible();
  await fill(second, { 'Current password': oleg.password });
  await button(second, 'Change password').click();
  await expect(second.getByText('Password changed')).toBeVisible();
  await second.getByRole('link', { name: 'Audit log' }).click();
  await expect(second.locator('tbody tr')).toHaveText([
    /Own password changedOleg TitovOleg Titov$/,
    /Administrator addedOleg TitovIrina Belova$/,
    /PBX settings changedHostIrina Belova$/,
  ]);

  await button(page, 'Remove: Oleg Titov').click();
  await confirm(page, 'Remove');
  await expect(page.getByText('Administrator removed')).toBeVisible();
  await second.getByRole('link', { name: 'Employees' }).click();
  await expect(button(second, 'Sign in')).toBeVisible();
});
