import { createLocationId } from '@rightaway/contract';
import XMLBuilder from 'fast-xml-builder';
import { XMLParser } from 'fast-xml-parser';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { listBusTrips } from '../bus-network/bus-routes';
import type { Trip } from '../bus-network/trips';
import type { FakeFeed } from '../fake-feed.types';

const USERNAME = 'fake-siri-user';
const PASSWORD = 'fake-siri-password';

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false });
const xmlParser = new XMLParser({ parseTagValue: false });

const stopCodeSchema = z
  .object({
    Siri: z.object({
      ServiceRequest: z.object({
        StopMonitoringRequest: z.object({ MonitoringRef: z.string() }),
      }),
    }),
  })
  .transform(
    ({ Siri }) => Siri.ServiceRequest.StopMonitoringRequest.MonitoringRef
  )
  .catch('');

function createJourney(trip: Trip): object {
  const aimedTime = trip.scheduledAt.toISOString();
  const expectedTime = trip.expectedAt?.toISOString();
  return {
    FramedVehicleJourneyRef: { DataFrameRef: '-', DatedVehicleJourneyRef: '-' },
    VehicleMode: 'bus',
    PublishedLineName: trip.route.number,
    DirectionName: trip.route.destination,
    MonitoredCall: {
      AimedArrivalTime: aimedTime,
      AimedDepartureTime: aimedTime,
      ExpectedArrivalTime: expectedTime,
      ExpectedDepartureTime: expectedTime,
      DepartureStatus: trip.isCancelled ? 'cancelled' : undefined,
    },
  };
}

function createFailure(errorName: string, errorText: string): object {
  return {
    Status: false,
    ErrorCondition: { [errorName]: { ErrorText: errorText } },
  };
}

/** SIRI Stop Monitoring 1.0, as NextBuses serves it. */
export const fakeSiriFeed: FakeFeed = {
  pathPrefix: '/siri',
  getEnvironment: (baseUrl) => ({
    SIRI_URL: baseUrl,
    SIRI_USERNAME: USERNAME,
    SIRI_PASSWORD: PASSWORD,
  }),
  registerRoutes(server, context) {
    server.addContentTypeParser(
      'application/xml',
      { parseAs: 'string' },
      async (_request: unknown, xml: string): Promise<unknown> =>
        xmlParser.parse(xml)
    );

    server.post('/', async (request, reply) => {
      const timestamp = context.getNow().toISOString();
      const sendDelivery = (status: number, delivery: object): FastifyReply =>
        reply
          .code(status)
          .type('application/xml')
          .send(
            xmlBuilder.build({
              Siri: {
                '@_xmlns': 'http://www.siri.org.uk/',
                '@_version': '1.0',
                ServiceDelivery: { ResponseTimestamp: timestamp, ...delivery },
              },
            })
          );

      const token = request.headers.authorization?.replace('Basic ', '') ?? '';
      const credentials = Buffer.from(token, 'base64').toString();
      if (credentials !== `${USERNAME}:${PASSWORD}`) {
        // NextBuses also repeats the submitted credentials.
        const errorText = `Authorisation failed for ${credentials}`;
        return sendDelivery(
          403,
          createFailure('AccessNotAllowedError', errorText)
        );
      }

      const stopCode = stopCodeSchema.parse(request.body);
      const stop = await context.findLocation(
        createLocationId('bus', stopCode)
      );
      if (stop === undefined) {
        return sendDelivery(400, createFailure('OtherError', 'Unknown stop'));
      }
      return sendDelivery(200, {
        StopMonitoringDelivery: {
          '@_version': '1.0',
          ResponseTimestamp: timestamp,
          MonitoredStopVisit: listBusTrips(stop, context).map((trip) => ({
            RecordedAtTime: timestamp,
            MonitoringRef: stop.code,
            MonitoredVehicleJourney: createJourney(trip),
          })),
        },
      });
    });
  },
};
