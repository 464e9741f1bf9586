import type { Observer } from '@/api-client/documents';
import type { Unsubscribe } from '@/platform/subscription';

type Source<Value> = (observer: Observer<Value>) => Unsubscribe;

/** Lets one document be opened as a live list, with its saved copy and its retries. */
export function asList<Item>(observer: Observer<Item[]>): Observer<Item | null> {
  return { ...observer, next: (item) => observer.next(item ? [item] : []) };
}

/** Listens to several lists as one. It reports once all have answered, and dies with any of them. */
export function watchTogether<Item>(
  sources: Source<Item[]>[],
  observer: Observer<Item[]>,
): Unsubscribe {
  const latest: (Item[] | null)[] = sources.map(() => null);
  let failed = false;
  const stops = sources.map((source, index) =>
    source({
      next(items) {
        latest[index] = items;
        if (!failed && latest.every((list) => list !== null)) observer.next(latest.flat());
      },
      error(error) {
        if (!failed) observer.error(error);
        failed = true;
      },
    }),
  );
  return () => stops.forEach((stop) => stop());
}
