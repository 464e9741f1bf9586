import type { MediaStore, Upload } from '@/platform/media-store';

/** Sends the bytes and returns the HTTP status. */
type Put = (body: Blob, upload: Upload) => Promise<number>;

/** `fetch` reports no upload progress. */
export const putWithProgress: Put = (body, { grant, signal, onProgress }) =>
  new Promise((resolve) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', grant.uploadUrl);
    for (const header of Object.entries(grant.headers)) request.setRequestHeader(...header);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onloadend = () => resolve(request.status);
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });

function check(status: number): void {
  if (status < 200 || status >= 300) throw new Error(`The media server answered ${status}`);
}

/** The browser's media store. Its copies last as long as the page. */
export function blobMediaStore(put: Put): MediaStore {
  const copies = new Map<string, string>();

  function keep(place: string, blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    copies.set(place, uri);
    return uri;
  }

  return {
    async upload({ id, uri }, upload) {
      const blob = await (await fetch(uri)).blob();
      check(await put(blob, upload));
      keep(`${upload.messageId}/${id}`, blob);
      return { id, url: upload.grant.url };
    },
    async get(id, { messageId, link }) {
      const place = `${messageId}/${id}`;
      const copy = copies.get(place);
      if (copy) return copy;
      const response = await fetch(await link());
      check(response.status);
      return keep(place, await response.blob());
    },
    async clear() {
      copies.forEach((uri) => URL.revokeObjectURL(uri));
      copies.clear();
    },
  };
}
