import {
  formatUkIsoDate,
  formatUkTime,
  getEpochMs,
  getUkOffsetMinutes,
  HOUR_MS,
  type Instant,
  instantSchema,
  listUkInstants,
  MINUTE_MS,
} from '@rightaway/contract';

/** What UK clocks and calendars show. It identifies zero, one or two instants. */
export interface UkLocalTime {
  /** `YYYY-MM-DD`. */
  readonly isoDate: string;
  /** `HH:mm`. */
  readonly clockTime: string;
}

export function getUkLocalTime(instant: Instant): UkLocalTime {
  return {
    isoDate: formatUkIsoDate(instant),
    clockTime: formatUkTime(instant),
  };
}

/** Ignores seconds, so that the result agrees with the displayed clock times. */
export function countMinutes(startAt: Instant, endAt: Instant): number {
  return (
    Math.floor(getEpochMs(endAt) / MINUTE_MS) -
    Math.floor(getEpochMs(startAt) / MINUTE_MS)
  );
}

/**
 * Returns the instant of a picked time, or undefined for incomplete input.
 * A time in March's skipped hour moves one hour forward, as in Android's
 * picker. One in October's repeated hour is the first occurrence until that
 * minute has passed, and then the second.
 */
export function resolveUkLocalTime(
  { isoDate, clockTime }: UkLocalTime,
  now: Date
): Date | undefined {
  const gmtInstant = instantSchema.safeParse(
    `${isoDate}T${clockTime}:00Z`
  ).data;
  if (gmtInstant === undefined) return undefined;
  const occurrences = listUkInstants(isoDate, clockTime);
  return (
    occurrences.find((instant) => countMinutes(now, instant) >= 0) ??
    occurrences.at(-1) ??
    new Date(gmtInstant)
  );
}

/** Returns the earliest time that can be planned: 00:00 of the current UK day. */
export function getUkDayStart(now: Date): Date {
  return listUkInstants(formatUkIsoDate(now), '00:00')[0] ?? now;
}

/** In the hour after March's clock change, returns the skipped `HH:mm` that resolves to `time`. */
export function findSkippedClockTime(time: Date): string | undefined {
  return getUkOffsetMinutes(time) >
    getUkOffsetMinutes(getEpochMs(time) - HOUR_MS)
    ? time.toISOString().slice(11, 16)
    : undefined;
}
