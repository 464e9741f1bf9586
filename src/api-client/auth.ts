import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithEmailAndPassword, type Auth } from 'firebase/auth';
import { loginToEmail, parseLogin } from '@schemas/login';
import { RefusalError } from './refusal-error';

const REASONS: Record<string, string> = {
  // Production hides which half was wrong; the emulator still tells.
  'auth/invalid-credential': 'invalid-credentials',
  'auth/invalid-login-credentials': 'invalid-credentials',
  'auth/invalid-email': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/user-disabled': 'disabled',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'too-many',
};

export function toAuthRefusal(error: unknown): RefusalError {
  const reason = error instanceof FirebaseError ? REASONS[error.code] : undefined;
  return new RefusalError({ reason: reason ?? 'unknown' });
}

/** Signs in with a corporate login as it was typed, and returns the user's id. */
export async function signIn(auth: Auth, typedLogin: string, password: string): Promise<string> {
  const login = parseLogin(typedLogin);
  if (!login) throw new RefusalError({ reason: 'invalid-credentials' });
  try {
    return (await signInWithEmailAndPassword(auth, loginToEmail(login), password)).user.uid;
  } catch (error) {
    throw toAuthRefusal(error);
  }
}

/** Fires when Auth holds no session: at start, on sign-out, or after a refused token refresh. */
export function onSessionLost(auth: Auth, listener: () => void): () => void {
  return onAuthStateChanged(auth, (user) => {
    if (!user) listener();
  });
}
