import { Fragment, type VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { VisitorMessage } from '@schemas/web-chat';
import type { Chat } from '../chat/chat';
import type { ChatState } from '../chat/state';
import { words } from '../words';
import { formatDay } from './formats';
import { MessageRow, UnsentRow } from './message-row';

interface MessageListProps {
  chat: Chat;
  state: ChatState;
  onReply: (message: VisitorMessage) => void;
}

export function MessageList({ chat, state, onReply }: MessageListProps): VNode {
  const { isLoaded, hasEarlier, unsent } = state;
  const [menuId, setMenuId] = useState<string | null>(null);
  const scroller = useRef<HTMLDivElement>(null);
  // A poll can bring a message before its own request has been answered.
  const messages = state.messages.filter(({ id }) => !unsent.some(({ key }) => id.endsWith(key)));

  const newestKey = unsent.at(-1)?.key;
  useLayoutEffect(() => {
    if (newestKey) scroller.current?.scrollTo({ top: 0 });
  }, [newestKey]);

  return (
    <div
      ref={scroller}
      class="scroller from-end"
      role="log"
      aria-label={words.messages}
      tabIndex={0}
    >
      <div class="messages">
        {!isLoaded && <p class="day">{words.loading}</p>}
        {hasEarlier && (
          <button class="link" onClick={() => chat.loadEarlier()}>
            {words.earlier}
          </button>
        )}
        {messages.map((message, index) => {
          const day = formatDay(message.sentAt);
          return (
            <Fragment key={message.id}>
              {day !== formatDay(messages[index - 1]?.sentAt ?? 0) && <p class="day">{day}</p>}
              <MessageRow
                chat={chat}
                message={message}
                hasMenu={menuId === message.id}
                onMenu={(isShown) => setMenuId(isShown ? message.id : null)}
                onReply={() => onReply(message)}
              />
            </Fragment>
          );
        })}
        {unsent.map((message) => (
          <UnsentRow key={message.key} chat={chat} message={message} />
        ))}
      </div>
    </div>
  );
}
