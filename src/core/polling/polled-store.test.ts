import { err, ok } from 'neverthrow';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { AppError, type AppResult } from '../errors/app-error';
import { createClock } from '../time/clock';
import { createPolledStore, type Timestamped } from './polled-store';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createValue = (ageMs = 0) => ({
  fetchedAt: new Date(Date.now() - ageMs).toISOString(),
});

function createTestStore() {
  const fetchValue = vi.fn(async (): Promise<AppResult<Timestamped>> =>
    ok(createValue())
  );
  return {
    fetchValue,
    store: createPolledStore({ clock: createClock(), fetchValue }),
  };
}

test('fetches at once and then every 60 s, however many screens poll', async () => {
  const { store, fetchValue } = createTestStore();
  store.startPolling();
  store.startPolling()();
  await vi.advanceTimersByTimeAsync(119_999);
  expect(fetchValue).toHaveBeenCalledTimes(2);
  await vi.advanceTimersByTimeAsync(1);
  expect(fetchValue).toHaveBeenCalledTimes(3);
});

test.each([
  { initialAgeMs: 0, pauseMs: 40_000, requestCount: 1 },
  { initialAgeMs: 25_000, pauseMs: 40_000, requestCount: 2 },
  { initialAgeMs: 0, pauseMs: 600_000, requestCount: 2 },
])(
  'on resuming, fetches only data over 60 s old: %j',
  async ({ initialAgeMs, pauseMs, requestCount }) => {
    const { store, fetchValue } = createTestStore();
    fetchValue.mockResolvedValueOnce(ok(createValue(initialAgeMs)));
    store.startPolling()();
    await vi.advanceTimersByTimeAsync(pauseMs);
    expect(fetchValue).toHaveBeenCalledTimes(1);
    store.startPolling();
    expect(fetchValue).toHaveBeenCalledTimes(requestCount);
  }
);

test('keeps the value after a failure, and recovers at the next poll', async () => {
  const { store, fetchValue } = createTestStore();
  const value = createValue();
  store.startPolling();
  fetchValue.mockResolvedValueOnce(err(new AppError('offline')));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(store.getState()).toMatchObject({ status: 'failed', value });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(store.getState()).toEqual({
    status: 'ready',
    value: createValue(),
    isRefreshing: false,
  });
});

test('drops the response of a superseded request', async () => {
  const { store, fetchValue } = createTestStore();
  fetchValue.mockReturnValueOnce(
    new Promise((resolve) =>
      setTimeout(resolve, 5000, err(new AppError('timeout')))
    )
  );
  store.startPolling();
  await store.forceRefresh();
  await vi.advanceTimersByTimeAsync(5000);
  expect(fetchValue).toHaveBeenLastCalledWith({ isForced: true });
  expect(store.getState().status).toBe('ready');
});

test('a cached value replaces neither a response nor an error', async () => {
  const cachedValue = createValue(600_000);
  const online = createTestStore();
  const offline = createTestStore();
  offline.fetchValue.mockResolvedValue(err(new AppError('offline')));
  for (const { store } of [online, offline]) {
    await store.forceRefresh();
    store.restoreValue(cachedValue);
  }
  expect(online.store.getState().value).toEqual(createValue());
  expect(offline.store.getState()).toMatchObject({
    status: 'failed',
    value: cachedValue,
  });
});
