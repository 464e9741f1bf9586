import { createHmac } from 'node:crypto';

const SECRET = 'dev-media-secret';

/** What a link lets its holder do. `detail` is an upload's size or a download's name. */
export interface Permit {
  method: string;
  key: string;
  detail: string;
  expires: string;
  /** `*` allows an upload to an empty key only. It is signed, so the header cannot be left out. */
  ifNoneMatch: string;
}

export function sign({ method, key, detail, expires, ifNoneMatch }: Permit): string {
  const signed = JSON.stringify([method, key, detail, expires, ifNoneMatch]);
  return createHmac('sha256', SECRET).update(signed).digest('base64url');
}
