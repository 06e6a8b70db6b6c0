import type { Location } from '@rightaway/contract';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { useDependencies } from '@/dependencies';

export function useOpenBoard(): (location: Location) => void {
  const { recordLocation } = useDependencies().recentLocationsStore;
  return useCallback(
    (location) => {
      recordLocation(location);
      // Unlike `push`, this opens one board for a double tap.
      router.navigate(`/stops/${location.id}`);
    },
    [recordLocation]
  );
}
