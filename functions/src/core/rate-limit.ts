import { HttpRefusal } from './http';

const MAX_KEYS = 10_000;

/**
 * A token bucket per key: the returned function throws a 429 once a key has spent its share.
 * Buckets live in one instance's memory, so a flood costs no Firestore writes, and the whole
 * endpoint lets through at most `maxInstances` times the rate. Charge a company's bucket only
 * after checking its secret, or a stranger could spend it.
 */
export function rateLimit(
  { burst, perSecond }: { burst: number; perSecond: number },
  now: () => number = Date.now,
): (key: string, cost?: number) => void {
  const buckets = new Map<string, { tokens: number; at: number }>();

  return (key, cost = 1) => {
    const at = now();
    const last = buckets.get(key) ?? { tokens: burst, at };
    const tokens = Math.min(burst, last.tokens + (Math.max(0, at - last.at) / 1000) * perSecond);
    const allowed = tokens >= cost;

    // A map keeps insertion order, so its first key is the one that was idle longest.
    buckets.delete(key);
    buckets.set(key, { tokens: allowed ? tokens - cost : tokens, at });
    if (buckets.size > MAX_KEYS) buckets.delete(buckets.keys().next().value!);

    if (!allowed) throw new HttpRefusal(429, 'Too many requests');
  };
}
