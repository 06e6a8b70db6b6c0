import type { BoardQuery } from '@rightaway/contract';

import {
  createPolledStore,
  type PolledStore,
} from '@/core/polling/polled-store';
import { createStoreRegistry } from '@/core/polling/store-registry';
import type { Clock } from '@/core/time/clock';

import {
  type BoardSnapshot,
  createBoardSnapshot,
} from '../../domain/board-snapshot';
import {
  type BoardCache,
  type DepartureRepository,
  getBoardKey,
} from '../../domain/repositories';

export type BoardStore = PolledStore<BoardSnapshot>;

export interface BoardStores {
  readonly getStore: (query: BoardQuery) => BoardStore;
}

interface BoardStoreOptions {
  readonly repository: DepartureRepository;
  readonly cache: BoardCache;
  readonly clock: Clock;
}

function createBoardStore(
  query: BoardQuery,
  { repository, cache, clock }: BoardStoreOptions
): BoardStore {
  const boardKey = getBoardKey(query);
  const cachedSnapshot = cache.readSnapshot(boardKey);
  const store: BoardStore = createPolledStore({
    clock,
    async fetchValue(options) {
      // Platform changes since the cached snapshot count too, so it is awaited.
      const [result] = await Promise.all([
        repository.fetchBoard(query, options),
        cachedSnapshot,
      ]);
      return result.map((board) =>
        createBoardSnapshot(board, store.getState().value)
      );
    },
  });
  void cachedSnapshot.then((snapshot) => {
    if (snapshot) store.restoreValue(snapshot);
    store.subscribe(({ value }, previousState) => {
      if (value && value !== previousState.value)
        void cache.writeSnapshot(boardKey, value);
    });
  });
  return store;
}

export function createBoardStores(options: BoardStoreOptions): BoardStores {
  const getOrCreateStore = createStoreRegistry<BoardStore>();
  return {
    getStore: (query) =>
      getOrCreateStore(getBoardKey(query), () =>
        createBoardStore(query, options)
      ),
  };
}
