import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@schemas/device';
import type { MessagePush } from '@schemas/push';
import type { Unsubscribe } from '@/platform/subscription';
import type { Account } from '../session/account';

export interface Notices {
  /** The notification that the user tapped, until a screen has taken it. */
  tapped: StoreApi<{ notice: MessagePush | null }>;
  /** For a listener that saw a new message. With a gateway, the server's push announces it. */
  raise(compose: (language: Language) => MessagePush): void;
  /** Clears these conversations' notifications, and raises none until it is undone. */
  onScreen(conversationIds: string[]): Unsubscribe;
}

export function startNotices(
  account: Pick<Account, 'platform' | 'userId' | 'settings' | 'i18n' | 'log' | 'onClose'>,
): Notices {
  const { userId, log } = account;
  const { push, notifications, foreground } = account.platform;
  const tapped = createStore<{ notice: MessagePush | null }>(() => ({ notice: null }));
  const screens = new Set<string[]>();
  let closed = false;

  function show(notice: MessagePush): void {
    if (closed || notice.userId !== userId) return;
    const open = [...screens].some((ids) => ids.includes(notice.conversationId));
    if (open && foreground.isActive()) return;
    notifications.show(notice, account.i18n.t('chat:messages')).catch(log.failure('notifying'));
  }

  const subscriptions = [
    push?.onMessage(show),
    notifications.onTap((notice) => {
      if (notice.userId === userId) tapped.setState({ notice });
    }),
  ];
  account.onClose(() => {
    closed = true;
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
  });

  return {
    tapped,
    raise(compose) {
      if (!push) show(compose(account.settings.store.getState().language));
    },
    onScreen(conversationIds) {
      const screen = [...conversationIds];
      screens.add(screen);
      for (const id of screen) notifications.dismiss(id).catch(log.failure('clearing a notice'));
      return () => void screens.delete(screen);
    },
  };
}
