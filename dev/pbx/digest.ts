import { createHash } from 'node:crypto';

export type Credentials = Partial<Record<string, string>>;

const md5 = (...parts: (string | undefined)[]): string =>
  createHash('md5').update(parts.join(':')).digest('hex');

export function challenge(realm: string, nonce: string): string {
  return `Digest realm="${realm}", nonce="${nonce}", qop="auth", algorithm=MD5`;
}

export function parseCredentials(authorization: string): Credentials {
  const fields = [...authorization.matchAll(/(\w+)=(?:"([^"]*)"|([^,\s]+))/g)];
  return Object.fromEntries(fields.map(([, name = '', quoted, bare]) => [name, quoted ?? bare]));
}

export function provesPassword(given: Credentials, method: string, password: string): boolean {
  const secret = md5(given.username, given.realm, password);
  const request = md5(method, given.uri);
  return given.response === md5(secret, given.nonce, given.nc, given.cnonce, 'auth', request);
}
