import { withReaction, type Message, type ReactionEmoji } from '@schemas/message';
import { useAction } from '@/hooks/use-action';
import { useMe } from '@/hooks/use-services';

export function hasReacted({ reactions }: Message, emoji: ReactionEmoji, userId: string): boolean {
  return reactions.some((entry) => entry.emoji === emoji && entry.userIds.includes(userId));
}

/** The messages with the user's reaction already on them while the server is still asked. */
export function useReactions(messages: Message[]): {
  items: Message[];
  toggleReaction: (message: Message, emoji: ReactionEmoji) => void;
} {
  const userId = useMe().id;
  const { mutate, variables: asked, isPending } = useAction('chat.react');
  return {
    items: messages.map((message) =>
      isPending && message.id === asked.messageId
        ? { ...message, reactions: withReaction(message.reactions, { ...asked, userId }) }
        : message,
    ),
    toggleReaction: (message, emoji) =>
      mutate({ messageId: message.id, emoji, on: !hasReacted(message, emoji, userId) }),
  };
}
