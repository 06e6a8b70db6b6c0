import { type Location, selectWithinRadius } from '@rightaway/contract';
import { Result } from 'neverthrow';

import { IndexFormatError } from './index-format-error';
import type { IndexMetadata, LocationIndex } from './location-index.types';

export function openLocationIndex(
  bytes: Uint8Array
): Result<LocationIndex, IndexFormatError> {
  return Result.fromThrowable(
    (): { metadata: IndexMetadata; locations: Location[] } =>
      JSON.parse(new TextDecoder().decode(bytes)),
    () => new IndexFormatError('The bytes are not a location index')
  )().map(({ metadata, locations }) => ({
    metadata,
    locationCount: locations.length,
    searchLocations: (query, { mode, limit = 50 } = {}) =>
      locations
        .filter(
          (location) =>
            query.length >= 2 &&
            (mode === undefined || location.mode === mode) &&
            `${location.name} ${location.code}`
              .toLowerCase()
              .includes(query.toLowerCase())
        )
        .slice(0, limit),
    findLocation: (locationId) => locations.find(({ id }) => id === locationId),
    findNearbyStops: (query) =>
      selectWithinRadius(
        locations.filter(({ mode }) => mode === 'bus'),
        query
      ),
  }));
}
