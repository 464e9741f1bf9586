import { useStore } from 'zustand';
import { EMPTY_DRAFT, type Draft } from '@/services/chat/drafts';
import { useWorkspace } from './use-services';

export function useDraft(conversationId: string): Draft {
  const { drafts } = useWorkspace().chat;
  return useStore(drafts.store, (all) => all[conversationId] ?? EMPTY_DRAFT);
}
