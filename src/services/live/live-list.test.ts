import { afterEach, describe, expect, it, vi } from 'vitest';
import { RefusalError } from '@/api-client/refusal-error';
import { memoryStorage } from '../../../test/support/memory-storage';
import { openSavedData } from '../storage/saved-data';
import { openLiveList } from './live-list';

function open(saved = openSavedData(memoryStorage())) {
  const listeners = [];
  const noteRefusal = vi.fn();
  const list = openLiveList(
    { saved, noteRefusal },
    {
      cacheName: 'letters',
      pageSize: 2,
      watch(count, observer) {
        const listener = { count, ...observer, stop: vi.fn() };
        listeners.push(listener);
        return listener.stop;
      },
    },
  );
  return { list, listeners, saved, noteRefusal, state: list.store.getState };
}

afterEach(() => vi.useRealTimers());

describe('a live list', () => {
  it('widens by doubling until the server has no more', () => {
    const { list, listeners, state } = open();
    listeners[0].next(['a', 'b']);
    list.loadMore();
    list.loadMore();
    listeners[1].next(['a', 'b', 'c']);
    list.loadMore();
    expect(listeners.map(({ count }) => count)).toEqual([2, 4]);
    expect(listeners[0].stop).toHaveBeenCalled();
    expect(state()).toMatchObject({ items: ['a', 'b', 'c'], hasMore: false });
  });

  it('opens on its saved first page, which never replaces what the server said', async () => {
    const { listeners, saved } = open();
    listeners[0].next(['a', 'b', 'c']);
    const offline = open(saved);
    const online = open(saved);
    online.listeners[0].next(['z']);
    await saved.close();
    expect(offline.state()).toMatchObject({ items: ['a', 'b'], source: 'saved' });
    expect(online.state()).toMatchObject({ items: ['z'], source: 'server' });
  });

  it('keeps its rows through an error, and listens again by itself until stopped', () => {
    vi.useFakeTimers();
    const { list, listeners, state, noteRefusal } = open();
    const error = new RefusalError({ reason: 'forbidden' });
    listeners[0].next(['a']);
    listeners[0].error(error);
    expect(state()).toMatchObject({ items: ['a'], error });
    expect(noteRefusal).toHaveBeenCalledWith(error);

    vi.runOnlyPendingTimers();
    listeners[1].next(['b']);
    expect(state()).toMatchObject({ items: ['b'], error: null });

    listeners[1].error(error);
    list.stop();
    vi.runAllTimers();
    expect(listeners).toHaveLength(2);
  });
});
