import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { VisitorMessage } from '@schemas/web-chat';
import type { Chat } from '../chat/chat';
import { words } from '../words';
import { formatSize } from './formats';
import { Icon } from './icon';

export function FileLabel({ name, detail }: { name: string; detail?: string }): VNode {
  return (
    <>
      <Icon name="file" />
      <span class="grow">
        <span class="line">{name}</span>
        {detail && <span class="size">{detail}</span>}
      </span>
    </>
  );
}

interface FileViewProps {
  chat: Chat;
  messageId: string;
  file: VisitorMessage['files'][number];
}

/** A picture or a video where the browser can show it, and otherwise the file's name. */
export function FileView({ chat, messageId, file }: FileViewProps): VNode {
  const { id, name, type, stored, sizeBytes } = file;
  const [source, setSource] = useState('');
  const showName = (): void => setSource('');

  useEffect(() => {
    if (stored && type !== 'file') chat.linkTo(messageId, id).then(setSource, () => setSource(''));
  }, [chat, messageId, id, stored, type]);

  function save(): void {
    // The link serves a download, so the page stays where it is.
    chat.linkTo(messageId, id).then(
      (href) => Object.assign(document.createElement('a'), { href, download: name }).click(),
      () => chat.store.set({ notice: 'actionFailed' }),
    );
  }

  if (source && type === 'video') {
    return (
      <video
        class="media"
        src={source}
        aria-label={name}
        controls
        preload="metadata"
        onError={showName}
      />
    );
  }
  return (
    <button class={source ? 'picture' : 'file'} disabled={!stored} onClick={save}>
      {source ? (
        <img class="media" src={source} alt={name} onError={showName} />
      ) : (
        <FileLabel name={name} detail={stored ? formatSize(sizeBytes) : words.notStored} />
      )}
    </button>
  );
}
