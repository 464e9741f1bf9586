import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  QuerySnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import type { Collections } from '@schemas/collections';
import { toModel, type StoredAs } from '@schemas/document';

declare const model: unique symbol;

/** A stored document. The symbol is never set: it lets `one` and `all` infer the model. */
export type Stored<Model> = StoredAs<Model, Timestamp> & { [model]?: () => Model };
export type Collection<Model> = CollectionReference<Stored<Model>, StoredAs<Model, Timestamp>>;

/** A typed collection that only one area of the server knows. */
export function collectionOf<Model>(db: Firestore, name: string): Collection<Model> {
  return db.collection(name) as unknown as Collection<Model>;
}

export function collection<Name extends keyof Collections>(
  db: Firestore,
  name: Name,
): Collection<Collections[Name]> {
  return collectionOf(db, name);
}

export function one<Model>(
  snapshot: Pick<DocumentSnapshot<{ [model]?: () => Model }>, 'id' | 'data'>,
): Model | null {
  const data = snapshot.data();
  return data ? toModel<Model>(snapshot.id, data) : null;
}

export function all<Model>(snapshot: {
  docs: Pick<QuerySnapshot<{ [model]?: () => Model }>['docs'][number], 'id' | 'data'>[];
}): Model[] {
  return snapshot.docs.map((doc) => toModel<Model>(doc.id, doc.data()));
}
