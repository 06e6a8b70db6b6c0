import type { Mode } from '@rightaway/contract';
import * as z from 'zod';

import {
  createRowListSchema,
  optionalDateSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../field-schemas';

/** Classes 0 to 3 are rail; 4 (tram, possibly the Glider) to 7 are buses. */
export function getProductMode(productClass: number): Mode | undefined {
  if (productClass <= 3) return 'train';
  return productClass <= 7 ? 'bus' : undefined;
}

/** An optional list from which invalid items are removed. */
function createLenientListSchema<Item extends object>(
  itemSchema: z.ZodType<Item>
): z.ZodType<Item[]> {
  return createRowListSchema(itemSchema)
    .nullish()
    .transform((items) => (items ?? []).filter((item) => item !== 'malformed'));
}

const locationSchema = z.object({
  id: requiredTextSchema,
  type: optionalTextSchema,
  /** Latitude, longitude. */
  coord: z.tuple([z.number(), z.number()]).nullish(),
  productClasses: z.array(z.number()).nullish(),
  properties: z
    .object({ stopId: optionalTextSchema, stopID: optionalTextSchema })
    .nullish(),
});
export type EfaLocation = z.infer<typeof locationSchema>;

const headlineSchema = z.object({ subtitle: optionalTextSchema });

const noticeSchema = headlineSchema.extend({
  priority: optionalTextSchema,
  infoLinks: createLenientListSchema(headlineSchema),
});

const stopEventSchema = z.object({
  arrivalTimePlanned: optionalDateSchema,
  departureTimePlanned: optionalDateSchema,
  departureTimeEstimated: optionalDateSchema,
  isRealtimeControlled: z.boolean().nullish(),
  isCancelled: z.boolean().nullish(),
  realtimeStatus: z.array(z.string()).nullish(),
  location: z
    .object({
      id: optionalTextSchema,
      properties: z
        .object({
          platform: optionalTextSchema,
          platformName: optionalTextSchema,
        })
        .nullish(),
    })
    .nullish(),
  transportation: z.object({
    number: optionalTextSchema,
    product: z.object({ class: z.int().nonnegative() }),
    operator: z.object({ name: optionalTextSchema }).nullish(),
    destination: z.object({ name: requiredTextSchema }),
  }),
  infos: createLenientListSchema(noticeSchema),
});
export type EfaStopEvent = z.infer<typeof stopEventSchema>;

export const stopFinderSchema = z.object({
  locations: createLenientListSchema(locationSchema),
});

export const departureMonitorSchema = stopFinderSchema.extend({
  systemMessages: createLenientListSchema(z.object({ type: z.string() })),
  stopEvents: createRowListSchema(stopEventSchema).nullish(),
});
export type EfaDepartureMonitor = z.infer<typeof departureMonitorSchema>;
