import { clockTimeSchema, instantSchema } from '@rightaway/contract';
import * as z from 'zod';

import { optionalTextSchema, requiredTextSchema } from '../field-schemas';

/** Far above the provider's cap of 150. It bounds the time spent on a response. */
const MAX_ROW_COUNT = 2000;

/** An unusable optional field counts as absent, so that its row still shows. */
const lenientTextSchema = optionalTextSchema.catch(undefined);
const lenientFlagSchema = z.boolean().optional().catch(undefined);

/** A trailing `*` marks an unreliable time. */
const timeTextSchema = z.string().transform((text) => text.replace(/\*$/, ''));
const scheduledTimeSchema = timeTextSchema.pipe(clockTimeSchema);

/** `HH:mm`, "On time", "Delayed", "Cancelled" or "No report". */
const reportedTimeSchema = timeTextSchema.optional().catch(undefined);

const rowListSchema = z.array(z.unknown()).max(MAX_ROW_COUNT).nullish();

/** Rows are validated one by one with {@link rowSchema}. */
export const stationBoardSchema = z.object({
  crs: z.string(),
  generatedAt: instantSchema.optional(),
  filterLocationName: lenientTextSchema,
  platformAvailable: lenientFlagSchema,
  areServicesAvailable: lenientFlagSchema,
  trainServices: rowListSchema,
  busServices: rowListSchema,
  ferryServices: rowListSchema,
  nrccMessages: z
    .array(z.object({ Value: z.string() }).catch({ Value: '' }))
    .catch([]),
});
export type StationBoard = z.infer<typeof stationBoardSchema>;

/** The fields that describe a service's call at the board's station. */
const stationCallSchema = z.object({
  std: scheduledTimeSchema.nullish(),
  etd: reportedTimeSchema,
  sta: scheduledTimeSchema.optional().catch(undefined),
  platform: lenientTextSchema,
  operator: lenientTextSchema,
  isCancelled: lenientFlagSchema,
  cancelReason: lenientTextSchema,
  delayReason: lenientTextSchema,
});
export type StationCall = z.infer<typeof stationCallSchema>;

export const rowSchema = stationCallSchema.extend({
  serviceID: z.string().min(1),
  destination: z
    .array(
      z.object({
        locationName: requiredTextSchema,
        via: lenientTextSchema,
        assocIsCancelled: lenientFlagSchema,
      })
    )
    .min(1),
  filterLocationCancelled: lenientFlagSchema,
});
export type Row = z.infer<typeof rowSchema>;

const feedCallingPointSchema = z.object({
  locationName: requiredTextSchema,
  crs: z.string().catch(''),
  st: scheduledTimeSchema,
  et: reportedTimeSchema,
  at: reportedTimeSchema,
  isCancelled: lenientFlagSchema,
});
export type FeedCallingPoint = z.infer<typeof feedCallingPointSchema>;

const callingPointGroupsSchema = z
  .array(
    z.object({
      callingPoint: z
        .array(feedCallingPointSchema.optional().catch(undefined))
        .transform((points) => points.filter((point) => point !== undefined)),
      assocIsCancelled: lenientFlagSchema,
    })
  )
  .nullish();

export const serviceDetailsSchema = stationCallSchema
  .extend({
    /** Only on the rows of a board with details. */
    serviceID: z.string().optional(),
    generatedAt: instantSchema.optional(),
    atd: reportedTimeSchema,
    eta: reportedTimeSchema,
    ata: reportedTimeSchema,
    /** 0 means unknown. */
    length: z.int().positive().optional().catch(undefined),
    formation: z
      .object({ coaches: z.array(z.unknown()).min(1) })
      .optional()
      .catch(undefined),
    previousCallingPoints: callingPointGroupsSchema,
    subsequentCallingPoints: callingPointGroupsSchema,
  })
  .refine(({ std, sta }) => std ?? sta);
export type ServiceDetails = z.infer<typeof serviceDetailsSchema>;
