import { z } from 'zod';

import { batchSchema, chemicalSchema } from './chemical';
import { journalEntrySchema } from './journal';
import { photoSchema } from './photo';
import { recipeSchema } from './recipe';
import { runSchema } from './run';
import { settingsSchema } from './settings';

/** Raise this, with a tested migration, whenever a released schema changes. */
export const SCHEMA_VERSION = 1;

const singles = {
  settings: settingsSchema,
  run: runSchema,
  /** Present while safelight is on, with the level to go back to where the system forgets it. */
  dimmed: z.object({ ownBrightness: z.number().min(0).max(1).nullable() }),
};

const collections = {
  recipes: recipeSchema,
  chemicals: chemicalSchema,
  batches: batchSchema,
  journal: journalEntrySchema,
  photos: photoSchema,
};

export type SingleName = keyof typeof singles;
export type Singles = { [Name in SingleName]: z.infer<(typeof singles)[Name]> };
export const singleSchemas: { [Name in SingleName]: z.ZodType<Singles[Name]> } = singles;

export type CollectionName = keyof typeof collections;
export type Records = { [Name in CollectionName]: z.infer<(typeof collections)[Name]> };
export type Library = { [Name in CollectionName]: readonly Records[Name][] };
export const recordSchemas: { [Name in CollectionName]: z.ZodType<Records[Name]> } = collections;
export const collectionNames = Object.keys(collections) as CollectionName[];

export const emptyLibrary: Library = {
  recipes: [],
  chemicals: [],
  batches: [],
  journal: [],
  photos: [],
};
