import { expect, it } from 'vitest';
import { createTapFilter } from './double-tap';

const first = { at: 1000, x: 195, y: 800, by: 'thumb' } as const;

it.each([
  ['ignores the second half of a double tap', { at: 1150, x: 199, y: 795 }, false],
  ['takes a later tap on the same spot', { at: 1500 }, true],
  ['takes a quick tap elsewhere', { at: 1150, x: 60, y: 800 }, true],
  ['takes a key press, which has no place', { at: 1150, x: NaN, y: NaN }, true],
  ['takes the click of a mouse that has moved', { at: 1150, y: 795, by: 'mouse' }, true],
] as const)('a control that a tap brought up %s', (_, second, meant) => {
  const newControl = createTapFilter();
  newControl()(first);
  expect(newControl()({ ...first, ...second })).toBe(meant);
});

it('lets a key that was already there be tapped twice', () => {
  const key = createTapFilter()();
  expect([key(first), key({ ...first, at: 1100 })]).toEqual([true, true]);
});
