import { type Migration, Migrator } from 'kysely/migration';

import type { Database } from './database';
import * as locations from './migrations/001-locations';
import * as feeds from './migrations/002-feeds';
import * as flightStatus from './migrations/003-flight-status';

const MIGRATIONS: Record<string, Migration> = {
  '001-locations': locations,
  '002-feeds': feeds,
  '003-flight-status': flightStatus,
};

/**
 * Applies the pending migrations in one transaction and returns their names.
 * An advisory lock serializes instances that start together.
 */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error !== undefined) throw error;
  return results.map(({ migrationName }) => migrationName);
}
