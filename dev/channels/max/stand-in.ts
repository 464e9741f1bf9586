import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import { buffer, json } from 'node:stream/consumers';
import { Response } from 'undici';
import { urlOf } from '../../stack/addresses';
import { listen } from '../../stack/listen';
import { companyOfToken } from '../addresses';
import type { StartStandIn } from '../stand-in';
import { postWebhook } from '../webhooks';
import { MaxFiles, type AttachmentRequest } from './files';
import { ApiError, perSecond } from './limits';

interface Subscription {
  url: string;
  secret: string;
}

interface NewMessage {
  text?: string;
  attachments?: AttachmentRequest[];
  link?: { mid: string };
}

const BOT_ID = 1;
const newMid = (): string => `mid.${randomUUID()}`;

/** The part of the MAX Bot API that Offhook uses, over TLS and with the published limits. */
export const startMaxStandIn: StartStandIn = async (context, certificate, threadOf) => {
  const baseUrl = urlOf(context.ports.max, 'https');
  const files = new MaxFiles(baseUrl);
  const subscriptions = new Map<string, Subscription>();
  const countRequest = perSecond(30);
  const countMessage = perSecond(2);

  async function send(
    companyId: string,
    address: string,
    request: IncomingMessage,
  ): Promise<object> {
    const { text = '', attachments = [], link } = (await json(request)) as NewMessage;
    const { messages, faults } = threadOf({ companyId, channel: 'max', address });
    countMessage(`${companyId} ${address}`);
    const mixesFile = attachments.length > 1 && attachments.some(({ type }) => type === 'file');
    if (text.length > 4000 || mixesFile || (!text.trim() && attachments.length === 0)) {
      throw new ApiError(400, 'proto.payload');
    }
    const attached = attachments.map((attachment) => files.take(attachment));

    const fault = faults.shift();
    if (fault === 'busy') throw new ApiError(429, 'too.many.requests');
    if (fault === 'refuse') throw new ApiError(403, 'chat.denied');
    const id = newMid();
    messages.push({ id, fromCustomer: false, text, replyToId: link?.mid, files: attached });
    if (fault === 'hang-up') request.socket.destroy();
    return { message: { body: { mid: id, text } } };
  }

  async function route(request: IncomingMessage): Promise<object | string> {
    const { pathname, searchParams } = new URL(request.url ?? '', baseUrl);
    const query = (name: string): string => searchParams.get(name) ?? '';
    if (pathname === '/download') return files.download(query('slot'));
    if (pathname === '/upload') {
      const headers = { 'content-type': request.headers['content-type'] ?? '' };
      const body = new Response(await buffer(request), { headers });
      return files.upload(query('slot'), await body.formData());
    }

    const companyId = companyOfToken(request.headers.authorization);
    if (!companyId) throw new ApiError(401, 'verify.token');
    countRequest(companyId);
    const url = subscriptions.get(companyId)?.url;

    switch (`${request.method} ${pathname}`) {
      case 'GET /me':
        return {
          user_id: BOT_ID,
          first_name: 'Support',
          username: `${companyId}_bot`,
          is_bot: true,
        };
      case 'GET /subscriptions':
        return { subscriptions: url ? [{ url }] : [] };
      case 'POST /subscriptions': {
        const subscription = (await json(request)) as Subscription;
        if (!/^[\w-]{5,256}$/.test(subscription.secret)) throw new ApiError(400, 'proto.payload');
        subscriptions.set(companyId, subscription);
        return { success: true };
      }
      case 'DELETE /subscriptions':
        return { success: url === query('url') && subscriptions.delete(companyId) };
      case 'POST /uploads':
        return files.openUpload(query('type'));
      case 'POST /messages':
        return send(companyId, query('user_id'), request);
      default:
        throw new ApiError(404, 'method.not.found');
    }
  }

  async function serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    try {
      const answer = await route(request);
      if (answer instanceof Blob) {
        response
          .setHeader('Content-Type', answer.type)
          .end(Buffer.from(await answer.arrayBuffer()));
      } else {
        response.end(typeof answer === 'string' ? answer : JSON.stringify(answer));
      }
    } catch (error) {
      const { status, code } =
        error instanceof ApiError ? error : new ApiError(400, 'proto.payload');
      response.writeHead(status).end(JSON.stringify({ code, message: code }));
    }
  }

  const server = createServer(certificate, (request, response) => void serve(request, response));
  await listen(context, server, context.ports.max);

  return async ({ companyId, address }, { name, text, replyToId, files: sent = [] }) => {
    const subscription = subscriptions.get(companyId);
    if (!subscription) throw new Error('This company has no MAX bot connected.');
    const id = newMid();
    const timestamp = Date.now();
    const message = {
      sender: { user_id: Number(address), first_name: name, is_bot: false },
      recipient: { chat_id: Number(address) + 1, chat_type: 'dialog', user_id: BOT_ID },
      timestamp,
      body: { mid: id, seq: timestamp, text, attachments: sent.map((file) => files.offer(file)) },
      link: replyToId && { type: 'reply', message: { mid: replyToId } },
    };
    const headers = {
      'X-Max-Bot-Api-Secret': subscription.secret,
      'Content-Type': 'application/json',
    };
    const update = JSON.stringify({ update_type: 'message_created', timestamp, message });
    await postWebhook({ url: subscription.url, headers }, update);
    return { id, fromCustomer: true, text, replyToId, files: sent };
  };
};
