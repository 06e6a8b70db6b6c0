import * as z from 'zod';

import {
  createRowListSchema,
  optionalDateSchema,
  optionalTextSchema,
} from '../field-schemas';

/** An xsd:boolean that SIRI defines as true when absent. */
const flagSchema = optionalTextSchema.transform(
  (text) => text !== 'false' && text !== '0'
);

/** SIRI 2.0 repeats a name once per language; the first is used. */
const nameSchema = z
  .preprocess(
    (value): unknown => (Array.isArray(value) ? value[0] : value),
    optionalTextSchema
  )
  .optional();

const journeySchema = z.object({
  LineRef: optionalTextSchema,
  PublishedLineName: nameSchema,
  DirectionName: nameSchema,
  DestinationRef: optionalTextSchema,
  DestinationName: nameSchema,
  VehicleRef: optionalTextSchema,
  Monitored: flagSchema,
  MonitoredCall: z.object({
    DestinationDisplay: nameSchema,
    AimedArrivalTime: optionalDateSchema,
    ExpectedArrivalTime: optionalDateSchema,
    ArrivalStatus: optionalTextSchema,
    AimedDepartureTime: optionalDateSchema,
    ExpectedDepartureTime: optionalDateSchema,
    DepartureStatus: optionalTextSchema,
  }),
});
export type SiriJourney = z.infer<typeof journeySchema>;

const visitSchema = z
  .object({ MonitoredVehicleJourney: journeySchema })
  .transform((visit) => visit.MonitoredVehicleJourney);

const outcomeFields = {
  Status: flagSchema,
  ErrorCondition: z.unknown().optional(),
};

/** The XML parser reads an element without children as an empty string. */
const deliverySchema = z.preprocess(
  (value) => (value === '' ? {} : value),
  z.object({
    ...outcomeFields,
    MonitoredStopVisit: createRowListSchema(visitSchema).default([]),
  })
);

export const siriDocumentSchema = z.object({
  Siri: z.object({
    ServiceDelivery: z.object({
      ...outcomeFields,
      StopMonitoringDelivery: deliverySchema.optional(),
    }),
  }),
});
export type SiriDocument = z.infer<typeof siriDocumentSchema>;
