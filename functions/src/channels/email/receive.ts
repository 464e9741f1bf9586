import { cutText } from '@schemas/cut-text';
import { HttpRefusal } from '../../core/http';
import { sha256 } from '../../core/secrets';
import type { Server } from '../../core/server';
import { ingest } from '../ingest';
import { findLink } from '../links';
import type { ChannelSettings } from '../settings';
import { markBounced } from './bounce';
import { customerOf } from './customer-of';
import { parseMail, type Mail } from './parse-mail';
import { maxReplyBytes } from './size';

// A message must fit the 512 KB of a trigger's event.
const LONGEST_MAIL_TEXT = 50_000;
const MAX_FILES = 50;
const MAX_SUBJECT_LENGTH = 500;

function abridged(text: string, length = LONGEST_MAIL_TEXT): string {
  return text.length <= length ? text : `${cutText(text, length)}…`;
}

/** A mail too big for a message shows its start, and comes whole as a file. */
function fitted(
  { text, quotedHistory, files }: Mail,
  raw: Buffer,
): Pick<Mail, 'text' | 'quotedHistory' | 'files'> {
  const fits = (part: string): boolean => part.length <= LONGEST_MAIL_TEXT;
  if (fits(text) && fits(quotedHistory) && files.length <= MAX_FILES)
    return { text, quotedHistory, files };
  const whole = { name: 'whole-mail.eml', mimeType: 'message/rfc822', bytes: raw };
  return {
    text: abridged(text),
    quotedHistory: abridged(quotedHistory),
    files: [...files.slice(0, MAX_FILES), whole],
  };
}

export async function receiveMail(
  server: Server,
  { companyId, email }: ChannelSettings,
  raw: Buffer,
): Promise<void> {
  const mail = await parseMail(raw).catch((error: Error) => {
    throw new HttpRefusal(400, `The mail cannot be read: ${error.message}`);
  });
  const parent = await findLink(server.db, companyId, mail.parentId);
  const ourParent = parent?.direction === 'out' ? parent : null;
  if (mail.kind === 'bounce' && ourParent) await markBounced(server, ourParent, mail);
  if (mail.kind === 'bounce' || mail.kind === 'report') return;

  if (!mail.from) throw new HttpRefusal(400, 'The mail has no From address');
  const customer = customerOf(mail.from, mail.replyTo, email?.address);
  if (!customer) return;
  // Our mail had one recipient, so whoever answers it reads that mailbox, under any address.
  const address = ourParent?.address ?? customer.address;
  const isFromForm = customer.address !== mail.from?.address;
  const subject = abridged(mail.subject, MAX_SUBJECT_LENGTH);

  await ingest(server, {
    ...fitted(mail, raw),
    from: { companyId, channel: 'email', address },
    key: sha256(mail.key).slice(0, 32),
    name: customer.name,
    providerId: mail.messageId,
    replyToId: parent?.id,
    writtenAt: mail.writtenAt,
    automatic: mail.kind === 'auto-reply' || (mail.kind === 'generated' && !isFromForm),
    mail: { id: mail.messageId, subject, references: mail.references },
    maxReplyBytes: email ? maxReplyBytes(email) : undefined,
  });
}
