import type {
  DocumentReference,
  Firestore,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { FORMAT_VERSION as v } from '@schemas/document';
import { TakenValues, uniqueEntries, type UniqueValues } from '@schemas/employee';
import { collectionOf, one, type Stored } from '../core/documents';
import { sha256 } from '../core/secrets';
import type { Scope } from './accounts';

/** `heldValues/{hash}`: whose a login, an extension or a SIP user is. Its id makes it unique. */
interface HeldValue {
  id: string;
  companyId: string;
  holderId: string;
}

function refOf(
  db: Firestore,
  companyId: string,
  entry: string[],
): DocumentReference<Stored<HeldValue>> {
  return collectionOf<HeldValue>(db, 'heldValues').doc(sha256([companyId, ...entry].join(' ')));
}

/** Every write that makes, changes or removes an account must call this. */
export function holdValues(
  db: Firestore,
  write: Transaction | WriteBatch,
  { id: holderId, companyId }: { id: string; companyId: string },
  held: UniqueValues,
  heldBefore: UniqueValues = {},
): void {
  for (const [field, value] of uniqueEntries(heldBefore)) {
    if (held[field] !== value) write.delete(refOf(db, companyId, [field, value]));
  }
  for (const entry of uniqueEntries(held)) {
    (write as WriteBatch).set(refOf(db, companyId, entry), { v, companyId, holderId });
  }
}

/** Each of the values that is in use, with the id of its holder. */
export async function holdersOf(
  { db, tx, companyId }: Scope,
  values: UniqueValues[],
): Promise<(UniqueValues & { id: string })[]> {
  const entries = values.flatMap(uniqueEntries);
  if (entries.length === 0) return [];
  const found = await tx.getAll(...entries.map((entry) => refOf(db, companyId, entry)));
  return entries.flatMap(([field, value], index) => {
    const id = one(found[index]!)?.holderId;
    return id ? { id, [field]: value } : [];
  });
}

export async function takenAmong(
  scope: Scope,
  wanted: UniqueValues[],
  exceptId?: string,
): Promise<TakenValues> {
  return new TakenValues((await holdersOf(scope, wanted)).filter(({ id }) => id !== exceptId));
}
