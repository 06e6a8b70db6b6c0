import type { CoreDependencies } from '@/core/core-dependencies';

import { locationSettings } from './data/location-settings';
import { positionSource } from './data/position-source';
import { createServerStopSource } from './data/server-stop-source';
import type { StopSource } from './domain/find-nearby-stops';
import type { LocationSettings, PositionSource } from './domain/position';

interface NearbyDependencies {
  readonly fetchServerStops: StopSource;
  readonly locationSettings: LocationSettings;
  readonly positionSource: PositionSource;
}

export function createNearbyDependencies({
  apiClient,
}: CoreDependencies): NearbyDependencies {
  return {
    fetchServerStops: createServerStopSource(apiClient),
    locationSettings,
    positionSource,
  };
}
