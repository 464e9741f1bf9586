import { addDays } from 'date-fns/addDays';
import { testServer } from '../support/company';
import { closeAs, conversationOf, customerSays, storeCalls } from '../support/inbox';
import { stored } from '../support/stored';
import { button, expect, openTab, test } from './fixtures';
import { composer, conversationRows, holdAction, scrollUntil, shown } from './inbox-pages';

test('acceptance 7: of two agents who take an e-mail, the second sees "Already taken"', async ({
  company,
  openPhone,
}) => {
  const { anna, boris } = company.employees;
  const mail = { address: 'olga@example.com', name: 'Olga', subject: 'Quote for 24 rooms' };
  const { conversationId } = await customerSays(company, { channel: 'email', ...mail });
  const [annas, boriss] = await Promise.all([openPhone(anna), openPhone(boris)]);
  for (const page of [annas, boriss]) {
    await openTab(page, 'Clients, 1 unread');
    await expect(conversationRows(page)).toContainText('Unattended');
    await conversationRows(page).click();
    await expect(shown(page, 'Quote for 24 rooms')).toBeVisible();
  }

  const letThrough = await holdAction(boriss, 'inbox.take');
  await button(boriss, 'Take').click();
  await button(annas, 'Take').click();
  await expect(shown(annas, 'E-mail · Private')).toBeVisible();
  await expect(composer(annas)).toBeVisible();

  // The open conversation says so by itself, and then so does the answer to the tap.
  const refusals = boriss.getByText('Already taken by a colleague');
  await expect(refusals).toHaveCount(1);
  await expect(shown(boriss, 'E-mail: private to Anna Sokolova')).toBeVisible();
  await expect(shown(boriss, 'Quote for 24 rooms')).toBeHidden();
  letThrough();
  await expect(refusals).toHaveCount(2);
  await button(boriss, 'Back').click();
  await expect(shown(boriss, 'No client conversations')).toBeVisible();

  await button(annas, 'Back').click();
  await expect(annas.getByRole('tab', { name: 'Clients', exact: true })).toBeVisible();
  await expect
    .poll(() => stored('clientConversations', conversationId))
    .toMatchObject({ assigneeId: anna.id, unread: 0 });
});

test('acceptance 8: a transfer brings its note and the full history', async ({
  company,
  openPhone,
}) => {
  const { anna, egor } = company.employees;
  const maria = { address: 'maria', name: 'Maria' };
  await conversationOf(anna, { ...maria, text: 'Is the table solid oak?' });
  const [annas, egors] = await Promise.all([openPhone(anna), openPhone(egor)]);
  await openTab(egors, 'Clients');
  await expect(shown(egors, 'No client conversations')).toBeVisible();

  await openTab(annas, 'Clients');
  await conversationRows(annas).click();
  await composer(annas).fill('It is. A colleague will quote delivery.');
  await button(annas, 'Back').click();
  await conversationRows(annas, 'Draft: It is.').click();
  await button(annas, 'Send').click();
  await expect(annas.getByText('Reply: It is.')).toBeAttached();
  await button(annas, 'Conversation menu').click();
  await button(annas, 'Transfer').click();
  await annas.getByRole('radio', { name: 'Egor Volkov' }).click();
  await annas.getByRole('textbox', { name: 'Note' }).fill('Fifth floor, no lift');
  // Leaving asks first, and the note is still there afterwards.
  for (const name of ['Dismiss', 'Back', 'Cancel', 'Conversation menu', 'Transfer', 'Transfer']) {
    await button(annas, name).click();
  }
  await expect(shown(annas, 'No client conversations')).toBeVisible();

  await conversationRows(egors, 'Private').click();
  for (const text of [
    'Is the table solid oak?',
    'It is. A colleague will quote delivery.',
    'Anna Sokolova transferred the conversation to Egor Volkov',
    'Fifth floor, no lift',
  ]) {
    await expect(shown(egors, text)).toBeVisible();
  }

  await test.step('closed, it can be reopened by an agent or by the customer', async () => {
    async function close(page) {
      await expect(composer(page)).toBeVisible();
      await button(page, 'Conversation menu').click();
      await button(page, 'Close').click();
      await expect(button(page, 'Reopen')).toBeVisible();
    }
    await close(egors);
    await conversationRows(annas, 'Closed').click();
    await button(annas, 'Reopen').click();
    await close(annas);
    await customerSays(company, { ...maria, text: 'One more thing' });
    await expect(shown(egors, 'One more thing')).toBeVisible();
    await expect(button(egors, 'Take')).toBeVisible();
  });
});

