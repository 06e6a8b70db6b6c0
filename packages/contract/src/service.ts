import * as z from 'zod';

import { departureSchema, flightStatusSchema, serviceIdSchema } from './board';
import { locationSchema, modeSchema } from './location';
import { clockTimeSchema, instantSchema } from './scalars';

export const serviceQuerySchema = z.object({
  serviceId: serviceIdSchema,
  mode: modeSchema,
});
export type ServiceQuery = Readonly<z.infer<typeof serviceQuerySchema>>;

export const callingPointSchema = z.object({
  serviceId: serviceIdSchema,
  name: z.string(),
  code: z.string(),
  scheduled: clockTimeSchema,
  scheduledAt: instantSchema,
  /** As on a departure. The actual time once `passed` is true. */
  expected: z.string().optional(),
  expectedAt: instantSchema.optional(),
  passed: z.boolean(),
  isDelayed: z.boolean(),
  isCancelled: z.boolean(),
});
export type CallingPoint = Readonly<z.infer<typeof callingPointSchema>>;

const serviceFields = {
  serviceId: serviceIdSchema,
  fetchedAt: instantSchema,
  /** The location whose board lists this service. */
  location: locationSchema,
  departure: departureSchema,
};

export const trainServiceSchema = z.object({
  mode: z.literal('train'),
  ...serviceFields,
  /** Origin to terminus. Empty where the feed has no calling points. */
  callingPoints: z.array(callingPointSchema),
  /** The index of `location` in `callingPoints`; a code can occur twice. */
  boardingIndex: z.int().nonnegative().optional(),
  /** Further portions of a dividing train, each from the dividing station. */
  portions: z.array(z.object({ callingPoints: z.array(callingPointSchema) })),
  trainPosition: z
    .object({
      callingPointIndex: z.int().nonnegative(),
      hasDeparted: z.boolean(),
    })
    .optional(),
  operator: z.string().optional(),
  coachCount: z.int().positive().optional(),
  platform: z.string().optional(),
  disruptionReason: z.string().optional(),
});
export type TrainService = Readonly<z.infer<typeof trainServiceSchema>>;

export const busServiceSchema = z.object({
  mode: z.literal('bus'),
  ...serviceFields,
  route: z.string(),
  arrivals: z.array(departureSchema),
});
export type BusService = Readonly<z.infer<typeof busServiceSchema>>;

export const flightStatusChangeSchema = z.object({
  recordedAt: instantSchema,
  status: flightStatusSchema,
  expectedAt: instantSchema.optional(),
  terminal: z.string().optional(),
  gate: z.string().optional(),
});
export type FlightStatusChange = Readonly<
  z.infer<typeof flightStatusChangeSchema>
>;

export const flightServiceSchema = z.object({
  mode: z.literal('air'),
  ...serviceFields,
  airline: z.string().optional(),
  /** Oldest first. */
  statusHistory: z.array(flightStatusChangeSchema),
});
export type FlightService = Readonly<z.infer<typeof flightServiceSchema>>;

export const serviceSchema = z.discriminatedUnion('mode', [
  trainServiceSchema,
  busServiceSchema,
  flightServiceSchema,
]);
export type Service = TrainService | BusService | FlightService;
