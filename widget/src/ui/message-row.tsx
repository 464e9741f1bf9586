import type { ComponentChildren, VNode } from 'preact';
import { useRef } from 'preact/hooks';
import { REACTION_EMOJI } from '@schemas/message';
import type { VisitorMessage } from '@schemas/web-chat';
import type { Chat } from '../chat/chat';
import type { Unsent } from '../chat/saved';
import { words } from '../words';
import { FileLabel, FileView } from './file-view';
import { formatTime } from './formats';
import { IconButton } from './icon';

const WEB_ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,:;!?)»])/;

type BubbleProps = Pick<VisitorMessage, 'mine' | 'text' | 'quote'> & {
  footer: string;
  children: ComponentChildren;
};

function Bubble({ mine, text, quote, footer, children }: BubbleProps): VNode {
  const linked = text.split(WEB_ADDRESS).map((part, index) =>
    index % 2 ? (
      <a href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    ),
  );
  return (
    <div class="bubble">
      {mine && <span class="unseen">{words.you}</span>}
      {quote && <blockquote dir="auto">{quote}</blockquote>}
      {children}
      {text && <p dir="auto">{linked}</p>}
      <small>{footer}</small>
    </div>
  );
}

interface MessageRowProps {
  chat: Chat;
  message: VisitorMessage;
  hasMenu: boolean;
  onMenu: (isShown: boolean) => void;
  onReply: () => void;
}

export function MessageRow({ chat, message, hasMenu, onMenu, onReply }: MessageRowProps): VNode {
  const { id, mine, files, reactions, sentAt } = message;
  const row = useRef<HTMLDivElement>(null);

  function toggle(emoji: string): void {
    chat.react(id, emoji, !reactions.some((each) => each.emoji === emoji && each.mine));
  }

  function fromMenu(act: () => void): void {
    row.current?.querySelector<HTMLElement>('.more')?.focus();
    onMenu(false);
    act();
  }

  return (
    <div ref={row} class={mine ? 'message mine' : 'message'}>
      <div class="beside">
        <Bubble {...message} footer={formatTime(sentAt)}>
          {files.map((file) => (
            <FileView key={file.id} chat={chat} messageId={id} file={file} />
          ))}
        </Bubble>
        <IconButton
          class="round more"
          icon="more"
          label={words.actions}
          aria-expanded={hasMenu}
          onClick={() => onMenu(!hasMenu)}
        />
      </div>
      {hasMenu && (
        <div class="menu">
          {REACTION_EMOJI.map((emoji) => (
            <button key={emoji} class="round" onClick={() => fromMenu(() => toggle(emoji))}>
              {emoji}
            </button>
          ))}
          <IconButton icon="reply" label={words.reply} onClick={() => fromMenu(onReply)} />
        </div>
      )}
      {reactions.length > 0 && (
        <div class="reactions">
          {reactions.map(({ emoji, count, mine }) => (
            <button key={emoji} aria-pressed={mine} onClick={() => toggle(emoji)}>
              <span>
                {emoji} {count}
              </span>
            </button>
          ))}
        </div>
      )}
    </div>
  );
}

export function UnsentRow({ chat, message }: { chat: Chat; message: Unsent }): VNode {
  const { key, text, quote, fileNames, failed } = message;
  return (
    <div class={failed ? 'message mine failed' : 'message mine'}>
      <div class="beside">
        <Bubble mine text={text} quote={quote} footer={failed ? words.failed : words.sending}>
          {fileNames.map((name, index) => (
            <span key={index} class="file">
              <FileLabel name={name} />
            </span>
          ))}
        </Bubble>
      </div>
      {failed && (
        <div>
          <button class="link" onClick={() => chat.remove(key)}>
            {words.remove}
          </button>
          <button class="link" onClick={() => chat.retry(key)}>
            {words.retry}
          </button>
        </div>
      )}
    </div>
  );
}
