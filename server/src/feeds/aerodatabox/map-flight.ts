import {
  type Departure,
  deriveTiming,
  EXPECTED_DELAYED,
  type FlightStatus,
  getEffectiveTime,
  getMinutesToArrival,
  MINUTE_MS,
} from '@rightaway/contract';

import { createServiceId } from '../../boards/service-id';
import { AIRPORT_NAMES } from './airport-names';
import type { FeedAirport, FeedFlight } from './schemas';

/** The request starts this early, to include flights that have not yet left. */
export const LOOKBACK_MINUTES = 120;

/** `CanceledUncertain` is absent: a false "Cancelled" causes a missed flight. */
const STATUS_BY_FEED_STATUS = new Map<unknown, FlightStatus>([
  ['Delayed', 'delayed'],
  ['Boarding', 'boarding'],
  ['GateClosed', 'gate_closed'],
  ['Departed', 'departed'],
  ['EnRoute', 'departed'],
  ['Approaching', 'departed'],
  ['Arrived', 'departed'],
  ['Diverted', 'departed'],
  ['Canceled', 'cancelled'],
]);

/** How long a row stays on the board after its latest known time. */
const RETENTION_MINUTES: Record<FlightStatus, number> = {
  departed: 5,
  cancelled: 30,
  gate_closed: 30,
  scheduled: 30,
  boarding: 60,
  delayed: 60,
};

/** Rows have no identifier, and one number can depart twice in a window. */
function getFlightKey({ number, scheduledTime }: FeedFlight): string {
  return `${scheduledTime.getTime() / MINUTE_MS}|${number}`;
}

export function getAirportName({ iata = '', name }: FeedAirport): string {
  return AIRPORT_NAMES.get(iata) ?? name;
}

export function mapFlight(flight: FeedFlight, locationId: string): Departure {
  const status = STATUS_BY_FEED_STATUS.get(flight.status);
  const timing = deriveTiming({
    scheduledAt: flight.scheduledTime,
    // A cancelled row repeats its scheduled time, which would read "On time".
    expectedAt:
      flight.status === 'CanceledUncertain'
        ? undefined
        : (flight.revisedTime ?? undefined),
    isReportedDelayed: status === 'delayed',
    isCancelled: status === 'cancelled',
  });
  return {
    serviceId: createServiceId(locationId, getFlightKey(flight)),
    mode: 'air',
    ...timing,
    destination: getAirportName(flight.airport),
    flightNo: flight.number,
    operator: flight.airline?.name,
    terminal: flight.terminal,
    gate: flight.gate,
    status: status ?? (timing.isDelayed ? 'delayed' : 'scheduled'),
  };
}

export function hasFlightExpired(departure: Departure, now: Date): boolean {
  const retentionMinutes =
    departure.expected === EXPECTED_DELAYED
      ? LOOKBACK_MINUTES
      : RETENTION_MINUTES[departure.status ?? 'scheduled'];
  return (
    getMinutesToArrival(getEffectiveTime(departure), now) < -retentionMinutes
  );
}
