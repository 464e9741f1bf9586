import { Timestamp } from 'firebase-admin/firestore';
import { seedConversations } from '../../dev/seed/conversations';
import { PLAIN_MESSAGE } from '../../dev/seed/customer-writes';
import { composer, conversationRows, shown } from '../e2e/inbox-pages';
import { act } from '../support/actions';
import { testServer } from '../support/company';
import { conversationOf, storeCalls } from '../support/inbox';
import { testPorts } from '../support/stack';
import { button, capture, expect, openTab, test } from './fixtures';

test('the list, a conversation and the customer card', async ({ company, openPhone, t }) => {
  const { anna, boris } = company.employees;
  const page = await openPhone(anna);
  const press = (key) => button(page, t(key)).click();
  const see = (text) => expect(shown(page, text)).toBeVisible();
  const search = page.getByRole('textbox', { name: t('inbox:search.label') });
  await openTab(page, t('common:tabs.Clients'));
  await see(t('inbox:list.empty'));
  await capture(page, 'clients-empty');

  const remoteNumber = '+79165550142';
  await storeCalls(boris, [{ remoteNumber, result: 'missed', startedAt: Date.now() - 3_300_000 }]);
  await storeCalls(anna, [{ remoteNumber, direction: 'out', startedAt: Date.now() - 1_200_000 }]);
  await seedConversations(testPorts(), company);
  await see('Artem Fedorov');
  await capture(page, 'clients');
  await conversationRows(page, 'Pavel').click();
  await see('one hinge is missing');
  await see(t('inbox:standing.unattended'));
  await capture(page, 'conversation-unattended');
  await press('common:back');

  await search.fill('555');
  await see('Sergey Morozov');
  await capture(page, 'clients-search');
  await button(page, /^Maria Ivanova/).click();
  await see('Linen, in the sand colour');
  await capture(page, 'conversation');
  await press('inbox:menu.label');
  await capture(page, 'conversation-menu');
  await press('inbox:menu.transfer');
  await page.getByRole('radio', { name: 'Boris' }).click();
  await capture(page, 'conversation-transfer');
  await press('common:dismiss');

  await button(page, /^Maria Ivanova/).click();
  await see(t('inbox:card.contacts'));
  await capture(page, 'customer');
  await press('inbox:card.edit');
  await press('inbox:form.phones.add');
  await page.getByRole('textbox', { name: `${t('inbox:form.phones.label')} 2` }).fill('ask Pavel');
  await press('common:save');
  await see(t('inbox:form.phones.invalid'));
  await capture(page, 'customer-edit');
  await press('common:back');
  await press('common:leaving.confirm');
  await page.getByRole('button', { name: t('inbox:merge.action') }).click();
  await search.fill('olga');
  await button(page, /^Olga Petrova/).click();
  await capture(page, 'customer-merge');
});

test('a mail thread with faults, lost to a take-over', async ({ company, openPhone, t }) => {
  const { anna, boris, vera } = company.employees;
  const { conversationId, messageId } = await conversationOf(boris, {
    channel: 'email',
    address: 'anastasia.konstantinopolskaya@example.com',
    name: 'Анастасия Константинопольская-Воскресенская',
    subject: 'Re: Счёт на стеллажи для читального зала',
    text: 'Счёт так и не пришёл.',
  });
  await act(boris, 'inbox.transfer', {
    conversationId,
    toUserId: anna.id,
    note: 'Нужен счёт до пятницы',
  });
  const messages = testServer().db.collection('messages');
  await messages.doc(messageId).update({ quotedHistory: '> Счёт вышлем сегодня.' });
  for (const delivery of [
    { state: 'failed', reason: 'bounced' },
    { state: 'unconfirmed', reason: null },
  ]) {
    const author = { companyId: company.id, authorId: anna.id, authorType: 'employee' };
    const reply = { conversationId, text: 'Высылаю ещё раз', sentAt: Timestamp.now(), delivery };
    await messages.add({ ...PLAIN_MESSAGE, ...author, ...reply });
  }

  const page = await openPhone(anna);
  await openTab(page, t('common:tabs.Clients'));
  await conversationRows(page).click();
  await expect(shown(page, t('inbox:delivery.unconfirmed'))).toBeVisible();
  await composer(page).fill('Проверьте, пожалуйста, папку «Спам»');
  await capture(page, 'conversation-mail');
  await act(vera, 'supervisor.takeOver', { conversationId });
  await expect(shown(page, t('inbox:timeline.private'))).toBeVisible();
  await capture(page, 'conversation-taken-over');
});
