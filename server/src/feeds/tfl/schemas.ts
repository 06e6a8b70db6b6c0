import * as z from 'zod';

import {
  createRowListSchema,
  optionalDateSchema,
  optionalTextSchema,
  requiredDateSchema,
} from '../field-schemas';

/** TfL writes an absent value as the string "null". */
const textSchema = optionalTextSchema.transform((text) =>
  text === 'null' ? undefined : text
);

const predictionSchema = z.object({
  lineName: textSchema.pipe(z.string()),
  destinationName: textSchema,
  /** The direction of the stop, which all of its routes share. */
  towards: textSchema,
  expectedArrival: requiredDateSchema,
  timeToLive: optionalDateSchema,
  vehicleId: textSchema,
  tripId: textSchema,
  modeName: textSchema,
  operationType: z.number().nullish(),
});
export type TflPrediction = z.infer<typeof predictionSchema>;

export const arrivalsSchema = createRowListSchema(predictionSchema);
