import { z } from 'zod';

import { limits } from '../limits';

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(limits.nameLength);
export const optionalNameSchema = z.string().max(limits.nameLength);
export const notesSchema = z.string().max(limits.notesLength);
export const instantSchema = z.iso.datetime();
export const tempCSchema = z.number().min(limits.tempC.min).max(limits.tempC.max);
export const tankMlSchema = z.number().min(limits.tankMl.min).max(limits.tankMl.max);

/** `a` parts of concentrate to `b` parts of water. */
export const dilutionSchema = z.object({ a: z.number().positive(), b: z.number().nonnegative() });
export type Dilution = z.infer<typeof dilutionSchema>;
