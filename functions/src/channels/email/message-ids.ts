import { randomBytes } from 'node:crypto';
import { domainOf } from './ascii-domain';

/** Firestore matches 30 values in one query. */
const KEPT_IDS = 20;

export function newMessageId(ownAddress: string): string {
  return `<${randomBytes(16).toString('hex')}.offhook@${domainOf(ownAddress)}>`;
}

/** The ids that `newMessageId` made, wherever a bounce repeats them. */
export function ownMessageIdsIn(text: string): string[] {
  return text.match(/(?<=^Message-ID:\s{0,8})<[0-9a-f]{32}\.offhook@[\w.-]{1,253}>/gim) ?? [];
}

/** The well-formed ids in a header. Only these are ever written into a header again. */
export function messageIdsIn(header = ''): string[] {
  const bracketed = header.includes('<') ? header : `<${header.trim()}>`;
  return bracketed.match(/<[!-;=?-~]{1,500}>/g) ?? [];
}

/** A long thread keeps its first id and its latest ones, as mail programs do. */
export function shortenReferences(ids: string[]): string[] {
  const [first, ...rest] = new Set(ids);
  return first ? [first, ...rest.slice(1 - KEPT_IDS)] : [];
}
