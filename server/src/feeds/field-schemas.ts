import { instantSchema } from '@rightaway/contract';
import * as z from 'zod';

/** Bounds the time for which validation blocks the event loop. */
export const MAX_ROW_COUNT = 5000;

/** Replaces each run of whitespace and control characters with one space. */
const singleLineSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());

export const requiredTextSchema = singleLineSchema.min(1);

/** Reads a missing, null or blank value as undefined. */
export const optionalTextSchema = singleLineSchema
  .nullish()
  .transform((text) => text || undefined);

/** Requires a UTC offset, so that the server's time zone has no effect. */
export const requiredDateSchema = instantSchema.transform(
  (instant) => new Date(instant)
);

export const optionalDateSchema = optionalTextSchema.pipe(
  requiredDateSchema.optional()
);

/** A list in which an invalid row becomes `malformed` and the rest stay. */
export function createRowListSchema<Row>(
  rowSchema: z.ZodType<Row>
): z.ZodType<(Row | 'malformed')[]> {
  return z
    .array(z.unknown())
    .max(MAX_ROW_COUNT)
    .transform((rows) =>
      rows.map((row) => rowSchema.safeParse(row).data ?? 'malformed')
    );
}
