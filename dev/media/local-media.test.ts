import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { testMediaContract } from '../../test/contracts/media';
import { findFreePorts } from '../stack/free-ports';
import { blobMediaStore } from './blob-media-store';
import { localServerMediaStore } from './server-media-store';
import { startMediaServer } from './service';

let ports, stateDir, stop;
beforeAll(async () => {
  ports = await findFreePorts();
  stateDir = await mkdtemp(path.join(tmpdir(), 'offhook-media-'));
  await startMediaServer({ ports, stateDir, pages: 'none', onStop: (fn) => (stop = fn) });
});
afterAll(async () => {
  stop();
  await rm(stateDir, { recursive: true });
});

// Node has no XMLHttpRequest. The browser tests upload through the real one.
const phone = blobMediaStore(async (body, { grant, signal, onProgress }) => {
  const { uploadUrl, headers } = grant;
  const { status } = await fetch(uploadUrl, { method: 'PUT', headers, body, signal });
  onProgress(body.size);
  return status;
});

testMediaContract({
  server: () => localServerMediaStore(ports),
  phone: () => phone,
  writeLocal: async (bytes) => URL.createObjectURL(new Blob([bytes])),
  readLocal: async (uri) => Buffer.from(await (await fetch(uri)).arrayBuffer()),
});

test('a link that was made an hour ago no longer works', async () => {
  const store = localServerMediaStore(ports);
  await store.put('old/file', Buffer.from('x'));
  vi.setSystemTime(Date.now() - 3_600_000);
  const link = await store.readLink('old/file', 'file');
  vi.useRealTimers();
  expect((await fetch(link)).status).toBe(403);
});
