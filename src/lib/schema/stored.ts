import { z } from 'zod';

import { batchSchema, chemicalSchema } from './chemical';
import { journalEntrySchema } from './journal';
import { photoSchema } from './photo';
import { recipeSchema } from './recipe';
import { runSchema, tallySchema } from './run';
import { settingsSchema, type Settings } from './settings';

/** Raise this, and add a step to `upgrade`, whenever a released schema changes. */
export const SCHEMA_VERSION = 2;

const singles = {
  settings: settingsSchema,
  run: runSchema,
  /** Runs that were closed before their batches could be brought up to date. */
  uncounted: z.object({ tallies: z.array(tallySchema) }),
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

export type CollectionName = keyof typeof collections;
export type Records = { [Name in CollectionName]: z.infer<(typeof collections)[Name]> };
export type Library = { [Name in CollectionName]: readonly Records[Name][] };
export const collectionNames = Object.keys(collections) as CollectionName[];

/** Every kind of value that is stored. */
export type Stored = Singles & Records;
export const schemas: { [Name in keyof Stored]: z.ZodType<Stored[Name]> } = {
  ...singles,
  ...collections,
};

/** Everything the user has made, apart from the picture files. */
export interface UserData {
  readonly settings: Settings;
  readonly library: Library;
}

export const emptyLibrary: Library = {
  recipes: [],
  chemicals: [],
  batches: [],
  journal: [],
  photos: [],
};
