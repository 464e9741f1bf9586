import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Channel } from '@schemas/conversation';
import type { Customer } from '@schemas/customer';
import { customerTokens } from '@schemas/customer-search';
import { FORMAT_VERSION } from '@schemas/document';
import { matchKey } from '@schemas/phone-number';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';

/** A customer without the fields that follow from the others. */
export type CustomerFacts = Omit<
  Customer,
  'conversationIds' | 'phoneKeys' | 'searchTokens' | 'webVisitorId' | 'maxUserId'
>;

export function blankCustomer(id: string, companyId: string): CustomerFacts {
  return { id, companyId, name: '', phones: [], emails: [], claimedEmails: [], conversations: {} };
}

export async function readCustomer(
  db: Firestore,
  tx: Transaction,
  companyId: string,
  id: string,
): Promise<Customer> {
  const customer = one(await tx.get(collection(db, 'customers').doc(id)));
  if (customer?.companyId !== companyId) throw refuse('not-found');
  return customer;
}

export function writeCustomer(db: Firestore, tx: Transaction, customer: CustomerFacts): void {
  const { id, ...facts } = customer;
  const addressOn = (channel: Channel): string | null =>
    Object.values(facts.conversations).find((each) => each.channel === channel)?.address ?? null;
  tx.set(collection(db, 'customers').doc(id), {
    v: FORMAT_VERSION,
    ...facts,
    webVisitorId: addressOn('web'),
    maxUserId: addressOn('max'),
    conversationIds: Object.keys(facts.conversations),
    phoneKeys: facts.phones.flatMap((phone) => matchKey(phone) ?? []),
    searchTokens: customerTokens(customer),
  });
}
