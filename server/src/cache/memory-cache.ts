import { LRUCache } from 'lru-cache';

import type { CacheEntry } from './shared-cache';

const MAX_CACHE_BYTES = 128 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

export interface MemoryCache {
  readonly storeEntry: (
    cacheKey: string,
    entry: CacheEntry,
    ttlMs: number
  ) => void;
  /** Returns a result that is younger than both its TTL and `maxAgeMs`. */
  readonly findResult: (
    cacheKey: string,
    maxAgeMs?: number
  ) => CacheEntry['result'] | undefined;
}

/** The cache level of one instance, bounded in bytes. */
export function createMemoryCache(): MemoryCache {
  const entries = new LRUCache<string, CacheEntry & { ttlMs: number }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ result }) =>
      ENTRY_OVERHEAD_BYTES +
      result.map(({ json, gzip }) => json.length + gzip.length).unwrapOr(0),
    ttlAutopurge: true,
    ttlResolution: 0,
  });

  return {
    storeEntry(cacheKey, entry, ttlMs) {
      entries.set(cacheKey, { ...entry, ttlMs }, { ttl: ttlMs });
    },
    findResult(cacheKey, maxAgeMs = Infinity) {
      const entry = entries.get(cacheKey);
      // An entry from the shared level had already aged when it was stored.
      return entry &&
        Date.now() - entry.storedAtMs < Math.min(entry.ttlMs, maxAgeMs)
        ? entry.result
        : undefined;
    },
  };
}
