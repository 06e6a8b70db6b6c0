import { err, ok } from 'neverthrow';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { AppError } from '@/core/errors/app-error';

import { createStop, POSITION } from '../testing/create-stop';
import { findNearbyStops, SLOW_RESPONSE_MS } from './find-nearby-stops';

const SERVER_RESULT = ok([createStop('S')]);
const INDEX_RESULT = ok([createStop('L')]);
const FAILURE = err(new AppError('offline'));

function createSource(result, delayMs = 0) {
  return vi.fn(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, result))
  );
}

async function runSearch(
  fetchServerStops,
  findIndexedStops = createSource(INDEX_RESULT),
  position = POSITION
) {
  const search = findNearbyStops(position, {
    fetchServerStops,
    findIndexedStops,
  });
  await vi.runAllTimersAsync();
  return search;
}

const listRadii = (source) => source.mock.calls.map(([query]) => query.radius);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('sends one query of 500 m with coordinates of 4 decimals', async () => {
  const server = createSource(SERVER_RESULT);
  const index = createSource(INDEX_RESULT);
  await runSearch(server, index, {
    lat: 51.51523871,
    lon: -0.14186123,
    accuracyMetres: 7,
  });

  expect(server.mock.calls.map(([query]) => query)).toEqual([
    { lat: 51.5152, lon: -0.1419, radius: 500 },
  ]);
  expect(index).not.toHaveBeenCalled();
});

test('widens an empty search to 1,000 m once', async () => {
  const server = createSource(ok([]));
  const result = await runSearch(server);

  expect(listRadii(server)).toEqual([500, 1000]);
  expect(result._unsafeUnwrap()).toMatchObject({
    radiusMetres: 1000,
    stops: [],
  });
});

test('widens in the index without asking a failed server again', async () => {
  const server = createSource(FAILURE);
  const index = createSource(ok([]));
  await runSearch(server, index);

  expect(listRadii(server)).toEqual([500]);
  expect(listRadii(index)).toEqual([500, 1000]);
});

test.each([
  ['the index when the server fails', [FAILURE], [INDEX_RESULT], INDEX_RESULT],
  [
    'the index when the server is slow',
    [SERVER_RESULT, SLOW_RESPONSE_MS + 100],
    [INDEX_RESULT],
    INDEX_RESULT,
  ],
  [
    'a slow server when the index fails',
    [SERVER_RESULT, 5000],
    [FAILURE],
    SERVER_RESULT,
  ],
  [
    'a slow server when the index is slower',
    [SERVER_RESULT, 5000],
    [INDEX_RESULT, 9000],
    SERVER_RESULT,
  ],
  ['an error when both fail', [FAILURE], [FAILURE], FAILURE],
])('answers with %s', async (_title, server, index, expected) => {
  const result = await runSearch(
    createSource(...server),
    createSource(...index)
  );
  expect(result.map(({ stops }) => stops)).toEqual(expected);
});

test('aborts the slow request once the index has answered', async () => {
  const server = vi.fn(() => new Promise(() => undefined));
  await runSearch(server);
  expect(server.mock.calls[0][1].aborted).toBe(true);
});
