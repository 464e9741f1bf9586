import { expect, it, vi } from 'vitest';
import { testAccount } from '../../../test/support/account';
import { startOutbox } from '../outbox/outbox';
import { startDrafts } from './drafts';

const MB = 1024 * 1024;
const chat = { kind: 'team', conversationId: 'chat' } as const;
const picked = (sizeBytes) => ({ uri: 'picker://1', name: 'plan.pdf', sizeBytes });

function start(storage?) {
  const account = testAccount({ storage, online: false });
  const files = new Set();
  const unsentFiles = {
    keep: async ({ id }) => files.add(id),
    remove: async (id) => files.delete(id),
  };
  const outbox = startOutbox(account, { release: ({ id }) => unsentFiles.remove(id) } as any);
  let ids = 0;
  const drafts = startDrafts(
    { ...account, platform: { unsentFiles } } as any,
    outbox,
    () => `id${++ids}`,
  );
  const queued = () => outbox.store.getState().items;
  return { account, drafts, files, queued, draft: () => drafts.store.getState().chat };
}

it('keeps each chat’s text, reply and files over a restart', async () => {
  const { account, drafts } = start();
  drafts.change('chat', { text: 'Half a thou', replyToId: 'm1' });
  drafts.change('other', { text: 'Elsewhere' });
  await drafts.attach(chat, 'file', picked(10));
  await account.saved.close();

  const next = start(account.storage);
  await vi.waitFor(() => expect(next.drafts.store.getState()).toEqual(drafts.store.getState()));
});

it('takes 50 MB, and refuses more, a sixth file and what a channel cannot carry', async () => {
  const { drafts, files } = start();
  expect(await drafts.attach(chat, 'file', picked(50 * MB + 1))).toBe('tooLarge');
  expect(await drafts.attach(chat, 'file', picked(50 * MB))).toBeNull();
  expect(await drafts.attach({ ...chat, maxBytes: 51 * MB }, 'file', picked(2 * MB))).toBe(
    'tooHeavy',
  );
  for (let count = 1; count < 5; count++) await drafts.attach(chat, 'file', picked(1));
  expect(await drafts.attach(chat, 'file', picked(1))).toBe('tooMany');
  expect(files.size).toBe(5);
});

it('sends once on a double tap, and neither blank nor overlong text', async () => {
  const { drafts, queued, draft } = start();
  for (const text of ['  Hello\n', ' \n ', 'x'.repeat(10_001)]) {
    drafts.change('chat', { text });
    await Promise.all([drafts.send(chat), drafts.send(chat)]);
  }
  expect(queued().map(({ text }) => text)).toEqual(['Hello']);
  expect(draft().text).toHaveLength(10_001);
});

it('gives the text back when the phone cannot store the message', async () => {
  const { account, drafts, queued, draft } = start();
  account.storage.capacity = 0;
  drafts.change('chat', { text: 'Keep me' });
  await expect(drafts.send(chat)).rejects.toMatchObject({ reason: 'storage-full' });
  expect([draft().text, queued()]).toEqual(['Keep me', []]);
});

it('leaves a sent text on storage at every moment, even while the outbox is loading', async () => {
  const { account, drafts } = start();
  const { data, multiRemove } = account.storage;
  const afterRemovals = [];
  account.storage.multiRemove = async (keys) => {
    await multiRemove(keys);
    afterRemovals.push([...data.values()].join());
  };
  drafts.change('chat', { text: 'Keep me' });
  await drafts.send(chat);
  await account.saved.close();
  expect(afterRemovals).toEqual([expect.stringContaining('Keep me')]);
});

it('gives a cancelled upload’s caption back, and removes its file', async () => {
  const { drafts, files, queued, draft } = start();
  await drafts.attach(chat, 'file', picked(10));
  drafts.change('chat', { text: 'The plan' });
  await drafts.send(chat);
  drafts.takeBack(queued()[0].id);
  expect([draft().text, queued(), files.size]).toEqual(['The plan', [], 0]);
});

it.each([
  [{}, { replyToId: 'm1', quote: 'Which plan?' }],
  [{ replyToId: 'm2' }, { replyToId: 'm2', quote: null }],
])('gives a cancelled upload’s reply back unless another was begun: %j', async (begun, reply) => {
  const { drafts, queued, draft } = start();
  await drafts.attach(chat, 'file', picked(10));
  drafts.change('chat', { replyToId: 'm1', quote: 'Which plan?' });
  await drafts.send(chat);
  drafts.change('chat', begun);
  drafts.takeBack(queued()[0].id);
  expect(draft()).toMatchObject(reply);
});
