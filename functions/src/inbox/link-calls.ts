import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { all, collection, one } from '../core/documents';
import { mapLimited } from '../core/map-limited';
import { contactOwners, ownerRef, type Contact } from './contacts';

const PAGE = 400;

/** Gives the id to go on after, or null when the number's calls are all linked. */
function linkPage(db: Firestore, number: Contact, after: string | null): Promise<string | null> {
  const records = collection(db, 'callRecords');
  const calls = records
    .where('companyId', '==', number.companyId)
    .where('numberKey', '==', number.key)
    .orderBy(FieldPath.documentId())
    .limit(PAGE);

  // The owner is read anew for each page, so a slow run cannot undo a later edit.
  return db.runTransaction(async (tx) => {
    const customerId = one(await tx.get(ownerRef(db, number)))?.customerId ?? null;
    const page = all(await (after ? calls.startAfter(after) : calls).get());
    for (const call of page) {
      if (call.customerId !== customerId) tx.update(records.doc(call.id), { customerId });
    }
    return page[PAGE - 1]?.id ?? null;
  });
}

/**
 * Makes everyone's past calls follow the numbers that were put on a card or taken off it.
 * The work is noted in the card's own transaction, so the sweep finishes what a crash leaves.
 */
export async function linkPendingCalls(db: Firestore, companyId?: string): Promise<void> {
  const pending = contactOwners(db).where('callsPending', '==', true);
  const numbers = await (companyId ? pending.where('companyId', '==', companyId) : pending).get();

  await mapLimited(numbers.docs, async (number) => {
    let after: string | null = null;
    do after = await linkPage(db, number.data(), after);
    while (after);

    await db.runTransaction(async (tx) => {
      const { updateTime } = await tx.get(number.ref);
      if (updateTime?.isEqual(number.updateTime)) tx.update(number.ref, { callsPending: false });
    });
  });
}
