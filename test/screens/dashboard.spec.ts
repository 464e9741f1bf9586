import { createDashboardI18n } from '../../dashboard/src/lib/i18n';
import { NORTHLINE } from '../../dev/seed/plans';
import { chooseCsv, dashboardUrl, fill, openDashboard } from '../e2e/dashboard';
import { act } from '../support/actions';
import { newCompany, testServer } from '../support/company';
import { button, capture, expect, test } from './fixtures';

const LONG_NAME = 'Александра Константиновна Преображенская-Вишневецкая';

const CSV = `ФИО;Логин;Добавочный;Роль;Руководитель;Отдел
Пётр Ильин;petr;201;Оператор;Мария Фомина;Продажи
Мария Фомина;maria;200;Супервизор;;Продажи
Anna Sokolova;anna;101;;;Сервис
Семён Гусев;семён;202;;;Склад
Юлия Титова;julia;102;;;Склад`;

async function busyCompany() {
  const company = await newCompany({
    ...NORTHLINE.staff,
    'alexandra.preobrazhenskaya': { displayName: LONG_NAME, extension: '105', reportsTo: 'vera' },
  });
  const { db } = testServer();
  const { anna, boris, dina, egor, vera } = company.employees;
  await db.doc(`users/${egor.id}`).update({ active: false });
  await act(dina, 'session.requestDeletion', {});
  for (const { id: userId, companyId } of [anna, boris, dina, vera]) {
    const lastError = userId === boris.id ? 'password-refused' : null;
    const registrationState = lastError ? 'failed' : 'registered';
    await db
      .collection('devices')
      .add({ companyId, userId, registrationState, lastError, reportedAt: new Date() });
  }
  return company;
}

test('the dashboard', async ({ newPage, locale }) => {
  const t: any = createDashboardI18n(locale === 'ru-RU' ? 'ru' : 'en').getFixedT(null, 'dashboard');
  const page = await newPage();
  const dialog = page.getByRole('dialog');
  const press = (key, values?) => button(page, t(key, values)).last().click();
  const go = (key) => page.getByRole('link', { name: t(key), exact: true }).click();
  async function shoot(name: string, text: string) {
    await expect(page.getByText(text).first()).toBeVisible();
    await page.setViewportSize({ width: 320, height: 640 });
    expect.soft(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(320);
    await capture(page, `dashboard-${name}`, [320, 390, 1280]);
  }

  const fresh = await newCompany({});
  await testServer().db.doc(`companies/${fresh.id}`).update({ pbx: null });
  await page.goto(dashboardUrl());
  await shoot('sign-in', t('signIn.title'));
  await openDashboard(page, fresh.admin);
  await shoot('empty', t('employees.none'));
  await page.context().setOffline(true);
  await go('nav.audit');
  await shoot('offline', t('common:offline'));
  await page.context().setOffline(false);
  await page.setViewportSize({ width: 390, height: 844 });
  await press('nav.menu');
  await capture(page, 'dashboard-menu');
  await press('account:signOut.action');

  await openDashboard(page, (await busyCompany()).admin);
  await shoot('requests', t('requests.title'));
  await press('erase.action');
  await shoot('erase', t('erase.question'));
  await press('erase.action');
  await shoot('erased', t('erase.done'));
  await press('done');
  await expect(page.getByText(t('requests.title'))).toBeHidden();
  await shoot('employees', LONG_NAME);

  await press('employees.more', { name: 'Vera Orlova' });
  await shoot('choices', t('deactivate.summary'));
  await page.getByText(t('deactivate.summary')).click();
  await press('deactivate.action');
  await shoot('deactivate', t('reasons.team-unassigned'));
  await page.keyboard.press('Escape');

  await press('employees.add');
  await fill(dialog, {
    [t('fields.displayName')]: 'Olga Kim',
    [t('fields.login')]: 'olga',
    [t('fields.extension')]: '101',
  });
  await press('credentials.create');
  await shoot('new-employee', t('reasons.in-use'));
  await fill(dialog, { [t('fields.extension')]: '110' });
  await press('credentials.create');
  await shoot('password', t('credentials.once'));
  await press('done');

  await go('import.title');
  await shoot('import', t('import.chooseHint'));
  await chooseCsv(page, CSV);
  await shoot('import-preview', t('import.faultsHint'));
  await press('import.start', { count: 2 });
  await shoot('import-done', t('import.once'));
  await press('import.download');

  await go('nav.pbx');
  await shoot('pbx', t('pbx.connectionAbout'));
  await press('webhook.issue');
  await press('webhook.issue');
  await shoot('webhook-secret', t('webhook.once'));
  await press('done');
  await go('nav.admins');
  await expect(page.getByRole('table')).toBeVisible();
  await shoot('admins', t('ownPassword.about'));
  await go('nav.audit');
  await shoot('audit', t('audit.events.employee.erased'));
});
