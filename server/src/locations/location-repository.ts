import { type Location, MINUTE_MS } from '@rightaway/contract';
import { LRUCache } from 'lru-cache';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { Database } from '../database/database';
import { runQuery } from './run-query';

const MAX_CACHED_LOCATIONS = 50_000;
const CACHE_TTL_MS = 5 * MINUTE_MS;

export interface LocationRepository {
  /** Fails with `unknown_location` or `database_unavailable`. */
  findLocation(locationId: string): Promise<ApiResult<Location>>;
  /** Every train station, Northern Ireland included, in id order. */
  listStations(): Promise<Location[]>;
}

/**
 * An expired cache entry is returned at once and refreshed in the background,
 * so a known location never waits for the database and outlives an outage.
 * Unknown ids are not cached, so they cannot evict known ones.
 */
export function createLocationRepository(
  database: Database,
  { cacheTtlMs = CACHE_TTL_MS }: { readonly cacheTtlMs?: number } = {}
): LocationRepository {
  const selectBodies = database.selectFrom('locations').select('body');
  const cache: LRUCache<string, Location> = new LRUCache({
    max: MAX_CACHED_LOCATIONS,
    ttl: cacheTtlMs,
    allowStale: true,
    noDeleteOnFetchRejection: true,
    fetchMethod: async (locationId, staleLocation) => {
      const row = await selectBodies
        .where('id', '=', locationId)
        .executeTakeFirst();
      if (staleLocation && !row) cache.delete(locationId);
      return row?.body;
    },
  });

  return {
    findLocation: async (locationId) =>
      runQuery(cache.fetch(locationId)).andThen((location) =>
        location
          ? ok(location)
          : err(
              new ApiError(
                'unknown_location',
                `locationId ${locationId} is not in the location index.`
              )
            )
      ),
    listStations: async () => {
      const rows = await selectBodies
        .where('mode', '=', 'train')
        .orderBy('id')
        .execute();
      return rows.map(({ body }) => body);
    },
  };
}
