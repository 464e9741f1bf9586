import { find } from 'linkifyjs';
import { searchWords } from '@schemas/search';

const LONGEST_LINK = 2048;
const OPENABLE = /^(https?|mailto):/i;

interface Span {
  text: string;
  href?: string;
  /** It is a word that the search asked for. */
  found?: boolean;
}

/** Word by word, because the link finder slows down on a long run of near-links. */
function linksIn(text: string): { start: number; end: number; href: string }[] {
  return [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
    word.length > LONGEST_LINK || !/[.:]./.test(word)
      ? []
      : find(word, { defaultProtocol: 'https' })
          .filter(({ href }) => OPENABLE.test(href))
          .map(({ start, end, href }) => ({ start: index + start, end: index + end, href })),
  );
}

function markFound(span: Span, wanted: string[]): Span[] {
  const isFound = (text: string): boolean =>
    searchWords(text).some((word) => wanted.some((start) => word.startsWith(start)));
  if (wanted.length === 0 || !isFound(span.text)) return [span];
  if (span.href) return [{ ...span, found: true }];
  return span.text.split(/([\p{L}\p{N}\p{M}]+)/u).map((text) => ({ text, found: isFound(text) }));
}

/** Cuts a text into plain parts, web and e-mail links, and the words that a search found. */
export function textSpans(text: string, query = ''): Span[] {
  const spans: Span[] = [];
  let from = 0;
  for (const { start, end, href } of linksIn(text)) {
    spans.push({ text: text.slice(from, start) }, { text: text.slice(start, end), href });
    from = end;
  }
  spans.push({ text: text.slice(from) });
  const wanted = searchWords(query);
  return spans.flatMap((span) => markFound(span, wanted)).filter((span) => span.text !== '');
}
