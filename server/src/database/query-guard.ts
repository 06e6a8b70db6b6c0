import { SECOND_MS } from '@rightaway/contract';
import {
  circuitBreaker,
  ConsecutiveBreaker,
  handleAll,
  timeout,
  TimeoutStrategy,
} from 'cockatiel';
import type { FastifyBaseLogger } from 'fastify';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import { describeError } from '../describe-error';

const QUERY_TIMEOUT_MS = 2 * SECOND_MS;
const RETRY_INTERVAL_MS = SECOND_MS;
const MAX_CONSECUTIVE_FAILURE_COUNT = 2;

export type GuardQuery = <Value>(
  executeQuery: () => Promise<Value>
) => Promise<ApiResult<Value>>;

/**
 * For queries that a board can do without. A slow or unreachable database
 * gives an error result quickly, which leaves time for the provider call.
 */
export function createQueryGuard(logger: FastifyBaseLogger): GuardQuery {
  const breaker = circuitBreaker(handleAll, {
    halfOpenAfter: RETRY_INTERVAL_MS,
    breaker: new ConsecutiveBreaker(MAX_CONSECUTIVE_FAILURE_COUNT),
  });
  breaker.onBreak((reason) =>
    logger.error(
      { cause: 'error' in reason ? describeError(reason.error) : undefined },
      'Database is unavailable'
    )
  );
  breaker.onReset(() => logger.info('Database is available again'));
  const timeoutPolicy = timeout(QUERY_TIMEOUT_MS, {
    strategy: TimeoutStrategy.Aggressive,
    abortOnReturn: false,
  });

  return (executeQuery) =>
    breaker
      .execute(() => timeoutPolicy.execute(executeQuery))
      .then(
        (value) => ok(value),
        () =>
          err(new ApiError('database_unavailable', 'Database is unavailable'))
      );
}
