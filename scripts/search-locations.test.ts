import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { encodeTestIndex } from '../packages/location-index/src/testing/test-index';

const directory = mkdtempSync(path.join(tmpdir(), 'search-locations-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runSearch(bytes, ...commandArguments) {
  const indexFile = path.join(directory, 'locations.bin');
  writeFileSync(indexFile, bytes);
  const script = path.join(import.meta.dirname, 'search-locations.ts');
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', script, '--index-file', indexFile, ...commandArguments],
    { encoding: 'utf8' }
  );
}

it('prints one JSON array per query', () => {
  const { stdout } = runSearch(encodeTestIndex(), '--mode=air', 'man', 'qqqq');
  const lines = stdout.trimEnd().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    [{ id: 'air-MAN', name: 'Manchester Airport' }],
    [],
  ]);
});

it.each([
  ['a truncated file', encodeTestIndex().slice(0, -8), ['york'], /truncated/],
  ['no query', encodeTestIndex(), [], /^Usage/],
  ['a long query', encodeTestIndex(), ['a'.repeat(101)], /at most 100/],
])('exits with one line for %s', (_, bytes, queries, expectedMessage) => {
  const { status, stdout, stderr } = runSearch(bytes, ...queries);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([
    expect.stringMatching(expectedMessage),
  ]);
});
