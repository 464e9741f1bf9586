import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '@/platform/media-store';
import { fileIn, removeFolder } from '@/platform/phone/file-folder';

const copies = (...path: string[]): Directory => new Directory(Paths.cache, 'media', ...path);

/** Keeps files on the device's file system, and exchanges them through the server's links. */
export const deviceMediaStore: MediaStore = {
  async upload({ id, name, uri }, { messageId, grant, signal, onProgress }) {
    const file = new File(uri);
    const { status } = await file.upload(grant.uploadUrl, {
      httpMethod: 'PUT',
      headers: grant.headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    if (status >= 300) throw new Error(`The media server answered ${status}`);
    // The copy only saves a download, so a full phone must not fail the upload.
    await file
      .copy(fileIn(copies(messageId, id), name), { overwrite: true })
      .catch(() => undefined);
    return { id, url: grant.url };
  },

  async get(id, { messageId, name, link }) {
    const copy = fileIn(copies(messageId, id), name);
    if (!copy.exists) {
      // On Android a download that breaks off leaves its first part behind.
      const partial = fileIn(copies(messageId), `${id}.partial`);
      await File.downloadFileAsync(await link(), partial, { idempotent: true });
      await partial.move(copy, { overwrite: true });
    }
    return copy.uri;
  },

  clear: async () => removeFolder(copies()),
};
