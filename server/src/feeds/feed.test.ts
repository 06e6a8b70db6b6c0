import { gzipSync } from 'node:zlib';

import { DAY_MS } from '@rightaway/contract';
import { describe, expect } from 'vitest';

import { ageCache } from '../testing/age-cache';
import { test } from '../testing/server-fixtures';
import {
  getBoardPath,
  getServicePath,
  LOCATION_IDS,
  STATION_IDS,
} from '../testing/test-data';
import { BREAKER_LOCATION_COUNT, BREAKER_OPEN_MS } from './feed-breaker';
import { MAX_RESPONSE_BYTES } from './send-http-request';

const AIRPORT_IDS = ['air-LHR', 'air-LGW', 'air-MAN'];
const NO_CACHE = { RAIL_CACHE_TTL_SECONDS: '0' };

/** Returns the error code, or `ok`. */
async function requestBoard(server, locationId) {
  return (await server.inject(getBoardPath(locationId))).json().code ?? 'ok';
}

function failKingsCross({ request, response, sendValidResponse }) {
  if (request.url.includes('/KGX')) response.writeHead(500).end();
  else sendValidResponse();
}

async function failStations(server, provider, status) {
  provider.setHandler('rail-board', ({ response }) =>
    response.writeHead(status).end()
  );
  for (const locationId of STATION_IDS.slice(0, BREAKER_LOCATION_COUNT)) {
    expect(await requestBoard(server, locationId)).toBe('feed_bad_response');
  }
}

describe('provider requests', () => {
  test('name this server and follow no redirect', async ({
    createInstance,
    provider,
  }) => {
    let userAgent;
    provider.setHandler('rail-board', ({ request, response }) => {
      userAgent = request.headers['user-agent'];
      response.writeHead(302, { location: '/tfl' }).end();
    });
    expect(await requestBoard(await createInstance(), 'train-KGX')).toBe(
      'feed_bad_response'
    );
    expect(userAgent).toMatch(/^Rightaway\//);
    expect(provider.getRequestCount('tfl')).toBe(0);
  });

  test('accept a body with a byte order mark', async ({
    createInstance,
    provider,
  }) => {
    provider.setHandler('tfl', ({ response }) => response.end('\uFEFF[]'));
    expect(await requestBoard(await createInstance(), LOCATION_IDS.tfl)).toBe(
      'ok'
    );
  });

  test('apply the size limit after decompression', async ({
    createInstance,
    provider,
  }) => {
    provider.setHandler('tfl', ({ response }) =>
      response
        .writeHead(200, { 'content-encoding': 'gzip' })
        .end(gzipSync(`[${' '.repeat(MAX_RESPONSE_BYTES)}]`))
    );
    const response = await (
      await createInstance()
    ).inject(getBoardPath(LOCATION_IDS.tfl));
    expect(response.json().message).toBe(
      `Provider response exceeds ${MAX_RESPONSE_BYTES} bytes`
    );
  });

  test('are not repeated after a 429 for an exhausted plan', async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance();
    const getFlightState = async () =>
      (await server.inject('/health')).json().feeds.flight;
    provider.setHandler('flight', ({ response }) =>
      response.writeHead(429).end('{"message":"MONTHLY quota exceeded"}')
    );
    expect(await requestBoard(server, 'air-LHR')).toBe('feed_quota_exceeded');
    expect(provider.getRequestCount('flight')).toBe(1);
    expect(await getFlightState()).toBe('quota_exceeded');
    provider.setHandler('flight');
    await requestBoard(server, 'air-MAN');
    expect(await getFlightState()).toBe('ok');
  });

  test('are repeated once after a 429', async ({
    createInstance,
    provider,
  }) => {
    provider.setHandler('rail-board', ({ response }) => {
      provider.setHandler('rail-board');
      response.writeHead(429).end();
    });
    expect(await requestBoard(await createInstance(), 'train-KGX')).toBe('ok');
    expect(provider.getRequestCount('rail-board')).toBe(2);
  });
});

