import type { LocationIndex } from '@rightaway/location-index';
import { ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, AppResult } from '@/core/errors/app-error';

import type {
  InstalledIndex,
  LocationIndexRepository,
} from '../../domain/location-index-repository.types';

export type LocationIndexState =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly index: LocationIndex }
  | { readonly status: 'failed'; readonly error: AppError };

export interface LocationIndexStore extends StoreApi<LocationIndexState> {
  /** Reads the files once, and again only after a failure. */
  readonly loadIndex: () => Promise<AppResult<LocationIndex>>;
  /** Loads the index, then replaces it if the weekly refresh finds changes. */
  readonly refreshIndex: () => Promise<void>;
}

/** Makes calls that overlap share one run of `task`. */
function coalesceCalls<Value>(
  task: () => Promise<Value>
): () => Promise<Value> {
  let pendingRun: Promise<Value> | undefined;
  return () =>
    (pendingRun ??= task().finally(() => {
      pendingRun = undefined;
    }));
}

export function createLocationIndexStore(
  repository: LocationIndexRepository
): LocationIndexStore {
  const store = createStore<LocationIndexState>(() => ({ status: 'loading' }));
  let installedIndex: InstalledIndex | undefined;
  let areFilesVerified = false;

  function publishIndex(newIndex: InstalledIndex): LocationIndex {
    installedIndex = newIndex;
    store.setState({ status: 'ready', index: newIndex.index }, true);
    return newIndex.index;
  }

  const loadIndex = coalesceCalls(async () => {
    if (installedIndex) return ok(installedIndex.index);
    store.setState({ status: 'loading' }, true);
    return (await repository.loadIndex())
      .map(publishIndex)
      .orTee((error) => store.setState({ status: 'failed', error }, true));
  });

  const refreshIndex = coalesceCalls(async () => {
    if ((await loadIndex()).isErr()) return;
    // Search does not wait for this: a snapshot takes seconds on a phone.
    if (!areFilesVerified && (await installedIndex?.discardCorruptFiles())) {
      installedIndex = undefined;
      await loadIndex();
    }
    areFilesVerified = true;
    const update = await installedIndex?.installUpdate();
    if (update) publishIndex(update);
  });

  return { ...store, loadIndex, refreshIndex };
}
