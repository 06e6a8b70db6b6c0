/** The operator's own MOTIS journey planning server, API version 6. */
import { type Location, MAX_JOURNEY_OPTION_COUNT } from '@rightaway/contract';
import { err } from 'neverthrow';

import { ApiError, type ApiResult } from '../../api-error';
import type {
  FeedJourneyQuery,
  FeedRequest,
  FeedResponse,
  JourneyAdapter,
} from '../adapter.types';
import { parseJsonResponse } from '../parse-response';
import { mapItinerary } from './map-itinerary';
import { readStopIds } from './read-stop-ids';
import { planSchema } from './schemas';

/**
 * Every stop this close to a coordinate is an endpoint, without a street map.
 * The timetable puts Heathrow Terminal 5 over 300 m from our coordinates.
 */
const STATION_RADIUS_METRES = 400;

/** Below the feed deadline, so that MOTIS abandons a search that nobody awaits. */
const SEARCH_TIMEOUT_SECONDS = 7;

const UNKNOWN_STOP = { status: 404, text: 'Could not find timetable location' };
const UNKNOWN_DATASET = { status: 404, text: 'unknown feed id' };
const OUTSIDE_TIMETABLE = { status: 400, text: 'outside of loaded timetable' };

export interface MotisSettings {
  readonly url: string;
  /** The dataset's key in the MOTIS configuration. */
  readonly datasetTag?: string;
  /** The path of that dataset's `stops.txt`. */
  readonly stopsFile?: string;
}

function isErrorResponse(
  response: ApiResult<FeedResponse>,
  { status, text }: { readonly status: number; readonly text: string }
): boolean {
  return (
    response.isOk() &&
    response.value.status === status &&
    response.value.body.includes(text)
  );
}

function formatCoordinates({ lat, lon }: Location): string {
  return `${lat},${lon}`;
}

/** A station without a stop id is sent as coordinates. */
function createPlanQuery(
  { from, to, time, timeType }: FeedJourneyQuery,
  [fromStopId, toStopId]: readonly (string | undefined)[]
): FeedRequest['query'] {
  return {
    fromPlace: fromStopId ?? formatCoordinates(from),
    toPlace: toStopId ?? formatCoordinates(to),
    ...(!(fromStopId && toStopId) && { radius: STATION_RADIUS_METRES }),
    time: time.toISOString().replace(/\.\d+Z$/, 'Z'),
    arriveBy: timeType === 'arrive',
    numItineraries: MAX_JOURNEY_OPTION_COUNT,
    // RAIL includes SUBWAY; BUS admits replacement buses.
    transitModes: 'RAIL,TRAM,BUS,COACH',
    // A fast direct walk would suppress the transit results.
    directModes: '',
    detailedLegs: false,
    timeout: SEARCH_TIMEOUT_SECONDS,
  };
}

export async function createMotisAdapter({
  url,
  datasetTag,
  stopsFile,
}: MotisSettings): Promise<JourneyAdapter> {
  if (stopsFile && !datasetTag) {
    throw new Error('JOURNEY_STOPS_FILE requires JOURNEY_DATASET_TAG');
  }
  const stopIdsByCode = stopsFile ? await readStopIds(stopsFile) : undefined;

  return {
    async fetchJourneys(query, sendRequest) {
      const requestPlan = (
        stopIds: readonly (string | undefined)[]
      ): Promise<ApiResult<FeedResponse>> =>
        sendRequest({
          method: 'GET',
          url: `${url}/api/v6/plan`,
          query: createPlanQuery(query, stopIds),
        });

      const stopIds = [query.from, query.to].map(({ code }) => {
        const stopId = stopIdsByCode?.get(code);
        return stopId && `${datasetTag}_${stopId}`;
      });
      let response = await requestPlan(stopIds);
      if (stopIds.some(Boolean) && isErrorResponse(response, UNKNOWN_STOP)) {
        response = await requestPlan([]);
      }
      if (isErrorResponse(response, UNKNOWN_DATASET)) {
        return err(
          new ApiError(
            'feed_bad_response',
            'MOTIS has no dataset with the configured JOURNEY_DATASET_TAG'
          )
        );
      }
      if (isErrorResponse(response, OUTSIDE_TIMETABLE)) {
        return err(
          new ApiError(
            'unsupported_request',
            'time is outside the timetable that MOTIS has loaded'
          )
        );
      }

      return response
        .andThen((value) => parseJsonResponse(value, planSchema))
        .map(({ itineraries }) => {
          const options = itineraries.flatMap(
            (itinerary) => mapItinerary(itinerary, query) ?? []
          );
          // Results ascend in time, so the best arrive-by matches come last.
          return query.timeType === 'arrive'
            ? options.slice(-MAX_JOURNEY_OPTION_COUNT)
            : options.slice(0, MAX_JOURNEY_OPTION_COUNT);
        });
    },
  };
}
