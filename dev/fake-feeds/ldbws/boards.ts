import type { Scenario } from '../fake-feed.types';
import type { RouteCall, Stop } from '../rail-network/network.types';
import {
  findNextTrip,
  getScheduledMinute,
  getTripState,
  MAX_DELAY_MINUTES,
} from '../rail-network/trips';
import { pickSeededItem } from '../seeded-random';
import {
  getExpectedMinute,
  listLaterCallGroups,
  type RailSnapshot,
  renderRow,
  renderRowWithDetails,
  renderStop,
  type StationService,
} from './services';

const MAX_ROW_COUNT = 150;
const MAX_DETAILED_ROW_COUNT = 25;
const MAX_WINDOW_MINUTES = 120;

export interface BoardRequest {
  readonly station: Stop;
  readonly filterStation?: Stop;
  readonly filterType: 'to' | 'from';
  readonly hasDetails: boolean;
  readonly numRows: number;
  readonly timeOffset: number;
  readonly timeWindow: number;
}

function isListed(routeCall: RouteCall, request: BoardRequest): boolean {
  const { route, call } = routeCall;
  const laterCalls = listLaterCallGroups(routeCall).flat();
  if (route.mode !== 'train' || laterCalls.length === 0) return false;
  const filteredCalls =
    request.filterType === 'to'
      ? laterCalls
      : route.calls.slice(0, route.calls.indexOf(call));
  return (
    !request.filterStation ||
    filteredCalls.some(({ stop }) => stop === request.filterStation)
  );
}

/** A late service stays listed until its expected departure. */
function listServices(
  request: BoardRequest,
  { network, scenario, nowMinute }: RailSnapshot
): StationService[] {
  const { station, timeOffset, timeWindow } = request;
  const firstMinute = nowMinute + timeOffset;
  const lastMinute = Math.min(
    firstMinute + Math.min(timeWindow, MAX_WINDOW_MINUTES),
    // Only the greatest offset reaches beyond two hours from now.
    timeOffset === MAX_WINDOW_MINUTES - 1
      ? Infinity
      : nowMinute + MAX_WINDOW_MINUTES
  );
  const services: StationService[] = [];
  for (const routeCall of network.callsByStop.get(station) ?? []) {
    if (!isListed(routeCall, request)) continue;
    const { call } = routeCall;
    let trip = findNextTrip(routeCall, firstMinute - MAX_DELAY_MINUTES);
    while (getScheduledMinute(trip, call) <= lastMinute) {
      services.push({ ...trip, ...getTripState(trip, scenario), call });
      trip = findNextTrip(routeCall, getScheduledMinute(trip, call) + 1);
    }
  }
  return services
    .filter((service) => getExpectedMinute(service) >= firstMinute)
    .sort(
      (first, second) =>
        getScheduledMinute(first, first.call) -
        getScheduledMinute(second, second.call)
    )
    .slice(
      0,
      Math.min(
        request.numRows,
        request.hasDetails ? MAX_DETAILED_ROW_COUNT : MAX_ROW_COUNT
      )
    );
}

/** Returns HTML fragments, as the provider does. */
function listMessages(station: Stop, scenario: Scenario): string[] {
  const name = station.name.replaceAll('&', '&amp;');
  const advice = 'Check the <a href="/disruptions">National Rail website.</a>';
  if (scenario === 'delayed') {
    return [
      `<p>Trains through ${name} may be delayed by up to&nbsp;10 minutes because of a signalling fault.</p><p>Engineers are on site, and disruption is expected until the end of the day. ${advice}</p>`,
    ];
  }
  if (scenario === 'cancelled') {
    return [
      `<p>All lines through ${name} are blocked, and trains are cancelled.</p><p>Tickets are accepted on local buses. ${advice}</p>`,
    ];
  }
  return pickSeededItem(`message:${station.code}`, [
    [],
    [],
    [],
    [
      `<p>The lift to platform&nbsp;2 is out of order at ${name}. Ask a member of staff for step-free access.</p>`,
    ],
    [
      `Engineering work this weekend means that some trains from ${name} run to a revised timetable. ${advice}`,
    ],
  ]);
}

/** The provider omits a list that has no items. */
function omitEmpty<Item>(items: readonly Item[]): readonly Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

export function renderBoard(
  request: BoardRequest,
  snapshot: RailSnapshot
): object {
  const { station, filterStation, filterType } = request;
  const services =
    snapshot.scenario === 'empty' ? [] : listServices(request, snapshot);
  const renderService = request.hasDetails ? renderRowWithDetails : renderRow;
  const renderRows = (isBus: boolean): object[] =>
    services
      .filter(({ condition }) => (condition === 'replacement_bus') === isBus)
      .map((service) => renderService(service, snapshot));
  return {
    ...renderStop(station),
    filterLocationName: filterStation?.name,
    filtercrs: filterStation?.code,
    filterType,
    trainServices: omitEmpty(renderRows(false)),
    busServices: omitEmpty(renderRows(true)),
    nrccMessages: omitEmpty(
      listMessages(station, snapshot.scenario).map((Value) => ({ Value }))
    ),
    platformAvailable: true,
    areServicesAvailable: true,
  };
}
