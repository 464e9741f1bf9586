import { reasonOf } from '@/api-client/refusal-error';
import { within } from '@/utils/within';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import type { Courier } from './courier';
import type { Attempt } from './lanes';
import type { OutboxItem, Queue } from './queue';

const MOST_FAILURES = 3;
/** Firestore never gives up on a write by itself. */
const ANSWER_WITHIN_MS = 12_000;
const REST_MS = 2000;
const SIGNED_OUT_REST_MS = 30_000;

export interface Deliveries {
  /** The server has not answered for this message, so it may still arrive. */
  isUnderWay(id: string): boolean;
  attempt(item: OutboxItem): Attempt;
}

export function createDeliveries(
  { queue, courier, log }: { queue: Queue; courier: Courier; log: DiagnosticLog },
  onArrival: (id: string) => void,
): Deliveries {
  const underWay = new Map<string, Promise<void>>();

  /** A write that timed out is still in Firestore's own queue, so a retry waits for that one. */
  function deliver(item: OutboxItem): Promise<void> {
    const delivery =
      underWay.get(item.id) ??
      courier
        .deliver(item)
        .then(() => onArrival(item.id))
        .finally(() => underWay.delete(item.id));
    underWay.set(item.id, delivery);
    return delivery;
  }

  function afterFailure(item: OutboxItem, error: unknown): number {
    log.failure('sending a message')(error);
    const reason = reasonOf(error);
    // The message is not at fault: it waits for its author to sign in again.
    if (reason === 'expired') return SIGNED_OUT_REST_MS;
    const failures = item.failures + 1;
    if (failures < MOST_FAILURES) {
      queue.update(item.id, { failures });
      return REST_MS * failures;
    }
    queue.update(item.id, { failures, sendState: 'failed', reason });
    return 0;
  }

  return {
    isUnderWay: (id) => underWay.has(id),
    attempt: (item) => (signal) =>
      within(ANSWER_WITHIN_MS, deliver(item)).then(
        () => 0,
        // An attempt that a change of network cut short does not count.
        (error: unknown) => (signal.aborted ? 0 : afterFailure(item, error)),
      ),
  };
}
