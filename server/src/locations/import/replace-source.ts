import { Readable } from 'node:stream';

import type { Location } from '@rightaway/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import type { LocationSource } from '../location-source';
import { getLatitudeBand } from '../nearby-stops';

const MAX_REMOVED_PERCENT = 10;

export interface SourceReplacement {
  readonly source: LocationSource;
  /** Every location of the source. The first one with each id is kept. */
  readonly batches:
    AsyncIterable<readonly Location[]> | Iterable<readonly Location[]>;
  readonly isSample?: boolean;
  readonly allowMassRemoval?: boolean;
}

export interface ChangeCounts {
  readonly rowCount: number;
  readonly addedCount: number;
  readonly changedCount: number;
  readonly removedCount: number;
  readonly duplicateCount: number;
}

/** A file that lacks this many rows is more likely partial than current. */
export function assertRemovalLimit(
  removedCount: number,
  previousCount: number
): void {
  if (removedCount * 100 > previousCount * MAX_REMOVED_PERCENT) {
    throw new Error(
      `the file would remove ${removedCount} of ${previousCount} stored rows, which is over ${MAX_REMOVED_PERCENT}%; if it is complete, add --allow-mass-removal`
    );
  }
}

async function executeStatement(
  transaction: Database,
  statement: RawBuilder<unknown>
): Promise<number> {
  const { numAffectedRows = 0 } = await statement.execute(transaction);
  return Number(numAffectedRows);
}

/** Binds single-line values as one text, since pg escapes arrays slowly. */
function toRows(values: readonly (string | number)[]): RawBuilder<string> {
  return sql`unnest(string_to_array(${values.join('\n')}, chr(10)))`;
}

async function stageLocations(
  transaction: Database,
  batches: SourceReplacement['batches']
): Promise<Pick<ChangeCounts, 'rowCount' | 'duplicateCount'>> {
  await sql`
    DROP TABLE IF EXISTS pg_temp.staged_locations;
    CREATE TEMPORARY TABLE staged_locations ON COMMIT DROP AS
      SELECT id, mode, lat, lon, lat_band, body::text FROM locations
      WITH NO DATA;
    ALTER TABLE staged_locations ADD PRIMARY KEY (id);
  `.execute(transaction);

  let inputCount = 0;
  let rowCount = 0;
  // The stream parses the next batch while PostgreSQL inserts this one.
  const prefetchedBatches: typeof batches = Readable.from(batches, {
    highWaterMark: 2,
  });
  for await (const batch of prefetchedBatches) {
    inputCount += batch.length;
    rowCount += await executeStatement(
      transaction,
      sql`
        INSERT INTO staged_locations
        SELECT
          ${toRows(batch.map(({ id }) => id))},
          ${toRows(batch.map(({ mode }) => mode))},
          ${toRows(batch.map(({ lat }) => lat))}::float8,
          ${toRows(batch.map(({ lon }) => lon))}::float8,
          ${toRows(batch.map(({ lat }) => getLatitudeBand(lat)))}::smallint,
          ${toRows(batch.map((location) => JSON.stringify(location)))}
        ON CONFLICT DO NOTHING
      `
    );
  }
  await sql`ANALYZE staged_locations (id)`.execute(transaction);
  return { rowCount, duplicateCount: inputCount - rowCount };
}

/**
 * Makes the stored rows of `source` equal to `batches`, and marks only the
 * differences with `changeSequence`. Throws, so that the transaction rolls
 * back, if that removes over 10% of a source that is not a sample.
 */
export async function replaceSource(
  transaction: Database,
  replacement: SourceReplacement & { readonly changeSequence: number }
): Promise<ChangeCounts> {
  const { source, changeSequence, isSample = false } = replacement;
  const stagedCounts = await stageLocations(transaction, replacement.batches);

  const removedCount = await executeStatement(
    transaction,
    sql`
      WITH removed AS (
        DELETE FROM locations
        WHERE source = ${source} AND NOT EXISTS (
          SELECT FROM staged_locations staged WHERE staged.id = locations.id
        )
        RETURNING id
      )
      INSERT INTO removed_locations SELECT id, ${changeSequence} FROM removed
    `
  );
  const changedCount = await executeStatement(
    transaction,
    sql`
      UPDATE locations
      SET lat = staged.lat, lon = staged.lon, lat_band = staged.lat_band,
        body = staged.body::json, change_sequence = ${changeSequence}
      FROM staged_locations staged
      WHERE staged.id = locations.id AND staged.body <> locations.body::text
    `
  );
  // Position order stores neighbouring stops on the same pages.
  const addedCount = await executeStatement(
    transaction,
    sql`
      WITH restored AS (
        DELETE FROM removed_locations
        WHERE id IN (SELECT id FROM staged_locations)
      )
      INSERT INTO locations
        (id, source, mode, lat, lon, lat_band, change_sequence, body)
      SELECT id, ${source}, mode, lat, lon, lat_band, ${changeSequence},
        body::json
      FROM staged_locations staged
      WHERE NOT EXISTS (SELECT FROM locations WHERE id = staged.id)
      ORDER BY lat_band, lon
    `
  );

  const previousImport = await transaction
    .deleteFrom('location_sources')
    .where('source', '=', source)
    .returning('is_sample')
    .executeTakeFirst();
  if (!previousImport?.is_sample && !replacement.allowMassRemoval) {
    const previousCount = stagedCounts.rowCount - addedCount + removedCount;
    assertRemovalLimit(removedCount, previousCount);
  }
  await transaction
    .insertInto('location_sources')
    .values({ source, is_sample: isSample, imported_at: new Date() })
    .execute();
  return { ...stagedCounts, addedCount, changedCount, removedCount };
}
