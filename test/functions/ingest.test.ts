import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { composeMail } from '../../dev/channels/mail/compose';
import { sweepChannels } from '../../functions/src/channels';
import { receiveMail } from '../../functions/src/channels/email/receive';
import { readSettings } from '../../functions/src/channels/settings';
import { fileKey } from '../../functions/src/media/file-key';
import { channelCompany, maxUpdate, rawMail, textFile } from '../support/channels';
import { testServer } from '../support/company';
import { stored } from '../support/stored';

const close = (conversationId) =>
  testServer()
    .db.doc(`clientConversations/${conversationId}`)
    .update({ status: 'closed', unread: 0 });
const contentOf = async (message) =>
  String(await testServer().media.read(fileKey(message, message.attachments[0].id)));

test(
  '200 webhooks, each sent twice and 20 at a time, give each message once and one conversation per customer and channel',
  { timeout: 240_000 },
  async () => {
    const company = await channelCompany();
    const texts = Array.from({ length: 200 }, (_, index) => `Message ${index}`);
    const queue = texts.flatMap((text, index) => {
      const person = index % 20;
      const webhook =
        person % 2
          ? ['max', maxUpdate(person, { text })]
          : ['email', rawMail({ From: `p${person}@post.example` }, text)];
      return [webhook, webhook];
    });

    await Promise.all(
      Array.from({ length: 20 }, async () => {
        while (queue.length > 0) expect(await company.post(...queue.shift())).toBe(200);
      }),
    );

    expect((await company.messages()).map(({ text }) => text).sort()).toEqual(texts.sort());
    expect((await company.documents('clientConversations')).map(({ unread }) => unread)).toEqual(
      Array(20).fill(10),
    );
    expect(await company.documents('customers')).toHaveLength(20);

    // Its trigger queues behind the other 200, so the next test starts on a quiet emulator.
    const customer = company.customer('max', '1');
    await company.reply(customer.conversationId, { text: 'Received' });
    await expect.poll(customer.read, { timeout: 120_000 }).toMatchObject([{ text: 'Received' }]);
  },
);

test('a photo album from a new customer opens one conversation and stores every photo', async () => {
  const company = await channelCompany();
  const photos = ['a', 'b', 'c', 'd'];
  await Promise.all(
    photos.map((photo) =>
      company
        .customer('max')
        .write({ name: 'Kirill', text: '', files: [textFile('', photo, 'image/png')] }),
    ),
  );

  expect(await company.documents('customers')).toMatchObject([{ name: 'Kirill' }]);
  expect(await company.documents('clientConversations')).toMatchObject([{ unread: 4 }]);
  await expect
    .poll(company.messages)
    .toMatchObject(
      photos.map(() => ({ attachments: [{ type: 'image', name: 'image.png', sizeBytes: 1 }] })),
    );
  expect((await Promise.all((await company.messages()).map(contentOf))).sort()).toEqual(photos);
});

test('a late webhook keeps the time of writing, and still comes last and unread', async () => {
  const company = await channelCompany();
  const timestamp = Date.now() - 3_600_000;
  await company.post('max', maxUpdate(7, { text: 'On time' }));
  await company.post('max', maxUpdate(7, { text: 'Late' }, { timestamp }));

  expect(await company.messages()).toMatchObject([
    { text: 'On time' },
    { text: 'Late', writtenAt: timestamp },
  ]);
  expect(await company.documents('clientConversations')).toMatchObject([
    { unread: 2, preview: { text: 'Late' } },
  ]);
});

test('a follow-up on any channel reopens a closed conversation and is unread', async () => {
  const company = await channelCompany();
  const visitor = await company.visitor();
  for (const { write, conversationId } of [
    company.customer('max'),
    company.customer('email'),
    { ...visitor, write: visitor.send },
  ]) {
    await write({ name: 'Lena', text: 'Hello' });
    await close(conversationId);
    await write({ name: 'Lena', text: 'One more thing' });
  }
  expect(await company.documents('clientConversations')).toMatchObject(
    Array(3).fill({ status: 'unattended', unread: 1 }),
  );
});

