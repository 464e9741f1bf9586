import { waitForPendingWrites } from 'firebase/firestore';
import { reconnect, type Backend } from './backend';
import { newId } from './documents';
import { fetchMessage } from './messages';
import { reasonOf } from './refusal-error';

/** Listeners share one consistent stream, so a read from the server brings them all up to date. */
export async function catchUpListeners(backend: Backend): Promise<void> {
  // A document that some listener holds would be answered from memory.
  const askServer = (): Promise<unknown> => fetchMessage(backend, newId(backend));
  await askServer().catch(async (error: unknown) => {
    if (reasonOf(error) !== 'offline') throw error;
    await reconnect(backend);
    await askServer();
  });
  await waitForPendingWrites(backend.db);
}
