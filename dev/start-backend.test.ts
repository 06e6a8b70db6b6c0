import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from './databases';
import {
  FAKE_FEEDS,
  selectFakeFeedNames,
} from './fake-feeds/select-fake-feeds';
import { seedLocations } from './sample-locations/seed-locations';
import {
  type Backend,
  type BackendOptions,
  startBackend,
} from './start-backend';

const NOW = new Date('2027-01-07T07:58:00Z');
const APP_ORIGIN = 'http://localhost:8081';
const BOARD_PATH = '/board?locationId=train-KGX&mode=train';
const API_REQUESTS = [
  ['GET', BOARD_PATH],
  ['GET', '/service'],
  ['GET', '/nearby?lat=51.5&lon=-0.14&radius=500'],
  ['POST', '/journeys'],
  ['GET', '/locations/index'],
];

let temporaryDatabase: TemporaryDatabase;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  await seedLocations(temporaryDatabase.database);
});
afterAll(() => temporaryDatabase.dropDatabase());

async function startTestBackend(options: Partial<BackendOptions> = {}) {
  const backend = await startBackend({
    database: temporaryDatabase.database,
    getNow: () => NOW,
    ...options,
  });
  onTestFinished(backend.close);
  await backend.resetFeeds();
  return backend;
}

function putScenario({ fakeFeeds }: Backend, scenario: string) {
  return fetch(`${fakeFeeds.url}/scenario`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ scenario }),
  });
}

async function fetchDepartures({ url }: Backend, boardPath = BOARD_PATH) {
  const response = await fetch(url + boardPath);
  expect(response.status).toBe(200);
  return (await response.json()).departures;
}

test.each([
  ['rail', 'train', 'KGX'],
  ['siri', 'bus', '9991YRKA'],
  ['tfl', 'bus', '4900OXCA'],
  ['translink', 'train', 'ni-bangor'],
  ['flight', 'air', 'LHR'],
] as const)(
  'serves a board from the fake %s feed',
  async (feedName, mode, code) => {
    const backend = await startTestBackend();

    const departures = await fetchDepartures(
      backend,
      `/board?locationId=${mode}-${code}&mode=${mode}`
    );

    expect(departures).not.toEqual([]);
    expect(
      backend.fakeFeeds.getRequestCount(FAKE_FEEDS[feedName])
    ).toBeGreaterThan(0);
  }
);

test('dates responses by the supplied clock', async () => {
  const response = await fetch((await startTestBackend()).url + BOARD_PATH);

  expect(response.headers.get('date')).toBe(NOW.toUTCString());
  expect((await response.json()).fetchedAt).toBe(NOW.toISOString());
});

test('a scenario switch replaces a cached board at once', async () => {
  const backend = await startTestBackend();
  const normalDepartures = await fetchDepartures(backend);

  await putScenario(backend, 'empty');
  expect(await fetchDepartures(backend)).toEqual([]);

  await putScenario(backend, 'normal');
  expect(await fetchDepartures(backend)).toEqual(normalDepartures);
});

test('refuses an unknown scenario and lists the valid names', async () => {
  const backend = await startTestBackend();

  const response = await putScenario(backend, 'late');

  expect(response.status).toBe(400);
  expect((await response.json()).message).toContain('normal, delayed');
  expect(backend.fakeFeeds.getScenario()).toBe('normal');
});

test('server_error fails the five app routes with CORS headers, but not /health', async () => {
  const backend = await startTestBackend({
    environment: { CORS_ORIGINS: APP_ORIGIN },
  });
  await putScenario(backend, 'server_error');

  for (const [method, path] of API_REQUESTS) {
    const { status, headers } = await fetch(backend.url + path, {
      method,
      headers: { origin: APP_ORIGIN },
    });
    expect(status, path).toBe(500);
    expect(headers.get('access-control-allow-origin')).toBe(APP_ORIGIN);
  }
  expect((await fetch(`${backend.url}/health`)).status).toBe(200);
});

test('timeout leaves the five app routes unanswered', async () => {
  const backend = await startTestBackend();
  await putScenario(backend, 'timeout');

  await Promise.all(
    API_REQUESTS.map(([method, path]) =>
      expect(
        fetch(backend.url + path, { method, signal: AbortSignal.timeout(1000) })
      ).rejects.toMatchObject({ name: 'TimeoutError' })
    )
  );
});

test('a fake feed has no quota', async () => {
  const backend = await startTestBackend({
    environment: { FLIGHT_DAILY_REQUEST_LIMIT: '1' },
  });

  for (const code of ['LHR', 'LGW', 'MAN']) {
    expect(
      await fetchDepartures(backend, `/board?locationId=air-${code}&mode=air`)
    ).not.toEqual([]);
  }
});

test('a feed whose URL is set stays real and receives no fake setting', async () => {
  const { fakeFeeds: provider } = await startTestBackend();
  const { RAIL_BOARD_URL, RAIL_BOARD_API_KEY } = provider.environment;
  const backend = await startTestBackend({
    environment: { RAIL_BOARD_URL, RAIL_BOARD_API_KEY },
  });

  await fetchDepartures(backend);

  expect(provider.getRequestCount(FAKE_FEEDS.rail)).toBeGreaterThan(0);
  expect(Object.keys(backend.fakeFeeds.environment)).not.toContainEqual(
    expect.stringMatching(/^RAIL_/)
  );
});

test('a blank URL or a key without a URL keeps the fake', () => {
  expect(
    selectFakeFeedNames({
      SIRI_URL: ' ',
      TFL_API_KEY: 'key',
      FLIGHT_URL: 'https://flights.invalid',
    })
  ).toEqual(['rail', 'siri', 'tfl', 'translink', 'journey']);
});
