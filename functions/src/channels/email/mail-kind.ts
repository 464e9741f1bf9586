import type { Email } from 'postal-mime';

/** A `report` is a mail server's word that is no failure, such as "delayed". */
export type MailKind = 'personal' | 'auto-reply' | 'generated' | 'bounce' | 'report';

/** `reportText` is the mail's text together with its machine-readable parts. */
export function kindOfMail({ headers, from }: Email, reportText: () => string): MailKind {
  const has = (name: string, shape = /^/): boolean =>
    headers.some(({ key, value }) => key === name && shape.test(value));
  const sender = from?.address ?? from?.name ?? '';
  const hasNoReturnPath = has('return-path', /^<\s*>$|mailer-daemon/i);

  if (
    has('content-type', /report-type="?(global-)?delivery-status/i) ||
    has('x-failed-recipients') ||
    /^mailer-daemon(@|$)/i.test(sender) ||
    (hasNoReturnPath && /^postmaster@/i.test(sender))
  ) {
    const actions = reportText().match(/^Action: *\w+/gim) ?? [];
    const failed =
      actions.length > 0
        ? actions.some((action) => /failed/i.test(action))
        : has('x-failed-recipients') || !has('subject', /^warning|\(delay\)|^delayed/i);
    return failed ? 'bounce' : 'report';
  }

  const isAutoReply =
    hasNoReturnPath ||
    has('auto-submitted', /^auto-replied/i) ||
    has('precedence', /^auto_reply$/i) ||
    has('x-autoreply') ||
    has('x-autorespond') ||
    has('content-type', /^multipart\/report/i) ||
    (has('x-auto-response-suppress') && has('subject', /^automatic reply:/i));
  if (isAutoReply) return 'auto-reply';
  const isGenerated = has('auto-submitted', /^(?!no\b)./i) || has('precedence', /^(bulk|junk)$/i);
  return isGenerated ? 'generated' : 'personal';
}
