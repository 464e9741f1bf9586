import { expect, it, vi } from 'vitest';
import { fetchMessage } from '@/api-client/messages';
import { testAccount } from '../../../test/support/account';
import { newMessage } from '../../../test/support/new-message';
import { createCourier } from './courier';

vi.mock('@/api-client/messages', () => ({ fetchMessage: vi.fn() }));

it('calls a file gone only if its message has not arrived', async () => {
  const platform = { media: {}, unsentFiles: { locate: async () => null } };
  const courier = createCourier({ ...testAccount(), platform } as any);
  const message = newMessage('a', { withFile: true });
  const [file] = message.attachments;

  fetchMessage.mockResolvedValueOnce(null);
  await expect(courier.upload(message, file, {} as any)).rejects.toThrow('file-gone');
  fetchMessage.mockResolvedValueOnce({ authorId: 'anna', attachments: [{ ...file, url: 'kept' }] });
  expect(await courier.upload(message, file, {} as any)).toBe('kept');
});
