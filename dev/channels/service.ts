import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { idSchema } from '@schemas/document';
import { NORTHLINE } from '../seed/plans';
import { functionsUrl, urlOf } from '../stack/addresses';
import { ROOT, type StackContext } from '../stack/context';
import { listen } from '../stack/listen';
import { bundleWidget } from './bundle-widget';
import { newCertificate } from './certificate';
import { createCorrespondence } from './correspondence';
import { startMailStandIn } from './mail/stand-in';
import { startMaxStandIn } from './max/stand-in';
import type { Customer, Draft, Fault } from './outside';

/** Starts MAX, the mail server, and the demo website, whose port also takes `outside.ts`'s commands. */
export async function startChannelStandIns(context: StackContext): Promise<void> {
  const { ports } = context;
  const certificate = await newCertificate();
  const threadOf = createCorrespondence();
  const writers = {
    max: await startMaxStandIn(context, certificate, threadOf),
    email: await startMailStandIn(context, certificate, threadOf),
  };

  async function command(name: string, request: IncomingMessage): Promise<object> {
    const { customer, input } = (await json(request)) as { customer: Customer; input: unknown };
    const thread = threadOf(customer);
    if (name === 'read') return thread.messages;
    if (name === 'fail') return (thread.faults = input as Fault[]);
    const message = await writers[customer.channel](customer, input as Draft);
    thread.messages.push(message);
    return message;
  }

  async function route(request: IncomingMessage): Promise<[type: string, body: string]> {
    const { pathname, searchParams } = new URL(request.url ?? '', urlOf(ports.site));
    if (request.method === 'POST') {
      return ['application/json', JSON.stringify(await command(path.basename(pathname), request))];
    }
    if (pathname === '/outside/certificate') return ['text/plain', certificate.cert];
    if (pathname === '/widget.js') return ['text/javascript', await bundleWidget()];

    const companyId = idSchema.parse(searchParams.get('company') ?? NORTHLINE.id);
    const page = await readFile(path.join(ROOT, 'dev/channels/site.html'), 'utf8');
    const chatUrl = `${functionsUrl(ports)}/webChat?company=${companyId}`;
    const language = request.headers['accept-language']?.startsWith('ru') ? 'ru' : 'en';
    return ['text/html', page.replace('{{chat}}', chatUrl).replace('{{language}}', language)];
  }

  const site = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', urlOf(ports.world));
    route(request).then(
      ([type, body]) => response.setHeader('Content-Type', `${type}; charset=utf-8`).end(body),
      (error: Error) => response.writeHead(502).end(error.message),
    );
  });
  await listen(context, site, ports.site);
}
