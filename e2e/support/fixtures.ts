import { expect, test as baseTest } from '@playwright/test';
import type { Database } from '@rightaway/server/database/database';

import type { Scenario } from '../../dev/fake-feeds/fake-feed.types';
import { type Backend, startBackend } from '../../dev/start-backend';
import { collectPageErrors } from './page-errors';
import {
  provideSampleDeployment,
  type SampleDeployment,
} from './sample-deployment';
import { StorageSeeder } from './storage-seeder';
import { TouchInput } from './touch';

export { expect };

/** Set these with `test.use`. */
interface Options {
  /** The ISO instant at which every clock starts. */
  startTime: string;
  /** Server settings. A feed URL here replaces that feed's fake. */
  serverEnvironment: Record<string, string>;
  /** For a test that changes locations; other tests share a database. */
  hasOwnDatabase: boolean;
}

/** The clock of the fake feeds, the server and the page. It runs in real time. */
interface SharedClock {
  getNow(): Date;
  /** Jumps ahead without waiting. Each page timer that is due fires once. */
  advanceBy(durationMs: number): Promise<void>;
}

interface Fixtures {
  deployment: SampleDeployment;
  database: Database;
  serverClock: { offsetMs: number; getNow(): Date };
  backend: Backend;
  clock: SharedClock;
  setScenario(scenario: Scenario): Promise<void>;
  storage: StorageSeeder;
  touch: TouchInput;
  /** Must be empty when the test ends; remove an entry that a test expects. */
  pageErrors: string[];
}

export const test = baseTest.extend<
  Options & Fixtures,
  { sharedDeployment: SampleDeployment }
>({
  startTime: ['2027-01-07T07:58:00Z', { option: true }],
  serverEnvironment: [{}, { option: true }],
  hasOwnDatabase: [false, { option: true }],

  sharedDeployment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern.
    ({}, provide) => provideSampleDeployment(provide),
    { scope: 'worker' },
  ],

  deployment: ({ sharedDeployment, hasOwnDatabase }, provide) =>
    hasOwnDatabase
      ? provideSampleDeployment(provide)
      : provide(sharedDeployment),

  database: ({ deployment }, provide) => provide(deployment.database),

  serverClock: async ({ startTime }, provide) => {
    const serverClock = {
      offsetMs: Date.parse(startTime) - Date.now(),
      getNow: () => new Date(Date.now() + serverClock.offsetMs),
    };
    await provide(serverClock);
  },

  backend: async ({ deployment, serverEnvironment, serverClock }, provide) => {
    const backend = await startBackend({
      ...deployment,
      environment: serverEnvironment,
      getNow: serverClock.getNow,
    });
    await backend.resetFeeds();
    await deployment.database.deleteFrom('flight_status_changes').execute();
    await provide(backend);
    await backend.close();
  },

  baseURL: ({ backend }, provide) => provide(backend.url),

  clock: [
    async ({ backend, context, serverClock, startTime }, provide) => {
      // Excludes the time that the other fixtures took to start.
      serverClock.offsetMs = Date.parse(startTime) - Date.now();
      await context.clock.install({ time: startTime });
      await provide({
        getNow: serverClock.getNow,
        advanceBy: async (durationMs) => {
          serverClock.offsetMs += durationMs;
          // Cache entries age by PostgreSQL's clock, which cannot jump.
          await backend.resetFeeds();
          await context.clock.fastForward(durationMs);
        },
      });
    },
    { auto: true },
  ],

  setScenario: ({ backend }, provide) => provide(backend.fakeFeeds.setScenario),

  storage: ({ context }, provide) => provide(new StorageSeeder(context)),

  touch: async ({ context, page }, provide) =>
    provide(new TouchInput(page, await context.newCDPSession(page))),

  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors = await collectPageErrors(context);
      await provide(pageErrors);
      expect(pageErrors, 'uncaught errors and CSP violations').toEqual([]);
    },
    { auto: true },
  ],
});
