import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test, vi } from 'vitest';
import { afterClientMessage, sweepChannels } from '../../functions/src/channels';
import { drain } from '../../functions/src/channels/delivery/drain';
import { append } from '../../functions/src/channels/delivery/queue';
import { channelCompany, rawMail, textFile } from '../support/channels';
import { clientOf } from '../support/client';
import { testServer } from '../support/company';
import { stored } from '../support/stored';

const DELIVERED = { state: 'delivered', reason: null };
const UNCONFIRMED = { state: 'unconfirmed', reason: null };
const failed = (reason) => ({ state: 'failed', reason });

/** A customer has written, and Anna has the conversation. */
async function conversationOn(channel) {
  const company = await channelCompany();
  const customer = company.customer(channel);
  const { conversationId } = customer;
  const question = await customer.write({ name: 'Lena', subject: 'Стол', text: 'Is it in stock?' });
  const assigneeId = company.employees.anna.id;
  await testServer()
    .db.doc(`clientConversations/${conversationId}`)
    .update({ status: 'private', assigneeId, viewers: [assigneeId] });

  return {
    company,
    customer,
    question,
    conversationId,
    reply: (fields) => company.reply(conversationId, fields),
    received: async () => (await customer.read()).filter(({ fromCustomer }) => !fromCustomer),
    settles: (id, delivery = DELIVERED) =>
      expect
        .poll(async () => (await stored('messages', id)).delivery, {
          interval: 200,
          timeout: 80_000,
        })
        .toEqual(delivery),
    retry: async (messageId, who = 'anna') =>
      (await clientOf(company.employees[who])).perform('delivery.retry', { messageId }),
  };
}

/** Runs a worker that freezes before the first transaction at which `isTime` holds. */
async function crashWorker({ conversationId, reply }, isTime) {
  const server = testServer();
  // The emulator's own trigger leaves alone a reply that is born with a state.
  const id = await reply({ text: 'Yes', delivery: { state: 'queued', reason: null } });
  const message = await stored('messages', id);
  const { promise: frozen, resolve: onFrozen } = deferred();
  const { promise: thawed, resolve: thaw } = deferred();
  const db = Object.create(server.db);
  db.runTransaction = async (work) => {
    if (await isTime(id)) {
      onFrozen();
      await thawed;
    }
    return server.db.runTransaction(work);
  };

  // Not due, so that another test's sweep cannot come first.
  const queue = { waiting: [], dueAt: Date.now() + 3_600_000 };
  await server.db.runTransaction(async (tx) => append(server.db, tx, queue, [message]));
  const worker = drain({ ...server, db }, conversationId);
  await frozen;
  return {
    id,
    wake: () => (thaw(), worker),
    async outliveLease() {
      await server.db
        .doc(`deliveryQueues/${conversationId}`)
        .update({ dueAt: Timestamp.fromMillis(0) });
      await sweepChannels(server);
    },
  };
}

function deferred() {
  let resolve;
  return { promise: new Promise((done) => (resolve = done)), resolve };
}

