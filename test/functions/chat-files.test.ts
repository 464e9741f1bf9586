import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createMessage } from '@/api-client/messages';
import { createCourier } from '@/services/outbox/courier';
import { counted, playChat, say } from '../../dev/seed/chat-script';
import { customerWrites } from '../../dev/seed/customer-writes';
import { ingest } from '../../functions/src/channels/ingest';
import { afterTeamMessage, eraseChatData } from '../../functions/src/chat';
import { fileKey } from '../../functions/src/media/file-key';
import { sweepUploads } from '../../functions/src/media/unsent-uploads';
import { act, refusal } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { conversationOf } from '../support/inbox';
import { newMessage } from '../support/new-message';
import { stored } from '../support/stored';

const MB = 1024 * 1024;
const file = { type: 'file', name: 'salary.txt', content: 'Confidential' } as const;

let server, companyId, vera, anna, boris, dina, egor;
beforeEach(async () => {
  server = testServer();
  ({
    id: companyId,
    employees: { vera, anna, boris, dina, egor },
  } = await newCompany());
});

async function post(author, conversationId, attached, kind: any = 'team') {
  const message = {
    ...newMessage(randomUUID(), { conversationId }),
    kind,
    attachments: [attached].flat(),
  };
  await createMessage(
    (await clientOf(author)).backend,
    { companyId, authorId: author.id },
    message,
  );
  return message.id;
}

const visitorWrites = () =>
  customerWrites(server.db, { companyId, channel: 'web', address: 'v1', text: 'Hi' });

