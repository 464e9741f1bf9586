import { useCallback, useEffect } from 'react';
import type { CallRecord } from '@schemas/call-record';
import { useLiveList } from '@/hooks/use-live-list';
import { useMessageWindow, type WindowView } from '@/hooks/use-message-window';
import { useWorkspace } from '@/hooks/use-services';
import { messageCacheName } from '@/services/chat/message-window';
import { useReloadCardIfRefused } from '../with-customer';

/** A customer's messages and calls, paged together so that neither leaves a gap in the other. */
export function useHistory(
  customerId: string,
  conversationIds: string[],
): { window: WindowView; calls: CallRecord[] } {
  const { history } = useWorkspace().inbox;
  const messages = useMessageWindow('client', conversationIds);
  const calls = useLiveList(useCallback(() => history.calls(customerId), [history, customerId]));
  useReloadCardIfRefused(messages.error);
  const cacheName = messageCacheName(conversationIds);
  useEffect(() => history.noteCopy(cacheName), [history, cacheName]);

  const oldestCall = calls.hasMore ? calls.items.at(-1) : undefined;
  const items = oldestCall
    ? messages.items.filter(({ sentAt }) => sentAt >= oldestCall.startedAt)
    : messages.items;
  const callsLag = items.length < messages.items.length;

  // A jump to a quoted message must bring the calls along.
  const mustCatchUp = callsLag && messages.focus !== null && !calls.loading && !calls.error;
  const { loadMore: loadMoreCalls } = calls;
  useEffect(() => {
    if (mustCatchUp) loadMoreCalls();
  }, [mustCatchUp, loadMoreCalls]);

  return {
    calls: calls.items,
    window: {
      ...messages,
      items,
      source: conversationIds.length > 0 ? messages.source : calls.source,
      hasMore: messages.hasMore && !callsLag,
      // A refusal means that a colleague has it now, which the customer's card is about to say.
      error: messages.error?.reason === 'forbidden' ? null : (messages.error ?? calls.error),
      loadMore: messages.hasMore && !callsLag ? messages.loadMore : loadMoreCalls,
      retry() {
        messages.retry();
        calls.retry();
      },
    },
  };
}
