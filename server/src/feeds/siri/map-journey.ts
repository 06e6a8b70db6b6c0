import type { FeedBoardQuery } from '../adapter.types';
import { createBusDeparture, hasBusLeft } from '../bus-departure';
import type { MappedRow } from '../collect-departures';
import type { SiriJourney } from './schemas';

interface CallEvent {
  readonly aimedAt?: Date;
  readonly expectedAt?: Date;
  readonly status?: string;
}

/** An untracked bus can repeat its aimed times as expected times. */
function readCallEvents({
  Monitored: isMonitored,
  MonitoredCall: call,
}: SiriJourney): [arrival: CallEvent, departure: CallEvent] {
  const discardEstimate = (event: CallEvent): CallEvent =>
    isMonitored
      ? event
      : { aimedAt: event.aimedAt ?? event.expectedAt, status: event.status };
  return [
    discardEstimate({
      aimedAt: call.AimedArrivalTime,
      expectedAt: call.ExpectedArrivalTime,
      status: call.ArrivalStatus,
    }),
    discardEstimate({
      aimedAt: call.AimedDepartureTime,
      expectedAt: call.ExpectedDepartureTime,
      status: call.DepartureStatus,
    }),
  ];
}

export function mapJourney(
  journey: SiriJourney,
  query: FeedBoardQuery
): MappedRow {
  const events = readCallEvents(journey);
  const [arrival, departure] = events;
  const displayedEvent =
    events.find(({ expectedAt }) => expectedAt) ??
    events.find(({ aimedAt }) => aimedAt);
  const route = journey.PublishedLineName ?? journey.LineRef;
  const destination =
    journey.MonitoredCall.DestinationDisplay ??
    journey.DestinationName ??
    journey.DirectionName;
  if (!displayedEvent || !route || !destination) return 'malformed';

  const isTerminating =
    (departure.expectedAt ?? departure.aimedAt) === undefined &&
    (journey.DestinationRef === undefined
      ? destination === query.location.name
      : journey.DestinationRef === query.location.code);
  // A bus can wait at the stop, so both of its times must have passed.
  const hasLeft =
    departure.status === 'departed' ||
    events
      .flatMap(({ aimedAt, expectedAt }) => expectedAt ?? aimedAt ?? [])
      .every((time) => hasBusLeft(time, query.now));
  if (isTerminating || hasLeft) return 'omitted';

  // Journey references and item identifiers are not unique on all servers.
  const aimedAt = departure.aimedAt ?? arrival.aimedAt;
  const journeyKey =
    aimedAt?.getTime() ??
    journey.VehicleRef ??
    displayedEvent.expectedAt?.getTime();
  return createBusDeparture(
    {
      rowKey: [route, destination, journeyKey].join('|'),
      route,
      destination,
      scheduledAt: displayedEvent.aimedAt ?? departure.aimedAt,
      expectedAt: displayedEvent.expectedAt,
      isReportedDelayed: displayedEvent.status === 'delayed',
      isCancelled: events.some(({ status }) => status === 'cancelled'),
    },
    query
  );
}
