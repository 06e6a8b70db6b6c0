import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, vi } from 'vitest';

import { openDatabase } from '../database/database';
import { startDatabaseProxy } from '../testing/database-proxy';
import { createLocationRepository } from './location-repository';
import { replaceLocations } from './testing/insert-locations';
import { createStop, test } from './testing/location-fixtures';

const STOP = createStop('9990A');

async function findOrGetErrorCode(repository, locationId = STOP.id) {
  const result = await repository.findLocation(locationId);
  return result.isOk() ? result.value : result.error.code;
}

test('follows imports that add, rename and remove a location', async ({
  database,
}) => {
  const repository = createLocationRepository(database, { cacheTtlMs: 1 });
  expect(await findOrGetErrorCode(repository)).toBe('unknown_location');
  for (const locations of [[STOP], [{ ...STOP, name: 'Renamed' }], []]) {
    await replaceLocations(database, locations);
    await vi.waitFor(
      async () =>
        expect(await findOrGetErrorCode(repository)).toEqual(
          locations[0] ?? 'unknown_location'
        ),
      30_000
    );
  }
});

test('keeps a known location during a database outage', async ({
  database,
  storage,
}) => {
  await replaceLocations(database, [STOP]);
  const proxy = await startDatabaseProxy(storage.databaseUrl);
  const proxiedDatabase = openDatabase({ connectionString: proxy.databaseUrl });
  onTestFinished(() => proxiedDatabase.destroy().then(proxy.close));
  const repository = createLocationRepository(proxiedDatabase, {
    cacheTtlMs: 1,
  });

  for (const mode of ['forward', 'silent', 'reset', 'reset'] as const) {
    proxy.setMode(mode);
    await sleep(20);
    expect(await findOrGetErrorCode(repository)).toEqual(STOP);
  }
  expect(await findOrGetErrorCode(repository, 'bus-9990B')).toBe(
    'database_unavailable'
  );
});
