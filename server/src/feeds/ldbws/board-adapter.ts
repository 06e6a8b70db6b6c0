import {
  getEpochMs,
  getMinutesToArrival,
  MINUTE_MS,
} from '@rightaway/contract';
import { err } from 'neverthrow';

import type { BoardAdapter, FeedBoard, FeedResponse } from '../adapter.types';
import { BOARD_WINDOW_MINUTES } from '../board-window';
import { collectDepartures, type MappedRow } from '../collect-departures';
import { parseJsonResponse } from '../parse-response';
import { createRequest, type LdbwsSettings } from './create-request';
import { mapMessages } from './map-messages';
import { mapRows } from './map-rows';
import { stationBoardSchema } from './schemas';

const MIN_WINDOW_MINUTES = 30;
const PAGE_ROW_COUNT = 149;
const MAX_REQUEST_COUNT = 5;

/** One faulty train makes the provider fail every window that contains it. */
function isWindowFailure({ status, body }: FeedResponse): boolean {
  return status === 500 && body.includes('currently unavailable');
}

/**
 * Returns the offset at which to continue a full response. The pages overlap:
 * the last minute can hold more departures, and the provider's clock advances.
 */
function getCutoffMinutes(rows: readonly MappedRow[], nowMs: number): number {
  const departures = rows.filter((row) => typeof row !== 'string');
  const last =
    departures.findLast((row) => !row.vehicleType) ?? departures.at(-1);
  return getMinutesToArrival(last?.scheduledAt ?? nowMs, nowMs) - 1;
}

/**
 * A full response is followed by a request for the rest of the window. Where
 * only the start of the window is available, `windowMinutes` is its length.
 */
export function createLdbwsBoardAdapter(settings: LdbwsSettings): BoardAdapter {
  return {
    async fetchBoard({ location, callingPointCode, now }, sendRequest) {
      const rows: MappedRow[] = [];
      let messages: FeedBoard['messages'] | undefined;
      let coveredMinutes = 0;
      let endMinutes = BOARD_WINDOW_MINUTES;
      for (
        let requestCount = 0;
        requestCount < MAX_REQUEST_COUNT && coveredMinutes < endMinutes;
        requestCount += 1
      ) {
        const timeWindow = endMinutes - coveredMinutes;
        const response = await sendRequest(
          createRequest(settings, {
            name: 'GetDepartureBoard',
            pathParameter: location.code,
            query: {
              numRows: PAGE_ROW_COUNT,
              timeOffset: coveredMinutes,
              timeWindow,
              ...(callingPointCode && {
                filterCrs: callingPointCode,
                filterType: 'to',
              }),
            },
          })
        );
        if (
          timeWindow > MIN_WINDOW_MINUTES &&
          response.map(isWindowFailure).unwrapOr(false)
        ) {
          endMinutes -= Math.floor(timeWindow / 2);
          continue;
        }
        const page = response.andThen((value) =>
          parseJsonResponse(value, stationBoardSchema)
        );
        if (page.isErr()) {
          if (coveredMinutes === 0) return err(page.error);
          break;
        }

        const nowMs = getEpochMs(page.value.generatedAt ?? now);
        const pageRows = mapRows(page.value, {
          locationId: location.id,
          windowStartMs: nowMs + coveredMinutes * MINUTE_MS,
        });
        rows.push(...pageRows);
        messages ??= mapMessages(page.value);
        coveredMinutes =
          pageRows.length < PAGE_ROW_COUNT
            ? endMinutes
            : Math.max(coveredMinutes + 1, getCutoffMinutes(pageRows, nowMs));
      }
      return collectDepartures(rows).map((collected) => ({
        ...collected,
        messages: messages ?? [],
        windowMinutes: Math.min(coveredMinutes, endMinutes),
      }));
    },
  };
}
