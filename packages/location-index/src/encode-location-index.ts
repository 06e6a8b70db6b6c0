import {
  createLocationId,
  type Location,
  type LocationChanges,
} from '@rightaway/contract';
import type { ResultAsync } from 'neverthrow';

import type { Columns } from './format/columns';
import { type FileProperties, writeIndexFile } from './format/index-file';
import type { IndexFormatError } from './format/index-format-error';
import { compareRank } from './format/ordering';
import { encodeRowTable } from './format/row-table';
import { listSearchEntries } from './format/search-entries';
import { encodeTermTable } from './format/term-table';
import type { IndexMetadata } from './location-index.types';
import { runTask, runTaskInSlices, type Task } from './run-task';

function assertEncodable(locations: readonly Location[]): void {
  const ids = new Set<string>();
  for (const { id, mode, code, lat, lon } of locations) {
    if (id !== createLocationId(mode, code) || code.includes(' ')) {
      throw new RangeError(
        `id must be <mode>-<code> without spaces, received ${id} for mode ${mode} and code ${code}`
      );
    }
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new RangeError(
        `lat must be -90 to 90 and lon -180 to 180, received ${lat}, ${lon} for ${id}`
      );
    }
    if (ids.has(id)) throw new RangeError(`id ${id} occurs more than once`);
    ids.add(id);
  }
}

function* encodeFile(
  locations: Iterable<Location>,
  properties: FileProperties
): Task<Uint8Array<ArrayBuffer>> {
  const rows = Array.from(locations);
  assertEncodable(rows);
  yield;
  rows.sort(compareRank);
  yield;
  const entries = yield* listSearchEntries(rows);
  const columns: Columns = {};
  for (const table of [encodeRowTable(rows), encodeTermTable(entries)]) {
    for (const newColumns of table) {
      Object.assign(columns, newColumns);
      yield;
    }
  }
  return writeIndexFile(properties, columns);
}

/**
 * Returns the same bytes for the same locations in any order. Coordinates are
 * rounded to five decimals. Throws a `RangeError` for a duplicate id, an id
 * that is not `<mode>-<code>` or a coordinate out of range.
 */
export function encodeLocationIndex(
  locations: Iterable<Location>,
  metadata: IndexMetadata
): Uint8Array<ArrayBuffer> {
  return runTask(encodeFile(locations, { metadata }));
}

/** Encodes the changes since `baseMetadata` as a delta file, in time slices. */
export function encodeLocationDelta(
  {
    version,
    locations,
    removedIds,
  }: Omit<LocationChanges, 'isSnapshotRequired'>,
  baseMetadata: IndexMetadata
): ResultAsync<Uint8Array<ArrayBuffer>, IndexFormatError> {
  return runTaskInSlices(
    encodeFile(locations, {
      metadata: { ...baseMetadata, version },
      delta: {
        baseVersion: baseMetadata.version,
        supersededIds: removedIds.concat(locations.map(({ id }) => id)),
      },
    })
  );
}
