import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { playChat, say } from '../../dev/seed/chat-script';
import { KITCHEN_DRAWING } from '../../dev/seed/kitchen-drawing';
import { urlOf } from '../../dev/stack/addresses';
import { clientOf } from '../support/client';
import { testServer } from '../support/company';
import { testPorts } from '../support/stack';
import { chatSteps, recordVideo, refuseFirestore } from './chat-steps';
import { button, expect, openTab, press, signIn, test } from './fixtures';
import { LAPTOP, openWorld, pushTokenOf } from './world';

const MB = 1024 * 1024;
const photo = {
  name: 'kitchen.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(KITCHEN_DRAWING),
};

async function textsIn(chatId: string) {
  const { docs } = await testServer()
    .db.collection('messages')
    .where('conversationId', '==', chatId)
    .get();
  return docs.sort((a, b) => a.get('sentAt') - b.get('sentAt')).map((doc) => doc.get('text'));
}

/** Kills the app and starts it again, with the handset's airplane mode as given. */
async function restart(page: Page, airplane: boolean) {
  await page.evaluate((airplane) => {
    const handset = JSON.parse(localStorage['handset:main']);
    localStorage['handset:main'] = JSON.stringify({
      ...handset,
      state: { ...handset.state, airplane },
    });
  }, airplane);
  const [app, closed] = [urlOf(testPorts().app), `${urlOf(testPorts().app)}/closed`];
  await page.route(closed, (route) => route.fulfill({ body: 'Closed' }), { times: 1 });
  await page.goto(closed);
  await page.context().setOffline(false);
  await page.goto(app);
}

test('acceptance 10: Create stays disabled until a second member is picked', async ({
  company,
  openPhone,
}) => {
  const { anna: annaLogin, boris: borisLogin } = company.employees;
  const [anna, boris] = (await Promise.all([openPhone(annaLogin), openPhone(borisLogin)])).map(
    (page) => chatSteps(page),
  );
  const { page } = anna;
  await openTab(page, 'Team');
  await expect(page.getByText('No chats — start one')).toBeVisible();
  await button(page, 'New group').click();
  await page.getByRole('checkbox', { name: 'Boris Lebedev' }).click();
  await expect(button(page, 'Create')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Dina Karimova' }).click();
  await button(page, 'Create').click();
  await expect(page.getByText('Enter a name of 1–60 characters')).toBeVisible();
  await page.getByLabel('Group name').fill('Showroom');
  await button(page, 'Create').click();
  await expect(page.getByText('3 members')).toBeVisible();

  await test.step('the group is renamed and grows', async () => {
    await anna.send('For members only');
    await boris.open('Showroom');
    await button(page, 'Group details').click();
    await button(page, 'Rename').click();
    await page.getByLabel('Group name').fill('Spring fair');
    await button(page, 'Save').click();
    await button(page, 'Add members').click();
    await page.getByRole('checkbox', { name: 'Egor Volkov' }).click();
    await button(page, 'Add').click();
    await expect(boris.page.getByRole('heading', { name: 'Spring fair' })).toBeVisible();
    await expect(boris.page.getByText('4 members')).toBeVisible();
  });

  await test.step('a removed member loses the history and keeps their draft', async () => {
    await expect(boris.bubble('For members only')).toBeVisible();
    await boris.composer.fill('Half a thought');
    await button(page, 'Remove Boris Lebedev').click();
    await button(page, 'Remove').click();
    await expect(boris.page.getByText('You are no longer in this chat')).toBeVisible();
    await expect(boris.page.getByText('Half a thought')).toBeVisible();
    await expect(boris.bubble('For members only')).toBeHidden();
    await expect
      .poll(() => boris.page.evaluate('JSON.stringify(localStorage)'))
      .not.toContain('For members only');
  });

  await button(page, 'Leave group').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('No chats — start one')).toBeVisible();
});

