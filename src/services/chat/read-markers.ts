import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TeamChat } from '@schemas/team-chat';
import { reasonOf } from '@/api-client/refusal-error';
import { keepSending } from '../live/keep-sending';
import type { Account } from '../session/account';

const UNREPORTED = 'read-markers';

/** By chat: how far the user has read on this phone. */
type Seen = Record<string, number>;

export interface ReadMarkers {
  seen: StoreApi<Seen>;
  /** Clears the count at once, and on the server as soon as it can be reached. */
  markRead(chatId: string, upTo: number): void;
  report(): Promise<void>;
}

export function unreadIn(chat: TeamChat, userId: string, seen: Seen): number {
  return (seen[chat.id] ?? 0) >= chat.lastMessageAt ? 0 : (chat.unread[userId] ?? 0);
}

function ignoreLostChat(error: unknown): void {
  if (reasonOf(error) !== 'forbidden') throw error;
}

export function startReadMarkers(
  account: Pick<Account, 'saved' | 'network' | 'perform' | 'log' | 'onClose'>,
): ReadMarkers {
  const { saved, log } = account;
  const seen = createStore<Seen>(() => ({}));
  const unreported = new Map<string, number>();

  function save(): void {
    saved.kept.write(UNREPORTED, [...unreported]).catch(log.failure('saving read markers'));
  }

  function note(chatId: string, upTo: number): boolean {
    if (upTo <= (seen.getState()[chatId] ?? 0)) return false;
    seen.setState({ [chatId]: upTo });
    unreported.set(chatId, upTo);
    return true;
  }

  const reportEach = keepSending(account, 'reporting read markers', async (maySend) => {
    const errors: unknown[] = [];
    for (const [chatId, upTo] of [...unreported]) {
      if (!maySend()) return;
      try {
        await account.perform('chat.markRead', { chatId, upTo }).catch(ignoreLostChat);
        if (unreported.get(chatId) === upTo) unreported.delete(chatId);
        save();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  });

  const loaded = saved.kept.read<[string, number][]>(UNREPORTED).then((markers) => {
    for (const marker of markers ?? []) note(...marker);
    // A chat that was read meanwhile has been saved over them.
    if (unreported.size > 0) save();
  }, log.failure('reading read markers'));
  const report = (): Promise<void> => loaded.then(reportEach);
  void report();

  return {
    seen,
    report,
    markRead(chatId, upTo) {
      if (!note(chatId, upTo)) return;
      save();
      void report();
    },
  };
}
