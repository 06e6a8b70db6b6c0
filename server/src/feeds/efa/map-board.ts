import { deriveTiming, getMinutesToArrival } from '@rightaway/contract';

import type { ApiResult } from '../../api-error';
import { createServiceId } from '../../boards/service-id';
import type { FeedBoard, FeedBoardQuery } from '../adapter.types';
import {
  BOARD_WINDOW_MINUTES,
  getTruncatedWindowMinutes,
} from '../board-window';
import { createBusDeparture, hasBusLeft } from '../bus-departure';
import { collectDepartures, type MappedRow } from '../collect-departures';
import {
  type EfaDepartureMonitor,
  type EfaStopEvent,
  getProductMode,
} from './schemas';

export const MAX_EVENT_COUNT = 100;

const ATCO_CODE_PATTERN = /^700\d{9}$/;

type Message = FeedBoard['messages'][number];

const SEVERITY_BY_PRIORITY = new Map<unknown, Message['severity']>([
  ['veryHigh', 'major'],
  ['high', 'minor'],
]);

function mapStopEvent(event: EfaStopEvent, query: FeedBoardQuery): MappedRow {
  const { departureTimePlanned: scheduledAt, transportation } = event;
  if (scheduledAt === undefined) {
    return event.arrivalTimePlanned ? 'omitted' : 'malformed';
  }
  // EFA fills its row limit with later departures, even the next day's.
  if (getMinutesToArrival(scheduledAt, query.now) > BOARD_WINDOW_MINUTES) {
    return 'omitted';
  }

  const route = transportation.number;
  const destination = transportation.destination.name;
  const rowKey = [route, destination, scheduledAt.getTime()].join('|');
  const times = {
    scheduledAt,
    expectedAt:
      event.isRealtimeControlled === false
        ? undefined
        : event.departureTimeEstimated,
    isCancelled:
      event.isCancelled || event.realtimeStatus?.includes('TRIP_CANCELLED'),
  };

  if (query.location.mode === 'bus') {
    if (route === undefined) return 'malformed';
    return hasBusLeft(times.expectedAt ?? scheduledAt, query.now)
      ? 'omitted'
      : createBusDeparture({ rowKey, route, destination, ...times }, query);
  }
  const { platform, platformName } = event.location?.properties ?? {};
  return {
    serviceId: createServiceId(query.location.id, rowKey),
    mode: 'train',
    ...deriveTiming(times),
    destination,
    platform: (platformName ?? platform)?.replace(/^platform /i, ''),
    operator: transportation.operator?.name,
  };
}

/** One planner stop can cover trains and buses, and both sides of a road. */
function selectOwnEvents(
  events: readonly EfaStopEvent[],
  { location }: FeedBoardQuery
): EfaStopEvent[] {
  const modeEvents = events.filter(
    ({ transportation }) =>
      getProductMode(transportation.product.class) === location.mode
  );
  const stopEvents = modeEvents.filter(
    (event) => event.location?.id === location.code
  );
  return stopEvents.length > 0
    ? stopEvents
    : modeEvents.filter(
        (event) =>
          location.mode !== 'bus' ||
          !ATCO_CODE_PATTERN.test(event.location?.id ?? '')
      );
}

/** A notice is repeated on each event that it affects. */
function collectMessages(events: readonly EfaStopEvent[]): Message[] {
  const messagesByText = new Map<string, Message>();
  for (const notice of events.flatMap(({ infos }) => infos)) {
    const text = notice.subtitle ?? notice.infoLinks[0]?.subtitle;
    const severity = SEVERITY_BY_PRIORITY.get(notice.priority) ?? 'info';
    if (text !== undefined) messagesByText.set(text, { severity, text });
  }
  return [...messagesByText.values()];
}

export function mapBoard(
  monitor: EfaDepartureMonitor,
  query: FeedBoardQuery
): ApiResult<FeedBoard> {
  const events = monitor.stopEvents ?? [];
  const validEvents = events.filter((event) => event !== 'malformed');
  const ownEvents = new Set(selectOwnEvents(validEvents, query));
  const rows = events.map((event) => {
    if (event === 'malformed') return event;
    return ownEvents.has(event) ? mapStopEvent(event, query) : 'omitted';
  });
  return collectDepartures(rows).map((board) => ({
    ...board,
    messages: collectMessages([...ownEvents]),
    windowMinutes:
      events.length < MAX_EVENT_COUNT
        ? BOARD_WINDOW_MINUTES
        : getTruncatedWindowMinutes(
            validEvents.flatMap((event) => event.departureTimePlanned ?? []),
            query.now
          ),
  }));
}
