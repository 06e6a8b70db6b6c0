import {
  formatUkDate,
  getEpochMs,
  getUkDayDifference,
  STALE_AGE_MS,
} from '@rightaway/contract';

/** Data from the future is stale too: the device's clock is then unreliable. */
export function isDataStale(fetchedAt: string, now: Date): boolean {
  return Math.abs(now.getTime() - getEpochMs(fetchedAt)) > STALE_AGE_MS;
}

/** Returns "Wed 6 Jan " for data from another UK day, else an empty string. */
export function formatDatePrefix(fetchedAt: string, now: Date): string {
  return getUkDayDifference(fetchedAt, now) === 0
    ? ''
    : `${formatUkDate(fetchedAt)} `;
}
