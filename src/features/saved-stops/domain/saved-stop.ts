import { type Location, locationSchema } from '@rightaway/contract';
import { err, ok } from 'neverthrow';
import * as z from 'zod';

import { AppError, type AppResult } from '@/core/errors/app-error';
import {
  type BoardFilter,
  boardFilterSchema,
} from '@/features/boards/domain/board-filter';

export const MAX_SAVED_STOP_COUNT = 20;

const savedStopSchema = z.object({
  id: z.string(),
  locationId: z.string(),
  /** A copy, so that the pager never waits for the location index. */
  location: locationSchema,
  label: z.string().optional(),
  filter: boardFilterSchema.optional(),
  order: z.int(),
  createdAt: z.string(),
});
export type SavedStop = Readonly<z.infer<typeof savedStopSchema>>;

/** In pager order: each stop's `order` is its index. */
export const savedStopListSchema = z.array(savedStopSchema).readonly();
export type SavedStopList = readonly SavedStop[];

interface SavedStopOptions {
  readonly filter: BoardFilter | undefined;
  readonly now: Date;
}

/** Creates a stop that {@link insertSavedStop} appends. */
export function createSavedStop(
  location: Location,
  { filter, now }: SavedStopOptions
): SavedStop {
  return {
    id: `stop-${location.id}`,
    locationId: location.id,
    location,
    filter,
    order: MAX_SAVED_STOP_COUNT,
    createdAt: now.toISOString(),
  };
}

export function getSavedStopName(stop: SavedStop): string {
  return stop.label ?? stop.location.name;
}

function renumberStops(stops: SavedStopList): SavedStopList {
  return stops.map((stop, order) => ({ ...stop, order }));
}

/** Inserts `stop` at its `order`. Refuses a duplicate and a 21st stop. */
export function insertSavedStop(
  stops: SavedStopList,
  stop: SavedStop
): AppResult<SavedStopList> {
  if (stops.some(({ locationId }) => locationId === stop.locationId)) {
    return err(new AppError('alreadySaved'));
  }
  if (stops.length >= MAX_SAVED_STOP_COUNT)
    return err(new AppError('savedStopLimit'));
  return ok(
    renumberStops([
      ...stops.slice(0, stop.order),
      stop,
      ...stops.slice(stop.order),
    ])
  );
}

export function removeSavedStop(
  stops: SavedStopList,
  stopId: string
): SavedStopList {
  return renumberStops(stops.filter(({ id }) => id !== stopId));
}
