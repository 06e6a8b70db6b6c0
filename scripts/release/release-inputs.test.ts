import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeLocationIndex } from '@rightaway/location-index';
import { expect, onTestFinished, test } from 'vitest';

import { findReleaseInputProblems } from './release-inputs';

function encodeIndex(isSample: boolean) {
  return encodeLocationIndex(
    [
      {
        id: 'train-YRK',
        mode: 'train',
        code: 'YRK',
        name: 'York',
        lat: 54,
        lon: -1,
      },
    ],
    { version: 'test:1', importedAt: '2027-01-07T00:00:00.000Z', isSample }
  );
}

/** `files` and `options` replace parts of a complete set of inputs. */
async function findProblems(files = {}, options = {}) {
  const assetDirectory = await mkdtemp(
    path.join(tmpdir(), 'rightaway-assets-')
  );
  onTestFinished(() => rm(assetDirectory, { recursive: true }));
  const contents = {
    'locations.bin': encodeIndex(false),
    'streets.pmtiles': 'PMTiles',
    ...files,
  };
  for (const [name, content] of Object.entries(contents)) {
    if (content !== undefined) {
      await writeFile(path.join(assetDirectory, name), content);
    }
  }
  return findReleaseInputProblems(
    {
      targets: ['web', 'ios', 'android', 'server'],
      apiUrl: 'https://api.rightaway.invalid',
      ...options,
    },
    assetDirectory
  );
}

test('accepts an imported index, tiles and an https address', async () => {
  expect(await findProblems()).toEqual([]);
});

test.each([
  [
    'a sample index',
    { 'locations.bin': encodeIndex(true) },
    /sample data.*locations:export/,
  ],
  [
    'a missing index',
    { 'locations.bin': undefined },
    /missing.*locations:export/,
  ],
  [
    'a truncated index',
    { 'locations.bin': encodeIndex(false).slice(0, -8) },
    /unreadable/,
  ],
  ['an empty tile archive', { 'streets.pmtiles': '' }, /map:build/],
  ['a missing tile archive', { 'streets.pmtiles': undefined }, /map:build/],
])('refuses %s', async (_description, files, expectedProblem) => {
  expect(await findProblems(files)).toEqual([
    expect.stringMatching(expectedProblem),
  ]);
});

test.each([undefined, '', 'api.rightaway.invalid', 'http://localhost:3000'])(
  'refuses phone bundles, but not the web bundle, with the API address %j',
  async (apiUrl) => {
    for (const target of ['ios', 'android']) {
      expect(await findProblems({}, { apiUrl, targets: [target] })).toEqual([
        expect.stringContaining('EXPO_PUBLIC_API_URL'),
      ]);
    }
    expect(await findProblems({}, { apiUrl, targets: ['web'] })).toEqual([]);
  }
);

test('the server bundle needs no asset', async () => {
  const files = { 'locations.bin': undefined, 'streets.pmtiles': undefined };

  expect(await findProblems(files, { targets: ['server'] })).toEqual([]);
});
