import type { Departure } from '@rightaway/contract';
import { useEffect, useState } from 'react';

const FIRST_BATCH_ROW_COUNT = 4;
const SECOND_BATCH_DELAY_MS = 100;

/** An adjacent page mounts during a swipe, so its rows render in two shorter tasks. */
export function useBatchedRows(
  departures: readonly Departure[],
  isVisible: boolean
): readonly Departure[] {
  const [isComplete, setIsComplete] = useState(isVisible);
  useEffect(() => {
    const timer = setTimeout(() => setIsComplete(true), SECOND_BATCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isComplete || isVisible
    ? departures
    : departures.slice(0, FIRST_BATCH_ROW_COUNT);
}
