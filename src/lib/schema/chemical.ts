import { z } from 'zod';

import {
  dilutionSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  type Older,
} from './fields';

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
  /** Whether it is poured back and used again. Null until the user has said. */
  reused: z.boolean().nullable(),
  /** The latest runs whose rolls are in `rollsUsed`. One write sets both, so none counts twice. */
  countedRunIds: z.array(idSchema),
});
export type Batch = z.infer<typeof batchSchema>;

export function batchFromV1({ countedRunId, ...old }: Older): Older {
  return { ...old, reused: null, countedRunIds: countedRunId ? [countedRunId] : [] };
}
