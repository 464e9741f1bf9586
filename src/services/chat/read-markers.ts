import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Message } from '@schemas/message';
import type { TeamChat } from '@schemas/team-chat';
import { reasonOf } from '@/api-client/refusal-error';
import { createSerial } from '@/utils/serial';
import type { ListState } from '../live/live-list';
import type { Account } from '../session/account';

const UNREPORTED = 'read-markers';
const RETRY_MS = 15_000;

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

type Loaded = Pick<ListState<Message>, 'items' | 'hasMore'>;

function reachesBackTo({ items, hasMore }: Loaded, at: number): boolean {
  return !hasMore || (items.at(-1)?.sentAt ?? 0) <= at;
}

/** Whether the first unread message lies before the loaded ones. */
export function unreadStartsEarlier(
  latest: Loaded,
  userId: string,
  { since, count }: { since: number; count: number },
): boolean {
  // The marker needs a loaded message before it.
  const incoming = latest.items.slice(0, -1).filter(({ authorId }) => authorId !== userId);
  return !reachesBackTo(latest, since) && count > incoming.length;
}

/** The oldest message of others in a span of time, if the loaded ones reach back to its start. */
export function firstUnread(
  loaded: Loaded,
  userId: string,
  { since, until }: { since: number; until: number },
): string | null {
  if (!reachesBackTo(loaded, since)) return null;
  const unread = loaded.items.filter(
    ({ authorId, sentAt }) => authorId !== userId && sentAt > since && sentAt <= until,
  );
  return unread.at(-1)?.id ?? null;
}

export function startReadMarkers(
  account: Pick<Account, 'saved' | 'network' | 'perform' | 'log' | 'onClose'>,
): ReadMarkers {
  const { saved, network, log } = account;
  const seen = createStore<Seen>(() => ({}));
  const unreported = new Map<string, number>();
  const inTurn = createSerial();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function save(): void {
    saved.kept.write(UNREPORTED, [...unreported]).catch(log.failure('saving read markers'));
  }

  function note(chatId: string, upTo: number): boolean {
    if (upTo <= (seen.getState()[chatId] ?? 0)) return false;
    seen.setState({ [chatId]: upTo });
    unreported.set(chatId, upTo);
    return true;
  }

  async function reportEach(): Promise<void> {
    clearTimeout(timer);
    for (const [chatId, upTo] of [...unreported]) {
      if (closed || !network.getState().online) return;
      const settled = await account.perform('chat.markRead', { chatId, upTo }).then(
        () => true,
        (error: unknown) => reasonOf(error) === 'forbidden',
      );
      if (!settled) return void (timer = setTimeout(() => void report(), RETRY_MS));
      if (unreported.get(chatId) === upTo) unreported.delete(chatId);
      save();
    }
  }
  const report = (): Promise<void> => inTurn(reportEach);

  inTurn(async () => {
    const markers = await saved.kept.read<[string, number][]>(UNREPORTED);
    for (const marker of markers ?? []) note(...marker);
    await reportEach();
  }).catch(log.failure('reading read markers'));

  const unsubscribe = network.subscribe(() => void report());
  account.onClose(() => {
    closed = true;
    clearTimeout(timer);
    unsubscribe();
  });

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
