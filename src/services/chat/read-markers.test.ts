import { expect, it, vi } from 'vitest';
import { testAccount } from '../../../test/support/account';
import { startReadMarkers, unreadIn } from './read-markers';

it('clears a count offline at once, and tells the server after a restart', async () => {
  const chat: any = { id: 'chat', lastMessageAt: 50, unread: { anna: 3 } };
  const [account, perform] = [testAccount({ online: false }), vi.fn(async () => {})];
  const markers = startReadMarkers({ ...account, perform } as any);
  markers.markRead('chat', 50);
  expect(unreadIn(chat, 'anna', markers.seen.getState())).toBe(0);
  expect(unreadIn({ ...chat, lastMessageAt: 51 }, 'anna', markers.seen.getState())).toBe(3);
  await account.saved.close();

  const restarted = startReadMarkers({
    ...testAccount({ storage: account.storage }),
    perform,
  } as any);
  await restarted.report();
  expect(perform.mock.calls).toEqual([['chat.markRead', { chatId: 'chat', upTo: 50 }]]);
});

it('keeps the earlier markers when a chat is read while they load', async () => {
  const [{ storage }, perform] = [testAccount(), vi.fn(async () => {})];
  for (const chatId of ['first', 'second']) {
    const account = testAccount({ storage, online: false });
    const markers = startReadMarkers({ ...account, perform } as any);
    markers.markRead(chatId, 50);
    await markers.report();
    await account.saved.close();
  }
  await startReadMarkers({ ...testAccount({ storage }), perform } as any).report();
  expect(perform).toHaveBeenCalledTimes(2);
});

it('reports the other chats while the server fails on one', async () => {
  const perform = vi.fn(async (_action, { chatId }) => {
    if (chatId === 'busy') throw new Error('500');
  });
  const account = testAccount();
  const markers = startReadMarkers({ ...account, perform } as any);
  for (const chatId of ['busy', 'quiet']) markers.markRead(chatId, 50);
  await markers.report();
  await account.close();
  expect(perform).toHaveBeenCalledWith('chat.markRead', { chatId: 'quiet', upTo: 50 });
});
