import type { Standing, User } from '@schemas/user';
import { signIn } from '@/api-client/auth';
import type { Backend } from '@/api-client/backend';
import { reasonOf, RefusalError } from '@/api-client/refusal-error';
import { fetchStanding, fetchUser } from '@/api-client/users';

const REFUSALS: Record<Standing, string> = {
  active: 'unknown',
  expired: 'invalid-credentials',
  erased: 'invalid-credentials',
  disabled: 'disabled',
  administrator: 'administrator',
};

/** Signs in and returns the employee. Anyone else is signed out again, with the reason. */
export async function admit(backend: Backend, login: string, password: string): Promise<User> {
  const userId = await signIn(backend.auth, login, password);
  try {
    const user = await fetchUser(backend, userId).catch((error: unknown) => {
      if (reasonOf(error) !== 'forbidden') throw error;
    });
    if (user) return user;
    throw new RefusalError({ reason: REFUSALS[await fetchStanding(backend, userId)] });
  } catch (error) {
    await backend.auth.signOut();
    throw error;
  }
}
