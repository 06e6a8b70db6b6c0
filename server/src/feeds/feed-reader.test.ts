import { expect, vi } from 'vitest';

import { openDatabase } from '../database/database';
import { ageCache } from '../testing/age-cache';
import { test } from '../testing/server-fixtures';
import { getBoardPath, STATION_IDS } from '../testing/test-data';

const BOARD_PATH = getBoardPath('train-KGX');
const REFRESH_REQUEST = {
  url: BOARD_PATH,
  headers: { 'cache-control': 'no-cache' },
};

function sendServerError({ response }) {
  response.writeHead(500).end();
}

test('concurrent requests on three instances share one provider call per stop', async ({
  createInstance,
  provider,
}) => {
  provider.setHandler('rail-board', ({ sendValidResponse }) =>
    setTimeout(sendValidResponse, 100)
  );
  const servers = await Promise.all([1, 2, 3].map(() => createInstance()));
  await Promise.all(servers.map((server) => server.ready()));
  const responses = await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      servers[index % 3].inject(getBoardPath(STATION_IDS[index % 4]))
    )
  );
  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(
    new Set([200])
  );
  expect(new Set(responses.map(({ body }) => body)).size).toBe(4);
  expect(provider.getRequestCount('rail-board')).toBe(4);
});

test('the TTL counts from the provider call, not from the shared read', async ({
  createInstance,
  provider,
  storage,
}) => {
  const environment = { RAIL_CACHE_TTL_SECONDS: '300' };
  const [first, second] = [
    await createInstance(environment),
    await createInstance(environment),
  ];
  const original = (await first.inject(BOARD_PATH)).json();
  await ageCache(storage.database, 200_000);
  expect((await second.inject(BOARD_PATH)).json()).toEqual(original);
  await ageCache(storage.database, 101_000);
  expect((await second.inject(BOARD_PATH)).json().fetchedAt).not.toBe(
    original.fetchedAt
  );
  expect(provider.getRequestCount('rail-board')).toBe(2);
});

test.for([
  ['lowers the TTL to 5 s', 'none', 2],
  ['keeps the TTL of a feed with a daily limit', '100', 1],
])(
  'pull-to-refresh %s',
  async (
    [, dailyLimit, expectedCount],
    { createInstance, provider, storage }
  ) => {
    const server = await createInstance({
      RAIL_DAILY_REQUEST_LIMIT: dailyLimit,
    });
    await server.inject(BOARD_PATH);
    await ageCache(storage.database, 6000);
    await server.inject(BOARD_PATH);
    expect(provider.getRequestCount('rail-board')).toBe(1);
    await server.inject(REFRESH_REQUEST);
    await server.inject(REFRESH_REQUEST);
    expect(provider.getRequestCount('rail-board')).toBe(expectedCount);
  }
);

test('a TTL of 0 disables the cache', async ({ createInstance, provider }) => {
  const server = await createInstance({ RAIL_CACHE_TTL_SECONDS: '0' });
  await server.inject(BOARD_PATH);
  await server.inject(BOARD_PATH);
  expect(provider.getRequestCount('rail-board')).toBe(2);
});

test('instances share a failure briefly, then try again', async ({
  createInstance,
  provider,
  storage,
}) => {
  const servers = [await createInstance(), await createInstance()];
  provider.setHandler('rail-board', sendServerError);
  const responses = await Promise.all(
    servers.map((server) => server.inject(BOARD_PATH))
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([502, 502]);
  expect(provider.getRequestCount('rail-board')).toBe(1);

  provider.setHandler('rail-board');
  await ageCache(storage.database, 6000);
  expect((await servers[0].inject(BOARD_PATH)).statusCode).toBe(200);
});

test('a failed refresh leaves the board for other users until its TTL ends', async ({
  createInstance,
  provider,
  storage,
}) => {
  const [first, second] = [await createInstance(), await createInstance()];
  await first.inject(BOARD_PATH);
  provider.setHandler('rail-board', sendServerError);
  await ageCache(storage.database, 6000);
  expect((await first.inject(REFRESH_REQUEST)).statusCode).toBe(502);
  expect((await first.inject(BOARD_PATH)).statusCode).toBe(200);
  expect((await second.inject(BOARD_PATH)).statusCode).toBe(200);
  await ageCache(storage.database, 25_000);
  expect((await first.inject(BOARD_PATH)).statusCode).toBe(502);
});

test('holds no database connection during a provider call', async ({
  createInstance,
  provider,
  storage,
}) => {
  const database = openDatabase({
    connectionString: storage.databaseUrl,
    max: 1,
  });
  const server = await createInstance(
    { RAIL_DAILY_REQUEST_LIMIT: '100' },
    { database }
  );
  const pendingExchanges = [];
  provider.setHandler('rail-board', (exchange) =>
    pendingExchanges.push(exchange)
  );
  const responses = Promise.all(
    STATION_IDS.slice(0, 3).map((id) => server.inject(getBoardPath(id)))
  );
  await vi.waitUntil(() => pendingExchanges.length === 3, 7000);

  expect((await server.inject('/health')).json().database).toBe('ok');
  pendingExchanges.forEach(({ sendValidResponse }) => sendValidResponse());
  expect((await responses).map(({ statusCode }) => statusCode)).toEqual([
    200, 200, 200,
  ]);
  await database.destroy();
});
