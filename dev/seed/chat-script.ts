import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Timestamp } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@schemas/document';
import type { Attachment, ReactionEmoji } from '@schemas/message';
import type { User } from '@schemas/user';
import { chatHandlers } from '../../functions/src/chat';
import { messageIndex } from '../../functions/src/chat/message-index';
import { collection } from '../../functions/src/core/documents';
import type { Server } from '../../functions/src/core/server';
import { fileKey } from '../../functions/src/media/file-key';

const TRIGGER_TIMEOUT_MS = 90_000;
const POLL_MS = 30;

export interface Line {
  from: User;
  text: string;
  minutesAgo?: number;
  file?: Pick<Attachment, 'type' | 'name'> & { content: string | Buffer };
  /** Replies to the latest earlier line that holds these words, and quotes them if `quoting`. */
  answers?: string;
  quoting?: boolean;
  reactions?: [ReactionEmoji, ...User[]][];
}

export interface ChatScript {
  /** Makes it a group. */
  name?: string;
  members: [User, User, ...User[]];
  lines?: Line[];
  /** Those who have read only as far as their own last line. */
  behind?: User[];
}

/** The emulator starts a process for each trigger that overlaps another, so each is waited for. */
export async function counted({ db }: Server, messageId: string): Promise<void> {
  const deadline = Date.now() + TRIGGER_TIMEOUT_MS;
  while (!(await messageIndex(db).doc(messageId).get()).exists) {
    if (Date.now() > deadline) throw new Error('The trigger did not count a message');
    await pause(POLL_MS);
  }
}

/** Adds a message to a team chat, and returns its id once the server has counted it. */
export async function say(
  server: Server,
  conversationId: string,
  { from, text, minutesAgo = 0, file, answers, quoting, reactions = [] }: Line,
  replyToId: string | null = null,
): Promise<string> {
  const { id: authorId, companyId } = from;
  const origin = {
    companyId,
    conversationId,
    kind: 'team',
    authorId,
    authorType: 'employee',
  } as const;
  const attachments: Attachment[] = [];
  if (file && server.media) {
    const [id, bytes] = [randomUUID(), Buffer.from(file.content)];
    const url = await server.media.put(fileKey(origin, id), bytes);
    attachments.push({ id, type: file.type, name: file.name, sizeBytes: bytes.length, url });
  }

  const { id: messageId } = await collection(server.db, 'messages').add({
    v: FORMAT_VERSION,
    ...origin,
    text,
    subject: null,
    replyToId,
    quote: (quoting && answers) || null,
    attachments,
    reactions: [],
    sentAt: Timestamp.fromMillis(Date.now() - minutesAgo * 60_000),
  });
  await counted(server, messageId);
  for (const [emoji, ...users] of reactions) {
    for (const user of users)
      await chatHandlers['chat.react'](server, user, { messageId, emoji, on: true });
  }
  return messageId;
}

/** Plays a chat through the server's own code. Returns its id. */
export async function playChat(server: Server, script: ChatScript): Promise<string> {
  const { name, members, lines = [], behind = [] } = script;
  const [creator, ...others] = members;
  const memberIds = others.map(({ id }) => id);
  const { chatId } = name
    ? await chatHandlers['chat.createGroup'](server, creator, {
        requestId: randomUUID(),
        name,
        memberIds,
      })
    : await chatHandlers['chat.openDirect'](server, creator, { userId: others[0].id });

  const said: (Line & { id: string; at: number })[] = [];
  for (const line of lines) {
    const original = said.findLast(({ text }) => line.answers && text.includes(line.answers));
    const id = await say(server, chatId, line, original?.id);
    said.push({ ...line, id, at: Date.now() - (line.minutesAgo ?? 0) * 60_000 });
  }
  for (const member of members) {
    const last = said.findLast(({ from }) => from === member || !behind.includes(member));
    if (last) await chatHandlers['chat.markRead'](server, member, { chatId, upTo: last.at });
  }
  return chatId;
}
