import { MINUTE_MS } from '@rightaway/contract';

import type { Scenario } from '../fake-feed.types';
import { getSeededInteger } from '../seeded-random';
import type { ScheduledFlight } from './timetable';

/** Each status starts this many minutes before the expected departure. */
const STATUS_THRESHOLDS = [
  [0, 'Departed'],
  [15, 'GateClosed'],
  [40, 'Boarding'],
  [180, 'CheckIn'],
] as const;

/** Minutes before the scheduled departure. */
const DELAY_NOTICE_MINUTES = 120;
const GATE_NOTICE_MINUTES = 75;
const GATE_CHANGE_MINUTES = 45;

export interface FlightState {
  readonly status: string;
  readonly revisedMs: number;
  readonly gate?: string;
}

/** Selects about one flight in `interval` for `event`. */
function hasEvent(
  { seed }: ScheduledFlight,
  event: string,
  interval: number
): boolean {
  return getSeededInteger(`${seed} ${event}`, interval) === 0;
}

function getGate(flight: ScheduledFlight, isChanged: boolean): string {
  // The stride gives consecutive flights different gates.
  const number =
    1 + ((flight.sequence * 7 + Number(isChanged)) % flight.gateCount);
  const pier = number <= 23 ? 'A' : 'B';
  return flight.terminal === '5' ? `${pier}${number}` : String(number);
}

/** Returns what the airport reports about `flight` at `nowMs`. */
export function getFlightState(
  flight: ScheduledFlight,
  scenario: Scenario,
  nowMs: number
): FlightState {
  const { scheduledMs } = flight;
  const isCancelled =
    scenario === 'normal'
      ? hasEvent(flight, 'cancellation', 40)
      : scenario === 'cancelled';
  if (isCancelled) return { status: 'Canceled', revisedMs: scheduledMs };

  const minutesToScheduled = (scheduledMs - nowMs) / MINUTE_MS;
  const isDelayed =
    scenario === 'delayed' ||
    (hasEvent(flight, 'delay', 10) &&
      minutesToScheduled <= DELAY_NOTICE_MINUTES);
  const delayMinutes = isDelayed
    ? 15 + 5 * getSeededInteger(flight.seed, 8)
    : 0;
  const [, progressStatus = 'Expected'] =
    STATUS_THRESHOLDS.find(
      ([minutes]) => minutesToScheduled + delayMinutes <= minutes
    ) ?? [];
  const isWaiting =
    progressStatus === 'Expected' || progressStatus === 'CheckIn';
  const isGateChanged =
    hasEvent(flight, 'gate change', 8) &&
    minutesToScheduled <= GATE_CHANGE_MINUTES;
  return {
    status: isDelayed && isWaiting ? 'Delayed' : progressStatus,
    revisedMs: scheduledMs + delayMinutes * MINUTE_MS,
    gate:
      minutesToScheduled <= GATE_NOTICE_MINUTES
        ? getGate(flight, isGateChanged)
        : undefined,
  };
}
