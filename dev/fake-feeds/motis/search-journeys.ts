import type {
  Call,
  RailNetwork,
  RouteCall,
  Stop,
  Trip,
} from '../rail-network/network.types';
import { findNextTrip, getScheduledMinute } from '../rail-network/trips';

const CHANGE_MINUTES = 5;

/** The time that a leg must save to be worth taking. */
const LEG_PENALTY_MINUTES = { train: 20, tube: 5, walk: 0 };

export interface TripLeg extends Trip {
  readonly from: Call;
  readonly to: Call;
}

export interface Journey {
  readonly legs: readonly TripLeg[];
  readonly departureMinute: number;
  readonly arrivalMinute: number;
}

export interface JourneySearch {
  readonly from: Stop;
  readonly to: Stop;
  /** The epoch minute of the earliest departure, or of the latest arrival. */
  readonly minute: number;
  readonly isArriveBy: boolean;
}

/** The best known way to a stop. `legs` are in search order. */
interface Label {
  readonly minute: number;
  readonly cost: number;
  readonly legs: readonly TripLeg[];
}

/** Returns the nearest trip in search direction that connects with `label`. */
function findConnection(
  routeCall: RouteCall,
  { label, isArriveBy }: { readonly label: Label; readonly isArriveBy: boolean }
): Trip {
  const { mode, headwayMinutes } = routeCall.route;
  const isChange = mode !== 'walk' && mode === label.legs.at(-1)?.route.mode;
  const changeMinutes = isChange ? CHANGE_MINUTES : 0;
  return findNextTrip(
    routeCall,
    isArriveBy
      ? label.minute - changeMinutes - headwayMinutes + 1
      : label.minute + changeMinutes
  );
}

/** A label-correcting search. Arrive-by runs it backwards from `to`. */
function findJourney(
  network: RailNetwork,
  { from, to, minute, isArriveBy }: JourneySearch
): Journey | undefined {
  const [source, target] = isArriveBy ? [to, from] : [from, to];
  const labels = new Map<Stop, Label>([
    [source, { minute, cost: 0, legs: [] }],
  ]);
  const getCost = (stop: Stop): number => labels.get(stop)?.cost ?? Infinity;
  const queue = new Map(labels);

  for (const [stop, label] of queue) {
    queue.delete(stop);
    for (const { route, call } of network.callsByStop.get(stop) ?? []) {
      const trip = findConnection({ route, call }, { label, isArriveBy });
      const callIndex = route.calls.indexOf(call);
      const reachableCalls = isArriveBy
        ? route.calls.slice(0, callIndex)
        : route.calls.slice(callIndex + 1);
      for (const reached of reachableCalls) {
        const reachedMinute = getScheduledMinute(trip, reached);
        const cost =
          label.cost +
          Math.abs(reachedMinute - label.minute) +
          LEG_PENALTY_MINUTES[route.mode];
        if (cost >= Math.min(getCost(reached.stop), getCost(target))) continue;
        const leg = isArriveBy
          ? { ...trip, from: reached, to: call }
          : { ...trip, from: call, to: reached };
        const next = {
          minute: reachedMinute,
          cost,
          legs: [...label.legs, leg],
        };
        labels.set(reached.stop, next);
        queue.set(reached.stop, next);
      }
    }
  }

  const foundLegs = labels.get(target)?.legs ?? [];
  const legs = isArriveBy ? foundLegs.toReversed() : foundLegs;
  const [first, last] = [legs[0], legs.at(-1)];
  if (!first || !last) return undefined;
  return {
    legs,
    departureMinute: getScheduledMinute(first, first.from),
    arrivalMinute: getScheduledMinute(last, last.to),
  };
}

/** Returns `journeyCount` successive journeys in time order, or none. */
export function searchJourneys(
  network: RailNetwork,
  search: JourneySearch & { readonly journeyCount: number }
): Journey[] {
  const { isArriveBy, journeyCount } = search;
  const journeys: Journey[] = [];
  const farEnd = isArriveBy ? 'departureMinute' : 'arrivalMinute';
  let { minute } = search;
  while (journeys.length < journeyCount) {
    const found = findJourney(network, { ...search, minute });
    if (!found) break;
    // The opposite search from the far end removes needless waiting.
    const opposite = findJourney(network, {
      ...search,
      minute: found[farEnd],
      isArriveBy: !isArriveBy,
    });
    const journey =
      opposite &&
      opposite.departureMinute >= found.departureMinute &&
      opposite.arrivalMinute <= found.arrivalMinute
        ? opposite
        : found;
    if (journeys.at(-1)?.[farEnd] === journey[farEnd]) journeys.pop();
    journeys.push(journey);
    minute = isArriveBy
      ? journey.arrivalMinute - 1
      : journey.departureMinute + 1;
  }
  return isArriveBy ? journeys.reverse() : journeys;
}
