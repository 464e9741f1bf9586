import { Timestamp } from 'firebase-admin/firestore';
import type { Message } from '@schemas/message';
import type { VisitorMessage, VisitorPage, VisitorRequests } from '@schemas/web-chat';
import { setReaction } from '../../chat/reactions';
import { all, collection, one } from '../../core/documents';
import { HttpRefusal } from '../../core/http';
import type { Server } from '../../core/server';
import { conversationIdOf } from '../../inbox';
import type { Identity } from '../../inbox/thread';
import { fileKey } from '../../media/file-key';
import { ingest, messageIdOf } from '../ingest';
import { isSeenIn } from '../seen';
import type { VisitorRequest } from './request';

const PAGE_SIZE = 50;
/** A write can carry a time from just before it became visible, so polls overlap. */
const OVERLAP_MS = 5000;

function shown(
  { id, authorType, text, quote, attachments, reactions, sentAt }: Message,
  visitorId: string,
): VisitorMessage {
  return {
    id,
    text,
    quote,
    sentAt,
    mine: authorType === 'customer',
    files: attachments.map(({ url, ...file }) => ({ ...file, stored: url !== '' })),
    reactions: reactions.map(({ emoji, userIds }) => ({
      emoji,
      count: userIds.length,
      mine: userIds.includes(visitorId),
    })),
  };
}

/** Answers a visitor whose token has been checked. The token alone decides whose chat it is. */
export async function answerVisitor(
  server: Server,
  from: Identity,
  request: Exclude<VisitorRequest, { do: 'start' }>,
): Promise<VisitorRequests[typeof request.do][1]> {
  const { db, media } = server;
  const conversationId = conversationIdOf(from);
  const messages = collection(db, 'messages');
  const chat = messages.where('conversationId', '==', conversationId).where('kind', '==', 'client');

  async function own(messageId: string): Promise<Message> {
    const message = one(await messages.doc(messageId).get());
    if (!isSeenIn(conversationId, message)) throw new HttpRefusal(404, 'No such message');
    return message;
  }

  async function page(query: typeof chat): Promise<VisitorPage> {
    const found = await query.limit(PAGE_SIZE).get();
    const seen = all(found).filter((message) => isSeenIn(conversationId, message));
    const hasMore = found.size === PAGE_SIZE;
    // A page of nothing but notes would give the widget no message to go on from.
    if (hasMore && seen.length === 0) return page(query.startAfter(found.docs.at(-1)));
    return {
      messages: seen.map((message) => shown(message, from.address)),
      hasMore,
      cursor: Math.floor(found.readTime.toMillis()) - OVERLAP_MS,
      acceptsFiles: media !== null,
    };
  }

  switch (request.do) {
    case 'history': {
      const latest = chat.orderBy('sentAt', 'desc');
      if (!request.beforeId) return page(latest);
      const { id } = await own(request.beforeId);
      // The document is the cursor, because messages can share a time.
      return page(latest.startAfter(await messages.doc(id).get()));
    }
    case 'poll':
      return page(
        chat.where('changedAt', '>', Timestamp.fromMillis(request.since)).orderBy('changedAt'),
      );
    case 'send': {
      const { key, text, name, email, replyToId, files } = request;
      if (!text && files.length === 0) throw new HttpRefusal(400, 'The message is empty');
      await ingest(server, { from, key, text, name, claimedEmail: email, replyToId, files });
      return shown(await own(messageIdOf({ from, key })), from.address);
    }
    case 'react': {
      const { id } = await own(request.messageId);
      await setReaction(db, id, { emoji: request.emoji, on: request.on, userId: from.address });
      return shown(await own(id), from.address);
    }
    case 'link': {
      const message = await own(request.messageId);
      const file = message.attachments.find(({ id }) => id === request.fileId);
      if (!media || !file?.url) throw new HttpRefusal(404, 'No such file');
      return { url: await media.readLink(fileKey(message, file.id), file.name) };
    }
  }
}
