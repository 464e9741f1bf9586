import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { LoggedCall } from '@schemas/call-record';
import { FORMAT_VERSION } from '@schemas/document';
import { digitsOf, matchKey } from '@schemas/phone-number';
import { all, collection, collectionOf, one, type Collection } from '../core/documents';
import { sha256 } from '../core/secrets';
import { NO_LEG_FACTS, NO_SHARED_FACTS, type LegFacts, type SharedFacts } from './facts';
import { mergeCall } from './merge';

/** Facts are kept for late reports, then Firestore's TTL removes them. Records stay. */
const FACTS_KEPT_MS = 30 * 24 * 3600_000;

interface CallName {
  companyId: string;
  callId: string;
}
type LegName = CallName & { userId: string };
type Expiring = { companyId: string; expiresAt: number };

const legsIn = (
  db: Firestore,
): Collection<LegFacts & Expiring & { userId: string; callKey: string }> =>
  collectionOf(db, 'callLegs');
const callsIn = (db: Firestore): Collection<SharedFacts & Expiring> => collectionOf(db, 'pbxCalls');

const keyOf = ({ companyId, callId }: CallName): string => sha256(`${companyId}/${callId}`);
const expiry = (): Timestamp => Timestamp.fromMillis(Date.now() + FACTS_KEPT_MS);
const toStamp = (at: number | null): Timestamp | null =>
  at === null ? null : Timestamp.fromMillis(at);

/** A linked call is readable by the whole company, so one with a colleague gets no key to link by. */
async function findNumberKey(
  db: Firestore,
  companyId: string,
  number: string,
): Promise<string | null> {
  const key = matchKey(number);
  if (!key) return null;
  const colleagues = collection(db, 'users')
    .where('companyId', '==', companyId)
    .where('extension', '==', digitsOf(number));
  return (await colleagues.limit(1).get()).empty ? key : null;
}

async function findCustomerId(
  db: Firestore,
  tx: Transaction,
  companyId: string,
  numberKey: string | null,
): Promise<string | null> {
  if (!numberKey) return null;
  const owners = collection(db, 'customers')
    .where('companyId', '==', companyId)
    .where('phoneKeys', 'array-contains', numberKey);
  return (await tx.get(owners.limit(1))).docs[0]?.id ?? null;
}

/** The one writer of call records: adds a fact, and makes the record follow from all of them. */
export function settleLeg(
  db: Firestore,
  name: LegName,
  add: (facts: LegFacts) => LegFacts,
): Promise<{ row: LoggedCall | null; shared: SharedFacts }> {
  const { companyId, userId, callId } = name;
  const callKey = keyOf(name);
  const id = sha256(`${callKey}/${userId}`);
  const [legRef, recordRef] = [legsIn(db).doc(id), collection(db, 'callRecords').doc(id)];
  const owner = { v: FORMAT_VERSION, companyId, userId } as const;

  return db.runTransaction(async (tx) => {
    const [leg, call, record] = await Promise.all([
      tx.get(legRef).then(one),
      tx.get(callsIn(db).doc(callKey)).then(one),
      tx.get(recordRef).then(one),
    ]);
    const shared = call ?? NO_SHARED_FACTS;
    // A record that has outlived its facts is final.
    if (record && !leg) return { row: record, shared };

    const { reports, pbx } = add(leg ?? NO_LEG_FACTS);
    const row = mergeCall(callId, { reports, pbx }, shared);
    if (row) {
      // Decided once: the extension may have changed hands by the time of a late report.
      const numberKey =
        record?.remoteNumber === row.remoteNumber
          ? record.numberKey
          : await findNumberKey(db, companyId, row.remoteNumber);
      const customerId = await findCustomerId(db, tx, companyId, numberKey);
      const startedAt = Timestamp.fromMillis(row.startedAt);
      tx.set(recordRef, { ...owner, ...row, startedAt, numberKey, customerId });
    } else if (record) {
      tx.delete(recordRef);
    }
    tx.set(legRef, { ...owner, callKey, reports, pbx, expiresAt: expiry() });
    return { row, shared };
  });
}

export function updateShared(
  db: Firestore,
  name: CallName,
  add: (facts: SharedFacts) => SharedFacts,
): Promise<void> {
  const ref = callsIn(db).doc(keyOf(name));
  return db.runTransaction(async (tx) => {
    const { answeredAt, endedAt } = add(one(await tx.get(ref)) ?? NO_SHARED_FACTS);
    tx.set(ref, {
      v: FORMAT_VERSION,
      companyId: name.companyId,
      answeredAt: toStamp(answeredAt),
      endedAt: toStamp(endedAt),
      expiresAt: expiry(),
    });
  });
}

/** The employees known to have a part in a call. */
export async function usersOf(db: Firestore, name: CallName): Promise<string[]> {
  const legs = all(await legsIn(db).where('callKey', '==', keyOf(name)).get());
  return legs.map((leg) => leg.userId);
}
