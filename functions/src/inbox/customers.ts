import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { ClientConversation } from '@schemas/conversation';
import { emailSchema, MAX_CONVERSATIONS, type CustomerCard } from '@schemas/customer';
import { matchKey } from '@schemas/phone-number';
import { all, collection, one } from '../core/documents';
import { refuse } from '../core/refuse';
import { applyEdit, contactsOf, tidyCard } from './card-changes';
import { ownerRef, setOwner, type Contact } from './contacts';
import { blankCustomer, readCustomer, writeCustomer, type CustomerFacts } from './customer-record';
import { linkPendingCalls } from './link-calls';
import { conversationIdOf } from './thread';

function onlyOn(card: CustomerFacts, other: CustomerFacts): Contact[] {
  const others = [...contactsOf(other.companyId, other).values()].map(({ key }) => key);
  return [...contactsOf(card.companyId, card).values()].filter(({ key }) => !others.includes(key));
}

/** Writes a card together with everything that mirrors it. */
function replaceCard(
  db: Firestore,
  tx: Transaction,
  old: CustomerFacts,
  next: CustomerFacts,
): void {
  const conversationIds = Object.keys(next.conversations);
  const grew = conversationIds.length > Object.keys(old.conversations).length;
  if (grew && conversationIds.length > MAX_CONVERSATIONS) throw refuse('card-full');

  const unconfirmed = next.claimedEmails.filter((email) => !next.emails.includes(email));
  writeCustomer(db, tx, { ...next, claimedEmails: [...new Set(unconfirmed)] });
  for (const contact of onlyOn(old, next)) setOwner(db, tx, contact, null);
  for (const contact of onlyOn(next, old)) setOwner(db, tx, contact, next.id);
  for (const id of conversationIds) {
    const ref = collection(db, 'clientConversations').doc(id);
    tx.update(ref, { customerId: next.id, customerName: next.name });
  }
}

/** Refuses a contact that another card lists. An address brings its conversation, if it has one. */
async function admitContact(
  db: Firestore,
  tx: Transaction,
  contact: Contact,
  form: CustomerCard,
): Promise<ClientConversation | null> {
  const { companyId, kind, key } = contact;
  if (one(await tx.get(ownerRef(db, contact)))?.customerId) {
    const field = [...contactsOf(companyId, form)].find(([, typed]) => typed.key === key)?.[0];
    throw refuse(`${kind}-on-another-card`, field);
  }
  if (kind === 'phone') return null;
  const id = conversationIdOf({ companyId, channel: 'email', address: key });
  return one(await tx.get(collection(db, 'clientConversations').doc(id)));
}

/** A card shows its number's calls to the whole company, so it may not list a colleague's. */
async function refuseExtensions(
  db: Firestore,
  companyId: string,
  phones: string[],
  known: string[],
): Promise<void> {
  const newKeys = phones.map((phone) => !known.includes(phone) && matchKey(phone));
  if (!newKeys.some(Boolean)) return;
  const staff = all(await collection(db, 'users').where('companyId', '==', companyId).get());
  const index = newKeys.findIndex((key) =>
    staff.some(({ extension }) => matchKey(extension) === key),
  );
  if (index >= 0) throw refuse('phone-is-extension', `phones.${index}`);
}

/** Saves a form over a customer's card, or over a blank one if `edited` is null. Gives the id. */
export async function saveCustomer(
  db: Firestore,
  companyId: string,
  form: CustomerCard,
  edited: { customerId: string; before: CustomerCard } | null,
): Promise<string> {
  const customers = collection(db, 'customers');
  const id = edited?.customerId ?? customers.doc().id;
  // Only a visitor who never gave a name may stay without one.
  if (form.name === '' && edited?.before.name !== '') throw refuse('invalid', 'name');
  const address = emailSchema(edited?.before.emails);
  const slip = form.emails.findIndex((typed) => !address.safeParse(typed).success);
  if (slip >= 0) throw refuse('invalid', `emails.${slip}`);
  await refuseExtensions(db, companyId, form.phones, edited?.before.phones ?? []);

  await db.runTransaction(async (tx) => {
    const old = edited ? await readCustomer(db, tx, companyId, id) : blankCustomer(id, companyId);
    const conversations = { ...old.conversations };
    const next = { ...old, ...applyEdit(old, edited?.before ?? old, form), conversations };
    const brought: ClientConversation[] = [];
    for (const contact of onlyOn(next, old)) {
      const conversation = await admitContact(db, tx, contact, form);
      if (conversation && conversation.customerId !== id) brought.push(conversation);
    }
    for (const { id: broughtId, customerId, channel, address, assigneeId } of brought) {
      conversations[broughtId] = { channel, address, assigneeId };
      tx.update(customers.doc(customerId), {
        [`conversations.${broughtId}`]: FieldValue.delete(),
        conversationIds: FieldValue.arrayRemove(broughtId),
      });
    }
    replaceCard(db, tx, old, next);
  });
  await linkPendingCalls(db, companyId);
  return id;
}

/** Moves everything of a duplicate onto a card. Each conversation keeps its assignee and viewers. */
export async function mergeCustomers(
  db: Firestore,
  companyId: string,
  customerId: string,
  duplicateId: string,
): Promise<void> {
  if (customerId === duplicateId) throw refuse('invalid', 'duplicateId');
  await db.runTransaction(async (tx) => {
    const kept = await readCustomer(db, tx, companyId, customerId);
    const duplicate = await readCustomer(db, tx, companyId, duplicateId);
    // An address stands in for the name of a sender who gave none.
    const hasName = kept.name !== '' && !kept.emails.includes(kept.name);
    replaceCard(db, tx, kept, {
      ...kept,
      ...tidyCard({
        name: hasName ? kept.name : duplicate.name || kept.name,
        phones: [...kept.phones, ...duplicate.phones],
        emails: [...kept.emails, ...duplicate.emails],
      }),
      claimedEmails: [...kept.claimedEmails, ...duplicate.claimedEmails],
      conversations: { ...kept.conversations, ...duplicate.conversations },
    });
    tx.delete(collection(db, 'customers').doc(duplicateId));
  });
  await linkPendingCalls(db, companyId);
}
