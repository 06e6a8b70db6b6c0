import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@rightaway/contract';
import { sql, type UpdateObject } from 'kysely';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { Database, DatabaseSchema } from '../database/database';
import { getAgeMs, toInterval } from '../database/intervals';
import type { GuardQuery } from '../database/query-guard';
import { createTimeoutError } from '../feeds/send-http-request';
import { type EncodedBody, restoreBody } from '../http/encoded-body';

/** Short, so that another instance takes over from a killed one in time. */
const LEASE_MS = 5 * SECOND_MS;
const LEASE_RENEWAL_INTERVAL_MS = SECOND_MS;
const MIN_POLL_INTERVAL_MS = 10;
const MAX_POLL_INTERVAL_MS = 200;
/** The age up to which the app shows a board as fresh. */
const MAX_RECENT_BODY_AGE_MS = 120 * SECOND_MS;
const MAX_RECENT_BODY_COUNT = 50;

const leaseExpiry = sql<Date>`now() + ${toInterval(LEASE_MS)}`;

/** The outcome of one provider call. */
export interface CacheEntry {
  readonly result: ApiResult<EncodedBody>;
  /** Epoch milliseconds on this instance's clock. */
  readonly storedAtMs: number;
}

/** Our own refusal costs no provider call and can end at any moment. */
export function isCacheable({ result }: CacheEntry): boolean {
  return result.isOk() || result.error.code !== 'feed_unavailable';
}

export interface SharedCacheRead {
  readonly cacheKey: string;
  readonly maxAgeMs: number;
  readonly maxFailureAgeMs: number;
  readonly deadlineMs: number;
  readonly fetchEntry: () => Promise<CacheEntry>;
}

export interface SharedCache {
  /** Calls `fetchEntry` unless another instance has the result or is fetching it. */
  readonly readEntry: (read: SharedCacheRead) => Promise<CacheEntry>;
  /** Returns the newest stored bodies whose keys match the LIKE pattern. */
  readonly listRecentBodies: (keyPattern: string) => Promise<EncodedBody[]>;
}

/**
 * The cache level that instances share. A row's lease elects the instance that
 * calls the provider, so no connection or lock is held during the call. While
 * the database is unavailable, each instance calls the provider itself.
 */
export function createSharedCache(
  database: Database,
  guardQuery: GuardQuery
): SharedCache {
  async function findEntry({
    cacheKey,
    maxAgeMs,
    maxFailureAgeMs,
  }: SharedCacheRead): Promise<CacheEntry | undefined> {
    const row = await database
      .selectFrom('feed_cache')
      .select(['gzip_body', 'error_code', 'error_message'])
      .select(getAgeMs('fetched_at').as('ageMs'))
      .select(getAgeMs('failed_at').as('failureAgeMs'))
      .where('cache_key', '=', cacheKey)
      .executeTakeFirst();
    if (row?.gzip_body && row.ageMs < maxAgeMs) {
      return {
        result: ok(restoreBody(row.gzip_body)),
        storedAtMs: Date.now() - row.ageMs,
      };
    }
    if (row?.error_code && row.failureAgeMs < maxFailureAgeMs) {
      return {
        result: err(new ApiError(row.error_code, row.error_message)),
        storedAtMs: Date.now() - row.failureAgeMs,
      };
    }
    return undefined;
  }

  async function acquireLease(read: SharedCacheRead): Promise<boolean> {
    const { numAffectedRows } = await sql`
      insert into feed_cache (cache_key, lease_expires_at)
      values (${read.cacheKey}, ${leaseExpiry})
      on conflict (cache_key) do update
        set lease_expires_at = excluded.lease_expires_at
        where feed_cache.lease_expires_at <= now()
          and ${getAgeMs('feed_cache.fetched_at')} >= ${read.maxAgeMs}
          and ${getAgeMs('feed_cache.failed_at')} >= ${read.maxFailureAgeMs}
    `.execute(database);
    return Boolean(numAffectedRows);
  }

  async function updateRow(
    cacheKey: string,
    columns: UpdateObject<DatabaseSchema, 'feed_cache'>
  ): Promise<void> {
    await guardQuery(() =>
      database
        .updateTable('feed_cache')
        .set(columns)
        .where('cache_key', '=', cacheKey)
        .execute()
    );
  }

  async function fetchUnderLease({
    cacheKey,
    fetchEntry,
  }: SharedCacheRead): Promise<CacheEntry> {
    const renewalTimer = setInterval(
      () => void updateRow(cacheKey, { lease_expires_at: leaseExpiry }),
      LEASE_RENEWAL_INTERVAL_MS
    );
    const entry = await fetchEntry().finally(() => clearInterval(renewalTimer));
    const now = sql<Date>`now()`;
    await updateRow(cacheKey, {
      lease_expires_at: now,
      ...(isCacheable(entry) &&
        entry.result.match(
          (body) => ({ gzip_body: body.gzip, fetched_at: now }),
          (error) => ({
            error_code: error.code,
            error_message: error.message,
            failed_at: now,
          })
        )),
    });
    return entry;
  }

  async function readEntry(read: SharedCacheRead): Promise<CacheEntry> {
    let pollIntervalMs = MIN_POLL_INTERVAL_MS;
    while (Date.now() < read.deadlineMs) {
      const lookup = await guardQuery(async () =>
        (await acquireLease(read)) ? 'leased' : findEntry(read)
      );
      if (lookup.isErr()) return read.fetchEntry();
      if (lookup.value === 'leased') return fetchUnderLease(read);
      if (lookup.value !== undefined) return lookup.value;
      await sleep(pollIntervalMs);
      pollIntervalMs = Math.min(2 * pollIntervalMs, MAX_POLL_INTERVAL_MS);
    }
    return { result: err(createTimeoutError()), storedAtMs: Date.now() };
  }

  async function listRecentBodies(keyPattern: string): Promise<EncodedBody[]> {
    const rows = await guardQuery(() =>
      database
        .selectFrom('feed_cache')
        .select('gzip_body')
        .where('cache_key', 'like', keyPattern)
        .where(getAgeMs('fetched_at'), '<', MAX_RECENT_BODY_AGE_MS)
        .orderBy('fetched_at', 'desc')
        .limit(MAX_RECENT_BODY_COUNT)
        .execute()
    );
    return rows
      .unwrapOr([])
      .flatMap((row) => (row.gzip_body ? [restoreBody(row.gzip_body)] : []));
  }

  return { readEntry, listRecentBodies };
}

/** Deletes the rows that no instance has written for `retentionMs`. */
export async function pruneSharedCache(
  database: Database,
  retentionMs: number
): Promise<void> {
  await database
    .deleteFrom('feed_cache')
    .where(getAgeMs('lease_expires_at'), '>', retentionMs)
    .execute();
}
