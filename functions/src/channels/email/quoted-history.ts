const QUOTED = /^\s*>/;
const RULE = /^\s*[-_]{5,}\s*$/;
const ORIGINAL = /^\s*-{2,} ?(original message|исходное сообщение) ?-{2,}\s*$/i;
const FORWARDED = /forwarded message|(пересылаем|перенаправленн|переадресованн)\S+ сообщени/i;
const FROM_HEADER = /^\*?(from|от|кому):/i;
const NEXT_HEADER = /^\*?(sent|subject|отправлено|тема):/i;
/** "On 2 April Anna wrote:", in any language: it ends in a colon and holds an address or the verb. */
const ATTRIBUTION = /(@|wrote|писал|пишет).*:\s*$/i;
const LONGEST_MARKER = 300;

const isBlank = (line: string): boolean => line.trim() === '';

/** Outlook and its kind put a block of headers before the earlier mail, and mark no line of it. */
function headerBlockStart(lines: string[]): number {
  const start = lines.findIndex(
    (line, index) =>
      ORIGINAL.test(line) ||
      (FROM_HEADER.test(line) &&
        lines.slice(index + 1, index + 6).some((next) => NEXT_HEADER.test(next))),
  );
  return start < 0 ? lines.length : start;
}

/** Only a quote that ends the mail is folded: answers between quotes need them to make sense. */
function closingQuoteStart(lines: string[]): number {
  const last = lines.findLastIndex((line) => QUOTED.test(line));
  const after = lines.slice(last + 1).find((line) => !isBlank(line));
  if (last < 0 || (after !== undefined && after.trim() !== '--')) return lines.length;

  const before = lines.slice(0, last).findLastIndex((line) => !QUOTED.test(line) && !isBlank(line));
  if (!ATTRIBUTION.test(lines[before] ?? '')) return before + 1;
  const wrapped =
    /^(On |\S+, \d).*\d{4}/.test(lines[before - 1] ?? '') && !/\d{4}/.test(lines[before]!);
  return wrapped ? before - 1 : before;
}

/** Parts what a person wrote from the earlier mail below it. Nothing is dropped. */
export function splitQuotedHistory(body: string): { text: string; quotedHistory: string } {
  const lines = body.split(/\r?\n/);
  const starts = lines.map((line) => line.slice(0, LONGEST_MARKER));
  let start = Math.min(headerBlockStart(starts), closingQuoteStart(starts));
  if (start < lines.length && RULE.test(starts[start - 1] ?? '')) start -= 1;

  const text = lines.slice(0, start).join('\n').trim();
  // A forwarded mail is what the customer wants read.
  const isForward = starts.slice(0, start + 1).some((line) => FORWARDED.test(line));
  if (!text || isForward) return { text: body.replaceAll('\r\n', '\n').trim(), quotedHistory: '' };
  return { text, quotedHistory: lines.slice(start).join('\n').trim() };
}
