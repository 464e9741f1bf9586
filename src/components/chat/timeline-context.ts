import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, type ReactNode } from 'react';
import type { Message, ReactionEmoji } from '@schemas/message';
import { fetchMessage } from '@/api-client/messages';
import type { WindowView } from '@/hooks/use-message-window';
import { useOnline, useWorkspace } from '@/hooks/use-services';

/** What a screen decides about its timeline's messages. */
export interface MessageOptions {
  window: WindowView;
  authorName: (message: Message) => string;
  /** Whether someone else's message carries their name and avatar. */
  showsAuthor?: (message: Message) => boolean;
  /** Whether it is drawn on the right. By default, the user's own are. */
  isOutgoing?: (message: Message) => boolean;
  /** Who has read a message. Without it there are no ticks. */
  readBy?: (message: Message) => string[];
  /** Inside the bubble, above and below the text. */
  renderHeader?: (message: Message) => ReactNode;
  renderFooter?: (message: Message) => ReactNode;
  /** Marks these words wherever they appear. */
  searchQuery?: string;
}

export interface TimelineControls extends MessageOptions {
  mayReply: (message: Message) => boolean;
  reply: (message: Message, quote: string | null) => void;
  toggleReaction: (message: Message, emoji: ReactionEmoji) => void;
  openMenu: (message: Message) => void;
}

export const TimelineContext = createContext<TimelineControls | null>(null);

export function useTimeline(): TimelineControls {
  const controls = useContext(TimelineContext);
  if (!controls) throw new Error('This component belongs inside a timeline');
  return controls;
}

/** The message that a reply answers: undefined while it is unknown, null if it is gone. */
export function useOriginal(id: string, conversationId: string): Message | null | undefined {
  const { backend } = useWorkspace().account;
  const shown = useTimeline().window.items.find((message) => message.id === id);
  const { data } = useQuery({
    queryKey: ['message', id],
    queryFn: () => fetchMessage(backend, id),
    enabled: useOnline() && !shown,
    staleTime: 60_000,
  });
  const original = shown ?? data;
  return original && original.conversationId !== conversationId ? null : original;
}
