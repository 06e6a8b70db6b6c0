import { tzOffset } from '@date-fns/tz';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

export const UK_TIME_ZONE = 'Europe/London';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' '
);
const MAX_CACHED_OFFSET_COUNT = 1024;

/** A Date, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

/** The offset changes only on the hour, and each Intl lookup is slow on Hermes. */
const offsetMinutesByEpochHour = new Map<number, number>();

export function getEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.valueOf();
}

/** Returns 0 in GMT and 60 in BST. */
export function getUkOffsetMinutes(instant: Instant): number {
  const epochHour = Math.floor(getEpochMs(instant) / HOUR_MS);
  let offsetMinutes = offsetMinutesByEpochHour.get(epochHour);
  if (offsetMinutes === undefined) {
    if (offsetMinutesByEpochHour.size >= MAX_CACHED_OFFSET_COUNT) {
      offsetMinutesByEpochHour.clear();
    }
    offsetMinutes = tzOffset(UK_TIME_ZONE, new Date(epochHour * HOUR_MS));
    offsetMinutesByEpochHour.set(epochHour, offsetMinutes);
  }
  return offsetMinutes;
}

/** Whether clocks in the IANA `timeZone` show UK time at `instant`. */
export function hasUkOffset(timeZone: string, instant: Date): boolean {
  return (
    timeZone === UK_TIME_ZONE ||
    tzOffset(timeZone, instant) === getUkOffsetMinutes(instant)
  );
}

/** Returns a Date whose UTC fields hold the UK local date and time. */
function shiftToUkLocal(instant: Instant): Date {
  const epochMs = getEpochMs(instant);
  return new Date(epochMs + getUkOffsetMinutes(epochMs) * MINUTE_MS);
}

/** Returns `HH:mm`. */
export function formatUkTime(instant: Instant): string {
  return shiftToUkLocal(instant).toISOString().slice(11, 16);
}

/** Returns `HH:mm:ss`. */
export function formatUkTimeWithSeconds(instant: Instant): string {
  return shiftToUkLocal(instant).toISOString().slice(11, 19);
}

/** Returns `YYYY-MM-DD`. */
export function formatUkIsoDate(instant: Instant): string {
  return shiftToUkLocal(instant).toISOString().slice(0, 10);
}

/** Returns a date such as "Thu 7 Jan". */
export function formatUkDate(instant: Instant): string {
  const local = shiftToUkLocal(instant);
  return `${WEEKDAY_NAMES[local.getUTCDay()]} ${local.getUTCDate()} ${MONTH_NAMES[local.getUTCMonth()]}`;
}

function getUkEpochDay(instant: Instant): number {
  return Math.floor(shiftToUkLocal(instant).getTime() / DAY_MS);
}

/** Returns UK calendar days from `reference` to `instant`: 1 is tomorrow. */
export function getUkDayDifference(
  instant: Instant,
  reference: Instant
): number {
  return getUkEpochDay(instant) - getUkEpochDay(reference);
}

/** `localMs` is a UK local date and time, read as if it were UTC. */
function listOccurrences(localMs: number): number[] {
  return [localMs - HOUR_MS, localMs].filter(
    (epochMs) => epochMs + getUkOffsetMinutes(epochMs) * MINUTE_MS === localMs
  );
}

/**
 * Returns the instants at which UK clocks show `clockTime` on `isoDate`, in
 * order: none in March's skipped hour, two in October's repeated hour.
 */
export function listUkInstants(isoDate: string, clockTime: string): Date[] {
  const localMs = Date.parse(`${isoDate}T${clockTime}:00Z`);
  return Number.isNaN(localMs)
    ? []
    : listOccurrences(localMs).map((epochMs) => new Date(epochMs));
}

/**
 * Returns the occurrences of `clockTime` (`HH:mm`) from the day before
 * `reference` to the day after, in order. A time in March's skipped hour is
 * read as GMT.
 */
function listOccurrencesAround(
  clockTime: string,
  reference: Instant
): number[] {
  const timeOfDayMs = Date.parse(`1970-01-01T${clockTime}:00Z`);
  if (Number.isNaN(timeOfDayMs)) {
    throw new RangeError(`clockTime must be HH:mm, received ${clockTime}`);
  }
  const epochDay = getUkEpochDay(reference);
  return [-1, 0, 1].flatMap((dayOffset) => {
    const localMs = (epochDay + dayOffset) * DAY_MS + timeOfDayMs;
    const occurrences = listOccurrences(localMs);
    return occurrences.length > 0 ? occurrences : [localMs];
  });
}

/** Returns the occurrence of UK `clockTime` (`HH:mm`) nearest to `reference`. */
export function resolveNearestUkTime(
  clockTime: string,
  reference: Instant
): Date {
  const referenceMs = getEpochMs(reference);
  return new Date(
    listOccurrencesAround(clockTime, referenceMs).reduce((nearest, epochMs) =>
      Math.abs(epochMs - referenceMs) <= Math.abs(nearest - referenceMs)
        ? epochMs
        : nearest
    )
  );
}

/** Returns the first occurrence of UK `clockTime` at or after `earliest`. */
export function resolveNextUkTime(clockTime: string, earliest: Instant): Date {
  const earliestMs = getEpochMs(earliest);
  return new Date(
    Math.min(
      ...listOccurrencesAround(clockTime, earliestMs).filter(
        (epochMs) => epochMs >= earliestMs
      )
    )
  );
}
