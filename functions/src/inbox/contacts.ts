import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@schemas/document';
import { collectionOf, type Collection, type Stored } from '../core/documents';
import { sha256 } from '../core/secrets';

/** A phone's `matchKey`, or an e-mail address in lower case. */
export interface Contact {
  companyId: string;
  kind: 'phone' | 'email';
  key: string;
}

/**
 * `customerContacts/{hash}`: whose card lists a contact. A transaction that reads it keeps the
 * contact on one card without locking a query. Server only.
 */
interface ContactOwner extends Contact {
  id: string;
  customerId: string | null;
  /** A number has changed hands, and its past calls have yet to follow. */
  callsPending: boolean;
}

export function contactOwners(db: Firestore): Collection<ContactOwner> {
  return collectionOf(db, 'customerContacts');
}

export function ownerRef(
  db: Firestore,
  { companyId, kind, key }: Contact,
): DocumentReference<Stored<ContactOwner>> {
  return contactOwners(db).doc(sha256(JSON.stringify([companyId, kind, key])));
}

export function setOwner(
  db: Firestore,
  tx: Transaction,
  contact: Contact,
  customerId: string | null,
): void {
  const callsPending = contact.kind === 'phone';
  tx.set(ownerRef(db, contact), { v: FORMAT_VERSION, ...contact, customerId, callsPending });
}
