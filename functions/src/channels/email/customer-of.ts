import { domainOf, withAsciiDomain } from './ascii-domain';
import type { Mailbox } from './parse-mail';

const NO_REPLY = /^(no|do[-_.]?not)[-_.]?reply/;

/**
 * Who wrote, or null for our own mail. A website's form writes from an address that nobody reads,
 * and names the person in Reply-To. They may share our domain: it can be a public mail service's.
 */
export function customerOf(
  from: Mailbox,
  replyTo: Mailbox | null,
  ownAddress: string | undefined,
): Mailbox | null {
  const isOurs = ({ address }: Mailbox): boolean =>
    !!ownAddress && withAsciiDomain(address) === withAsciiDomain(ownAddress);
  const isInside =
    !!ownAddress && `.${domainOf(from.address)}`.endsWith(`.${domainOf(ownAddress)}`);
  const isRelay = isInside || NO_REPLY.test(from.address);
  const customer = isRelay && replyTo && !isOurs(replyTo) ? replyTo : from;
  return isOurs(customer) ? null : customer;
}
