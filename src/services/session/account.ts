import { createStore, type StoreApi } from 'zustand/vanilla';
import type { User } from '@schemas/user';
import { createPerform, type Perform } from '@/api-client/actions';
import type { Backend } from '@/api-client/backend';
import { newId } from '@/api-client/documents';
import { reasonOf } from '@/api-client/refusal-error';
import { within } from '@/utils/within';
import type { Phone } from '../phone';
import { openSavedData, type SavedData } from '../storage/saved-data';

/** Leaving must not hang on a network that is gone. */
const CLOSE_TIMEOUT_MS = 3000;

/** The signed-in employee, and what every service that works for them needs. */
export interface Account extends Phone {
  backend: Backend;
  userId: string;
  companyId: string;
  /** Names this phone to the server for as long as the account stays on it. */
  deviceId: Promise<string>;
  /** The user's own document, live. */
  me: StoreApi<User>;
  saved: SavedData;
  perform: Perform;
  /** Hand it any error from the server: a refusal makes the session ask whether it still stands. */
  noteRefusal(error: unknown): void;
  /** Runs when the session ends, before the wipe and while still signed in. */
  onClose(cleanUp: () => unknown): void;
}

export function openAccount(
  phone: Phone,
  user: User,
  checkStanding: () => void,
): { account: Account; close: () => Promise<void> } {
  const { backend, storage } = phone.platform;
  const saved = openSavedData(storage);
  const cleanUps: (() => unknown)[] = [];
  const perform = createPerform(backend);

  function noteRefusal(error: unknown): void {
    if (['forbidden', 'disabled', 'expired'].includes(reasonOf(error))) checkStanding();
  }

  async function loadDeviceId(): Promise<string> {
    const stored = await saved.kept.read<string>('device-id').catch(() => null);
    if (stored) return stored;
    const id = `${user.id}_${newId(backend)}`;
    await saved.kept.write('device-id', id).catch(phone.log.failure('saving the device id'));
    return id;
  }

  const account: Account = {
    ...phone,
    backend,
    userId: user.id,
    companyId: user.companyId,
    deviceId: loadDeviceId(),
    me: createStore(() => user),
    saved,
    noteRefusal,
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    perform: (action, input) =>
      perform(action, input).catch((error: unknown) => {
        phone.log.failure(action)(error);
        noteRefusal(error);
        throw error;
      }),
  };

  async function close(): Promise<void> {
    const running = cleanUps.splice(0).map(async (cleanUp) => await cleanUp());
    await within(CLOSE_TIMEOUT_MS, Promise.allSettled(running)).catch(phone.log.failure('closing'));
    await saved.close();
  }

  return { account, close };
}
