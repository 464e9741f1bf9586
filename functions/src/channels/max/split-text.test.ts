import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitText } from './split-text';

test('a text is cut after a word where there is one', () => {
  expect(splitText('solid oak table', 12)).toEqual(['solid oak ', 'table']);
});

test('pieces fit, keep characters whole and lose nothing but blanks', () => {
  const texts = fc.string({ unit: fc.constantFrom('я', '😀', ' ', '\n'), size: 'medium' });
  fc.assert(
    fc.property(texts, fc.integer({ min: 2, max: 20 }), (text, limit) => {
      const pieces = splitText(text, limit);
      expect(pieces.filter((piece) => piece.length > limit || /\p{Cs}/u.test(piece))).toEqual([]);
      expect(pieces.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
