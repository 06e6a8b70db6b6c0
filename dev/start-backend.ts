import { buildServer } from '@rightaway/server/build-server';
import { parseConfig } from '@rightaway/server/config/config';
import type { FeedName } from '@rightaway/server/config/config.types';
import type { Database } from '@rightaway/server/database/database';
import { startListening } from '@rightaway/server/http/start-listening';
import { createLocationRepository } from '@rightaway/server/locations/location-repository';

import { createFailureHook } from './fake-feeds/failure-hook';
import {
  FAKE_FEEDS,
  selectFakeFeedNames,
} from './fake-feeds/select-fake-feeds';
import {
  type FakeFeedHost,
  startFakeFeeds,
} from './fake-feeds/start-fake-feeds';

const APP_API_ROUTE = /^\/(board|service|nearby|journeys|locations\/.+)$/;

export interface BackendOptions {
  readonly database: Database;
  /** Server settings. A feed whose URL is set here stays real. */
  readonly environment?: NodeJS.Dict<string>;
  /** Like `environment.PORT`, it defaults to an ephemeral port. */
  readonly fakeFeedPort?: number;
  readonly webDirectory?: string;
  /** The clock of the fakes, the server and its `Date` header. */
  readonly getNow?: () => Date;
}

export interface Backend {
  readonly url: string;
  readonly fakeFeeds: FakeFeedHost;
  /** Empties the feed caches and closes the circuit breakers. */
  readonly resetFeeds: () => Promise<void>;
  readonly close: () => Promise<void>;
}

function getUnlimitedQuotas(feedNames: FeedName[]): Record<string, string> {
  return Object.fromEntries(
    feedNames.flatMap((feedName) => [
      [`${feedName.toUpperCase()}_DAILY_REQUEST_LIMIT`, 'none'],
      [`${feedName.toUpperCase()}_REQUESTS_PER_SECOND`, 'none'],
    ])
  );
}

/** Starts the fake feeds and hands their addresses to the production server. */
export async function startBackend({
  database,
  environment = {},
  fakeFeedPort,
  webDirectory,
  getNow = () => new Date(),
}: BackendOptions): Promise<Backend> {
  const locations = createLocationRepository(database);
  const fakeFeedNames = selectFakeFeedNames(environment);
  const fakeFeeds = await startFakeFeeds({
    feeds: fakeFeedNames.map((feedName) => FAKE_FEEDS[feedName]),
    port: fakeFeedPort,
    getNow,
    stations: await locations.listStations(),
    findLocation: async (locationId) =>
      (await locations.findLocation(locationId)).unwrapOr(undefined),
    onScenarioChange: (): Promise<void> => resetFeeds(),
  });

  const config = parseConfig({
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: 'none',
    ...environment,
    ...fakeFeeds.environment,
    ...getUnlimitedQuotas(fakeFeedNames),
  });
  if (config.isErr()) {
    await fakeFeeds.close();
    throw config.error;
  }

  const { server, resetFeeds } = await buildServer({
    config: config.value,
    database,
    webDirectory,
    getNow,
  });
  server.addHook(
    'onRequest',
    createFailureHook(fakeFeeds.getScenario, (routePattern) =>
      APP_API_ROUTE.test(routePattern)
    )
  );
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('date', getNow().toUTCString());
    done();
  });

  return {
    url: await startListening(server, config.value),
    fakeFeeds,
    resetFeeds,
    close: async () => {
      await fakeFeeds.close();
      server.server.closeAllConnections();
      await server.close();
    },
  };
}
