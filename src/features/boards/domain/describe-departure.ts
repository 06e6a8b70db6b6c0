import {
  type Departure,
  EXPECTED_ON_TIME,
  formatUkTime,
  getEffectiveTime,
  getMinutesToArrival,
  type Timing,
} from '@rightaway/contract';

import { joinDetails, joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';

const text = strings.boards;

/** On stale data, a service more than this many minutes past has probably left. */
const MAX_OVERDUE_MINUTES = 2;

export type RowStatus = 'normal' | 'delayed' | 'cancelled' | 'past';

export interface DepartureDescription {
  readonly status: RowStatus;
  /** The scheduled time, or a bus's route. */
  readonly leadingText: string;
  readonly detailText: string;
  /** The platform, the gate, or a bus's minutes. */
  readonly trailingText: string;
  /** The whole row as one sentence. */
  readonly spokenText: string;
}

export interface DepartureContext {
  readonly isStale: boolean;
  /** From the device's clock. */
  readonly minutesToArrival: number;
  readonly previousPlatform?: string;
}

export function getRowStatus(departure: Departure): RowStatus {
  if (departure.isCancelled) return 'cancelled';
  if (departure.status === 'departed') return 'past';
  return departure.isDelayed ? 'delayed' : 'normal';
}

/** Returns undefined when the feed has no estimate. */
export function formatEstimate(
  timing: Timing,
  formatTime: (time: string) => string = text.expectedShort
): string | undefined {
  if (timing.isCancelled) return text.cancelled;
  if (timing.expected === EXPECTED_ON_TIME) return text.onTime;
  if (timing.expectedAt) return formatTime(formatUkTime(timing.expectedAt));
  return timing.isDelayed ? text.delayed : undefined;
}

export function formatFlightStatus({
  status = 'scheduled',
  expectedAt,
  isDelayed,
}: Partial<Pick<Departure, 'status' | 'expectedAt' | 'isDelayed'>>): string {
  const expectedTime = expectedAt && formatUkTime(expectedAt);
  if (status === 'delayed' && expectedTime) return text.delayedTo(expectedTime);
  return joinDetails([
    text.flightStatuses[status],
    isDelayed &&
      status !== 'departed' &&
      expectedTime &&
      text.expectedShort(expectedTime),
  ]);
}

function describeTrain(
  departure: Departure,
  { previousPlatform }: DepartureContext
): DepartureDescription {
  const { scheduled, destination, via, platform, vehicleType } = departure;
  const vehicle = vehicleType && text.vehicleTypes[vehicleType];
  return {
    status: getRowStatus(departure),
    leadingText: scheduled,
    detailText: joinDetails([
      vehicle,
      formatEstimate(departure) ?? text.noEstimate,
      via,
    ]),
    trailingText: platform ?? text.unknownValue,
    spokenText: joinSpokenParts([
      text.spoken.service(scheduled, destination),
      via,
      vehicle,
      formatEstimate(departure, text.expected) ?? text.noEstimate,
      !departure.isCancelled && !vehicle && text.spoken.platform(platform),
      previousPlatform && text.spoken.previousPlatform(previousPlatform),
    ]),
  };
}

function describeBus(
  departure: Departure,
  { isStale, minutesToArrival }: DepartureContext
): DepartureDescription {
  const { route = text.unknownValue, destination } = departure;
  const service = text.spoken.service(text.spoken.route(route), destination);
  // Without an estimate, a delayed bus's timetable says nothing about its arrival.
  if (departure.isCancelled || (departure.isDelayed && !departure.expectedAt)) {
    const statusText = formatEstimate(departure);
    return {
      status: getRowStatus(departure),
      leadingText: route,
      detailText: joinDetails([statusText, departure.scheduled]),
      trailingText: text.unknownValue,
      spokenText: joinSpokenParts([service, departure.scheduled, statusText]),
    };
  }
  const arrivalAt = getEffectiveTime(departure);
  const sourceText = departure.isLive ? text.live : text.timetable;
  const details = [
    isStale ? text.expected(formatUkTime(arrivalAt)) : sourceText,
    departure.isDelayed &&
      text.minutesLate(getMinutesToArrival(arrivalAt, departure.scheduledAt)),
  ];
  const isDue = minutesToArrival <= 0;
  return {
    status: getRowStatus(departure),
    leadingText: route,
    detailText: joinDetails(details),
    trailingText: isDue ? text.due : text.minutes(minutesToArrival),
    spokenText: joinSpokenParts([
      service,
      isDue ? text.due : text.spoken.minutes(minutesToArrival),
      ...details,
    ]),
  };
}

function describeFlight(
  departure: Departure,
  { previousPlatform }: DepartureContext
): DepartureDescription {
  const { scheduled, destination, flightNo, terminal, gate } = departure;
  const statusText = formatFlightStatus(departure);
  return {
    status: getRowStatus(departure),
    leadingText: scheduled,
    detailText: joinDetails([
      flightNo,
      terminal && text.terminalShort(terminal),
      statusText,
    ]),
    trailingText: gate ?? text.unknownValue,
    spokenText: joinSpokenParts([
      text.spoken.service(scheduled, destination),
      flightNo && text.spoken.flight(flightNo),
      statusText,
      terminal && text.terminal(terminal),
      !departure.isCancelled && text.spoken.gate(gate),
      previousPlatform && text.spoken.previousPlatform(previousPlatform),
    ]),
  };
}

const DESCRIBERS = {
  train: describeTrain,
  bus: describeBus,
  air: describeFlight,
};

export function describeDeparture(
  departure: Departure,
  context: DepartureContext
): DepartureDescription {
  const description = DESCRIBERS[departure.mode](departure, context);
  if (!context.isStale) return description;
  const isOverdue = context.minutesToArrival < -MAX_OVERDUE_MINUTES;
  return {
    ...description,
    status: isOverdue ? 'past' : description.status,
    spokenText: joinSpokenParts([description.spokenText, text.outOfDate]),
  };
}
