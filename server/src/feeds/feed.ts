import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@rightaway/contract';
import type { FastifyBaseLogger } from 'fastify';
import { err } from 'neverthrow';

import type { ApiResult } from '../api-error';
import type {
  FeedRequest,
  FeedResponse,
  SendFeedRequest,
} from './adapter.types';
import { createFeedBreaker } from './feed-breaker';
import { createFeedQuota, type FeedQuotaOptions } from './feed-quota';
import { createTimeoutError, sendHttpRequest } from './send-http-request';

/** Inside the app's 10 s timeout. */
export const FEED_TIMEOUT_MS = 8 * SECOND_MS;

/** The time that a queued request must have left for the provider. */
const MIN_RESPONSE_TIME_MS = 2 * SECOND_MS;
const THROTTLE_RETRY_DELAY_MS = SECOND_MS;

/** Distinguishes a 429 for an exhausted plan from one for a burst. */
const QUOTA_PATTERN = /\b(monthly|daily) quota\b/i;

export const FEED_STATES = [
  'not_configured',
  'ok',
  'unavailable',
  'quota_exceeded',
] as const;
export type FeedState = (typeof FEED_STATES)[number];

export interface FeedCall<Value> {
  /** The circuit breaker counts failures once per location. */
  readonly locationId: string;
  /** Details have their own key, so their failures must not suspend boards. */
  readonly isDetailsCall?: boolean;
  /** Epoch milliseconds by which every request of the call ends. */
  readonly deadlineMs: number;
  readonly fetchValue: (
    sendRequest: SendFeedRequest
  ) => Promise<ApiResult<Value>>;
}

export interface Feed {
  readonly callProvider: <Value>(
    call: FeedCall<Value>
  ) => Promise<ApiResult<Value>>;
  readonly getState: () => FeedState;
}

/** Applies the deadline, quotas and circuit breaker to an adapter's requests. */
export function createFeed(
  options: FeedQuotaOptions & { readonly logger: FastifyBaseLogger }
): Feed {
  const quota = createFeedQuota(options);
  const mainBreaker = createFeedBreaker();
  const detailsBreaker = createFeedBreaker();
  let isProviderQuotaExceeded = false;

  async function callProvider<Value>({
    locationId,
    isDetailsCall,
    deadlineMs,
    fetchValue,
  }: FeedCall<Value>): Promise<ApiResult<Value>> {
    const breaker = isDetailsCall ? detailsBreaker : mainBreaker;
    const getRemainingMs = (): number => Math.max(0, deadlineMs - Date.now());
    const getMaxDelayMs = (): number =>
      Math.max(0, getRemainingMs() - MIN_RESPONSE_TIME_MS);

    async function sendOnce(
      request: FeedRequest
    ): Promise<ApiResult<FeedResponse>> {
      if (getRemainingMs() === 0) return err(createTimeoutError());
      return breaker.guardRequest(locationId, async () => {
        const delayMs = await quota.reserveRequest(getMaxDelayMs());
        if (delayMs.isErr()) return err(delayMs.error);
        if (delayMs.value > 0) await sleep(delayMs.value);
        return sendHttpRequest(request, AbortSignal.timeout(getRemainingMs()));
      });
    }

    const result = await fetchValue(async (request) => {
      const response = await sendOnce(request);
      if (response.isErr()) return response;
      const { status, body } = response.value;
      isProviderQuotaExceeded = status === 429 && QUOTA_PATTERN.test(body);
      const isThrottled = status === 429 && !isProviderQuotaExceeded;
      if (!isThrottled || getMaxDelayMs() < THROTTLE_RETRY_DELAY_MS) {
        return response;
      }
      await sleep(THROTTLE_RETRY_DELAY_MS);
      return sendOnce(request);
    });
    return result.orTee(({ code, message }) =>
      options.logger.warn({ feed: options.feedName, code }, message)
    );
  }

  return {
    callProvider,
    getState() {
      if (quota.isExhausted() || isProviderQuotaExceeded)
        return 'quota_exceeded';
      return mainBreaker.isOpen() || detailsBreaker.isOpen()
        ? 'unavailable'
        : 'ok';
    },
  };
}
