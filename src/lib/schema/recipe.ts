import { z } from 'zod';

import { limits } from '../limits';
import {
  dilutionSchema,
  eachOlder,
  idSchema,
  instantSchema,
  nameSchema,
  optionalNameSchema,
  tempCSchema,
  type Older,
} from './fields';

const agitationSchema = z.object({
  initialSec: z.int().nonnegative(),
  everySec: z.int().nonnegative(),
  forSec: z.int().nonnegative(),
});
export type Agitation = z.infer<typeof agitationSchema>;

export const stepSchema = z.object({
  id: idSchema,
  kind: z.enum(['developer', 'stop', 'fixer', 'wash', 'other']),
  name: nameSchema,
  durationSec: z.int().min(limits.stepSec.min).max(limits.stepSec.max),
  agitation: agitationSchema.nullable(),
  /** The film stays in the previous step's bath, so nothing is drained or poured before it. */
  staysInBath: z.boolean(),
});
export type Step = z.infer<typeof stepSchema>;

export function stepFromV1(old: Older): Older {
  return { ...old, staysInBath: false };
}

/** How a developer is mixed or used. Stored as codes, so that the lines follow the language. */
const adviceSchema = z.enum([
  'freshStock',
  'fromStock',
  'useOnce',
  'fromConcentrate',
  'notOldR09',
  'workingSolution',
  'preSoak',
  'optionalStabiliser',
  'blixTemperature',
  'reuseAddsTime',
  'holdTemperature',
  'otherKits',
]);

export const recipeSchema = z.object({
  id: idSchema,
  builtIn: z.boolean(),
  film: nameSchema,
  exposureIndex: z.int().positive().nullable(),
  developerName: optionalNameSchema,
  chemicalId: idSchema.nullable(),
  dilution: dilutionSchema,
  stdTempC: tempCSchema,
  compFactor: z.number().min(limits.factor.min).max(limits.factor.max),
  steps: z.array(stepSchema).min(1).max(limits.steps),
  advice: z.array(adviceSchema),
  minConcentrateMlPerRoll: z.number().positive().nullable(),
  sources: z.array(nameSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Recipe = z.infer<typeof recipeSchema>;

export function recipeFromV1(old: Older): Older {
  return { ...old, steps: eachOlder(old.steps, stepFromV1) };
}
