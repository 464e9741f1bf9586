import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS,
  MAX_QUOTE_LENGTH,
  MAX_TEXT_LENGTH,
} from '@schemas/message';
import { playChat, say } from '../../dev/seed/chat-script';
import { customerWrites, PLAIN_MESSAGE } from '../../dev/seed/customer-writes';
import { act } from '../support/actions';
import { clientOf, newClient } from '../support/client';
import { newCompany, testServer } from '../support/company';

setLogLevel('silent');

let staff, chatId, messageId;
const dbs: Record<string, any> = {};

const denied = (request) => expect(request).rejects.toMatchObject({ code: 'permission-denied' });
const read = (who, path) => getDocFromServer(doc(dbs[who], path));
const history = (who, id = chatId, kind = 'team') =>
  getDocsFromServer(
    query(
      collection(dbs[who], 'messages'),
      where('conversationId', 'in', [id]),
      where('kind', '==', kind),
    ),
  );
const file = { id: 'f1', type: 'file', name: 'a.pdf', sizeBytes: MAX_ATTACHMENT_BYTES, url: 'u' };

async function write(who, changes = {}, id = doc(collection(dbs[who], 'messages')).id) {
  await setDoc(doc(dbs[who], 'messages', id), {
    ...PLAIN_MESSAGE,
    companyId: staff[who].companyId,
    conversationId: chatId,
    kind: 'team',
    authorId: staff[who].id,
    authorType: 'employee',
    text: 'Hello',
    sentAt: serverTimestamp(),
    ...changes,
  });
  return id;
}

beforeAll(async () => {
  const [company, other] = await Promise.all([newCompany(), newCompany()]);
  staff = { ...company.employees, admin: company.admin, outsider: other.employees.anna };
  for (const who of Object.keys(staff)) dbs[who] = (await clientOf(staff[who])).backend.db;
  dbs.nobody = newClient().backend.db;
  chatId = await playChat(testServer(), {
    name: 'Sales',
    members: [staff.anna, staff.boris, staff.dina],
  });
  messageId = await say(testServer(), chatId, { from: staff.anna, text: 'For members' });
});

describe('a team chat', () => {
  it('is read by its members', async () => {
    expect((await read('boris', `teamChats/${chatId}`)).get('name')).toBe('Sales');
    expect((await history('boris')).docs.map(({ id }) => id)).toContain(messageId);
  });

  it.each(['egor', 'vera', 'admin', 'outsider', 'nobody'])('is closed to %s', async (who) => {
    await denied(read(who, `teamChats/${chatId}`));
    await denied(read(who, `messages/${messageId}`));
    await denied(history(who));
    await denied(history(who, chatId, 'client'));
    if (staff[who]) await denied(write(who));
  });

  it('is closed to a removed member, who can only learn that their own message arrived', async () => {
    const own = await write('dina');
    await act(staff.anna, 'chat.removeMember', {
      chatId,
      userId: staff.dina.id,
    });
    await denied(read('dina', `teamChats/${chatId}`));
    await denied(read('dina', `messages/${messageId}`));
    await denied(history('dina'));
    await denied(write('dina'));
    expect((await read('dina', `messages/${own}`)).exists()).toBe(true);
  });

  it('is written by the server alone, and its search index is closed', async () => {
    const [chat, { id }] = [doc(dbs.anna, 'teamChats', chatId), staff.anna];
    for (const field of ['name', 'memberIds', `typing.${id}`, `readUpTo.${id}`, `unread.${id}`]) {
      await denied(updateDoc(chat, { [field]: 0 }));
    }
    await denied(deleteDoc(chat));
    await denied(
      setDoc(doc(dbs.anna, 'teamChats/own'), { companyId: staff.anna.companyId, memberIds: [id] }),
    );
    await denied(read('anna', `messageIndex/${messageId}`));
  });
});

describe('a message', () => {
  it('may be as large as the app allows, in any script', async () => {
    const id = await write('boris', {
      text: 'ё😀 '.repeat(MAX_TEXT_LENGTH / 4),
      replyToId: messageId,
      quote: 'я'.repeat(MAX_QUOTE_LENGTH),
      attachments: Array(MAX_ATTACHMENTS).fill({ ...file, name: '😀'.repeat(127) }),
    });
    expect((await read('anna', `messages/${id}`)).get('text')).toHaveLength(MAX_TEXT_LENGTH);
  });

  it.each(
    Object.entries({
      'another author': () => ({ authorId: staff.anna.id }),
      'the system as its author': () => ({ authorType: 'system' }),
      'a time in the past': () => ({ sentAt: Timestamp.fromMillis(Date.now() - 60_000) }),
      'a time in the future': () => ({ sentAt: Timestamp.fromMillis(Date.now() + 600_000) }),
      'another company': () => ({ companyId: staff.outsider.companyId }),
      'the wrong kind': () => ({ kind: 'client' }),
      reactions: () => ({ reactions: [{ emoji: '👍', userIds: [staff.anna.id] }] }),
      'a field of the server’s': () => ({ delivery: { state: 'delivered', reason: null } }),
      'no content': () => ({ text: '' }),
      'too much text': () => ({ text: 'x'.repeat(MAX_TEXT_LENGTH + 1) }),
      'too long a quote': () => ({ replyToId: messageId, quote: 'x'.repeat(MAX_QUOTE_LENGTH + 1) }),
      'a quote of nothing': () => ({ quote: 'x' }),
      'too many files': () => ({ attachments: Array(MAX_ATTACHMENTS + 1).fill(file) }),
      'too large a file': () => ({
        attachments: [{ ...file, sizeBytes: MAX_ATTACHMENT_BYTES + 1 }],
      }),
      'a path for a file id': () => ({ attachments: [file, { ...file, id: '../f1' }] }),
    }),
  )('is refused with %s', (_what, changes) => denied(write('boris', changes())));

  it.each(['anna', 'boris'])('cannot be edited, replaced or deleted by %s', async (who) => {
    const message = doc(dbs[who], 'messages', messageId);
    await denied(updateDoc(message, { text: 'Changed' }));
    await denied(updateDoc(message, { reactions: [{ emoji: '👍', userIds: [staff[who].id] }] }));
    await denied(write(who, {}, messageId));
    await denied(deleteDoc(message));
  });

  it('goes to a customer from the assignee alone', async () => {
    const letter = {
      companyId: staff.anna.companyId,
      channel: 'web',
      address: 'v1',
      text: 'Hi',
    } as const;
    const { conversationId } = await customerWrites(testServer().db, letter);
    const reply = { kind: 'client', conversationId };
    await denied(write('anna', reply));

    await (await clientOf(staff.anna)).perform('inbox.take', { conversationId });
    await write('anna', reply);
    await denied(write('vera', reply));
    await denied(write('boris', reply));
    await denied(history('boris', conversationId, 'client'));
  });
});
