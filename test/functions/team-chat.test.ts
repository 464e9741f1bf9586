import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createCourier } from '@/services/outbox/courier';
import { playChat, say } from '../../dev/seed/chat-script';
import { afterTeamMessage } from '../../functions/src/chat';
import { addToIndex } from '../../functions/src/chat/message-index';
import { collection, one } from '../../functions/src/core/documents';
import { act, refusal } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { newMessage } from '../support/new-message';
import { pushesOf } from '../support/pushes';
import { stored } from '../support/stored';

setLogLevel('silent');

let server, anna, boris, dina, egor, outsider;
const group = (lines = []) =>
  playChat(server, { name: 'Sales', members: [anna, boris, dina], lines });

beforeAll(async () => {
  server = testServer();
  const [company, other] = await Promise.all([newCompany(), newCompany()]);
  ({ anna, boris, dina, egor } = company.employees);
  outsider = other.employees.anna;
});

describe('membership', () => {
  it('gives two people who open a direct chat at once the same one', async () => {
    const [first, second] = await Promise.all([
      act(anna, 'chat.openDirect', { userId: boris.id }),
      act(boris, 'chat.openDirect', { userId: anna.id }),
    ]);
    expect(first).toEqual(second);
    expect((await stored('teamChats', first.chatId)).memberIds.sort()).toEqual(
      [anna.id, boris.id].sort(),
    );
    expect(await refusal(act(anna, 'chat.addMembers', { ...first, memberIds: [dina.id] }))).toBe(
      'forbidden',
    );
    expect(await refusal(act(anna, 'chat.openDirect', { userId: outsider.id }))).toBe(
      'colleague-gone',
    );
  });

  it('wants a group name of 1–60 characters and two others, and creates it once', async () => {
    const { perform } = await clientOf(anna);
    const valid = {
      requestId: randomUUID(),
      name: ` ${'я'.repeat(60)} `,
      memberIds: [boris.id, dina.id],
    };
    const create = (changes) => perform('chat.createGroup', { ...valid, ...changes });

    for (const name of ['', '   ', 'я'.repeat(61)]) {
      await expect(create({ name })).rejects.toMatchObject({ reason: 'invalid', field: 'name' });
    }
    for (const memberIds of [[boris.id], [boris.id, boris.id], [boris.id, anna.id]]) {
      await expect(create({ memberIds })).rejects.toMatchObject({ field: 'memberIds' });
    }
    expect(await refusal(create({ memberIds: [boris.id, outsider.id] }))).toBe('colleague-gone');

    const { chatId } = await create({});
    expect(await create({})).toEqual({ chatId });
    expect(await stored('teamChats', chatId)).toMatchObject({
      name: 'я'.repeat(60),
      createdBy: anna.id,
    });
  });

  it('lets members rename, add and leave, and only the owner remove', async () => {
    const chatId = await group();
    const remove = (by, { id: userId }) => act(by, 'chat.removeMember', { chatId, userId });
    await act(boris, 'chat.rename', { chatId, name: 'Floor' });
    await act(boris, 'chat.addMembers', { chatId, memberIds: [egor.id, dina.id] });
    const { joinedAfter, lastMessageAt } = await stored('teamChats', chatId);
    expect(joinedAfter).toEqual({ [egor.id]: lastMessageAt });
    expect(await refusal(remove(boris, dina))).toBe('forbidden');
    await remove(anna, anna);
    await remove(boris, dina);
    expect(await stored('teamChats', chatId)).toMatchObject({
      name: 'Floor',
      memberIds: [boris.id, egor.id],
    });
  });

  it('passes a group on when its owner is deactivated', async () => {
    const { vera, anna, boris } = (await newCompany()).employees;
    const chatId = await playChat(server, { name: 'Sales', members: [vera, anna, boris] });
    await collection(server.db, 'users').doc(vera.id).update({ active: false });
    const removeVera = (by) => refusal(act(by, 'chat.removeMember', { chatId, userId: vera.id }));
    expect([await removeVera(boris), await removeVera(anna)]).toEqual(['forbidden', 'accepted']);
  });

  it('refuses every action of someone who is not a member', async () => {
    const chatId = await group();
    const messageId = await say(server, chatId, { from: anna, text: 'Secret' });
    const attempts = {
      'chat.rename': { chatId, name: 'Mine' },
      'chat.addMembers': { chatId, memberIds: [egor.id] },
      'chat.removeMember': { chatId, userId: anna.id },
      'chat.markRead': { chatId, upTo: 1 },
      'chat.typing': { chatId },
      'chat.search': { chatId, query: 'secret', after: null },
      'chat.react': { messageId, emoji: '👍', on: true },
    };
    for (const [action, input] of Object.entries(attempts)) {
      expect(await refusal(act(egor, action, input)), action).toBe('forbidden');
    }
  });
});

