import { DAY_MS, MINUTE_MS } from '@rightaway/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { parseConfig } from '../config/config';
import { ageCache } from '../testing/age-cache';
import { isolatedTest as test } from '../testing/server-fixtures';
import { getBoardPath } from '../testing/test-data';
import { migrateDatabase } from './migrate';
import { pruneDatabase } from './pruning';

test('instances that start together apply each migration once', async ({
  storage: { database },
}) => {
  for (const { name } of await database.introspection.getTables({
    withInternalKyselyTables: true,
  })) {
    await database.schema.dropTable(name).cascade().execute();
  }
  const appliedNames = await Promise.all(
    [1, 2, 3, 4].map(() => migrateDatabase(database))
  );
  expect(appliedNames.filter((names) => names.length > 0)).toHaveLength(1);
  expect(appliedNames.flat()).toContain('002-feeds');
  expect(await migrateDatabase(database)).toEqual([]);
});

test('pruning deletes expired rows and keeps current ones', async ({
  storage: { database },
  createInstance,
  provider,
}) => {
  const server = await createInstance({ FLIGHT_DAILY_REQUEST_LIMIT: '9' });
  await server.inject(getBoardPath('air-LHR'));
  await sql`update feed_usage set usage_date = usage_date - 40`.execute(
    database
  );
  await ageCache(database, 2 * DAY_MS + MINUTE_MS);
  provider.setOptions({ startMs: Date.now() });
  await server.inject(getBoardPath('air-MAN'));

  const { feedLimits } = parseConfig({})._unsafeUnwrap();
  await pruneDatabase({ database, feedLimits, getNow: () => new Date() });

  const listRows = (table) => database.selectFrom(table).selectAll().execute();
  expect(await listRows('feed_cache')).toMatchObject([
    { cache_key: 'board:air:air-MAN:' },
  ]);
  expect(await listRows('feed_usage')).toHaveLength(1);
  expect(await listRows('flight_status_changes')).toMatchObject(
    Array(4).fill({ service_id: expect.stringContaining('air-MAN') })
  );
});
