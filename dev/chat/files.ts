import type { ChatParts, UnsentFiles } from '@/platform/chat-parts';
import { handsetName } from '../browser/handset';

const FOLDER = `unsent:${handsetName}`;
const folder = (): Promise<Cache> => caches.open(FOLDER);

/** Cache storage plays the phone's file system: it holds large files and outlasts a reload. */
export const browserUnsentFiles: UnsentFiles = {
  async keep({ id }, pickedUri) {
    const blob = await (await fetch(pickedUri)).blob();
    await (await folder()).put(`/${id}`, new Response(blob));
  },
  async locate({ id }) {
    const kept = await caches.match(`/${id}`, { cacheName: FOLDER });
    return kept ? URL.createObjectURL(await kept.blob()) : null;
  },
  remove: async (id) => void (await (await folder()).delete(`/${id}`)),
  clear: async () => void (await caches.delete(FOLDER)),
};

export const pickBrowserFiles: ChatParts['pickFiles'] = (type) =>
  new Promise((resolve) => {
    const accept = type === 'file' ? '' : `${type}/*`;
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.multiple = true;
    input.onchange = input.oncancel = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        })),
      );
    input.click();
  });

export const saveInBrowser: ChatParts['openFile'] = async (href, download) =>
  Object.assign(document.createElement('a'), { href, download }).click();
