import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

/** By path. `gone` aborts when the caller stops waiting. */
export type Routes = Record<string, (input: never, gone: AbortSignal) => unknown>;

const LOCAL_PAGE = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** JSON in and out, for scripts and for the stack's own pages. A GET gives an empty page. */
export function jsonServer(routes: Routes): Server {
  const byPath = new Map(Object.entries(routes).map(([name, route]) => [`/${name}`, route]));
  return createServer((request, response) => {
    const { origin } = request.headers;
    if (origin && !LOCAL_PAGE.test(origin)) return void response.writeHead(403).end();
    if (origin) response.setHeader('Access-Control-Allow-Origin', origin);
    if (request.method === 'GET') return void response.setHeader('Content-Type', 'text/html').end();
    const route = byPath.get(request.url ?? '');
    if (!route) return void response.writeHead(404).end();

    const caller = new AbortController();
    response.on('close', () => caller.abort());
    json(request)
      .then((input) => route(input as never, caller.signal))
      .then((output) => response.end(JSON.stringify(output ?? null)))
      .catch((error: unknown) => response.writeHead(400).end(String(error)));
  });
}
