import {
  createLocationId,
  type Location,
  type LocationChanges,
} from '@rightaway/contract';

import { type FileProperties, writeIndexFile } from './format/index-file';
import { compareRank } from './format/ordering';
import { encodeRowTable } from './format/row-table';
import { encodeTermTable } from './format/term-table';
import type { IndexMetadata } from './location-index.types';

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

function encodeFile(
  locations: Iterable<Location>,
  properties: FileProperties
): Uint8Array<ArrayBuffer> {
  const rows = Array.from(locations);
  assertEncodable(rows);
  rows.sort(compareRank);
  return writeIndexFile(properties, {
    ...encodeRowTable(rows),
    ...encodeTermTable(rows),
  });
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
  return encodeFile(locations, { metadata });
}

/** Encodes every change since the index of `baseMetadata` as a delta file. */
export function encodeLocationDelta(
  {
    version,
    locations,
    removedIds,
  }: Omit<LocationChanges, 'isSnapshotRequired'>,
  baseMetadata: IndexMetadata
): Uint8Array<ArrayBuffer> {
  return encodeFile(locations, {
    metadata: { ...baseMetadata, version },
    delta: {
      baseVersion: baseMetadata.version,
      supersededIds: removedIds.concat(locations.map(({ id }) => id)),
    },
  });
}
