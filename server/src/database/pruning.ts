import { MINUTE_MS } from '@rightaway/contract';
import type { FastifyInstance } from 'fastify';

import { pruneSharedCache } from '../cache/shared-cache';
import type { ServerConfig } from '../config/config.types';
import { describeError } from '../describe-error';
import { pruneFeedUsage } from '../feeds/feed-quota';
import { createFlightStatusHistory } from '../flights/flight-status-history';
import type { Database } from './database';

const PRUNING_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_CACHE_RETENTION_MS = 5 * MINUTE_MS;

interface PruningOptions extends Pick<ServerConfig, 'feedLimits'> {
  readonly database: Database;
  readonly getNow: () => Date;
}

/** Deletes expired rows from every table that grows with use. */
export async function pruneDatabase({
  database,
  feedLimits,
  getNow,
}: PruningOptions): Promise<void> {
  const ttls = Object.values(feedLimits).map(({ cacheTtlMs }) => cacheTtlMs);
  await pruneSharedCache(database, Math.max(MIN_CACHE_RETENTION_MS, ...ttls));
  await pruneFeedUsage(database);
  await createFlightStatusHistory(database).pruneStatuses(getNow());
}

/** Prunes periodically until `server` closes. Any number of instances may. */
export function schedulePruning(
  server: FastifyInstance,
  options: PruningOptions
): void {
  const timer = setInterval(() => {
    pruneDatabase(options).catch((error: unknown) =>
      server.log.warn({ cause: describeError(error) }, 'Pruning failed')
    );
  }, PRUNING_INTERVAL_MS);
  timer.unref();
  server.addHook('onClose', async () => clearInterval(timer));
}
