import { ok } from 'neverthrow';
import * as z from 'zod';

import { AppError } from '@/core/errors/app-error';
import { createPersistentStore } from '@/core/storage/persistent-store';
import {
  createStorageEntry,
  type KeyValueStorage,
  type StorageEntry,
} from '@/core/storage/storage-entry';

import {
  type BoardSnapshot,
  boardSnapshotSchema,
} from '../domain/board-snapshot';
import type { BoardCache } from '../domain/repositories';

const MAX_UNSAVED_BOARD_COUNT = 5;

interface BoardCacheOptions {
  readonly storage: KeyValueStorage;
  readonly isSavedBoard: (boardKey: string) => boolean;
  readonly reportError: (error: AppError) => void;
}

/** Stores the boards of the saved stops, and the five latest others. */
export function createBoardCache({
  storage,
  isSavedBoard,
  reportError,
}: BoardCacheOptions): BoardCache {
  let hasReportedError = false;

  /** Every poll writes, so only the first failure is shown. */
  function reportFirstError(cause: AppError): void {
    if (!hasReportedError)
      reportError(new AppError('cacheWriteFailed', { cause }));
    hasReportedError = true;
  }

  /** Most recently written first. */
  const keyStore = createPersistentStore({
    entry: createStorageEntry({
      storage,
      name: 'board-keys',
      schema: z.array(z.string()),
    }),
    defaultValue: [],
    reportError: reportFirstError,
  });

  function getEntry(boardKey: string): StorageEntry<BoardSnapshot> {
    return createStorageEntry({
      storage,
      name: `board:${boardKey}`,
      schema: boardSnapshotSchema,
      isCache: true,
    });
  }

  return {
    readSnapshot: async (boardKey) =>
      (await getEntry(boardKey).readValue()).unwrapOr(undefined),
    async writeSnapshot(boardKey, snapshot) {
      let evictedKeys: string[] = [];
      await keyStore.updateValue((storedKeys) => {
        const keys = [...new Set([boardKey, ...storedKeys])];
        evictedKeys = keys
          .filter((key) => !isSavedBoard(key))
          .slice(MAX_UNSAVED_BOARD_COUNT);
        return ok(keys.filter((key) => !evictedKeys.includes(key)));
      });
      await Promise.all(evictedKeys.map((key) => getEntry(key).removeValue()));
      (await getEntry(boardKey).writeValue(snapshot)).orTee(reportFirstError);
    },
  };
}
