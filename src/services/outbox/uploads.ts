import { createStore, type StoreApi } from 'zustand/vanilla';
import { totalBytes, UNSENT_UPLOAD_KEPT_MS, type Attachment } from '@schemas/message';
import { reasonOf } from '@/api-client/refusal-error';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import type { Courier } from './courier';
import type { Attempt } from './lanes';
import type { OutboxItem, Queue } from './queue';

/** A quick upload keeps its place in the chat. After this long, later texts go ahead of it. */
const HOLDS_PLACE_MS = 5000;
const STALLED_MS = 60_000;
const FIRST_REST_MS = 2000;
const LONGEST_REST_MS = 60_000;
const TRUSTED_FOR_MS = UNSENT_UPLOAD_KEPT_MS / 3;

/** Trying again cannot cure these. Any other failure leaves the message pending. */
const FINAL_REASONS = ['forbidden', 'invalid', 'file-gone', 'no-media-store'];

export interface Uploads {
  /** By message: the share of its bytes that has gone out, while an upload runs. */
  progress: StoreApi<Record<string, number | undefined>>;
  holdsPlace(item: OutboxItem): boolean;
  /** Has a message that waited for long upload again, before the server deletes its files. */
  forgetIfOld(item: OutboxItem): void;
  attempt(item: OutboxItem): Attempt;
}

export function needsUpload({ attachments }: Pick<OutboxItem, 'attachments'>): boolean {
  return attachments.some((file) => !file.url);
}

export function createUploads(
  { queue, courier, log }: { queue: Queue; courier: Courier; log: DiagnosticLog },
  onStepAside: () => void,
): Uploads {
  const progress = createStore<Record<string, number | undefined>>(() => ({}));
  /** The messages that lost their place, with the rest that follows their next failure. */
  const delayed = new Map<string, number>();
  const forgottenAt = new Map<string, number>();

  function stepAside(id: string, nextRestMs = delayed.get(id) ?? FIRST_REST_MS): void {
    delayed.set(id, nextRestMs);
    onStepAside();
  }

  /** Gives up on a connection that has gone quiet, even if the media store never would. */
  function uploadOne(item: OutboxItem, file: Attachment, calledOff: AbortSignal): Promise<string> {
    const done = totalBytes(item.attachments.filter(({ url }) => url));
    const controller = new AbortController();
    const { signal } = controller;
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    let over = false;

    function onProgress(sentBytes: number): void {
      if (over) return;
      clearTimeout(watchdog);
      watchdog = setTimeout(() => controller.abort(), STALLED_MS);
      progress.setState({ [item.id]: (done + sentBytes) / (totalBytes(item.attachments) || 1) });
    }

    onProgress(0);
    calledOff.addEventListener('abort', () => controller.abort());
    return new Promise<string>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The upload was stopped')));
      courier.upload(item, file, { signal, onProgress }).then(resolve, reject);
    }).finally(() => {
      over = true;
      clearTimeout(watchdog);
    });
  }

  async function uploadAll(item: OutboxItem, signal: AbortSignal): Promise<void> {
    let { attachments } = item;
    for (const file of attachments.filter(({ url }) => !url)) {
      if (signal.aborted) return;
      const url = await uploadOne({ ...item, attachments }, file, signal);
      attachments = attachments.map((other) => (other === file ? { ...file, url } : other));
      queue.update(item.id, { attachments });
    }
    delayed.delete(item.id);
  }

  function afterFailure({ id }: OutboxItem, error: unknown): number {
    log.failure('uploading')(error);
    const reason = reasonOf(error);
    if (FINAL_REASONS.includes(reason)) {
      queue.update(id, { sendState: 'failed', reason });
      return 0;
    }
    const restMs = delayed.get(id) ?? FIRST_REST_MS;
    stepAside(id, Math.min(restMs * 2, LONGEST_REST_MS));
    return restMs;
  }

  return {
    progress,
    holdsPlace: ({ id }) => !delayed.has(id),

    forgetIfOld({ id, queuedAt, attachments }) {
      const age = Date.now() - (forgottenAt.get(id) ?? queuedAt);
      if (attachments.length === 0 || age < TRUSTED_FOR_MS) return;
      forgottenAt.set(id, Date.now());
      queue.update(id, { attachments: attachments.map((file) => ({ ...file, url: '' })) });
    },

    attempt: (item) => async (signal) => {
      const patience = setTimeout(() => stepAside(item.id), HOLDS_PLACE_MS);
      try {
        await uploadAll(item, signal);
        return 0;
      } catch (error) {
        return signal.aborted ? 0 : afterFailure(item, error);
      } finally {
        clearTimeout(patience);
        progress.setState({ [item.id]: undefined });
      }
    },
  };
}
