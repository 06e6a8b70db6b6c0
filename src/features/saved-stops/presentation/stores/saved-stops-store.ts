import type { Location } from '@rightaway/contract';
import { ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import type { PersistentStore } from '@/core/storage/persistent-store';
import type { Clock } from '@/core/time/clock';
import {
  type BoardFilter,
  getCallingPointCode,
} from '@/features/boards/domain/board-filter';
import { getBoardKey } from '@/features/boards/domain/repositories';

import {
  createSavedStop,
  insertSavedStop,
  removeSavedStop,
  type SavedStop,
  type SavedStopList,
} from '../../domain/saved-stop';
import type { CurrentPageStore } from './current-page-store';

type UpdateResult = Promise<AppResult<SavedStopList>>;

/** Each action shows its own refusal or storage failure to the user. */
export interface SavedStopsStore extends PersistentStore<SavedStopList> {
  /** True for every board until the stops have been read, so that none is evicted. */
  readonly isSavedBoard: (boardKey: string) => boolean;
  /** Appends a stop and makes it the current page. */
  readonly saveLocation: (
    location: Location,
    filter?: BoardFilter
  ) => UpdateResult;
  /** Deleting the current page selects the previous one. */
  readonly deleteStop: (stop: SavedStop) => UpdateResult;
  /** Undoes {@link deleteStop}: the stop returns to its former position. */
  readonly restoreStop: (stop: SavedStop) => UpdateResult;
  readonly moveStop: (stopId: string, toIndex: number) => UpdateResult;
  /** A blank label restores the location's name. */
  readonly renameStop: (stopId: string, label: string) => UpdateResult;
  readonly setStopFilter: (
    stopId: string,
    filter: BoardFilter | undefined
  ) => UpdateResult;
}

interface SavedStopsStoreOptions {
  readonly store: PersistentStore<SavedStopList>;
  readonly currentPageStore: CurrentPageStore;
  readonly clock: Clock;
}

export function createSavedStopsStore({
  store,
  currentPageStore,
  clock,
}: SavedStopsStoreOptions): SavedStopsStore {
  const insertStop = (stop: SavedStop): UpdateResult =>
    store.updateValue((stops) => insertSavedStop(stops, stop));

  const patchStop = (stopId: string, patch: Partial<SavedStop>): UpdateResult =>
    store.updateValue((stops) =>
      ok(
        stops.map((stop) => (stop.id === stopId ? { ...stop, ...patch } : stop))
      )
    );

  return {
    ...store,
    isSavedBoard(boardKey) {
      const { status, value: stops } = store.getState();
      return (
        status !== 'ready' ||
        stops.some(
          ({ locationId, filter }) =>
            boardKey ===
            getBoardKey({
              locationId,
              callingPointCode: getCallingPointCode(filter),
            })
        )
      );
    },
    async saveLocation(location, filter) {
      const stop = createSavedStop(location, { filter, now: clock.getNow() });
      return (await insertStop(stop)).andTee(() =>
        currentPageStore.selectStop(stop.id)
      );
    },
    async deleteStop({ id, order }) {
      const result = await store.updateValue((stops) =>
        ok(removeSavedStop(stops, id))
      );
      return result.andTee((stops) => {
        const previousStop = stops[Math.max(0, order - 1)];
        if (previousStop && currentPageStore.getState().stopId === id) {
          currentPageStore.selectStop(previousStop.id);
        }
      });
    },
    restoreStop: insertStop,
    moveStop: (stopId, toIndex) =>
      store.updateValue((stops) => {
        const stop = stops.find(({ id }) => id === stopId);
        return stop
          ? insertSavedStop(removeSavedStop(stops, stopId), {
              ...stop,
              order: Math.max(0, toIndex),
            })
          : ok(stops);
      }),
    renameStop: (stopId, label) =>
      patchStop(stopId, { label: label.trim() || undefined }),
    setStopFilter: (stopId, filter) => patchStop(stopId, { filter }),
  };
}
