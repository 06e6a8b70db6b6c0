import { SECOND_MS } from '@rightaway/contract';
import { sql } from 'kysely';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { FeedLimits, FeedName } from '../config/config.types';
import type { Database } from '../database/database';
import { getAgeMs, toInterval } from '../database/intervals';
import type { GuardQuery } from '../database/query-guard';

const USAGE_RETENTION_DAYS = 35;

/** Widens the interval, since network jitter brings requests closer together. */
const INTERVAL_MARGIN = 1.1;

export interface FeedQuotaOptions {
  readonly feedName: FeedName;
  readonly limits: FeedLimits;
  readonly database: Database;
  readonly guardQuery: GuardQuery;
}

export interface FeedQuota {
  /** Counts one request and returns the milliseconds to wait before sending. */
  readonly reserveRequest: (maxDelayMs: number) => Promise<ApiResult<number>>;
  readonly isExhausted: () => boolean;
}

/** This instance's view of one UTC day. */
interface DailyUsage {
  readonly date: string;
  requestCount: number;
  /** Sent during a database outage; added to the shared count afterwards. */
  unrecordedCount: number;
}

/**
 * The daily limit and the rate limit of one feed, shared through PostgreSQL.
 * During an outage each instance continues from the last values that it read.
 */
export function createFeedQuota({
  feedName,
  limits: { dailyRequestLimit, requestsPerSecond },
  database,
  guardQuery,
}: FeedQuotaOptions): FeedQuota {
  const intervalMs = (SECOND_MS * INTERVAL_MARGIN) / requestsPerSecond;
  let lastUsage: DailyUsage | undefined;
  let nextRequestMs = 0;

  function getUsage(): DailyUsage {
    const date = new Date().toISOString().slice(0, 10);
    if (lastUsage?.date !== date) {
      lastUsage = { date, requestCount: 0, unrecordedCount: 0 };
    }
    return lastUsage;
  }

  function isExhausted(): boolean {
    return getUsage().requestCount >= dailyRequestLimit;
  }

  /** Returns the delay, or undefined when a limit refuses the request. */
  async function reserveInDatabase(
    maxDelayMs: number
  ): Promise<number | undefined> {
    const usage = getUsage();
    await recordOutageRequests(usage);
    const startAt = sql`greatest(now(), feed_usage.last_request_at + ${toInterval(intervalMs)})`;
    const { rows } = await sql<{ count: number; delay_ms: number | null }>`
      with reservation as (
        insert into feed_usage
        select ${feedName}, ${usage.date}, 1, now()
        -- Every request of a feed locks this row, so none waits for the disk.
        from set_config('synchronous_commit', 'off', true)
        on conflict (feed_name, usage_date) do update
          set request_count = feed_usage.request_count + 1,
            last_request_at = ${startAt}
          where feed_usage.request_count < ${dailyRequestLimit}::float8
            and ${startAt} <= clock_timestamp() + ${toInterval(maxDelayMs)}
        returning request_count as count, -${getAgeMs('last_request_at')} as delay_ms
      )
      select * from reservation
      union all
      select request_count, null from feed_usage
      where feed_name = ${feedName} and usage_date = ${usage.date}
        and not exists (select from reservation)`.execute(database);
    usage.requestCount = rows[0]?.count ?? usage.requestCount;
    return rows[0]?.delay_ms ?? undefined;
  }

  async function recordOutageRequests(usage: DailyUsage): Promise<void> {
    const { unrecordedCount } = usage;
    if (unrecordedCount === 0) return;
    usage.unrecordedCount = 0;
    try {
      await sql`
        insert into feed_usage
        values (${feedName}, ${usage.date}, ${unrecordedCount}, now())
        on conflict (feed_name, usage_date) do update
          set request_count = feed_usage.request_count + excluded.request_count
      `.execute(database);
    } catch (error) {
      usage.unrecordedCount += unrecordedCount;
      throw error;
    }
  }

  function reserveInMemory(maxDelayMs: number): number | undefined {
    const delayMs = nextRequestMs - Date.now();
    if (isExhausted() || delayMs > maxDelayMs) return undefined;
    const usage = getUsage();
    usage.requestCount += 1;
    usage.unrecordedCount += 1;
    return delayMs;
  }

  async function reserveRequest(
    maxDelayMs: number
  ): Promise<ApiResult<number>> {
    if (dailyRequestLimit === Infinity && intervalMs === 0) return ok(0);
    const reservation = await guardQuery(() => reserveInDatabase(maxDelayMs));
    const reservedDelayMs = reservation.isOk()
      ? reservation.value
      : reserveInMemory(maxDelayMs);
    if (reservedDelayMs !== undefined) {
      const delayMs = Math.max(0, reservedDelayMs);
      nextRequestMs = Date.now() + delayMs + intervalMs;
      return ok(delayMs);
    }
    return err(
      isExhausted() || intervalMs === 0
        ? new ApiError(
            'feed_quota_exceeded',
            `The ${feedName} feed reached its daily limit of ${dailyRequestLimit} requests`
          )
        : new ApiError(
            'feed_unavailable',
            `The ${feedName} feed's queue is full at ${requestsPerSecond} requests per second`
          )
    );
  }

  return { reserveRequest, isExhausted };
}

export async function pruneFeedUsage(database: Database): Promise<void> {
  await sql`
    delete from feed_usage
    where usage_date < current_date - ${USAGE_RETENTION_DAYS}::integer
  `.execute(database);
}
