import { useStore } from 'zustand';

import type { PersistentState } from '@/core/storage/persistent-store';
import { useDependencies } from '@/dependencies';

import type { SavedStop, SavedStopList } from '../../domain/saved-stop';

export function useSavedStops(): PersistentState<SavedStopList> {
  return useStore(useDependencies().savedStopsStore);
}

export function useSavedStop(locationId: string): SavedStop | undefined {
  return useStore(useDependencies().savedStopsStore, ({ value }) =>
    value.find((stop) => stop.locationId === locationId)
  );
}
