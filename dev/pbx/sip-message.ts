import { randomUUID } from 'node:crypto';

type Header = [name: string, value: string];

export interface SipMessage {
  firstLine: string;
  headers: Header[];
  body: string;
}

const COMPACT_NAMES: Record<string, string> = {
  f: 'From',
  i: 'Call-ID',
  m: 'Contact',
  t: 'To',
  v: 'Via',
};

export function parseSip(text: string): SipMessage {
  const [head = '', ...body] = text.split('\r\n\r\n');
  const [firstLine = '', ...lines] = head.split('\r\n');
  const headers = lines.map((line): Header => {
    const [name = '', ...value] = line.split(':');
    return [COMPACT_NAMES[name] ?? name.trim(), value.join(':').trim()];
  });
  return { firstLine, headers, body: body.join('\r\n\r\n') };
}

export function formatSip({ firstLine, headers, body }: SipMessage): string {
  return [firstLine, ...headers.map((pair) => pair.join(': ')), '', body].join('\r\n');
}

const isNamed = ([name]: Header, wanted: string): boolean =>
  name.toLowerCase() === wanted.toLowerCase();

export function header({ headers }: SipMessage, name: string): string {
  return headers.find((pair) => isNamed(pair, name))?.[1] ?? '';
}

export function withHeader(message: SipMessage, name: string, value: string): SipMessage {
  const others = message.headers.filter((pair) => !isNamed(pair, name));
  return { ...message, headers: [...others, [name, value]] };
}

/** A response has the method of the request that it answers. */
export function methodOf(message: SipMessage): string {
  return header(message, 'CSeq').split(' ')[1] ?? '';
}

/** Zero for a request. */
export function statusOf({ firstLine }: SipMessage): number {
  return Number(/^SIP\/2\.0 (\d{3})/.exec(firstLine)?.[1] ?? 0);
}

/** The first SIP address in a header or a request line, without its parameters. */
export function addressIn(text: string): { uri: string; user: string; host: string } {
  const [uri = '', user = '', host = ''] = /sips?:(?:([^@>\s]+)@)?([^:;>\s]+)/.exec(text) ?? [];
  return { uri, user: decodeURIComponent(user), host: host.toLowerCase() };
}

function basedOn(source: SipMessage, firstLine: string, own: Record<string, string>): SipMessage {
  const copied = ['Via', 'From', 'To', 'Call-ID', 'CSeq'].map((name): Header => {
    return [name, header(source, name)];
  });
  const headers = { ...Object.fromEntries(copied), ...own, 'Content-Length': '0' };
  return { firstLine, headers: Object.entries(headers), body: '' };
}

export function responseTo(
  request: SipMessage,
  status: string,
  headers: Record<string, string> = {},
): SipMessage {
  const to = header(request, 'To');
  const needsTag = !to.includes(';tag=') && !status.startsWith('100');
  return basedOn(request, `SIP/2.0 ${status}`, { To: needsTag ? `${to};tag=pbx` : to, ...headers });
}

/** The PBX's own ACK or CANCEL, in the transaction of an INVITE or of a response to one. */
export function followUp(
  source: SipMessage,
  method: 'ACK' | 'CANCEL',
  headers: Record<string, string> = {},
): SipMessage {
  const CSeq = `${parseInt(header(source, 'CSeq'))} ${method}`;
  const { uri } = addressIn(header(source, 'To'));
  return basedOn(source, `${method} ${uri} SIP/2.0`, { CSeq, ...headers });
}

/** Ends the dialog that an answer has opened. */
export function byeAfter(answer: SipMessage): SipMessage {
  return basedOn(answer, `BYE ${addressIn(header(answer, 'To')).uri} SIP/2.0`, {
    Via: `SIP/2.0/WS pbx.invalid;branch=z9hG4bK${randomUUID()}`,
    CSeq: `${parseInt(header(answer, 'CSeq')) + 1} BYE`,
  });
}
