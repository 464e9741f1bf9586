import { expect, it } from 'vitest';
import { createI18n } from '@/lib/i18n';
import { dateWords, formatDuration } from './dates';

const moments = [
  new Date(2027, 2, 10, 0, 1),
  new Date(2027, 2, 9, 23, 59),
  new Date(2027, 0, 8, 14, 5),
  new Date(2026, 11, 31, 14, 5),
].map(Number);
const [today, yesterday] = moments;

it.each([
  [
    'en',
    ['Today', 'Yesterday', 'Friday, January 8', 'December 31, 2026'],
    ['12:01 AM', 'Yesterday', 'Jan 8', 'Dec 31, 2026'],
  ],
  [
    'ru',
    ['Сегодня', 'Вчера', '8 января, пятница', '31 декабря 2026'],
    ['0:01', 'Вчера', '8 янв.', '31 дек. 2026'],
  ],
])('words dates in %s', (language, days, recent) => {
  const words = dateWords(language, createI18n(language).t, today);
  expect(moments.map(words.day)).toEqual(days);
  expect(moments.map(words.recent)).toEqual(recent);
});

it('dates a message that was written on another day than it arrived', () => {
  const { timeUnder } = dateWords('en', createI18n('en').t, today);
  expect([timeUnder(today, today), timeUnder(today, yesterday)]).toEqual([
    '12:01 AM',
    'Mar 9, 11:59 PM',
  ]);
});

it('writes a duration as a clock does', () => {
  expect([-1, 7.9, 750, 3723].map(formatDuration)).toEqual(['0:00', '0:07', '12:30', '1:02:03']);
});
