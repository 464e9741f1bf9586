import { createStore, type StoreApi } from 'zustand/vanilla';
import type { User } from '@schemas/user';
import { onSessionLost } from '@/api-client/auth';
import { fetchStanding } from '@/api-client/users';
import { coalesce } from '@/utils/coalesce';
import { createSerial } from '@/utils/serial';
import type { Phone } from '../phone';
import { startWorkspace, type Workspace } from '../workspace';
import { openAccount } from './account';
import { admit } from './admit';
import { followMe } from './follow-me';
import { readOwner, saveOwner } from './saved-owner';
import { eraseStored, lock, wipe } from './wipe';

/** Why the app signed out by itself. */
export type SignOutNotice = 'disabled' | 'erased' | 'expired';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signed-out'; notice: SignOutNotice | null }
  | { phase: 'signed-in'; workspace: Workspace };

export interface Session {
  store: StoreApi<SessionState>;
  /** Rejects with a `RefusalError`, having stored nothing. */
  signIn(login: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  /** The task with no screen: checks that the account still stands, and sends what is waiting. */
  sync(): Promise<void>;
}

export function startSession(phone: Phone): Session {
  const { platform, settings, permissions, log } = phone;
  const { backend, storage } = platform;
  const store = createStore<SessionState>(() => ({ phase: 'starting' }));
  const inTurn = createSerial();
  /** Whose data is on the phone. A new object for each sign-in, so a late answer can be told. */
  let holder: { userId: string; close?: () => Promise<void> } | null = null;

  function open(user: User): void {
    const { account, close } = openAccount(phone, user, () => void checkStanding());
    holder = { userId: user.id, close };
    followMe(account);
    store.setState({ phase: 'signed-in', workspace: startWorkspace(account) }, true);
  }

  async function leave(notice: SignOutNotice | null): Promise<void> {
    if (!holder) return;
    const { userId, close } = holder;
    holder = null;
    log.note(`signed out: ${notice ?? 'by the user'}`);
    await close?.();
    await (notice === 'expired' ? lock(phone, userId) : wipe(phone)).catch(log.failure('wiping'));
    if (notice === 'expired') holder = { userId };
    store.setState({ phase: 'signed-out', notice }, true);
  }

  // Every listener is refused at once when access ends, and one question answers them all.
  const checkStanding = coalesce(async () => {
    const asked = holder;
    if (!asked) return;
    const standing = await fetchStanding(backend, asked.userId).catch(log.failure('standing'));
    const over =
      standing === 'disabled' || standing === 'erased' || (standing === 'expired' && asked.close);
    if (over) await inTurn(async () => (holder === asked ? leave(standing) : undefined));
  });

  // The saved account opens without the network, which Auth's own start-up would wait for.
  const started = inTurn(async () => {
    const [owner] = await Promise.all([
      readOwner(storage).catch(log.failure('reading the account')),
      settings.load().catch(log.failure('reading the settings')),
      permissions.refresh(),
    ]);
    if (owner?.user) return open(owner.user);
    holder = owner ? { userId: owner.userId } : null;
    store.setState({ phase: 'signed-out', notice: owner ? 'expired' : null }, true);
  });
  void started.then(() => onSessionLost(backend.auth, () => void checkStanding()));

  return {
    store,
    signIn: (login, password) =>
      inTurn(async () => {
        if (store.getState().phase === 'signed-in') return;
        const user = await admit(backend, login, password);
        if (holder?.userId !== user.id) await eraseStored(phone);
        await saveOwner(storage, { userId: user.id, user });
        // A wipe took the stored settings along, and the ones in use should outlast a restart.
        await settings.change({});
        open(user);
      }),
    signOut: () => inTurn(() => leave(null)),
    async sync() {
      await started;
      await checkStanding();
      const state = store.getState();
      if (state.phase === 'signed-in') await state.workspace.sync();
    },
  };
}
