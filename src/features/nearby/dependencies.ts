import type { CoreDependencies } from '@/core/core-dependencies';
import type { createLocationsDependencies } from '@/features/locations/dependencies';

import { locationSettings } from './data/location-settings';
import { positionSource } from './data/position-source';
import { createStopSources } from './data/stop-sources';
import type { LocationSettings } from './domain/position';
import {
  createNearbyStore,
  type NearbyStore,
} from './presentation/stores/nearby-store';

interface NearbyDependencies {
  readonly createNearbyStore: () => NearbyStore;
  readonly locationSettings: LocationSettings;
}

export function createNearbyDependencies({
  apiClient,
  locationIndexStore,
}: CoreDependencies &
  ReturnType<typeof createLocationsDependencies>): NearbyDependencies {
  const stopSources = createStopSources(
    apiClient,
    locationIndexStore.loadIndex
  );
  return {
    createNearbyStore: () => createNearbyStore(positionSource, stopSources),
    locationSettings,
  };
}
