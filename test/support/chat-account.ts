import { createStore } from 'zustand/vanilla';
import { createDiagnosticLog } from '@/services/diagnostics/diagnostic-log';
import { openSavedData } from '@/services/storage/saved-data';
import { memoryStorage } from './memory-storage';

/** As much of an account as the chat services need, on a storage that can outlive it. */
export function chatAccount({ storage = memoryStorage() as any, online = true } = {}) {
  const cleanUps = [];
  let killed = false;
  // A killed process finishes none of the writes that it had queued.
  const whileAlive = new Proxy(storage, {
    get: (_, method) => (killed ? () => new Promise(() => {}) : storage[method]),
  });
  return {
    userId: 'anna',
    storage,
    saved: openSavedData(whileAlive),
    network: createStore(() => ({ online, path: 'wifi' })),
    log: createDiagnosticLog(),
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    kill() {
      killed = true;
      cleanUps.forEach((cleanUp) => cleanUp());
    },
  };
}

export function newMessage(id: string, { conversationId = 'chat', withFile = false } = {}) {
  const file = { id: `file-${id}`, type: 'file' as const, name: 'a.pdf', sizeBytes: 100, url: '' };
  const attachments = withFile ? [file] : [];
  return {
    id,
    kind: 'team' as const,
    conversationId,
    text: id,
    replyToId: null,
    quote: null,
    attachments,
  };
}
