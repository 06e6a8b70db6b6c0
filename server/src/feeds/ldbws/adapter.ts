/** National Rail's Live Departure Board Web Service (LDBWS), as JSON. */
import { getEpochMs, MINUTE_MS } from '@rightaway/contract';
import { err } from 'neverthrow';

import { ApiError } from '../../api-error';
import { parseServiceId } from '../../boards/service-id';
import type {
  BoardAdapter,
  FeedBoard,
  FeedRequest,
  TrainServiceAdapter,
} from '../adapter.types';
import { collectDepartures, type MappedRow } from '../collect-departures';
import { parseJsonResponse } from '../parse-response';
import { mapMessages } from './map-messages';
import { mapRows } from './map-rows';
import { mapService } from './map-service';
import { serviceDetailsSchema, stationBoardSchema } from './schemas';

const WINDOW_MINUTES = 120;
const PAGE_ROW_COUNT = 149;
const MAX_PAGE_COUNT = 5;

export interface LdbwsSettings {
  /** Ends before the operation name. */
  readonly url: string;
  readonly apiKey: string;
}

function createRequest(
  { url, apiKey }: LdbwsSettings,
  operation: { readonly name: string; readonly pathParameter: string }
): FeedRequest {
  return {
    method: 'GET',
    url: `${url}/${operation.name}/${encodeURIComponent(operation.pathParameter)}`,
    headers: { 'x-apikey': apiKey },
  };
}

/**
 * Returns the minute of the window in which a full response was cut off. The
 * next page repeats that minute, since it can hold further departures.
 */
function getCutoffMinutes(rows: readonly MappedRow[], nowMs: number): number {
  const departures = rows.filter((row) => typeof row !== 'string');
  const last =
    departures.findLast((row) => !row.vehicleType) ?? departures.at(-1);
  return Math.floor(
    (getEpochMs(last?.scheduledAt ?? nowMs) - nowMs) / MINUTE_MS
  );
}

/**
 * A full response is followed by a request for the rest of the window. If that
 * fails, the board keeps its rows and `windowMinutes` is the period they cover.
 */
export function createLdbwsBoardAdapter(settings: LdbwsSettings): BoardAdapter {
  return {
    async fetchBoard({ location, callingPointCode, now }, sendRequest) {
      let rows: MappedRow[] = [];
      let messages: FeedBoard['messages'] = [];
      let windowMinutes = 0;
      for (
        let pageIndex = 0;
        pageIndex < MAX_PAGE_COUNT && windowMinutes < WINDOW_MINUTES;
        pageIndex += 1
      ) {
        const response = await sendRequest({
          ...createRequest(settings, {
            name: 'GetDepartureBoard',
            pathParameter: location.code,
          }),
          query: {
            numRows: PAGE_ROW_COUNT,
            timeOffset: windowMinutes,
            timeWindow: WINDOW_MINUTES - windowMinutes,
            ...(callingPointCode && { filterCrs: callingPointCode }),
          },
        });
        const page = response.andThen((value) =>
          parseJsonResponse(value, stationBoardSchema)
        );
        if (page.isErr()) {
          if (pageIndex === 0) return err(page.error);
          break;
        }

        const nowMs = getEpochMs(page.value.generatedAt ?? now);
        const pageRows = mapRows(page.value, {
          locationId: location.id,
          windowStartMs: nowMs + windowMinutes * MINUTE_MS,
        });
        rows = rows.concat(pageRows);
        if (pageIndex === 0) messages = mapMessages(page.value);
        windowMinutes =
          pageRows.length < PAGE_ROW_COUNT
            ? WINDOW_MINUTES
            : Math.max(windowMinutes + 1, getCutoffMinutes(pageRows, nowMs));
      }
      return collectDepartures(rows).map((collected) => ({
        ...collected,
        messages,
        windowMinutes: Math.min(windowMinutes, WINDOW_MINUTES),
      }));
    },
  };
}

export function createLdbwsServiceAdapter(
  settings: LdbwsSettings
): TrainServiceAdapter {
  return {
    async fetchService(query, sendRequest) {
      const rowKey = parseServiceId(query.departure.serviceId)?.rowKey;
      if (rowKey === undefined) {
        return err(new ApiError('invalid_request', 'serviceId is malformed'));
      }
      const response = await sendRequest(
        createRequest(settings, {
          name: 'GetServiceDetails',
          pathParameter: rowKey,
        })
      );
      return response
        .andThen((value) => parseJsonResponse(value, serviceDetailsSchema))
        .map((details) => mapService(details, query));
    },
  };
}
