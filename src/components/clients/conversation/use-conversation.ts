import { useCallback, useEffect } from 'react';
import type { ClientConversation } from '@schemas/conversation';
import { useLiveList } from '@/hooks/use-live-list';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useOnline, useWorkspace } from '@/hooks/use-services';
import type { Thread } from '@/hooks/use-threads';
import { useReloadCardIfRefused } from '../with-customer';

/** A thread's conversation, while the user may read it. What they see of it is marked read. */
export function useConversation(thread: Thread | undefined): ClientConversation | undefined {
  const { account, inbox } = useWorkspace();
  const conversationId = thread?.readable ? thread.id : null;
  const open = useCallback(
    () => inbox.history.conversation(conversationId),
    [inbox, conversationId],
  );
  const { items, error } = useLiveList(open);
  const [conversation] = items;
  useReloadCardIfRefused(error);

  const [onScreen, online] = [useOnScreen(), useOnline()];
  const isReader = [null, account.userId].includes(conversation?.assigneeId ?? null);
  const seenAt =
    onScreen && online && isReader && conversation?.unread ? conversation.previewAt : null;
  useEffect(() => {
    if (conversationId === null || seenAt === null) return;
    // `perform` logs a failure, and the count then stays until the next look.
    account.perform('inbox.markRead', { conversationId, seenAt }).catch(() => undefined);
  }, [account, conversationId, seenAt]);

  return conversation;
}
