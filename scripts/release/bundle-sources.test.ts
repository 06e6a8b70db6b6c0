import { expect, test } from 'vitest';

import { assertReleaseSources } from './bundle-sources';

const RELEASE_SOURCES = [
  '/src/app/index.tsx',
  '/src/core/device/haptics.ts',
  '/node_modules/expo/src/dev/index.ts',
  '../../server/src/main.ts',
];

test('accepts the app, the server and their dependencies', () => {
  expect(() => assertReleaseSources(RELEASE_SOURCES)).not.toThrow();
});

test.each([
  '/dev/fake-feeds/ldbws/index.ts',
  '../../dev/databases.ts',
  '/src/testing/board-fixtures.ts',
  '/src/app/index.test.tsx',
  '/node_modules/uk-railway-stations/stations.json',
  '../../node_modules/@playwright/test/index.js',
])('refuses and names %s', (source) => {
  expect(() => assertReleaseSources([...RELEASE_SOURCES, source])).toThrow(
    source
  );
});

test('refuses a bundle whose sources are unknown', () => {
  expect(() => assertReleaseSources([])).toThrow('no source map');
});
