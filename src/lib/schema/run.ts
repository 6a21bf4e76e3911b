import { z } from 'zod';

import { limits } from '../limits';
import { idSchema, nameSchema, optionalNameSchema, tankMlSchema, tempCSchema } from './fields';
import { stepSchema } from './recipe';

/** Milliseconds since 1970, within what `Date` can hold. */
const epochMs = z.number().min(-8.64e15).max(8.64e15);
const stepIndex = z.int().nonnegative();
const extendedSec = z.int().nonnegative();

const positionSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('running'), stepIndex, extendedSec, stepEndsAt: epochMs }),
  z.object({
    state: z.literal('paused'),
    stepIndex,
    extendedSec,
    remainingMs: z.number().positive(),
  }),
  /** The step is over and the next one starts when the user says so. */
  z.object({ state: z.literal('waiting'), stepIndex, endedAt: epochMs }),
  z.object({ state: z.enum(['finished', 'abandoned']), stepIndex, endedAt: epochMs }),
]);
export type Position = z.infer<typeof positionSchema>;

const jumpSchema = z.object({ at: epochMs, from: positionSchema });
export type Jump = z.infer<typeof jumpSchema>;

/** Steps that ended while nobody was looking. `stepIndex` was running when the app left. */
const missedSchema = z.object({
  stepIndex,
  endedAt: epochMs,
  lastIndex: stepIndex,
  /** False until the app is next in front; until then, further steps join the same notice. */
  shown: z.boolean(),
});
export type Missed = z.infer<typeof missedSchema>;

function highestStepNeeded(position: Position): number {
  return position.stepIndex + (position.state === 'waiting' ? 1 : 0);
}

export const runSchema = z
  .object({
    id: idSchema,
    recipeId: idSchema,
    film: nameSchema,
    developerName: optionalNameSchema,
    /** Already compensated, so a step may be longer than a recipe allows. */
    stepsSnapshot: z.array(stepSchema.extend({ durationSec: z.int().min(1) })).max(limits.steps),
    actualTempC: tempCSchema,
    tankMl: tankMlSchema,
    rolls: z.int().min(limits.rolls.min).max(limits.rolls.max),
    batchId: idSchema.nullable(),
    waitBetweenSteps: z.boolean(),
    safelight: z.boolean(),
    touchLocked: z.boolean(),
    startedAt: epochMs,
    /** When the position last changed. A clock that reads earlier has been set back. */
    movedAt: epochMs,
    position: positionSchema,
    history: z.array(jumpSchema),
    missed: missedSchema.nullable(),
  })
  .refine(({ stepsSnapshot, position, history, missed }) =>
    [
      ...[position, ...history.map((jump) => jump.from)].map(highestStepNeeded),
      missed?.stepIndex ?? 0,
      missed?.lastIndex ?? 0,
    ].every((index) => index < stepsSnapshot.length),
  );
export type Run = z.infer<typeof runSchema>;
