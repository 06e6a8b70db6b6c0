import { instantSchema } from '@rightaway/contract';
import * as z from 'zod';

import { optionalTextSchema, requiredTextSchema } from '../field-schemas';

const optionalFlagSchema = z.boolean().nullish();

const placeSchema = z.object({
  name: requiredTextSchema,
  stopId: optionalTextSchema,
  parentId: optionalTextSchema,
  track: optionalTextSchema,
  scheduledTrack: optionalTextSchema,
  cancelled: optionalFlagSchema,
});
export type Place = z.infer<typeof placeSchema>;

const feedLegSchema = z.object({
  mode: z.string(),
  from: placeSchema,
  to: placeSchema,
  startTime: instantSchema,
  endTime: instantSchema,
  realTime: optionalFlagSchema,
  cancelled: optionalFlagSchema,
  interlineWithPreviousLeg: optionalFlagSchema,
  routeShortName: optionalTextSchema,
  routeLongName: optionalTextSchema,
  agencyName: optionalTextSchema,
});
export type FeedLeg = z.infer<typeof feedLegSchema>;

const itinerarySchema = z.object({
  transfers: z.int().nonnegative(),
  legs: z.array(feedLegSchema).min(1),
});
export type Itinerary = z.infer<typeof itinerarySchema>;

/** A malformed itinerary is skipped, unless all of them are malformed. */
export const planSchema = z.object({
  itineraries: z
    .array(itinerarySchema.optional().catch(undefined))
    .refine((items) => items.length === 0 || items.some(Boolean))
    .transform((items) => items.filter((item) => item !== undefined)),
});
