import { z } from 'zod';

import { limits } from '../limits';
import {
  dilutionSchema,
  eachOlder,
  exposureIndexSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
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

const stepSecSchema = z.int().min(limits.stepSec.min).max(limits.stepSec.max);

export const stepSchema = z.object({
  id: idSchema,
  kind: z.enum(['developer', 'stop', 'fixer', 'wash', 'other']),
  name: nameSchema,
  durationSec: stepSecSchema,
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

/** Rows that each start with a temperature, coolest first. */
function byTemperature<Value>(value: z.ZodType<Value>): z.ZodType<[number, Value][]> {
  return z
    .array(z.tuple([tempCSchema, value]))
    .min(1)
    .refine((rows) => rows.every(([tempC], index) => tempC > (rows[index - 1]?.[0] ?? -1)));
}

/** A maker's times by temperature, for a developer that one factor does not fit. */
const tableSchema = z.object({
  maker: nameSchema,
  times: byTemperature(stepSecSchema),
  /** Where it differs from the usual range. */
  trustedC: z.object({ min: tempCSchema, max: tempCSchema }).optional(),
  /** How these steps are agitated from each temperature up. */
  agitation: z
    .object({ stepIds: z.array(idSchema), rows: byTemperature(agitationSchema) })
    .optional(),
});

export const recipeSchema = z.object({
  id: idSchema,
  builtIn: z.boolean(),
  film: nameSchema,
  exposureIndex: exposureIndexSchema.nullable(),
  developerName: optionalNameSchema,
  chemicalId: idSchema.nullable(),
  dilution: dilutionSchema,
  stdTempC: tempCSchema,
  compFactor: z.number().min(limits.factor.min).max(limits.factor.max),
  steps: z.array(stepSchema).min(1).max(limits.steps),
  table: tableSchema.nullable(),
  /** The developer's seconds by exposure index. At the recipe's own, its step's time counts. */
  speeds: z.array(z.tuple([exposureIndexSchema, stepSecSchema])),
  /** Added to the developer's time for each roll that a litre of it has already developed. */
  reusePercent: z.number().min(limits.reusePercent.min).max(limits.reusePercent.max).nullable(),
  notes: notesSchema,
  advice: z.array(adviceSchema),
  minConcentrateMlPerRoll: z.number().positive().nullable(),
  sources: z.array(nameSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Recipe = z.infer<typeof recipeSchema>;

export function recipeFromV1(old: Older): Older {
  const steps = eachOlder(old.steps, stepFromV1);
  return { ...old, steps, table: null, speeds: [], reusePercent: null, notes: '' };
}
