import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { EmailSettings } from '@schemas/channel-settings';
import { all } from '../../core/documents';
import { ChannelError } from '../channel-error';
import type { Reply, Sender } from '../delivery/reply';
import { channelLinks, type MailThread } from '../links';
import { newMessageId, shortenReferences } from './message-ids';
import { maxMailBytes } from './size';
import { withSmtp } from './smtp';

/** Joins the thread of the quoted mail, or else of the customer's latest. */
async function joinThread(
  db: Firestore,
  { link, parentLink }: Reply,
  email: EmailSettings,
): Promise<MailThread> {
  const received = channelLinks(db)
    .where('conversationId', '==', link.conversationId)
    .where('direction', '==', 'in')
    .orderBy('at', 'desc');
  const parent = parentLink?.mail ?? all(await received.limit(1).get())[0]?.mail;
  const topic = parent?.subject.replace(/^(re(\[\d+\])?: *)+/i, '');
  const mail = {
    id: newMessageId(email.address),
    subject: topic ? `Re: ${topic}` : email.senderName,
    references: parent?.id ? shortenReferences([...parent.references, parent.id]) : [],
  };
  // Stored before the send, because an answer or a bounce can overtake its confirmation.
  await channelLinks(db)
    .doc(link.id)
    .update({ mail, providerIds: FieldValue.arrayUnion(mail.id) });
  return mail;
}

export const sendMail: Sender = ({ db, dial }, reply, lease) => {
  const { message, link, settings, readFile } = reply;
  // A retry keeps its Message-ID, so a mailbox that did get the first copy can drop the second.
  let thread = link.mail;

  return async () => {
    const { email } = settings;
    if (!email) throw new ChannelError('not-configured');
    if (link.partsSent) return;

    const attachments = [];
    for (const file of message.attachments) {
      attachments.push({ filename: file.name, content: await readFile(file) });
      const weight = attachments.reduce((sum, { content }) => sum + content.length, 0);
      if (weight > maxMailBytes(email)) throw new ChannelError('too-large');
    }

    thread ??= await joinThread(db, reply, email);
    const { default: MailComposer } = await import('nodemailer/lib/mail-composer');
    const composer = new MailComposer({
      from: { name: email.senderName, address: email.address },
      to: { name: '', address: link.address },
      messageId: thread.id!,
      subject: thread.subject,
      inReplyTo: thread.references.at(-1),
      references: thread.references,
      text: message.quote
        ? `${message.quote.replace(/^/gm, '> ')}\n\n${message.text}`
        : message.text,
      attachments,
      disableFileAccess: true,
      disableUrlAccess: true,
    });
    const raw = await composer.compile().build();
    if (raw.length > maxMailBytes(email)) throw new ChannelError('too-large');
    await withSmtp(dial, email, (send) => lease.handOver(() => send(link.address, raw)));
  };
};
