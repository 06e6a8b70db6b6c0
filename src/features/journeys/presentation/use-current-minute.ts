import { MINUTE_MS } from '@rightaway/contract';

import { useClockSelector } from '@/core/time/use-clock-selector';
import { useDependencies } from '@/dependencies';

/** Returns the start of the current minute, and re-renders when it changes. */
export function useCurrentMinute(): Date {
  const epochMinute = useClockSelector(useDependencies().clock, (now) =>
    Math.floor(now.getTime() / MINUTE_MS)
  );
  return new Date(epochMinute * MINUTE_MS);
}
