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
import { moveIn } from './move-in';
import { readOwner } from './saved-owner';
import { lock, revokePush, shutOut, wipe } from './wipe';

/** Why the app signed out by itself. */
export type SignOutNotice = 'disabled' | 'erased' | 'expired';

type SessionState =
  | { phase: 'starting' }
  | { phase: 'signed-out'; notice: SignOutNotice | null }
  | { phase: 'signed-in'; workspace: Workspace };

export interface Session {
  store: StoreApi<SessionState>;
  /** If it rejects, nothing of this person is stored. */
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
  let restored = false;

  function open(user: User): void {
    const { account, close } = openAccount(phone, user, () => void checkStanding());
    holder = { userId: user.id, close };
    restored = true;
    followMe(account);
    store.setState({ phase: 'signed-in', workspace: startWorkspace(account) }, true);
  }

  function showSignIn(notice: SignOutNotice | null): void {
    store.setState({ phase: 'signed-out', notice }, true);
  }

  async function leave(notice: SignOutNotice | null): Promise<void> {
    if (!holder) return;
    const { userId, close } = holder;
    holder = notice === 'expired' ? { userId } : null;
    log.note(`signed out: ${notice ?? 'by the user'}`);
    await close?.();
    await (notice === 'expired' ? lock(phone, userId) : wipe(phone)).catch(log.failure('wiping'));
    showSignIn(notice);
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

  /** Opens the saved account without the network, which Auth's own start-up would wait for. */
  async function openSaved(): Promise<void> {
    if (restored) return;
    const [owner] = await Promise.all([
      readOwner(storage),
      settings.load().catch(log.failure('reading the settings')),
      permissions.refresh(),
    ]);
    if (owner?.state === 'open') return open(owner.user);
    if (owner?.state === 'wiping') await wipe(phone);
    if (owner?.state === 'locked') holder = { userId: owner.userId };
    restored = true;
    showSignIn(holder && 'expired');
    // The lock may have been cut short.
    if (holder) await shutOut(phone);
  }

  // An iPhone's storage cannot be read before its first unlock, so a failure is tried again.
  const restore = (): Promise<void> =>
    inTurn(openSaved).catch((error: unknown) => {
      log.failure('opening the saved account')(error);
      showSignIn(null);
    });

  void restore().then(() => onSessionLost(backend.auth, () => void checkStanding()));
  platform.foreground.subscribe((active) => {
    if (active) void restore();
  });

  // A sign-out with no network could not revoke the push token.
  const revokeIfSignedOut = (): void =>
    void inTurn(async () => (restored && !holder?.close ? revokePush(phone) : undefined));
  revokeIfSignedOut();
  phone.network.subscribe(({ online }) => {
    if (online) revokeIfSignedOut();
  });

  return {
    store,
    signIn: (login, password) =>
      inTurn(async () => {
        if (store.getState().phase === 'signed-in') return;
        const user = await admit(backend, login, password);
        await moveIn(phone, user);
        open(user);
      }),
    signOut: () => inTurn(() => leave(null)),
    async sync() {
      await restore();
      const state = store.getState();
      await Promise.all([checkStanding(), state.phase === 'signed-in' && state.workspace.sync()]);
    },
  };
}