describe('a message', () => {
  it('is posted once by a retry, which reports success even after losing the chat', async () => {
    const chatId = await group();
    const { backend } = await clientOf(dina);
    const author = { userId: dina.id, companyId: dina.companyId };
    const courier = createCourier({ backend, ...author, platform: {}, noteRefusal() {} } as any);
    const [first, second] = [1, 2].map(() => newMessage(randomUUID(), { conversationId: chatId }));

    await courier.deliver(first);
    const { sentAt } = await stored('messages', first.id);
    await courier.deliver(first);
    await act(anna, 'chat.removeMember', { chatId, userId: dina.id });
    await courier.deliver(first);
    expect(await stored('messages', first.id)).toMatchObject({ sentAt });
    expect(await refusal(courier.deliver(second))).toBe('forbidden');
    await expect
      .poll(async () => (await stored('teamChats', chatId)).unread)
      .toEqual({ [anna.id]: 1, [boris.id]: 1 });
  });

  it('is counted once and previewed in order, however its triggers run', async () => {
    const chatId = await group();
    const newer = await say(server, chatId, { from: anna, text: ' Newer\n line ', minutesAgo: 1 });
    const older = collection(server.db, 'messages').doc();
    const original = (await collection(server.db, 'messages').doc(newer).get()).data();
    const sentAt = Timestamp.fromMillis(Date.now() - 120_000);
    await older.set({ ...original, authorId: boris.id, text: 'Older', sentAt });

    const messages = [one(await older.get()), await stored('messages', newer)];
    await Promise.all(
      [...messages, ...messages, ...messages].map((message) => afterTeamMessage(server, message)),
    );
    expect(await stored('teamChats', chatId)).toMatchObject({
      preview: { text: 'Newer line', messageId: newer },
      lastMessageAt: messages[1].sentAt,
      unread: { [anna.id]: 1, [boris.id]: 1, [dina.id]: 2 },
    });
  });

  it('stops being unread as far as it was read, by a marker that only moves forward', async () => {
    const chatId = await group();
    const first = await stored(
      'messages',
      await say(server, chatId, { from: anna, text: '1', minutesAgo: 3 }),
    );
    await say(server, chatId, { from: anna, text: '2', minutesAgo: 2 });
    const unreadAfter = async (upTo) => {
      await act(boris, 'chat.markRead', { chatId, upTo });
      return (await stored('teamChats', chatId)).unread[boris.id];
    };
    expect(await unreadAfter(first.sentAt)).toBe(1);
    expect(await unreadAfter(Date.now() + 86_400_000)).toBe(0);
    await say(server, chatId, { from: anna, text: 'Read before its trigger ran', minutesAgo: 1 });
    await say(server, chatId, { from: anna, text: 'New' });
    expect(await unreadAfter(first.sentAt)).toBe(1);
  });

  it('is pushed to the other members, each in their language', async () => {
    const pushes = await Promise.all([
      pushesOf(anna, 'en'),
      pushesOf(boris, 'en'),
      pushesOf(dina, 'ru'),
    ]);
    const conversationId = await group([
      { from: anna, text: '', file: { type: 'image', name: 'a.png', content: 'x' } },
    ]);
    const common = { kind: 'team', conversationId, title: 'Sales' };
    await expect
      .poll(() => pushes.map((all) => all.filter((push) => push.conversationId === conversationId)))
      .toMatchObject([
        [],
        [{ ...common, userId: boris.id, body: 'Anna Sokolova: Photo' }],
        [{ ...common, userId: dina.id, body: 'Anna Sokolova: Фото' }],
      ]);
  });

  it('ends its author’s typing, which is written once however often it is reported', async () => {
    const chatId = await group();
    const now = Date.now() - 60_000;
    for (const later of [0, 4000]) {
      vi.setSystemTime(now + later);
      await act(anna, 'chat.typing', { chatId }).finally(() => vi.useRealTimers());
    }
    expect((await stored('teamChats', chatId)).typing).toEqual({ [anna.id]: now });
    await say(server, chatId, { from: anna, text: 'Done' });
    expect((await stored('teamChats', chatId)).typing).toEqual({});
  });

  it('keeps a true quote and loses a made-up one', async () => {
    const chatId = await group();
    const original = await say(server, chatId, { from: anna, text: 'I approve 10%' });
    const quoteOf = async (answers) =>
      (
        await stored(
          'messages',
          await say(server, chatId, { from: boris, text: 'OK', answers, quoting: true }, original),
        )
      ).quote;
    expect([await quoteOf('approve 10%'), await quoteOf('approve 50%')]).toEqual([
      'approve 10%',
      null,
    ]);
  });

  it('gathers reactions, each of which can be repeated and taken back', async () => {
    const messageId = await say(server, await group(), { from: anna, text: 'Signed!' });
    const react = (user, emoji, on) => act(user, 'chat.react', { messageId, emoji, on });
    for (const user of [boris, boris, dina]) await react(user, '👍', true);
    for (const on of [true, false]) await react(dina, '❤️', on);
    expect((await stored('messages', messageId)).reactions).toEqual([
      { emoji: '👍', userIds: [boris.id, dina.id] },
    ]);
  });
});

