const MAX_STORE_COUNT = 50;

/** Returns the store for `key`, and calls `createStore` if there is none. */
export type GetOrCreateStore<Store> = (
  key: string,
  createStore: () => Store
) => Store;

/** Keeps the most recently used stores, so that screens share their state. */
export function createStoreRegistry<Store>(): GetOrCreateStore<Store> {
  const stores = new Map<string, Store>();
  return (key, createStore) => {
    const store = stores.get(key) ?? createStore();
    stores.delete(key);
    stores.set(key, store);
    const [oldestKey = key] = stores.keys();
    if (stores.size > MAX_STORE_COUNT) stores.delete(oldestKey);
    return store;
  };
}
