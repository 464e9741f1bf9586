import type { Message } from '@schemas/message';
import { watchMessages } from '@/api-client/messages';
import { watchTogether } from '../live/sources';

/** The rules read the user and each conversation of a query, and may read ten documents. */
const PER_QUERY = 9;

/** `watchMessages` for any number of conversations. */
export const watchMergedMessages: typeof watchMessages = (
  backend,
  scope,
  range,
  count,
  observer,
) => {
  const groups = scope.conversationIds.flatMap((_, at, ids) =>
    at % PER_QUERY === 0 ? { ...scope, conversationIds: ids.slice(at, at + PER_QUERY) } : [],
  );
  const direction = 'from' in range ? 1 : -1;
  return watchTogether<Message>(
    groups.map((group) => (each) => watchMessages(backend, group, range, count, each)),
    {
      ...observer,
      // Beyond `count`, one group's messages would lie in a stretch that another has not read.
      next: (all) =>
        observer.next(all.sort((a, b) => direction * (a.sentAt - b.sentAt)).slice(0, count)),
    },
  );
};
