import { expect, test } from 'vitest';
import { newMessageId } from './message-ids';
import { parseMail } from './parse-mail';

const FROM = 'From: "Vetrova, Lena" <Lena@Post.example>';
const parse = (...lines) => parseMail(Buffer.from(lines.join('\r\n'), 'latin1'));

test('Cyrillic in old encodings is read from headers, 8-bit text and file names', async () => {
  const mail = await parse(
    FROM,
    'Subject: =?windows-1251?Q?=D1=F2=EE=EB?=',
    'Content-Type: multipart/mixed; boundary=x',
    '',
    '--x',
    'Content-Type: text/plain; charset=koi8-r',
    '',
    '\xe4\xd5\xc2',
    '--x',
    "Content-Disposition: attachment; filename*=utf-8''..%2F%D0%B0%E2%80%AE.txt",
    '',
    'Plan',
    '--x',
    'Content-Type: image/png',
    '',
    'Picture',
    '--x--',
  );
  expect(mail).toMatchObject({
    kind: 'personal',
    from: { name: 'Vetrova, Lena', address: 'lena@post.example' },
    subject: 'Стол',
    text: 'Дуб',
    files: [{ name: 'а.txt' }, { name: 'file.png' }],
  });
});

test('HTML becomes plain text that shows where a link leads, with its quote folded', async () => {
  const mail = await parse(
    FROM,
    'Content-Type: text/html',
    '',
    '<style>p{}</style><script>alert(1)</script><h1>Order</h1><img src="https://t.example/p">',
    '<table><tr><td>Chairs</td><td>4</td></tr><tr><td>Tables</td><td>&lt;2</td></tr></table>',
    '<a href="https://other.example">bank</a><blockquote>Earlier</blockquote>',
  );
  expect(mail.text).toBe('Order\n\nChairs\n4\nTables\n<2\n\nbank [https://other.example]');
  expect(mail.quotedHistory).toBe('> Earlier');
});

test('tags that are never closed lose no line and do not swell the text', async () => {
  const textOf = async (html) => (await parse(FROM, 'Content-Type: text/html', '', html)).text;
  expect(await textOf('<font>Line<br>'.repeat(400))).toBe('Line\n'.repeat(400).trim());
  expect(await textOf(`${'<b>'.repeat(500_000)}Hello`)).toBe('Hello');
  expect(await textOf('<blockquote>'.repeat(300) + 'A<br>B')).toBe('> A\n> B');
});

test.each([
  ['Auto-Submitted: auto-replied', 'auto-reply'],
  ['Auto-Submitted: No', 'personal'],
  ['Precedence: bulk', 'generated'],
  ['Precedence: list', 'personal'],
  ['X-Autoreply: yes', 'auto-reply'],
  ['Return-Path: <>', 'auto-reply'],
  ['X-Auto-Response-Suppress: All', 'personal'],
  ['X-Failed-Recipients: a@b.example', 'bounce'],
])('a mail with "%s" is %s', async (header, kind) => {
  expect((await parse(FROM, header, '', 'Text')).kind).toBe(kind);
});

test.each([
  ['failed', 'bounce'],
  ['delayed', 'report'],
])('a report that our mail has %s is a %s, and names that mail', async (action, kind) => {
  const parentId = newMessageId('help@мебель.рф');
  const mail = await parse(
    'From: postmaster@post.example',
    'Content-Type: multipart/report; report-type=delivery-status; boundary=x',
    '',
    `--x\r\nContent-Type: message/delivery-status\r\n\r\nAction: ${action}`,
    '--x\r\nContent-Type: message/rfc822\r\n',
    `References: ${newMessageId('help@northline.example')}\r\nMessage-ID:\r\n ${parentId}\r\n\r\nYes`,
    '--x--',
  );
  expect(mail).toMatchObject({ kind, parentId, files: [] });
});

test('a mail without a Message-ID is known again by its content, whatever way it came', async () => {
  const keyOf = async (route, text) => (await parse(`Received: by ${route}`, FROM, '', text)).key;
  expect(await keyOf('a', 'Hello')).toBe(await keyOf('b', 'Hello'));
  expect(await keyOf('a', 'Hello')).not.toBe(await keyOf('a', 'Hello again'));
});
