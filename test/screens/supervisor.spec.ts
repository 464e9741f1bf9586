import { shown } from '../e2e/inbox-pages';
import { newCompany } from '../support/company';
import { conversationOf, storeCalls, teamOf } from '../support/inbox';
import { button, capture, expect, openTab, test } from './fixtures';

function storeDay(agent, accepted, missed) {
  const calls = Array.from({ length: accepted + missed }, (_, n) => ({
    result: n % 2 === 1 && n < missed * 2 ? 'missed' : 'answered',
    remoteNumber: `+7495555${1000 + ((n * 379) % 9000)}`,
    startedAt: Date.now() - n * 1000,
  }));
  return storeCalls(agent, calls);
}

test('a team of two', async ({ openPhone, t }) => {
  const staff = teamOf(2);
  staff.agent1.displayName = 'Анастасия Константинопольская-Воскресенская';
  const { vera, agent0, agent1 } = (await newCompany(staff)).employees;
  await Promise.all([storeDay(agent0, 31, 2), storeDay(agent1, 17, 6), storeDay(vera, 4, 0)]);
  const page = await openPhone(vera);
  const period = (name) =>
    page.getByRole('radio', { name: t(`supervisor:period.${name}`) }).click();
  const see = (text) => expect(shown(page, text)).toBeVisible();

  await openTab(page, t('common:tabs.Supervisor'));
  await period('yesterday');
  await see(t('supervisor:stats.empty'));
  await capture(page, 'supervisor-empty');

  await conversationOf(agent0, { channel: 'max', name: 'Maria Ivanova', at: Date.now() - 420_000 });
  await conversationOf(agent1, { name: 'Olga Petrova', at: Date.now() - 4_500_000 });
  await period('today');
  await see(t('supervisor:stats.rate'));
  await see('Olga Petrova');
  await capture(page, 'supervisor');
  await button(page, t('supervisor:range.title')).click();
  await page.getByLabel(t('supervisor:range.last'), { exact: true }).fill('2025-01-01');
  await capture(page, 'supervisor-range');
  await button(page, t('common:dismiss')).click();
  await button(page, new RegExp(`^${agent1.displayName}:`)).click();
  await see('+74955551000');
  await capture(page, 'supervisor-agent-calls');
});

test('a team of fifty', async ({ openPhone, t }) => {
  const { employees } = await newCompany(teamOf(50));
  await Promise.all(
    Object.values(employees).map((agent, n) => storeDay(agent, 6 + ((n * 7) % 29), n % 6)),
  );
  const page = await openPhone(employees.vera);
  await openTab(page, t('common:tabs.Supervisor'));
  const everyone = button(page, t('supervisor:chart.everyone', { total: 51 }));
  await expect(everyone).toBeVisible();
  await capture(page, 'supervisor-fifty');
  await everyone.click();
  await button(page, t('supervisor:chart.fewer')).scrollIntoViewIfNeeded();
  await capture(page, 'supervisor-fifty-unfolded');
});