describe('search', () => {
  async function everyHit(chatId, query) {
    const ids = [];
    let after = null;
    do {
      const page = await act(boris, 'chat.search', { chatId, query, after });
      ids.push(...page.hits.map(({ id }) => id));
      after = page.next;
    } while (after);
    return ids;
  }

  it('finds word starts and file names in one chat, ignoring case and ё', async () => {
    const chatId = await group();
    await group([{ from: anna, text: 'Счёт in another chat' }]);
    const file = { type: 'file', name: 'Invoice_17.pdf', content: 'x' } as const;
    const padding = Array.from({ length: 700 }, () => randomUUID().slice(-12)).join(' ');
    const id = await say(server, chatId, { from: anna, text: `${padding} СЧЁТ на ёлки`, file });
    for (const query of ['счет', ' Счёт, ЕЛК ', 'invoice 17']) {
      expect(await everyHit(chatId, query), query).toEqual([id]);
    }
    for (const query of ['чет', 'счет сосны', '?!'])
      expect(await everyHit(chatId, query)).toEqual([]);
  });

  it('pages through the whole history, also where messages share a time', async () => {
    const [conversationId, batch] = [await group(), server.db.batch()];
    const ids = Array.from({ length: 620 }, (_, index) => `${conversationId}-${1000 + index}`);
    ids.forEach((id, index) => {
      const entry = {
        id,
        conversationId,
        companyId: anna.companyId,
        authorId: anna.id,
        attachments: [],
      };
      const text = index === 0 ? 'delivery van' : 'delivery';
      addToIndex(server.db, batch, { ...entry, text, sentAt: Math.floor(index / 7) } as any);
    });
    await batch.commit();
    expect(await everyHit(conversationId, 'deliv')).toEqual(ids.toReversed());
    expect(await everyHit(conversationId, 'delivery van')).toEqual([ids[0]]);
  });
});
