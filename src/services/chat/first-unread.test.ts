import { expect, it } from 'vitest';
import { firstUnread, unreadStartsEarlier } from './first-unread';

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

it('looks further back for the first unread message, but not into the time before joining', () => {
  const items: any = [30, 20, 10].map((sentAt) => ({ sentAt, authorId: 'boris' }));
  const earlier = (since, count, hasMore = true) =>
    unreadStartsEarlier({ items, hasMore }, 'anna', { since, count });
  expect([earlier(5, 3), earlier(0, 80)]).toEqual([true, true]);
  expect([earlier(10, 3), earlier(0, 2), earlier(0, 3, false)]).toEqual([false, false, false]);
  for (const own of items.slice(1)) own.authorId = 'anna';
  expect(earlier(5, 1)).toBe(false);
});
