import { Timestamp } from 'firebase-admin/firestore';
import { MAX_ATTACHMENT_BYTES } from '@schemas/message';
import { TooLargeError } from '../../core/read-up-to';
import type { Server } from '../../core/server';
import { problemOf } from '../channel-error';
import { fileName } from '../files/file-content';
import { storeFile } from '../files/store-file';
import { inTransferSlot } from '../files/transfer-slot';
import { noteProblem } from '../health';
import { channelLinks, type ChannelLink } from '../links';
import { dialMax } from './api';

const GIVE_UP_MS = 3 * 24 * 3_600_000;

/** Fetches a message's files from MAX. Those that fail stay named, and the sweep tries again. */
export async function download(server: Server, link: ChannelLink): Promise<void> {
  const age = Date.now() - link.at;
  const wanted = server.media ? (link.downloads ?? []) : [];
  const downloads = [];

  for (const file of wanted) {
    try {
      await inTransferSlot(async () => {
        const { body, contentType } = await dialMax(server, {
          url: file.url,
          maxBytes: MAX_ATTACHMENT_BYTES,
        });
        const name = fileName(
          file.name,
          contentType,
          /^(image|video|audio)/.exec(contentType)?.[0],
        );
        await storeFile(server, link, file.fileId, { name, bytes: body });
      });
    } catch (error) {
      const { kind, detail } = problemOf(error);
      await noteProblem(server.db, link, { kind: 'file-not-stored', detail });
      const isFinal = error instanceof TooLargeError || kind === 'not-public' || age > GIVE_UP_MS;
      if (!isFinal) downloads.push(file);
    }
  }
  // Each pause is as long as all before it.
  const downloadAt = downloads.length > 0 ? Timestamp.fromMillis(Date.now() + age) : null;
  await channelLinks(server.db).doc(link.id).update({ downloads, downloadAt });
}
