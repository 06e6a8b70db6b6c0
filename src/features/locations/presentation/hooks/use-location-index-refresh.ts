import { HOUR_MS, SECOND_MS } from '@rightaway/contract';
import { useEffect } from 'react';

import { useIsForeground } from '@/core/polling/use-is-foreground';
import { useDependencies } from '@/dependencies';

/** Lets the boards render and fetch first. Search loads the index itself. */
const START_DELAY_MS = SECOND_MS;
const RETRY_INTERVAL_MS = HOUR_MS;

/** Loads the index after the first screen, and keeps it current. Mount once. */
export function useLocationIndexRefresh(): void {
  const { refreshIndex } = useDependencies().locationIndexStore;
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    const timeout = setTimeout(refreshIndex, START_DELAY_MS);
    const interval = setInterval(refreshIndex, RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [isForeground, refreshIndex]);
}
