import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type CollectionReference,
  type DocumentReference,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { Collections } from '@schemas/collections';
import { toModel } from '@schemas/document';
import type { Backend } from './backend';
import { RefusalError } from './refusal-error';

export interface Observer<Value> {
  next(value: Value): void;
  /** The listener is dead after this. */
  error(error: RefusalError): void;
}

export function collectionOf({ db }: Backend, name: keyof Collections): CollectionReference {
  return collection(db, name);
}

/** A random id of twenty letters and digits, made without the network. */
export function newId(backend: Backend): string {
  return doc(collectionOf(backend, 'messages')).id;
}

export function toFirestoreRefusal(error: unknown): RefusalError {
  const { code } = error as Partial<FirestoreError>;
  if (code === 'permission-denied') return new RefusalError({ reason: 'forbidden' });
  return new RefusalError({ reason: code === 'unavailable' ? 'offline' : 'unknown' });
}

function rethrow(error: unknown): never {
  throw toFirestoreRefusal(error);
}

function toModels<Model>(snapshot: QuerySnapshot): Model[] {
  return snapshot.docs
    .filter((entry) => !entry.metadata.hasPendingWrites)
    .map((entry) => toModel<Model>(entry.id, entry.data()));
}

export async function fetchAll<Model>(query: Query): Promise<Model[]> {
  return toModels(await getDocsFromServer(query).catch(rethrow));
}

export async function fetchOne<Model>(ref: DocumentReference): Promise<Model | null> {
  const data = (await getDocFromServer(ref).catch(rethrow)).data();
  return data ? toModel<Model>(ref.id, data) : null;
}

/** Reports only what the server confirmed: offline, Firestore's cache claims a list is empty. */
export function watchAll<Model>(query: Query, observer: Observer<Model[]>): () => void {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.next(toModels(snapshot));
    },
    (error) => observer.error(toFirestoreRefusal(error)),
  );
}

export function watchOne<Model>(
  ref: DocumentReference,
  observer: Observer<Model | null>,
): () => void {
  return onSnapshot(
    ref,
    { includeMetadataChanges: true },
    (snapshot) => {
      const data = snapshot.data();
      if (!snapshot.metadata.fromCache) observer.next(data ? toModel<Model>(ref.id, data) : null);
    },
    (error) => observer.error(toFirestoreRefusal(error)),
  );
}
