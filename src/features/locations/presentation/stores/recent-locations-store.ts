import type { Location } from '@rightaway/contract';
import { ok } from 'neverthrow';

import type { PersistentStore } from '@/core/storage/persistent-store';

const MAX_RECENT_LOCATION_COUNT = 10;

/** Holds the latest first. */
export interface RecentLocationsStore extends PersistentStore<Location[]> {
  readonly recordLocation: (location: Location) => void;
  /** Finds a location recorded since launch, without waiting for storage. */
  readonly findRecordedLocation: (locationId: string) => Location | undefined;
  readonly clearLocations: () => void;
}

export function createRecentLocationsStore(
  store: PersistentStore<Location[]>
): RecentLocationsStore {
  const recordedLocations = new Map<string, Location>();
  return {
    ...store,
    recordLocation(location) {
      recordedLocations.set(location.id, location);
      void store.updateValue((locations) => {
        const others = locations.filter(({ id }) => id !== location.id);
        return ok([location, ...others].slice(0, MAX_RECENT_LOCATION_COUNT));
      });
    },
    findRecordedLocation: (locationId) => recordedLocations.get(locationId),
    clearLocations: () => void store.updateValue(() => ok([])),
  };
}
