import { collection } from '../../functions/src/core/documents';
import { testServer } from '../support/company';
import { conversationOf, storeCalls } from '../support/inbox';
import { button, expect, openTab, test } from './fixtures';
import { composer, conversationRows, shown } from './inbox-pages';
import { expectRegistered } from './phone-lab';

const total = (page, name) => page.getByRole('group', { name, exact: true });

/** A zone where it is about noon, so that the day cannot end during a test. */
function middayZone() {
  const west = new Date().getUTCHours() - 12;
  return { browser: { timezoneId: `Etc/GMT${west < 0 ? '' : '+'}${west}` } };
}

test('acceptance 12: today’s accepted and missed totals match the call log', async ({
  company,
  openPhone,
  openOutside,
}) => {
  const { anna, vera } = company.employees;
  const [annas, veras, outside] = await Promise.all([
    openPhone(anna),
    openPhone(vera, middayZone()),
    openOutside(),
  ]);
  const logged = (outcome) => button(annas, new RegExp(`, (${outcome}), `));
  await openTab(veras, 'Supervisor');
  await expect(shown(veras, 'No calls in this period')).toBeVisible();
  await openTab(veras, 'Calls');
  await expectRegistered(company, '100', '101');

  await outside.call('101', '+74950000001');
  await button(annas, 'Answer').click();
  await expect(annas.getByRole('timer').first()).toBeVisible();
  await outside.hangUp();
  await outside.call('101', '+74950000002');
  await button(annas, 'Decline').click();
  await expect(logged('Declined')).toHaveCount(1);
  await outside.call('101', '+74950000003');
  await expect(button(annas, 'Answer')).toBeVisible();
  await outside.hangUp();
  // Boris's phone is off, so only the PBX knows of this one.
  await outside.call('102', '+74950000004');
  await expect(logged('Incoming')).toHaveCount(1);
  await expect(logged('Missed|Declined')).toHaveCount(2);
  const offered = testServer().db.collection('callLegs').where('companyId', '==', company.id);
  await expect.poll(async () => (await offered.get()).size).toBe(4);
  await outside.hangUp();
  const records = collection(testServer().db, 'callRecords').where('companyId', '==', company.id);
  // To the PBX a declined call is missed, until the phone's own report arrives.
  const results = async () => (await records.get()).docs.map((doc) => doc.get('result')).sort();
  await expect.poll(results).toEqual(['answered', 'declined', 'missed', 'missed']);

  await openTab(veras, 'Supervisor');
  for (const name of ['Accepted: 1', 'Missed: 3', 'Answer rate: 25%'])
    await expect(total(veras, name)).toBeVisible();
  await expect(button(veras, 'Boris Lebedev: 0 accepted, 1 missed')).toBeVisible();
  await button(veras, 'Anna Sokolova: 1 accepted, 2 missed').click();
  await expect(button(veras, /Call back/)).toHaveCount(3);
  await veras.getByRole('radio', { name: 'Missed' }).click();
  await expect(button(veras, /Call back/)).toHaveCount(2);
  await storeCalls(anna, [{ remoteNumber: vera.extension }]);
  await veras.getByRole('radio', { name: 'Accepted' }).click();
  await expect(button(veras, /^Vera Orlova, Incoming/)).toBeVisible();
  await button(veras, /^\+74950000001, /).click();
  await outside.reaches({ state: 'ringing' });
});

test('a take-over tells the agent and keeps what they wrote', async ({ company, openPhone }) => {
  const { anna, vera } = company.employees;
  await conversationOf(anna, { name: 'Maria', text: 'Anyone there?', at: Date.now() - 7_230_000 });
  const [annas, veras] = await Promise.all([openPhone(anna), openPhone(vera)]);
  await openTab(annas, 'Clients');
  await conversationRows(annas).click();
  await composer(annas).fill('Queued in the lift');
  await annas.context().setOffline(true);
  await expect(shown(annas, 'No connection')).toBeVisible();
  await button(annas, 'Send').click();
  await composer(annas).fill('Half a thought');

  await openTab(veras, 'Supervisor');
  await expect(button(veras, /^Maria Anna Sokolova Waiting 2 h/)).toBeVisible();
  await button(veras, 'Take over').click();
  await expect(shown(veras, 'Vera Orlova took over from Anna Sokolova')).toBeVisible();
  await expect(composer(veras)).toBeVisible();

  await annas.context().setOffline(false);
  await expect(shown(annas, 'Vera Orlova took over this conversation')).toBeVisible();
  await button(annas, 'Back').click();
  await expect(shown(annas, 'No client conversations')).toBeVisible();
  await button(annas, 'Open').click();
  for (const text of ['Queued in the lift', /^Not sent/, 'Half a thought', 'Draft, not sent']) {
    await expect(shown(annas, text)).toBeVisible();
  }
  await expect(shown(veras, 'Queued in the lift')).toBeHidden();
});

test('the tab follows the role, and a range follows the phone’s days', async ({
  company,
  openPhone,
}) => {
  const { egor } = company.employees;
  // In Berlin, 26 October 2025 had 25 hours. The two missed calls lie just outside it.
  await storeCalls(egor, [
    { startedAt: Date.parse('2025-10-25T21:59:59Z'), result: 'missed' },
    { startedAt: Date.parse('2025-10-25T22:00:00Z') },
    { startedAt: Date.parse('2025-10-26T22:59:59Z') },
    { startedAt: Date.parse('2025-10-26T23:00:00Z'), result: 'missed' },
  ]);
  const page = await openPhone(egor, { browser: { timezoneId: 'Europe/Berlin' } });
  const account = collection(testServer().db, 'users').doc(egor.id);
  const tab = page.getByRole('tab', { name: 'Supervisor' });
  const pick = (end, date) => page.getByLabel(end, { exact: true }).fill(date);
  await expect(tab).toBeHidden();
  await account.update({ role: 'supervisor' });
  await tab.click();

  await button(page, 'Choose dates').click();
  await pick('To', '2025-10-26');
  await expect(shown(page, 'The end date is before the start date')).toBeVisible();
  await pick('From', '2024-01-01');
  await expect(shown(page, 'Choose a period of at most 366 days')).toBeVisible();
  await expect(button(page, 'Show calls')).toBeDisabled();
  await pick('From', '2025-10-26');
  await button(page, 'Show calls').click();
  await expect(total(page, 'Accepted: 2')).toBeVisible();
  await expect(total(page, 'Missed: 0')).toBeVisible();

  await account.update({ role: 'agent' });
  await expect(tab).toBeHidden();
  await expect(total(page, 'Accepted: 2')).toBeHidden();
});
