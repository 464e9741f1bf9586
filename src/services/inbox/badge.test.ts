import { afterEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createDiagnosticLog } from '../diagnostics/diagnostic-log';
import { NOTHING_YET } from '../live/live-list';
import { followCount } from './badge';

afterEach(() => vi.useRealTimers());

it('counts on the phone while it holds every row, and on the server only past that', async () => {
  vi.useFakeTimers();
  const store = createStore<any>(() => NOTHING_YET);
  const askServer = vi.fn().mockResolvedValueOnce(40).mockResolvedValueOnce(39);
  const account = { log: createDiagnosticLog(), onClose() {} };
  const count = followCount(account, { store }, ({ unread }) => unread > 0, askServer);
  const after = async (ms) => (await vi.advanceTimersByTimeAsync(ms), count.getState());

  store.setState({ items: [{ unread: 2 }, { unread: 0 }] });
  expect(await after(120_000)).toBe(1);
  store.setState({ hasMore: true });
  expect(await after(1000)).toBe(40);
  expect(await after(60_000)).toBe(39);
  store.setState({ hasMore: false });
  expect(await after(120_000)).toBe(1);
  expect(askServer).toHaveBeenCalledTimes(2);
});
