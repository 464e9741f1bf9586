import { createStore, type StoreApi } from 'zustand/vanilla';
import { TYPING_INTERVAL_MS, type TeamChat } from '@schemas/team-chat';
import type { Unsubscribe } from '@/platform/subscription';
import type { LiveList } from '../live/live-list';
import type { Account } from '../session/account';
import type { Drafts } from './drafts';

/** The server ignores a report that comes sooner than its interval, so the phone allows for jitter. */
const REPORT_EVERY_MS = TYPING_INTERVAL_MS + 1000;
const SHOWN_FOR_MS = REPORT_EVERY_MS + 2500;

/** By chat: the colleagues who are typing. */
export type Typists = StoreApi<Record<string, string[] | undefined>>;

/** Goes by changes of the typing field, not by its times: the phone's clock may be wrong. */
export function followTypists(
  { userId, onClose }: Pick<Account, 'userId' | 'onClose'>,
  chats: Pick<LiveList<TeamChat>, 'store'>,
): Typists {
  const store: Typists = createStore(() => ({}));
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function set(chatId: string, typistId: string, typing: boolean): void {
    const key = `${chatId}/${typistId}`;
    clearTimeout(timers.get(key));
    if (typing)
      timers.set(
        key,
        setTimeout(() => set(chatId, typistId, false), SHOWN_FOR_MS),
      );
    const others = (store.getState()[chatId] ?? []).filter((id) => id !== typistId);
    store.setState({ [chatId]: typing ? [...others, typistId] : others });
  }

  chats.store.subscribe(({ items }, before) => {
    if (before.source !== 'server' || items === before.items) return;
    const earlier = new Map(before.items.map((chat) => [chat.id, chat.typing]));
    for (const { id, typing } of items) {
      const was = earlier.get(id) ?? typing;
      for (const typistId of Object.keys({ ...was, ...typing })) {
        const changed = typing[typistId] !== was[typistId];
        if (changed && typistId !== userId) set(id, typistId, typistId in typing);
      }
    }
  });
  onClose(() => timers.forEach(clearTimeout));
  return store;
}

/** Tells a chat's members while its draft is being typed. */
export function reportTyping(
  { perform, network }: Pick<Account, 'perform' | 'network'>,
  drafts: Pick<Drafts, 'store'>,
  chatId: string,
): Unsubscribe {
  let reportedAt = 0;
  return drafts.store.subscribe((now, before) => {
    const text = now[chatId]?.text;
    if (!text || text === before[chatId]?.text || !network.getState().online) return;
    if (Math.abs(Date.now() - reportedAt) < REPORT_EVERY_MS) return;
    reportedAt = Date.now();
    // `perform` has logged the failure, and the next keystrokes report again.
    perform('chat.typing', { chatId }).catch(() => undefined);
  });
}
