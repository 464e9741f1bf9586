import { createHash } from 'node:crypto';
import type { Address, Attachment } from 'postal-mime';
import { mailboxSchema } from '@schemas/mailbox';
import { fileName, type FileContent } from '../files/file-content';
import { textOfHtml } from './html-text';
import { kindOfMail, type MailKind } from './mail-kind';
import { messageIdsIn, ownMessageIdsIn, shortenReferences } from './message-ids';
import { splitQuotedHistory } from './quoted-history';

export interface Mailbox {
  name: string;
  address: string;
}

export interface Mail {
  kind: MailKind;
  from: Mailbox | null;
  replyTo: Mailbox | null;
  subject: string;
  text: string;
  quotedHistory: string;
  files: FileContent[];
  writtenAt: number | undefined;
  messageId: string | null;
  /** Equal for two deliveries of one mail, with a Message-ID or without. */
  key: string;
  /** The mail that this one answers or, for a bounce, returns. */
  parentId: string | null;
  references: string[];
}

function mailboxOf(address: Address | undefined): Mailbox | null {
  const first = address?.group?.[0] ?? address;
  const parsed = mailboxSchema.safeParse(first?.address);
  return parsed.success ? { name: first!.name.trim(), address: parsed.data } : null;
}

function fileOf({ filename, mimeType, content }: Attachment): FileContent {
  const bytes = Buffer.from(content as ArrayBuffer);
  return { name: fileName(filename, mimeType), mimeType, bytes };
}

/** Reads raw MIME. Whatever the mail was written in, what comes out is plain text. */
export async function parseMail(raw: Buffer): Promise<Mail> {
  const { default: PostalMime } = await import('postal-mime');
  const email = await PostalMime.parse(raw, { forceRfc822Attachments: true });
  const body = email.text?.trim() || (email.html ? await textOfHtml(email.html) : '');
  const files = email.attachments.map(fileOf);

  const reportParts = files.filter(({ mimeType }) => /^message\/|rfc822/.test(mimeType));
  const reportText = (): string => [body, ...reportParts.map(({ bytes }) => bytes)].join('\n');
  const kind = kindOfMail(email, reportText);
  const fromServer = kind === 'bounce' || kind === 'report';

  const [messageId = null] = messageIdsIn(email.messageId);
  const [inReplyTo] = messageIdsIn(email.inReplyTo);
  const references = messageIdsIn(email.references ?? inReplyTo);
  const [returnedId] = fromServer ? ownMessageIdsIn(reportText()) : [];

  // Each delivery adds its own Received header, so only what the sender wrote is hashed.
  const contentHash = (): string =>
    files
      .reduce((hash, { bytes }) => hash.update(bytes), createHash('sha256'))
      .update(JSON.stringify([email.date, email.subject, body]))
      .digest('hex');

  return {
    kind,
    from: mailboxOf(email.from),
    replyTo: mailboxOf(email.replyTo?.[0]),
    subject: email.subject?.replace(/\s+/g, ' ').trim() ?? '',
    ...splitQuotedHistory(body),
    files: fromServer ? [] : files,
    writtenAt: Date.parse(email.date ?? '') || undefined,
    messageId,
    key: messageId ?? contentHash(),
    parentId: returnedId ?? inReplyTo ?? references.at(-1) ?? null,
    references: shortenReferences(references),
  };
}