describe.each(['max', 'email'])('a reply by %s', (channel) => {
  test('goes out once and in order, though its triggers come twice and backwards', async () => {
    const { reply, received, settles } = await conversationOn(channel);
    const ids = [];
    for (const text of ['One', 'Two', 'Three'])
      ids.push(await reply({ text, delivery: DELIVERED }));
    const { db } = testServer();
    await Promise.all(ids.map((id) => db.doc(`messages/${id}`).update({ delivery: null })));
    const events = await Promise.all(ids.toReversed().map((id) => stored('messages', id)));

    for (const event of events)
      await Promise.all([event, event].map((each) => afterClientMessage(testServer(), each)));
    await settles(ids[2]);
    expect((await received()).map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
  });

  test('is retried by itself only while the provider certainly has not taken it', async () => {
    const { customer, reply, received, settles, retry } = await conversationOn(channel);
    const outcomes = [
      ['Busy twice', ['busy', 'busy'], DELIVERED],
      ['Always busy', Array(4).fill('busy'), failed('unreachable')],
      ['Refused', ['refuse'], failed(channel === 'max' ? 'blocked' : 'refused')],
      ['No answer', ['hang-up'], UNCONFIRMED],
    ];
    const ids = {};
    for (const [text, faults, delivery] of outcomes) {
      await customer.failNext(...faults);
      await settles((ids[text] = await reply({ text })), delivery);
    }

    await expect(retry(ids.Refused, 'boris')).rejects.toMatchObject({ reason: 'forbidden' });
    for (const id of [ids.Refused, ids.Refused, ids['Busy twice']]) await retry(id);
    await settles(ids.Refused);
    expect((await received()).map(({ text }) => text)).toEqual([
      'Busy twice',
      'No answer',
      'Refused',
    ]);
  });

  test('is sent once after a crash before the send, even if the first worker wakes up', async () => {
    const talk = await conversationOn(channel);
    const crash = await crashWorker(
      talk,
      async (id) => (await stored('messages', id)).delivery.state === 'sending',
    );

    await drain(testServer(), talk.conversationId);
    expect(await talk.received()).toEqual([]);
    await crash.outliveLease();
    await talk.settles(crash.id);
    await expect(crash.wake()).rejects.toThrow();
    expect(await talk.received()).toHaveLength(1);
  });

  test('is not sent again after a crash after the send, and says that it may not have arrived', async () => {
    const talk = await conversationOn(channel);
    const crash = await crashWorker(talk, async () => (await talk.received()).length > 0);
    const next = await talk.reply({ text: 'Anything else?' });
    await talk.settles(next, { state: 'queued', reason: null });

    await crash.outliveLease();
    await talk.settles(crash.id, UNCONFIRMED);
    await talk.settles(next);
    expect((await talk.received()).map(({ text }) => text)).toEqual(['Yes', 'Anything else?']);
  });

  test('quotes only what the customer has seen here, and sends no file of another conversation', async () => {
    const { company, reply, received, settles } = await conversationOn(channel);
    const other = company.customer('email', 'oleg@post.example');
    await other.write({
      name: 'Oleg',
      text: 'SECRET order',
      files: [textFile('SECRET.txt', 'SECRET')],
    });
    const [question, foreign] = await company.messages();
    const note = await reply({ authorType: 'system', text: 'SECRET note' });
    const unsent = await reply({ text: 'SECRET draft', delivery: failed('refused') });

    const stolen = await reply({ attachments: foreign.attachments });
    await settles(stolen, failed('refused'));
    for (const replyToId of ['__reserved__', note, foreign.id, unsent, question.id]) {
      await settles(await reply({ text: 'Yes', replyToId, quote: 'SECRET' }));
    }
    expect(await received()).toHaveLength(5);
    expect(JSON.stringify(await received())).not.toContain('SECRET');
  });
});

test('MAX gets a long reply with files in parts within its limits, and a retry repeats none', async () => {
  const { company, customer, question, reply, received, settles, retry } =
    await conversationOn('max');
  const text = 'Дуб и орех. '.repeat(500).trim();
  const files = [
    textFile('смета.txt', 'Sum'),
    textFile('a.png', 'Picture', 'image/png'),
    textFile('b.mp4', 'Film', 'video/mp4'),
  ];
  await customer.failNext(null, 'refuse');
  const id = await reply({ text, files, replyToId: (await company.messages())[0].id });
  await settles(id, UNCONFIRMED);
  // More new tries in all than any one part may have.
  await customer.failNext('busy', null, 'busy', null, 'busy');
  await retry(id);
  await settles(id);

  const parts = await received();
  expect(parts.map((part) => part.text).join('')).toBe(text);
  expect(parts.flatMap((part) => part.files)).toEqual(files);
  expect(parts[0].replyToId).toBe(question.id);

  await customer.write({ name: 'Lena', text: 'This one', replyToId: parts[2].id });
  expect((await company.messages()).at(-1)).toMatchObject({ text: 'This one', replyToId: id });
});

test('mail stays one thread with one subject both ways, also when the answer comes from an alias', async () => {
  const { company, question, reply, received, settles } = await conversationOn('email');
  const firstId = await reply({ text: 'Yes' });
  await settles(firstId);
  const [first] = await received();
  expect(first).toMatchObject({
    subject: 'Re: Стол',
    replyToId: question.id,
    references: [question.id],
  });

  const answer = {
    From: 'e.vetrova@work.example',
    'Message-ID': '<2@work.example>',
    Subject: 'RE: Re: Стол',
  };
  await company.post(
    'email',
    rawMail({ ...answer, 'In-Reply-To': first.id, References: `${question.id} ${first.id}` }),
  );
  expect((await company.messages()).at(-1)).toMatchObject({
    authorType: 'customer',
    replyToId: firstId,
  });
  expect(await company.documents('clientConversations')).toHaveLength(1);

  await settles(await reply({ text: 'Tomorrow' }));
  expect((await received())[1]).toMatchObject({
    subject: 'Re: Стол',
    replyToId: '<2@work.example>',
    references: [question.id, first.id, '<2@work.example>'],
  });

  await company.post(
    'email',
    rawMail({ From: 'stranger@post.example', 'In-Reply-To': question.id }),
  );
  expect((await company.messages()).at(-1)).toMatchObject({ replyToId: null, quote: null });
  expect(await company.documents('clientConversations')).toHaveLength(2);
});

test('a bounced or oversized mail is marked as not delivered, and leaves the customer waiting', async () => {
  const { company, customer, reply, received, settles, retry } = await conversationOn('email');
  const isWaiting = async () =>
    (await company.documents('clientConversations'))[0].unansweredAt !== null;
  await settles(await reply({ text: 'One moment' }));
  await expect.poll(isWaiting).toBe(false);
  await customer.failNext('bounce');
  const id = await reply({ text: 'Yes' });
  await settles(id, failed('bounced'));

  const [{ maxReplyBytes }] = await company.documents('clientConversations');
  await settles(
    await reply({ files: [textFile('big.bin', 'x'.repeat(maxReplyBytes * 1.02))] }),
    failed('too-large'),
  );
  expect((await stored('messages', id)).delivery).toEqual(failed('bounced'));

  expect(await isWaiting()).toBe(true);

  await retry(id);
  await settles(id);
  expect(await received()).toMatchObject([{ text: 'One moment' }, { text: 'Yes' }]);
  await expect.poll(isWaiting).toBe(false);
});

test('a reply on a disconnected channel fails, and a push tells the assignee', async () => {
  const company = await channelCompany();
  const server = testServer();
  const userId = company.employees.boris.id;
  const { id } = await server.db.collection('clientConversations').add({
    companyId: company.id,
    channel: 'max',
    address: '7',
    customerName: 'Lena',
    assigneeId: userId,
  });
  const device = {
    companyId: company.id,
    userId,
    pushToken: 'token',
    language: 'ru',
    reportedAt: Timestamp.now(),
  };
  await server.db.doc(`devices/${userId}_phone`).set(device);
  await server.db.doc(`channelSettings/${company.id}`).update({ max: null });
  const messageId = await company.reply(id, { text: 'Yes', delivery: DELIVERED });
  await server.db.doc(`messages/${messageId}`).update({ delivery: null });

  const send = vi.fn();
  await afterClientMessage({ ...server, push: { send } }, await stored('messages', messageId));
  expect((await stored('messages', messageId)).delivery).toEqual(failed('not-configured'));
  expect(send.mock.calls).toMatchObject([
    ['token', { userId, messageId, title: 'Lena', body: 'Ответ не доставлен' }],
  ]);
});

test('a reply that keeps killing its worker fails and lets the next one through', async () => {
  const { company, conversationId, reply, received, settles } = await conversationOn('max');
  const poison = await reply({ text: 'Poison', delivery: { state: 'sending', reason: null } });
  const queue = { companyId: company.id, waiting: [poison], starts: 3, dueAt: null };
  await testServer().db.doc(`deliveryQueues/${conversationId}`).set(queue);

  await settles(await reply({ text: 'Next' }));
  await settles(poison, failed('unreachable'));
  expect(await received()).toMatchObject([{ text: 'Next' }]);
});
