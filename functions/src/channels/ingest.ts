import {
  FieldValue,
  GrpcStatus,
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { FORMAT_VERSION as v } from '@schemas/document';
import type { Attachment, Message } from '@schemas/message';
import { collection, one } from '../core/documents';
import { failedWith } from '../core/failed-with';
import { HttpRefusal } from '../core/http';
import type { Server } from '../core/server';
import { conversationIdOf, readThread, receiveInThread } from '../inbox';
import type { Identity } from '../inbox/thread';
import { problemOf } from './channel-error';
import { attachmentType, fileName, type FileContent } from './files/file-content';
import { storeFile } from './files/store-file';
import { noteProblem } from './health';
import { channelLinks, type MailThread } from './links';
import { oneAtATime } from './one-at-a-time';
import { quoteFrom } from './seen';

/** A file that the provider keeps. It is fetched after the webhook has been answered. */
export interface RemoteFile extends Pick<Attachment, 'type' | 'sizeBytes' | 'url'> {
  name: string | null;
}

/** A customer's message from any channel, already checked. */
export interface Inbound extends Pick<
  Message,
  'text' | 'writtenAt' | 'quotedHistory' | 'unsupported' | 'automatic'
> {
  from: Identity;
  /** Equal for every delivery of this message, and safe in a document id. */
  key: string;
  name: string;
  files: (FileContent | RemoteFile)[];
  replyToId?: string | null;
  providerId?: string | null;
  claimedEmail?: string;
  mail?: MailThread;
  maxReplyBytes?: number;
}

type Placed = Pick<Message, 'id' | 'companyId' | 'conversationId'>;

// The parts of an album arrive together, and would only abort one another's transactions.
const inTurn = oneAtATime();

const fileId = (messageId: string, index: number): string => `${messageId}-${index}`;

export function messageIdOf({ from, key }: Pick<Inbound, 'from' | 'key'>): string {
  return `${conversationIdOf(from)}-${key}`;
}

function describe(file: FileContent | RemoteFile): Omit<Attachment, 'id' | 'url'> {
  return 'bytes' in file
    ? { name: file.name, type: attachmentType(file.mimeType), sizeBytes: file.bytes.length }
    : { name: fileName(file.name, '', file.type), type: file.type, sizeBytes: file.sizeBytes };
}

/** The transaction fails as a whole if the message is there already. Gives its files. */
async function write(
  db: Firestore,
  tx: Transaction,
  { id, ...place }: Placed,
  inbound: Inbound,
): Promise<Attachment[]> {
  const { from, text, files, mail, writtenAt, quotedHistory, unsupported, automatic } = inbound;
  const messages = collection(db, 'messages');
  const [thread, parent] = await Promise.all([
    readThread(db, tx, from),
    inbound.replyToId ? tx.get(messages.doc(inbound.replyToId)).then(one) : null,
  ]);
  if (automatic && !thread.conversation) return [];

  const sentAt = FieldValue.serverTimestamp();
  const attachments = files.map((file, index) => ({
    ...describe(file),
    id: fileId(id, index),
    url: '',
  }));
  const content = { text, subject: mail?.subject || null, attachments, sentAt };
  const isPast = writtenAt !== undefined && writtenAt > 0 && writtenAt < Date.now();
  tx.create(messages.doc(id), {
    v,
    ...place,
    ...content,
    ...quoteFrom(place.conversationId, parent),
    kind: 'client',
    authorType: 'customer',
    authorId: thread.customerId,
    reactions: [],
    changedAt: sentAt,
    ...(isPast && { writtenAt: Timestamp.fromMillis(writtenAt) }),
    ...(quotedHistory && { quotedHistory }),
    ...(unsupported && { unsupported }),
    ...(automatic && { automatic }),
  });
  if (automatic) return attachments;

  const { name, claimedEmail, providerId, maxReplyBytes = null } = inbound;
  receiveInThread(db, tx, thread, { ...content, messageId: id, name, claimedEmail, maxReplyBytes });
  const downloads = files.flatMap((file, index) =>
    'url' in file ? { fileId: fileId(id, index), url: file.url, name: file.name } : [],
  );
  tx.set(channelLinks(db).doc(id), {
    v,
    ...from,
    ...place,
    direction: 'in',
    providerIds: providerId ? [providerId] : [],
    at: sentAt,
    ...(mail && { mail }),
    ...(downloads.length > 0 && { downloads, downloadAt: sentAt }),
  });
  return attachments;
}

/** The one way in for a customer's message. It returns once the message is stored. */
export async function ingest(server: Server, inbound: Inbound): Promise<void> {
  const { db } = server;
  const { from, files } = inbound;
  const conversationId = conversationIdOf(from);
  const placed = { id: messageIdOf(inbound), companyId: from.companyId, conversationId };
  const attachments = await inTurn(conversationId, () =>
    db.runTransaction((tx) => write(db, tx, placed, inbound), { maxAttempts: 10 }),
  ).catch(async (error: unknown) => {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    return one(await collection(db, 'messages').doc(placed.id).get())!.attachments;
  });

  try {
    for (const [index, { id, name, url }] of attachments.entries()) {
      const file = files[index];
      if (!url && file && 'bytes' in file && file.name === name)
        await storeFile(server, placed, id, file);
    }
  } catch (error) {
    await noteProblem(db, from, { ...problemOf(error), kind: 'file-not-stored' });
    // Only the sender still has the bytes. Its next try finds the text and adds the files.
    throw new HttpRefusal(503, 'The text is stored, but a file is not. Send the message again.');
  }
}
