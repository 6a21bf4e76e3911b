import { z } from 'zod';

import { developmentSchema } from './development';
import {
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalNameSchema,
  tempCSchema,
  type Older,
} from './fields';

/** It holds its own copy of each name, and so stays readable when a recipe or batch is gone. */
export const journalEntrySchema = z.object({
  id: idSchema,
  runId: idSchema.nullable(),
  recipeId: idSchema.nullable(),
  date: instantSchema,
  film: nameSchema,
  developerName: optionalNameSchema,
  actualTempC: tempCSchema,
  batch: z.object({ id: idSchema, chemicalName: nameSchema, mixedAt: instantSchema }).nullable(),
  /** Null where it is unknown. */
  development: developmentSchema.nullable(),
  notes: notesSchema,
  rating: z.int().min(1).max(5).nullable(),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export function journalEntryFromV1(old: Older): Older {
  return { ...old, development: null };
}