test('an edit in MAX arrives once, as news that quotes the first wording', async () => {
  const company = await channelCompany();
  const edit = (text) =>
    company.post('max', maxUpdate(7, { mid: 'mid.1', text }, {}, 'message_edited'));
  await company.post('max', maxUpdate(7, { mid: 'mid.1', text: 'Five chairs' }));
  for (const text of ['Five chairs', 'Six chairs', 'Six chairs', 'Five chairs']) await edit(text);
  expect(await company.messages()).toMatchObject([
    { text: 'Five chairs' },
    { text: 'Six chairs', quote: 'Five chairs' },
    { text: 'Five chairs' },
  ]);
});

test('automatic mail, bounces and our own mail create no customer, reopen nothing and get no answer', async () => {
  const company = await channelCompany();
  const lena = company.customer('email');
  await lena.write({ name: 'Lena', text: 'Hello' });
  await close(lena.conversationId);

  for (const headers of [
    { 'Auto-Submitted': 'auto-replied' },
    { 'Auto-Submitted': 'auto-replied', From: 'stranger@post.example' },
    { From: 'MAILER-DAEMON@post.example' },
    { From: `help@${company.id}.example` },
  ]) {
    expect(await company.post('email', rawMail(headers, 'Away'))).toBe(200);
  }

  expect(await company.messages()).toMatchObject([
    { text: 'Hello' },
    { text: 'Away', automatic: true },
  ]);
  expect(await company.documents('clientConversations')).toMatchObject([
    { status: 'closed', unread: 0 },
  ]);
  expect(await company.documents('customers')).toHaveLength(1);
  expect(await lena.read()).toHaveLength(1);
});

test('Reply-To names the customer of a website form, and redirects nobody else', async () => {
  const company = await channelCompany();
  await company.post(
    'email',
    rawMail({ From: 'no-reply@site.example', 'Reply-To': 'oleg@post.example' }),
  );
  await company.post('email', rawMail({ 'Reply-To': 'other@post.example' }));
  const form = { From: `wordpress@${company.id}.example`, 'Auto-Submitted': 'auto-generated' };
  await company.post('email', rawMail({ ...form, 'Reply-To': 'pavel@post.example' }));
  await company.post(
    'email',
    rawMail({ ...form, 'Reply-To': 'away@post.example', 'Auto-Submitted': 'auto-replied' }),
  );
  const addresses = (await company.documents('clientConversations')).map(({ address }) => address);
  expect(addresses.sort()).toEqual([
    'lena@post.example',
    'oleg@post.example',
    'pavel@post.example',
  ]);
});

test('a wrong secret, malformed input and an oversized body are refused and write nothing', async () => {
  const company = await channelCompany();
  const update = maxUpdate(7, { text: 'Hello' });

  expect(await company.post('max', update, { 'X-Max-Bot-Api-Secret': 'wrong' })).toBe(401);
  expect(await company.post('email', rawMail({}), {})).toBe(401);
  for (const body of ['{', '[]', '{"update_type":"message_created","message":{}}']) {
    expect(await company.post('max', body)).toBe(400);
  }
  for (const body of ['', 'Not a mail']) expect(await company.post('email', body)).toBe(400);
  expect(await company.post('max', maxUpdate(7, { text: 'x'.repeat(300_000) }))).toBe(413);
  expect(await company.post('email', rawMail({}, 'x'.repeat(30 * 1024 * 1024)))).toBe(413);
  expect((await fetch(company.webhooks.email.url)).status).toBe(405);

  for (const name of [
    'messages',
    'customers',
    'clientConversations',
    'channelLinks',
    'channelProblems',
  ]) {
    expect(await company.documents(name)).toEqual([]);
  }
});

test('a mail is read whatever content type it is posted with', async () => {
  const company = await channelCompany();
  const secret = { 'X-Offhook-Secret': company.webhooks.email.headers['X-Offhook-Secret'] };
  for (const type of [
    '',
    'text/plain',
    'application/octet-stream',
    'application/x-www-form-urlencoded',
  ]) {
    const headers = type ? { ...secret, 'Content-Type': type } : secret;
    expect(await company.post('email', rawMail({}, 'Скидка 5%'), headers)).toBe(200);
  }
  expect(await company.messages()).toMatchObject(Array(4).fill({ text: 'Скидка 5%' }));
});

