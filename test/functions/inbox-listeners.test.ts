import { expect, it, onTestFinished } from 'vitest';
import { savePreferences } from '@/api-client/preferences';
import { followLists } from '@/services/inbox/followed-lists';
import { raiseInboxNotices } from '@/services/inbox/listener-notices';
import { openSavedData } from '@/services/storage/saved-data';
import { act } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany } from '../support/company';
import { conversationOf, customerSays } from '../support/inbox';
import { memoryStorage } from '../support/memory-storage';

it('raises the same notices from listeners when there is no push gateway', async () => {
  const company = await newCompany();
  const { anna, boris, vera } = company.employees;
  const maria = { address: 'maria', name: 'Maria' };
  const { conversationId } = await conversationOf(boris, maria);
  const account: any = {
    ...(await clientOf(anna)),
    userId: anna.id,
    companyId: company.id,
    saved: openSavedData(memoryStorage()),
    noteRefusal() {},
    onClose: onTestFinished,
  };
  const mute = (muteUnattended) =>
    savePreferences(account.backend, { id: anna.id, companyId: company.id, muteUnattended });
  await mute(false);
  const lists = followLists(account);
  const raised = [];
  function raise(compose) {
    const { title, body } = compose('en');
    raised.push(`${title} | ${body}`);
  }
  raiseInboxNotices(account, { raise }, lists);
  const hears = (notice) => expect.poll(() => raised.at(-1)).toBe(notice);
  for (const { store } of Object.values(lists)) {
    await expect.poll(() => store.getState().source).toBe('server');
  }

  await customerSays(company, { name: 'Pavel' });
  await hears('Pavel | Waiting for an agent: Hello');
  await mute(true);
  await expect.poll(() => lists.preferences.store.getState().items[0].muteUnattended).toBe(true);
  await customerSays(company, { name: 'Muted' });
  await act(boris, 'inbox.transfer', { conversationId, toUserId: anna.id, note: '' });
  await hears('Maria | Transferred to you: Hello');
  await customerSays(company, { ...maria, text: 'Still there?' });
  await hears('Maria | Still there?');
  await act(vera, 'supervisor.takeOver', { conversationId });
  await hears('Maria | Your supervisor took over this conversation');
  expect(raised).toHaveLength(4);
});
