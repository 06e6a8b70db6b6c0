import type { Location } from '@rightaway/contract';
import type { IndexMetadata } from '@rightaway/location-index';
import { sql } from 'kysely';

import type { Database } from '../database/database';

/** About 1 MB of JSON, which the event loop handles in a few milliseconds. */
const PAGE_ROW_COUNT = 5000;

/** Runs `read` on one version of the dataset, even while an import commits. */
export async function readConsistently<Value>(
  database: Database,
  read: (transaction: Database, metadata: IndexMetadata) => Promise<Value>
): Promise<Value> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) =>
      read(transaction, await readIndexMetadata(transaction))
    );
}

export async function readIndexMetadata(
  database: Database
): Promise<IndexMetadata> {
  const dataset = await database
    .selectFrom('location_dataset')
    .selectAll()
    .select(
      sql<boolean>`EXISTS (SELECT FROM location_sources WHERE is_sample)`.as(
        'is_sample'
      )
    )
    .executeTakeFirstOrThrow();
  return {
    version: `${dataset.dataset_id}:${dataset.change_sequence}`,
    importedAt: dataset.changed_at.toISOString(),
    isSample: dataset.is_sample,
  };
}

/** Returns every stored location, in id order. */
export async function listLocations(database: Database): Promise<Location[]> {
  const rows = await database
    .selectFrom('locations')
    .select('body')
    .orderBy('id')
    .execute();
  return rows.map(({ body }) => body);
}

/** Yields comma-separated JSON of the locations changed after `sinceSequence`. */
export async function* readLocationPages(
  transaction: Database,
  sinceSequence = 0
): AsyncGenerator<string> {
  let lastId = '';
  for (;;) {
    const { rows } = await sql<{ json: string | null; last_id: string }>`
      SELECT string_agg(body::text, ',') AS json, max(id) AS last_id
      FROM (
        SELECT id, body FROM locations
        WHERE id > ${lastId} AND change_sequence > ${sinceSequence}
        ORDER BY id LIMIT ${PAGE_ROW_COUNT}
      ) page
    `.execute(transaction);
    const [page] = rows;
    if (!page?.json) return;
    yield page.json;
    lastId = page.last_id;
  }
}
