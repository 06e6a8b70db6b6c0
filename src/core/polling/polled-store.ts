import { getEpochMs, SECOND_MS } from '@rightaway/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, AppResult } from '../errors/app-error';
import { REQUEST_TIMEOUT_MS } from '../http/api-client';
import type { Clock } from '../time/clock';

export const POLL_INTERVAL_MS = 60 * SECOND_MS;

export interface Timestamped {
  readonly fetchedAt: string;
}

/** The last value stays through later requests and their failures. */
export type PolledState<Value> = {
  /** A refresh that the user asked for is in progress. */
  readonly isRefreshing: boolean;
} & (
  | {
      readonly status: 'loading';
      readonly value?: undefined;
      readonly error?: undefined;
    }
  | {
      readonly status: 'ready';
      readonly value: Value;
      readonly error?: undefined;
    }
  | {
      readonly status: 'failed';
      readonly value?: Value;
      readonly error: AppError;
    }
);

export interface PolledStore<Value> extends StoreApi<PolledState<Value>> {
  /**
   * Polls until every caller has called the returned function. The first
   * request is immediate unless a request within the interval has delivered a
   * value that is still younger than the interval.
   */
  readonly startPolling: () => () => void;
  /** Fetches now, past the server's cache, and restarts the interval. */
  readonly forceRefresh: () => Promise<void>;
  /** Shows a cached value, unless a response has already delivered one. */
  readonly restoreValue: (value: Value) => void;
}

interface PolledStoreOptions<Value> {
  readonly clock: Clock;
  readonly fetchValue: (options: {
    readonly isForced: boolean;
  }) => Promise<AppResult<Value>>;
}

export function createPolledStore<Value extends Timestamped>({
  clock,
  fetchValue,
}: PolledStoreOptions<Value>): PolledStore<Value> {
  const store = createStore<PolledState<Value>>(() => ({
    status: 'loading',
    isRefreshing: false,
  }));
  let latestRequest:
    { readonly sentAtMs: number; isPending: boolean } | undefined;
  let pollerCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedulePoll(delayMs: number): void {
    clearTimeout(timer);
    if (pollerCount === 0) return;
    timer = setTimeout(() => void sendRequest({ isForced: false }), delayMs);
  }

  async function sendRequest(options: {
    readonly isForced: boolean;
  }): Promise<void> {
    const request = { sentAtMs: Date.now(), isPending: true };
    latestRequest = request;
    schedulePoll(POLL_INTERVAL_MS);
    const result = await fetchValue(options);
    request.isPending = false;
    if (request !== latestRequest) return;
    result.match(
      (value) =>
        store.setState({ status: 'ready', value, isRefreshing: false }, true),
      (error) =>
        store.setState({ status: 'failed', error, isRefreshing: false })
    );
  }

  function getPollDelayMs(): number {
    if (latestRequest === undefined) return 0;
    const elapsedMs = Date.now() - latestRequest.sentAtMs;
    // A suspended app's request can stay pending past its timeout.
    const isAwaitingResponse =
      latestRequest.isPending && elapsedMs < REQUEST_TIMEOUT_MS;
    const state = store.getState();
    const isCurrent =
      state.status === 'ready' &&
      clock.getNow().getTime() - getEpochMs(state.value.fetchedAt) <=
        POLL_INTERVAL_MS;
    return elapsedMs >= 0 && (isAwaitingResponse || isCurrent)
      ? POLL_INTERVAL_MS - elapsedMs
      : 0;
  }

  return {
    ...store,
    startPolling() {
      pollerCount += 1;
      const delayMs = getPollDelayMs();
      if (delayMs > 0) schedulePoll(delayMs);
      else void sendRequest({ isForced: false });
      return () => {
        pollerCount -= 1;
        if (pollerCount === 0) clearTimeout(timer);
      };
    },
    forceRefresh() {
      store.setState({ isRefreshing: true });
      return sendRequest({ isForced: true });
    },
    restoreValue(value) {
      const state = store.getState();
      if (state.value !== undefined) return;
      store.setState(
        state.status === 'failed' ? { value } : { status: 'ready', value }
      );
    },
  };
}
