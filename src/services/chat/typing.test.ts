import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { testAccount } from '../../../test/support/account';
import { followTypists, reportTyping } from './typing';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('shows a colleague as typing from their report until they send or fall silent', () => {
  const store = createStore<any>(() => ({ items: [], source: 'none' }));
  const typists = followTypists(testAccount(), { store });
  const after = (typing) => {
    store.setState({ source: 'server', items: [{ id: 'chat', typing }] });
    return typists.getState().chat ?? [];
  };
  expect(after({ boris: 1 })).toEqual([]);
  expect(after({ boris: 2, dina: 2, anna: 2 })).toEqual(['boris', 'dina']);
  expect(after({ dina: 2 })).toEqual(['dina']);
  vi.advanceTimersByTime(10_000);
  expect(after({ dina: 2 })).toEqual([]);
});

it('reports a minute of typing ten times', () => {
  const [store, perform] = [createStore<any>(() => ({})), vi.fn(async () => {})];
  reportTyping({ ...testAccount(), perform } as any, { store }, 'chat');
  for (let keys = 1; keys <= 300; keys++) {
    store.setState({ chat: { text: 'x'.repeat(keys) } });
    vi.advanceTimersByTime(200);
  }
  expect(perform).toHaveBeenCalledTimes(10);
});
