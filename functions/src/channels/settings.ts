import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { EmailSettings } from '@schemas/channel-settings';
import { FORMAT_VERSION as v } from '@schemas/document';
import { collectionOf, one, type Collection } from '../core/documents';

export interface MaxBot {
  token: string;
  botName: string;
}

/** `channelSettings/{companyId}`. It holds secrets, and no client can read it. */
export interface ChannelSettings {
  id: string;
  companyId: string;
  web?: { origins: string[] } | null;
  /** Signs visitors' tokens. It outlives a disconnection, so that their chats do too. */
  visitorKey?: string;
  max?: MaxBot | null;
  email?: EmailSettings | null;
  emailSecretHash?: string | null;
}

export function channelSettings(db: Firestore): Collection<ChannelSettings> {
  return collectionOf(db, 'channelSettings');
}

export async function readSettings(db: Firestore, companyId: string): Promise<ChannelSettings> {
  return one(await channelSettings(db).doc(companyId).get()) ?? { id: companyId, companyId };
}

export function writeSettings(
  db: Firestore,
  companyId: string,
  changes: Omit<ChannelSettings, 'id' | 'companyId'>,
): WriteBatch {
  const ref = channelSettings(db).doc(companyId);
  return db.batch().set(ref, { v, companyId, ...changes }, { merge: true });
}
