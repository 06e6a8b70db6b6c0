import { DAY_MS } from '@rightaway/contract';
import { File, Paths } from 'expo-file-system';

import { createMemoryStorage } from '@/testing/memory-storage';
import { createTestApp } from '@/testing/render-app';

import {
  createLocation,
  encodeTestIndex,
  installBundledIndex,
} from '../testing/bundled-index';

const NEW_STATION = createLocation('train-CMS', 'Cambridge South');

let storage;
let requests;
let responses;

function serveChanges(version, fields = {}) {
  responses['/locations/index'] = {
    data: {
      version,
      locations: [NEW_STATION],
      removedIds: ['train-YRK'],
      isSnapshotRequired: false,
      ...fields,
    },
  };
}

function serveSnapshot(metadata, transformBytes = (bytes) => bytes) {
  serveChanges(metadata.version, { isSnapshotRequired: true });
  const bytes = transformBytes(encodeTestIndex([NEW_STATION], metadata));
  responses['/locations/snapshot'] = bytes && { data: bytes.buffer };
}

function alterLastByte(bytes) {
  return bytes.map((byte, index) => (index < bytes.length - 1 ? byte : ~byte));
}

/** Starts the app anew on the same storage and files. */
function launchApp() {
  return createTestApp({
    storage,
    handleRequest: ({ url, params }) => {
      requests.push(params?.since ?? url);
      return responses[url];
    },
  }).dependencies.locationIndexStore;
}

async function refreshIndex(store = launchApp()) {
  await store.refreshIndex();
  return store.getState().index;
}

async function loadVersion() {
  return (await launchApp().loadIndex())._unsafeUnwrap().metadata.version;
}

function advanceDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

function listDownloads() {
  return Paths.cache.list().map(({ name }) => name);
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: 1 });
  storage = createMemoryStorage();
  requests = [];
  responses = {};
  Paths.cache.list().forEach((file) => file.delete());
  installBundledIndex();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a delta takes effect at once and after a restart', async () => {
  serveChanges('test:2');
  for (const index of [await refreshIndex(), await refreshIndex()]) {
    expect(index.searchLocations('cambridge')).toEqual([NEW_STATION]);
    expect(index.findLocation('train-YRK')).toBeUndefined();
  }
  expect(listDownloads()).toEqual(['locations-delta.bin']);
});

test('each week, one cumulative delta replaces the last', async () => {
  serveChanges('test:2');
  const store = launchApp();
  await Promise.all([refreshIndex(store), refreshIndex(store)]);
  serveChanges('test:3', { removedIds: [] });
  advanceDays(6);
  expect((await refreshIndex(store)).metadata.version).toBe('test:2');
  advanceDays(1);
  expect((await refreshIndex(store)).findLocation('train-YRK')).toBeDefined();
  expect(requests).toEqual(['test:1', 'test:1']);
});

test('an unchanged version stores no file and counts as a refresh', async () => {
  serveChanges('test:1', { locations: [], removedIds: [] });
  await refreshIndex();
  await refreshIndex();
  expect(requests).toHaveLength(1);
  expect(listDownloads()).toEqual([]);
});

test('a clock that was set back does not postpone the refresh', async () => {
  serveChanges('test:2');
  await refreshIndex();
  advanceDays(-365);
  await refreshIndex();
  expect(requests).toHaveLength(2);
});

test('a snapshot becomes the base of later deltas', async () => {
  serveSnapshot({ version: 'test:5' });
  const store = launchApp();
  expect((await refreshIndex(store)).locationCount).toBe(1);
  serveChanges('test:6');
  advanceDays(7);
  await refreshIndex(store);
  expect(requests).toEqual(['test:1', '/locations/snapshot', 'test:5']);
  expect(await loadVersion()).toBe('test:6');
});

test('an older snapshot of another dataset is downloaded once', async () => {
  serveSnapshot({ version: 'other:1', importedAt: '2026-01-01T00:00:00Z' });
  await refreshIndex();
  expect((await refreshIndex()).metadata.version).toBe('other:1');
  expect(requests).toEqual(['test:1', '/locations/snapshot']);
});

test.each([
  ['interrupted', () => undefined],
  ['truncated', (bytes) => bytes.slice(0, -4)],
  ['altered', alterLastByte],
])('a download that is %s leaves the old index', async (_, transformBytes) => {
  serveChanges('test:2');
  await refreshIndex();
  advanceDays(7);
  serveSnapshot({ version: 'test:5' }, transformBytes);
  expect((await refreshIndex()).metadata.version).toBe('test:2');
  expect(await loadVersion()).toBe('test:2');

  serveSnapshot({ version: 'test:5' });
  expect((await refreshIndex()).metadata.version).toBe('test:5');
});

test('a delta that cannot be encoded leaves the old index', async () => {
  serveChanges('test:2', { locations: [NEW_STATION, NEW_STATION] });
  expect((await refreshIndex()).metadata.version).toBe('test:1');
});

test('an interrupted write leaves the old file, and is retried', async () => {
  serveChanges('test:2');
  await refreshIndex();
  advanceDays(7);
  serveChanges('test:3');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    this.writeSync(bytes.slice(0, 100));
    return Promise.reject(new Error('No space left on device'));
  });
  await refreshIndex();
  expect(await loadVersion()).toBe('test:2');
  await refreshIndex();
  expect(await loadVersion()).toBe('test:3');
});

test('a snapshot that was damaged in storage is discarded', async () => {
  serveSnapshot({ version: 'test:5' });
  await refreshIndex();
  const [file] = Paths.cache.list();
  await file.write(alterLastByte(await file.bytes()));
  responses = {};
  expect((await refreshIndex()).metadata.version).toBe('test:1');
  expect(listDownloads()).toEqual([]);
});

describe.each([
  ['snapshot', () => serveSnapshot({ version: 'test:5' })],
  ['delta', () => serveChanges('test:5')],
])('after a %s of test:5', (_, serveUpdate) => {
  test.each([
    ['test:3', 'test:5', 1],
    ['test:8', 'test:8', 0],
    ['other:1', 'other:1', 0],
  ])(
    'an app update that bundles %s uses %s',
    async (version, expectedVersion, expectedFileCount) => {
      serveUpdate();
      await refreshIndex();
      const importedAt = '2027-06-01T00:00:00Z';
      installBundledIndex(encodeTestIndex([], { version, importedAt }));
      expect(await loadVersion()).toBe(expectedVersion);
      expect(listDownloads()).toHaveLength(expectedFileCount);
    }
  );
});
