import { ok } from 'neverthrow';
import { expect, test, vi } from 'vitest';
import * as z from 'zod';

import { createMemoryStorage } from '@/testing/memory-storage';

import { createPersistentStore } from './persistent-store';
import { createStorageEntry } from './storage-entry';

function createListStore(storage = createMemoryStorage({ list: ['stored'] })) {
  const errorKeys: string[] = [];
  const store = createPersistentStore({
    entry: createStorageEntry({
      storage,
      name: 'list',
      schema: z.array(z.string()),
    }),
    defaultValue: [],
    reportError: (error) => errorKeys.push(error.messageKey),
  });
  const appendItem = (item: string) =>
    store.updateValue((items) => ok([...items, item]));
  return { storage, store, errorKeys, appendItem };
}

test('an update after a failed load keeps the stored value', async () => {
  const { storage, store, appendItem } = createListStore();
  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await store.loadValue();
  expect(store.getState().status).toBe('failed');

  await appendItem('added');
  expect(store.getState()).toEqual({
    status: 'ready',
    value: ['stored', 'added'],
  });
});

test.each([
  ['getItem', 'storageReadFailed'],
  ['setItem', 'storageWriteFailed'],
] as const)(
  'a failed %s changes nothing and is reported',
  async (method, errorKey) => {
    const { storage, store, errorKeys, appendItem } = createListStore();
    await store.loadValue();
    vi.spyOn(storage, method).mockRejectedValue(new Error('I/O error'));

    expect((await appendItem('added')).isErr()).toBe(true);
    expect(errorKeys).toEqual([errorKey]);
    expect(store.getState().value).toEqual(['stored']);
    expect(storage.getStoredValue('list')).toEqual(['stored']);
  }
);

test.each([
  '{"version":1,"val',
  '{"version":1,"value":[1]}',
  '{"version":2,"value":[]}',
])('keeps the unreadable value %s under a backup key', async (text) => {
  const { storage, store, errorKeys, appendItem } = createListStore();
  storage.items.set('rightaway:list', text);
  await store.loadValue();
  await appendItem('added');

  expect(errorKeys).toEqual(['storageUnreadable']);
  expect(storage.getStoredValue('list')).toEqual(['added']);
  expect([...storage.items]).toContainEqual([
    expect.stringMatching(/^rightaway:list:backup:/),
    text,
  ]);
});

test('leaves an unreadable value in place when its backup fails', async () => {
  const { storage, appendItem } = createListStore();
  storage.items.set('rightaway:list', 'corrupt');
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await appendItem('added');
  expect([...storage.items]).toEqual([['rightaway:list', 'corrupt']]);
});

test('keeps concurrent updates and those of another browser tab', async () => {
  const firstTab = createListStore();
  const secondTab = createListStore(firstTab.storage);
  await secondTab.store.loadValue();
  await Promise.all([firstTab.appendItem('a'), firstTab.appendItem('b')]);
  await secondTab.appendItem('c');
  expect(firstTab.storage.getStoredValue('list')).toEqual([
    'stored',
    'a',
    'b',
    'c',
  ]);
});

test('rewrites a damaged key from the value in memory', async () => {
  const { storage, store } = createListStore();
  await store.loadValue();
  storage.items.set('rightaway:list', 'corrupt');
  await store.loadValue();
  expect(storage.getStoredValue('list')).toEqual(['stored']);
});
