import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallRecord } from '@schemas/call-record';
import type { CallOutcome, CallStats, TimeRange } from '@schemas/call-stats';
import type { RefusalError } from '@/api-client/refusal-error';
import type { ListView } from './use-live-list';
import { useOnScreen } from './use-on-screen';
import { useOnline, useWorkspace } from './use-services';

const REFRESH_MS = 60_000;

/** The team's figures: fetched whenever they come into view, and kept fresh while they are. */
export function useCallStats(range: TimeRange): UseQueryResult<CallStats[], RefusalError> {
  const { account } = useWorkspace();
  const [onScreen, online] = [useOnScreen(), useOnline()];
  return useQuery<CallStats[], RefusalError>({
    queryKey: ['call-stats', range],
    queryFn: () => account.perform('supervisor.stats', range),
    enabled: onScreen && online,
    refetchInterval: REFRESH_MS,
  });
}

export function useAgentCalls(
  asked: TimeRange & { agentId: string; outcomes: CallOutcome[] },
): ListView<CallRecord> {
  const { account } = useWorkspace();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['agent-calls', asked],
    queryFn: ({ pageParam }) => account.perform('supervisor.calls', { ...asked, after: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    enabled: useOnline(),
  });
  return {
    items: data?.pages.flatMap((page) => page.calls) ?? [],
    source: data ? 'server' : 'none',
    loading: isFetching,
    error: error as RefusalError | null,
    hasMore: hasNextPage,
    retry: () => void refetch(),
    loadMore() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
