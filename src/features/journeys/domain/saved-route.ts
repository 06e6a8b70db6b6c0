import { locationSchema } from '@rightaway/contract';
import { err, ok } from 'neverthrow';
import * as z from 'zod';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';

import type { Endpoints } from './journey-form';

export const MAX_SAVED_ROUTE_COUNT = 20;

const savedRouteSchema = z.object({
  id: z.string(),
  fromLocationId: z.string(),
  toLocationId: z.string(),
  /** Copies, so that the list never waits for the location index. */
  from: locationSchema,
  to: locationSchema,
  label: z.string().optional(),
  createdAt: z.string(),
});
export type SavedRoute = Readonly<z.infer<typeof savedRouteSchema>>;

export const savedRouteListSchema = z.array(savedRouteSchema).readonly();
export type SavedRouteList = readonly SavedRoute[];

export function createSavedRoute(
  { from, to }: Endpoints,
  now: Date
): SavedRoute {
  return {
    id: `route-${from.id}:${to.id}`,
    fromLocationId: from.id,
    toLocationId: to.id,
    from,
    to,
    createdAt: now.toISOString(),
  };
}

export function getRouteName({ from, to }: Endpoints): string {
  return strings.journeys.routeName(from.name, to.name);
}

/** Inserts `route` at `index`, by default last. Refuses a duplicate and a 21st route. */
export function insertSavedRoute(
  routes: SavedRouteList,
  {
    route,
    index = routes.length,
  }: { readonly route: SavedRoute; readonly index?: number }
): AppResult<SavedRouteList> {
  if (routes.some(({ id }) => id === route.id)) {
    return err(new AppError('alreadySaved'));
  }
  if (routes.length >= MAX_SAVED_ROUTE_COUNT) {
    return err(new AppError('savedRouteLimit'));
  }
  return ok([...routes.slice(0, index), route, ...routes.slice(index)]);
}
