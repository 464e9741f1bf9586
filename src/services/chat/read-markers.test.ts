import { expect, it, vi } from 'vitest';
import { chatAccount } from '../../../test/support/chat-account';
import { firstUnread, startReadMarkers, unreadIn } from './read-markers';

it('clears a count offline at once, and tells the server after a restart', async () => {
  const chat: any = { id: 'chat', lastMessageAt: 50, unread: { anna: 3 } };
  const [account, perform] = [chatAccount({ online: false }), vi.fn(async () => {})];
  const markers = startReadMarkers({ ...account, perform } as any);
  markers.markRead('chat', 50);
  expect(unreadIn(chat, 'anna', markers.seen.getState())).toBe(0);
  expect(unreadIn({ ...chat, lastMessageAt: 51 }, 'anna', markers.seen.getState())).toBe(3);
  await account.saved.close();

  const restarted = startReadMarkers({
    ...chatAccount({ storage: account.storage }),
    perform,
  } as any);
  await restarted.report();
  expect(perform.mock.calls).toEqual([['chat.markRead', { chatId: 'chat', upTo: 50 }]]);
});

it('puts the unread marker on the oldest unread message of others, once that is loaded', () => {
  const items: any = [50, 40, 30, 20, 10].map((sentAt) => ({
    id: `m${sentAt}`,
    sentAt,
    authorId: sentAt === 20 ? 'anna' : 'boris',
  }));
  const marked = (since, until, hasMore = true) =>
    firstUnread({ items, hasMore }, 'anna', { since, until });
  expect([marked(10, 50), marked(40, 40), marked(5, 50), marked(5, 50, false)]).toEqual([
    'm30',
    null,
    null,
    'm10',
  ]);
});
