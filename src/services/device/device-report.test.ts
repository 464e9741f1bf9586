import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { saveDevice } from '@/api-client/devices';
import { testAccount } from '../../../test/support/account';
import { startDeviceReport } from './device-report';
import { createPushToken } from './push-token';

vi.mock('@/api-client/devices', () => ({ saveDevice: vi.fn(async () => {}) }));
beforeEach(() => void vi.useFakeTimers().clearAllMocks());
afterEach(() => void vi.useRealTimers());

const pass = (seconds = 0) => vi.advanceTimersByTimeAsync(seconds * 1000);
const reportedTokens = () => saveDevice.mock.calls.map(([, device]) => device.pushToken);
const gateway = (token) => ({ register: vi.fn(async () => token), unregister: vi.fn() });

function start(push, { storage, pushToken = createPushToken(push) }: any = {}) {
  const account: any = {
    ...testAccount({ storage }),
    pushToken,
    platform: { push },
    deviceId: Promise.resolve('phone'),
    settings: { store: createStore(() => ({ language: 'en' })) },
  };
  const line = createStore<any>(() => ({ registrationState: 'registered', lastError: null }));
  return { ...account, ...startDeviceReport(account, line) };
}

it('leaves the server its last token while the gateway fails, and asks again', async () => {
  const { storage } = start(gateway('first'));
  await pass();
  const push = gateway('second');
  push.register.mockRejectedValueOnce(new Error('not available'));
  start(push, { storage });
  await pass(60);
  expect(reportedTokens()).toEqual(['first', 'first', 'second']);
});

it('reports the line although the gateway never answers', async () => {
  start(gateway(new Promise(() => {})));
  await pass(120);
  expect(reportedTokens()).toEqual([null]);
});

it('repeats a report that the server did not take', async () => {
  saveDevice.mockRejectedValueOnce(new Error('refused'));
  start(gateway('token'));
  await pass(600);
  expect(reportedTokens()).toEqual(['token', 'token']);
});

it('keeps the task with no screen running until the server has a new token', async () => {
  const push = gateway('old');
  const { registerPush } = start(push);
  await pass();
  const arrived = vi.fn();
  push.register.mockResolvedValue('new');
  saveDevice.mockImplementationOnce(() =>
    new Promise((done) => setTimeout(done, 1000)).then(arrived),
  );
  const ended = vi.fn();
  void registerPush().then(ended);
  await pass(1);
  expect(arrived).toHaveBeenCalledBefore(ended);
});

it('does not report the token that a slow sign-out is still revoking', async () => {
  const push = gateway('old');
  push.unregister.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 20_000));
    push.register.mockResolvedValue('new');
  });
  const pushToken = createPushToken(push);
  void pushToken.revoke();
  start(push, { pushToken });
  await pass(600);
  expect(reportedTokens()).toEqual(['new']);
});
