import type { CoreDependencies } from '@/core/core-dependencies';

import { createJourneyFetcher } from './data/journey-api';
import type { JourneyQuery } from './domain/journey-query';
import { savedRouteListSchema } from './domain/saved-route';
import {
  createJourneySearchStore,
  type JourneySearchStore,
} from './presentation/stores/journey-search-store';
import {
  createSavedRoutesStore,
  type SavedRoutesStore,
} from './presentation/stores/saved-routes-store';

interface JourneysDependencies {
  readonly savedRoutesStore: SavedRoutesStore;
  readonly createJourneySearch: (query: JourneyQuery) => JourneySearchStore;
}

export function createJourneysDependencies({
  apiClient,
  clock,
  createCollectionStore,
}: CoreDependencies): JourneysDependencies {
  const fetchJourneys = createJourneyFetcher(apiClient);
  return {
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
