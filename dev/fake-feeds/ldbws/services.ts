import { formatUkTime, MINUTE_MS } from '@rightaway/contract';

import type { Scenario } from '../fake-feed.types';
import type {
  Call,
  RailNetwork,
  RouteCall,
  Stop,
  Trip,
} from '../rail-network/network.types';
import {
  findNextTrip,
  getPlannedPlatform,
  getScheduledMinute,
  getTripState,
  type TripState,
} from '../rail-network/trips';

/** A service id holds the trip's start minute modulo this period. */
const SERVICE_ID_PERIOD_MINUTES = 10_000;
const SERVICE_ID_EXPIRY_MINUTES = 2;
const PLATFORM_CHANGE_NOTICE_MINUTES = 10;

export interface RailSnapshot {
  readonly network: RailNetwork;
  readonly scenario: Scenario;
  readonly nowMinute: number;
}

/** A trip as seen from the station of `call`. */
export interface StationService extends Trip, TripState {
  readonly call: Call;
}

export function getExpectedMinute(service: StationService): number {
  return getScheduledMinute(service, service.call) + service.delayMinutes;
}

function formatServiceId({ route, startMinute, call }: StationService): string {
  const tripNumber =
    route.index * SERVICE_ID_PERIOD_MINUTES +
    (startMinute % SERVICE_ID_PERIOD_MINUTES);
  return String(tripNumber).padStart(8, '0') + call.stop.code.padEnd(8, '_');
}

/** Returns undefined for an unknown id, and shortly after the departure. */
export function findService(
  serviceId: string,
  { network, scenario, nowMinute }: RailSnapshot
): StationService | undefined {
  const [, routeIndex, minuteRemainder, code] =
    /^(\d{4})(\d{4})([A-Z]{3})_{5}$/.exec(serviceId) ?? [];
  const route = network.routes[Number(routeIndex)];
  const call = route?.calls.find(({ stop }) => stop.code === code);
  if (!route || !call) return undefined;

  const periodCount = Math.round(
    (nowMinute - Number(minuteRemainder)) / SERVICE_ID_PERIOD_MINUTES
  );
  const startMinute =
    periodCount * SERVICE_ID_PERIOD_MINUTES + Number(minuteRemainder);
  const trip = findNextTrip({ route, call }, startMinute + call.offsetMinutes);
  const service = { ...trip, ...getTripState(trip, scenario), call };
  return trip.startMinute === startMinute &&
    nowMinute <= getExpectedMinute(service) + SERVICE_ID_EXPIRY_MINUTES
    ? service
    : undefined;
}

export function renderStop({ name, code }: Stop): object {
  return { locationName: name, crs: code };
}

function formatScheduledTime(service: StationService): string {
  return formatUkTime(getScheduledMinute(service, service.call) * MINUTE_MS);
}

function getReport(
  service: StationService,
  nowMinute: number
): { readonly estimate?: string; readonly actual?: string } {
  const { condition, delayMinutes } = service;
  const expectedMinute = getExpectedMinute(service);
  const time =
    delayMinutes > 0 ? formatUkTime(expectedMinute * MINUTE_MS) : 'On time';
  if (condition === 'cancelled') return { estimate: 'Cancelled' };
  if (expectedMinute < nowMinute) {
    return { actual: condition === 'replacement_bus' ? 'No report' : time };
  }
  return { estimate: condition === 'late_without_estimate' ? 'Delayed' : time };
}

function getPlatform(
  service: StationService,
  { network, nowMinute }: RailSnapshot
): string | undefined {
  if (service.condition === 'replacement_bus') return 'BUS';
  if (['platform_unknown', 'cancelled'].includes(service.condition)) {
    return undefined;
  }
  const platform = getPlannedPlatform(network, service);
  const hasChanged =
    service.condition === 'platform_changed' &&
    getExpectedMinute(service) - nowMinute <= PLATFORM_CHANGE_NOTICE_MINUTES;
  const adjacentPlatform = platform % 2 === 0 ? platform - 1 : platform + 1;
  return String(hasChanged ? adjacentPlatform : platform);
}

/** Returns the through portion's later calls, then those of a portion ahead. */
export function listLaterCallGroups({
  route,
  call,
}: RouteCall): (readonly Call[])[] {
  const isLater = (other: Call): boolean =>
    other.offsetMinutes > call.offsetMinutes;
  return [route.calls.filter(isLater), route.portionCalls].filter(
    (calls) => calls.length > 0 && calls.every(isLater)
  );
}

/** The fields that a board row and service details share. */
function renderStationCall(
  service: StationService,
  snapshot: RailSnapshot
): object {
  const { route, condition, delayMinutes, cause } = service;
  const { estimate, actual } = getReport(service, snapshot.nowMinute);
  const isBus = condition === 'replacement_bus';
  return {
    std: formatScheduledTime(service),
    etd: estimate,
    atd: actual,
    platform: getPlatform(service, snapshot),
    operator: route.operator.name,
    operatorCode: route.operator.code,
    serviceType: isBus ? 'bus' : 'train',
    length: isBus ? 0 : route.operator.coachCount,
    isCancelled: condition === 'cancelled',
    ...(condition === 'cancelled' && {
      cancelReason: `This service has been cancelled because of ${cause}`,
    }),
    ...(delayMinutes > 0 && {
      delayReason: `This service has been delayed by ${cause}`,
    }),
  };
}

export function renderRow(
  service: StationService,
  snapshot: RailSnapshot
): object {
  return {
    serviceID: formatServiceId(service),
    origin: service.route.calls.slice(0, 1).map(({ stop }) => renderStop(stop)),
    destination: listLaterCallGroups(service)
      .flatMap((calls) => calls.slice(-1))
      .map(({ stop }) => renderStop(stop)),
    ...renderStationCall(service, snapshot),
  };
}

function renderCallGroups(
  groups: readonly (readonly Call[])[],
  {
    service,
    nowMinute,
  }: { readonly service: StationService; readonly nowMinute: number }
): object[] {
  return groups.map((calls) => ({
    callingPoint: calls.map((call) => {
      const report = getReport({ ...service, call }, nowMinute);
      return {
        ...renderStop(call.stop),
        st: formatScheduledTime({ ...service, call }),
        et: report.estimate,
        at: report.actual,
        isCancelled: service.condition === 'cancelled',
      };
    }),
  }));
}

export function renderRowWithDetails(
  service: StationService,
  snapshot: RailSnapshot
): object {
  return {
    ...renderRow(service, snapshot),
    subsequentCallingPoints: renderCallGroups(listLaterCallGroups(service), {
      ...snapshot,
      service,
    }),
  };
}

export function renderServiceDetails(
  service: StationService,
  snapshot: RailSnapshot
): object {
  const { calls } = service.route;
  const previousCalls = calls.slice(0, calls.indexOf(service.call));
  const context = { ...snapshot, service };
  return {
    ...renderStop(service.call.stop),
    ...renderStationCall(service, snapshot),
    ...(previousCalls.length > 0 && {
      previousCallingPoints: renderCallGroups([previousCalls], context),
    }),
    subsequentCallingPoints: renderCallGroups(
      listLaterCallGroups(service),
      context
    ),
  };
}
