import { gunzipSync } from 'node:zlib';

import { locationChangesSchema } from '@rightaway/contract';
import { openLocationIndex } from '@rightaway/location-index';
import { beforeEach, expect, vi } from 'vitest';

import { exportLocationIndex } from '../locations/export-index';
import { MAX_CHANGE_COUNT } from '../locations/location-changes';
import {
  readIndexMetadata,
  readLocationPages,
} from '../locations/read-dataset';
import { replaceLocations } from '../locations/testing/insert-locations';
import { createStop, test } from '../locations/testing/location-fixtures';

vi.mock('../locations/export-index', { spy: true });
vi.mock('../locations/read-dataset', { spy: true });
beforeEach(() => void vi.clearAllMocks());

const [STOP_A, STOP_B, STOP_C, STOP_D] = ['A', 'B', 'C', 'D'].map((letter) =>
  createStop(`9990${letter}`)
);

async function publishVersion(database, locations) {
  await replaceLocations(database, locations);
  return (await readIndexMetadata(database)).version;
}

async function requestChanges(server, since?) {
  const query = since ? { since } : {};
  const response = await server.inject({ url: '/locations/index', query });
  return locationChangesSchema.parse(response.json());
}

async function requestSnapshot(server) {
  const { rawPayload } = await server.inject('/locations/snapshot');
  return openLocationIndex(rawPayload)._unsafeUnwrap();
}

test('returns the changes of every later version', async ({
  database,
  createInstance,
}) => {
  const server = await createInstance();
  const renamedStop = { ...STOP_B, name: 'Renamed' };
  const since = await publishVersion(database, [
    STOP_A,
    STOP_B,
    STOP_C,
    STOP_D,
  ]);
  expect((await requestChanges(server, since)).locations).toEqual([]);
  await publishVersion(database, [STOP_A, renamedStop]);
  const version = await publishVersion(database, [STOP_A, renamedStop, STOP_D]);

  expect(await requestChanges(server, since)).toEqual({
    version,
    locations: [renamedStop, STOP_D],
    removedIds: [STOP_C.id],
    isSnapshotRequired: false,
  });
  expect(await requestChanges(server)).toEqual({
    version,
    locations: [STOP_A, renamedStop, STOP_D],
    removedIds: [],
    isSnapshotRequired: false,
  });
});

test('requires a snapshot for another dataset or a future version', async ({
  database,
  createInstance,
}) => {
  const server = await createInstance();
  const version = await publishVersion(database, [STOP_A]);
  for (const since of ['other:1', version.replace(/\d+$/, '2')]) {
    expect(await requestChanges(server, since)).toEqual({
      version,
      locations: [],
      removedIds: [],
      isSnapshotRequired: true,
    });
  }
});

test('requires a snapshot above 15,000 changes, removals included', async ({
  database,
  createInstance,
}) => {
  const server = await createInstance();
  const stops = Array.from({ length: MAX_CHANGE_COUNT }, (_, index) =>
    createStop(`9990${index}`)
  );
  const firstVersion = await publishVersion(database, [STOP_A]);
  const secondVersion = await publishVersion(database, []);
  await publishVersion(database, stops);

  const { locations } = await requestChanges(server, secondVersion);
  expect(locations.map(({ id }) => id)).toEqual(
    stops.map(({ id }) => id).sort()
  );
  expect(await requestChanges(server, firstVersion)).toMatchObject({
    locations: [],
    isSnapshotRequired: true,
  });
});

test('builds each body once per version', async ({
  database,
  createInstance,
}) => {
  const server = await createInstance();
  for (const locations of [[STOP_A], [STOP_A, STOP_B]]) {
    vi.clearAllMocks();
    const version = await publishVersion(database, locations);
    await Promise.all([requestSnapshot(server), requestSnapshot(server)]);
    await Promise.all([requestChanges(server), requestChanges(server)]);

    const index = await requestSnapshot(server);
    expect(index.metadata).toMatchObject({ version, isSample: false });
    expect(locations.map(({ id }) => index.findLocation(id))).toEqual(
      locations
    );
    expect(readLocationPages).toHaveBeenCalledTimes(2);
  }
});

test('answers a request whose build a new version supersedes', async ({
  database,
  createInstance,
}) => {
  const server = await createInstance();
  await publishVersion(database, [STOP_A]);
  vi.mocked(exportLocationIndex).mockImplementationOnce(async () => {
    await publishVersion(database, [STOP_B]);
    await requestChanges(server);
    return Buffer.from('previous index');
  });
  expect((await server.inject('/locations/snapshot')).body).toBe(
    'previous index'
  );
});

test('builds again after a failed build', async ({
  database,
  createInstance,
}) => {
  const server = await createInstance();
  await publishVersion(database, [STOP_A]);
  vi.mocked(readLocationPages).mockImplementationOnce(() => {
    throw new Error('Connection terminated');
  });
  const response = await server.inject('/locations/snapshot');
  expect(response.json().code).toBe('database_unavailable');
  expect((await requestSnapshot(server)).locationCount).toBe(1);
});

test('sends gzip, and 304 until the version changes', async ({
  database,
  createInstance,
}) => {
  const server = await createInstance();
  const requestIndex = (headers) =>
    server.inject({ url: '/locations/index', headers });
  await publishVersion(database, [STOP_A]);

  const { headers, rawPayload } = await requestIndex({
    'accept-encoding': 'br, gzip',
  });
  expect(headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(rawPayload)).locations).toEqual([STOP_A]);

  const conditionalHeaders = { 'if-none-match': headers.etag };
  expect((await requestIndex(conditionalHeaders)).statusCode).toBe(304);
  await publishVersion(database, [STOP_B]);
  expect((await requestIndex(conditionalHeaders)).statusCode).toBe(200);
});
