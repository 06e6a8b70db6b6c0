import { SECOND_MS } from '@rightaway/contract';
import {
  circuitBreaker,
  CircuitState,
  handleWhenResult,
  isBrokenCircuitError,
} from 'cockatiel';
import { err } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { FeedResponse } from './adapter.types';

export const BREAKER_LOCATION_COUNT = 5;
export const BREAKER_OPEN_MS = 5 * SECOND_MS;

const REFUSAL_STATUSES = new Set([401, 403, 429]);

export interface FeedBreaker {
  readonly guardRequest: (
    locationId: string,
    sendRequest: () => Promise<ApiResult<FeedResponse>>
  ) => Promise<ApiResult<FeedResponse>>;
  readonly isOpen: () => boolean;
}

/** A 400 or 404 concerns one location, and our own limits are no fault at all. */
function isProviderFailure(result: ApiResult<FeedResponse>): boolean {
  return result.match(
    ({ status }) => status >= 500 || REFUSAL_STATUSES.has(status),
    ({ code }) => code === 'feed_timeout' || code === 'feed_bad_response'
  );
}

/**
 * Counts failing locations, not failing requests: a provider can fail for one
 * station for a whole day while it serves all the others.
 */
export function createFeedBreaker(): FeedBreaker {
  const failingLocationIds = new Set<string>();
  const policy = circuitBreaker(
    handleWhenResult((hasFailed) => hasFailed === true),
    {
      halfOpenAfter: BREAKER_OPEN_MS,
      breaker: {
        state: undefined,
        success: () => failingLocationIds.clear(),
        failure: () => failingLocationIds.size >= BREAKER_LOCATION_COUNT,
      },
    }
  );
  let failedProbeLocationId: string | undefined;

  return {
    isOpen: () => policy.state === CircuitState.Open,
    async guardRequest(locationId, sendRequest) {
      let result: ApiResult<FeedResponse> | undefined;
      try {
        await policy.execute(async () => {
          const isProbe = policy.state === CircuitState.HalfOpen;
          result = await sendRequest();
          if (!isProviderFailure(result)) return false;
          if (!isProbe) {
            failingLocationIds.add(locationId);
            return true;
          }
          // A failing location that is selected for every probe must not keep
          // the circuit open, so its second probe in a row closes it.
          const isRepeatedProbe = failedProbeLocationId === locationId;
          failedProbeLocationId = locationId;
          return !isRepeatedProbe;
        });
      } catch (error) {
        if (!isBrokenCircuitError(error)) throw error;
      }
      return (
        result ??
        err(
          new ApiError(
            'feed_unavailable',
            'Provider requests are suspended after failures at several locations'
          )
        )
      );
    },
  };
}
