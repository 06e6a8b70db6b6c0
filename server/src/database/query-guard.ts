import { SECOND_MS } from '@rightaway/contract';
import { circuitBreaker, ConsecutiveBreaker, handleAll } from 'cockatiel';
import type { FastifyBaseLogger } from 'fastify';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import { describeError } from '../describe-error';

const QUERY_TIMEOUT_MS = 2 * SECOND_MS;
const TIMER_TICK_MS = 50;
const RETRY_INTERVAL_MS = SECOND_MS;
const MAX_CONSECUTIVE_FAILURE_COUNT = 2;

export type GuardQuery = <Value>(
  executeQuery: () => Promise<Value>
) => Promise<ApiResult<Value>>;

/**
 * Counts timer ticks instead of elapsed time. Otherwise an overloaded instance
 * would take its own delay for an outage, and stop sharing provider calls.
 */
function addTimeout<Value>(query: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    let remainingMs = QUERY_TIMEOUT_MS;
    const timer = setInterval(() => {
      remainingMs -= TIMER_TICK_MS;
      if (remainingMs > 0) return;
      clearInterval(timer);
      reject(new Error(`Query timed out after ${QUERY_TIMEOUT_MS} ms`));
    }, TIMER_TICK_MS);
    query.finally(() => clearInterval(timer)).then(resolve, reject);
  });
}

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

  return (executeQuery) =>
    breaker
      .execute(() => addTimeout(executeQuery()))
      .then(
        (value) => ok(value),
        (cause: unknown) =>
          err(
            new ApiError('database_unavailable', 'Database is unavailable', {
              cause,
            })
          )
      );
}
