import { getDistanceMetres } from '@rightaway/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createStop, POSITION } from '../testing/create-stop';
import { findMarkedLocation, layOutMarkers } from './marker-layout';

const OPTIONS = { position: POSITION, spacingMetres: 60 };

test('draws an isolated stop where it is', () => {
  const stop = createStop('A', { east: 200 });
  expect(
    getDistanceMetres(layOutMarkers([stop], OPTIONS)[0], stop)
  ).toBeLessThan(0.1);
});

test('keeps two facing stops on their own sides of the road', () => {
  const stops = [
    createStop('N', { east: 200, north: 5 }),
    createStop('S', { east: 200, north: -5 }),
  ];
  const [northMarker, southMarker] = layOutMarkers(stops, OPTIONS);

  expect(northMarker.lat).toBeGreaterThan(stops[0].lat);
  expect(southMarker.lat).toBeLessThan(stops[1].lat);
});

test('no marker covers another or the position, even at a bus station', () => {
  const coordinate = fc.oneof(
    fc.constant(0),
    fc.integer({ min: -40, max: 40 }),
    fc.integer({ min: -500, max: 500 })
  );
  const offsets = fc.array(fc.record({ east: coordinate, north: coordinate }), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(offsets, (stopOffsets) => {
      const stops = stopOffsets.map((offset, index) =>
        createStop(`${index}`, offset)
      );
      const points = [POSITION, ...layOutMarkers(stops, OPTIONS)];
      const distances = points.flatMap((point, index) =>
        points.slice(0, index).map((other) => getDistanceMetres(point, other))
      );
      expect(Math.min(...distances)).toBeGreaterThan(
        OPTIONS.spacingMetres * 0.99
      );
    }),
    { seed: 4 }
  );
});

test('a tap selects the nearest marker within its radius', () => {
  const stops = [
    createStop('A', { east: 100 }),
    createStop('B', { east: 170 }),
  ];
  const markers = layOutMarkers(stops, OPTIONS);
  const findAt = (east) =>
    findMarkedLocation(markers, {
      point: createStop('tap', { east }),
      radiusMetres: 55,
    });

  expect([130, 140, 230].map(findAt)).toEqual([...stops, undefined]);
});
