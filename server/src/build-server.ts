import cors from '@fastify/cors';
import { SECOND_MS } from '@rightaway/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { bufferFlightHistory } from './boards/buffered-flight-history';
import type { ServerConfig } from './config/config';
import type { Database } from './database/database';
import { schedulePruning } from './database/pruning';
import { createQueryGuard } from './database/query-guard';
import { createAdapters } from './feeds/adapters';
import { createFeedReader } from './feeds/feed-reader';
import { createFlightStatusHistory } from './flights/flight-status-history';
import {
  addApiHeaders,
  addDatabaseCheck,
  addRateLimit,
  addResponseDeadline,
} from './http/api-policies';
import { createLoggingOptions, type LogStream } from './http/logging';
import { sendConnectionError, sendError } from './http/send-error';
import { serveWebApp } from './http/web-app';
import { createLocationRepository } from './locations/location-repository';
import { registerBoardRoutes } from './routes/board-routes';
import { registerHealthRoute } from './routes/health-route';
import { registerJourneysRoute } from './routes/journeys-route';
import { registerLocationsRoutes } from './routes/locations-routes';
import { registerNearbyRoute } from './routes/nearby-route';
import { registerOpenApiRoute } from './routes/openapi-route';

const MAX_BODY_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export interface ServerOptions {
  readonly config: ServerConfig;
  /** Migrated. The caller destroys it after closing the server. */
  readonly database: Database;
  /** The web export to serve. */
  readonly webDirectory?: string;
  /** The time of boards and journeys. Cache ages use the database's clock. */
  readonly getNow?: () => Date;
  /** Defaults to standard output. */
  readonly logStream?: LogStream;
}

export interface BuiltServer {
  readonly server: FastifyInstance;
  /** Empties the feed caches and closes the circuit breakers. */
  readonly resetFeeds: () => Promise<void>;
}

/** The composition root. The server is not listening and still accepts hooks. */
export async function buildServer({
  config,
  database,
  webDirectory,
  getNow = () => new Date(),
  logStream,
}: ServerOptions): Promise<BuiltServer> {
  const server = Fastify({
    ...createLoggingOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives during shutdown is answered like any other.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);

  const infrastructure = {
    database,
    feedLimits: config.feedLimits,
    getNow,
    guardQuery: createQueryGuard(server.log),
    logger: server.log,
  };
  const dependencies = {
    ...infrastructure,
    adapters: await createAdapters(config.providers),
    feedReader: createFeedReader(infrastructure),
    flightHistory: bufferFlightHistory(
      createFlightStatusHistory(database),
      infrastructure.guardQuery
    ),
    locations: createLocationRepository(database),
  };
  schedulePruning(server, infrastructure);

  if (config.corsOrigins.length > 0) {
    server.register(cors, {
      origin: config.corsOrigins,
      allowedHeaders: 'Cache-Control, Content-Type',
      // The app corrects the device's clock from this header.
      exposedHeaders: 'Date',
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  server.register(async (api) => {
    addApiHeaders(api);
    await addRateLimit(api, config.rateLimitPerMinute);
    await registerOpenApiRoute(api);
    await api.register(async (downloadApi) => {
      // In place of a deadline, since the first download of a version builds it.
      addDatabaseCheck(downloadApi, dependencies);
      registerLocationsRoutes(downloadApi, dependencies);
    });
    await api.register(async (liveApi) => {
      addResponseDeadline(liveApi);
      registerBoardRoutes(liveApi, dependencies);
      registerNearbyRoute(liveApi, dependencies);
      registerJourneysRoute(liveApi, {
        ...dependencies,
        adapter: dependencies.adapters.journey,
      });
      registerHealthRoute(liveApi, dependencies);
    });
  });
  server.register(serveWebApp, { webDirectory });

  return { server, resetFeeds: dependencies.feedReader.resetFeeds };
}
