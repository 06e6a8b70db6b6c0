import { expect, test, vi } from 'vitest';

import { createBoard } from '@/testing/board-fixtures';
import { createMemoryStorage } from '@/testing/memory-storage';

import { createBoardSnapshot } from '../domain/board-snapshot';
import { createBoardCache } from './board-cache';

const snapshot = createBoardSnapshot(createBoard(), undefined);

function createTestCache() {
  const options = {
    storage: createMemoryStorage(),
    isSavedBoard: (key: string) => key === 'saved',
    reportError: vi.fn(),
  };
  return { ...options, cache: createBoardCache(options) };
}

test('keeps the saved boards and the five latest others', async () => {
  const { cache } = createTestCache();
  const keys = ['saved', ...'abcdefg'];
  for (const key of [...keys, 'a']) await cache.writeSnapshot(key, snapshot);
  const snapshots = await Promise.all(keys.map(cache.readSnapshot));
  expect(keys.filter((_, index) => snapshots[index])).toEqual([
    'saved',
    ...'adefg',
  ]);
  expect(snapshots[0]).toEqual(snapshot);
});

test('reports failing writes once', async () => {
  const { cache, storage, reportError } = createTestCache();
  vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await cache.writeSnapshot('saved', snapshot);
  await cache.writeSnapshot('saved', snapshot);
  expect(reportError).toHaveBeenCalledOnce();
});
