import { randomUUID } from 'node:crypto';
import MailComposer from 'nodemailer/lib/mail-composer';
import { mailboxOf } from '../addresses';
import type { Customer, OutsideMessage } from '../outside';

/** The MIME that a customer's mail program would send. */
export function composeMail(
  { companyId, address }: Customer,
  name: string,
  { id, subject, text, replyToId, references, files }: OutsideMessage,
): Promise<Buffer> {
  return new MailComposer({
    from: { name, address },
    to: mailboxOf(companyId),
    messageId: id,
    inReplyTo: replyToId,
    references,
    subject,
    text,
    attachments: files.map(({ name: filename, mimeType, base64 }) => ({
      filename,
      contentType: mimeType,
      content: Buffer.from(base64, 'base64'),
    })),
  })
    .compile()
    .build();
}

/** A delivery report (RFC 3464) that returns the headers of a mail. */
export function composeBounce({ companyId, address }: Customer, returned: Buffer): string {
  return [
    'Return-Path: <>',
    'From: Mail Delivery System <mailer-daemon@post.example>',
    `To: ${mailboxOf(companyId)}`,
    'Subject: Undelivered Mail Returned to Sender',
    `Message-ID: <${randomUUID()}@post.example>`,
    'Content-Type: multipart/report; report-type=delivery-status; boundary=report',
    '',
    '--report',
    'Content-Type: message/delivery-status',
    '',
    `Final-Recipient: rfc822; ${address}`,
    'Action: failed',
    'Status: 5.1.1',
    '--report',
    'Content-Type: text/rfc822-headers',
    '',
    returned.toString().split('\r\n\r\n')[0],
    '--report--',
  ].join('\r\n');
}
