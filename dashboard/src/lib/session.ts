import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AdminActions } from '@schemas/actions';
import type { InputOf, OutputOf } from '@schemas/actions/action';
import type { Backend } from '@/api-client/backend';
import { callFunction } from '@/api-client/call-function';
import { reasonOf } from '@/api-client/refusal-error';

const TIMEOUT_MS = 120_000;

export type ActionName = keyof AdminActions;
export type Input<Name extends ActionName> = InputOf<AdminActions[Name]>;
export type Output<Name extends ActionName> = OutputOf<AdminActions[Name]>;

interface SessionState {
  phase: 'starting' | 'signed-out' | 'signed-in';
  /** The reason why the dashboard signed out by itself. */
  notice: string | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Asks the server to do something as the signed-in administrator. */
  administer: <Name extends ActionName>(action: Name, input: Input<Name>) => Promise<Output<Name>>;
}

/** The refusals that end a session, and what the sign-in page then says. */
const NOTICES: Partial<Record<string, string>> = {
  expired: 'expired',
  disabled: 'disabled',
  forbidden: 'not-administrator',
};

export function startSession(
  { auth, functions }: Pick<Backend, 'auth' | 'functions'>,
  forgetData: () => void,
): Session {
  const store = createStore<SessionState>(() => ({ phase: 'starting', notice: null }));
  auth.onAuthStateChanged((user) => {
    store.setState(user ? { phase: 'signed-in', notice: null } : { phase: 'signed-out' });
    if (!user) forgetData();
  });

  return {
    store,
    async administer(action, input) {
      const asker = auth.currentUser;
      try {
        return await callFunction(functions, 'admin', { action, input }, TIMEOUT_MS);
      } catch (error) {
        const notice = NOTICES[reasonOf(error)];
        // A late refusal of an earlier sign-in must not end the present one.
        if (notice && asker && (auth.currentUser ?? asker) === asker) {
          store.setState({ notice });
          await auth.signOut();
        }
        throw error;
      }
    },
  };
}
