import { SECOND_MS } from '@rightaway/contract';
import { expect } from 'vitest';

import type { ServerProcess } from './server-process';
import { getBoardPath } from './test-data';

const APP_TIMEOUT_MS = 10 * SECOND_MS;

/** Reads the server's log, so that a delay in the test process does not count. */
export function expectAnswersWithinAppTimeout({ readOutput }: ServerProcess) {
  const durations = readOutput()
    .match(/(?<="durationMs":)\d+/g)
    .map(Number);
  expect(Math.max(...durations)).toBeLessThan(APP_TIMEOUT_MS);
}

export async function requestJson(
  { url }: ServerProcess,
  path: string,
  body?: object
) {
  const response = await fetch(url + path, {
    ...(body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }),
  });
  return response.json();
}

/** Returns the error code, or `ok`. */
export async function requestBoard(
  instance: ServerProcess,
  locationId: string
) {
  return (await requestJson(instance, getBoardPath(locationId))).code ?? 'ok';
}
