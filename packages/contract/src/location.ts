import * as z from 'zod';

export const MAX_NEARBY_RADIUS_METRES = 2000;

export const CRS_CODE_PATTERN = /^[A-Z]{3}$/;

export const modeSchema = z.enum(['train', 'bus', 'air']);
export type Mode = z.infer<typeof modeSchema>;

export const bearingSchema = z.enum([
  'N',
  'NE',
  'E',
  'SE',
  'S',
  'SW',
  'W',
  'NW',
]);
export type Bearing = z.infer<typeof bearingSchema>;

export const locationIdSchema = z
  .string()
  .regex(/^(train|bus|air)-[A-Za-z0-9-]{1,58}$/);

export const locationSchema = z.object({
  id: locationIdSchema,
  mode: modeSchema,
  /** CRS, ATCO or IATA code, or `ni-<slug>` for a Northern Ireland station. */
  code: z.string(),
  name: z.string(),
  /** In a passenger's words: "Stop G", "Opposite". */
  indicator: z.string().optional(),
  lat: z.number(),
  lon: z.number(),
  locality: z.string().optional(),
  parentLocality: z.string().optional(),
  /** The direction in which buses leave the stop. */
  bearing: bearingSchema.optional(),
  /** The code printed on a bus stop's sign. */
  shortCode: z.string().optional(),
  aliases: z.array(z.string()).optional(),
  /** Higher values come first among equally relevant search results. */
  rankWeight: z.number().optional(),
});
export type Location = Readonly<z.infer<typeof locationSchema>>;

export const locationListSchema = z.array(locationSchema);

/** Unlike `z.coerce.number()`, rejects an empty parameter instead of reading 0. */
const decimalParameterSchema = z.string().trim().min(1).transform(Number);

export const nearbyQuerySchema = z.object({
  lat: decimalParameterSchema.pipe(z.number().min(-90).max(90)),
  lon: decimalParameterSchema.pipe(z.number().min(-180).max(180)),
  radius: decimalParameterSchema.pipe(
    z.number().min(1).max(MAX_NEARBY_RADIUS_METRES)
  ),
});
export type NearbyQuery = Readonly<z.infer<typeof nearbyQuerySchema>>;

/** `<datasetId>:<sequence>`. */
export const indexVersionSchema = z.string().regex(/^[\w-]{1,64}:\d{1,9}$/);

export const locationChangesQuerySchema = z.object({
  since: indexVersionSchema.optional(),
});

export const locationChangesSchema = z.object({
  version: indexVersionSchema,
  locations: locationListSchema,
  removedIds: z.array(locationIdSchema),
  isSnapshotRequired: z.boolean(),
});
export type LocationChanges = Readonly<z.infer<typeof locationChangesSchema>>;

export function createLocationId(mode: Mode, code: string): string {
  return `${mode}-${code}`;
}

/** Whether Translink serves this station or bus stop. */
export function isTranslinkLocation({
  mode,
  code,
}: Pick<Location, 'mode' | 'code'>): boolean {
  return (
    (mode === 'train' && code.startsWith('ni-')) ||
    (mode === 'bus' && code.startsWith('700'))
  );
}
