import { createHmac, randomBytes } from 'node:crypto';
import { matchesSecretHash, sha256 } from '../../core/secrets';

function tokenOf(key: string, visitorId: string): string {
  return `${visitorId}.${createHmac('sha256', key).update(visitorId).digest('base64url')}`;
}

/** Signed, so that nothing is stored for a visitor who never writes. */
export function newVisitorToken(key: string): string {
  return tokenOf(key, randomBytes(16).toString('hex'));
}

export function visitorOfToken(key: string, token: string): string | null {
  const [visitorId = ''] = token.split('.');
  return matchesSecretHash(token, sha256(tokenOf(key, visitorId))) ? visitorId : null;
}
