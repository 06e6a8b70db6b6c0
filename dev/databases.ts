import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import {
  type Database,
  openDatabase,
} from '@rightaway/server/database/database';
import { migrateDatabase } from '@rightaway/server/database/migrate';
import { describeError } from '@rightaway/server/describe-error';
import pg from 'pg';

import { readSetting } from './read-setting';

/** Debian's and Fedora's socket directory, then Homebrew's. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION = '28000';

export interface OpenedDatabase {
  readonly database: Database;
  readonly databaseUrl: string;
}

export interface TemporaryDatabase extends OpenedDatabase {
  readonly dropDatabase: () => Promise<void>;
}

/** Returns the address that `psql` would use without arguments. */
function getDefaultServerUrl(): string {
  const port = process.env.PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`)
  );
  const parameters = new URLSearchParams({
    host: process.env.PGHOST || socketDirectory || 'localhost',
    port,
    user: process.env.PGUSER || userInfo().username,
  });
  return `postgresql:///?${parameters}`;
}

/**
 * Returns the URL of `databaseName`. `DATABASE_URL` selects only the server
 * and role, so sample data never reaches the database that it names.
 */
function getDatabaseUrl(databaseName: string): string {
  const serverUrl = readSetting('DATABASE_URL') ?? getDefaultServerUrl();
  // The URL class rejects the socket form `postgresql://user@/name`.
  const authorityAndPath = /^(postgres(?:ql)?:\/\/[^/?]*)[^?]*/;
  if (!authorityAndPath.test(serverUrl)) {
    throw new Error('DATABASE_URL must start with postgresql://');
  }
  return serverUrl.replace(authorityAndPath, `$1/${databaseName}`);
}

function describeDatabaseError(error: unknown, client: pg.Client): string {
  const { host, port, user } = client;
  const code = error instanceof Error && 'code' in error ? error.code : '';
  const cause = describeError(error);
  switch (code) {
    case INVALID_AUTHORIZATION:
      return `PostgreSQL refused the connection (${cause}). Create the role: sudo -u postgres createuser --createdb ${user}`;
    case INSUFFICIENT_PRIVILEGE:
      return `PostgreSQL role ${user} needs CREATEDB. Grant it: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
    default:
      return `Cannot use PostgreSQL at ${host}:${port} (${cause}). Start PostgreSQL, or set DATABASE_URL in .env to a running server.`;
  }
}

async function runMaintenance(
  action: (client: pg.Client) => Promise<unknown>
): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await action(client);
  } catch (error) {
    throw new Error(describeDatabaseError(error, client));
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` if it is absent, then opens and migrates it. */
export async function ensureDatabase(
  databaseName: string
): Promise<OpenedDatabase> {
  await runMaintenance(async (client) => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [databaseName]
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`
      );
    }
  });
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = openDatabase({ connectionString: databaseUrl });
  await migrateDatabase(database);
  return { database, databaseUrl };
}

/** Creates a migrated database with a unique name, for a test or benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `rightaway_test_${randomBytes(6).toString('hex')}`;
  const { database, databaseUrl } = await ensureDatabase(databaseName);
  return {
    database,
    databaseUrl,
    dropDatabase: async () => {
      await database.destroy();
      await runMaintenance(async (client) => {
        // WITH (FORCE) needs a superuser whenever autovacuum is connected.
        await client.query(
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
          [databaseName]
        );
        await client.query(`DROP DATABASE ${databaseName}`);
      });
    },
  };
}