test('acceptance 11: a message sent offline shows as pending, then as sent', async ({
  company,
  openPhone,
}) => {
  const { anna: me, boris } = company.employees;
  const chatId = await playChat(testServer(), {
    members: [me, boris],
    lines: [{ from: boris, text: 'Any news?' }],
  });
  const anna = chatSteps(await openPhone(me));
  const { page } = anna;
  await anna.open('Boris Lebedev');
  await expect(anna.bubble('Any news?')).toBeVisible();

  await page.context().setOffline(true);
  for (const text of ['First', 'Second']) await anna.send(text);
  await anna.expectState('First', 'pending');
  await page.context().setOffline(false);
  await anna.expectState('First', 'sent');
  await anna.expectState('Second', 'sent');

  await test.step('the history, the queue with its file and the draft outlast a restart offline', async () => {
    await expect
      .poll(() => page.evaluate('JSON.stringify(localStorage)'))
      .toMatch(/preview.*Second/);
    await page.context().setOffline(true);
    await anna.attach('image', photo);
    await expect(button(page, 'Remove kitchen.svg')).toBeVisible();
    await anna.send('Third');
    await anna.composer.fill('A draft');
    await restart(page, true);
    await anna.open('Boris Lebedev');
    await expect(anna.bubble('Any news?')).toBeVisible();
    await anna.expectState('Third', 'pending');
    await expect(anna.composer).toHaveValue('A draft');

    await restart(page, false);
    await expect.poll(() => textsIn(chatId)).toEqual(['Any news?', 'First', 'Second', 'Third']);
    await anna.open('Boris Lebedev');
    await expect(page.getByRole('article')).toHaveCount(4);
    await expect(anna.bubble('Third').locator('img')).toHaveJSProperty('naturalWidth', 800);
  });

  await test.step('after three failures it is not sent, until a tap retries', async () => {
    await refuseFirestore(page, 'Write', company.id);
    await anna.send('Refused');
    await anna.expectState('Refused', 'failed');
    await page.unrouteAll();
    await button(page, 'Not sent. Tap to retry').click();
    await anna.expectState('Refused', 'sent');
    expect((await textsIn(chatId)).slice(3)).toEqual(['Third', 'Refused']);
  });

  await test.step('a stuck upload holds back no text and can be cancelled', async () => {
    await page.route(`${urlOf(testPorts().media)}/**`, () => {});
    await anna.attach('file', photo);
    await expect(button(page, 'Remove kitchen.svg')).toBeVisible();
    for (const text of ['Stuck', 'Fourth']) await anna.send(text);
    await anna.expectState('Fourth', 'sent');
    await anna.expectState('Stuck', 'pending');
    await button(page, 'Cancel the upload').click();
    await expect(anna.bubble('Stuck')).toBeHidden();
    await expect(anna.composer).toHaveValue('Stuck');
  });
});

