import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { testAccount } from '../../../test/support/account';
import { modelEngine } from '../../../test/support/model-engine';
import { startLine } from './line';
import { pauseEnd } from './pause-choices';
import { LINE_SCHEDULE } from './schedule';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const withPassword = (password) => ({ userId: 'anna', password }) as any;
const unreachable = () => Promise.reject(new Error('offline'));

async function start({
  before,
  online,
  answer,
  locked,
  id = 'anna',
  model = modelEngine(),
}: any = {}) {
  const phone = testAccount({ storage: before?.storage, online });
  const vault = before?.vault ?? new Map();
  const secrets = {
    read: vi.fn(async (key) => vault.get(key) ?? null),
    write: async (key, value) => void vault.set(key, value),
    remove: async (key) => void vault.delete(key),
  };
  if (locked) secrets.read.mockRejectedValueOnce(new Error('locked'));
  const me = createStore(() => ({ id, lineRevision: 1 }));
  const fetchAccount = vi.fn(answer ?? (async () => withPassword('first')));
  const parts = { ...phone, ...phone.saved, engine: model.engine, secrets, me, fetchAccount };
  const line = startLine({ ...parts, schedule: LINE_SCHEDULE });
  await pass();
  const passwords = () => model.given('start').map(([account]) => account.password);
  return { ...phone, line, model, me, vault, fetchAccount, passwords };
}

test('the password is kept in secure storage alone, and the next start needs no server', async () => {
  const before = await start();
  expect([...before.vault.values()].join()).toContain('first');
  expect([...before.storage.data.values(), ...before.log.lines()].join()).not.toContain('first');

  const { passwords, fetchAccount } = await start({ before, answer: unreachable });
  expect(passwords()).toEqual(['first']);
  expect(fetchAccount).not.toHaveBeenCalled();
});

test('a secret that another user left in the keychain is never used', async () => {
  const answer = async () => withPassword('his own');
  const { passwords, vault } = await start({ before: await start(), id: 'boris', answer });
  expect(passwords()).toEqual(['his own']);
  expect([...vault.values()].join()).not.toContain('first');
});

test('a secret that cannot be read yet is read again, and is not lost', async () => {
  const { passwords } = await start({ before: await start(), locked: true, answer: unreachable });
  expect(passwords()).toEqual([]);
  await pass(2000);
  expect(passwords()).toEqual(['first']);
});

test('a first start with no network says so, and registers when the network comes', async () => {
  const phone = await start({ online: false, answer: unreachable });
  expect(phone.line.store.getState().lastError).toBe('no-network');
  phone.fetchAccount.mockResolvedValue(withPassword('first'));
  phone.network.setState({ online: true, path: 'wifi' });
  await pass();
  expect(phone.passwords()).toEqual(['first']);
  expect(phone.model.given('networkChanged')).toEqual([[false], [true]]);
});

test('a changed account reaches the engine, but not in the middle of a call', async () => {
  const { model, me, fetchAccount, passwords } = await start();
  model.shade.dial('call', '102');
  fetchAccount.mockResolvedValue(withPassword('second'));
  me.setState({ lineRevision: 2 });
  await pass();
  expect(passwords()).toEqual(['first']);
  model.end('call', 'hung-up');
  await pass();
  expect(passwords()).toEqual(['first', 'second']);
});

test('the account reaches the engine although the end of a call overtakes the snapshot', async () => {
  const model = modelEngine({ lagging: true });
  model.shade.dial('call', '102');
  const { passwords } = await start({ model });
  async function moveOn(...queues) {
    for (const queue of queues) model.queues[queue].splice(0).forEach((task) => task());
    await pass();
  }
  while (model.given('snapshot').length === 0) await moveOn('commands', 'replies');
  await moveOn('commands');
  model.end('call', 'hung-up');
  await moveOn('events', 'replies');
  while (model.queues.commands.length > 0) await moveOn('commands', 'replies');
  expect(passwords()).toEqual(['first']);
});

test('an account that the administrator removed stops the line and leaves no secret', async () => {
  const { line, model, me, fetchAccount, vault } = await start();
  fetchAccount.mockResolvedValue(null);
  me.setState({ lineRevision: 2 });
  await pass();
  model.setLine('unregistered');
  expect(model.given('stop')).toHaveLength(1);
  expect(vault.size).toBe(0);
  expect(line.store.getState().lastError).toBe('not-configured');
});

test('a refused password is fetched again once, and then only on a tap', async () => {
  const { line, model, fetchAccount } = await start();
  for (const state of ['failed', 'registering', 'failed']) {
    model.setLine(state, 'password-refused');
    await pass(600_000);
  }
  expect(fetchAccount).toHaveBeenCalledTimes(2);
  line.retry();
  await pass();
  expect(fetchAccount).toHaveBeenCalledTimes(3);
  expect(model.given('retry')).toHaveLength(1);
});

test('a running engine keeps its connection until the network really changes', async () => {
  const model = modelEngine();
  model.setLine('registered');
  const { line, network, returnToApp } = await start({ model });
  expect(line.store.getState().registrationState).toBe('registered');

  network.setState({ path: 'wifi' });
  returnToApp();
  line.retry();
  expect(model.given('probe')).toHaveLength(2);
  expect([...model.given('retry'), ...model.given('networkChanged')]).toEqual([]);
  network.setState({ path: 'cellular' });
  expect(model.given('networkChanged')).toEqual([[true]]);
});

test('an account that arrives after sign-out starts nothing and is not stored', async () => {
  let arrive;
  const phone = await start({ answer: () => new Promise((resolve) => (arrive = resolve)) });
  await phone.line.close();
  arrive(withPassword('late'));
  phone.line.retry();
  await pass(600_000);
  expect([...phone.passwords(), ...phone.model.given('retry'), ...phone.vault]).toEqual([]);
});

test('a pause survives a restart and ends by itself', async () => {
  const before = await start();
  const until = Date.now() + 3600_000;
  await before.line.pause.set(until);

  const { line, model } = await start({ before });
  expect(model.given('pauseUntil').at(-1)).toEqual([until]);
  expect(line.pause.store.getState().until).toBe(until);
  await pass(3600_000);
  expect(line.pause.store.getState().until).toBeNull();
});

test('"until the morning" means the next eight o’clock', () => {
  const at = (day, hour) => new Date(2027, 0, day, hour).getTime();
  expect(pauseEnd('morning', at(8, 19))).toBe(at(9, 8));
  expect(pauseEnd('morning', at(9, 1))).toBe(at(9, 8));
});
