import type { ChannelProblem } from '@schemas/actions/channels';
import type { Channel } from '@schemas/conversation';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { ChannelError, problemOf } from './channel-error';
import { withSmtp } from './email/smtp';
import { noteProblem } from './health';
import { subscribe } from './max/subscription';
import { dialHttp } from './net/dial-http';
import { endpointUrl } from './parts';
import { readSettings, type ChannelSettings } from './settings';

async function findScript(server: Server, companyId: string, origin: string): Promise<void> {
  const { body } = await dialHttp(server.dial, {
    url: origin,
    maxBytes: 5_000_000,
    timeoutMs: 15_000,
  });
  const url = endpointUrl(server, 'webChat', companyId);
  const isThere = [...'"\' >'].some((attributeEnd) => body.includes(url + attributeEnd));
  if (!isThere) throw new ChannelError('script-missing', origin);
}

async function check(
  server: Server,
  channel: Channel,
  { companyId, web, max, email }: ChannelSettings,
): Promise<void> {
  if (channel === 'web' && web)
    return settleAll(web.origins.map((origin) => findScript(server, companyId, origin)));
  if (channel === 'max' && max) return subscribe(server, companyId, max);
  if (channel === 'email' && email) return withSmtp(server.dial, email);
  throw new ChannelError('not-configured');
}

/** "Test connection". It writes to no customer, and its result becomes the channel's last error. */
export async function testChannel(
  server: Server,
  companyId: string,
  channel: Channel,
): Promise<ChannelProblem | null> {
  const settings = await readSettings(server.db, companyId);
  const problem = await check(server, channel, settings).then(() => null, problemOf);
  await noteProblem(server.db, { companyId, channel }, problem);
  return problem;
}
