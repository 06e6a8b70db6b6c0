import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod';

import { createHttpAdapter, type RequestHandler } from '@/testing/http-adapter';

import { createClock } from '../time/clock';
import { createApiClient } from './api-client';

const DEVICE_TIME = new Date('2027-01-07T08:00:00.400Z');

beforeEach(() => void vi.useFakeTimers({ now: DEVICE_TIME }));
afterEach(() => void vi.useRealTimers());

async function sendRequest(handleRequest: RequestHandler) {
  const clock = createClock();
  const client = createApiClient({
    baseUrl: 'http://api.test',
    clock,
    adapter: createHttpAdapter(handleRequest),
  });
  const result = await client.fetchJson({
    path: '/board',
    schema: z.array(z.number()),
  });
  return { clock, result };
}

test.each([
  [{ data: '<html>Sign in to Wi-Fi</html>' }, 'unexpectedResponse', 200],
  [{ status: 403, data: '<html>Forbidden</html>' }, 'serverFailure', 403],
  [
    { status: 504, data: { code: 'feed_timeout', message: '' } },
    'feedFailure',
    504,
  ],
  [
    { status: 500, data: { code: 'constructor', message: '' } },
    'serverFailure',
    500,
  ],
  [undefined, 'offline', undefined],
])('maps the response %j to %s', async (response, messageKey, status) => {
  const { result } = await sendRequest(() => response);
  expect(result._unsafeUnwrapErr()).toMatchObject({ messageKey, status });
});

test('sends no cookies, and aborts a request after 10 s', async () => {
  const handleRequest = vi.fn(
    ({ signal }) =>
      new Promise<undefined>((resolve) =>
        signal.addEventListener('abort', () => resolve(undefined))
      )
  );
  const request = sendRequest(handleRequest);
  await vi.advanceTimersByTimeAsync(9999);
  expect(handleRequest.mock.lastCall?.[0]).toMatchObject({
    signal: { aborted: false },
    withCredentials: false,
  });
  await vi.advanceTimersByTimeAsync(1);
  expect((await request).result._unsafeUnwrapErr().messageKey).toBe('timeout');
});

test.each([
  ['keeps a correct clock', '08:00:00', [], '08:00:00.400'],
  ['corrects a slow clock', '08:10:00', [], '08:10:00.000'],
  ['corrects a fast clock', '07:50:00', [], '07:50:01.000'],
  [
    'ignores the Date header of a login page',
    '09:00:00',
    '<html>',
    '08:00:00.400',
  ],
])('%s', async (_title, serverTime, data, expectedTime) => {
  const { clock } = await sendRequest(() => ({
    data,
    headers: { date: `Thu, 07 Jan 2027 ${serverTime} GMT` },
  }));
  expect(clock.getNow().toISOString()).toBe(`2027-01-07T${expectedTime}Z`);
});
