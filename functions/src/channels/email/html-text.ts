const PARAGRAPHS = /^(p|h[1-6]|table|ul|ol|blockquote|pre|hr)$/;
// A cell gets a line of its own, since a phone has no room for columns.
const LINES = /^(div|li|tr|td|th|dt|dd|section|article|header|footer|address|center|caption)$/;
const UNSEEN = /^(script|style|title)$/;

/**
 * The words of an HTML mail, with each link's address beside it. It builds no tree, so however
 * the tags are nested or left open, nothing is lost and the work grows only with the size.
 */
export async function textOfHtml(html: string): Promise<string> {
  const { Tokenizer } = await import('htmlparser2');
  const lines: string[] = [];
  const depth = { blockquote: 0, pre: 0 };
  let line = '';
  let tag = '';
  let isHref = false;
  let link = { href: '', text: '' };

  function endLine(evenIfBlank: boolean): void {
    const words = line.replace(/\s+/g, ' ').trim();
    if (words) lines.push(depth.blockquote > 0 ? `> ${words}` : words);
    else if (evenIfBlank && lines.at(-1)) lines.push('');
    line = '';
  }

  function write(text: string): void {
    if (UNSEEN.test(tag)) return;
    if (link.href) link.text += text;
    for (const [index, part] of (depth.pre > 0 ? text.split('\n') : [text]).entries()) {
      if (index > 0) endLine(true);
      line += part;
    }
  }

  function endLink(): void {
    if (/^https?:/i.test(link.href) && link.href !== link.text.trim()) line += ` [${link.href}]`;
    link = { href: '', text: '' };
  }

  function passTag(start: number, end: number, step: 1 | -1): void {
    const name = html.slice(start, end).toLowerCase();
    tag = step > 0 ? name : '';
    if (name === 'a') endLink();
    if (LINES.test(name) || PARAGRAPHS.test(name)) endLine(false);
    if (name === 'br' || PARAGRAPHS.test(name)) endLine(true);
    if (name === 'blockquote' || name === 'pre') depth[name] = Math.max(0, depth[name] + step);
  }

  const writeHref = (part: string): void => void (isHref && (link.href += part));
  const skip = (): void => {};
  const tokenizer = new Tokenizer(
    {},
    {
      ontext: (start, end) => write(html.slice(start, end)),
      ontextentity: (code) => write(String.fromCodePoint(code)),
      onopentagname: (start, end) => passTag(start, end, 1),
      onclosetag: (start, end) => passTag(start, end, -1),
      onselfclosingtag: () => (tag = ''),
      onattribname: (start, end) =>
        (isHref = tag === 'a' && /^href$/i.test(html.slice(start, end))),
      onattribdata: (start, end) => writeHref(html.slice(start, end)),
      onattribentity: (code) => writeHref(String.fromCodePoint(code)),
      onattribend: skip,
      onopentagend: skip,
      oncdata: skip,
      oncomment: skip,
      ondeclaration: skip,
      onprocessinginstruction: skip,
      onend: skip,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
  endLink();
  endLine(false);
  return lines.join('\n').trim();
}
