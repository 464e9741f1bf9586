import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { FORMAT_VERSION as v } from '@schemas/document';
import { eraseChatData } from '../chat';
import { all, collection, collectionOf, one, type Collection } from '../core/documents';
import { mapLimited } from '../core/map-limited';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { settleConversationsOf } from '../inbox';
import { inCompany, type Scope } from './accounts';
import { dropLockedOutDevices, hasOutlivedRequests } from './lock-out';
import { settleSignIn } from './sign-ins';

/** `accountFollowUps/{userId}`: the account has changed, and the rest may not have followed. */
interface FollowUp {
  id: string;
  companyId: string;
  queuedAt: number;
}

const followUps = (db: Firestore): Collection<FollowUp> => collectionOf(db, 'accountFollowUps');

/** Brings Auth, phones, conversations and chats in line with the account. False if a part failed. */
async function followUp(server: Server, person: Omit<FollowUp, 'queuedAt'>): Promise<boolean> {
  try {
    const { exists } = await collection(server.db, 'users').doc(person.id).get();
    await settleAll([
      settleSignIn(server, person.id),
      dropLockedOutDevices(server.db, person.id),
      settleConversationsOf(server, person),
      ...(exists ? [] : [eraseChatData(server, person)]),
    ]);
    return true;
  } catch (error) {
    logger.error('A change of an account is unfinished', { id: person.id, error: String(error) });
    return false;
  }
}

/**
 * Changes accounts in one transaction, which returns the ids of those that need following up.
 * That duty is stored with the change, so the sweep finishes whatever this request cannot.
 */
export async function changeAccounts(
  server: Server,
  { companyId }: Pick<Scope, 'companyId'>,
  change: (scope: Scope) => Promise<string[]>,
): Promise<{ finished: boolean }> {
  const changed = await inCompany(server.db, { companyId }, async (scope) => {
    const ids = await change(scope);
    const duty = { v, companyId, queuedAt: Timestamp.now() } as const;
    for (const id of ids) scope.tx.set(followUps(server.db).doc(id), duty);
    return ids;
  });

  let finished = true;
  await mapLimited(changed, async (id) => {
    if (!(await followUp(server, { id, companyId }))) finished = false;
  });
  return { finished };
}

/** A duty stays for a while after it succeeds: a request admitted before the change may still write. */
export async function sweepFollowUps(server: Server): Promise<void> {
  const { db } = server;
  await mapLimited(all(await followUps(db).get()), async (duty) => {
    const last = hasOutlivedRequests(duty.queuedAt);
    if (!(await followUp(server, duty)) || !last) return;
    const ref = followUps(db).doc(duty.id);
    await db.runTransaction(async (tx) => {
      if (one(await tx.get(ref))?.queuedAt === duty.queuedAt) tx.delete(ref);
    });
  });
}
