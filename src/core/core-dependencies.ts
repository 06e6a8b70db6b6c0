import type { AxiosAdapter } from 'axios';
import type * as z from 'zod';

import { type ApiClient, createApiClient } from './http/api-client';
import {
  createPersistentStore,
  type PersistentStore,
} from './storage/persistent-store';
import {
  createStorageEntry,
  type KeyValueStorage,
} from './storage/storage-entry';
import { type Clock, createClock } from './time/clock';
import { createToastStore, type ToastStore } from './toast/toast-store';

/** What the app takes from outside itself. */
export interface Environment {
  readonly apiUrl: string | undefined;
  readonly storage: KeyValueStorage;
  readonly httpAdapter?: AxiosAdapter;
}

interface CollectionOptions<Value> {
  readonly name: string;
  readonly schema: z.ZodType<Value>;
  readonly defaultValue: NoInfer<Value>;
}

export interface CoreDependencies {
  readonly apiClient: ApiClient;
  readonly clock: Clock;
  readonly storage: KeyValueStorage;
  readonly toastStore: ToastStore;
  /** Creates the store of one storage key. Its errors appear as toasts. */
  readonly createCollectionStore: <Value>(
    options: CollectionOptions<Value>
  ) => PersistentStore<Value>;
}

export function createCoreDependencies({
  apiUrl,
  storage,
  httpAdapter,
}: Environment): CoreDependencies {
  const clock = createClock();
  const toastStore = createToastStore();
  return {
    apiClient: createApiClient({
      baseUrl: apiUrl,
      clock,
      adapter: httpAdapter,
    }),
    clock,
    storage,
    toastStore,
    createCollectionStore: ({ name, schema, defaultValue }) =>
      createPersistentStore({
        entry: createStorageEntry({ storage, name, schema }),
        defaultValue,
        reportError: toastStore.showError,
      }),
  };
}
