import { newCompany } from '../support/company';
import { button, capture, expect, signIn, test } from './fixtures';

test('sign-in, permissions, profile and readiness', async ({ openPhone, t }) => {
  const { employees } = await newCompany({
    'anastasia.konstantinopolskaya': {
      displayName: 'Анастасия Константинопольская-Воскресенская',
      extension: '10452',
      role: 'supervisor',
    },
  });
  const [employee] = Object.values(employees);
  const steps = ['microphone', 'notifications', 'contacts', 'bluetooth', 'background'];
  const permissions = Object.fromEntries(steps.map((name) => [name, 'askable']));
  const page = await openPhone(undefined, { permissions });
  const press = (key: string) => button(page, t(key)).click();
  const see = (key: string) => expect(page.getByText(t(key)).last()).toBeVisible();

  await see('account:signIn.askAdministrator');
  await capture(page, 'sign-in');
  await press('account:signIn.submit');
  await see('account:signIn.passwordMissing');
  await capture(page, 'sign-in-incomplete');
  await signIn(page, { ...employee, password: 'wrong' });
  await see('account:reasons.invalid-credentials');
  await capture(page, 'sign-in-refused');

  await signIn(page, employee);
  for (const step of steps) {
    await see(`account:permissions.${step}.why`);
    if (step === 'contacts') await capture(page, 'permissions');
    await press(step === 'microphone' ? 'account:setup.allow' : 'account:setup.skip');
  }
  await see('account:permissions.notifications.missing');
  await capture(page, 'home-banners');

  await press('account:profile.title');
  await see('account:profile.theme');
  await capture(page, 'profile');
  await press('account:deletion.action');
  await capture(page, 'profile-deletion');
  await press('account:deletion.send');
  await see('account:deletion.sent');
  await capture(page, 'profile-deletion-sent');
  await press('account:readiness.title');
  await capture(page, 'readiness');
  await page.context().setOffline(true);
  await see('common:offline');
  await capture(page, 'readiness-offline');
});
