import { gunzipSync } from 'node:zlib';

import { boardSchema, serviceSchema } from '@rightaway/contract';
import { describe, expect } from 'vitest';

import { createServiceId } from '../boards/service-id';
import { ageCache } from '../testing/age-cache';
import { test } from '../testing/server-fixtures';
import { PROVIDER_NAMES } from '../testing/stub-provider';
import {
  getBoardPath,
  getServicePath,
  LOCATION_IDS,
} from '../testing/test-data';

const KINGS_CROSS_PATH = getBoardPath('train-KGX');

async function getFirstServicePath(server, boardPath) {
  const { departures } = (await server.inject(boardPath)).json();
  return getServicePath(departures[0].serviceId);
}

async function readService(server, servicePath) {
  return serviceSchema.parse((await server.inject(servicePath)).json());
}

function listCalledProviders(provider) {
  return PROVIDER_NAMES.filter((name) => provider.getRequestCount(name) > 0);
}

describe('GET /board', () => {
  test.for([...Object.entries(LOCATION_IDS), ['translink', 'bus-700000001']])(
    'asks only the %s provider for %s',
    async ([providerName, locationId], { createInstance, provider }) => {
      const server = await createInstance();
      const response = await server.inject(getBoardPath(locationId));
      expect(boardSchema.parse(response.json()).locationId).toBe(locationId);
      expect(listCalledProviders(provider)).toEqual([providerName]);
    }
  );

  test('serves London stops from SIRI when TfL is not set', async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance({ TFL_URL: '' });
    await server.inject(getBoardPath(LOCATION_IDS.tfl));
    expect(listCalledProviders(provider)).toEqual(['siri']);
  });

  test('reports a feed that is not set instead of an empty board', async ({
    createInstance,
  }) => {
    const server = await createInstance({ RAIL_BOARD_URL: '' });
    const response = await server.inject(KINGS_CROSS_PATH);
    expect([response.statusCode, response.json().code]).toEqual([
      503,
      'feed_not_configured',
    ]);
  });

  test.for([
    ['locationId=train-ZZZ&mode=train', 404, 'unknown_location'],
    [
      'locationId=train-KGX&mode=train&callingPointCode=ZZZ',
      404,
      'unknown_location',
    ],
    ['locationId=train-KGX&mode=bus', 400, 'invalid_request'],
    ['locationId=train-KGX', 400, 'invalid_request'],
    [`locationId=train-${'A'.repeat(59)}&mode=train`, 400, 'invalid_request'],
    [
      'locationId=air-LHR&mode=air&callingPointCode=YRK',
      400,
      'unsupported_request',
    ],
    [
      'locationId=train-ni-bangor&mode=train&callingPointCode=YRK',
      400,
      'unsupported_request',
    ],
  ])(
    'refuses %s without a provider call',
    async ([query, status, code], { createInstance, provider }) => {
      const response = await (await createInstance()).inject(`/board?${query}`);
      expect([response.statusCode, response.json().code]).toEqual([
        status,
        code,
      ]);
      expect(listCalledProviders(provider)).toEqual([]);
    }
  );

  test('compresses the same body only for a client that accepts gzip', async ({
    createInstance,
  }) => {
    const server = await createInstance();
    const [compressed, plain] = await Promise.all(
      ['br, gzip', 'gzip;q=0'].map((encodings) =>
        server.inject({
          url: KINGS_CROSS_PATH,
          headers: { 'accept-encoding': encodings },
        })
      )
    );
    expect(compressed.headers['content-encoding']).toBe('gzip');
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(gunzipSync(compressed.rawPayload).toString()).toBe(plain.body);
  });
});

