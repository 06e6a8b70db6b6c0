import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageEntry } from '@/core/storage/storage-entry';

interface CurrentPageState {
  /** The pager shows its first page when no saved stop has this id. */
  readonly stopId?: string;
}

export interface CurrentPageStore extends StoreApi<CurrentPageState> {
  readonly loadValue: () => Promise<void>;
  readonly selectStop: (stopId: string) => void;
}

/**
 * A swipe takes effect before it is stored, and whether or not it can be: a
 * storage failure only makes the next launch open on another page.
 */
export function createCurrentPageStore(
  entry: StorageEntry<string>
): CurrentPageStore {
  const store = createStore<CurrentPageState>(() => ({}));
  return {
    ...store,
    async loadValue() {
      store.setState({ stopId: (await entry.readValue()).unwrapOr(undefined) });
    },
    selectStop(stopId) {
      if (stopId === store.getState().stopId) return;
      store.setState({ stopId });
      void entry.writeValue(stopId);
    },
  };
}
