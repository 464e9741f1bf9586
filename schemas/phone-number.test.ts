import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchKey, parseNumber } from './phone-number';

test.each([
  ['101', '101'],
  ['*97#', '*97#'],
  [' +7 (495) 555-01-17\n', '+74955550117'],
  ['(+7) 495.555.01.17', '+74955550117'],
  ['\u202a+1 (415) 555\u20110132\u202c', '+14155550132'],
  ['8\u00a0916\u00a0555—01−42', '89165550142'],
  ['＋８１ ３－１２３４－５６７８', '+81312345678'],
  ['٠٥٠ ۱۲۳ ٤٥٦٩', '0501234569'],
  ['tel:+1-415-555-0132', '+14155550132'],
  ['TEL://%2B7%20495%205550117', '+74955550117'],
  ['Тел. 8 495 555-01-17,', '84955550117'],
  ['Phone: 555-0132.', '5550132'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['0044 (0) 20 7946 0018', '00442079460018'],
  ['(0)20 7946 0018', '02079460018'],
  ['+49 (0)30 / 123456', '+4930123456'],
  ['030/123456', '030123456'],
])('%j dials %s', (typed, number) => {
  expect(parseNumber(typed)).toEqual({ number, extension: null });
});

test.each([
  '555-0132 ext. 204',
  '555-0132, Ext 204',
  '555-0132x204',
  '555-01-32 (доб. 204)',
  'tel:555-0132;ext=204',
  '5550132,,204',
])('%j keeps its extension out of the number', (typed) => {
  expect(parseNumber(typed)).toEqual({ number: '5550132', extension: '204' });
});

test.each([
  ['', 'no-number'],
  [' (+) ', 'no-number'],
  ['anonymous', 'not-a-number'],
  ['1-800-FLOWERS', 'not-a-number'],
  ['sip:101@other.example', 'not-a-number'],
  ['101\r\nRoute: x', 'not-a-number'],
  ['++101', 'not-a-number'],
  ['+7 495 555-01-17, +7 495 555-01-18', 'several-numbers'],
  ['555-01-17 / 555-01-18', 'several-numbers'],
  ['101\n102', 'several-numbers'],
  ['8 495 555 01 17 8 495 555 01 18', 'number-too-long'],
  ['1'.repeat(100_000), 'number-too-long'],
])('what cannot be dialled is refused with its cause (%#)', (typed, problem) => {
  expect(parseNumber(typed)).toEqual({ problem });
});

const fullWidth = (digit) => String.fromCharCode(digit.charCodeAt(0) + 0xfee0);
const clutter = fc.constantFrom('', ' ', '-', '.', '–', '\u00a0', '\u200e', '\u2066', '\ufeff');
const typedDigit = fc.tuple(fc.constantFrom(...'0123456789'), fc.boolean(), clutter);

test('a number dials and matches the same however it is dressed up', () => {
  const parts = fc.array(typedDigit, { minLength: 1, maxLength: 15 });
  const label = fc.constantFrom('', ' ', 'tel:', '\u202d');
  fc.assert(
    fc.property(label, fc.constantFrom('', '+'), parts, (before, plus, digits) => {
      const number = plus + digits.map(([digit]) => digit).join('');
      const dressed = digits.map(([digit, wide, gap]) => (wide ? fullWidth(digit) : digit) + gap);
      const typed = before + plus + dressed.join('');
      expect(parseNumber(typed)).toEqual({ number, extension: null });
      expect(matchKey(typed)).toBe(matchKey(number));
    }),
  );
});

test('whatever is typed, only keypad characters reach the engine', () => {
  const near = fc.string({ unit: fc.constantFrom(...'019+*#,;x()/%: \n@') });
  fc.assert(
    fc.property(fc.oneof(near, fc.string({ unit: 'binary' })), (typed) => {
      const parsed = parseNumber(typed);
      if ('problem' in parsed) return;
      expect(parsed.number).toMatch(/^\+?[\d*#]+$/);
      expect(parsed.extension ?? '').toMatch(/^[\d*#]*$/);
      expect(parseNumber(parsed.number)).toEqual({ number: parsed.number, extension: null });
    }),
    { numRuns: 2000 },
  );
});

test('numbers match by their last nine digits, and a shorter one only whole', () => {
  expect(matchKey('8 (916) 555-01-42')).toBe('165550142');
  expect(matchKey('+79165550142')).toBe('165550142');
  expect(matchKey('+7 916 555-01-42 доб. 7')).toBe('165550142');
  expect(matchKey('+49 (0)30 123456')).toBe(matchKey('+4930123456'));
  expect(matchKey('142')).toBe('142');
  expect(matchKey('anonymous')).toBeNull();
});
