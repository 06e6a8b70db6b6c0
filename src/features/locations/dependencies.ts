import { locationListSchema } from '@rightaway/contract';

import type { CoreDependencies } from '@/core/core-dependencies';
import { createStorageEntry } from '@/core/storage/storage-entry';

import { createIndexFiles } from './data/index-files';
import { createLocationIndexRepository } from './data/location-index-repository';
import { refreshRecordSchema } from './domain/index-refresh';
import {
  createLocationIndexStore,
  type LocationIndexStore,
} from './presentation/stores/location-index-store';
import {
  createRecentLocationsStore,
  type RecentLocationsStore,
} from './presentation/stores/recent-locations-store';

export function createLocationsDependencies({
  apiClient,
  clock,
  storage,
  createCollectionStore,
}: CoreDependencies): {
  readonly locationIndexStore: LocationIndexStore;
  readonly recentLocationsStore: RecentLocationsStore;
} {
  return {
    locationIndexStore: createLocationIndexStore(
      createLocationIndexRepository({
        files: createIndexFiles(),
        refreshEntry: createStorageEntry({
          storage,
          name: 'index-refresh',
          schema: refreshRecordSchema,
        }),
        apiClient,
        clock,
      })
    ),
    recentLocationsStore: createRecentLocationsStore(
      createCollectionStore({
        name: 'recent-locations',
        schema: locationListSchema,
        defaultValue: [],
      })
    ),
  };
}
