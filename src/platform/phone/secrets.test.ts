import { expect, it, vi } from 'vitest';
import { setItemAsync } from 'expo-secure-store';
import { phoneSecrets } from './secrets';

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: vi.fn(),
}));

it('stores a secret as readable on a locked phone from its first write', async () => {
  await phoneSecrets.write('key', 'value');
  expect(setItemAsync).toHaveBeenCalledExactlyOnceWith('key', 'value', {
    keychainAccessible: 'after first unlock',
  });
});
