import type { HttpsFunction } from 'firebase-functions/https';
import { HttpRefusal, publicEndpoint } from '../core/http';
import { rateLimit } from '../core/rate-limit';
import { matchesSecretHash, sha256 } from '../core/secrets';
import type { Server } from '../core/server';
import { receiveMail } from './email/receive';
import { receiveUpdate } from './max/receive';
import { webhookSecret } from './max/subscription';
import { readSettings, type ChannelSettings } from './settings';

interface Webhook {
  maxBytes: number;
  memory: '512MiB' | '2GiB';
  concurrency: number;
  secretHeader: string;
  secretHash: (settings: ChannelSettings) => string | null;
  receive: (server: Server, settings: ChannelSettings, body: Buffer) => Promise<void>;
}

function createWebhook(
  server: Server,
  { secretHeader, secretHash, receive, ...options }: Webhook,
): HttpsFunction {
  const spend = rateLimit({ burst: 2000, perSecond: 100 });
  return publicEndpoint({ ...options, maxInstances: 10 }, async ({ companyId, header, body }) => {
    const settings = await readSettings(server.db, companyId);
    if (!matchesSecretHash(header(secretHeader), secretHash(settings))) {
      throw new HttpRefusal(401, `${secretHeader} is wrong`);
    }
    spend(companyId);
    await receive(server, settings, body);
  });
}

export const createEmailWebhook = (server: Server): HttpsFunction =>
  createWebhook(server, {
    maxBytes: 30 * 1024 * 1024,
    memory: '2GiB',
    concurrency: 10,
    secretHeader: 'X-Offhook-Secret',
    secretHash: ({ emailSecretHash }) => emailSecretHash ?? null,
    receive: receiveMail,
  });

export const createMaxWebhook = (server: Server): HttpsFunction =>
  createWebhook(server, {
    maxBytes: 200 * 1024,
    memory: '512MiB',
    concurrency: 80,
    secretHeader: 'X-Max-Bot-Api-Secret',
    secretHash: ({ companyId, max }) => (max ? sha256(webhookSecret(companyId, max.token)) : null),
    receive: receiveUpdate,
  });