describe('circuit breaker', () => {
  test('stays closed for boards when the details key is wrong', async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance();
    provider.setHandler('rail-service', ({ response }) =>
      response.writeHead(401).end()
    );
    const boards = await Promise.all(
      STATION_IDS.slice(0, BREAKER_LOCATION_COUNT + 1).map((id) =>
        server.inject(getBoardPath(id))
      )
    );
    for (const board of boards)
      await server.inject(getServicePath(board.json().departures[0].serviceId));
    expect(provider.getRequestCount('rail-service')).toBe(
      BREAKER_LOCATION_COUNT
    );
    expect(await requestBoard(server, 'train-YRK')).toBe('ok');
  });

  test('leaves no refusal in the cache of a feed with a daily limit', async ({
    createInstance,
    provider,
    storage,
  }) => {
    const server = await createInstance({ RAIL_DAILY_REQUEST_LIMIT: '100' });
    await ageCache(storage.database, 0);
    await failStations(server, provider, 503);
    expect(await requestBoard(server, 'train-EDB')).toBe('feed_unavailable');
    provider.setHandler('rail-board');
    await ageCache(storage.database, BREAKER_OPEN_MS);
    expect(await requestBoard(server, 'train-EDB')).toBe('ok');
  });

  test('stays closed while one station fails repeatedly', async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance(NO_CACHE);
    provider.setHandler('rail-board', failKingsCross);
    for (let index = 0; index < 3 * BREAKER_LOCATION_COUNT; index += 1) {
      expect(await requestBoard(server, 'train-KGX')).toBe('feed_bad_response');
    }
    expect(await requestBoard(server, 'train-YRK')).toBe('ok');
  });

  test('stays closed for stations that the provider does not know', async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance(NO_CACHE);
    await failStations(server, provider, 400);
    provider.setHandler('rail-board');
    expect(await requestBoard(server, 'train-YRK')).toBe('ok');
  });

  test('opens for one feed when several stations fail, then recovers', async ({
    createInstance,
    provider,
    storage,
  }) => {
    const server = await createInstance(NO_CACHE);
    await ageCache(storage.database, 0);
    await failStations(server, provider, 500);
    provider.setHandler('rail-board');
    expect(await requestBoard(server, 'train-YRK')).toBe('feed_unavailable');
    expect(await requestBoard(server, LOCATION_IDS.tfl)).toBe('ok');
    expect((await server.inject('/health')).json()).toMatchObject({
      status: 'degraded',
      feeds: { rail: 'unavailable', tfl: 'ok' },
    });

    await ageCache(storage.database, BREAKER_OPEN_MS);
    expect(await requestBoard(server, 'train-YRK')).toBe('ok');
    expect((await server.inject('/health')).json().status).toBe('ok');
  });

  test('is not kept open by one failing station that is selected for every probe', async ({
    createInstance,
    provider,
    storage,
  }) => {
    const server = await createInstance(NO_CACHE);
    await failStations(server, provider, 500);
    provider.setHandler('rail-board', failKingsCross);
    for (let index = 0; index < 2; index += 1) {
      await ageCache(storage.database, BREAKER_OPEN_MS);
      await requestBoard(server, 'train-KGX');
    }
    expect(await requestBoard(server, 'train-YRK')).toBe('ok');
  });
});

describe('limits across instances', () => {
  test('the daily limit holds exactly and restarts on the next day', async ({
    createInstance,
    provider,
    storage,
  }) => {
    const environment = { RAIL_DAILY_REQUEST_LIMIT: '7' };
    const servers = [
      await createInstance(environment),
      await createInstance(environment),
    ];
    const codes = await Promise.all(
      STATION_IDS.slice(0, 20).map((id, index) =>
        requestBoard(servers[index % 2], id)
      )
    );
    expect(codes.sort()).toEqual([
      ...Array(13).fill('feed_quota_exceeded'),
      ...Array(7).fill('ok'),
    ]);
    expect(provider.getRequestCount('rail-board')).toBe(7);
    expect(await requestBoard(servers[0], 'train-YRK')).toBe(
      'feed_quota_exceeded'
    );
    expect((await servers[0].inject('/health')).json().feeds.rail).toBe(
      'quota_exceeded'
    );

    await ageCache(storage.database, DAY_MS);
    expect(await requestBoard(servers[0], 'train-YRK')).toBe('ok');
  });

  test('three airports at once succeed under a provider limit of one request a second', async ({
    createInstance,
    provider,
  }) => {
    let acceptedAtMs = 0;
    provider.setHandler('flight', ({ response, sendValidResponse }) => {
      if (Date.now() - acceptedAtMs < 1000)
        return response.writeHead(429).end();
      acceptedAtMs = Date.now();
      sendValidResponse();
    });
    const defaultRate = { FLIGHT_REQUESTS_PER_SECOND: '' };
    const servers = [
      await createInstance(defaultRate),
      await createInstance(defaultRate),
    ];
    const codes = await Promise.all(
      AIRPORT_IDS.map((id, index) => requestBoard(servers[index % 2], id))
    );
    expect(codes).toEqual(['ok', 'ok', 'ok']);
  });

  test('a request that cannot start before its deadline is refused and not counted', async ({
    createInstance,
    storage,
  }) => {
    const environment = { FLIGHT_REQUESTS_PER_SECOND: '0.01' };
    expect(
      await requestBoard(await createInstance(environment), 'air-LHR')
    ).toBe('ok');
    expect(
      await requestBoard(await createInstance(environment), 'air-MAN')
    ).toBe('feed_unavailable');
    expect(
      await storage.database
        .selectFrom('feed_usage')
        .select('request_count')
        .execute()
    ).toEqual([{ request_count: 1 }]);
  });
});
