import type { Observer } from '@/api-client/documents';
import type { Unsubscribe } from '@/platform/subscription';
import type { Account } from '../session/account';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface Watch {
  /** Listens afresh, now. */
  restart: () => void;
  stop: () => void;
}

/** A Firestore listener dies on its first error. This starts it again, less and less often. */
export function keepWatching<Value>(
  account: Pick<Account, 'noteRefusal'>,
  listen: (observer: Observer<Value>) => Unsubscribe,
  observer: Observer<Value>,
): Watch {
  let unsubscribe: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  function restart(): void {
    clearTimeout(timer);
    unsubscribe?.();
    if (stopped) return;
    unsubscribe = listen({
      next(value) {
        retryMs = FIRST_RETRY_MS;
        observer.next(value);
      },
      error(error) {
        timer = setTimeout(restart, retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        account.noteRefusal(error);
        observer.error(error);
      },
    });
  }

  restart();
  return {
    restart,
    stop() {
      stopped = true;
      restart();
    },
  };
}