test('a colleague sees the unread count, typing, ticks, reactions, quotes and files', async ({
  company,
  openPhone,
}, info) => {
  const { anna: annaLogin, boris: borisLogin } = company.employees;
  const [anna, boris] = (await Promise.all([openPhone(annaLogin), openPhone(borisLogin)])).map(
    (page) => chatSteps(page),
  );
  const question = 'Can we deliver the oak table on Friday? See example.com/order/17';

  await test.step('opening a chat clears its count in the list and on the server', async () => {
    await openTab(anna.page, 'Team');
    await anna.page.getByRole('textbox', { name: 'Search', exact: true }).fill('leb');
    await anna.row('Boris Lebedev').click();
    await anna.send(question);
    await expect(boris.page.getByRole('tab', { name: 'Team, 1 unread' })).toBeVisible();
    await anna.expectState(question, 'sent');

    await boris.open('Anna Sokolova');
    await expect(boris.page.getByText('Unread messages')).toBeVisible();
    await expect(boris.page.getByRole('link', { name: 'example.com/order/17' })).toBeVisible();
    await anna.expectState(question, 'read');
    const [chat] = (
      await testServer().db.collection('teamChats').where('companyId', '==', company.id).get()
    ).docs;
    expect(chat.get('unread')[borisLogin.id]).toBe(0);
    await button(boris.page, 'Back').click();
    await expect(boris.page.getByRole('tab', { name: 'Team', exact: true })).toBeVisible();
    await boris.open('Anna Sokolova');
  });

  await test.step('typing, a quote and a reaction', async () => {
    await boris.selectToQuote(question, 'on Friday');
    await button(boris.page, 'Quote').click();
    await boris.composer.fill('Saturday is better');
    const typing = anna.page.getByText('typing…').filter({ visible: true });
    await expect(typing).toBeVisible();
    await button(boris.page, 'Send').click();
    await expect(
      anna.bubble('Saturday is better').getByText('on Friday', { exact: true }),
    ).toBeVisible();
    await expect(typing).toBeHidden();

    await boris.openMenu(question);
    await boris.page.getByRole('checkbox', { name: '👍' }).click();
    await anna.page.getByRole('checkbox', { name: '👍 1' }).click();
    await expect(boris.page.getByRole('checkbox', { name: '👍 2' })).toBeChecked();

    await anna.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await anna.openMenu(question);
    await expect(anna.page.getByText('Read by Boris Lebedev')).toBeVisible();
    await button(anna.page, 'Copy text').click();
    await expect.poll(() => anna.page.evaluate('navigator.clipboard.readText()')).toBe(question);
  });

  await test.step('more than 50 MB is refused before upload, and 49 MB arrives', async () => {
    const [tooLarge, large, bytes] = [
      info.outputPath('scan.zip'),
      info.outputPath('plans.zip'),
      randomBytes(49 * MB),
    ];
    await Promise.all([writeFile(tooLarge, Buffer.alloc(50 * MB + 1)), writeFile(large, bytes)]);
    await anna.attach('file', tooLarge);
    await expect(anna.page.getByText('scan.zip is larger than 50 MB')).toBeVisible();
    await button(anna.page, 'Dismiss').click();
    await expect(button(anna.page, 'Send')).toBeDisabled();

    await anna.attach('file', large);
    await button(anna.page, 'Send').click();
    const saved = boris.page.waitForEvent('download', { timeout: 60_000 });
    await button(boris.page, 'plans.zip 49 MB').click();
    expect(bytes.equals(await readFile(await (await saved).path()))).toBe(true);
  });
});

test('a notification opens its chat in a killed app, and a video gives way to a call', async ({
  company,
  newPage,
}) => {
  const { anna, boris } = company.employees;
  const chatId = await playChat(testServer(), { members: [anna, boris] });
  const { app, page, shade, outside, flip } = await openWorld(await newPage(LAPTOP), company);
  const { name, buffer: content } = await recordVideo(page);
  await pushTokenOf(anna);

  await flip('Kill app');
  await say(testServer(), chatId, {
    from: boris,
    text: 'The showroom',
    file: { type: 'video', name, content },
  });
  await flip('Shade');
  await press(shade, /Boris Lebedev.*The showroom/);
  await press(app, `Video: ${name}`);
  await expect(app.locator('video')).toHaveJSProperty('videoWidth', 300);

  await expect(app.getByLabel('Line registered')).toBeAttached();
  await press(outside, 'Call 101');
  await expect(app.getByRole('button', { name: 'Answer' })).toBeVisible();
  await expect(app.locator('video')).toHaveCount(0);
  await press(app, 'Decline');
  await expect(app.locator('video')).toHaveJSProperty('paused', true);
});

