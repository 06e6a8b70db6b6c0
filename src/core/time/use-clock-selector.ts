import { useSyncExternalStore } from 'react';

import type { Clock } from './clock';

/** Derives a value from the time, and re-renders only when that value changes. */
export function useClockSelector<
  Value extends string | number | boolean | undefined,
>(clock: Clock, selectValue: (now: Date) => Value): Value {
  return useSyncExternalStore(clock.subscribeToTicks, () =>
    selectValue(clock.getNow())
  );
}
