import { webhookSecret } from '../../functions/src/channels/max/subscription';
import type { Webhook } from '../seed/company';
import { functionsUrl, type Ports } from '../stack/addresses';
import { botTokenOf, EMAIL_SECRET } from './addresses';

export function channelWebhooks(ports: Ports, companyId: string): Record<'email' | 'max', Webhook> {
  const url = (name: string): string => `${functionsUrl(ports)}/${name}?company=${companyId}`;
  return {
    email: {
      url: url('emailWebhook'),
      headers: { 'X-Offhook-Secret': EMAIL_SECRET, 'Content-Type': 'message/rfc822' },
    },
    max: {
      url: url('maxWebhook'),
      headers: {
        'X-Max-Bot-Api-Secret': webhookSecret(companyId, botTokenOf(companyId)),
        'Content-Type': 'application/json',
      },
    },
  };
}

export async function postWebhook({ url, headers }: Webhook, body: string | Buffer): Promise<void> {
  const response = await fetch(url, { method: 'POST', headers, body: Buffer.from(body) });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The webhook answered ${response.status}: ${answer}`);
}
