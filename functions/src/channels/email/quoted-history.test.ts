import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitQuotedHistory } from './quoted-history';

const HISTORIES = [
  'On Mon, 4 Jan 2027, Northline <help@northline.example> wrote:\n\n> Oak or ash?',
  'On Mon, 4 Jan 2027 at 10:00, Northline Furniture <\nhelp@northline.example> wrote:\n> Oak or ash?',
  'пн, 4 янв. 2027 г. в 10:00, Northline <help@northline.example>:\n> Дуб или ясень?',
  '________________\nFrom: Northline\nSent: Monday\nSubject: Table\n\nOak or ash?',
  'От: Northline\nОтправлено: 4 января\n\nДуб или ясень?',
  '-----Original Message-----\nOak or ash?',
  '> Oak or ash?\n\n-- \nLena',
];

test.each(HISTORIES)('folds %j', (quotedHistory) => {
  expect(splitQuotedHistory(`Oak, please.\r\n\r\n${quotedHistory}\n`)).toEqual({
    text: 'Oak, please.',
    quotedHistory,
  });
});

test.each([
  'See below.\n> Oak or ash?\nOak.\n> How long?\nTwo metres.',
  '> Only a quote',
  'Delivery, please.\nFrom: Tver\nTo: Moscow\nDate: Friday',
  'Look at this.\n\n---------- Forwarded message ---------\nFrom: Oleg\nSubject: Plan\n\nThe plan',
])('keeps %j whole', (text) => {
  expect(splitQuotedHistory(text)).toEqual({ text, quotedHistory: '' });
});

test('folding loses no word', () => {
  const line = fc.oneof(
    fc.constantFrom(...HISTORIES.flatMap((each) => each.split('\n'))),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { text, quotedHistory } = splitQuotedHistory(lines.join('\n'));
      expect((text + quotedHistory).replace(/\s/g, '')).toBe(lines.join('').replace(/\s/g, ''));
    }),
  );
});
