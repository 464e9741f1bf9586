import { keepTrying } from '@/utils/keep-trying';
import type { Account } from '../session/account';

const WAITS_MS = [15_000, 15_000, 30_000, 60_000, 5 * 60_000];

/**
 * Sends what the phone owes the server: on request, when the network returns and after a failure.
 * A task of several requests asks `maySend` before each. The returned request never rejects.
 */
export function keepSending(
  { network, log, onClose }: Pick<Account, 'network' | 'log' | 'onClose'>,
  name: string,
  task: (maySend: () => boolean) => Promise<void>,
): () => Promise<void> {
  const maySend = (): boolean => !trying.isStopped() && network.getState().online;
  const attempt = async (): Promise<void> => (maySend() ? task(maySend) : undefined);
  const trying = keepTrying(attempt, WAITS_MS, log.failure(name));
  onClose(network.subscribe(() => void trying.now()));
  onClose(trying.stop);
  return trying.now;
}
