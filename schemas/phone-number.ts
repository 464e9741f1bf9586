const MATCHED_DIGITS = 9;
const MAX_TYPED_LENGTH = 200;

export type NumberProblem = 'no-number' | 'not-a-number' | 'several-numbers' | 'number-too-long';

export interface DialString {
  /** Only `0-9*#`, after an optional `+`. */
  number: string;
  /** Digits for the far end's menu, as in "ext. 204". */
  extension: string | null;
}

const LABEL = /^(?:[\p{L} .]+:(?:\/\/)?|(?:tel|phone|тел|моб)\.?)/iu;
const EXTENSION =
  /[\s,;(]*(?:extension|ext|x|добавочный|доб|вн|[,;])[\s.:=]*([\d*#][\d*#,\s-]*)[).]*$/iu;
/** In "+44 (0)20…" the zero is dialled only from inside the country. */
const TRUNK_ZERO = /^(\(?(?:\+|00)\s*\d{1,3}\)?[\s.-]*)\(\s*0\s*\)/;
/** "030/123456" has an area code. Any other slash stands between two numbers. */
const AREA_SLASH = /^(0\d{1,5}|\+\d{2,7})\//;
const SEPARATORS = /[ \t\p{Pd}−.·()[\]<>"«»“”]/gu;

/** Undoes what copying adds: invisible marks, other scripts' digits and a link's escapes. */
function toPlainText(typed: string): string {
  return typed
    .replace(/%([2-3][\da-f])/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

function longestAllowed(number: string): number {
  if (/[*#]/.test(number)) return 40;
  // E.164 has fifteen digits, and a PBX may want a prefix in place of the plus.
  return number.startsWith('+') ? 16 : 19;
}

/** Reads a number as people type or paste it, or says why it cannot be dialled. */
export function parseNumber(typed: string): DialString | { problem: NumberProblem } {
  if (typed.length > MAX_TYPED_LENGTH) return { problem: 'number-too-long' };
  const text = toPlainText(typed).replace(LABEL, '').trim();
  const tail = EXTENSION.exec(text);
  const number = text
    .slice(0, tail?.index)
    .replace(TRUNK_ZERO, '$1')
    .replace(SEPARATORS, '')
    .replace(AREA_SLASH, '$1')
    .replace(/[,;]+$/, '');

  if (number === '' || number === '+') return { problem: 'no-number' };
  if (/[^\d*#+,;/\s]/.test(number)) return { problem: 'not-a-number' };
  if (/\d[+,;/\s]+\d/.test(number)) return { problem: 'several-numbers' };
  if (!/^\+?[\d*#]+$/.test(number)) return { problem: 'not-a-number' };
  if (number.length > longestAllowed(number)) return { problem: 'number-too-long' };
  return { number, extension: tail?.[1]?.replace(/[^\d*#]/g, '') ?? null };
}

/** The digits of a number, without its extension. */
export function digitsOf(number: string): string {
  // Nearly every number in an address book is this plain, and there may be thousands.
  const isPlain = /^[\d ()+-]*$/.test(number) && !TRUNK_ZERO.test(number);
  const parsed = isPlain ? { number } : parseNumber(number);
  return ('number' in parsed ? parsed.number : number).replace(/\D/g, '');
}

/**
 * Two numbers belong to one person when their keys are equal: the last nine digits, or all
 * of a shorter number. A withheld number has no key.
 */
export function matchKey(number: string): string | null {
  return digitsOf(number).slice(-MATCHED_DIGITS) || null;
}
