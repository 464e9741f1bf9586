import {
  Timestamp,
  type Firestore,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { FORMAT_VERSION as v } from '@schemas/document';
import type { Message } from '@schemas/message';
import { all, collection, collectionOf, one, type Collection } from '../core/documents';
import { refuse } from '../core/refuse';
import { sha256 } from '../core/secrets';
import { fileKey } from './file-key';
import type { ServerMediaStore } from './server-media-store';

/** `openUploads/{hash of the key}`: a file that no message carries yet. Server only. */
export interface OpenUpload extends Pick<Message, 'kind' | 'conversationId'> {
  id: string;
  key: string;
  grantedAt: number;
}

type Upload = Omit<OpenUpload, 'id' | 'grantedAt'>;

export function openUploads(db: Firestore): Collection<OpenUpload> {
  return collectionOf(db, 'openUploads');
}

/** `closedUploads/{hash of the key}`: a message names this file, stored or not. Server only. */
function closedUploads(db: Firestore): Collection<{ id: string }> {
  return collectionOf(db, 'closedUploads');
}

function keysOf(message: Message): string[] {
  return message.attachments.flatMap(({ id, url }) => (url ? fileKey(message, id) : []));
}

/** Finds the message whose trigger has not closed the upload, yet or ever. */
export async function wasSent(db: Firestore, upload: OpenUpload): Promise<boolean> {
  const sinceGrant = collection(db, 'messages')
    .where('conversationId', '==', upload.conversationId)
    .where('kind', '==', upload.kind)
    .where('sentAt', '>=', Timestamp.fromMillis(upload.grantedAt))
    .orderBy('sentAt');
  return all(await sinceGrant.get()).some((message) => keysOf(message).includes(upload.key));
}

/**
 * Notes a file that is about to be stored, so that the sweep finds it if no message ever carries
 * it. `prepare` learns whether this starts an unsent upload over.
 */
export function openUpload(
  db: Firestore,
  upload: Upload,
  prepare?: (startsOver: boolean) => Promise<void>,
): Promise<void> {
  const id = sha256(upload.key);
  return db.runTransaction(async (tx) => {
    const grantedAt = Timestamp.now();
    const [open, closed] = await Promise.all([
      tx.get(openUploads(db).doc(id)).then(one),
      tx.get(closedUploads(db).doc(id)),
    ]);
    const isSent = closed.exists || (open !== null && (await wasSent(db, open)));
    await prepare?.(open !== null && !isSent);
    if (!isSent) tx.set(openUploads(db).doc(id), { v, ...upload, grantedAt });
  });
}

/** A grant only fills an empty key, and a key is emptied only until its message is sent. */
export function makeRoomFor(db: Firestore, media: ServerMediaStore, upload: Upload): Promise<void> {
  return openUpload(db, upload, async (startsOver) => {
    if (startsOver) await media.delete(upload.key);
    else if (await media.read(upload.key)) throw refuse('forbidden');
  });
}

/** The writes that say that a message carries a file. */
export function closeUpload(db: Firestore, write: Transaction | WriteBatch, key: string): void {
  const id = sha256(key);
  (write as WriteBatch).delete(openUploads(db).doc(id)).set(closedUploads(db).doc(id), { v });
}

/** Closes the uploads of an employee's message. Repeatable. */
export async function closeUploads(db: Firestore, message: Message): Promise<void> {
  if (message.attachments.length === 0) return;
  const batch = db.batch();
  for (const { id } of message.attachments) closeUpload(db, batch, fileKey(message, id));
  await batch.commit();
}
