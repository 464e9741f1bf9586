import type { SipEngine } from '@/platform/sip-engine';
import type { KeyValueStorage } from '@/platform/storage';
import { within } from '@/utils/within';
import { SIP_ACCOUNT_SECRET } from '../line/sip-account-secret';
import type { Phone } from '../phone';
import { dropCaches } from '../storage/saved-data';
import { OWNER_KEY, saveOwner } from './saved-owner';

const STEP_TIMEOUT_MS = 5000;

/** By their names in the diagnostic log. Each may be repeated. */
type Steps = Record<string, () => Promise<unknown>>;

/** One step that fails or hangs must not spare the others. Tells whether all of them worked. */
async function run({ log }: Phone, steps: Steps): Promise<boolean> {
  const outcomes = Object.entries(steps).map(([name, work]) =>
    within(STEP_TIMEOUT_MS, work()).then(() => true, log.failure(name)),
  );
  return (await Promise.all(outcomes)).every(Boolean);
}

export async function revokePush(phone: Phone): Promise<void> {
  await run(phone, { 'revoking push': () => phone.pushToken.revoke() });
}

/** Ends the phone's access, and removes its copies of what the server holds. */
export function shutOut(phone: Phone): Promise<boolean> {
  const { sipEngine, systemCalls, secrets, backend, storage, media } = phone.platform;
  return run(phone, {
    'stopping the line': () =>
      sipEngine.stop().finally(() => systemCalls.setBackgroundService(false)),
    'removing the SIP account': () => secrets.remove(SIP_ACCOUNT_SECRET),
    'signing out': () => backend.auth.signOut(),
    'removing saved lists': () => dropCaches(storage),
    'removing downloads': async () => media?.clear(),
  });
}

async function disconnect(phone: Phone): Promise<boolean> {
  const [shut, cleared] = await Promise.all([
    shutOut(phone),
    run(phone, { 'clearing notifications': () => phone.platform.notifications.dismissAll() }),
    // It needs the network, so the session repeats it whenever that returns.
    revokePush(phone),
  ]);
  return shut && cleared;
}

async function clearJournal(engine: SipEngine): Promise<void> {
  const { journal } = await engine.snapshot();
  await engine.forget(journal.map((call) => call.id));
}

/** All but the owner, which tells the next start that something is left. Auth has its own keys. */
async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const ours = (key: string): boolean => key.startsWith('offhook/') && key !== OWNER_KEY;
  const keys = (await storage.getAllKeys()).filter(ours);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** After a password reset: the session ends, but the same person's unsent items stay. */
export async function lock(phone: Phone, userId: string): Promise<void> {
  const { platform, i18n } = phone;
  await run(phone, {
    'marking the lock': () => saveOwner(platform.storage, { state: 'locked', userId }),
  });
  await disconnect(phone);
  // A line that goes quiet in a pocket would not be noticed.
  if (platform.foreground.isActive()) return;
  await platform.notify(i18n.t('account:locked.title'), i18n.t('reasons.expired'));
}

/** The one wipe of sign-out, deactivation and erasure. Each start repeats it until it is whole. */
export async function wipe(phone: Phone): Promise<void> {
  const { storage, unsentFiles, sipEngine } = phone.platform;
  const mark = (): Promise<void> => saveOwner(storage, { state: 'wiping', userId: null });
  await run(phone, { 'marking the wipe': mark });
  const disconnected = await disconnect(phone);
  const erased = await run(phone, {
    'removing unsent files': () => unsentFiles.clear(),
    'clearing the call journal': () => clearJournal(sipEngine),
  });
  await clearStorage(storage);
  // A full phone may have refused the first mark, and would open the account again.
  await (disconnected && erased ? storage.multiRemove([OWNER_KEY]) : mark());
}

/** Before another person's first session. Rejects if what the last one left could reach them. */
export async function clearForNewcomer(phone: Phone): Promise<void> {
  const { storage, secrets, sipEngine, unsentFiles, media, notifications } = phone.platform;
  await Promise.all([
    revokePush(phone),
    // The app shows a newcomer none of these, so a failure need not keep them out.
    run(phone, {
      'removing files': () =>
        Promise.all([unsentFiles.clear(), media?.clear(), notifications.dismissAll()]),
    }),
  ]);
  await clearStorage(storage);
  await secrets.remove(SIP_ACCOUNT_SECRET);
  await clearJournal(sipEngine);
}
