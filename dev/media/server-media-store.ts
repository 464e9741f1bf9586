import type { ServerMediaStore } from '../../functions/src/media/server-media-store';
import { urlOf, type Ports } from '../stack/addresses';
import { sign } from './links';

const LINK_LIFE_MS = 15 * 60_000;

/** Signs links to the local media server, as a version for a real object store would. */
export function localServerMediaStore(ports: Pick<Ports, 'media'>): ServerMediaStore {
  const addressOf = (key: string): string => `${urlOf(ports.media)}/${key}`;

  function link(method: string, key: string, detail = '', ifNoneMatch = ''): string {
    const expires = String(Date.now() + LINK_LIFE_MS);
    const signature = sign({ method, key, detail, expires, ifNoneMatch });
    return `${addressOf(key)}?${new URLSearchParams({ detail, expires, signature })}`;
  }

  function accepted(response: Response): Response {
    if (!response.ok) throw new Error(`The media server answered ${response.status}`);
    return response;
  }

  return {
    grantUpload: async (key, sizeBytes) => ({
      uploadUrl: link('PUT', key, String(sizeBytes), '*'),
      headers: { 'If-None-Match': '*' },
      url: addressOf(key),
    }),
    readLink: async (key, name) => link('GET', key, name),
    async put(key, bytes) {
      const body = new Uint8Array(bytes);
      accepted(await fetch(link('PUT', key, String(body.length)), { method: 'PUT', body }));
      return addressOf(key);
    },
    async read(key) {
      const response = await fetch(link('GET', key, 'file'));
      return response.status === 404 ? null : Buffer.from(await accepted(response).arrayBuffer());
    },
    async delete(keyOrFolder) {
      accepted(await fetch(link('DELETE', keyOrFolder), { method: 'DELETE' }));
    },
  };
}
