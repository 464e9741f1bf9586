import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { link, mkdir, rename, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import express, { type Request } from 'express';
import type { StackContext } from '../stack/context';
import { listen } from '../stack/listen';
import { sign, type Permit } from './links';

// The signature decides, so any page may ask.
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': '*',
};

function permitOf({ method, path: address, query, headers }: Request): Permit | null {
  const [detail, expires] = [String(query.detail), String(query.expires)];
  const ifNoneMatch = (method === 'PUT' && headers['if-none-match']) || '';
  const permit = { method, key: address.slice(1), detail, expires, ifNoneMatch };
  const isKey = /^[\w-]+(\/[\w-]+)*$/.test(permit.key);
  return isKey && query.signature === sign(permit) && Number(expires) > Date.now() ? permit : null;
}

/** An upload that breaks off leaves nothing under its key. */
async function receive(request: Request, file: string, { ifNoneMatch }: Permit): Promise<void> {
  const partial = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partial));
    // A hard link fails where a file already is, which a rename would replace.
    await (ifNoneMatch ? link : rename)(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** A small object store over a folder. It serves signed links only. */
function createMediaServer(root: string): Server {
  const app = express().use(async (request, response) => {
    const answer = (status: number): void => void response.sendStatus(status);
    response.set(CORS);
    if (request.method === 'OPTIONS') return answer(204);
    const permit = permitOf(request);
    if (!permit) return answer(403);
    const file = path.join(root, permit.key);

    if (request.method === 'GET') {
      response.type(path.extname(permit.detail));
      return response.download(permit.key, permit.detail, { root }, (error) => {
        if (error && !response.headersSent) answer(404);
      });
    }
    if (request.method === 'DELETE') {
      await rm(file, { recursive: true, force: true });
      return answer(204);
    }
    if (request.get('Content-Length') !== permit.detail) return answer(413);
    await receive(request, file, permit).then(
      () => answer(204),
      ({ code }: NodeJS.ErrnoException) => answer(code === 'EEXIST' ? 412 : 500),
    );
  });
  return createServer(app);
}

export function startMediaServer(context: StackContext): Promise<void> {
  const server = createMediaServer(path.join(context.stateDir, 'media'));
  return listen(context, server, context.ports.media);
}
