import { z } from 'zod';

import { idSchema, instantSchema, nameSchema, notesSchema, tempCSchema } from './fields';

export const journalEntrySchema = z.object({
  id: idSchema,
  runId: idSchema.nullable(),
  recipeId: idSchema.nullable(),
  date: instantSchema,
  film: nameSchema,
  actualTempC: tempCSchema,
  batchId: idSchema.nullable(),
  notes: notesSchema,
  rating: z.int().min(1).max(5).nullable(),
});
