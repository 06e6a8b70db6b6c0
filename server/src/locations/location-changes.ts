import type { LocationChanges } from '@rightaway/contract';

import type { Database } from '../database/database';
import { readLocationPages } from './read-dataset';

/** Above this, a snapshot is smaller than the delta and faster to search. */
export const MAX_CHANGE_COUNT = 15_000;

export function parseIndexVersion(version: string): {
  readonly datasetId: string;
  readonly sequence: number;
} {
  const [datasetId = '', sequence] = version.split(':');
  return { datasetId, sequence: Number(sequence) };
}

export function createSnapshotRequirement(version: string): LocationChanges {
  return { version, locations: [], removedIds: [], isSnapshotRequired: true };
}

/** Returns the ids removed since then, or undefined if too much has changed. */
async function listRemovedIds(
  transaction: Database,
  sinceSequence: number
): Promise<string[] | undefined> {
  const listIds = async (
    table: 'locations' | 'removed_locations'
  ): Promise<string[]> => {
    const rows = await transaction
      .selectFrom(table)
      .select('id')
      .where('change_sequence', '>', sinceSequence)
      .limit(MAX_CHANGE_COUNT + 1)
      .execute();
    return rows.map(({ id }) => id);
  };
  const changedIds = await listIds('locations');
  const removedIds = await listIds('removed_locations');
  return changedIds.length + removedIds.length > MAX_CHANGE_COUNT
    ? undefined
    : removedIds;
}

/**
 * Yields `LocationChanges` as JSON: the changes after `sinceSequence`, or every
 * location without it.
 */
export async function* streamLocationChanges(
  transaction: Database,
  {
    version,
    sinceSequence,
  }: { readonly version: string; readonly sinceSequence?: number }
): AsyncGenerator<string> {
  const removedIds =
    sinceSequence === undefined
      ? []
      : await listRemovedIds(transaction, sinceSequence);
  if (!removedIds) {
    yield JSON.stringify(createSnapshotRequirement(version));
    return;
  }
  yield `{"version":"${version}","locations":[`;
  let separator = '';
  for await (const page of readLocationPages(transaction, sinceSequence)) {
    yield separator + page;
    separator = ',';
  }
  yield `],"removedIds":${JSON.stringify(removedIds)},"isSnapshotRequired":false}`;
}