it('brings 49 MB to a colleague, and grants no upload of more than 50', async () => {
  const conversationId = await playChat(server, { members: [anna, boris] });
  const [sender, receiver, body] = [
    await clientOf(anna),
    await clientOf(boris),
    randomBytes(49 * MB),
  ];
  const request = (sizeBytes) => ({ kind: 'team', conversationId, fileId: 'f1', sizeBytes });
  expect(await refusal(sender.perform('chat.grantUpload', request(50 * MB + 1)))).toBe('invalid');
  expect(await refusal(act(egor, 'chat.grantUpload', request(1)))).toBe('forbidden');
  expect(await refusal(act(anna, 'chat.grantUpload', request(1), { ...server, media: null }))).toBe(
    'no-media-store',
  );

  const { uploadUrl, headers, url } = await sender.perform(
    'chat.grantUpload',
    request(body.length),
  );
  await fetch(uploadUrl, { method: 'PUT', headers, body });
  const attachment = { id: 'f1', type: 'video', name: 'tour.mp4', sizeBytes: body.length, url };
  const messageId = await post(anna, conversationId, attachment);
  const response = await fetch(
    await receiver.perform('chat.fileLink', { messageId, fileId: 'f1' }),
  );
  expect(body.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

/** Uploads a file as the app does, and gives the attachment that names it. */
async function upload(place, fileId, body) {
  const request = { ...place, fileId, sizeBytes: body.length };
  const { uploadUrl, headers, url } = await act(anna, 'chat.grantUpload', request);
  await fetch(uploadUrl, { method: 'PUT', headers, body });
  return { id: fileId, type: 'file', name: 'price.txt', sizeBytes: body.length, url };
}

const openUploadsIn = async ({ conversationId }) =>
  (await server.db.collection('openUploads').where('conversationId', '==', conversationId).get())
    .docs;

async function contentOf(place, fileId) {
  const origin = { ...place, companyId, authorType: 'employee', authorId: anna.id };
  return (await server.media.read(fileKey(origin, fileId)))?.toString();
}

async function age(uploads) {
  const grantedAt = new Date(Date.now() - 31 * 86_400_000);
  for (const entry of uploads) await entry.ref.set({ ...entry.data(), grantedAt });
}

it.each(['team', 'client'])(
  'lets a %s file be uploaded again only until it is sent',
  async (kind) => {
    const conversationId =
      kind === 'team'
        ? await playChat(server, { members: [anna, boris] })
        : (await conversationOf(anna)).conversationId;
    const place = { kind, conversationId };
    await upload(place, 'f1', '099');
    const spare = await act(anna, 'chat.grantUpload', { ...place, fileId: 'f1', sizeBytes: 3 });
    const attachment: any = await upload(place, 'f1', '100');
    const id = await post(anna, conversationId, [attachment, { ...attachment, id: 'late' }], kind);
    expect(await refusal(upload(place, 'f1', '999'))).toBe('forbidden');
    await expect.poll(async () => (await openUploadsIn(place)).length, { timeout: 60_000 }).toBe(0);

    await fetch(spare.uploadUrl, { method: 'PUT', headers: spare.headers, body: '999' });
    await upload(place, 'late', '100');
    for (const fileId of ['f1', 'late']) {
      expect(await refusal(upload(place, fileId, '999'))).toBe('forbidden');
      expect(await contentOf(place, fileId)).toBe('100');
    }

    // A phone that never heard of the arrival takes the refusal for what it is.
    const { backend, perform } = await clientOf(anna);
    const platform = { media: {}, unsentFiles: { locate: async () => 'file:///price.txt' } };
    const courier = createCourier({ backend, perform, platform, userId: anna.id } as any);
    expect(await courier.upload({ id, ...place } as any, attachment, null)).toBe(attachment.url);
  },
);

it('deletes an upload that stayed unsent for a month, and never one that a message carries', async () => {
  const place = {
    kind: 'team',
    conversationId: await playChat(server, { members: [anna, boris] }),
  } as const;
  const sent = await upload(place, 'sent', 'a');
  await upload(place, 'cancelled', 'b');
  await upload(place, 'resumed', 'c');
  const opened = await openUploadsIn(place);
  await counted(server, await post(anna, place.conversationId, sent));
  // This also reopens the sent one, as if its trigger had never run.
  await age(opened);
  await upload(place, 'resumed', 'c');

  await sweepUploads(server);
  const left = ['sent', 'cancelled', 'resumed'].map((fileId) => contentOf(place, fileId));
  expect(await Promise.all(left)).toEqual(['a', undefined, 'c']);
  expect(await openUploadsIn(place)).toHaveLength(1);
});

it('deletes a visitor’s file that reached the store but never its message', async () => {
  const keys = [];
  async function put(key, bytes) {
    const url = await server.media.put(key, bytes);
    if (keys.push(key) > 1) throw new Error('The answer was lost');
    return url;
  }
  const files = ['a', 'b'].map((name) => ({ name, mimeType: '', bytes: Buffer.from(name) }));
  const from = { companyId, channel: 'web', address: 'v1' } as const;
  const media = { ...server.media, put };
  await expect(
    ingest({ ...server, media }, { from, key: 'k', name: '', text: '', files }),
  ).rejects.toMatchObject({ status: 503 });

  await age(await openUploadsIn(await visitorWrites()));
  await sweepUploads(server);
  expect(await Promise.all(keys.map(server.media.read))).toEqual([Buffer.from('a'), null]);
});

it('erases what a person uploaded for a customer and never sent, and keeps what they did send', async () => {
  const place = { kind: 'client', conversationId: (await conversationOf(anna)).conversationId };
  await upload(place, 'cancelled', 'a');
  await post(anna, place.conversationId, await upload(place, 'sent', 'b'), 'client');
  await eraseChatData(server, anna);
  const left = ['cancelled', 'sent'].map((fileId) => contentOf(place, fileId));
  expect(await Promise.all(left)).toEqual([undefined, 'b']);
});

it('gives a chat’s file to its members alone, even if a message elsewhere names it', async () => {
  const chatId = await playChat(server, { name: 'Pay', members: [anna, boris, dina] });
  const messageId = await say(server, chatId, { from: anna, text: '', file });
  const [attachment] = (await stored('messages', messageId)).attachments;
  const link = (user, id = messageId) =>
    act(user, 'chat.fileLink', { messageId: id, fileId: attachment.id });

  expect(await (await fetch(await link(dina))).text()).toBe('Confidential');
  await act(anna, 'chat.removeMember', { chatId, userId: dina.id });
  for (const user of [dina, vera]) expect(await refusal(link(user))).toBe('forbidden');

  const naming = await post(dina, await playChat(server, { members: [dina, egor] }), attachment);
  expect((await fetch(await link(dina, naming))).status).toBe(404);
});

it('lets a customer’s files and reactions follow who may see the conversation', async () => {
  const { conversationId, messageId } = await visitorWrites();
  const url = await server.media.put(
    fileKey(await stored('messages', messageId), 'f1'),
    Buffer.from('Plan'),
  );
  const attachments = [
    { id: 'f1', name: 'a', url },
    { id: 'unstored', name: 'b', url: '' },
  ];
  await server.db.doc(`messages/${messageId}`).update({ attachments });
  const mayDo = async (user) => [
    await refusal(act(user, 'chat.fileLink', { messageId, fileId: 'f1' })),
    await refusal(act(user, 'chat.react', { messageId, emoji: '👍', on: true })),
    await refusal(
      act(user, 'chat.grantUpload', { kind: 'client', conversationId, fileId: 'f2', sizeBytes: 1 }),
    ),
  ];

  expect(await mayDo(boris)).toEqual(['accepted', 'accepted', 'forbidden']);
  expect(await mayDo({ ...boris, companyId: 'other' })).toEqual(Array(3).fill('forbidden'));
  await (await clientOf(anna)).perform('inbox.take', { conversationId });
  expect(await mayDo(anna)).toEqual(Array(3).fill('accepted'));
  expect(await mayDo(vera)).toEqual(['accepted', 'accepted', 'forbidden']);
  expect(await mayDo(boris)).toEqual(Array(3).fill('forbidden'));
  expect(await refusal(act(anna, 'chat.fileLink', { messageId, fileId: 'unstored' }))).toBe(
    'not-found',
  );
});

it('erases a person’s messages, files, quotes, previews, markers and reactions, and nothing else', async () => {
  const chatId = await playChat(server, { name: 'Sales', members: [anna, boris, dina] });
  const leftId = await playChat(server, { name: 'Left', members: [anna, boris, dina] });
  const erased = await stored(
    'messages',
    await say(server, chatId, { from: dina, text: 'Mydiagnosis', file }),
  );
  const reply = { from: boris, text: 'Get well', answers: 'Mydiagnosis', quoting: true, file };
  const replyId = await say(
    server,
    chatId,
    {
      ...reply,
      reactions: [
        ['🙏', dina, anna],
        ['👍', dina],
      ],
    },
    erased.id,
  );
  for (const id of [chatId, leftId])
    await say(server, id, { from: dina, text: 'Mydiagnosis again' });
  await act(dina, 'chat.markRead', { chatId, upTo: Date.now() });
  await act(dina, 'chat.typing', { chatId });
  await act(dina, 'chat.removeMember', { chatId: leftId, userId: dina.id });
  const { messageId } = await visitorWrites();
  await act(dina, 'chat.react', { messageId, emoji: '👍', on: true });

  await eraseChatData(server, dina);
  await afterTeamMessage(server, erased);
  for (const name of ['messages', 'messageIndex', 'teamChats']) {
    const { docs } = await server.db.collection(name).where('companyId', '==', companyId).get();
    expect(JSON.stringify(docs.map((doc) => doc.data()))).not.toMatch(
      new RegExp(`diagnos|${dina.id}`),
    );
  }
  await eraseChatData(server, dina);

  const kept = await stored('messages', replyId);
  const fileOf = (message) => server.media.read(fileKey(message, message.attachments[0].id));
  expect([await fileOf(erased), String(await fileOf(kept))]).toEqual([null, 'Confidential']);
  expect(kept.reactions).toEqual([{ emoji: '🙏', userIds: [anna.id] }]);
  expect(await stored('teamChats', chatId)).toMatchObject({
    preview: { text: 'Get well' },
    unread: { [anna.id]: 1, [boris.id]: 0 },
  });
  expect(await stored('teamChats', leftId)).toMatchObject({
    preview: null,
    unread: { [anna.id]: 0 },
  });
});
