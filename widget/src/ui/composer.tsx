import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { MAX_ATTACHMENTS, MAX_TEXT_LENGTH } from '@schemas/message';
import { MAX_VISITOR_BYTES, type VisitorMessage } from '@schemas/web-chat';
import type { Chat } from '../chat/chat';
import type { ChatState } from '../chat/state';
import { words } from '../words';
import { FileLabel } from './file-view';
import { formatSize } from './formats';
import { Icon, IconButton } from './icon';

interface ComposerProps {
  chat: Chat;
  state: ChatState;
  replyTo: VisitorMessage | null;
  onEndReply: () => void;
}

function refusalOf(files: File[]): ChatState['notice'] {
  if (files.length > MAX_ATTACHMENTS) return 'tooManyFiles';
  return files.reduce((sum, { size }) => sum + size, 0) > MAX_VISITOR_BYTES ? 'tooLarge' : null;
}

function fitToText(field: HTMLTextAreaElement): void {
  field.style.height = '0';
  field.style.height = `${field.scrollHeight + field.offsetHeight - field.clientHeight}px`;
}

export function Composer({ chat, state, replyTo, onEndReply }: ComposerProps): VNode {
  const [text, setText] = useState(chat.saved.get('draft'));
  const [files, setFiles] = useState<File[]>([]);
  const field = useRef<HTMLTextAreaElement>(null);
  const picker = useRef<HTMLInputElement>(null);
  const quote = replyTo && (replyTo.text || (replyTo.files[0]?.name ?? null));
  const isEmpty = text.trim() === '' && files.length === 0;

  useLayoutEffect(() => {
    if (replyTo) field.current?.focus();
  }, [replyTo]);

  useLayoutEffect(() => fitToText(field.current!), [text, state.isOpen]);

  function write(typed: string): void {
    setText(typed);
    chat.saved.set('draft', typed);
    if (state.notice) chat.store.set({ notice: null });
  }

  function attach(chosen: Iterable<File>): void {
    const all = [...files, ...chosen];
    const notice = refusalOf(all);
    chat.store.set({ notice });
    if (!notice) setFiles(all);
  }

  function submit(event: Event): void {
    event.preventDefault();
    if (isEmpty) return;
    if (text.trim().length > MAX_TEXT_LENGTH) return chat.store.set({ notice: 'tooLong' });
    chat.send({ text: text.trim(), replyToId: replyTo?.id ?? null, quote }, files);
    write('');
    setFiles([]);
    onEndReply();
    field.current?.focus();
  }

  function sendOnEnter(event: KeyboardEvent): void {
    const breaksLine =
      event.shiftKey || event.isComposing || matchMedia('(pointer: coarse)').matches;
    if (event.key === 'Enter' && !breaksLine) submit(event);
  }

  return (
    <form class="composer" onSubmit={submit}>
      {state.notice && (
        <p class="banner" role="alert">
          {words[state.notice]}
        </p>
      )}
      <div class="extras">
        {replyTo && (
          <div class="extra">
            <Icon name="reply" />
            <span class="grow line">{quote}</span>
            <IconButton icon="close" label={words.cancelReply} onClick={onEndReply} />
          </div>
        )}
        {files.map((file, index) => (
          <div key={index} class="extra">
            <FileLabel name={file.name} detail={formatSize(file.size)} />
            <IconButton
              icon="close"
              label={`${words.remove} ${file.name}`}
              onClick={() => setFiles(files.filter((each) => each !== file))}
            />
          </div>
        ))}
      </div>
      <div class="controls">
        {state.acceptsFiles && (
          <IconButton icon="attach" label={words.attach} onClick={() => picker.current?.click()} />
        )}
        <input
          ref={picker}
          type="file"
          multiple
          hidden
          onChange={({ currentTarget }) => {
            attach(currentTarget.files ?? []);
            currentTarget.value = '';
          }}
        />
        <textarea
          ref={field}
          rows={1}
          dir="auto"
          aria-label={words.message}
          placeholder={words.message}
          value={text}
          onInput={({ currentTarget }) => write(currentTarget.value)}
          onKeyDown={sendOnEnter}
        />
        <IconButton
          type="submit"
          class="round send"
          icon="send"
          label={words.send}
          disabled={isEmpty}
        />
      </div>
    </form>
  );
}
