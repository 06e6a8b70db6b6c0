import { SECOND_MS } from '@rightaway/contract';
import type { FastifyBaseLogger } from 'fastify';

import type { ApiResult } from '../api-error';
import { createMemoryCache, type MemoryCache } from '../cache/memory-cache';
import {
  type CacheEntry,
  createSharedCache,
  isCacheable,
  type SharedCache,
} from '../cache/shared-cache';
import type { FeedLimits, FeedName } from '../config/config.types';
import { mapFeeds } from '../config/map-feeds';
import type { Database } from '../database/database';
import type { GuardQuery } from '../database/query-guard';
import { encodeBody, type EncodedBody } from '../http/encoded-body';
import {
  createFeed,
  type Feed,
  FEED_TIMEOUT_MS,
  type FeedCall,
  type FeedState,
} from './feed';

const REFRESH_TTL_MS = 5 * SECOND_MS;

export interface FeedRead extends Omit<FeedCall<unknown>, 'deadlineMs'> {
  readonly feedName: FeedName;
  /** Unique across feeds and operations. */
  readonly cacheKey: string;
  /** The user asked for fresh data. */
  readonly isRefresh?: boolean;
  /** Defaults to {@link FEED_TIMEOUT_MS} from now. */
  readonly deadlineMs?: number;
}

export interface FeedReader extends Pick<SharedCache, 'listRecentBodies'> {
  /**
   * Returns the value of `fetchValue` as a response body. Reads of one
   * `cacheKey` share one provider call per TTL, across instances.
   */
  readonly readBody: (read: FeedRead) => Promise<ApiResult<EncodedBody>>;
  /** Returns a body that this instance holds within its TTL. */
  readonly findCachedBody: (
    cacheKey: string
  ) => ApiResult<EncodedBody> | undefined;
  readonly getFeedState: (feedName: FeedName) => FeedState;
  /** Empties both cache levels and closes the circuit breakers. */
  readonly resetFeeds: () => Promise<void>;
}

export interface FeedReaderOptions {
  readonly feedLimits: Readonly<Record<FeedName, FeedLimits>>;
  readonly database: Database;
  readonly guardQuery: GuardQuery;
  readonly logger: FastifyBaseLogger;
}

interface ReaderState {
  readonly feeds: Record<FeedName, Feed>;
  readonly bodies: MemoryCache;
  /** Apart from `bodies`, so that a failed refresh evicts no valid body. */
  readonly failures: MemoryCache;
  readonly pendingReads: Map<string, Promise<ApiResult<EncodedBody>>>;
}

/** The shortest time between two provider calls for one key. */
function getRefreshTtlMs(limits: FeedLimits): number {
  return limits.dailyRequestLimit === Infinity
    ? Math.min(limits.cacheTtlMs, REFRESH_TTL_MS)
    : limits.cacheTtlMs;
}

export function createFeedReader(options: FeedReaderOptions): FeedReader {
  const { feedLimits, database, guardQuery } = options;
  const sharedCache = createSharedCache(database, guardQuery);
  const createState = (): ReaderState => ({
    feeds: mapFeeds((feedName) =>
      createFeed({ ...options, feedName, limits: feedLimits[feedName] })
    ),
    bodies: createMemoryCache(),
    failures: createMemoryCache(),
    pendingReads: new Map(),
  });
  let state = createState();

  async function loadBody(
    read: FeedRead,
    maxAgeMs: number
  ): Promise<ApiResult<EncodedBody>> {
    const { feeds, bodies, failures } = state;
    const { feedName, cacheKey } = read;
    const { cacheTtlMs } = feedLimits[feedName];
    const maxFailureAgeMs = getRefreshTtlMs(feedLimits[feedName]);
    const deadlineMs = read.deadlineMs ?? Date.now() + FEED_TIMEOUT_MS;
    const fetchEntry = async (): Promise<CacheEntry> => {
      const value = await feeds[feedName].callProvider({ ...read, deadlineMs });
      return {
        result: await value.asyncMap(encodeBody),
        storedAtMs: Date.now(),
      };
    };
    if (cacheTtlMs === 0) return (await fetchEntry()).result;

    const entry = await sharedCache.readEntry({
      cacheKey,
      maxAgeMs,
      maxFailureAgeMs,
      deadlineMs,
      fetchEntry,
    });
    if (!isCacheable(entry)) return entry.result;
    if (entry.result.isOk()) bodies.storeEntry(cacheKey, entry, cacheTtlMs);
    else failures.storeEntry(cacheKey, entry, maxFailureAgeMs);
    return entry.result;
  }

  async function readBody(read: FeedRead): Promise<ApiResult<EncodedBody>> {
    const { bodies, failures, pendingReads } = state;
    const { cacheKey } = read;
    const limits = feedLimits[read.feedName];
    const maxAgeMs = read.isRefresh
      ? getRefreshTtlMs(limits)
      : limits.cacheTtlMs;
    const result =
      bodies.findResult(cacheKey, maxAgeMs) ?? failures.findResult(cacheKey);
    if (result !== undefined) return result;

    let pendingRead = pendingReads.get(cacheKey);
    if (pendingRead === undefined) {
      pendingRead = loadBody(read, maxAgeMs).finally(() =>
        pendingReads.delete(cacheKey)
      );
      pendingReads.set(cacheKey, pendingRead);
    }
    return pendingRead;
  }

  return {
    readBody,
    findCachedBody: (cacheKey) => state.bodies.findResult(cacheKey),
    listRecentBodies: sharedCache.listRecentBodies,
    getFeedState: (feedName) => state.feeds[feedName].getState(),
    async resetFeeds() {
      state = createState();
      await database.deleteFrom('feed_cache').execute();
    },
  };
}
