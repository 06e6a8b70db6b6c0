import { getBoundingBox, selectWithinRadius } from '@rightaway/contract';
import { Result, type ResultAsync } from 'neverthrow';

import {
  type IndexFile,
  readIndexFile,
  verifyChecksum,
} from './format/index-file';
import {
  convertToFormatError,
  IndexFormatError,
} from './format/index-format-error';
import { subtractVersions } from './index-version';
import type { LocationIndex, OpenOptions } from './location-index.types';
import { runTask, runTaskInSlices } from './run-task';
import { searchSegments } from './search/search-segments';
import { openSegment } from './segment';

/** A cumulative delta also applies to every version that it passes through. */
function assertApplicable(
  base: IndexFile,
  { delta, metadata }: IndexFile
): void {
  const { version } = base.metadata;
  if (!delta) throw new IndexFormatError('deltaBytes is not a delta file');
  if (!(
    subtractVersions(version, delta.baseVersion) >= 0 &&
    subtractVersions(metadata.version, version) >= 0
  )) {
    throw new IndexFormatError(
      `The delta from ${delta.baseVersion} to ${metadata.version} does not apply to version ${version}`
    );
  }
}

function createIndex(base: IndexFile, overlay?: IndexFile): LocationIndex {
  if (base.delta) {
    throw new IndexFormatError('The file is a delta, not a complete index');
  }
  if (overlay) assertApplicable(base, overlay);
  const supersededIds = new Set(overlay?.delta?.supersededIds);
  const segments = [openSegment(base, supersededIds)];
  if (overlay) segments.push(openSegment(overlay));

  return {
    metadata: (overlay ?? base).metadata,

    // Computed on demand, because it looks up every superseded id.
    get locationCount() {
      const { findLocation } = openSegment(base);
      return (
        segments.reduce((total, { rowCount }) => total + rowCount, 0) -
        Array.from(supersededIds).filter(findLocation).length
      );
    },

    searchLocations: (query, options) =>
      searchSegments(segments, { ...options, query }),

    findLocation: (locationId) =>
      segments.flatMap((segment) => segment.findLocation(locationId) ?? [])[0],

    findNearbyStops(query, mode = 'bus') {
      const box = getBoundingBox(query, query.radius);
      const stops = segments
        .flatMap((segment) => segment.findLocationsInBox(box))
        .filter((location) => location.mode === mode);
      return selectWithinRadius(stops, query);
    },
  };
}

/** Opens an index in place: `bytes` must not change while it is in use. */
export function openLocationIndex(
  bytes: Uint8Array,
  { deltaBytes, skipChecksum = false }: OpenOptions = {}
): Result<LocationIndex, IndexFormatError> {
  function readFile(fileBytes: Uint8Array): IndexFile {
    if (!skipChecksum) runTask(verifyChecksum(fileBytes));
    return readIndexFile(fileBytes);
  }
  return Result.fromThrowable(
    () => createIndex(readFile(bytes), deltaBytes && readFile(deltaBytes)),
    convertToFormatError
  )();
}

/** Verifies a file's checksum in time slices, so that input stays responsive. */
export function verifyLocationIndex(
  bytes: Uint8Array
): ResultAsync<void, IndexFormatError> {
  return runTaskInSlices(verifyChecksum(bytes));
}
