import { playChat } from '../../dev/seed/chat-script';
import { seedChats } from '../../dev/seed/chats';
import { KITCHEN_DRAWING } from '../../dev/seed/kitchen-drawing';
import { NORTHLINE } from '../../dev/seed/plans';
import { chatSteps, recordVideo } from '../e2e/chat-steps';
import { act } from '../support/actions';
import { newCompany, testServer } from '../support/company';
import { testPorts } from '../support/stack';
import { button, capture, expect, openTab, test } from './fixtures';

const LONG_GROUP = 'Согласование поставок для гостиницы «Северная столица» 2027';

test('the Team tab, a chat with its sheets, and a new group', async ({ openPhone, t }) => {
  const company = await newCompany({
    ...NORTHLINE.staff,
    nastya: { displayName: 'Анастасия Константинопольская-Воскресенская', extension: '10452' },
    newcomer: { displayName: 'Pavel Novikov', extension: '106' },
  });
  const { anna, boris, nastya, newcomer } = company.employees;
  const blank = await openPhone(newcomer);
  await openTab(blank, t('common:tabs.Team'));
  await expect(blank.getByText(t('chat:list.empty'))).toBeVisible();
  await capture(blank, 'team-empty');
  const video = await recordVideo(blank);
  await blank.close();

  await seedChats(testPorts(), company);
  const contract = {
    type: 'file',
    name: 'Договор поставки мебели № 2027-014 (окончательный).pdf',
    content: 'x',
  } as const;
  const chatId = await playChat(testServer(), {
    name: LONG_GROUP,
    members: [nastya, anna, boris],
    lines: [
      {
        from: anna,
        minutesAgo: 4400,
        text: '',
        file: { type: 'video', name: video.name, content: video.buffer },
      },
      {
        from: nastya,
        minutesAgo: 4390,
        text: `Вот: https://example.com/${'documents'.repeat(5)}`,
        file: contract,
      },
    ],
  });

  const chat = chatSteps(await openPhone(anna), t);
  const { page, press } = chat;
  const see = (text: string) => expect(page.getByText(text).last()).toBeVisible();
  await openTab(page, t('common:tabs.Team'));
  await see('Vera Orlova');
  await capture(page, 'team');

  await chat.row('Sales floor').click();
  await expect(page.getByRole('article').locator('img')).toBeVisible();
  await capture(page, 'team-chat');
  await chat.openMenu('Sage and oak');
  await capture(page, 'team-chat-menu');
  await press('common:dismiss');
  await chat.selectToQuote('take my calls', 'from 3 to 4');
  await capture(page, 'team-chat-quote');
  await press('chat:quote.confirm');
  await press('chat:composer.attach');
  await capture(page, 'team-chat-attach');
  await press('common:dismiss');
  await chat.attach('image', {
    name: 'kitchen.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(KITCHEN_DRAWING),
  });
  await chat.composer.fill('I can, but only until half past three. After that, ask Dina.');
  await capture(page, 'team-chat-writing');
  await press('chat:search.label');
  await page.getByRole('textbox', { name: t('chat:search.label') }).fill('quote');
  await see(t('chat:search.position', { position: 1, found: 2 }));
  await capture(page, 'team-chat-search');
  await press('chat:search.close');
  await button(page, /Petrov kitchen/).click();
  await expect(button(page, t('chat:viewer.share'))).toBeVisible();
  await capture(page, 'team-photo');
  await press('common:back');
  await press('common:back');

  await press('chat:group.new');
  await page.getByRole('checkbox', { name: 'Boris' }).click();
  await capture(page, 'team-new-group');
  await press('common:back');
  await press('common:leaving.confirm');
  await page.getByRole('textbox', { name: t('chat:list.search'), exact: true }).fill('v');
  await capture(page, 'team-search');
  await press('common:clear');

  await chat.row(LONG_GROUP).click();
  await press('chat:group.details');
  await capture(page, 'team-group');
  await press('common:dismiss');
  await button(page, /showroom.webm/).click();
  await expect(page.locator('video')).toBeVisible();
  await capture(page, 'team-video');
  await press('common:back');
  await page.context().setOffline(true);
  await chat.attach('file', video);
  await expect(button(page, t('chat:files.remove', video))).toBeVisible();
  await chat.send('Signed copy');
  await capture(page, 'team-chat-offline');

  await chat.composer.fill('And one more thing');
  await act(nastya, 'chat.removeMember', { chatId, userId: anna.id });
  await page.context().setOffline(false);
  await chat.expectState('Signed copy', 'failed');
  await see(t('chat:lost'));
  await capture(page, 'team-chat-removed');
  await press('common:back');
  await see(t('chat:list.stranded'));
  await capture(page, 'team-unsent');
});
