import { expect, it, vi } from 'vitest';
import { testAccount } from '../../../test/support/account';
import { createSettings } from './settings';

it('drops the caches to save a setting on a full phone', async () => {
  const { storage, saved } = testAccount({ online: false });
  await saved.cache.write('team-chats', ['a copy']);
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await createSettings(storage, 'en').change({ theme: 'dark' });

  const restarted = createSettings(storage, 'en');
  await restarted.load();
  expect(restarted.store.getState().theme).toBe('dark');
  expect(await saved.cache.read('team-chats')).toBeNull();
});
