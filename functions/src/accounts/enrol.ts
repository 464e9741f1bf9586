import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Refusal } from '@schemas/actions/action';
import { FORMAT_VERSION as v } from '@schemas/document';
import type { Credentials } from '@schemas/login';
import { all, one } from '../core/documents';
import { refuse } from '../core/refuse';
import { settleAll } from '../core/settle-all';
import { inCompany, type Directory, type Scope } from './accounts';
import { hasOutlivedRequests } from './lock-out';
import { newPassword } from './passwords';
import { claimAddress, reservations, settleSignIn } from './sign-ins';

export type Outcome = Credentials | Refusal;

export const LOGIN_IN_USE: Refusal = { reason: 'in-use', field: 'login' };

/** Removes an Auth user that did not become an account, and then its reservation. */
async function release(directory: Directory, userId: string, login: string): Promise<void> {
  await settleSignIn(directory, userId);
  const ref = reservations(directory.db).doc(login);
  await directory.db.runTransaction(async (tx) => {
    if (one(await tx.get(ref))?.userId === userId) tx.delete(ref);
  });
}

/**
 * Makes accounts across Auth and Firestore, which share no transaction. Auth users come first,
 * with fresh ids: without a document they open nothing and block nobody. `store` then writes
 * the documents in one transaction, and gets null for each login that is in use.
 */
export async function enrol(
  directory: Directory,
  companyId: string,
  logins: string[],
  store: (scope: Scope, signIns: (Credentials | null)[]) => Promise<Outcome[]>,
): Promise<Outcome[]> {
  const { db, auth } = directory;
  const reserved = reservations(db);
  const wanted = logins.map((login) => ({ id: reserved.doc().id, login, password: newPassword() }));
  const opened = new Set<string>();
  let outcomes: Outcome[] = [];

  try {
    // The latest request takes a reservation over, so one that died blocks no retry.
    const batch = db.batch();
    for (const { id, login } of wanted.toReversed()) {
      batch.set(reserved.doc(login), { v, userId: id, reservedAt: Timestamp.now() });
    }
    await batch.commit();
    await settleAll(
      wanted.map(async ({ id: uid, login, password }) => {
        const create = (email: string): Promise<object> =>
          auth.createUser({ uid, email, password });
        if (await claimAddress(directory, login, create)) opened.add(uid);
      }),
    );

    outcomes = await inCompany(db, { companyId }, async (scope) => {
      const holds = await scope.tx.getAll(...logins.map((login) => reserved.doc(login)));
      const held = new Set(holds.map((hold) => one(hold)?.userId));
      const ready = wanted.map((signIn) =>
        opened.has(signIn.id) && held.has(signIn.id) ? signIn : null,
      );
      const stored = await store(scope, ready);
      for (const outcome of stored) {
        if ('login' in outcome) scope.tx.delete(reserved.doc(outcome.login));
      }
      return stored;
    });
    return outcomes;
  } finally {
    // One at a time: Auth allows few deletions a second.
    for (const { id, login } of wanted.filter((signIn) => !outcomes.includes(signIn))) {
      await release(directory, id, login).catch((error: unknown) =>
        logger.warn('An unused sign-in is left for the sweep', { id, error: String(error) }),
      );
    }
  }
}

export function requireEnrolled([outcome = LOGIN_IN_USE]: Outcome[]): Credentials {
  if ('reason' in outcome) throw refuse(outcome.reason, outcome.field);
  return outcome;
}

/** Clears up after requests that died between Auth and Firestore. */
export async function sweepReservations(directory: Directory): Promise<void> {
  for (const { id, userId, reservedAt } of all(await reservations(directory.db).get())) {
    if (hasOutlivedRequests(reservedAt)) await release(directory, userId, id);
  }
}
