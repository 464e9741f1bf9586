import { Timestamp } from 'firebase-admin/firestore';
import { UNSENT_UPLOAD_KEPT_MS } from '@schemas/message';
import type { User } from '@schemas/user';
import { all, one } from '../core/documents';
import { mapLimited } from '../core/map-limited';
import type { Server } from '../core/server';
import { folderOf } from './file-key';
import { openUploads, wasSent } from './open-uploads';

const SWEPT_AT_ONCE = 50;

/** Deletes the files of messages that were cancelled, lost with their phone or cut short. */
export async function sweepUploads({ db, media }: Server): Promise<void> {
  if (!media) return;
  const cutOff = Date.now() - UNSENT_UPLOAD_KEPT_MS;
  const old = openUploads(db).where('grantedAt', '<', Timestamp.fromMillis(cutOff));
  await mapLimited((await old.limit(SWEPT_AT_ONCE).get()).docs, ({ ref }) =>
    // The transaction holds back a new grant until the old file is gone.
    db.runTransaction(async (tx) => {
      const upload = one(await tx.get(ref));
      if (!upload || upload.grantedAt >= cutOff) return;
      if (!(await wasSent(db, upload))) await media.delete(upload.key);
      tx.delete(ref);
    }),
  );
}

/**
 * Erases all of a person's files but those in their replies to customers. Repeatable. The uploads
 * stay open, so that the sweep also finds one that was still on its way.
 */
export async function eraseFiles(
  { db, media }: Server,
  person: Pick<User, 'id' | 'companyId'>,
): Promise<void> {
  if (!media) return;
  await media.delete(folderOf(person, 'team'));
  const folder = folderOf(person, 'client');
  const inFolder = openUploads(db).where('key', '>', `${folder}/`).where('key', '<', `${folder}/~`);
  await mapLimited(all(await inFolder.get()), async (upload) => {
    if (!(await wasSent(db, upload))) await media.delete(upload.key);
  });
}
