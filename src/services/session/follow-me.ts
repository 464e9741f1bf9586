import type { User } from '@schemas/user';
import { watchUser } from '@/api-client/users';
import { keepWatching } from '../live/keep-watching';
import type { Account } from './account';
import { saveOwner } from './saved-owner';

/** Brings a changed role or extension to the running app, and notices when access ends. */
export function followMe(account: Account): void {
  const { backend, userId, platform, log } = account;
  const watch = keepWatching<User | null>(
    account,
    (observer) => watchUser(backend, userId, observer),
    {
      next(user) {
        if (!user) return;
        account.me.setState(user, true);
        saveOwner(platform.storage, { state: 'open', userId, user }).catch(
          log.failure('saving the profile'),
        );
      },
      error: log.failure('following the profile'),
    },
  );
  account.onClose(watch.stop);
}
