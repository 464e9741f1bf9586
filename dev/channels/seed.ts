import { subscribe } from '../../functions/src/channels/max/subscription';
import { writeSettings } from '../../functions/src/channels/settings';
import { newSecret, sha256 } from '../../functions/src/core/secrets';
import type { SeededCompany } from '../seed/company';
import { NORTHLINE } from '../seed/plans';
import { HOST, urlOf, type Ports } from '../stack/addresses';
import { emulatorServer } from '../stack/emulator-server';
import { botTokenOf, EMAIL_SECRET, mailboxOf, SMTP_MEGABYTES, SMTP_PASSWORD } from './addresses';
import { standInCertificate } from './outside';

export { channelWebhooks } from './webhooks';

/** Connects a company's three channels to the stand-ins. */
export async function seedChannels(ports: Ports, { id }: SeededCompany): Promise<void> {
  const server = emulatorServer(ports);
  const max = { token: botTokenOf(id), botName: `Support @${id}_bot` };
  await writeSettings(server.db, id, {
    web: { origins: [urlOf(ports.site)] },
    visitorKey: newSecret(),
    max,
    email: {
      address: mailboxOf(id),
      senderName: NORTHLINE.name,
      host: HOST,
      port: ports.smtp,
      security: 'starttls',
      username: id,
      password: SMTP_PASSWORD,
      caCertificate: await standInCertificate(ports),
      maxMegabytes: SMTP_MEGABYTES,
    },
    emailSecretHash: sha256(EMAIL_SECRET),
  }).commit();
  await subscribe(server, id, max);
}
