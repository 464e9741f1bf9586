import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { MessagePlace } from '@schemas/actions/chat';
import { searchWords } from '@schemas/search';
import { useDebounced } from './use-debounced';
import { useWorkspace } from './use-services';

interface ChatSearch {
  state: 'idle' | 'searching' | 'failed' | 'done';
  /** The hit on screen, counted from the newest as 0. */
  position: number;
  found: number;
  /** The older history may hold more than `found`. */
  more: boolean;
  step: (by: 1 | -1) => void;
  retry: () => void;
}

/** Searches a chat's whole history on the server, and jumps to each hit in turn. */
export function useChatSearch(
  chatId: string,
  typed: string,
  jumpTo: (place: MessagePlace) => void,
): ChatSearch {
  const { perform } = useWorkspace().account;
  const words = searchWords(typed).join(' ');
  const query = useDebounced(words);
  const [{ wanted, of }, setStep] = useState({ wanted: 0, of: query });
  if (of !== query) setStep({ wanted: 0, of: query });

  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['chat-search', chatId, query],
    queryFn: ({ pageParam: after }) => perform('chat.search', { chatId, query, after }),
    initialPageParam: null as MessagePlace | null,
    getNextPageParam: (page) => page.next,
    enabled: query !== '',
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  const hits = data?.pages.flatMap((page) => page.hits) ?? [];

  const short = wanted >= hits.length && hasNextPage && !isError;
  useEffect(() => {
    if (short && !isFetching) void fetchNextPage();
  }, [short, isFetching, fetchNextPage, data]);

  const position = Math.min(wanted, hits.length - 1);
  const hit = hits[position];
  useEffect(() => {
    if (hit) jumpTo(hit);
  }, [hit, jumpTo]);

  function stateOf(): ChatSearch['state'] {
    if (words === '') return 'idle';
    if (words !== query || isFetching || short) return 'searching';
    return isError ? 'failed' : 'done';
  }

  return {
    state: stateOf(),
    position,
    found: hits.length,
    more: hasNextPage,
    step: (by) => setStep({ wanted: position + by, of: query }),
    retry: () => void refetch(),
  };
}
