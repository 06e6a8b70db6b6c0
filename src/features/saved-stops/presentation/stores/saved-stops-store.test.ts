import { expect, test } from 'vitest';
import * as z from 'zod';

import { createCoreDependencies } from '@/core/core-dependencies';
import { createStorageEntry } from '@/core/storage/storage-entry';
import { createLocation } from '@/testing/board-fixtures';
import { createMemoryStorage } from '@/testing/memory-storage';

import { savedStopListSchema } from '../../domain/saved-stop';
import { createCurrentPageStore } from './current-page-store';
import { createSavedStopsStore } from './saved-stops-store';

async function createStores(codes: string) {
  const core = createCoreDependencies({
    apiUrl: undefined,
    storage: createMemoryStorage(),
  });
  const currentPageStore = createCurrentPageStore(
    createStorageEntry({ ...core, name: 'page', schema: z.string() })
  );
  const store = createSavedStopsStore({
    ...core,
    currentPageStore,
    store: core.createCollectionStore({
      name: 'stops',
      schema: savedStopListSchema,
      defaultValue: [],
    }),
  });
  for (const code of codes)
    await store.saveLocation(createLocation('train', code));
  return {
    store,
    currentPageStore,
    stops: store.getState().value,
    getToastText: () => core.toastStore.getState().toast?.message,
    getCodes: () =>
      store
        .getState()
        .value.map(({ location }) => location.code)
        .join(''),
  };
}

test('a new stop is appended and becomes the current page', async () => {
  const { stops, currentPageStore, getCodes } = await createStores('ABC');
  expect(getCodes()).toBe('ABC');
  expect(stops.map(({ order }) => order)).toEqual([0, 1, 2]);
  expect(currentPageStore.getState().stopId).toBe(stops[2].id);
});

test.each([
  ['a duplicate', 'ABA', 'Already saved'],
  ['a 21st stop', 'ABCDEFGHIJKLMNOPQRSTU', 'up to 20 stops'],
])('refuses %s', async (_title, codes, toastText) => {
  const { getCodes, getToastText } = await createStores(codes);
  expect(getCodes()).toBe(codes.slice(0, -1));
  expect(getToastText()).toContain(toastText);
});

test.each([
  { currentIndex: 2, deletedIndex: 2, expectedIndex: 1 },
  { currentIndex: 0, deletedIndex: 0, expectedIndex: 1 },
  { currentIndex: 2, deletedIndex: 1, expectedIndex: 2 },
])(
  'selects a page after a deletion: %j',
  async ({ currentIndex, deletedIndex, expectedIndex }) => {
    const { store, stops, currentPageStore } = await createStores('ABC');
    currentPageStore.selectStop(stops[currentIndex].id);
    await store.deleteStop(stops[deletedIndex]);
    expect(currentPageStore.getState().stopId).toBe(stops[expectedIndex].id);
  }
);

test('restores a deleted stop to its index, and moves a stop', async () => {
  const { store, stops, getCodes } = await createStores('ABC');
  await store.deleteStop(stops[1]);
  await store.restoreStop(stops[1]);
  expect(getCodes()).toBe('ABC');
  await store.moveStop(stops[0].id, 2);
  expect(getCodes()).toBe('BCA');
});
