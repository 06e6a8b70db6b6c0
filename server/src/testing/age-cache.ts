import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';

import type { Database } from '../database/database';
import { toInterval } from '../database/intervals';

/** Makes the entries of both cache levels `durationMs` older. */
export async function ageCache(database: Database, durationMs: number) {
  const nowMs = Date.now() + durationMs;
  vi.useFakeTimers({ toFake: ['Date'], now: nowMs });
  vi.setSystemTime(nowMs);
  onTestFinished(() => void vi.useRealTimers());
  await sql`
    update feed_cache set
      fetched_at = fetched_at - ${toInterval(durationMs)},
      failed_at = failed_at - ${toInterval(durationMs)},
      lease_expires_at = lease_expires_at - ${toInterval(durationMs)}
  `.execute(database);
}
