import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { ChannelError } from '../channel-error';
import { endpointUrl, type ChannelParts } from '../parts';
import type { MaxBot } from '../settings';
import { botApi } from './api';

const outcome = z.object({ success: z.boolean(), message: z.string().nullish() });
const subscriptions = z.object({ subscriptions: z.array(z.object({ url: z.string() })) });
const bot = z.object({ first_name: z.string().nullish(), username: z.string().nullish() });

/** Follows from the token, so that two subscriptions made at once cannot disagree about it. */
export function webhookSecret(companyId: string, token: string): string {
  return createHmac('sha256', token).update(companyId).digest('hex');
}

export async function botNameOf(parts: ChannelParts, token: string): Promise<string> {
  const { first_name, username } = await botApi(parts, token)('GET /me', bot);
  return [first_name, username && `@${username}`].filter(Boolean).join(' ');
}

export async function subscribe(
  parts: ChannelParts,
  companyId: string,
  { token }: MaxBot,
): Promise<void> {
  const url = endpointUrl(parts, 'maxWebhook', companyId);
  const secret = webhookSecret(companyId, token);
  const body = { url, secret, update_types: ['message_created', 'message_edited'] };
  const { success, message } = await botApi(parts, token)('POST /subscriptions', outcome, { body });
  if (!success) throw new ChannelError('refused', message ?? '');
}

/** MAX drops a subscription whose webhook has failed for eight hours. */
export async function ensureSubscribed(
  parts: ChannelParts,
  companyId: string,
  max: MaxBot,
): Promise<void> {
  const url = endpointUrl(parts, 'maxWebhook', companyId);
  const current = await botApi(parts, max.token)('GET /subscriptions', subscriptions);
  if (!current.subscriptions.some((one) => one.url === url)) await subscribe(parts, companyId, max);
}

export async function unsubscribe(
  parts: ChannelParts,
  companyId: string,
  { token }: MaxBot,
): Promise<void> {
  const query = { url: endpointUrl(parts, 'maxWebhook', companyId) };
  await botApi(parts, token)('DELETE /subscriptions', outcome, { query });
}
