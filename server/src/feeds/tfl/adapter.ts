import { ApiError } from '../../api-error';
import type { BoardAdapter } from '../adapter.types';
import { collectDepartures } from '../collect-departures';
import { parseJsonResponse } from '../parse-response';
import { mapPredictions } from './map-predictions';
import { arrivalsSchema } from './schemas';

const PREDICTION_WINDOW_MINUTES = 30;

export interface TflSettings {
  readonly url: string;
  readonly apiKey?: string;
}

function explainStatusError(error: ApiError): ApiError {
  return error.code === 'feed_quota_exceeded'
    ? new ApiError(
        error.code,
        `${error.message}: the rate limit is exceeded or the key is invalid`
      )
    : error;
}

/** London buses, from the TfL Unified API. */
export function createTflAdapter({ url, apiKey }: TflSettings): BoardAdapter {
  return {
    async fetchBoard(query, sendRequest) {
      const result = await sendRequest({
        method: 'GET',
        url: `${url}/StopPoint/${encodeURIComponent(query.location.code)}/Arrivals`,
        headers: apiKey === undefined ? undefined : { app_key: apiKey },
      });
      return result
        .andThen((response) =>
          parseJsonResponse(response, arrivalsSchema).mapErr(explainStatusError)
        )
        .andThen((rows) => collectDepartures(mapPredictions(rows, query)))
        .map((board) => ({
          ...board,
          messages: [],
          windowMinutes: PREDICTION_WINDOW_MINUTES,
        }));
    },
  };
}
