import { cutText } from '@schemas/cut-text';

/** Cuts a text into pieces that fit, after a line or a word where there is one near. */
export function splitText(text: string, limit: number): string[] {
  const pieces: string[] = [];
  let rest = text;
  while (rest.length > limit) {
    const room = cutText(rest, limit);
    const gap = ['\n', ' '].map((mark) => room.lastIndexOf(mark)).find((at) => at > limit / 2);
    const end = gap === undefined ? room.length : gap + 1;
    pieces.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...pieces, rest].filter((piece) => piece.trim() !== '');
}
