import type { Page } from '@playwright/test';
import { playChat, say } from '../../dev/seed/chat-script';
import { chatSteps, refuseFirestore } from '../e2e/chat-steps';
import { cutOffServer } from '../e2e/fixtures';
import { shown } from '../e2e/inbox-pages';
import { testServer } from '../support/company';
import { conversationOf } from '../support/inbox';
import { button, capture, expect, openTab, test } from './fixtures';

/** Each tab, with a row that it lists. */
const ROWS = { Team: 'Are you there?', Clients: 'Maria Ivanova', Supervisor: 'Maria Ivanova' };

/** From the next start on, the phone holds no copy of these lists. */
const forgetLists = (page: Page) =>
  page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (/cache\/(team-|conversations)/.test(key)) localStorage.removeItem(key);
  });

test('tabs that are stale, failed and loading, and a message that failed', async ({
  company,
  openPhone,
  t,
}) => {
  const { vera, anna } = company.employees;
  const chatId = await playChat(testServer(), {
    members: [anna, vera],
    lines: [{ from: anna, text: 'Lunch at one?' }],
  });
  await conversationOf(anna, { name: ROWS.Clients });
  const page = await openPhone(vera);
  const see = (text) => expect(shown(page, text)).toBeVisible();
  async function inEachTab(state, look) {
    for (const [tab, row] of Object.entries(ROWS)) {
      await openTab(page, t(`common:tabs.${tab}`));
      await look(row);
      if (state) await capture(page, `${tab.toLowerCase()}-${state}`);
    }
  }
  const seeRow = (row) => expect(page.getByRole('button', { name: row })).toBeVisible();

  const chat = chatSteps(page, t);
  await chat.open('Anna');
  await refuseFirestore(page, 'Write', company.id);
  await chat.send('Half past');
  await see(t('chat:state.tapToRetry'));
  await capture(page, 'team-chat-failed');
  await chat.press('common:back');
  await seeRow('Half past');
  // The failed message must not hide a newer one of the colleague's.
  await say(testServer(), chatId, { from: anna, text: ROWS.Team });
  await inEachTab(null, seeRow);

  await refuseFirestore(page, 'Listen', company.id);
  await page.route('**/employee', (route) => route.abort());
  await page.reload();
  await inEachTab('stale', async (row) => {
    await seeRow(row);
    await see(t('common:stale'));
  });

  await forgetLists(page);
  await page.reload();
  await inEachTab('error', () => see(t('common:loadFailed')));
  await page.unrouteAll();
  await button(page, t('common:retry')).first().click();
  await see(t('supervisor:stats.empty'));

  await cutOffServer(page);
  await page.route('**/employee', () => {});
  await page.reload();
  await inEachTab('loading', () =>
    expect(page.getByRole('progressbar', { name: t('common:loading') }).first()).toBeVisible(),
  );
});
