/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
import type { FastifyInstance } from 'fastify';
import { test as baseTest, vi } from 'vitest';

import type { TemporaryDatabase } from '../../../dev/databases';
import { buildServer, type ServerOptions } from '../build-server';
import { parseConfig } from '../config/config';
import { type ServerProcess, startServerProcess } from './server-process';
import { startStubProvider, type StubProvider } from './stub-provider';
import { createTestDatabase } from './test-data';

// Starting several server processes can take a minute on a loaded machine.
vi.setConfig({ testTimeout: 180_000 });

type Environment = Record<string, string>;

interface ServerFixtures {
  fileDatabase: TemporaryDatabase;
  /** The file's database, without the feed data of earlier tests. */
  storage: TemporaryDatabase;
  provider: StubProvider;
  /** The log of every instance from `createInstance`. */
  logLines: string[];
  /** Builds a server in this process. Instances share only the database. */
  createInstance: (
    environment?: Environment,
    options?: Partial<ServerOptions>
  ) => Promise<FastifyInstance>;
  startInstance: (environment?: Environment) => Promise<ServerProcess>;
}

async function provideDatabase(
  {}: object,
  provide: (storage: TemporaryDatabase) => Promise<void>
): Promise<void> {
  const storage = await createTestDatabase();
  await provide(storage);
  await storage.dropDatabase();
}

export const test = baseTest.extend<ServerFixtures>({
  fileDatabase: [provideDatabase, { scope: 'file' }],
  storage: async ({ fileDatabase }, provide) => {
    for (const table of [
      'feed_cache',
      'feed_usage',
      'flight_status_changes',
    ] as const) {
      await fileDatabase.database.deleteFrom(table).execute();
    }
    await provide(fileDatabase);
  },
  provider: async ({}, provide) => {
    const provider = await startStubProvider();
    await provide(provider);
    provider.close();
  },
  logLines: ({}, provide) => provide([]),
  createInstance: async ({ storage, provider, logLines }, provide) => {
    const servers: FastifyInstance[] = [];
    await provide(async (environment, options) => {
      const { server } = await buildServer({
        config: parseConfig({
          ...provider.environment,
          ...environment,
        })._unsafeUnwrap(),
        database: storage.database,
        logStream: { write: (line) => logLines.push(line) },
        ...options,
      });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  startInstance: async ({ storage, provider }, provide) => {
    const instances: ServerProcess[] = [];
    await provide(async (environment) => {
      const instance = await startServerProcess({
        environment: {
          ...provider.environment,
          DATABASE_URL: storage.databaseUrl,
          ...environment,
        },
      });
      instances.push(instance);
      return instance;
    });
    await Promise.all(instances.map((instance) => instance.kill()));
  },
});

/** For concurrent tests, each of which needs a database of its own. */
export const isolatedTest = test.extend<Pick<ServerFixtures, 'storage'>>({
  storage: provideDatabase,
});
