import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getBoundingBox, getDistanceMetres } from './distance';

test('one degree of latitude is 111.195 km', () => {
  expect(
    getDistanceMetres({ lat: 51, lon: -1 }, { lat: 52, lon: -1 })
  ).toBeCloseTo(111_195, 0);
});

test('no point on the edge of a bounding box is inside the circle', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 49, max: 61 }),
      fc.integer({ min: 1, max: 2000 }),
      fc.integer({ min: 0, max: 100 }),
      (lat, radiusMetres, percentage) => {
        const centre = { lat, lon: -2 };
        const { south, north, east } = getBoundingBox(centre, radiusMetres);
        const edgePoint = {
          lat: south + ((north - south) * percentage) / 100,
          lon: east,
        };
        expect(getDistanceMetres(centre, edgePoint)).toBeGreaterThanOrEqual(
          radiusMetres
        );
        expect(
          getDistanceMetres(centre, { ...centre, lat: north })
        ).toBeCloseTo(radiusMetres);
      }
    ),
    { seed: 1 }
  );
});
