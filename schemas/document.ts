import { z } from 'zod';

/** The version of what Offhook stores in Firestore. Every document carries it as `v`. */
export const FORMAT_VERSION = 1;

/** Safe as a document id and as part of one. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** A time in epoch milliseconds. */
export const timeSchema = z.int().min(0).max(Date.UTC(2200, 0));

type StoredTime<Value, Time> = Value extends number ? Time : Value;

/**
 * A model as Firestore holds it: the id is the document's name, and each top-level field
 * that is called `at` or ends in `At` is a timestamp.
 */
export type StoredAs<Model, Time> = { v: typeof FORMAT_VERSION } & {
  [Key in keyof Model as Exclude<Key, 'id'>]: Key extends 'at' | `${string}At`
    ? StoredTime<Model[Key], Time>
    : Model[Key];
};

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Turns a stored document into its model. A later format version is migrated here. */
export function toModel<Model>(id: string, stored: object): Model {
  const model: Record<string, unknown> = { id };
  for (const [key, value] of Object.entries(stored)) {
    if (key !== 'v') model[key] = isTimestamp(value) ? Math.floor(value.toMillis()) : value;
  }
  return model as Model;
}
