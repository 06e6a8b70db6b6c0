import { setTimeout as sleep } from 'node:timers/promises';

import { expect, vi } from 'vitest';

import {
  expectAnswersWithinAppTimeout,
  requestBoard,
  requestJson,
} from '../testing/app-client';
import { startDatabaseProxy } from '../testing/database-proxy';
import { isolatedTest } from '../testing/server-fixtures';
import {
  createJourneyRequest,
  getBoardPath,
  getServicePath,
  LOCATION_IDS,
} from '../testing/test-data';

const NEARBY_PATH = '/nearby?lat=51.5&lon=-0.14&radius=500';
const WATCHED_IDS = [
  LOCATION_IDS['rail-board'],
  LOCATION_IDS.tfl,
  LOCATION_IDS.flight,
];
const SHORT_TTLS = {
  RAIL_CACHE_TTL_SECONDS: '1',
  TFL_CACHE_TTL_SECONDS: '1',
  FLIGHT_CACHE_TTL_SECONDS: '1',
};
const POLLING = { timeout: 40_000, interval: 100 };

const test = isolatedTest.extend({
  proxy: async ({ storage }, provide) => {
    const proxy = await startDatabaseProxy(storage.databaseUrl);
    await provide(proxy);
    proxy.close();
  },
});

function waitForDatabase(instance) {
  return vi.waitUntil(
    async () => (await requestJson(instance, '/health')).database === 'ok',
    POLLING
  );
}

test.concurrent(
  'watched boards keep updating while connections are cut under load, and no flight status is lost',
  async ({ startInstance, provider, proxy }) => {
    const instance = await startInstance({
      ...SHORT_TTLS,
      DATABASE_URL: proxy.databaseUrl,
    });
    const boardPaths = WATCHED_IDS.map(getBoardPath);
    const boards = await Promise.all(
      boardPaths.map((path) => requestJson(instance, path))
    );
    const paths = [
      ...boardPaths,
      ...boards.map(({ departures }) =>
        getServicePath(departures[0].serviceId)
      ),
    ];
    const codes = new Set();
    let isLoadRunning = true;
    const load = Promise.all(
      [...paths, ...paths].map(async (path) => {
        while (isLoadRunning) {
          codes.add((await requestJson(instance, path)).code ?? 'ok');
          await sleep(20);
        }
      })
    );
    const waitForTwoRefreshes = () => {
      const expectedCount = provider.getRequestCount('flight') + 2;
      return vi.waitUntil(
        () => provider.getRequestCount('flight') >= expectedCount,
        POLLING
      );
    };

    await waitForTwoRefreshes();
    proxy.setMode('reset');
    for (const flightStatus of ['Boarding', 'GateClosed']) {
      provider.setOptions({ flightStatus });
      await waitForTwoRefreshes();
    }
    expect(await requestJson(instance, '/health')).toMatchObject({
      status: 'degraded',
      database: 'unavailable',
    });
    expect(await requestBoard(instance, 'train-YRK')).toBe(
      'database_unavailable'
    );
    expect((await requestJson(instance, NEARBY_PATH)).code).toBe(
      'database_unavailable'
    );

    proxy.setMode('forward');
    await waitForDatabase(instance);
    await waitForTwoRefreshes();
    const { statusHistory } = await requestJson(instance, paths.at(-1));
    isLoadRunning = false;
    await load;
    expect([...codes]).toEqual(['ok']);
    expect(await requestBoard(instance, 'train-YRK')).toBe('ok');
    expect(await requestJson(instance, NEARBY_PATH)).toHaveLength(3);
    expect(statusHistory.map(({ status }) => status)).toEqual([
      'scheduled',
      'boarding',
      'gate_closed',
    ]);
    expectAnswersWithinAppTimeout(instance);
  }
);

test.concurrent(
  'the daily limit holds during an outage, and its requests are counted afterwards',
  async ({ startInstance, provider, proxy, storage }) => {
    const instance = await startInstance({
      DATABASE_URL: proxy.databaseUrl,
      FLIGHT_CACHE_TTL_SECONDS: '0',
      FLIGHT_DAILY_REQUEST_LIMIT: '5',
    });
    const requestTwice = async () => [
      await requestBoard(instance, 'air-LHR'),
      await requestBoard(instance, 'air-LHR'),
    ];
    await requestBoard(instance, 'air-LHR');
    proxy.setMode('reset');
    expect(await requestTwice()).toEqual(['ok', 'ok']);
    proxy.setMode('forward');
    await waitForDatabase(instance);
    await requestBoard(instance, 'air-LHR');
    expect(
      await storage.database
        .selectFrom('feed_usage')
        .select('request_count')
        .execute()
    ).toEqual([{ request_count: 4 }]);

    proxy.setMode('reset');
    expect(await requestTwice()).toEqual(['ok', 'feed_quota_exceeded']);
    expect(provider.getRequestCount('flight')).toBe(5);
  }
);

test.concurrent(
  'every request is answered in time while the database is unresponsive',
  async ({ startInstance, proxy }) => {
    const instance = await startInstance({
      ...SHORT_TTLS,
      DATABASE_URL: proxy.databaseUrl,
      FLIGHT_DAILY_REQUEST_LIMIT: '100',
    });
    const { fetchedAt } = await requestJson(instance, getBoardPath('air-LHR'));
    // Fills the pool, so that established connections become unresponsive.
    await Promise.all(
      Array.from({ length: 30 }, () => requestJson(instance, NEARBY_PATH))
    );
    proxy.setMode('unresponsive');
    await sleep(1100);

    const [board, ...errors] = await Promise.all([
      requestJson(instance, getBoardPath('air-LHR')),
      requestJson(instance, getBoardPath('train-YRK')),
      requestJson(instance, NEARBY_PATH),
      requestJson(instance, '/journeys', createJourneyRequest()),
      requestJson(instance, '/locations/index'),
    ]);
    expect(Date.parse(board.fetchedAt)).toBeGreaterThan(Date.parse(fetchedAt));
    expect(errors).toMatchObject(
      Array(4).fill({ code: 'database_unavailable' })
    );

    proxy.setMode('forward');
    await waitForDatabase(instance);
    expect(await requestBoard(instance, 'train-EDB')).toBe('ok');
    // The handlers that outlived their deadline now fail, and must log no URL.
    proxy.setMode('reset');
    await requestJson(instance, '/health');
    expect(instance.readOutput()).not.toMatch(/lat=|YRK/);
    expectAnswersWithinAppTimeout(instance);
  }
);
