const MATCHED_DIGITS = 9;

/**
 * Two numbers belong to one person when their keys are equal: the last nine digits, or all
 * of a shorter number. A withheld number has no key.
 */
export function matchKey(number: string): string | null {
  return number.replace(/\D/g, '').slice(-MATCHED_DIGITS) || null;
}
