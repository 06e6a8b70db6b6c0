import {
  getEpochMs,
  instantSchema,
  MINUTE_MS,
  selectWithinRadius,
} from '@rightaway/contract';
import * as z from 'zod';

import type { FakeFeed } from '../fake-feed.types';
import { getRailNetwork } from '../rail-network/build-network';
import type { RailNetwork, Stop } from '../rail-network/network.types';
import {
  getDelayMinutes,
  renderItinerary,
  STOP_ID_PREFIX,
} from './itineraries';
import { searchJourneys } from './search-journeys';

const MAX_ITINERARY_COUNT = 256;

const planQuerySchema = z.object({
  fromPlace: z.string(),
  toPlace: z.string(),
  time: instantSchema.optional(),
  arriveBy: z.stringbool().default(false),
  numItineraries: z.coerce.number().int().positive().default(5),
  radius: z.coerce.number().default(-1),
});

/** With no street map, coordinates match a station only within `radius`. */
function findStation(
  { stationsByCode }: RailNetwork,
  { place, radius }: { readonly place: string; readonly radius: number }
): Stop | undefined {
  if (place.startsWith(STOP_ID_PREFIX)) {
    return stationsByCode.get(place.slice(STOP_ID_PREFIX.length));
  }
  const [lat = NaN, lon = NaN] = place.split(',').map(Number);
  const stations = [...stationsByCode.values()];
  return selectWithinRadius(stations, { lat, lon, radius })[0];
}

/** MOTIS's plan endpoint. A stop id is `gb_` and a CRS code. */
export const fakeMotisFeed: FakeFeed = {
  pathPrefix: '/motis',
  getEnvironment: (baseUrl) => ({ JOURNEY_URL: baseUrl }),
  registerRoutes(server, { stations, getNow, getScenario }) {
    server.get('/api/v6/plan', async (request, reply) => {
      const { data: query } = planQuerySchema.safeParse(request.query);
      if (!query) return reply.code(400).send({ error: 'invalid parameter' });
      if (query.numItineraries > MAX_ITINERARY_COUNT) {
        return reply.code(422).send({ error: 'numItineraries is too large' });
      }

      const network = getRailNetwork(stations);
      const places = [query.fromPlace, query.toPlace];
      const endpoints = places.map((place) =>
        findStation(network, { place, radius: query.radius })
      );
      const unknownStopId = places.find(
        (place, index) => !endpoints[index] && !place.includes(',')
      );
      if (unknownStopId !== undefined) {
        return reply.code(404).send({
          error: `Could not find timetable location "${unknownStopId}"`,
        });
      }

      const [from, to] = endpoints;
      const scenario = getScenario();
      // MOTIS leaves cancelled trips out of its results.
      if (!from || !to || scenario === 'empty' || scenario === 'cancelled') {
        return { itineraries: [] };
      }
      const minute = Math.floor(getEpochMs(query.time ?? getNow()) / MINUTE_MS);
      return {
        itineraries: searchJourneys(network, {
          from,
          to,
          minute: minute - getDelayMinutes(scenario),
          isArriveBy: query.arriveBy,
          journeyCount: query.numItineraries,
        }).map((journey) => renderItinerary(journey, { network, scenario })),
      };
    });
  },
};
