import { beforeEach, describe, expect, it, vi } from 'vitest';
import { fetchStanding } from '@/api-client/users';
import { memoryStorage } from '../../../test/support/memory-storage';
import { createPhone } from '../phone';
import { startSession } from './session';

vi.mock('@/api-client/backend', () => ({ reconnect: async () => {} }));
vi.mock('@/api-client/documents', () => ({ newId: () => 'id' }));
vi.mock('@/api-client/auth', () => ({ onSessionLost: () => {} }));
vi.mock('@/api-client/users', () => ({ fetchStanding: vi.fn(), watchUser: () => () => {} }));
vi.mock('./admit', () => ({ admit: async (_backend, login) => ({ id: login }) }));
vi.mock('../workspace', () => ({ startWorkspace: (account) => ({ account, sync: () => {} }) }));

const UNSENT = 'offhook/kept/unsent';
let storage;

/** A start of the app on the one phone whose storage the test keeps. */
async function start() {
  const done = () => vi.fn(async () => {});
  const platform = {
    storage,
    systemLanguage: 'en',
    backend: { auth: { signOut: done() } },
    secrets: { remove: done() },
    network: { subscribe: () => {} },
    foreground: { subscribe: () => {}, isActive: () => false },
    permissions: { status: async () => 'granted' },
    sipEngine: { stop: done(), forget: done(), snapshot: async () => ({ journal: [{ id: 'c' }] }) },
    systemCalls: { setBackgroundService: done() },
    push: { unregister: done() },
    media: { clear: done() },
    unsentFiles: { clear: done() },
    notifications: { dismissAll: done() },
    notify: done(),
  };
  const phone = createPhone(platform);
  const session = startSession(phone);
  await session.sync();
  return { ...platform, phone, session, state: session.store.getState };
}

async function startAsAnna() {
  const app = await start();
  await app.session.signIn('anna', 'password');
  await app.state().workspace.account.saved.kept.write('unsent', 'hello');
  vi.clearAllMocks();
  return app;
}

beforeEach(() => {
  storage = memoryStorage();
  fetchStanding.mockResolvedValue('active');
});

