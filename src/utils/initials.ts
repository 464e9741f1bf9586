import type { Fill } from '@/constants/colors';

const AVATAR_FILLS: Fill[] = ['primary', 'info', 'violet', 'orange', 'teal', 'pink'];

export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

/** A name keeps its colour everywhere. */
export function avatarFill(name: string): Fill {
  const sum = [...name].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 1009, 0);
  return AVATAR_FILLS[sum % AVATAR_FILLS.length] ?? 'neutral';
}
