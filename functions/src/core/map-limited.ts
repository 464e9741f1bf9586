import pLimit from 'p-limit';
import { settleAll } from './settle-all';

const AT_ONCE = 50;

/** Maps with a bounded number of requests in flight. Every item finishes before a failure shows. */
export async function mapLimited<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(AT_ONCE);
  const tasks = items.map((item) => limit(work, item));
  await settleAll(tasks);
  return Promise.all(tasks);
}
