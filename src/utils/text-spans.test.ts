import fc from 'fast-check';
import { expect, it } from 'vitest';
import { textSpans } from './text-spans';

const links = (text) => textSpans(text).flatMap(({ href }) => href ?? []);

it('links web and e-mail addresses without the punctuation around them', () => {
  expect(links('See (https://example.com/a?b=1), пример.рф or ask anna@example.com.')).toEqual([
    'https://example.com/a?b=1',
    'https://пример.рф',
    'mailto:anna@example.com',
  ]);
});

it('links nothing that would run code or open a file on the phone', () => {
  expect(links('javascript:alert(1) file:///data/app intent://scan offer.pdf 12.50')).toEqual([]);
});

it('marks the words that a search found, whatever their case and ё', () => {
  const spans = textSpans('Счёт и СЧЕТА, но не расчёт', 'счет');
  expect(spans.filter(({ found }) => found).map(({ text }) => text)).toEqual(['Счёт', 'СЧЕТА']);
});

it('keeps every character of the text', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('a.com', ' ', 'x@y.ru'));
  fc.assert(
    fc.property(fc.array(piece), fc.string(), (pieces, query) => {
      const spans = textSpans(pieces.join(''), query);
      expect(spans.map(({ text }) => text).join('')).toBe(pieces.join(''));
    }),
  );
});
