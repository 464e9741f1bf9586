import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { RefusalError } from '@/api-client/refusal-error';
import { testAccount } from '../../../test/support/account';
import { newMessage } from '../../../test/support/new-message';
import { startOutbox } from './outbox';

const never = () => new Promise<never>(() => {});
const refused = (reason) => () => Promise.reject(new RefusalError({ reason }));
const wait = (seconds = 0) => vi.advanceTimersByTimeAsync(seconds * 1000);

function start(account = testAccount()) {
  const arrived = [];
  const courier = {
    deliver: vi.fn(async ({ id }) => void arrived.push(id)),
    upload: vi.fn(async (_message, file, _watch) => `stored/${file.id}`),
    release: vi.fn(async () => {}),
  };
  const outbox = startOutbox(account, courier);
  const states = () => outbox.store.getState().items.map((item) => `${item.id} ${item.sendState}`);
  const setOnline = (online) => account.network.setState({ online });
  return { account, courier, outbox, arrived, states, setOnline };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('a message', () => {
  it('shows at once, and is stored before it is sent', async () => {
    const { account, courier, outbox, states } = start();
    let storedAtSend;
    await wait();
    courier.deliver.mockImplementation(async () => void (storedAtSend = account.storage.data.size));
    void outbox.send(newMessage('a'));
    expect(states()).toEqual(['a pending']);
    await wait();
    expect([storedAtSend, account.storage.data.size, ...states()]).toEqual([1, 0, 'a sent']);
  });

  it('stays pending offline however long, and the queue goes out in order on reconnect', async () => {
    const { outbox, arrived, states, setOnline } = start(testAccount({ online: false }));
    for (const id of 'cab') await outbox.send(newMessage(id, { withFile: id === 'a' }));
    await wait(86_400);
    expect(states()).toEqual(['c pending', 'a pending', 'b pending']);
    expect(outbox.unsentCount()).toBe(3);

    setOnline(true);
    await wait();
    expect([arrived, outbox.unsentCount()]).toEqual([['c', 'a', 'b'], 0]);
  });

  it('fails after three attempts online, lets the next one go, and retries on a tap', async () => {
    const { courier, outbox, arrived, states } = start();
    for (let count = 0; count < 3; count++)
      courier.deliver.mockImplementationOnce(refused('unknown'));
    for (const id of 'ab') await outbox.send(newMessage(id));
    await wait(3);
    expect(states()).toEqual(['a pending', 'b pending']);
    await wait(600);
    expect(states()).toEqual(['a failed', 'b sent']);

    outbox.retry('a');
    await wait();
    expect(arrived).toEqual(['b', 'a']);
  });

  it('does not count attempts that the network or a dead sign-in cut short', async () => {
    const { courier, outbox, states, setOnline } = start();
    courier.deliver.mockImplementation(({ id }) => (id === 'a' ? never() : refused('expired')()));
    await outbox.send(newMessage('a'));
    await outbox.send(newMessage('b', { conversationId: 'other' }));
    for (let count = 0; count < 10; count++) {
      await wait(10);
      setOnline(count % 2 === 1);
    }
    expect(states()).toEqual(['a pending', 'b pending']);
  });

  it('that arrived though it shows as failed is cleared by the late answer or the server’s copy', async () => {
    const { account, courier, outbox, states } = start();
    let answer;
    courier.deliver.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
    courier.deliver.mockImplementationOnce(never);
    for (const id of 'ab') await outbox.send(newMessage(id));
    await wait(600);
    outbox.discard('a');
    expect(states()).toEqual(['a failed', 'b failed']);

    outbox.retry('a');
    answer();
    outbox.confirm(new Set(['b']));
    await wait();
    expect([states(), account.storage.data.size]).toEqual([['a sent'], 0]);
    expect(courier.deliver).toHaveBeenCalledTimes(2);
  });

  it('goes out from a task with no screen and no timers', async () => {
    const { courier, outbox, arrived } = start();
    courier.deliver.mockImplementationOnce(refused('unknown'));
    for (const id of 'ab') await outbox.send(newMessage(id));
    await wait();
    await outbox.flush();
    expect(arrived).toEqual(['a', 'b']);
  });

  it.each(['getAllKeys', 'getItem'])('goes out although %s failed at start', async (method) => {
    const { account, outbox } = start(testAccount({ online: false }));
    const { storage } = account;
    await outbox.send(newMessage('a'));
    await storage.setItem('offhook/kept/outbox/0', 'damaged');
    vi.spyOn(storage, method).mockRejectedValueOnce(new Error('database is locked'));

    const { arrived } = start(testAccount({ storage }));
    await wait(60);
    expect([arrived, vi.getTimerCount()]).toEqual([['a'], 0]);
  });

  it('takes the caches’ room on a full phone, and is refused unsent when that is not enough', async () => {
    const { account, courier, outbox, states, setOnline } = start(testAccount({ online: false }));
    account.storage.capacity = 300;
    await account.saved.cache.write('list', 'x'.repeat(250));
    await outbox.send(newMessage('a'));
    expect([...account.storage.data.keys()]).toEqual(['offhook/kept/outbox/a']);

    await expect(outbox.send(newMessage('b'))).rejects.toMatchObject({ reason: 'storage-full' });
    setOnline(true);
    await wait();
    expect([states(), courier.deliver.mock.calls.length]).toEqual([['a sent'], 1]);
  });
});

describe('an upload', () => {
  it('that fails leaves its message pending until it works', async () => {
    const { courier, outbox, states } = start();
    courier.upload.mockRejectedValue(new Error('503'));
    await outbox.send(newMessage('a', { withFile: true }));
    await wait(3600);
    expect(states()).toEqual(['a pending']);
    expect(courier.release).not.toHaveBeenCalled();

    courier.upload.mockResolvedValue('stored/at-last');
    await wait(60);
    expect(courier.deliver.mock.calls[0][0]).toMatchObject({
      attachments: [{ url: 'stored/at-last' }],
    });
    expect(courier.release).toHaveBeenCalledOnce();
  });

  it('that is stuck holds back no text, starts over by itself, and can be cancelled', async () => {
    const { account, courier, outbox, arrived, states } = start();
    courier.upload.mockImplementation((_message, _file, { onProgress }) => {
      onProgress(40);
      return never();
    });
    await outbox.send(newMessage('a', { withFile: true }));
    await outbox.send(newMessage('b'));
    await wait(5);
    expect([arrived, outbox.progress.getState().a]).toEqual([['b'], 0.4]);
    await wait(60);

    outbox.discard('a');
    await wait(600);
    expect(courier.upload.mock.calls.map(([, , { signal }]) => signal.aborted)).toEqual([
      true,
      true,
    ]);
    expect([states(), account.storage.data.size]).toEqual([['b sent'], 0]);
    expect(courier.release).toHaveBeenCalledOnce();
  });

  it.each([
    [1, 1],
    [40, 2],
  ])('whose message is retried after %i days goes up %i times in all', async (days, times) => {
    const { courier, outbox, arrived } = start();
    for (let count = 0; count < 3; count++)
      courier.deliver.mockImplementationOnce(refused('unknown'));
    await outbox.send(newMessage('a', { withFile: true }));
    await wait(days * 86_400);
    outbox.retry('a');
    await wait();
    expect([arrived, courier.upload.mock.calls.length]).toEqual([['a'], times]);
  });

  it('to a chat that the user has lost fails, and says why', async () => {
    const { courier, outbox } = start();
    courier.upload.mockImplementation(refused('forbidden'));
    await outbox.send(newMessage('a', { withFile: true }));
    await wait();
    expect(outbox.store.getState().items).toMatchObject([
      { sendState: 'failed', reason: 'forbidden' },
    ]);
  });
});
