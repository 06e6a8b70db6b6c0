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
import { createJourneysDependencies } from '@/features/journeys/dependencies';
import { createLocationsDependencies } from '@/features/locations/dependencies';
import { createNearbyDependencies } from '@/features/nearby/dependencies';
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

export type Dependencies = CoreDependencies &
  ReturnType<typeof createLocationsDependencies> &
  ReturnType<typeof createNearbyDependencies> &
  ReturnType<typeof createJourneysDependencies> & {
    readonly boardStores: BoardStores;
    readonly serviceStores: ServiceStores;
    readonly currentPageStore: CurrentPageStore;
    readonly savedStopsStore: SavedStopsStore;
    readonly settingsStore: PersistentStore<Settings>;
  };

/** Builds the app's object graph. */
export function createDependencies(environment: Environment): Dependencies {
  const core = createCoreDependencies(environment);
  const { clock, storage, createCollectionStore } = core;
  const locations = createLocationsDependencies(core);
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
  const repository = createDepartureRepository(core.apiClient);
  const cache = createBoardCache({
    storage,
    isSavedBoard: savedStopsStore.isSavedBoard,
    reportError: core.toastStore.showError,
  });
  return {
    ...core,
    boardStores: createBoardStores({ repository, cache, clock }),
    serviceStores: createServiceStores({ repository, clock }),
    ...locations,
    ...createNearbyDependencies({ ...core, ...locations }),
    ...createJourneysDependencies(core),
    currentPageStore,
    savedStopsStore,
    settingsStore: createCollectionStore({
      name: 'settings',
      schema: settingsSchema,
      defaultValue: DEFAULT_SETTINGS,
    }),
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
