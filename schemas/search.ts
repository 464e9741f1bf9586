const LONGEST_TOKEN = 12;

/** The words of a text, ignoring case and the difference between ё and е. */
export function searchWords(text: string): string[] {
  const plain = text.normalize('NFKC').toLowerCase().replaceAll('ё', 'е');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether every word of the query starts some word of the text. An empty query matches all. */
export function matchesSearch(text: string, query: string): boolean {
  const words = searchWords(text);
  return searchWords(query).every((start) => words.some((word) => word.startsWith(start)));
}

/** The word prefixes that the server stores, so that Firestore can find a text. */
export function searchTokens(text: string): string[] {
  const tokens = new Set<string>();
  for (const word of searchWords(text)) {
    let prefix = '';
    for (const letter of [...word].slice(0, LONGEST_TOKEN)) tokens.add((prefix += letter));
  }
  return [...tokens];
}

/** The one token to ask Firestore for. Filter what comes back with `matchesSearch`. */
export function queryToken(query: string): string | null {
  const [longest] = searchWords(query).sort((a, b) => b.length - a.length);
  return longest ? [...longest].slice(0, LONGEST_TOKEN).join('') : null;
}
