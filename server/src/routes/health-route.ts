import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { FEED_NAMES } from '../config/config.types';
import { mapFeeds } from '../config/map-feeds';
import type { Database } from '../database/database';
import { hasLocations, NO_LOCATIONS_MESSAGE } from '../database/has-locations';
import type { GuardQuery } from '../database/query-guard';
import type { Adapters } from '../feeds/adapters';
import { FEED_STATES } from '../feeds/feed';
import type { FeedReader } from '../feeds/feed-reader';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  database: z.enum(['ok', 'empty', 'unavailable']),
  feeds: z.record(z.enum(FEED_NAMES), z.enum(FEED_STATES)),
  message: z.string().optional(),
});

interface HealthDependencies {
  readonly adapters: Adapters;
  readonly database: Database;
  readonly feedReader: FeedReader;
  readonly guardQuery: GuardQuery;
}

/**
 * The status code is always 200: a degraded instance still serves boards, so a
 * load balancer must keep it.
 */
export function registerHealthRoute(
  server: FastifyInstance,
  { adapters, database, feedReader, guardQuery }: HealthDependencies
): void {
  server.withTypeProvider<ZodTypeProvider>().get('/health', {
    schema: {
      summary: 'State of the database and of each feed on this instance',
      response: { 200: healthSchema },
    },
    async handler(): Promise<z.infer<typeof healthSchema>> {
      const lookup = await guardQuery(() => hasLocations(database));
      const databaseState = lookup.match(
        (hasLocationRows) => (hasLocationRows ? 'ok' : 'empty'),
        () => 'unavailable' as const
      );
      const feeds = mapFeeds((feedName) =>
        adapters[feedName]
          ? feedReader.getFeedState(feedName)
          : 'not_configured'
      );
      const isHealthy = [databaseState, ...Object.values(feeds)].every(
        (state) => state === 'ok' || state === 'not_configured'
      );
      return {
        status: isHealthy ? 'ok' : 'degraded',
        database: databaseState,
        feeds,
        message: databaseState === 'empty' ? NO_LOCATIONS_MESSAGE : undefined,
      };
    },
  });
}
