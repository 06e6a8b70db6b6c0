/** The feed's times are UK `HH:mm` with neither a date nor an offset. */
import {
  clockTimeSchema,
  DAY_MS,
  deriveTiming,
  formatUkTime,
  HOUR_MS,
  MINUTE_MS,
  resolveNextUkTime,
  type Timing,
} from '@rightaway/contract';

const ON_TIME = 'On time';
const DELAYED = 'Delayed';
export const CANCELLED = 'Cancelled';

/** How early a train normally runs, and how long a departed one stays listed. */
const TOLERANCE_MS = 5 * MINUTE_MS;

/** A time this far out of sequence is not yet read as another day's. */
const MAX_REORDERING_MS = 2 * HOUR_MS;

/** The provider's boards reach at most 239 minutes ahead. */
const MAX_LOOKAHEAD_MS = 4 * HOUR_MS;

/** One call's time fields. */
export interface FeedTimes {
  readonly scheduled: string;
  /** The actual time where there is one, else the estimate. */
  readonly reported?: string;
  readonly isCancelled?: boolean;
}

function isClockTime(text: string | undefined): text is `${number}:${number}` {
  // A failed parse is slow, and most rows are on time.
  return text !== ON_TIME && clockTimeSchema.safeParse(text).success;
}

/** Whether `reported` states a time, unlike "No report" or "Delayed". */
export function isKnownTime(reported: string | undefined): boolean {
  return reported === ON_TIME || isClockTime(reported);
}

/**
 * Returns the first occurrence of `clockTime` from `searchFromMs`. In October's
 * repeated hour, returns the second one if the first precedes `notBeforeMs`.
 */
function resolveClockTime(
  clockTime: string,
  bounds: { readonly searchFromMs: number; readonly notBeforeMs: number }
): number {
  const firstMs = resolveNextUkTime(clockTime, bounds.searchFromMs).getTime();
  return firstMs < bounds.notBeforeMs &&
    formatUkTime(firstMs + HOUR_MS) === clockTime
    ? firstMs + HOUR_MS
    : firstMs;
}

/** Resolves a time before `anchorMs`. `nextMs` decides in the repeated hour. */
export function resolveEarlierTime(
  clockTime: string,
  anchorMs: number,
  nextMs = anchorMs
): number {
  return resolveClockTime(clockTime, {
    searchFromMs: anchorMs + MAX_REORDERING_MS - DAY_MS,
    notBeforeMs: nextMs - HOUR_MS + 1,
  });
}

/** Resolves a time after `anchorMs`. `previousMs` decides in the repeated hour. */
export function resolveLaterTime(
  clockTime: string,
  anchorMs: number,
  previousMs = anchorMs
): number {
  return resolveClockTime(clockTime, {
    searchFromMs: anchorMs - MAX_REORDERING_MS,
    notBeforeMs: Math.max(anchorMs, previousMs) - TOLERANCE_MS,
  });
}

/**
 * Derives a call's timing from its resolved scheduled instant. `pendingAtMs` is
 * an instant at which the call had not happened yet.
 */
export function deriveCallTiming(
  { reported, isCancelled }: Omit<FeedTimes, 'scheduled'>,
  instants: { readonly scheduledMs: number; readonly pendingAtMs?: number }
): Timing {
  const { scheduledMs, pendingAtMs } = instants;
  const expectedMs = isClockTime(reported)
    ? resolveLaterTime(reported, scheduledMs, pendingAtMs)
    : scheduledMs;
  return deriveTiming({
    scheduledAt: new Date(scheduledMs),
    expectedAt: isKnownTime(reported) ? new Date(expectedMs) : undefined,
    isReportedDelayed: reported === DELAYED,
    isCancelled: isCancelled === true || reported === CANCELLED,
  });
}

export interface RowPosition {
  /** The instant from which the response lists departures. */
  readonly windowStartMs: number;
  /** Each of the feed's lists ascends by scheduled time. */
  readonly previousScheduledMs: number;
}

/**
 * Resolves a board row's scheduled time. A late train stays on the board, so it
 * is the estimate, not the scheduled time, that lies near the window.
 */
export function resolveRowTime(
  { scheduled, reported }: FeedTimes,
  { windowStartMs, previousScheduledMs }: RowPosition
): number {
  let searchFromMs = windowStartMs - DAY_MS / 2;
  let notBeforeMs = windowStartMs - TOLERANCE_MS;
  if (isClockTime(reported)) {
    const expectedMs = resolveClockTime(reported, {
      searchFromMs,
      notBeforeMs,
    });
    searchFromMs = resolveEarlierTime(scheduled, expectedMs + TOLERANCE_MS);
    notBeforeMs = searchFromMs;
  } else if (reported !== ON_TIME) {
    notBeforeMs = windowStartMs - HOUR_MS;
    if (reported === DELAYED) {
      searchFromMs = windowStartMs + MAX_LOOKAHEAD_MS - DAY_MS;
    }
  }
  return resolveClockTime(scheduled, {
    searchFromMs,
    notBeforeMs: Math.max(notBeforeMs, previousScheduledMs),
  });
}
