import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/dependencies';

import type { LocationIndexState } from '../stores/location-index-store';

/** True only when the loaded index lacks the location. It starts no load. */
export function useIsLocationWithdrawn(locationId: string): boolean {
  return useStore(
    useDependencies().locationIndexStore,
    useCallback(
      (state: LocationIndexState) =>
        state.status === 'ready' && !state.index.findLocation(locationId),
      [locationId]
    )
  );
}
