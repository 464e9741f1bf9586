import { expect, test } from 'vitest';
import { cutText } from './cut-text';

test('cuts between characters', () => {
  const cuts = [0, 1, 2, 3, 4, 5].map((length) => cutText('ё😀a', length));
  expect(cuts).toEqual(['', 'ё', 'ё', 'ё😀', 'ё😀a', 'ё😀a']);
});
