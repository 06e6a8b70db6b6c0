import { DAY_MS, HOUR_MS, type Location } from '@rightaway/contract';
import { LRUCache } from 'lru-cache';
import { err } from 'neverthrow';
import type * as z from 'zod';

import { ApiError, type ApiResult } from '../../api-error';
import type {
  BoardAdapter,
  FeedBoard,
  FeedRequest,
  SendFeedRequest,
} from '../adapter.types';
import { parseJsonResponse } from '../parse-response';
import { mapBoard, MAX_EVENT_COUNT } from './map-board';
import { isMonitorForLocation, selectPlannerId } from './match-stop';
import {
  departureMonitorSchema,
  type EfaDepartureMonitor,
  stopFinderSchema,
} from './schemas';

const MAX_CACHED_PLANNER_ID_COUNT = 20_000;
const PLANNER_ID_TTL_MS = 7 * DAY_MS;

export interface EfaSettings {
  readonly url: string;
  readonly apiKey: string;
}

interface EfaClient {
  readonly findPlannerId: (
    location: Location
  ) => Promise<ApiResult<string | undefined>>;
  readonly fetchMonitor: (
    stopId: string
  ) => Promise<ApiResult<EfaDepartureMonitor>>;
}

function createClient(
  { url, apiKey }: EfaSettings,
  sendRequest: SendFeedRequest
): EfaClient {
  async function fetchJson<Body>(
    operation: string,
    query: FeedRequest['query'],
    schema: z.ZodType<Body>
  ): Promise<ApiResult<Body>> {
    const result = await sendRequest({
      method: 'GET',
      url: `${url}/${operation}`,
      query: { ...query, coordOutputFormat: 'WGS84[DD.DDDDD]' },
      headers: { 'X-API-TOKEN': apiKey },
    });
    return result.andThen((response) => parseJsonResponse(response, schema));
  }

  return {
    async findPlannerId(location) {
      // A bus stop's name is shared with the stop across the road.
      const searchText =
        location.mode === 'bus' ? location.code : location.name;
      const result = await fetchJson(
        'XML_STOPFINDER_REQUEST',
        { ext_macro: 'sf', type_sf: 'any', name_sf: searchText },
        stopFinderSchema
      );
      return result.map(({ locations }) =>
        selectPlannerId(locations, location)
      );
    },
    fetchMonitor: (stopId) =>
      fetchJson(
        'XML_DM_REQUEST',
        {
          ext_macro: 'dm',
          type_dm: 'any',
          name_dm: stopId,
          limit: MAX_EVENT_COUNT,
        },
        departureMonitorSchema
      ),
  };
}

/**
 * Northern Ireland's buses and trains, from Translink's EFA journey planner.
 * Unverified: no response of its departure monitor has been available.
 */
export function createEfaAdapter(settings: EfaSettings): BoardAdapter {
  const plannerIds = new LRUCache<string, string>({
    max: MAX_CACHED_PLANNER_ID_COUNT,
    ttl: PLANNER_ID_TTL_MS,
  });
  // Repeating a failed lookup at each poll would use up the daily quota.
  const lookupErrors = new LRUCache<string, ApiError>({
    max: MAX_CACHED_PLANNER_ID_COUNT,
    ttl: HOUR_MS,
  });

  return {
    async fetchBoard(query, sendRequest) {
      const { location } = query;
      const cachedError = lookupErrors.get(location.id);
      if (cachedError) return err(cachedError);
      const client = createClient(settings, sendRequest);

      /** Returns undefined when `stopId` does not identify `location`. */
      async function fetchStopBoard(
        stopId: string | undefined
      ): Promise<ApiResult<FeedBoard> | undefined> {
        if (stopId === undefined) return undefined;
        const monitor = await client.fetchMonitor(stopId);
        if (monitor.isErr()) return err(monitor.error);
        return isMonitorForLocation(monitor.value, location)
          ? mapBoard(monitor.value, query)
          : undefined;
      }

      const atcoCode = location.mode === 'bus' ? location.code : undefined;
      const board = await fetchStopBoard(
        plannerIds.get(location.id) ?? atcoCode
      );
      if (board !== undefined) return board;

      const plannerId = await client.findPlannerId(location);
      if (plannerId.isErr()) return err(plannerId.error);
      plannerIds.set(location.id, plannerId.value);
      const plannerBoard = await fetchStopBoard(plannerId.value);
      if (plannerBoard !== undefined) return plannerBoard;
      const error = new ApiError(
        'feed_bad_response',
        `Provider has no stop that matches ${location.id}`
      );
      lookupErrors.set(location.id, error);
      return err(error);
    },
  };
}
