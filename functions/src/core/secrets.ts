import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

/** Also makes a document id from text that could not be one. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function matchesSecretHash(offered: string | undefined, hash: string | null): boolean {
  return !!offered && !!hash && timingSafeEqual(Buffer.from(sha256(offered)), Buffer.from(hash));
}
