import * as z from 'zod';

import {
  createRowListSchema,
  optionalTextSchema,
  requiredDateSchema,
  requiredTextSchema,
} from '../field-schemas';

/** The feed writes `2026-08-24 11:30Z`: a space for the `T`, and no seconds. */
const timeSchema = z
  .object({ utc: z.string() })
  .transform(({ utc }) =>
    utc.replace(' ', 'T').replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
  )
  .pipe(requiredDateSchema);

const airportSchema = z.object({
  iata: optionalTextSchema,
  name: requiredTextSchema,
});
export type FeedAirport = z.infer<typeof airportSchema>;

const movementSchema = z.object({
  scheduledTime: timeSchema,
  revisedTime: timeSchema.nullish(),
  terminal: optionalTextSchema,
  gate: optionalTextSchema,
});

const flightFields = {
  number: requiredTextSchema,
  status: optionalTextSchema,
  codeshareStatus: optionalTextSchema,
  isCargo: z.boolean().nullish(),
  airline: z.object({ name: optionalTextSchema }).nullish(),
};

/** Flattens both row layouts. In the result, `airport` is the destination. */
const flightSchema = z.union([
  z
    .object({
      ...flightFields,
      movement: movementSchema.extend({ airport: airportSchema }),
    })
    .transform(({ movement, ...flight }) => ({ ...flight, ...movement })),
  z
    .object({
      ...flightFields,
      departure: movementSchema,
      arrival: z.object({ airport: airportSchema }),
    })
    .transform(({ departure, arrival, ...flight }) => ({
      ...flight,
      ...departure,
      ...arrival,
    })),
]);
export type FeedFlight = z.infer<typeof flightSchema>;

/** `departures` is optional, but an object with other keys is not a board. */
export const airportBoardSchema = z.union([
  z
    .object({ departures: createRowListSchema(flightSchema).nullable() })
    .transform(({ departures }) => departures ?? []),
  z.strictObject({ arrivals: z.unknown().optional() }).transform(() => []),
]);
