import { expect, it } from 'vitest';
import { createTapFilter } from './double-tap';

const first = { at: 1000, x: 195, y: 800 };

it.each([
  ['ignores the second half of a double tap', { at: 1150, x: 199, y: 795 }, false],
  ['takes a later tap on the same spot', { at: 1500 }, true],
  ['takes a quick tap elsewhere', { at: 1150, x: 60, y: 800 }, true],
  ['takes a key press, which has no place', { at: 1150, x: NaN, y: NaN }, true],
  ['ignores the second half of a double click', { at: 1150, count: 2 }, false],
  ['takes a click that the system counts as a first', { at: 1150, count: 1 }, true],
])('a control that a tap brought up %s', (_, second, meant) => {
  const newControl = createTapFilter();
  newControl()(first);
  expect(newControl()({ ...first, ...second })).toBe(meant);
});

it('lets a key that was already there be tapped twice', () => {
  const key = createTapFilter()();
  expect([key(first), key({ ...first, at: 1100 })]).toEqual([true, true]);
});
