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
  return {
    ...core,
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
