import {
  getEpochMs,
  type JourneyOption,
  type JourneyRequest,
  journeyRequestSchema,
  MINUTE_MS,
} from '@rightaway/contract';
import type * as z from 'zod';

import type { AppResult } from '@/core/errors/app-error';

/** The parameters of a results link. An absent `time` means now. */
export const journeyQuerySchema = journeyRequestSchema.partial({ time: true });
export type JourneyQuery = Readonly<z.infer<typeof journeyQuerySchema>>;

export type FetchJourneys = (
  request: JourneyRequest
) => Promise<AppResult<readonly JourneyOption[]>>;

export function createJourneyRequest(
  query: JourneyQuery,
  now: Date
): JourneyRequest {
  return { ...query, time: query.time ?? now.toISOString() };
}

/** Returns the parameters that find the journeys before or after `options`, which is not empty. */
export function getAdjacentPage(
  options: readonly JourneyOption[],
  direction: 'earlier' | 'later'
): Pick<JourneyRequest, 'time' | 'timeType'> {
  const isLater = direction === 'later';
  const epochMs = isLater
    ? Math.max(...options.map(({ departAt }) => getEpochMs(departAt))) +
      MINUTE_MS
    : Math.min(...options.map(({ arriveAt }) => getEpochMs(arriveAt))) -
      MINUTE_MS;
  return {
    time: new Date(epochMs).toISOString(),
    timeType: isLater ? 'depart' : 'arrive',
  };
}
