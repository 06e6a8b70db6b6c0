import {
  createLocationId,
  isTranslinkLocation,
  type Location,
} from '@rightaway/contract';

import { listBusTrips } from '../bus-network/bus-routes';
import { listTrips, type Trip } from '../bus-network/trips';
import type { FakeFeed, Scenario } from '../fake-feed.types';
import { getSeededInteger } from '../seeded-random';
import { listTrainRoutes } from './train-routes';

const API_KEY = 'fake-translink-key';
const RAIL_PRODUCT = { class: 0, name: 'NI Railways' };
const BUS_PRODUCT = { class: 5, name: 'Ulsterbus' };

const NOTICES: Partial<Record<Scenario, object[]>> = {
  delayed: [
    {
      priority: 'high',
      infoLinks: [{ subtitle: 'Services are delayed by severe weather.' }],
    },
  ],
  cancelled: [
    {
      priority: 'veryHigh',
      infoLinks: [
        { subtitle: 'Some services are cancelled because of flooding.' },
      ],
    },
  ],
};

function getProduct({ mode }: Location): typeof RAIL_PRODUCT {
  return mode === 'train' ? RAIL_PRODUCT : BUS_PRODUCT;
}

/** A station has an eight-digit planner id, which only a stop search reveals. */
function getStopId({ id, mode, code }: Location): string {
  return mode === 'bus'
    ? code
    : String(10_000_000 + getSeededInteger(id, 9_000_000));
}

function createStop(location: Location): object {
  return {
    id: getStopId(location),
    name: location.name,
    type: 'stop',
    coord: [location.lat, location.lon],
    productClasses: [getProduct(location).class],
  };
}

function createStopEvent(trip: Trip, location: Location): object {
  const { number, destination } = trip.route;
  const product = getProduct(location);
  const platform = String(1 + getSeededInteger(destination, 4));
  return {
    location: {
      id: getStopId(location),
      type: 'platform',
      properties: location.mode === 'train' ? { platform } : {},
    },
    departureTimePlanned: trip.scheduledAt,
    departureTimeEstimated: trip.expectedAt,
    isRealtimeControlled: trip.isCancelled || trip.expectedAt !== undefined,
    realtimeStatus: trip.isCancelled ? ['TRIP_CANCELLED'] : undefined,
    transportation: {
      number,
      product,
      operator: { name: product.name },
      destination: { name: destination },
    },
  };
}

/** The stop search and departure monitor of Translink's EFA journey planner. */
export const fakeEfaFeed: FakeFeed = {
  pathPrefix: '/efa',
  getEnvironment: (baseUrl) => ({
    TRANSLINK_URL: baseUrl,
    TRANSLINK_API_KEY: API_KEY,
  }),
  registerRoutes(server, context) {
    const stations = context.stations.filter(isTranslinkLocation);

    server.addHook('preHandler', async ({ headers }, reply) =>
      headers['x-api-token'] === API_KEY
        ? undefined
        : reply.code(401).send('Please authorize')
    );

    server.get<{ Querystring: { name_sf?: string } }>(
      '/XML_STOPFINDER_REQUEST',
      ({ query: { name_sf: searchText = '' } }) => ({
        locations: stations
          .filter(({ name }) => name.includes(searchText))
          .map(createStop),
      })
    );

    server.get<{ Querystring: { name_dm?: string } }>(
      '/XML_DM_REQUEST',
      async ({ query: { name_dm: stopId = '' } }) => {
        const location =
          stations.find((station) => getStopId(station) === stopId) ??
          (await context.findLocation(createLocationId('bus', stopId)));
        if (location === undefined) {
          return { systemMessages: [{ type: 'error', text: 'stop invalid' }] };
        }
        const trips =
          location.mode === 'train'
            ? listTrips(listTrainRoutes(location), location.id, context)
            : listBusTrips(location, context);
        return {
          locations: [createStop(location)],
          stopEvents: trips.map((trip) => ({
            ...createStopEvent(trip, location),
            infos: NOTICES[context.getScenario()],
          })),
        };
      }
    );
  },
};
