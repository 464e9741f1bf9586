import { settleAll } from '../core/settle-all';

const AT_ONCE = 50;

/** Maps over any number of items with a bounded number of requests in flight. */
export async function inGroups<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += AT_ONCE) {
    const group = items.slice(start, start + AT_ONCE).map(work);
    await settleAll(group);
    results.push(...(await Promise.all(group)));
  }
  return results;
}
