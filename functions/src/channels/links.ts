import type { Firestore } from 'firebase-admin/firestore';
import type { ClientConversation } from '@schemas/conversation';
import { all, collectionOf, type Collection } from '../core/documents';

/** What a reply needs in order to join a mail's thread. */
export interface MailThread {
  id: string | null;
  subject: string;
  references: string[];
}

/** `channelLinks/{messageId}`: a message as its provider knows it. Server only. */
export interface ChannelLink extends Pick<ClientConversation, 'companyId' | 'channel' | 'address'> {
  id: string;
  conversationId: string;
  direction: 'in' | 'out';
  /** MAX takes a long reply, or one with several files, in parts that each get an id. */
  providerIds: string[];
  at: number;
  mail?: MailThread | null;
  /** The latest wording of a message that its customer has edited. */
  edit?: { text: string; editedAt: number };
  /** Of a reply. A new try carries on after these. */
  partsSent?: number;
  /** A customer's files that are still to be fetched, and when to try next. */
  downloads?: { fileId: string; url: string; name: string | null }[];
  downloadAt?: number | null;
}

export function channelLinks(db: Firestore): Collection<ChannelLink> {
  return collectionOf(db, 'channelLinks');
}

export async function findLink(
  db: Firestore,
  companyId: string,
  providerId: string | null | undefined,
): Promise<ChannelLink | null> {
  if (!providerId) return null;
  const found = channelLinks(db)
    .where('companyId', '==', companyId)
    .where('providerIds', 'array-contains', providerId);
  return all(await found.limit(1).get())[0] ?? null;
}
