import {
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@schemas/document';
import { UNSENT_UPLOAD_KEPT_MS, type Message } from '@schemas/message';
import {
  all,
  collection,
  collectionOf,
  one,
  type Collection,
  type Stored,
} from '../core/documents';
import { failedWith } from '../core/failed-with';
import { refuse } from '../core/refuse';
import { sha256 } from '../core/secrets';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { fileKey } from './file-key';
import type { ServerMediaStore } from './server-media-store';

const SWEPT_AT_ONCE = 50;

/** `openUploads/{hash of the key}`: an employee's file that no message carries yet. Server only. */
interface OpenUpload extends Pick<Message, 'kind' | 'conversationId'> {
  id: string;
  key: string;
  grantedAt: number;
}

function openUploads(db: Firestore): Collection<OpenUpload> {
  return collectionOf(db, 'openUploads');
}

function uploadRef(db: Firestore, key: string): DocumentReference<Stored<OpenUpload>> {
  return openUploads(db).doc(sha256(key));
}

function keysOf(message: Message): string[] {
  return message.attachments.map(({ id }) => fileKey(message, id));
}

/** An upload may start over until its message is sent. From then on nobody can replace the file. */
export async function openUpload(
  db: Firestore,
  media: ServerMediaStore,
  upload: Omit<OpenUpload, 'id' | 'grantedAt'>,
): Promise<void> {
  const [ref, grantedAt] = [uploadRef(db, upload.key), Timestamp.now()];
  try {
    await ref.update({ grantedAt });
  } catch (error) {
    if (!failedWith(error, GrpcStatus.NOT_FOUND)) throw error;
    if (await media.read(upload.key)) throw refuse('forbidden');
    await ref.set({ v: FORMAT_VERSION, ...upload, grantedAt });
  }
}

/** Notes that an employee's message now carries its files. Repeatable. */
export function closeUploads(db: Firestore, message: Message): Promise<void> {
  return settleAll(keysOf(message).map((key) => uploadRef(db, key).delete()));
}

/** A trigger that never ran must not cost a message its file. */
async function wasSent(db: Firestore, upload: OpenUpload): Promise<boolean> {
  const sinceGrant = collection(db, 'messages')
    .where('conversationId', '==', upload.conversationId)
    .where('kind', '==', upload.kind)
    .where('sentAt', '>=', Timestamp.fromMillis(upload.grantedAt))
    .orderBy('sentAt');
  return all(await sinceGrant.get()).some((message) => keysOf(message).includes(upload.key));
}

/** Deletes the files of messages that were cancelled, or lost with their phone. */
export async function sweepUploads({ db, media }: Server): Promise<void> {
  if (!media) return;
  const cutOff = Date.now() - UNSENT_UPLOAD_KEPT_MS;
  const old = openUploads(db).where('grantedAt', '<', Timestamp.fromMillis(cutOff));
  const { docs } = await old.limit(SWEPT_AT_ONCE).get();
  await settleAll(
    docs.map(({ ref }) =>
      // The transaction holds back a new grant until the old file is gone.
      db.runTransaction(async (tx) => {
        const upload = one(await tx.get(ref));
        if (!upload || upload.grantedAt >= cutOff) return;
        if (!(await wasSent(db, upload))) await media.delete(upload.key);
        tx.delete(ref);
      }),
    ),
  );
}
