import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/dependencies';

import type { LocationIndexState } from '../stores/location-index-store';

/** Returns the state of the index, and loads it while `isRequired`. */
export function useLocationIndex(
  isRequired = true
): LocationIndexState & { readonly retry: () => void } {
  const { locationIndexStore } = useDependencies();
  const { loadIndex } = locationIndexStore;
  useEffect(() => {
    if (isRequired) void loadIndex();
  }, [isRequired, loadIndex]);
  return { ...useStore(locationIndexStore), retry: () => void loadIndex() };
}
