import { z } from 'zod';

import { dilutionSchema, exposureIndexSchema, idSchema } from './fields';

const seconds = z.int().positive();

/**
 * How a developer's time came about: the recipe's time, then the time after each thing that changed
 * it, in this order. Each is rounded to be shown, and none is worked out from a rounded one.
 */
export const sumSchema = z.object({
  recipe: seconds,
  speed: seconds.optional(),
  override: seconds.optional(),
  reuse: seconds.optional(),
  temperature: seconds.optional(),
});
export type Sum = z.infer<typeof sumSchema>;

/** How run setup had the film developed. The run carries it to the journal. */
export const developmentSchema = z.object({
  exposureIndex: exposureIndexSchema.nullable(),
  dilution: dilutionSchema,
  /** The times that were typed in, uncompensated, by step id. */
  overrides: z.record(idSchema, seconds),
  /** For each developer step, by its id. */
  sums: z.record(idSchema, sumSchema),
});
