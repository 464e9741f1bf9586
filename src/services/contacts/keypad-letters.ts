import type { Language } from '@schemas/device';

/** The letters on the keys 2 to 9. */
export const KEYPAD_LETTERS: Record<Language, string[]> = {
  en: ['ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'],
  ru: ['АБВГ', 'ДЕЖЗ', 'ИЙКЛ', 'МНОП', 'РСТУ', 'ФХЦЧ', 'ШЩЪЫ', 'ЬЭЮЯ'],
};

const KEY_OF = new Map(
  Object.values(KEYPAD_LETTERS).flatMap((keys) =>
    keys.flatMap((letters, index) =>
      [...letters].map((letter) => [letter, `${index + 2}`] as const),
    ),
  ),
);

/** A name as the keys that spell it, with a space before each word. */
export function spellOnKeypad(name: string): string {
  let keys = ' ';
  for (const letter of name.toUpperCase().normalize('NFD').replace(/\p{M}/gu, '')) {
    keys += KEY_OF.get(letter) ?? ' ';
  }
  return keys;
}
