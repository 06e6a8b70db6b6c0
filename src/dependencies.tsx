import { locationListSchema } from '@rightaway/contract';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import * as z from 'zod';

import {
  type CoreDependencies,
  createCoreDependencies,
  type Environment,
} from '@/core/core-dependencies';
import type { PersistentStore } from '@/core/storage/persistent-store';
import { createStorageEntry } from '@/core/storage/storage-entry';
import { createBoardCache } from '@/features/boards/data/board-cache';
import { createDepartureRepository } from '@/features/boards/data/departure-repository';
import {
  type BoardStores,
  createBoardStores,
} from '@/features/boards/presentation/stores/board-stores';
import {
  createServiceStores,
  type ServiceStores,
} from '@/features/boards/presentation/stores/service-stores';
import { createJourneyFetcher } from '@/features/journeys/data/journey-api';
import type { JourneyQuery } from '@/features/journeys/domain/journey-query';
import { savedRouteListSchema } from '@/features/journeys/domain/saved-route';
import {
  createJourneySearchStore,
  type JourneySearchStore,
} from '@/features/journeys/presentation/stores/journey-search-store';
import {
  createSavedRoutesStore,
  type SavedRoutesStore,
} from '@/features/journeys/presentation/stores/saved-routes-store';
import { createIndexFiles } from '@/features/locations/data/index-files';
import { createLocationIndexRepository } from '@/features/locations/data/location-index-repository';
import { refreshRecordSchema } from '@/features/locations/domain/index-refresh';
import {
  createLocationIndexStore,
  type LocationIndexStore,
} from '@/features/locations/presentation/stores/location-index-store';
import {
  createRecentLocationsStore,
  type RecentLocationsStore,
} from '@/features/locations/presentation/stores/recent-locations-store';
import { locationSettings } from '@/features/nearby/data/location-settings';
import { positionSource } from '@/features/nearby/data/position-source';
import { createServerStopSource } from '@/features/nearby/data/server-stop-source';
import type { StopSource } from '@/features/nearby/domain/find-nearby-stops';
import type {
  LocationSettings,
  PositionSource,
} from '@/features/nearby/domain/position';
import { savedStopListSchema } from '@/features/saved-stops/domain/saved-stop';
import {
  createCurrentPageStore,
  type CurrentPageStore,
} from '@/features/saved-stops/presentation/stores/current-page-store';
import {
  createSavedStopsStore,
  type SavedStopsStore,
} from '@/features/saved-stops/presentation/stores/saved-stops-store';
import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '@/features/settings/domain/settings';

export interface Dependencies extends Pick<
  CoreDependencies,
  'clock' | 'toastStore'
> {
  readonly boardStores: BoardStores;
  readonly serviceStores: ServiceStores;
  readonly currentPageStore: CurrentPageStore;
  readonly savedStopsStore: SavedStopsStore;
  readonly settingsStore: PersistentStore<Settings>;
  readonly locationIndexStore: LocationIndexStore;
  readonly recentLocationsStore: RecentLocationsStore;
  readonly fetchServerStops: StopSource;
  readonly locationSettings: LocationSettings;
  readonly positionSource: PositionSource;
  readonly savedRoutesStore: SavedRoutesStore;
  readonly createJourneySearch: (query: JourneyQuery) => JourneySearchStore;
}

/** Builds the app's object graph. */
export function createDependencies(environment: Environment): Dependencies {
  const { apiClient, clock, storage, toastStore, createCollectionStore } =
    createCoreDependencies(environment);
  const currentPageStore = createCurrentPageStore(
    createStorageEntry({ storage, name: 'current-page', schema: z.string() })
  );
  const savedStopsStore = createSavedStopsStore({
    store: createCollectionStore({
      name: 'saved-stops',
      schema: savedStopListSchema,
      defaultValue: [],
    }),
    currentPageStore,
    clock,
  });
  const repository = createDepartureRepository(apiClient);
  const cache = createBoardCache({
    storage,
    isSavedBoard: savedStopsStore.isSavedBoard,
    reportError: toastStore.showError,
  });
  const fetchJourneys = createJourneyFetcher(apiClient);

  return {
    clock,
    toastStore,
    boardStores: createBoardStores({ repository, cache, clock }),
    serviceStores: createServiceStores({ repository, clock }),
    currentPageStore,
    savedStopsStore,
    settingsStore: createCollectionStore({
      name: 'settings',
      schema: settingsSchema,
      defaultValue: DEFAULT_SETTINGS,
    }),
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
    fetchServerStops: createServerStopSource(apiClient),
    locationSettings,
    positionSource,
    savedRoutesStore: createSavedRoutesStore(
      createCollectionStore({
        name: 'saved-routes',
        schema: savedRouteListSchema,
        defaultValue: [],
      }),
      clock
    ),
    createJourneySearch: (query) =>
      createJourneySearchStore({ query, fetchJourneys, clock }),
  };
}

const DependenciesContext = createContext<Dependencies | undefined>(undefined);

interface DependenciesProviderProps {
  readonly dependencies: Dependencies;
  readonly children: ReactNode;
}

/** Renders its children once storage has answered for the first screen. */
export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const { settingsStore, savedStopsStore, currentPageStore } = dependencies;
    void Promise.all(
      [settingsStore, savedStopsStore, currentPageStore].map((store) =>
        store.loadValue()
      )
    ).then(() => setIsLoaded(true));
  }, [dependencies]);

  return (
    isLoaded && (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    )
  );
}

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === undefined) {
    throw new Error('useDependencies requires a DependenciesProvider ancestor');
  }
  return dependencies;
}
