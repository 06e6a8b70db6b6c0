import { expect, it } from 'vitest';

import { MAX_ROW_COUNT } from '../field-schemas';
import {
  createAdapterHarness,
  createJsonResponse,
  createTestLocation,
} from '../testing/adapter-harness';
import { createTflAdapter } from './adapter';

const tfl = createAdapterHarness(
  createTflAdapter({ url: 'https://tfl.test', apiKey: 'secret-key' }),
  createTestLocation('bus', '490000001A', 'Albion Road'),
  '2027-06-30T23:28:34+01:00'
);

function createPrediction(utcTime: string, fields = {}) {
  return {
    id: '1',
    lineName: '73',
    vehicleId: 'LTZ1001',
    destinationName: 'Stoke Newington',
    towards: 'Angel',
    platformName: 'null',
    modeName: 'bus',
    expectedArrival: `2027-06-30T${utcTime}Z`,
    ...fields,
  };
}

async function fetchRows(...predictions: object[]) {
  return (await tfl.fetchBoard(createJsonResponse(predictions))).departures;
}

it('sends the key in a header and reports a 30-minute window', async () => {
  expect(await tfl.fetchBoard(createJsonResponse([]))).toMatchObject({
    departures: [],
    windowMinutes: 30,
  });
  expect(tfl.requests).toEqual([
    {
      method: 'GET',
      url: 'https://tfl.test/StopPoint/490000001A/Arrivals',
      headers: { app_key: 'secret-key' },
    },
  ]);
});

it.each(['Angel', 'null'])(
  'shows destinationName when towards is "%s"',
  async (towards) => {
    const rows = await fetchRows(createPrediction('22:32:00', { towards }));
    expect(rows).toMatchObject([{ destination: 'Stoke Newington' }]);
    expect(JSON.stringify(rows)).not.toContain('null');
  }
);

it('falls back to towards when destinationName is "null"', async () => {
  const rows = await fetchRows(
    createPrediction('22:32:00', { destinationName: 'null' })
  );
  expect(rows).toMatchObject([{ destination: 'Angel' }]);
});

it('counts from expectedArrival, and never claims that a bus is on time', async () => {
  const rows = await fetchRows(
    createPrediction('22:32:00.1234567', { timeToStation: 290 })
  );
  expect(rows).toMatchObject([
    {
      route: '73',
      minutesToArrival: 3,
      expected: '23:32',
      isLive: true,
      isDelayed: false,
    },
  ]);
});

it('sorts predictions and keeps two vehicles that share an id', async () => {
  const rows = await fetchRows(
    createPrediction('22:33:00'),
    createPrediction('22:32:00', { vehicleId: 'LTZ1002' })
  );
  expect(rows.map(({ expected }) => expected)).toEqual(['23:32', '23:33']);
});

it('merges a duplicate prediction and keeps the second call of a circular route', async () => {
  const rows = await fetchRows(
    createPrediction('22:50:00'),
    createPrediction('22:33:00'),
    createPrediction('22:32:00')
  );
  expect(rows.map(({ expected }) => expected)).toEqual(['23:32', '23:50']);
});

it('keeps a service id while the prediction changes', async () => {
  const [before] = await fetchRows(createPrediction('22:32:00'));
  const [after] = await fetchRows(createPrediction('22:37:00', { id: '2' }));
  expect(after.serviceId).toBe(before.serviceId);
});

it('keeps a bus due until its timeToLive', async () => {
  const rows = await fetchRows(
    createPrediction('22:28:00', {
      timeToLive: '2027-06-30T22:28:30Z',
      lineName: '30',
    }),
    createPrediction('22:28:14', { timeToLive: '2027-06-30T22:28:44Z' })
  );
  expect(rows).toMatchObject([{ route: '73', minutesToArrival: -1 }]);
});

it.each([{ operationType: 2 }, { modeName: 'tube' }])(
  'omits a prediction with %o',
  async (fields) => {
    expect(await fetchRows(createPrediction('22:32:00', fields))).toEqual([]);
  }
);

it.each([
  [404, 'feed_bad_response', /404/],
  [200, 'feed_bad_response', /schema/],
  [429, 'feed_quota_exceeded', /key is invalid/],
])(
  'reports an error object with status %i as %s',
  async (status, code, message) => {
    const error = await tfl.fetchError({
      status,
      body: '{"message":"Refused"}',
    });
    expect(error).toMatchObject({
      code,
      message: expect.stringMatching(message),
    });
  }
);

it('refuses a response above the row limit', async () => {
  const predictions = Array(MAX_ROW_COUNT + 1).fill(
    createPrediction('22:32:00')
  );
  const error = await tfl.fetchError(createJsonResponse(predictions));
  expect(error.code).toBe('feed_bad_response');
});

it('gives a valid board or a feed error after any mutation', async () => {
  const response = createJsonResponse([
    createPrediction('22:32:00', {
      tripId: '7',
      timeToLive: '2027-06-30T22:32:30Z',
    }),
    createPrediction('22:45:00', { operationType: 1 }),
  ]);
  expect(await tfl.checkMutations(response)).toEqual([
    'complete',
    'error',
    'partial',
  ]);
});
