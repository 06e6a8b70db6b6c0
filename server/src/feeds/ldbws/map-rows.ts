import type { Departure, Timing } from '@rightaway/contract';

import { createServiceId } from '../../boards/service-id';
import type { MappedRow } from '../collect-departures';
import { deriveCallTiming, resolveRowTime } from './resolve-times';
import {
  type Row,
  rowSchema,
  type StationBoard,
  type StationCall,
} from './schemas';

const PLATFORM_PLACEHOLDERS = ['TBC', 'BUS'];

const ROW_LISTS = [
  { field: 'trainServices', vehicleType: undefined },
  { field: 'busServices', vehicleType: 'bus' },
  { field: 'ferryServices', vehicleType: 'ferry' },
] as const;

/** Returns the fields that a board row and service details both report. */
export function mapStationCall(
  call: StationCall,
  timing: Timing
): Pick<Departure, 'platform' | 'operator' | 'disruptionReason'> {
  const platform = call.platform?.toUpperCase();
  // A running train carries `cancelReason` when only later calls are cancelled.
  const delayReason = timing.isDelayed ? call.delayReason : undefined;
  return {
    platform: PLATFORM_PLACEHOLDERS.includes(platform ?? '')
      ? undefined
      : platform,
    operator: call.operator,
    disruptionReason: timing.isCancelled ? call.cancelReason : delayReason,
  };
}

function mapDestination(row: Row): Pick<Departure, 'destination' | 'via'> {
  const running = row.destination.filter((end) => !end.assocIsCancelled);
  const ends = running.length > 0 ? running : row.destination;
  const names = new Set(ends.map((end) => end.locationName));
  const via = ends[0]?.via;
  return {
    destination: [...names].join(' & '),
    via: ends.every((end) => end.via === via) ? via : undefined,
  };
}

/** Maps the trains, buses and ferries of one response, each in feed order. */
export function mapRows(
  board: StationBoard,
  context: { readonly locationId: string; readonly windowStartMs: number }
): MappedRow[] {
  const { locationId, windowStartMs } = context;
  return ROW_LISTS.flatMap(({ field, vehicleType }) => {
    let previousScheduledMs = -Infinity;
    return (board[field] ?? []).map((value): MappedRow => {
      const { data: row } = rowSchema.safeParse(value);
      if (!row?.std) return row?.sta ? 'omitted' : 'malformed';

      const times = {
        scheduled: row.std,
        reported: row.etd,
        isCancelled: row.isCancelled,
      };
      const scheduledMs = resolveRowTime(times, {
        windowStartMs,
        previousScheduledMs,
      });
      previousScheduledMs = scheduledMs;
      const timing = deriveCallTiming(times, {
        scheduledMs,
        pendingAtMs: windowStartMs,
      });
      return {
        serviceId: createServiceId(locationId, row.serviceID),
        mode: 'train',
        ...timing,
        ...mapDestination(row),
        ...mapStationCall(row, timing),
        ...(board.platformAvailable === false && { platform: undefined }),
        ...(row.filterLocationCancelled &&
          !timing.isCancelled && {
            disruptionReason: `No longer calls at ${board.filterLocationName ?? 'your chosen station'}`,
          }),
        vehicleType,
      };
    });
  });
}
