import { expect, test } from 'vitest';
import { readVisitorRequest } from './request';

function read(sizes, bytes) {
  const files = sizes.map((size) => ({ name: 'a.txt', type: 'text/plain', size }));
  return readVisitorRequest(Buffer.from(`${JSON.stringify({ do: 'start', files })}\n${bytes}`));
}

test('files are cut from the body by their listed sizes', () => {
  expect(read([2, 0, 3], 'a\nbcd').files.map(({ bytes }) => String(bytes))).toEqual([
    'a\n',
    '',
    'bcd',
  ]);
});

test.each([
  ['a body that is cut short', [5], 'abc', 400],
  ['bytes that no file claims', [1], 'abc', 400],
  ['six files', Array(6).fill(0), '', 400],
  ['thousands of files', Array(36_000).fill(0), '', 413],
])('%s is refused', (_case, sizes, bytes, status) => {
  expect(() => read(sizes, bytes)).toThrow(expect.objectContaining({ status }));
});
