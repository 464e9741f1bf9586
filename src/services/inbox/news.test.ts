import { expect, it } from 'vitest';
import { FOLLOWED, newsBetween } from './news';

const row = (id, at, changes = {}): any => ({
  id,
  status: 'unattended',
  turn: { type: 'queued', messageId: `${id}-first` },
  preview: { messageId: `${id}-${at}`, authorType: 'customer' },
  previewAt: at,
  lastMessageAt: at,
  unread: 1,
  ...changes,
});
const mine = (id, at, changes = {}) =>
  row(id, at, { status: 'private', turn: { type: 'transferred', messageId: 'note' }, ...changes });
const news = (before, now) =>
  newsBetween(before, now).map(({ kind, messageId }) => `${kind} ${messageId}`);

it('announces a conversation each time it joins the queue, and not its further messages', () => {
  expect(news([], [row('a', 1)])).toEqual(['waiting a-first']);
  expect(news([row('a', 1)], [row('a', 2)])).toEqual([]);
  const again = row('a', 3, { turn: { type: 'queued', messageId: 'again' } });
  expect(news([row('a', 2)], [again])).toEqual(['waiting again']);
});

it('keeps quiet about an old conversation that slides into a full list', () => {
  const queue = Array.from({ length: FOLLOWED + 1 }, (_, n) => row(`c${n}`, 100 - n));
  expect(news(queue.slice(0, -1), queue.slice(1))).toEqual([]);
});

it('announces a transfer, and then each unread message', () => {
  const received = mine('a', 1, { lastMessageAt: 2 });
  expect(news([], [received])).toEqual(['transferred note']);
  expect(news([received], [received])).toEqual([]);
  expect(news([received], [mine('a', 3)])).toEqual(['message a-3']);
  expect(news([mine('a', 3)], [mine('a', 4, { unread: 0 })])).toEqual([]);
});
