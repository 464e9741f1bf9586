import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { MediaStore } from '@/platform/media-store';
import type { ServerMediaStore } from '../../functions/src/media/server-media-store';

interface MediaHalves {
  server: () => ServerMediaStore;
  phone: () => MediaStore;
  /** Puts bytes where the phone's half can read them, and returns their address. */
  writeLocal: (bytes: Buffer) => Promise<string>;
  /** Rejects if nothing is at the address. */
  readLocal: (uri: string) => Promise<Buffer>;
}

const name = 'Счёт "17" & co.pdf';
const digest = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
const offline = () => Promise.reject(new Error('No network'));

/** What Offhook needs of a media store. Call it in a Vitest file with both halves of yours. */
export function testMediaContract({ server, phone, writeLocal, readLocal }: MediaHalves) {
  let folder: string;
  beforeEach(() => void (folder = `contract-${randomUUID()}`));
  afterEach(() => Promise.all([server().delete(folder), phone().clear()]));

  async function upload(
    id: string,
    bytes: Buffer,
    { granted = bytes.length, ...options }: any = {},
  ) {
    const grant = await server().grantUpload(`${folder}/${id}`, granted);
    const file = { id, name, sizeBytes: bytes.length, uri: await writeLocal(bytes) };
    const { signal } = new AbortController();
    return phone().upload(file, { messageId: 'm1', grant, signal, onProgress() {}, ...options });
  }

  const linkTo = (id: string) => () => server().readLink(`${folder}/${id}`, name);
  const get = (id: string, link = linkTo(id), messageId = 'm1') =>
    phone().get(id, { messageId, name, link });

  test('49 MB arrives whole, with progress, at the server and at another phone', async () => {
    const [bytes, progress] = [randomBytes(49 * 1024 * 1024), []];
    const sent = await upload('big', bytes, { onProgress: (count) => progress.push(count) });

    expect(sent).toEqual({ id: 'big', url: expect.stringMatching(/^.{1,2048}$/) });
    expect(progress.at(-1)).toBe(bytes.length);
    expect(digest(await server().read(`${folder}/big`))).toBe(digest(bytes));
    await phone().clear();
    expect(digest(await readLocal(await get('big')))).toBe(digest(bytes));
  }, 300_000);

  test('a grant cannot replace a stored file, with its headers or without', async () => {
    const { uploadUrl, headers } = await server().grantUpload(`${folder}/price`, 3);
    await fetch(uploadUrl, { method: 'PUT', headers, body: Buffer.from('100') });
    for (const sent of [headers, {}]) {
      await fetch(uploadUrl, { method: 'PUT', headers: sent, body: Buffer.from('999') });
    }
    expect(String(await server().read(`${folder}/price`))).toBe('100');
  });

  test('an upload can start over once its key is deleted, and an empty file is a file', async () => {
    await upload('empty', Buffer.from('first'));
    await server().delete(`${folder}/empty`);
    await upload('empty', Buffer.alloc(0));
    expect(await server().read(`${folder}/empty`)).toHaveLength(0);
  });

  test('a cancelled upload, or one larger than its grant, stores nothing', async () => {
    await expect(upload('a', randomBytes(9), { signal: AbortSignal.abort() })).rejects.toThrow();
    await expect(upload('a', randomBytes(9), { granted: 8 })).rejects.toThrow();
    expect(await server().read(`${folder}/a`)).toBeNull();
  });

  test('only its own link opens a file, and as a download', async () => {
    const url = await server().put(`${folder}/mine`, Buffer.from('<script>mine</script>'));
    await server().put(`${folder}/other`, Buffer.from('other'));
    const link = await linkTo('mine')();
    const { uploadUrl } = await server().grantUpload(`${folder}/mine`, 1);
    const works = (address, init = {}) =>
      fetch(address, init).then(
        ({ ok }) => ok,
        () => false,
      );

    expect(await works(url)).toBe(false);
    expect(await works(uploadUrl)).toBe(false);
    expect(await works(link.replace('mine', 'other'))).toBe(false);
    expect(await works(link, { method: 'PUT', body: 'x' })).toBe(false);
    const response = await fetch(link);
    expect(response.headers.get('Content-Disposition')).toMatch(/^attachment/);
    expect(await response.text()).toBe('<script>mine</script>');
  });

  test('a file opens offline once it was fetched, until the phone is cleared', async () => {
    await server().put(`${folder}/a`, Buffer.from('plan'));
    await expect(get('a', offline)).rejects.toThrow();
    await get('a');
    const copy = await get('a', offline);
    expect(String(await readLocal(copy))).toBe('plan');

    await phone().clear();
    await expect(readLocal(copy)).rejects.toThrow();
    await expect(get('a', offline)).rejects.toThrow();
  });

  test('the same id in another message is another file, and a missing one fails', async () => {
    await upload('a', Buffer.from('first'));
    await expect(get('a', linkTo('b'), 'm2')).rejects.toThrow();
    await server().put(`${folder}/b`, Buffer.from('second'));
    expect(String(await readLocal(await get('a', linkTo('b'), 'm2')))).toBe('second');
  });

  test('deleting takes a key or a folder, spares a name that only starts alike, and repeats', async () => {
    const keys = ['ann/chat/1', 'ann/2', 'anna/3', 'anna/4'].map((key) => `${folder}/${key}`);
    for (const key of keys) await server().put(key, Buffer.from('x'));
    for (const gone of ['ann', 'ann', 'anna/4']) await server().delete(`${folder}/${gone}`);
    const left = await Promise.all(keys.map((key) => server().read(key)));
    expect(left.map(Boolean)).toEqual([false, false, true, false]);
  });
}
