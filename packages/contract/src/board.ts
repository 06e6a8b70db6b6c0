import * as z from 'zod';

import { CRS_CODE_PATTERN, locationIdSchema, modeSchema } from './location';
import { clockTimeSchema, instantSchema } from './scalars';

/** The location id plus a stable row key. Opaque to the app. */
export const serviceIdSchema = z.string().min(1).max(256);

export const flightStatusSchema = z.enum([
  'scheduled',
  'boarding',
  'gate_closed',
  'departed',
  'delayed',
  'cancelled',
]);
export type FlightStatus = z.infer<typeof flightStatusSchema>;

export const departureSchema = z.object({
  serviceId: serviceIdSchema,
  mode: modeSchema,
  scheduled: clockTimeSchema,
  scheduledAt: instantSchema,
  /** `HH:mm`, "On time", "Delayed" or "Cancelled". Absent without an estimate. */
  expected: z.string().optional(),
  expectedAt: instantSchema.optional(),
  destination: z.string(),
  /** Includes the word: "via Horsham". */
  via: z.string().optional(),
  platform: z.string().optional(),
  route: z.string().optional(),
  /** As of the board's `fetchedAt`. */
  minutesToArrival: z.int().optional(),
  flightNo: z.string().optional(),
  codeshareFlightNumbers: z.array(z.string()).optional(),
  terminal: z.string().optional(),
  gate: z.string().optional(),
  status: flightStatusSchema.optional(),
  isDelayed: z.boolean(),
  isCancelled: z.boolean(),
  isLive: z.boolean().optional(),
  disruptionReason: z.string().optional(),
  /** Train operator or airline. */
  operator: z.string().optional(),
  /** Set on a train board's rows that are not trains. */
  vehicleType: z.enum(['bus', 'ferry']).optional(),
});
export type Departure = Readonly<z.infer<typeof departureSchema>>;

export const disruptionMessageSchema = z.object({
  locationId: locationIdSchema,
  severity: z.enum(['info', 'minor', 'major']),
  text: z.string(),
  fetchedAt: instantSchema,
});
export type DisruptionMessage = Readonly<
  z.infer<typeof disruptionMessageSchema>
>;

export const boardQuerySchema = z.object({
  locationId: locationIdSchema,
  mode: modeSchema,
  /** CRS code: keeps the trains that call there later. */
  callingPointCode: z.string().regex(CRS_CODE_PATTERN).optional(),
});
export type BoardQuery = Readonly<z.infer<typeof boardQuerySchema>>;

export const boardSchema = z.object({
  locationId: locationIdSchema,
  departures: z.array(departureSchema),
  messages: z.array(disruptionMessageSchema),
  /** When the provider was read. */
  fetchedAt: instantSchema,
  /** The period that `departures` covers. */
  windowMinutes: z.int().positive(),
});
export type Board = Readonly<z.infer<typeof boardSchema>>;
