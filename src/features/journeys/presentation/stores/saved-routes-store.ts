import { ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import type { PersistentStore } from '@/core/storage/persistent-store';
import type { Clock } from '@/core/time/clock';

import type { Endpoints } from '../../domain/journey-form';
import {
  createSavedRoute,
  insertSavedRoute,
  type SavedRoute,
  type SavedRouteList,
} from '../../domain/saved-route';

type UpdateResult = Promise<AppResult<SavedRouteList>>;

/** Each action shows its own refusal or storage failure to the user. */
export interface SavedRoutesStore extends PersistentStore<SavedRouteList> {
  /** Appends a route whose `endpoints` have passed `validateJourneyForm`. */
  readonly saveRoute: (endpoints: Endpoints) => UpdateResult;
  readonly deleteRoute: (routeId: string) => UpdateResult;
  /** Undoes {@link deleteRoute}, given the route's former index. */
  readonly restoreRoute: (route: SavedRoute, index: number) => UpdateResult;
  /** A blank label removes it. */
  readonly setRouteLabel: (routeId: string, label: string) => UpdateResult;
}

export function createSavedRoutesStore(
  store: PersistentStore<SavedRouteList>,
  clock: Clock
): SavedRoutesStore {
  const insertRoute = (route: SavedRoute, index?: number): UpdateResult =>
    store.updateValue((routes) => insertSavedRoute(routes, { route, index }));

  return {
    ...store,
    saveRoute: (endpoints) =>
      insertRoute(createSavedRoute(endpoints, clock.getNow())),
    deleteRoute: (routeId) =>
      store.updateValue((routes) =>
        ok(routes.filter(({ id }) => id !== routeId))
      ),
    restoreRoute: insertRoute,
    setRouteLabel: (routeId, label) =>
      store.updateValue((routes) =>
        ok(
          routes.map((route) =>
            route.id === routeId
              ? { ...route, label: label.trim() || undefined }
              : route
          )
        )
      ),
  };
}
