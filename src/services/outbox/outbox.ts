import type { NewMessage } from '@/api-client/messages';
import type { Account } from '../session/account';
import type { Courier } from './courier';
import { createDeliveries } from './deliveries';
import { createLanes } from './lanes';
import { openQueue, type OutboxItem, type Queue } from './queue';
import { createUploads, needsUpload, type Uploads } from './uploads';

export interface Outbox extends Pick<Queue, 'store'>, Pick<Uploads, 'progress'> {
  /** Shows the message at once and resolves when it is stored. Only then is it sent. */
  send(message: NewMessage): Promise<void>;
  retry(id: string): void;
  /** False for a message that may reach the server whatever the phone does now. */
  mayDiscard(id: string): boolean;
  discard(id: string): void;
  /** A timeline has the server's copy of these, whatever their attempts reported. */
  confirm(ids: ReadonlySet<string>): void;
  unsentCount(): number;
  /** Tries everything that is pending, and resolves when no attempt is running. */
  flush(): Promise<void>;
}

/** Sends messages in order per conversation, each exactly once, across disconnects and restarts. */
export function startOutbox(
  account: Pick<Account, 'saved' | 'network' | 'log' | 'onClose'>,
  courier: Courier,
): Outbox {
  const { network, log, onClose } = account;
  const queue = openQueue(account, advance);
  const lanes = createLanes(advance);
  const uploads = createUploads({ queue, courier, log }, advance);
  const deliveries = createDeliveries({ queue, courier, log }, arrived);
  const items = (): OutboxItem[] => queue.store.getState().items;
  let closed = false;

  /** Starts each conversation's first upload and first delivery. */
  function advance(): void {
    if (closed || !network.getState().online) return;
    for (const item of queue.due()) uploads.forgetIfOld(item);
    const [uploading, blocked] = [new Set<string>(), new Set<string>()];
    for (const item of queue.due()) {
      const { id, conversationId } = item;
      if (!needsUpload(item)) {
        if (!blocked.has(conversationId)) lanes.run(conversationId, deliveries.attempt(item));
        blocked.add(conversationId);
      } else if (!uploading.has(conversationId)) {
        lanes.run(id, uploads.attempt(item));
        uploading.add(conversationId);
        if (uploads.holdsPlace(item)) blocked.add(conversationId);
      }
    }
  }

  function releaseFiles(id: string): void {
    const item = queue.find(id);
    if (!item || item.sendState === 'sent') return;
    for (const file of item.attachments)
      courier.release(file).catch(log.failure('removing a file'));
  }

  function arrived(id: string): void {
    releaseFiles(id);
    queue.update(id, { sendState: 'sent' });
  }

  function drop(id: string): void {
    lanes.clear(id);
    releaseFiles(id);
    queue.remove(id);
    advance();
  }

  const mayDiscard = (id: string): boolean =>
    !deliveries.isUnderWay(id) && queue.find(id)?.sendState !== 'sent';

  const unsubscribe = network.subscribe(() => {
    lanes.clearAll();
    advance();
  });
  onClose(() => {
    closed = true;
    unsubscribe();
    lanes.clearAll();
  });

  return {
    store: queue.store,
    progress: uploads.progress,
    mayDiscard,
    send: (message) => queue.add(message).then(advance),
    retry(id) {
      if (queue.find(id)?.sendState !== 'failed') return;
      queue.update(id, { sendState: 'pending', failures: 0, reason: null });
      advance();
    },
    discard(id) {
      if (mayDiscard(id)) drop(id);
    },
    confirm(ids) {
      for (const { id } of items()) if (ids.has(id)) drop(id);
    },
    unsentCount: () => items().filter(({ sendState }) => sendState !== 'sent').length,
    flush: () => queue.loaded.then(lanes.flush),
  };
}
