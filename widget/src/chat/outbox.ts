import { ApiError, type Api } from './api';
import type { Saved, Unsent } from './saved';
import { merged, troubleOf, type Store } from './state';

const MAX_REFUSALS = 3;
const LONGEST_PAUSE_MS = 15_000;

export interface Outbox {
  add(message: Pick<Unsent, 'text' | 'replyToId' | 'quote'>, files: File[]): void;
  retry(key: string): void;
  remove(key: string): void;
  flush(): Promise<void>;
}

function newKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return [...bytes].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A file that was moved or changed after it was picked fails a request as an outage does. */
async function stillReadable(files: File[]): Promise<File[]> {
  const checks = files.map((file) =>
    file
      .slice(0, 1)
      .arrayBuffer()
      .then(
        () => [file],
        () => [],
      ),
  );
  return (await Promise.all(checks)).flat();
}

/** Sends in order. Without a connection a message waits however long, also across a reload. */
export function createOutbox(api: Api, saved: Saved, store: Store): Outbox {
  const filesOf = new Map<string, File[]>();
  let isFlushing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let refusals = 0;

  function keep(unsent: Unsent[]): void {
    saved.set('unsent', unsent);
    store.set({ unsent });
  }

  function mark(key: string, failed: boolean): void {
    keep(saved.get('unsent').map((each) => (each.key === key ? { ...each, failed } : each)));
  }

  function remove(key: string): void {
    filesOf.delete(key);
    keep(saved.get('unsent').filter((each) => each.key !== key));
  }

  async function send({ key, text, replyToId, fileNames }: Unsent): Promise<void> {
    const files = await stillReadable(filesOf.get(key) ?? []);
    if (text || files.length > 0) {
      const who = { name: saved.get('name'), email: saved.get('email') };
      const message = await api('send', { key, text, replyToId, ...who }, files);
      store.set({ messages: merged(store.get().messages, [message]), trouble: null });
      if (message.files.filter(({ stored }) => stored).length === fileNames.length) return;
    }
    if (files.length < fileNames.length) store.set({ notice: 'filesLost' });
  }

  async function flush(): Promise<void> {
    store.set({ unsent: saved.get('unsent') });
    const next = store.get().unsent.find(({ failed }) => !failed);
    if (isFlushing || !next) return;
    isFlushing = true;
    clearTimeout(timer);
    try {
      await send(next);
      remove(next.key);
      failures = refusals = 0;
    } catch (error) {
      failures += 1;
      if (!(error instanceof ApiError)) store.set({ trouble: troubleOf(error) });
      else if (error.status !== 429 && ++refusals === MAX_REFUSALS) {
        mark(next.key, true);
        failures = refusals = 0;
      }
    }
    isFlushing = false;
    timer = setTimeout(() => void flush(), Math.min(failures * 1000, LONGEST_PAUSE_MS));
  }

  return {
    flush,
    remove,
    add(message, files) {
      const key = newKey();
      filesOf.set(key, files);
      keep([...saved.get('unsent'), { ...message, key, fileNames: files.map(({ name }) => name) }]);
      void flush();
    },
    retry(key) {
      mark(key, false);
      void flush();
    },
  };
}
