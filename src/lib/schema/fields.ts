import { z } from 'zod';

import { limits } from '../limits';

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(limits.nameLength);
export const optionalNameSchema = z.string().max(limits.nameLength);
export const notesSchema = z.string().max(limits.notesLength);
/** Kept in UTC whatever its offset, since lists are sorted by this text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (text.endsWith('Z') ? text : new Date(text).toISOString()));
export const tempCSchema = z.number().min(limits.tempC.min).max(limits.tempC.max);
export const tankMlSchema = z.number().min(limits.tankMl.min).max(limits.tankMl.max);
export const rollsSchema = z.int().min(limits.rolls.min).max(limits.rolls.max);
export const exposureIndexSchema = z.int().positive();

/** `a` parts of concentrate, and `a2` of a second one if there is one, to `b` parts of water. */
export const dilutionSchema = z.object({
  a: z.number().positive(),
  a2: z.number().positive().optional(),
  b: z.number().nonnegative(),
});
export type Dilution = z.infer<typeof dilutionSchema>;

/** What happens between baths: the seconds allowed for pouring, or waiting for a tap. */
export const betweenBathsSchema = z.literal([0, 10, 20, 30, 'wait']);
export type BetweenBaths = z.infer<typeof betweenBathsSchema>;

/** A value in an earlier format. It is checked only once it has been brought up to date. */
export type Older = Readonly<Record<string, unknown>>;

/** Upgrades each item of what should be a list. Anything else is left for the schema to refuse. */
export function eachOlder(list: unknown, upgrade: (item: Older) => Older): unknown {
  return Array.isArray(list) ? list.map((item) => upgrade(Object(item) as Older)) : list;
}

/** Version 1 had a switch for waiting, and no pour times. */
export function betweenBathsFromV1({ waitBetweenSteps, ...rest }: Older): Older {
  return { ...rest, betweenBaths: waitBetweenSteps ? 'wait' : 0 };
}
