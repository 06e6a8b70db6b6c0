/**
 * Usage: tsx scripts/check-national-locations.ts DIRECTORY
 *
 * Imports the national files into a temporary database, then checks the stored
 * rows, search and Nearby. The counts are those of the files of January 2027.
 */
import { isDeepStrictEqual } from 'node:util';

import { getDistanceMetres, type Location } from '@rightaway/contract';
import {
  type LocationIndex,
  openLocationIndex,
} from '@rightaway/location-index';
import { buildServer } from '@rightaway/server/build-server';
import { runCommand } from '@rightaway/server/commands/run-command';
import { parseConfig } from '@rightaway/server/config/config';
import { getLocationSource } from '@rightaway/server/locations/location-source';
import { listLocations } from '@rightaway/server/locations/read-dataset';
import type { FastifyInstance } from 'fastify';

import { measureImport } from '../benchmarks/locations/measure-command';
import { createTemporaryDatabase } from '../dev/databases';
import {
  getSeededFraction,
  pickSeededItem,
} from '../dev/fake-feeds/seeded-random';
import { findNationalFiles } from '../dev/sample-locations/national-files';

const MAX_IMPORT_MEGABYTES = 500;
const NEARBY_POINT_COUNT = 200;
const PLACEHOLDER_STOP_COUNT = 3;

const EXPECTED_COUNTS = {
  naptan: 374_300 - PLACEHOLDER_STOP_COUNT,
  'translink-stops': 17_628,
  stations: 2610,
  'translink-stations': 54,
  airports: 54,
};

/** Patterns for `<id> <name>, <locality>, <parent locality>`. */
const EXPECTED_FIRST_RESULTS = {
  york: /^train-YRK /,
  'kings cross': /^train-KGX /,
  'saint albans': /^train-SAC /,
  heathrow: /^air-LHR /,
  'high street oxford': /^bus-\w+ High Street, .*\bOxford$/,
  edinbrugh: /^train-EDB /,
};

function reportCheck(isPassed: boolean, description: string): void {
  console.log(`${isPassed ? 'pass' : 'FAIL'}  ${description}`);
  if (!isPassed) process.exitCode = 1;
}

function reportFailures(
  failures: readonly string[],
  description: string
): void {
  reportCheck(
    failures.length === 0,
    [description, ...failures].join('\n      ')
  );
}

function checkStoredRows(locations: readonly Location[]): void {
  for (const [source, expectedCount] of Object.entries(EXPECTED_COUNTS)) {
    const rowCount = locations.filter(
      (location) => getLocationSource(location) === source
    ).length;
    reportCheck(
      rowCount === expectedCount,
      `${source}: ${rowCount} rows, expected ${expectedCount}`
    );
  }
  const stop = locations.find(({ id }) => id === 'bus-60901');
  const errorMetres = stop
    ? getDistanceMetres(stop, { lat: 55.8573, lon: -4.25987 })
    : Infinity;
  reportCheck(
    errorMetres <= 5,
    `grid reference of stop 60901: ${errorMetres.toFixed(1)} m error, limit 5`
  );
}

function checkSearch(
  index: LocationIndex,
  locations: readonly Location[]
): void {
  const stationsAndAirports = locations.filter(({ mode }) => mode !== 'bus');
  for (const field of ['code', 'name'] as const) {
    const misses = stationsAndAirports.filter((location) =>
      index
        .searchLocations(location[field])
        .slice(0, 2)
        .every(({ id }) => id !== location.id)
    );
    reportFailures(
      misses.map((location) => location[field]),
      `${stationsAndAirports.length} stations and airports in the top two by ${field}`
    );
  }
  for (const [query, pattern] of Object.entries(EXPECTED_FIRST_RESULTS)) {
    const [result] = index.searchLocations(query);
    const names = [result?.name, result?.locality, result?.parentLocality];
    const description = `${result?.id} ${names.filter(Boolean).join(', ')}`;
    reportCheck(pattern.test(description), `"${query}": ${description}`);
  }
}

async function checkNearby({
  server,
  index,
  stops,
}: {
  readonly server: FastifyInstance;
  readonly index: LocationIndex;
  readonly stops: readonly Location[];
}): Promise<void> {
  const failures: string[] = [];
  let matchCount = 0;
  for (let seed = 0; seed < NEARBY_POINT_COUNT; seed += 1) {
    const origin = pickSeededItem(`origin ${seed}`, stops);
    const getCoordinate = (axis: 'lat' | 'lon'): number =>
      origin[axis] + (getSeededFraction(`${axis} ${seed}`) - 0.5) / 100;
    const circle = {
      lat: getCoordinate('lat'),
      lon: getCoordinate('lon'),
      radius: pickSeededItem(`radius ${seed}`, [500, 1000, 2000]),
    };
    // `stops` is in code order and the sort is stable, so ties stay in order.
    const getDistance = (stop: Location): number =>
      getDistanceMetres(circle, stop);
    const expected = stops
      .filter((stop) => getDistance(stop) <= circle.radius)
      .sort((first, second) => getDistance(first) - getDistance(second));
    matchCount += expected.length;

    const path = `/nearby?lat=${circle.lat}&lon=${circle.lon}&radius=${circle.radius}`;
    if (!isDeepStrictEqual((await server.inject(path)).json(), expected)) {
      failures.push(`server: ${path}`);
    }
    const localIds = index.findNearbyStops(circle).map(({ id }) => id);
    if (localIds.join() !== expected.map(({ id }) => id).join()) {
      failures.push(`local index: ${path}`);
    }
  }
  reportFailures(
    failures,
    `/nearby and the local index equal a linear scan at ${NEARBY_POINT_COUNT} points (${matchCount} stops)`
  );
}

await runCommand(async () => {
  const [dataDirectory] = process.argv.slice(2);
  if (!dataDirectory) {
    throw new Error('Usage: tsx scripts/check-national-locations.ts DIRECTORY');
  }
  const addresses = findNationalFiles(dataDirectory);
  const config = parseConfig({ LOG_LEVEL: 'error' });
  if (config.isErr()) throw config.error;

  const { database, databaseUrl, dropDatabase } =
    await createTemporaryDatabase();
  try {
    const { peakMegabytes } = await measureImport(addresses, databaseUrl);
    reportCheck(
      peakMegabytes < MAX_IMPORT_MEGABYTES,
      `import memory: ${peakMegabytes.toFixed()} MB, limit ${MAX_IMPORT_MEGABYTES}`
    );
    const locations = await listLocations(database);
    checkStoredRows(locations);

    const { server } = await buildServer({ config: config.value, database });
    const snapshot = await server.inject('/locations/snapshot');
    const index = openLocationIndex(snapshot.rawPayload);
    if (index.isErr()) throw index.error;
    checkSearch(index.value, locations);
    const stops = locations.filter(({ mode }) => mode === 'bus');
    await checkNearby({ server, index: index.value, stops });
    await server.close();
  } finally {
    await dropDatabase();
  }
});
