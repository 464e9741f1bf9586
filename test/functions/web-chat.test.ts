import { expect, test } from 'vitest';
import { answerVisitor } from '../../functions/src/channels/web/visitor-chat';
import { channelCompany, textFile } from '../support/channels';
import { testServer } from '../support/company';

const textsOf = ({ messages }) => messages.map(({ text }) => text).sort();

test('a visitor reads only their own chat, never a note or another channel, whoever they claim to be', async () => {
  const company = await channelCompany();
  await company
    .customer('email')
    .write({ name: 'Lena', text: 'By mail', files: [textFile('a.txt', 'Private')] });
  const [lena, impostor] = [await company.visitor(), await company.visitor()];
  const claim = { name: 'Lena', email: 'lena@post.example' };
  await lena.send({ ...claim, text: 'From Lena' });
  const [mail, fromLena] = await company.messages();

  expect(await impostor.send({ ...claim, text: 'Mine', replyToId: fromLena.id })).toMatchObject({
    mine: true,
    quote: null,
  });
  const note = await company.reply(impostor.conversationId, {
    authorType: 'system',
    text: 'A note',
    changedAt: new Date(),
  });
  await company.reply(impostor.conversationId, {
    text: 'Our answer',
    replyToId: note,
    quote: 'A note',
  });

  await expect
    .poll(async () => textsOf(await impostor.ask('poll', { since: 0 })))
    .toEqual(['Mine', 'Our answer']);
  const history = await impostor.ask('history', { beforeId: null });
  expect(textsOf(history)).toEqual(['Mine', 'Our answer']);
  expect(JSON.stringify(history)).not.toContain('A note');
  for (const messageId of [mail.id, fromLena.id, note]) {
    expect(await impostor.ask('react', { messageId, emoji: '👍', on: true })).toMatchObject({
      status: 404,
    });
  }
  expect(
    await impostor.ask('link', { messageId: mail.id, fileId: mail.attachments[0].id }),
  ).toMatchObject({ status: 404 });
  expect(await company.documents('customers')).toHaveLength(3);
});

test('an unlisted site, a token that the company did not issue and a flood are refused', async () => {
  const [company, other] = await Promise.all([channelCompany(), channelCompany()]);
  const visitor = await company.visitor();
  expect(await company.askChat({ do: 'start' }, 'https://elsewhere.example')).toMatchObject({
    status: 403,
  });
  for (const token of ['', visitor.token.split('.')[0], (await other.visitor()).token]) {
    expect(await visitor.send({ token, text: 'Hello' })).toMatchObject({ status: 401 });
  }
  expect(await visitor.send({ text: 'x'.repeat(10_001) })).toMatchObject({ status: 400 });

  const statuses = [];
  while (statuses.length < 200 && statuses.at(-1) !== 429)
    statuses.push((await visitor.send({ text: ' ' })).status);
  expect([statuses[29], statuses.at(-1)]).toEqual([400, 429]);
  expect(await company.messages()).toEqual([]);
  expect(await (await company.visitor()).send({ text: 'Hello' })).toMatchObject({ status: 200 });
});

test('history comes in pages that leave nothing out, and tells the widget when files cannot be stored', async () => {
  const company = await channelCompany();
  const from = { companyId: company.id, channel: 'web', address: 'visitor' };
  const ask = (request) =>
    answerVisitor({ ...testServer(), media: null }, from, { files: [], ...request });
  const texts = Array.from({ length: 52 }, (_, index) => String(index + 100));
  for (const text of [...texts, '100']) await ask({ do: 'send', key: text, text, name: '' });

  const latest = await ask({ do: 'history', beforeId: null });
  expect(latest).toMatchObject({ hasMore: true, acceptsFiles: false });
  expect(textsOf(latest)).toEqual(texts.slice(2));
  const earlier = await ask({ do: 'history', beforeId: latest.messages.at(-1).id });
  expect([earlier.hasMore, ...textsOf(earlier)]).toEqual([false, '100', '101']);
});
