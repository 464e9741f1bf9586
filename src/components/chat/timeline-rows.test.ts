import { expect, it } from 'vitest';
import { timelineRows } from './timeline-rows';

const me: any = { id: 'anna' };
const message = (sentAt, authorId = 'boris'): any => ({ id: `m${sentAt}`, sentAt, authorId });
const entries: any = [5, 15, 25].map((at) => ({ id: `call${at}`, at, element: null }));
const unsent: any = ['m20', 'first', 'second'].map((id) => ({ id, queuedAt: 1 }));
const items = [message(20), message(10)];

const idsWith = (ends) =>
  timelineRows({ items, ...ends }, entries, unsent, me).map(({ _id }) => _id);

it('merges entries by time, puts the unsent last and shows an arrived message once', () => {
  expect(idsWith({})).toEqual(['second', 'first', 'call25', 'm20', 'call15', 'm10', 'call5']);
});

it('shows nothing from beyond the loaded messages, which would hide a gap', () => {
  expect(idsWith({ hasMore: true, hasNewer: true })).toEqual(['m20', 'call15', 'm10']);
});

it('joins one author’s messages into a run until a pause or another author', () => {
  const chat = [message(9e6), message(3), message(2), message(1, 'dina')];
  const rows: any = timelineRows({ items: chat } as any, [], [], me);
  expect(rows.map(({ startsRun }) => startsRun)).toEqual([true, false, true, true]);
  expect(rows.map(({ endsRun }) => endsRun)).toEqual([true, true, false, true]);
});
