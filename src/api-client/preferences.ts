import { doc, runTransaction } from 'firebase/firestore';
import type { Preferences } from '@schemas/device';
import { FORMAT_VERSION } from '@schemas/document';
import type { Backend } from './backend';
import { collectionOf, toFirestoreRefusal, watchOne, type Observer } from './documents';

export function watchPreferences(
  backend: Backend,
  userId: string,
  observer: Observer<Preferences | null>,
): () => void {
  return watchOne(doc(collectionOf(backend, 'preferences'), userId), observer);
}

/** A transaction fails when offline, where a plain write would wait unseen. */
export async function savePreferences(
  backend: Backend,
  { id, ...chosen }: Preferences,
): Promise<void> {
  const ref = doc(collectionOf(backend, 'preferences'), id);
  const stored = { ...chosen, v: FORMAT_VERSION };
  try {
    await runTransaction(backend.db, (tx) => Promise.resolve(tx.set(ref, stored)), {
      maxAttempts: 1,
    });
  } catch (error) {
    throw toFirestoreRefusal(error);
  }
}
