import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { VisitorMessage } from '@schemas/web-chat';
import type { Chat } from '../chat/chat';
import { words } from '../words';
import { Composer } from './composer';
import { Icon, IconButton } from './icon';
import { MessageList } from './message-list';
import { Welcome } from './welcome';

export function Widget({ chat, title }: { chat: Chat; title: string }): VNode {
  const [state, setState] = useState(chat.store.get());
  const [replyTo, setReplyTo] = useState<VisitorMessage | null>(null);
  const launcher = useRef<HTMLButtonElement>(null);
  const panel = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => chat.store.subscribe(setState), [chat]);

  const { isOpen, isLoaded, messages, unsent, trouble } = state;
  const readUpTo = chat.saved.get('readUpTo');
  const unread = messages.filter(({ mine, sentAt }) => !mine && sentAt > readUpTo).length;
  const isNew = messages.length + unsent.length === 0 && (isLoaded || readUpTo === 0);

  useLayoutEffect(() => {
    if (!isOpen) return;
    const opener = launcher.current;
    // On a phone, a focused field would put the keyboard over the messages.
    const isTouch = matchMedia('(pointer: coarse)').matches;
    (isTouch ? panel.current : panel.current?.querySelector('textarea'))?.focus();
    return () => opener?.focus();
  }, [isOpen]);

  return (
    <>
      <button
        ref={launcher}
        class="launcher"
        hidden={isOpen}
        aria-label={unread > 0 ? `${words.openUnread} ${unread}` : words.open}
        onClick={() => chat.setOpen(true)}
      >
        <Icon name="chat" />
        {unread > 0 && <span class="unread">{unread}</span>}
      </button>
      <div
        ref={panel}
        class="panel"
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        hidden={!isOpen}
        onKeyDown={({ key }) => key === 'Escape' && chat.setOpen(false)}
      >
        <div class="header">
          <span class="mark">
            <Icon name="chat" />
          </span>
          <div class="grow">
            <h2 class="line">{title}</h2>
            <p class="line muted">{words.subtitle}</p>
          </div>
          <IconButton icon="close" label={words.close} onClick={() => chat.setOpen(false)} />
        </div>
        {trouble && (
          <p class="banner" role="status">
            {words[trouble]}
          </p>
        )}
        {isOpen &&
          (isNew ? (
            <Welcome saved={chat.saved} />
          ) : (
            <MessageList chat={chat} state={state} onReply={setReplyTo} />
          ))}
        <Composer chat={chat} state={state} replyTo={replyTo} onEndReply={() => setReplyTo(null)} />
      </div>
    </>
  );
}
