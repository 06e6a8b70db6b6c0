import { dirname } from 'node:path';

import { locationListSchema, selectWithinRadius } from '@rightaway/contract';
import { importFiles } from '@rightaway/server/locations/import/import-files';
import {
  listLocations,
  readIndexMetadata,
} from '@rightaway/server/locations/read-dataset';
import {
  SAMPLE_FILES,
  test,
} from '@rightaway/server/locations/testing/location-fixtures';
import { expect, vi } from 'vitest';

import { listSampleLocations, seedLocations } from './seed-locations';

vi.mock('@rightaway/server/locations/import/import-files', { spy: true });

const LOCATIONS = locationListSchema.parse(listSampleLocations());

function listStopsNear({ lat, lon }) {
  const stops = LOCATIONS.filter(({ mode }) => mode === 'bus');
  return selectWithinRadius(stops, { lat, lon, radius: 500 });
}

test.for([
  ['train-KGX', '490'],
  ['train-YRK', '999'],
  ['air-MAN', '999'],
  ['train-ni-bangor', '700'],
])('surrounds %s with stops of ATCO area %s', ([locationId, area]) => {
  const stops = listStopsNear(LOCATIONS.find(({ id }) => id === locationId));
  expect(stops.length).toBeGreaterThanOrEqual(6);
  expect(stops.every(({ code }) => code.startsWith(area))).toBe(true);
});

test('has lettered stops at Oxford Circus', () => {
  expect(listStopsNear({ lat: 51.5152, lon: -0.1419 })[0]).toMatchObject({
    name: 'Oxford Circus',
    indicator: 'Stop A',
  });
});

test('stores every sample location once, marked as a sample', async ({
  database,
}) => {
  await seedLocations(database);
  await seedLocations(database);
  expect(await listLocations(database)).toHaveLength(LOCATIONS.length);
  expect(await readIndexMetadata(database)).toMatchObject({
    version: expect.stringMatching(/:1$/),
    isSample: true,
  });
});

test('lets files replace the sample, and never restores it over them', async ({
  database,
}) => {
  await seedLocations(database);
  await importFiles(database, { addresses: { naptan: SAMPLE_FILES.naptan } });
  expect((await readIndexMetadata(database)).isSample).toBe(true);

  await importFiles(database, { addresses: SAMPLE_FILES });
  await seedLocations(database);
  expect((await readIndexMetadata(database)).isSample).toBe(false);
  expect(await listLocations(database)).toHaveLength(14);
});

test('imports the files of a data directory once', async ({ database }) => {
  vi.clearAllMocks();
  const dataDirectory = dirname(SAMPLE_FILES.naptan);
  await seedLocations(database, { dataDirectory });
  await seedLocations(database, { dataDirectory });
  expect(
    vi.mocked(importFiles).mock.calls.map(([, { addresses }]) => addresses)
  ).toEqual([SAMPLE_FILES]);
  expect(await listLocations(database)).toHaveLength(14);
});