describe('the session', () => {
  it.each(['disabled', 'erased'])('wipes the phone when the account is %s', async (standing) => {
    const app = await startAsAnna();
    fetchStanding.mockResolvedValue(standing);
    await app.session.sync();
    expect(app.state()).toEqual({ phase: 'signed-out', notice: standing });
    expect([...storage.data.keys()]).toEqual([]);
    expect(app.systemCalls.setBackgroundService).toHaveBeenCalledWith(false);
    expect(app.sipEngine.forget).toHaveBeenCalledWith(['c']);
    for (const step of [app.sipEngine.stop, app.push.unregister, app.secrets.remove]) {
      expect(step).toHaveBeenCalled();
    }
  });

  it('signs in although the settings cannot be saved', async () => {
    const app = await start();
    vi.spyOn(app.phone.settings, 'change').mockRejectedValue(new Error('disk is full'));
    await app.session.signIn('anna', 'password');
    expect(app.state().phase).toBe('signed-in');
  });

  it('keeps everything when the server merely cannot be asked', async () => {
    await startAsAnna();
    fetchStanding.mockRejectedValue(new Error('offline'));
    expect((await start()).state().phase).toBe('signed-in');
    expect(storage.data.has(UNSENT)).toBe(true);
  });

  it.each([
    ['anna', true],
    ['boris', false],
  ])('says that a reset ended it, and keeps unsent items for %s: %s', async (next, kept) => {
    const app = await startAsAnna();
    fetchStanding.mockResolvedValue('expired');
    await app.session.sync();
    expect(app.sipEngine.stop).toHaveBeenCalled();
    expect(app.notify).toHaveBeenCalledWith('Your work line is off', expect.any(String));

    const again = await start();
    expect(again.state()).toEqual({ phase: 'signed-out', notice: 'expired' });
    await again.session.signIn(next, 'password');
    expect(storage.data.has(UNSENT)).toBe(kept);
  });

  it('takes downloads and shown messages off the phone at a reset, but not unsent files', async () => {
    const app = await startAsAnna();
    fetchStanding.mockResolvedValue('expired');
    await app.session.sync();
    expect(app.media.clear).toHaveBeenCalled();
    expect(app.notifications.dismissAll).toHaveBeenCalledBefore(app.notify);
    expect(app.unsentFiles.clear).not.toHaveBeenCalled();
  });

  it('announces a reset although a part of it fails, and finishes it at the next start', async () => {
    const app = await startAsAnna();
    await app.state().workspace.account.saved.cache.write('list', 'a copy');
    vi.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('busy'));
    app.secrets.remove.mockRejectedValueOnce(new Error('busy'));
    fetchStanding.mockResolvedValueOnce('expired').mockRejectedValue(new Error('offline'));
    await app.session.sync();
    expect(app.notify).toHaveBeenCalled();

    const again = await start();
    expect(again.secrets.remove).toHaveBeenCalled();
    expect([...storage.data.keys()].join()).not.toContain('cache');
  });

  it.each([
    ['secrets', 'remove'],
    ['unsentFiles', 'clear'],
    ['sipEngine', 'forget'],
  ])('wipes again at the next start if %s.%s failed', async (part, method) => {
    const app = await startAsAnna();
    app[part][method].mockRejectedValueOnce(new Error('busy'));
    await app.session.signOut();
    expect(storage.data.has(UNSENT)).toBe(false);

    expect((await start())[part][method]).toHaveBeenCalled();
    expect([...storage.data.keys()]).toEqual([]);
  });

  it('stays signed out although neither the wipe nor its first mark succeeded', async () => {
    const app = await startAsAnna();
    storage.capacity = 0;
    app.secrets.remove.mockImplementationOnce(async () => {
      storage.capacity = Infinity;
      throw new Error('busy');
    });
    await app.session.signOut();
    expect((await start()).state().phase).toBe('signed-out');
  });

  it('lets the first person in despite a broken engine, but nobody who would get their calls', async () => {
    const app = await start();
    app.sipEngine.forget.mockRejectedValue(new Error('broken'));
    await app.session.signIn('anna', 'password');
    await app.session.signOut();
    app.backend.auth.signOut.mockClear();
    await expect(app.session.signIn('boris', 'password')).rejects.toThrow();
    expect(app.backend.auth.signOut).toHaveBeenCalled();
  });

  it('says that the phone is too full to sign in, and keeps no session', async () => {
    const app = await start();
    storage.capacity = 0;
    await expect(app.session.signIn('anna', 'password')).rejects.toThrow('storage-full');
    expect(app.backend.auth.signOut).toHaveBeenCalled();
  });

  it('finishes a wipe that was cut short, without opening the account', async () => {
    const app = await startAsAnna();
    vi.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('killed'));
    await app.session.signOut();
    expect(storage.data.has(UNSENT)).toBe(true);

    expect((await start()).state().phase).toBe('signed-out');
    expect([...storage.data.keys()]).toEqual([]);
  });

  it('loses nothing when storage cannot be read at start', async () => {
    await startAsAnna();
    const unreadable = vi.spyOn(storage, 'getItem').mockRejectedValue(new Error('locked'));
    const app = await start();
    expect(app.push.unregister).not.toHaveBeenCalled();

    unreadable.mockRestore();
    await app.session.sync();
    expect(app.state().phase).toBe('signed-in');
    expect(storage.data.has(UNSENT)).toBe(true);
  });

  it('revokes push again when the network returns after a sign-out without it', async () => {
    const app = await startAsAnna();
    app.phone.network.setState({ online: false });
    app.push.unregister.mockRejectedValueOnce(new Error('offline'));
    await app.session.signOut();
    app.phone.network.setState({ online: true });
    await vi.waitFor(() => expect(app.push.unregister).toHaveBeenCalledTimes(2));
  });
});
