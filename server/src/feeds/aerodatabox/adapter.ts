import { ok } from 'neverthrow';

import type { BoardAdapter } from '../adapter.types';
import { collectDepartures } from '../collect-departures';
import { parseJsonResponse } from '../parse-response';
import { LOOKBACK_MINUTES } from './map-flight';
import { mapRows } from './map-rows';
import { airportBoardSchema } from './schemas';

const FLIGHT_WINDOW_MINUTES = 360;
const NO_CONTENT_STATUS = 204;

export interface AerodataboxSettings {
  readonly url: string;
  readonly apiKey: string;
  /** Each of the feed's gateways has its own header name. */
  readonly apiKeyHeader: string;
}

/** Airport departures, from AeroDataBox's FIDS endpoint. */
export function createAerodataboxAdapter({
  url,
  apiKey,
  apiKeyHeader,
}: AerodataboxSettings): BoardAdapter {
  const headers: Record<string, string> = { [apiKeyHeader]: apiKey };
  if (apiKeyHeader.toLowerCase() === 'x-rapidapi-key') {
    headers['X-RapidAPI-Host'] = new URL(url).host;
  }

  return {
    async fetchBoard(query, sendRequest) {
      const result = await sendRequest({
        method: 'GET',
        url: `${url}/flights/airports/iata/${encodeURIComponent(query.location.code)}`,
        // A relative window needs no local time, so clock changes have no effect.
        query: {
          offsetMinutes: -LOOKBACK_MINUTES,
          durationMinutes: LOOKBACK_MINUTES + FLIGHT_WINDOW_MINUTES,
          direction: 'Departure',
          withLeg: false,
          withCancelled: true,
          withCodeshared: true,
          withCargo: false,
          withPrivate: false,
        },
        headers,
      });
      return result
        .andThen((response) =>
          response.status === NO_CONTENT_STATUS
            ? ok([])
            : parseJsonResponse(response, airportBoardSchema)
        )
        .andThen((rows) => collectDepartures(mapRows(rows, query)))
        .map((board) => ({
          ...board,
          messages: [],
          windowMinutes: FLIGHT_WINDOW_MINUTES,
        }));
    },
  };
}