describe('GET /service', () => {
  test('resolves a train on another instance, with one details request', async ({
    createInstance,
    provider,
  }) => {
    const [first, second] = [await createInstance(), await createInstance()];
    const servicePath = await getFirstServicePath(first, KINGS_CROSS_PATH);
    const service = await readService(second, servicePath);
    expect(service).toMatchObject({ mode: 'train', coachCount: 8 });
    expect(service.callingPoints).toHaveLength(5);
    expect(await readService(first, servicePath)).toEqual(service);
    expect(provider.getRequestCount('rail-board')).toBe(1);
    expect(provider.getRequestCount('rail-service')).toBe(1);
  });

  test('resolves a train that only a filtered board lists', async ({
    createInstance,
  }) => {
    const servicePath = await getFirstServicePath(
      await createInstance(),
      `${KINGS_CROSS_PATH}&callingPointCode=YRK`
    );
    const server = await createInstance();
    await server.inject(KINGS_CROSS_PATH);
    const service = await readService(server, servicePath);
    expect(service.callingPoints).toHaveLength(5);
  });

  test.for([
    createServiceId('train-KGX', '1234567KNGX____'),
    createServiceId('train-KGX', '../GetDepartureBoard/KGX'),
    'train-KGX~',
    'train-KGX',
  ])(
    'answers 410 for the forged id %s without a details request',
    async (serviceId, { createInstance, provider }) => {
      const response = await (
        await createInstance()
      ).inject(getServicePath(serviceId));
      expect([response.statusCode, response.json().code]).toEqual([
        410,
        'service_expired',
      ]);
      expect(provider.getRequestCount('rail-service')).toBe(0);
    }
  );

  test("resolves a filtered board's train while the unfiltered board fails", async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance();
    const servicePath = await getFirstServicePath(
      server,
      `${KINGS_CROSS_PATH}&callingPointCode=EDB`
    );
    provider.setHandler('rail-board', ({ response }) => response.destroy());
    expect((await server.inject(servicePath)).statusCode).toBe(200);
  });

  test('answers 410 once the service has left the board', async ({
    createInstance,
    provider,
    storage,
  }) => {
    const server = await createInstance();
    const servicePath = await getFirstServicePath(server, KINGS_CROSS_PATH);
    provider.setOptions({ rowCount: 0 });
    await ageCache(storage.database, 31_000);
    expect((await server.inject(servicePath)).statusCode).toBe(410);
  });

  test('reports a missing details subscription', async ({ createInstance }) => {
    const server = await createInstance({ RAIL_SERVICE_URL: '' });
    const response = await server.inject(
      await getFirstServicePath(server, KINGS_CROSS_PATH)
    );
    expect(response.json().code).toBe('feed_not_configured');
  });

  test('gives a Northern Ireland train without calling points', async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance();
    const servicePath = await getFirstServicePath(
      server,
      getBoardPath(LOCATION_IDS.translink)
    );
    expect(await readService(server, servicePath)).toMatchObject({
      callingPoints: [],
      departure: { destination: 'Larne' },
    });
    expect(listCalledProviders(provider)).toEqual(['translink']);
  });

  test("lists a bus route's arrivals from the board's cache entry", async ({
    createInstance,
    provider,
  }) => {
    const server = await createInstance();
    const servicePath = await getFirstServicePath(
      server,
      getBoardPath(LOCATION_IDS.tfl)
    );
    expect(await readService(server, servicePath)).toMatchObject({
      route: '73',
      arrivals: [{ route: '73' }, { route: '73' }],
    });
    expect(provider.getRequestCount('tfl')).toBe(1);
  });

  test("gives a flight's status changes, whichever instance saw them", async ({
    createInstance,
    provider,
    storage,
  }) => {
    const [first, second] = [await createInstance(), await createInstance()];
    const servicePath = await getFirstServicePath(
      first,
      getBoardPath(LOCATION_IDS.flight)
    );
    expect((await readService(first, servicePath)).statusHistory).toHaveLength(
      1
    );
    provider.setOptions({ flightStatus: 'Boarding' });
    await ageCache(storage.database, 31_000);
    for (const server of [second, first]) {
      expect(await readService(server, servicePath)).toMatchObject({
        airline: 'Example Air',
        statusHistory: [{ status: 'scheduled' }, { status: 'boarding' }],
      });
    }
  });
});
