import { getEpochMs, type Instant } from '@rightaway/contract';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/dependencies';

import type { LocationIndexState } from '../stores/location-index-store';

/**
 * True only when the loaded index lacks the location and was imported after
 * `lastServedAt`: an older index also lacks new stops. It starts no load.
 */
export function useIsLocationWithdrawn(
  locationId: string,
  lastServedAt: Instant = 0
): boolean {
  return useStore(
    useDependencies().locationIndexStore,
    useCallback(
      (state: LocationIndexState) =>
        state.status === 'ready' &&
        getEpochMs(state.index.metadata.importedAt) >
          getEpochMs(lastServedAt) &&
        !state.index.findLocation(locationId),
      [locationId, lastServedAt]
    )
  );
}
