import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { loginToEmail } from '@schemas/login';
import { collectionOf, one, type Collection } from '../core/documents';
import { findAccount, type Directory } from './accounts';

const MAX_EVICTIONS = 20;

/** `loginReservations/{login}`: the only Auth user that may yet become this login's account. */
interface Reservation {
  id: string;
  userId: string;
  reservedAt: number;
}

export const reservations = (db: Firestore): Collection<Reservation> =>
  collectionOf(db, 'loginReservations');

function nullOn(code: string): (error: unknown) => null {
  return (error) => {
    if (error instanceof FirebaseAuthError && error.code === `auth/${code}`) return null;
    throw error;
  };
}
const nullIfMissing = nullOn('user-not-found');

/** Takes a login's address from an Auth user with no right to it. False if it has one. */
async function evictHolder({ db, auth }: Directory, login: string): Promise<boolean> {
  const holder = await auth.getUserByEmail(loginToEmail(login)).catch(nullIfMissing);
  if (!holder) return true;
  // In this order: a reservation turns into an account, never the other way round.
  const reservation = one(await reservations(db).doc(login).get());
  const account = await findAccount(db, holder.uid);
  if (reservation?.userId === holder.uid || account?.login === login) return false;

  // A colleague who put this address on their own Auth user loses the address, not the account.
  if (account) await auth.updateUser(holder.uid, { email: `${holder.uid}@offhook.invalid` });
  else await auth.deleteUser(holder.uid).catch(nullIfMissing);
  return true;
}

/** Runs an Auth write that needs a login's address. False if the login is rightly taken. */
export async function claimAddress(
  directory: Directory,
  login: string,
  write: (email: string) => Promise<object>,
): Promise<boolean> {
  for (let evictions = 0; evictions < MAX_EVICTIONS; evictions++) {
    if (await write(loginToEmail(login)).catch(nullOn('email-already-exists'))) return true;
    if (!(await evictHolder(directory, login))) break;
  }
  return false;
}

/** Makes Auth agree with the stored account, or with its absence. Repeatable. */
export async function settleSignIn(
  directory: Directory,
  uid: string,
  password?: string,
): Promise<void> {
  const { db, auth } = directory;
  const account = await findAccount(db, uid);
  const present = await auth.getUser(uid).catch(nullIfMissing);
  if (!account) {
    if (present) await auth.deleteUser(uid).catch(nullIfMissing);
    return;
  }

  const disabled = !account.active;
  const agrees = present?.email === loginToEmail(account.login) && present.disabled === disabled;
  if (agrees && !password) return;
  if (present && disabled) await auth.revokeRefreshTokens(uid);
  // Auth lets people delete their own user, which must not cost them the account.
  const settled = await claimAddress(directory, account.login, (email) =>
    present
      ? auth.updateUser(uid, { email, disabled, password })
      : auth.createUser({ uid, email, disabled, password }),
  );
  if (!settled) throw new Error(`Another request holds the login of ${uid}`);
}
