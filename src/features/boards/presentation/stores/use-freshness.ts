import { useClockSelector } from '@/core/time/use-clock-selector';
import { useDependencies } from '@/dependencies';

import { formatDatePrefix, isDataStale } from '../../domain/freshness';

export function useIsStale(fetchedAt: string): boolean {
  return useClockSelector(useDependencies().clock, (now) =>
    isDataStale(fetchedAt, now)
  );
}

export function useDatePrefix(fetchedAt: string): string {
  return useClockSelector(useDependencies().clock, (now) =>
    formatDatePrefix(fetchedAt, now)
  );
}
