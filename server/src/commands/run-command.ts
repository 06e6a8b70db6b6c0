import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { SECOND_MS } from '@rightaway/contract';

import { parseConfig, type ServerConfig } from '../config/config';
import { type Database, openDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { describeError } from '../describe-error';

const ENVIRONMENT_FILE = '.env';
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

export function readEnvironmentFile(): NodeJS.Dict<string> {
  // Unlike `process.loadEnvFile`, TextDecoder drops a byte order mark.
  return existsSync(ENVIRONMENT_FILE)
    ? parseEnv(new TextDecoder().decode(readFileSync(ENVIRONMENT_FILE)))
    : {};
}

/**
 * Loads the variables of `.env` that are unset or blank, and runs `main`. A
 * failure prints one line and exits with status 1.
 */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    for (const [name, value] of Object.entries(readEnvironmentFile())) {
      if (!process.env[name]?.trim()) process.env[name] = value;
    }
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

/** Returns the settings of this process, or throws with the invalid ones. */
export function loadConfig(): ServerConfig {
  const config = parseConfig(process.env);
  if (config.isErr()) throw config.error;
  return config.value;
}

/** Migrates the database at `DATABASE_URL`, runs `task` and disconnects. */
export async function runWithDatabase<Value>(
  task: (database: Database) => Promise<Value>
): Promise<Value> {
  const { databaseUrl } = loadConfig();
  if (databaseUrl === undefined) {
    throw new Error(
      'DATABASE_URL is not set. Set it in the environment or in .env, for example to postgres://user:password@localhost/rightaway.'
    );
  }
  const database = openDatabase({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await migrateDatabase(database).catch((error: unknown) => {
      throw new Error(
        `Cannot use the database at DATABASE_URL (${describeError(error)}). Check that PostgreSQL is running and that the database and role exist.`
      );
    });
    return await task(database);
  } finally {
    await database.destroy();
  }
}
