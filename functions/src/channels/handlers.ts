import type { channelActions } from '@schemas/actions/channels';
import type { AuditEvent } from '@schemas/audit';
import type { EmailSettings } from '@schemas/channel-settings';
import type { Admin } from '@schemas/company';
import type { Channel } from '@schemas/conversation';
import { audit } from '../accounts/audit';
import { checkCertificates } from '../core/certificates';
import { refuse } from '../core/refuse';
import { newSecret, sha256 } from '../core/secrets';
import type { Handlers } from '../core/serve-actions';
import type { Server } from '../core/server';
import { problemOf } from './channel-error';
import { testChannel } from './check';
import { healthOf, noteProblem } from './health';
import { botNameOf, unsubscribe } from './max/subscription';
import { endpointUrl } from './parts';
import { readSettings, writeSettings, type MaxBot } from './settings';

async function save(
  { db }: Server,
  admin: Admin,
  channel: Channel,
  changes: Parameters<typeof writeSettings>[2],
  event: AuditEvent = 'channel.changed',
): Promise<void> {
  const batch = writeSettings(db, admin.companyId, changes);
  audit(db, batch, admin, event, { fields: [channel] });
  await batch.commit();
}

function withoutPassword({ password, ...open }: EmailSettings): Omit<EmailSettings, 'password'> {
  return open;
}

/** A bot whose token is revoked cannot be told. Its calls are refused, and MAX then gives up. */
async function release(server: Server, companyId: string, bot?: MaxBot | null): Promise<void> {
  if (bot) await unsubscribe(server, companyId, bot).catch(() => {});
}

export const channelHandlers: Handlers<typeof channelActions, Admin> = {
  async 'channels.overview'(server, { companyId }) {
    const health = (channel: Channel): ReturnType<typeof healthOf> =>
      healthOf(server.db, { companyId, channel });
    const [settings, web, max, email] = await Promise.all([
      readSettings(server.db, companyId),
      health('web'),
      health('max'),
      health('email'),
    ]);
    return {
      web: settings.web ?? null,
      max: settings.max ? { botName: settings.max.botName } : null,
      email: settings.email ? withoutPassword(settings.email) : null,
      webChatUrl: endpointUrl(server, 'webChat', companyId),
      emailWebhook: {
        url: endpointUrl(server, 'emailWebhook', companyId),
        hasSecret: !!settings.emailSecretHash,
      },
      storesFiles: server.media !== null,
      health: { web, max, email },
    };
  },

  async 'channels.saveWeb'(server, admin, web) {
    const { visitorKey = newSecret() } = await readSettings(server.db, admin.companyId);
    await save(server, admin, 'web', { web, visitorKey });
  },

  async 'channels.saveMax'(server, admin, { token }) {
    const { companyId } = admin;
    const botName = await botNameOf(server, token).catch((error: unknown) => {
      const { kind } = problemOf(error);
      if (kind === 'credentials') throw refuse('max-token', 'token');
      throw refuse(kind === 'certificate' ? 'max-certificate' : 'max-unreachable');
    });
    const { max: before } = await readSettings(server.db, companyId);

    await save(server, admin, 'max', { max: { token, botName } });
    if (before?.token !== token) await release(server, companyId, before);
    return testChannel(server, companyId, 'max');
  },

  async 'channels.saveEmail'(server, admin, email) {
    if (email.caCertificate) checkCertificates(email.caCertificate);
    const { email: before } = await readSettings(server.db, admin.companyId);
    // The stored password goes to no other server, or it could be read off there.
    const isSameAccount = before?.host === email.host && before.username === email.username;
    const password = email.password || (isSameAccount ? before.password : '');
    if (!password) throw refuse('required', 'password');
    await save(server, admin, 'email', { email: { ...email, password } });
  },

  async 'channels.newEmailSecret'(server, admin) {
    const secret = newSecret();
    await save(server, admin, 'email', { emailSecretHash: sha256(secret) }, 'channel.secretIssued');
    return secret;
  },

  'channels.test': (server, { companyId }, { channel }) => testChannel(server, companyId, channel),

  async 'channels.disconnect'(server, admin, { channel }) {
    const { companyId } = admin;
    const { max } = await readSettings(server.db, companyId);
    const changes = { [channel]: null, ...(channel === 'email' && { emailSecretHash: null }) };
    await save(server, admin, channel, changes, 'channel.disconnected');
    await noteProblem(server.db, { companyId, channel }, null);
    if (channel === 'max') await release(server, companyId, max);
  },
};
