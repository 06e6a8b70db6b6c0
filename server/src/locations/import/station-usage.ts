import type { Location } from '@rightaway/contract';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { LocationTables } from '../location-tables';
import { estimateStationRankWeight } from '../rank-weight';
import {
  assertRemovalLimit,
  type ChangeCounts,
  type SourceReplacement,
} from './replace-source';
import type { DatasetUpdate } from './update-dataset';

interface UsageReplacement {
  readonly batches: AsyncIterable<LocationTables['station_usage'][]>;
  readonly allowMassRemoval?: boolean;
}

async function readPassengerCounts(
  transaction: Database
): Promise<Map<string, number>> {
  const rows = await transaction
    .selectFrom('station_usage')
    .selectAll()
    .execute();
  return new Map(rows.map((row) => [row.code, row.passenger_count]));
}

/** Sets the rank weight of each station from the stored usage figures. */
export async function* rankStations(
  transaction: Database,
  batches: SourceReplacement['batches']
): AsyncGenerator<Location[]> {
  const counts = await readPassengerCounts(transaction);
  for await (const stations of batches) {
    yield stations.map((station) => ({
      ...station,
      rankWeight:
        counts.get(station.code) ?? estimateStationRankWeight(station.code),
    }));
  }
}

/** Applies new usage figures when no stations file accompanies them. */
export async function rankStoredStations({
  transaction,
  replaceSource,
}: DatasetUpdate): Promise<void> {
  const rows = await transaction
    .selectFrom('locations')
    .innerJoin(
      'location_sources',
      'location_sources.source',
      'locations.source'
    )
    .select(['body', 'is_sample'])
    .where('locations.source', '=', 'stations')
    .execute();
  if (!rows[0]) return;
  await replaceSource({
    source: 'stations',
    batches: rankStations(transaction, [rows.map(({ body }) => body)]),
    isSample: rows[0].is_sample,
  });
}

export async function replaceStationUsage(
  transaction: Database,
  { batches, allowMassRemoval }: UsageReplacement
): Promise<ChangeCounts> {
  const previousCounts = await readPassengerCounts(transaction);
  await transaction.deleteFrom('station_usage').execute();
  let inputCount = 0;
  for await (const batch of batches) {
    inputCount += batch.length;
    await sql`
      INSERT INTO station_usage
      SELECT * FROM json_populate_recordset(
        NULL::station_usage, ${JSON.stringify(batch)}
      )
      ON CONFLICT DO NOTHING
    `.execute(transaction);
  }

  const counts = await readPassengerCounts(transaction);
  const keptEntries = [...previousCounts].filter(([code]) => counts.has(code));
  const removedCount = previousCounts.size - keptEntries.length;
  if (!allowMassRemoval) assertRemovalLimit(removedCount, previousCounts.size);
  return {
    rowCount: counts.size,
    addedCount: counts.size - keptEntries.length,
    changedCount: keptEntries.filter(
      ([code, count]) => counts.get(code) !== count
    ).length,
    removedCount,
    duplicateCount: inputCount - counts.size,
  };
}
