import { z } from 'zod';

import { limits } from '../limits';
import { developmentSchema, sumSchema } from './development';
import {
  dilutionSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalNameSchema,
  rollsSchema,
  tankMlSchema,
  tempCSchema,
  type Older,
} from './fields';

const asRunSchema = developmentSchema.pick({ exposureIndex: true, overrides: true }).extend({
  /** Null for a run that began in format version 1. */
  dilution: dilutionSchema.nullable(),
  tankMl: tankMlSchema,
  rolls: rollsSchema,
  /** Each step's name, its seconds with extensions and, for a developer, its sum. Lists save room. */
  steps: z.array(z.tuple([nameSchema, z.int().positive(), sumSchema.optional()])).max(limits.steps),
});
export type AsRun = z.infer<typeof asRunSchema>;

const namedBatchSchema = z.object({
  id: idSchema,
  chemicalName: nameSchema,
  mixedAt: instantSchema,
  /** Tells it from others of the same chemical and day, if there are any. */
  number: z.int().positive().optional(),
});

/** It holds its own copy of each name, and so stays readable when a recipe or batch is gone. */
export const journalEntrySchema = z.object({
  id: idSchema,
  runId: idSchema.nullable(),
  recipeId: idSchema.nullable(),
  date: instantSchema,
  film: nameSchema,
  developerName: optionalNameSchema,
  actualTempC: tempCSchema,
  batch: namedBatchSchema.nullable(),
  /** Null where it is unknown. */
  development: asRunSchema.nullable(),
  notes: notesSchema,
  rating: z.int().min(1).max(5).nullable(),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export function journalEntryFromV1(old: Older): Older {
  return { ...old, development: null };
}
