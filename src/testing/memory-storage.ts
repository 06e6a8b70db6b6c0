import type { KeyValueStorage } from '@/core/storage/storage-entry';

/** Creates storage that holds `values`, keyed by storage entry name. */
export function createMemoryStorage(values: Record<string, unknown> = {}) {
  const items = new Map(
    Object.entries(values).map(([name, value]) => [
      `rightaway:${name}`,
      JSON.stringify({ version: 1, value }),
    ])
  );
  const storage: KeyValueStorage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
  return {
    ...storage,
    items,
    getStoredValue: (name: string) =>
      JSON.parse(items.get(`rightaway:${name}`) ?? '{}').value,
  };
}
