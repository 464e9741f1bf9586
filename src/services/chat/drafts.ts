import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS,
  MAX_TEXT_LENGTH,
  totalBytes,
  type Attachment,
} from '@schemas/message';
import type { NewMessage } from '@/api-client/messages';
import { RefusalError } from '@/api-client/refusal-error';
import type { PickedFile } from '@/platform/chat-parts';
import type { Outbox } from '../outbox/outbox';
import type { Account } from '../session/account';
import { loadKept } from '../storage/load-kept';

const PREFIX = 'draft/';
/** In characters, each of which may count twice towards the rules' 255. */
const LONGEST_FILE_NAME = 127;

export type Draft = Pick<NewMessage, 'text' | 'replyToId' | 'quote' | 'attachments'>;

export const EMPTY_DRAFT: Draft = { text: '', replyToId: null, quote: null, attachments: [] };

/** Where a composer's messages go. */
export interface Destination extends Pick<NewMessage, 'kind' | 'conversationId'> {
  /** The most that one message's files may weigh together, where its channel has a limit. */
  maxBytes?: number | null;
}

type FileProblem = 'tooLarge' | 'tooHeavy' | 'tooMany';

/** What is being written in each conversation. It survives a restart, picked files included. */
export interface Drafts {
  store: StoreApi<Record<string, Draft | undefined>>;
  change(conversationId: string, changes: Partial<Draft>): void;
  /** Adds a picked file, or says why not. */
  attach(to: Destination, type: Attachment['type'], file: PickedFile): Promise<FileProblem | null>;
  detach(conversationId: string, fileId: string): void;
  discard(conversationId: string): void;
  /** Moves the draft to the outbox. If that cannot store it, the draft comes back. */
  send(to: Destination): Promise<void>;
  /** Cancels an upload. The text and the reply that went with the files return to the composer. */
  takeBack(messageId: string): void;
}

export function hasContent({ text, attachments }: Draft): boolean {
  return text.trim() !== '' || attachments.length > 0;
}

/** By how many characters the text is too long to send. */
export function excessOf({ text }: Draft): number {
  return Math.max(0, text.trim().length - MAX_TEXT_LENGTH);
}

function problemWith(file: PickedFile, others: Attachment[], to: Destination): FileProblem | null {
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES) return 'tooLarge';
  if (to.maxBytes && totalBytes([...others, file]) > to.maxBytes) return 'tooHeavy';
  return others.length >= MAX_ATTACHMENTS ? 'tooMany' : null;
}

export function startDrafts(
  account: Pick<Account, 'saved' | 'platform' | 'log' | 'onClose'>,
  outbox: Pick<Outbox, 'send' | 'store' | 'mayDiscard' | 'discard'>,
  newId: () => string,
): Drafts {
  const { platform, log } = account;
  const { kept } = account.saved;
  const store = createStore<Record<string, Draft | undefined>>(() => ({}));
  const draftOf = (id: string): Draft => store.getState()[id] ?? EMPTY_DRAFT;

  void loadKept<Draft>(account, PREFIX, (saved) =>
    store.setState((typedMeanwhile) => ({ ...saved, ...typedMeanwhile })),
  );

  function save(id: string): void {
    const draft = draftOf(id);
    const saved = hasContent(draft) ? kept.write(PREFIX + id, draft) : kept.remove(PREFIX + id);
    saved.catch(log.failure('saving a draft'));
  }

  function change(id: string, changes: Partial<Draft>): void {
    store.setState({ [id]: { ...draftOf(id), ...changes } });
    save(id);
  }

  function detach(id: string, fileId: string): void {
    change(id, { attachments: draftOf(id).attachments.filter((file) => file.id !== fileId) });
    platform.unsentFiles.remove(fileId).catch(log.failure('removing a file'));
  }

  return {
    store,
    change,
    detach,

    async attach(to, type, picked) {
      const others = (): Attachment[] => draftOf(to.conversationId).attachments;
      const problem = problemWith(picked, others(), to);
      if (problem) return problem;
      const name = [...picked.name].slice(-LONGEST_FILE_NAME).join('');
      const file = { id: newId(), type, name, sizeBytes: picked.sizeBytes, url: '' };
      await platform.unsentFiles.keep(file, picked.uri).catch((error: unknown) => {
        log.failure('keeping a file')(error);
        throw new RefusalError({ reason: 'storage-full' });
      });
      change(to.conversationId, { attachments: [...others(), file] });
      return null;
    },

    discard(id) {
      for (const file of draftOf(id).attachments) detach(id, file.id);
      change(id, EMPTY_DRAFT);
    },

    takeBack(messageId) {
      const item = outbox.store.getState().items.find(({ id }) => id === messageId);
      if (!item || !outbox.mayDiscard(messageId)) return;
      const draft = draftOf(item.conversationId);
      const text = [item.text, draft.text].filter(Boolean).join('\n');
      const { replyToId, quote } = draft.replyToId ? draft : item;
      change(item.conversationId, { text, replyToId, quote });
      outbox.discard(messageId);
    },

    async send({ kind, conversationId }) {
      const draft = draftOf(conversationId);
      if (!hasContent(draft) || excessOf(draft) > 0) return;
      const text = draft.text.trim();
      const stored = outbox.send({ ...draft, id: newId(), kind, conversationId, text });
      // Storage keeps the draft until it has the message, so a crash loses nothing.
      store.setState({ [conversationId]: EMPTY_DRAFT });
      await stored.catch((error: unknown) => {
        change(conversationId, { ...draft, text: draft.text + draftOf(conversationId).text });
        throw error;
      });
      save(conversationId);
    },
  };
}
