import type { User } from '@schemas/user';
import { RefusalError } from '@/api-client/refusal-error';
import type { Phone } from '../phone';
import { readOwner, saveOwner } from './saved-owner';
import { clearForNewcomer } from './wipe';

/** Gives the phone's storage to someone who has just signed in, or signs them out again. */
export async function moveIn(phone: Phone, user: User): Promise<void> {
  const { platform, settings, log } = phone;
  const { backend, storage } = platform;
  try {
    const owner = await readOwner(storage);
    // With no owner the last wipe was whole, so clearing is only a precaution.
    if (!owner) await clearForNewcomer(phone).catch(log.failure('clearing the phone'));
    else if (owner.userId !== user.id) await clearForNewcomer(phone);
    await saveOwner(storage, { state: 'open', userId: user.id, user }).catch(() => {
      throw new RefusalError({ reason: 'storage-full' });
    });
  } catch (error) {
    await backend.auth.signOut();
    throw error;
  }
  // A wipe took the stored settings along, and the ones in use should outlast a restart.
  await settings.change({}).catch(log.failure('saving the settings'));
}
