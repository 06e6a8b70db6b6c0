import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { FeedTables } from '../feeds/feed-tables';
import type { FlightStatusTables } from '../flights/flight-status-tables';
import type { LocationTables } from '../locations/location-tables';

export type DatabaseSchema = FeedTables & FlightStatusTables & LocationTables;
export type Database = Kysely<DatabaseSchema>;

/**
 * An `error` event without a listener ends the process. A lost connection also
 * rejects its query, and the pool replaces it.
 */
function ignoreConnectionError(): void {}

/** Connects on the first query. `destroy()` closes the pool. */
export function openDatabase(poolConfig: pg.PoolConfig): Database {
  const pool = new pg.Pool(poolConfig);
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
