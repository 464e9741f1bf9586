import { within } from '@/utils/within';
import { wipeChatFiles } from '../chat';
import { SIP_ACCOUNT_SECRET } from '../line/sip-account-secret';
import type { Phone } from '../phone';
import { dropCaches } from '../storage/saved-data';
import { OWNER_KEY, saveOwner } from './saved-owner';

const STEP_TIMEOUT_MS = 5000;

/** One step that fails or hangs must not spare the others. */
function step({ log }: Phone, name: string, work: () => Promise<void>): Promise<void> {
  return within(STEP_TIMEOUT_MS, work()).catch(log.failure(name));
}

export function revokePush(phone: Phone): Promise<void> {
  return step(phone, 'revoking push', async () => phone.platform.push?.unregister());
}

async function disconnect(phone: Phone): Promise<void> {
  const { sipEngine, systemCalls, secrets, backend } = phone.platform;
  await Promise.all([
    step(phone, 'stopping the line', () =>
      sipEngine.stop().finally(() => systemCalls.setBackgroundService(false)),
    ),
    revokePush(phone),
    step(phone, 'removing the SIP account', () => secrets.remove(SIP_ACCOUNT_SECRET)),
    step(phone, 'signing out', () => backend.auth.signOut()),
  ]);
}

/** Removes everything that an account stored. Firebase Auth removes its own session. */
async function eraseStored(phone: Phone): Promise<void> {
  const { storage, sipEngine } = phone.platform;
  await Promise.all([
    step(phone, 'removing files', () => wipeChatFiles(phone.platform)),
    step(phone, 'clearing the call journal', async () => {
      const { journal } = await sipEngine.snapshot();
      await sipEngine.forget(journal.map((call) => call.id));
    }),
  ]);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('offhook/'));
  // The owner goes last, since it tells the next start that something is left.
  await storage.multiRemove([...keys.filter((key) => key !== OWNER_KEY), OWNER_KEY]);
}

/** After a password reset: the session ends, but the same person's unsent items stay. */
export async function lock(phone: Phone, userId: string): Promise<void> {
  const { platform, i18n } = phone;
  await disconnect(phone);
  await dropCaches(platform.storage);
  await saveOwner(platform.storage, { state: 'locked', userId });
  // A line that goes quiet in a pocket would not be noticed.
  if (platform.foreground.isActive()) return;
  await platform.notify(i18n.t('account:locked.title'), i18n.t('reasons.expired'));
}

/** The one wipe of sign-out, deactivation and erasure. */
export async function wipe(phone: Phone): Promise<void> {
  const { storage } = phone.platform;
  await step(phone, 'marking the wipe', () =>
    saveOwner(storage, { state: 'wiping', userId: null }),
  );
  await disconnect(phone);
  await eraseStored(phone);
}

/** Before another person's first session: whatever the last one left must not reach them. */
export async function clearForNewcomer(phone: Phone): Promise<void> {
  await Promise.all([
    revokePush(phone),
    phone.platform.secrets.remove(SIP_ACCOUNT_SECRET),
    eraseStored(phone),
  ]);
}