test('a mail too long for a message shows its start and comes whole as a file', async () => {
  const company = await channelCompany();
  const raw = rawMail({}, 'Длинное письмо. '.repeat(60_000));
  expect(await company.post('email', raw)).toBe(200);
  const [message] = await company.messages();
  expect(message.text).toHaveLength(50_001);
  expect((await contentOf(message)) === String(raw)).toBe(true);
});

test('a mail keeps its text and names its file without a media store, and gets the file on the next delivery', async () => {
  const company = await channelCompany();
  const server = testServer();
  const settings = await readSettings(server.db, company.id);
  const raw = await composeMail(
    { companyId: company.id, channel: 'email', address: 'lena@post.example' },
    'Lena',
    {
      id: '<plan@post.example>',
      fromCustomer: true,
      text: 'The plan',
      files: [textFile('план.txt', 'Two rooms')],
    },
  );
  const broken = { ...server.media, put: () => Promise.reject(new Error('The store is down')) };

  await receiveMail({ ...server, media: null, push: null }, settings, raw);
  await expect(receiveMail({ ...server, media: broken }, settings, raw)).rejects.toMatchObject({
    status: 503,
  });
  expect(await company.messages()).toMatchObject([
    { text: 'The plan', attachments: [{ name: 'план.txt', url: '' }] },
  ]);

  expect(await company.post('email', raw)).toBe(200);
  expect(await Promise.all((await company.messages()).map(contentOf))).toEqual(['Two rooms']);
});

test('a MAX file that cannot be fetched stays named, and the sweep fetches it later', async () => {
  const company = await channelCompany();
  const server = testServer();
  const key = `${company.id}/late`;
  const file = {
    type: 'file',
    filename: 'plan.txt',
    size: 9,
    payload: { url: await server.media.readLink(key, 'plan.txt') },
  };
  await company.post('max', maxUpdate(7, { text: 'The plan', attachments: [file] }));

  await expect
    .poll(async () =>
      (await company.documents('channelLinks')).some(({ at, downloadAt }) => downloadAt > at),
    )
    .toBe(true);
  const [message] = await company.messages();
  expect(message).toMatchObject({ text: 'The plan', attachments: [{ name: 'plan.txt', url: '' }] });
  expect(await company.documents('channelProblems')).toMatchObject([{ kind: 'file-not-stored' }]);

  await server.media.put(key, Buffer.from('Two rooms'));
  await server.db.doc(`channelLinks/${message.id}`).update({ downloadAt: Timestamp.fromMillis(0) });
  await sweepChannels(server);
  expect((await stored('messages', message.id)).attachments[0].url).not.toBe('');
  expect(await contentOf(message)).toBe('Two rooms');
});

test('the documented pipe command delivers a mail, returns a broken one and keeps one that may pass later', async () => {
  const company = await channelCompany();
  const [, script] = /```sh\n(#!\/bin\/sh\n.*?)```/s.exec(
    await readFile('docs/channels.md', 'utf8'),
  );
  const folder = await mkdtemp(path.join(tmpdir(), 'offhook-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const { url, headers } = company.webhooks.email;

  async function pipe(mail, secret = headers['X-Offhook-Secret']) {
    const config = path.join(folder, 'offhook.curl');
    await writeFile(
      config,
      `url = "${url}"\nheader = "X-Offhook-Secret: ${secret}"\nnoproxy = "*"\n`,
    );
    const child = execFile('sh', ['-c', script, 'offhook-mail', config]);
    child.stdin.end(mail);
    return (await once(child, 'exit'))[0];
  }

  const eightBit = Buffer.from([0xcf, 0xf0, 0xe8, 0xe2, 0xe5, 0xf2]);
  const mail = Buffer.concat([
    rawMail({ 'Content-Type': 'text/plain; charset=windows-1251' }, ''),
    eightBit,
  ]);
  expect([await pipe(mail, 'old'), await pipe('Not a mail'), await pipe(mail)]).toEqual([
    75, 65, 0,
  ]);
  expect(await company.messages()).toMatchObject([{ text: 'Привет' }]);
});
