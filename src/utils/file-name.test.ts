import fc from 'fast-check';
import { expect, it } from 'vitest';
import { safeFileName } from './file-name';

it.each([
  ['Счёт 17 (копия).pdf', 'Счёт 17 (копия).pdf'],
  ['../../shared_prefs/keys.xml', '_.._shared_prefs_keys.xml'],
  ['%2e%2e%2fup', '_2e_2e_2fup'],
  ['..', 'file'],
  [`${'a'.repeat(300)}.xlsx`, `${'a'.repeat(55)}.xlsx`],
])('stores %s under a safe name', (name, stored) => {
  expect(safeFileName(name)).toBe(stored);
});

it('never leaves its folder or passes the length that a file system takes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      expect(safeFileName(name)).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(safeFileName(name))).toBeLessThan(256);
    }),
  );
});
