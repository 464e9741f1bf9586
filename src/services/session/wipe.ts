import { within } from '@/utils/within';
import { wipeChatFiles } from '../chat';
import { SIP_ACCOUNT_SECRET } from '../line/sip-account-secret';
import type { Phone } from '../phone';
import { dropCaches } from '../storage/saved-data';
import { OWNER_KEY, saveOwner } from './saved-owner';

const STEP_TIMEOUT_MS = 5000;

/** One step that fails or hangs must not spare the others. */
async function runAll({ log }: Phone, steps: Record<string, () => Promise<void>>): Promise<void> {
  await Promise.all(
    Object.entries(steps).map(([name, step]) =>
      within(STEP_TIMEOUT_MS, step()).catch(log.failure(name)),
    ),
  );
}

function disconnect(phone: Phone): Promise<void> {
  const { sipEngine, systemCalls, push, secrets, backend } = phone.platform;
  return runAll(phone, {
    'stopping the line': () =>
      sipEngine.stop().finally(() => systemCalls.setBackgroundService(false)),
    'revoking push': async () => push?.unregister(),
    'removing the SIP account': () => secrets.remove(SIP_ACCOUNT_SECRET),
    'signing out': () => backend.auth.signOut(),
  });
}

/** After a password reset: the session ends, but the same person's unsent items stay. */
export async function lock(phone: Phone, userId: string): Promise<void> {
  const { storage } = phone.platform;
  await disconnect(phone);
  await dropCaches(storage);
  await saveOwner(storage, { userId, user: null });
}

/** Removes everything that an account stored. Firebase Auth removes its own session. */
export async function eraseStored(phone: Phone): Promise<void> {
  const { storage, sipEngine } = phone.platform;
  await runAll(phone, {
    'removing files': () => wipeChatFiles(phone.platform),
    'clearing the call journal': async () => {
      const { journal } = await sipEngine.snapshot();
      await sipEngine.forget(journal.map((call) => call.id));
    },
  });
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('offhook/'));
  // The owner goes last: if the app dies halfway, the next start knows whose data is left.
  await storage.multiRemove([...keys.filter((key) => key !== OWNER_KEY), OWNER_KEY]);
}

/** The one wipe of sign-out, deactivation and erasure. */
export async function wipe(phone: Phone): Promise<void> {
  await disconnect(phone);
  await eraseStored(phone);
}
