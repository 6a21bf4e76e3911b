import { z } from 'zod';

import { dilutionSchema, idSchema, instantSchema, nameSchema, notesSchema } from './fields';

export const chemicalSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(['developer', 'stop', 'fixer', 'wetting', 'bleach', 'blix', 'stabilizer', 'other']),
  defaultDilution: dilutionSchema,
  notes: notesSchema,
});
export type Chemical = z.infer<typeof chemicalSchema>;

export const batchSchema = z.object({
  id: idSchema,
  chemicalId: idSchema,
  mixedAt: instantSchema,
  volumeMl: z.number().positive(),
  capacityRolls: z.int().positive().nullable(),
  rollsUsed: z.int().nonnegative(),
  /** The latest run whose rolls are in `rollsUsed`. One write sets both, so none counts twice. */
  countedRunId: idSchema.nullable(),
});
export type Batch = z.infer<typeof batchSchema>;