test('acceptance 9: MAX and Unattended list only unattended MAX conversations', async ({
  company,
  openPhone,
}) => {
  const { anna } = company.employees;
  await customerSays(company, { channel: 'max', name: 'Waiting Max', at: Date.now() - 3_630_000 });
  await conversationOf(anna, { channel: 'max', name: 'Taken Max' });
  const done = await conversationOf(anna, { channel: 'max', name: 'Done Max' });
  await closeAs(anna, done.conversationId);
  await customerSays(company, { channel: 'email', address: 'a@example.com', name: 'Waiting Mail' });
  // These fill the first page, so a filter finds the others only by asking the server.
  await Promise.all(Array.from({ length: 26 }, () => customerSays(company)));
  const page = await openPhone(anna);
  const toggle = (name) => page.getByRole('checkbox', { name }).click();
  const choose = (name) => page.getByRole('radio', { name }).click();
  const rows = conversationRows(page);

  await openTab(page, 'Clients, 29 unread');
  await expect(rows.first()).toContainText('Visitor');
  await toggle('MAX');
  await expect(rows).toHaveCount(3);
  await choose('Private');
  await expect(rows).toHaveText([/Taken Max/]);
  await choose('Unattended');
  await expect(rows).toHaveText([/Waiting Max/]);
  await expect(rows).toHaveAccessibleName(/^MAX .*1 unread Unattended Waiting 1 h/);
  await toggle('E-mail');
  await expect(rows).toHaveCount(2);

  for (const name of ['MAX', 'E-mail']) await toggle(name);
  await choose('All');
  await rows.first().hover();
  await scrollUntil(conversationRows(page, 'Waiting Max'), 1500);

  await test.step('the queue can be muted', async () => {
    await button(page, 'Profile').click();
    await page.getByRole('switch', { name: 'Mute unattended conversations' }).click();
    await expect
      .poll(async () => (await stored('preferences', anna.id))?.muteUnattended)
      .toBe(true);
    await expect(page.getByRole('switch')).toBeChecked();
  });

  await test.step('offline, a new filter sifts what the phone has', async () => {
    await button(page, 'Back').click();
    await page.context().setOffline(true);
    await choose('Closed');
    await expect(rows).toHaveText([/Done Max/]);
  });

  await test.step('left open overnight, the list moves on a day', async () => {
    const { lastMessageAt } = await stored('clientConversations', done.conversationId);
    await page.clock.setSystemTime(addDays(lastMessageAt, 1));
    await page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
    await expect(rows).toContainText('Yesterday');
  });
});

test('a card gathers one person’s channels and calls into one history', async ({
  company,
  openPhone,
}) => {
  const { anna, boris } = company.employees;
  await storeCalls(anna, [{ remoteNumber: '+79165550142', result: 'missed' }]);
  await storeCalls(boris, [{ remoteNumber: '89165550142' }]);
  await customerSays(company, { channel: 'email', address: 'masha@example.com', text: 'By mail' });
  const { conversationId } = await customerSays(company, {
    channel: 'max',
    name: 'Маша',
    text: 'By MAX',
  });
  const page = await openPhone(anna);
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const search = field('Search by name, phone or e-mail');

  await button(page, /^Add .*5550142/).click();
  await field('Name').fill('Maria Ivanova');
  await field('E-mail').fill('Masha@example.com');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another customer has this address')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await field('E-mail').fill('');
  await button(page, 'Save').click();

  for (const query of ['masha@', 'Маша']) {
    await button(page, /^Merge with another card/).click();
    await search.fill(query);
    await page.getByRole('button', { name: query }).click();
    await button(page, 'Merge').click();
  }
  await button(page, 'Edit the customer').click();
  await field('Name').fill('Maria Orlova');
  await button(page, 'Save').click();
  await expect(shown(page, 'Maria Orlova')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Maria Orlova, Missed/)).toBeVisible();

  await openTab(page, 'Clients');
  await expect(conversationRows(page, 'Maria Orlova')).toHaveCount(2);
  await search.fill('8 916 555');
  await button(page, /^Maria Orlova \+7/).click();
  for (const text of ['By mail', 'By MAX', 'Missed call', 'Boris Lebedev']) {
    await expect(shown(page, text)).toBeVisible();
  }

  const { customerId } = await stored('clientConversations', conversationId);
  await test.step('messages behind more than a page of calls are still reached', async () => {
    await storeCalls(boris, Array(25).fill({ customerId, direction: 'out' }));
    await expect(shown(page, 'Outgoing call')).toBeVisible();
    await page.getByRole('log').hover();
    await scrollUntil(shown(page, 'By mail'), -600);
  });

  await test.step('a screen that cannot be drawn can still be left', async () => {
    await testServer().db.doc(`customers/${customerId}`).update({ conversations: null });
    await expect(shown(page, 'Could not load this')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Back')).toBeHidden();
  });
});
