import { getMinutesToArrival, type Instant } from '@rightaway/contract';

export const BOARD_WINDOW_MINUTES = 120;

/** Returns the period covered by a response that a row limit truncated. */
export function getTruncatedWindowMinutes(
  rowTimes: readonly Instant[],
  now: Date
): number {
  const lastRowMinutes = rowTimes.reduce<number>(
    (latest, time) => Math.max(latest, getMinutesToArrival(time, now)),
    1
  );
  return Math.min(lastRowMinutes, BOARD_WINDOW_MINUTES);
}
