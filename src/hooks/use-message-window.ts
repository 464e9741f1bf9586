import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Message } from '@schemas/message';
import {
  createMessageWindow,
  type WindowControls,
  type WindowState,
} from '@/services/chat/message-window';
import { useOnScreen } from './use-on-screen';
import { useWorkspace } from './use-services';

export type WindowView = WindowState & WindowControls;

/** The messages of some conversations, for a screen. While it is seen, they raise no notification. */
export function useMessageWindow(kind: Message['kind'], ids: string[]): WindowView {
  const { account, chat } = useWorkspace();
  const conversationIds = useShallow((same: string[]) => same)([...ids].sort());
  const { store, open, ...controls } = useMemo(
    () => createMessageWindow(account, chat.outbox, { kind, conversationIds }),
    [account, chat, kind, conversationIds],
  );
  useEffect(() => open(), [open]);

  const onScreen = useOnScreen();
  useEffect(
    () => (onScreen ? chat.notices.onScreen(conversationIds) : undefined),
    [onScreen, chat, conversationIds],
  );
  return { ...useStore(store), ...controls };
}
