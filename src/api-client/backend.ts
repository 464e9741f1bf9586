import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseSettings } from '@schemas/firebase-settings';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** Each `name` has a session of its own. */
export function connectBackend(
  { region, ...options }: FirebaseSettings,
  persistence: Persistence,
  name = 'offhook',
): Backend {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, {}),
    functions: getFunctions(app, region),
  };
}

/** Firestore does not see a phone change networks, and would wait out its own back-off. */
export async function reconnect({ db }: Backend): Promise<void> {
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}
