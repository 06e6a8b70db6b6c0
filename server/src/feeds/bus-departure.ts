import {
  type Departure,
  deriveTiming,
  getEffectiveTime,
  getMinutesToArrival,
  MINUTE_MS,
} from '@rightaway/contract';

import { createServiceId } from '../boards/service-id';
import type { FeedBoardQuery } from './adapter.types';

/** One call of a bus at a stop, independent of the provider. */
export interface BusCall {
  readonly rowKey: string;
  readonly route: string;
  readonly destination: string;
  /** Absent when the feed has no timetable. */
  readonly scheduledAt?: Date;
  /** Absent when the bus is not tracked. */
  readonly expectedAt?: Date;
  readonly isReportedDelayed?: boolean;
  readonly isCancelled?: boolean;
}

/** A bus stays "Due" for one minute after `departureAt`. */
export function hasBusLeft(departureAt: Date, now: Date): boolean {
  return now.getTime() - departureAt.getTime() > MINUTE_MS;
}

/** Returns `malformed` when `call` has neither a scheduled nor an expected time. */
export function createBusDeparture(
  call: BusCall,
  { location, now }: FeedBoardQuery
): Departure | 'malformed' {
  const { expectedAt, isCancelled = false, isReportedDelayed = false } = call;
  const scheduledAt = call.scheduledAt ?? expectedAt;
  if (scheduledAt === undefined) return 'malformed';

  const timing = deriveTiming({
    scheduledAt,
    expectedAt,
    isCancelled,
    // The countdown needs the estimate, so "Delayed" must not replace it.
    isReportedDelayed: isReportedDelayed && expectedAt === undefined,
  });
  const isPunctualityUnknown = call.scheduledAt === undefined && !isCancelled;
  return {
    serviceId: createServiceId(location.id, call.rowKey),
    mode: 'bus',
    ...timing,
    expected: isPunctualityUnknown ? timing.scheduled : timing.expected,
    isDelayed: timing.isDelayed || (isReportedDelayed && !isCancelled),
    route: call.route,
    destination: call.destination,
    minutesToArrival: getMinutesToArrival(getEffectiveTime(timing), now),
    isLive: timing.expectedAt !== undefined,
  };
}
