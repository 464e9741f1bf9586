/** The version of what Offhook stores on the phone. Every value carries it. */
const PHONE_FORMAT = 1;

interface Envelope {
  v: number;
  data: unknown;
}

export function encode(data: unknown): string {
  return JSON.stringify({ v: PHONE_FORMAT, data } satisfies Envelope);
}

/** A later format version is migrated here. Text that it cannot read is a `SyntaxError`. */
export function decode<Value>(text: string | null): Value | null {
  if (text === null) return null;
  const { v, data } = JSON.parse(text) as Envelope;
  if (v !== PHONE_FORMAT) throw new SyntaxError(`Stored format ${v} is newer than this app`);
  return data as Value;
}
