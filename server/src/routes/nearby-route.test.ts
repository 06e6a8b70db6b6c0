import { selectWithinRadius } from '@rightaway/contract';
import fc from 'fast-check';
import { expect } from 'vitest';

import { getSeededFraction } from '../../../dev/fake-feeds/seeded-random';
import { replaceLocations } from '../locations/testing/insert-locations';
import { createStop, test } from '../locations/testing/location-fixtures';

test('lists only bus stops, nearest first, with ties by code', async ({
  database,
  createInstance,
}) => {
  const expected = [
    createStop('9990B', { lat: 52.001 }),
    createStop('9990C', { lat: 52.001 }),
    createStop('9990A', { lat: 51.996 }),
  ];
  await replaceLocations(database, [
    ...expected.toReversed(),
    createStop('9990CORNER', { lat: 52.004, lon: -2.006 }),
    createStop('EWK', { mode: 'train' }),
  ]);
  const server = await createInstance();
  const response = await server.inject('/nearby?lat=52&lon=-2&radius=500');
  expect(response.json()).toEqual(expected);
  expect(response.headers['cache-control']).toBe('no-store');
});

test('agrees with a linear scan across bands and the prime meridian', async ({
  database,
  createInstance,
}) => {
  const stops = Array.from({ length: 2000 }, (_, index) =>
    createStop(`9990${index}`, {
      lat: 51.45 + getSeededFraction(`lat ${index}`) / 10,
      lon: -0.05 + getSeededFraction(`lon ${index}`) / 10,
    })
  );
  await replaceLocations(database, stops);
  const server = await createInstance();
  const circles = fc.record({
    lat: fc.integer({ min: 514_400, max: 515_600 }).map((value) => value / 1e4),
    lon: fc.integer({ min: -600, max: 600 }).map((value) => value / 1e4),
    radius: fc.integer({ min: 1, max: 2000 }),
  });
  await fc.assert(
    fc.asyncProperty(circles, async (circle) => {
      const response = await server.inject({ url: '/nearby', query: circle });
      expect(response.json()).toEqual(selectWithinRadius(stops, circle));
    }),
    { seed: 1 }
  );
});

test.for([
  ['lat=90&lon=180&radius=2000', []],
  ['lat=52&lon=-2&radius=2001', { code: 'invalid_request' }],
  ['lat=&lon=-2&radius=500', { code: 'invalid_request' }],
])('answers %s with %j', async ([query, expected], { createInstance }) => {
  const server = await createInstance();
  const response = await server.inject(`/nearby?${query}`);
  expect(response.json()).toMatchObject(expected);
});
