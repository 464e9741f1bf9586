import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import type { Socket } from 'node:net';
import { HOST } from '../../stack/addresses';
import { SMTP_MEGABYTES, SMTP_PASSWORD } from '../addresses';
import type { Customer, OutsideMessage } from '../outside';
import type { StartStandIn } from '../stand-in';
import { channelWebhooks, postWebhook } from '../webhooks';
import { composeBounce, composeMail } from './compose';

const smtpError = (responseCode: number, message: string): Error =>
  Object.assign(new Error(message), { responseCode });

async function readMail(raw: Buffer): Promise<OutsideMessage> {
  const mail = await PostalMime.parse(raw, { attachmentEncoding: 'base64' });
  return {
    id: mail.messageId ?? '',
    fromCustomer: false,
    subject: mail.subject,
    text: mail.text?.trim() ?? '',
    replyToId: mail.inReplyTo,
    references: mail.references?.split(/\s+/),
    files: mail.attachments.map(({ filename, mimeType, content }) => ({
      name: filename ?? '',
      mimeType,
      base64: content as string,
    })),
  };
}

/** A real SMTP server that demands STARTTLS and a sign-in, whose user name is the company's id. */
export const startMailStandIn: StartStandIn = async ({ ports, onStop }, certificate, threadOf) => {
  const sockets = new Map<number | undefined, Socket>();
  const deliver = (customer: Customer, raw: string | Buffer): Promise<void> =>
    postWebhook(channelWebhooks(ports, customer.companyId).email, raw);

  async function accept(
    raw: Buffer,
    { user, envelope, remotePort }: SMTPServerSession,
  ): Promise<void> {
    const address = envelope.rcptTo[0]!.address;
    const customer: Customer = { companyId: String(user), channel: 'email', address };
    const { messages, faults } = threadOf(customer);
    const fault = faults.shift();
    if (raw.length > SMTP_MEGABYTES * 1e6) throw smtpError(552, 'Message too large');
    if (fault === 'busy') throw smtpError(451, 'Try again later');
    if (fault === 'refuse') throw smtpError(550, 'No such mailbox');
    if (fault === 'bounce') return deliver(customer, composeBounce(customer, raw));
    messages.push(await readMail(raw));
    if (fault === 'hang-up') sockets.get(remotePort)?.destroy();
  }

  const smtp = new SMTPServer({
    ...certificate,
    size: SMTP_MEGABYTES * 1e6,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === SMTP_PASSWORD
        ? done(null, { user: username })
        : done(smtpError(535, 'Wrong user name or password')),
    onData: (stream, session, done) =>
      void buffer(stream)
        .then((raw) => accept(raw, session))
        .then(() => done(), done),
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  smtp.on('error', () => {});
  const server = smtp.listen(ports.smtp, HOST).on('connection', (socket: Socket) => {
    const { remotePort } = socket;
    sockets.set(
      remotePort,
      socket.once('close', () => sockets.delete(remotePort)),
    );
  });
  await once(server, 'listening');
  onStop(() => smtp.close());

  return async (customer, { name, files = [], ...draft }) => {
    const parent = threadOf(customer).messages.find(({ id }) => id === draft.replyToId);
    const message: OutsideMessage = {
      ...draft,
      id: `<${randomUUID()}@post.example>`,
      fromCustomer: true,
      references: parent && [...(parent.references ?? []), parent.id],
      files,
    };
    await deliver(customer, await composeMail(customer, name, message));
    return message;
  };
};
