import type { Departure } from './board';
import { MINUTE_MS } from './durations';
import { formatUkTime, getEpochMs, type Instant } from './uk-time';

/** The values of `expected` that are not a clock time. */
export const EXPECTED_ON_TIME = 'On time';
export const EXPECTED_DELAYED = 'Delayed';
export const EXPECTED_CANCELLED = 'Cancelled';

/** Data older than this is stale. */
export const STALE_AGE_MS = 2 * MINUTE_MS;

export interface TimingInput {
  readonly scheduledAt: Date;
  /** Absent when the feed has no estimate. */
  readonly expectedAt?: Date;
  /** The feed says "Delayed", with or without an estimate. */
  readonly isReportedDelayed?: boolean;
  readonly isCancelled?: boolean;
}

export type Timing = Pick<
  Departure,
  | 'scheduled'
  | 'scheduledAt'
  | 'expected'
  | 'expectedAt'
  | 'isDelayed'
  | 'isCancelled'
>;

/**
 * Derives the time fields of a departure or calling point. A service is
 * delayed when it is expected at least one minute late or the feed says so.
 * A missing estimate is never "On time".
 */
export function deriveTiming({
  scheduledAt,
  expectedAt,
  isReportedDelayed = false,
  isCancelled = false,
}: TimingInput): Timing {
  const timing: Timing = {
    scheduled: formatUkTime(scheduledAt),
    scheduledAt: scheduledAt.toISOString(),
    isDelayed: false,
    isCancelled,
  };
  if (isCancelled) return { ...timing, expected: EXPECTED_CANCELLED };

  const delayMs = (expectedAt ?? scheduledAt).getTime() - scheduledAt.getTime();
  const isLate = delayMs >= MINUTE_MS;
  if (isReportedDelayed && !isLate) {
    return { ...timing, expected: EXPECTED_DELAYED, isDelayed: true };
  }
  if (expectedAt === undefined) return timing;
  return {
    ...timing,
    expected:
      Math.abs(delayMs) < MINUTE_MS
        ? EXPECTED_ON_TIME
        : formatUkTime(expectedAt),
    expectedAt: expectedAt.toISOString(),
    isDelayed: isLate,
  };
}

/** Returns the estimate where there is one, else the scheduled instant. */
export function getEffectiveTime(
  timing: Pick<Timing, 'scheduledAt' | 'expectedAt'>
): string {
  return timing.expectedAt ?? timing.scheduledAt;
}

/** Returns whole minutes from `now` to `arrivalAt`; negative once it has passed. */
export function getMinutesToArrival(arrivalAt: Instant, now: Instant): number {
  return Math.floor((getEpochMs(arrivalAt) - getEpochMs(now)) / MINUTE_MS);
}

/** Stable sort: buses by expected instant, trains and flights by scheduled. */
export function sortDepartures(departures: readonly Departure[]): Departure[] {
  return departures
    .map((departure) => ({
      departure,
      epochMs: getEpochMs(
        departure.mode === 'bus'
          ? getEffectiveTime(departure)
          : departure.scheduledAt
      ),
    }))
    .sort((first, second) => first.epochMs - second.epochMs)
    .map(({ departure }) => departure);
}
