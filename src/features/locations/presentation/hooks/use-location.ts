import type { Location } from '@rightaway/contract';
import { useMemo } from 'react';

import type { AppError } from '@/core/errors/app-error';
import { useDependencies } from '@/dependencies';
import { useSavedStop } from '@/features/saved-stops/presentation/stores/use-saved-stops';

import { useLocationIndex } from './use-location-index';

export type LocationLookup =
  | { readonly status: 'loading' }
  | { readonly status: 'found'; readonly location: Location }
  | { readonly status: 'missing' }
  | {
      readonly status: 'failed';
      readonly error: AppError;
      readonly retry: () => void;
    };

/** Needs the index only for a location that is neither saved nor just opened. */
export function useLocation(locationId: string): LocationLookup {
  const { recentLocationsStore } = useDependencies();
  const knownLocation =
    useSavedStop(locationId)?.location ??
    recentLocationsStore.findRecordedLocation(locationId);
  const state = useLocationIndex(knownLocation === undefined);
  const index = state.status === 'ready' ? state.index : undefined;
  const location = useMemo(
    () => knownLocation ?? index?.findLocation(locationId),
    [knownLocation, index, locationId]
  );
  if (location) return { status: 'found', location };
  return state.status === 'ready' ? { status: 'missing' } : state;
}
