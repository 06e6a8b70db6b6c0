import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { PolledState, PolledStore } from './polled-store';
import { useIsForeground } from './use-is-foreground';

/** Returns the store's state, and polls while the screen is in front of the user. */
export function usePolledState<Value>(
  store: PolledStore<Value>
): PolledState<Value> {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  useEffect(
    () => (isForeground && isFocused ? store.startPolling() : undefined),
    [store, isForeground, isFocused]
  );
  return useStore(store);
}
