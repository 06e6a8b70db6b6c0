import * as z from 'zod';

import { locationIdSchema } from './location';
import { instantSchema } from './scalars';

export const MAX_JOURNEY_OPTION_COUNT = 5;

export const journeyRequestSchema = z.object({
  from: locationIdSchema,
  to: locationIdSchema,
  time: instantSchema,
  timeType: z.enum(['depart', 'arrive']),
});
export type JourneyRequest = Readonly<z.infer<typeof journeyRequestSchema>>;

export const legSchema = z.object({
  mode: z.enum(['train', 'bus', 'walk', 'tube']),
  line: z.string().optional(),
  fromName: z.string(),
  toName: z.string(),
  departAt: instantSchema,
  arriveAt: instantSchema,
  platform: z.string().optional(),
  isLive: z.boolean(),
});
export type Leg = Readonly<z.infer<typeof legSchema>>;

export const journeyOptionSchema = z.object({
  departAt: instantSchema,
  arriveAt: instantSchema,
  durationMin: z.int().nonnegative(),
  changes: z.int().nonnegative(),
  legs: z.array(legSchema),
});
export type JourneyOption = Readonly<z.infer<typeof journeyOptionSchema>>;

export const journeyOptionListSchema = z
  .array(journeyOptionSchema)
  .max(MAX_JOURNEY_OPTION_COUNT);