test('the unread marker, search and replies lead beyond the latest page, and so does scrolling', async ({
  company,
  openPhone,
}) => {
  const { anna: me, boris } = company.employees;
  const texts = [
    `Счёт для Ёлкина готов${'\nпозиция'.repeat(50)}`,
    // Uneven rows defeat a list that finds one by their average height.
    ...Array.from({ length: 36 }, (_, n) => `Update ${n + 1}.${'\nmore'.repeat(n > 27 ? 8 : 0)}`),
    'Второй СЧЕТ тоже',
  ];
  const lines = [
    { from: me, text: 'Back on Monday' },
    ...texts.map((text) => ({ from: boris, text })),
    { from: boris, text: 'Which one?', answers: 'Update 2.' },
  ];
  const chatId = await playChat(testServer(), { members: [me, boris], lines, behind: [me] });
  const anna = chatSteps(await openPhone(me));
  const { page } = anna;
  const oldest = anna.bubble('для Ёлкина');
  await anna.open('Boris Lebedev');
  await expect(page.getByText('Unread messages')).toBeInViewport();
  await expect(oldest).toBeInViewport();
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(anna.bubble('Which one?')).toBeAttached({ timeout: 10_000 });
  }).toPass({ intervals: [0] });
  // The next page has loaded, and the reader is still at the last message of the first.
  await expect(anna.bubble('Update 29.')).toBeInViewport();
  await button(page, 'Go to the latest message').click();
  await expect(anna.bubble('Which one?')).toBeInViewport();
  await expect(oldest).toBeHidden();
  const chat = testServer().db.doc(`teamChats/${chatId}`);
  const unread = async () => (await chat.get()).get('unread')[me.id];
  await expect.poll(unread).toBe(0);

  await button(page, 'Search this chat').click();
  await page.getByRole('textbox', { name: 'Search this chat' }).fill('счет');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await button(page, 'Older result').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(oldest).toBeInViewport();
  await button(page, 'Newer result').click();
  await expect(anna.bubble('Which one?')).toBeInViewport();
  await expect(button(page, 'Go to the latest message')).toBeHidden();
  await button(page, 'Done').click();

  await button(page, 'Boris Lebedev Update 2.').click();
  await expect(anna.bubble('Update 1.')).toBeInViewport();
  await anna.send('Found it');
  await expect(anna.bubble('Found it')).toBeInViewport();

  async function scrollBackTo(bubble: Locator) {
    await page.getByRole('log').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -600);
      await expect(bubble).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
  }
  await scrollBackTo(oldest);

  await test.step('news that comes with the network leaves a reader where they are', async () => {
    await button(page, 'Back').click();
    await page.context().setOffline(true);
    await anna.open('Boris Lebedev');
    // The oldest message that the phone has saved.
    await scrollBackTo(anna.bubble('Update 10.'));
    await say(testServer(), chatId, { from: boris, text: 'Anything else?' });
    await page.context().setOffline(false);
    await expect.poll(unread).toBe(0);
    await expect(page.getByText('Unread messages')).toBeAttached();
    await expect(anna.bubble('Update 17.')).toBeInViewport();
  });
});

test('unsent messages outlast a password reset, and never reach another account', async ({
  company,
  openPhone,
}) => {
  const { anna: me, boris, dina } = company.employees;
  const chatId = await playChat(testServer(), { name: 'Sales', members: [me, boris, dina] });
  const phone = chatSteps(await openPhone(me));
  const { page } = phone;

  const { administer } = await clientOf(company.admin);

  async function writeDuringReset(text: string) {
    await phone.open('Sales');
    await page.context().setOffline(true);
    await phone.send(text);
    await phone.composer.fill(`${text} draft`);
    const { password } = await administer('employee.resetPassword', { userId: me.id });
    await page.context().setOffline(false);
    await expect(button(page, 'Sign in')).toBeVisible();
    return password;
  }

  await signIn(page, { ...me, password: await writeDuringReset('Kept') });
  await expect.poll(() => textsIn(chatId)).toEqual(['Kept']);

  await writeDuringReset('Private');
  await signIn(page, boris);
  await phone.open('Sales');
  await expect(phone.composer).toHaveValue('');
  await phone.send('From Boris');
  await expect.poll(() => textsIn(chatId)).toEqual(['Kept', 'From Boris']);
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain('Private');
});
