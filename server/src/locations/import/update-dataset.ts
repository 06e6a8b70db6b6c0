import { sql } from 'kysely';

import type { Database } from '../../database/database';
import {
  type ChangeCounts,
  replaceSource,
  type SourceReplacement,
} from './replace-source';

export interface DatasetUpdate {
  readonly transaction: Database;
  readonly replaceSource: (
    replacement: SourceReplacement
  ) => Promise<ChangeCounts>;
}

/**
 * Runs `applyUpdate` in one transaction, and advances the index version only
 * if a location changed. Concurrent updates queue; readers are never blocked.
 */
export async function updateDataset<Value>(
  database: Database,
  applyUpdate: (update: DatasetUpdate) => Promise<Value>
): Promise<Value> {
  return database.transaction().execute(async (transaction) => {
    await sql`
      SET LOCAL statement_timeout = 0;
      SET LOCAL work_mem = '128MB';
      SET LOCAL jit = off;
    `.execute(transaction);
    const dataset = await transaction
      .selectFrom('location_dataset')
      .select('change_sequence')
      .forUpdate()
      .executeTakeFirstOrThrow();
    const changeSequence = dataset.change_sequence + 1;

    let changeCount = 0;
    const value = await applyUpdate({
      transaction,
      replaceSource: async (replacement) => {
        const counts = await replaceSource(transaction, {
          ...replacement,
          changeSequence,
        });
        changeCount +=
          counts.addedCount + counts.changedCount + counts.removedCount;
        return counts;
      },
    });

    if (changeCount > 0) {
      await transaction
        .updateTable('location_dataset')
        .set({ change_sequence: changeSequence, changed_at: new Date() })
        .execute();
      await sql`ANALYZE locations`.execute(transaction);
    }
    return value;
  });
}
