import { reasonOf } from '@/api-client/refusal-error';
import type { Platform } from '@/platform';
import { SIP_ACCOUNT_SECRET } from '@/services/line/sip-account-secret';
import { admit } from '@/services/session/admit';
import { readOwner, saveOwner } from '@/services/session/saved-owner';
import { createSettings } from '@/services/settings/settings';
import { ALL_GRANTED } from './all-granted';
import { handsetSettings } from './handset';

/** The browser keeps a handset's data, while every start of the stack makes new accounts. */
async function reinstall(platform: Platform, tone: number | null): Promise<void> {
  const { storage, secrets, sipEngine, systemLanguage } = platform;
  await storage.multiRemove(await storage.getAllKeys());
  await secrets.remove(SIP_ACCOUNT_SECRET);
  await sipEngine.forget((await sipEngine.snapshot()).journal.map(({ id }) => id));
  await createSettings(storage, systemLanguage).change({ setupDone: true });
  handsetSettings.setState({ permissions: ALL_GRANTED, headsets: [], tone });
}

/** Before the app starts, `#login=…&password=…&tone=…` leaves the handset signed in and set up. */
export async function followSignInLink(platform: Platform): Promise<void> {
  const link = new URLSearchParams(location.hash.slice(1));
  const login = link.get('login');
  if (!login) return;
  history.replaceState(null, '', location.pathname + location.search);
  handsetSettings.setState({ app: 'open', locked: false, airplane: false });

  try {
    const user = await admit(platform.backend, login, link.get('password') ?? '');
    const owner = await readOwner(platform.storage);
    if (owner?.userId !== user.id) await reinstall(platform, Number(link.get('tone')) || null);
    await saveOwner(platform.storage, { state: 'open', userId: user.id, user });
  } catch (error) {
    // The app then starts at its own sign-in screen.
    console.warn(`${login} was not signed in: ${reasonOf(error)}`);
  }
}
