import type { CallableRequest } from 'firebase-functions/https';
import type { Admin } from '@schemas/company';
import type { User } from '@schemas/user';
import { collection, one } from './documents';
import { refuse } from './refuse';
import type { Server } from './server';

export type SignIn = CallableRequest['auth'];

/** An ID token outlives deactivation and a password reset, so the stored account decides. */
export function standingOf(
  account: User | Admin,
  signIn: SignIn,
): 'active' | 'disabled' | 'expired' {
  if (!account.active || account.suspended) return 'disabled';
  const current = signIn?.uid === account.id && signIn.token.auth_time >= account.validSince;
  return current ? 'active' : 'expired';
}

async function admit<Account extends User | Admin>(
  signIn: SignIn,
  load: (id: string) => Promise<Account | null>,
): Promise<Account> {
  if (!signIn) throw refuse('expired');
  const account = await load(signIn.uid);
  if (!account) throw refuse('forbidden');
  const standing = standingOf(account, signIn);
  if (standing !== 'active') throw refuse(standing);
  return account;
}

export function requireEmployee({ db }: Server, signIn: SignIn): Promise<User> {
  return admit(signIn, async (id) => one(await collection(db, 'users').doc(id).get()));
}

/** `signedInAt` is when they last gave their password, which refreshing a token does not move. */
export type SignedInAdmin = Admin & { signedInAt: number };

export async function requireAdmin({ db }: Server, signIn: SignIn): Promise<SignedInAdmin> {
  const admin = await admit(signIn, async (id) =>
    one(await collection(db, 'admins').doc(id).get()),
  );
  return { ...admin, signedInAt: signIn!.token.auth_time * 1000 };
}
