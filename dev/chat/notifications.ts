import { createStore } from 'zustand/vanilla';
import type { MessagePush } from '@schemas/push';
import type { MessageNotifications } from '@/platform/chat-parts';

/** The message notifications in the drawn shade, newest first. */
export const messageShade = createStore<{ notices: MessagePush[] }>(() => ({ notices: [] }));

const tapHandlers = new Set<(notice: MessagePush) => void>();

function dismissNotice(conversationId: string): void {
  messageShade.setState(({ notices }) => ({
    notices: notices.filter((notice) => notice.conversationId !== conversationId),
  }));
}

export function tapNotice(notice: MessagePush): void {
  dismissNotice(notice.conversationId);
  tapHandlers.forEach((handler) => handler(notice));
}

export const browserNotifications: MessageNotifications = {
  async show(notice) {
    dismissNotice(notice.conversationId);
    messageShade.setState(({ notices }) => ({ notices: [notice, ...notices] }));
  },
  dismiss: async (conversationId) => dismissNotice(conversationId),
  dismissAll: async () => messageShade.setState({ notices: [] }),
  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
