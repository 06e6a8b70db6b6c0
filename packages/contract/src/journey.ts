import * as z from 'zod';

import { MINUTE_MS } from './durations';
import { locationIdSchema } from './location';
import { instantSchema } from './scalars';
import { getEpochMs, getUkDayDifference, type Instant } from './uk-time';

export const MAX_JOURNEY_OPTION_COUNT = 5;

export const journeyRequestSchema = z.object({
  from: locationIdSchema,
  to: locationIdSchema,
  time: instantSchema,
  timeType: z.enum(['depart', 'arrive']),
});
export type JourneyRequest = Readonly<z.infer<typeof journeyRequestSchema>>;

export type JourneyRequestProblem = 'same_station' | 'earlier_day';

/**
 * Returns the planner rule that `request` violates: `from` and `to` must
 * differ, and a past `time` must be on the current UK day. A time under one
 * minute old is valid, because a request for "now" can cross midnight in transit.
 */
export function findJourneyRequestProblem(
  { from, to, time }: Pick<JourneyRequest, 'from' | 'to' | 'time'>,
  now: Instant
): JourneyRequestProblem | undefined {
  if (from === to) return 'same_station';
  const isPast = getEpochMs(now) - getEpochMs(time) >= MINUTE_MS;
  return isPast && getUkDayDifference(time, now) < 0
    ? 'earlier_day'
    : undefined;
}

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
