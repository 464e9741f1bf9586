import { FieldValue } from 'firebase-admin/firestore';
import type { Message } from '@schemas/message';
import { collection, one } from '../../core/documents';
import type { Server } from '../../core/server';
import { fileKey } from '../../media/file-key';
import { closeUpload, openUpload } from '../../media/open-uploads';
import type { FileContent } from './file-content';

/** Puts a customer's file into the media store, and marks it as stored in its message. */
export async function storeFile(
  { db, media }: Server,
  message: Pick<Message, 'id' | 'companyId' | 'conversationId'>,
  fileId: string,
  { name, bytes }: Omit<FileContent, 'mimeType'>,
): Promise<void> {
  if (!media) return;
  const key = fileKey({ ...message, kind: 'client', authorType: 'customer' }, fileId);
  await openUpload(db, { kind: 'client', conversationId: message.conversationId, key });
  const stored = { name, sizeBytes: bytes.length, url: await media.put(key, bytes) };
  const ref = collection(db, 'messages').doc(message.id);
  await db.runTransaction(async (tx) => {
    const files = one(await tx.get(ref))?.attachments ?? [];
    tx.update(ref, {
      attachments: files.map((file) => (file.id === fileId ? { ...file, ...stored } : file)),
      changedAt: FieldValue.serverTimestamp(),
    });
    closeUpload(db, tx, key);
  });
}
