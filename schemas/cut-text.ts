/** At most `length` UTF-16 units of a text, cut between characters: half an emoji cannot be stored. */
export function cutText(text: string, length: number): string {
  return text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
}
