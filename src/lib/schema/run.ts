import { z } from 'zod';

import { limits } from '../limits';
import { developmentSchema } from './development';
import {
  betweenBathsFromV1,
  betweenBathsSchema,
  eachOlder,
  idSchema,
  nameSchema,
  optionalNameSchema,
  rollsSchema,
  tankMlSchema,
  tempCSchema,
  type Older,
} from './fields';
import { stepFromV1, stepSchema } from './recipe';

/** Milliseconds since 1970, within what `Date` can hold. */
const epochMs = z.number().min(-8.64e15).max(8.64e15);
const stepIndex = z.int().nonnegative();
const seconds = z.int().nonnegative();

/** While `pouring`, what counts down is the pour time before the step. */
const timed = { stepIndex, pouring: z.boolean(), extendedSec: seconds };

const positionSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('running'), ...timed, stepEndsAt: epochMs }),
  z.object({
    state: z.literal('paused'),
    ...timed,
    remainingMs: z.number().positive(),
    pausedAt: epochMs,
  }),
  /** The step is over and the next one starts when the user says so. */
  z.object({ state: z.literal('waiting'), stepIndex, endedAt: epochMs }),
  z.object({ state: z.enum(['finished', 'abandoned']), stepIndex, endedAt: epochMs }),
]);
export type Position = z.infer<typeof positionSchema>;

/** The time added to each step, up to the last that has any. */
const addedSec = z.array(seconds).max(limits.steps);

const jumpSchema = z.object({ at: epochMs, from: positionSchema, addedSec });
export type Jump = z.infer<typeof jumpSchema>;

/** Steps that ended while nobody was looking. The film may still be in the bath of `stepIndex`. */
const missedSchema = z.object({
  stepIndex,
  endedAt: epochMs,
  lastIndex: stepIndex,
  /** A later step has since ended with the app in front, so the user has moved on. */
  carriedOn: z.boolean(),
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
    rolls: rollsSchema,
    batchId: idSchema.nullable(),
    /** Null where it is unknown. */
    development: developmentSchema.nullable(),
    betweenBaths: betweenBathsSchema,
    safelight: z.boolean(),
    touchLocked: z.boolean(),
    startedAt: epochMs,
    /** When the position last changed. A clock that reads earlier has been set back. */
    movedAt: epochMs,
    /** When the clock brought the run to its step; null if the user did. */
    turnedAt: epochMs.nullable(),
    position: positionSchema,
    addedSec,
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

/** All that a batch needs to know of a run. */
export const tallySchema = z.object({
  runId: idSchema,
  batchId: idSchema,
  rolls: rollsSchema,
  finished: z.boolean(),
});
export type Tally = z.infer<typeof tallySchema>;

export function runFromV1(old: Older): Older {
  const position = (from: unknown): Older => ({
    ...Object(from),
    pouring: false,
    pausedAt: old.movedAt,
  });
  // Version 1 knew only of the time added to the step that the run was in.
  function addedAt(from: unknown): unknown[] {
    const { stepIndex: index, extendedSec = 0 } = Object(from) as Older;
    const earlier = Array.isArray(old.stepsSnapshot)
      ? old.stepsSnapshot.slice(0, Number(index))
      : [];
    return [...earlier.map(() => 0), extendedSec];
  }
  return {
    ...betweenBathsFromV1(old),
    stepsSnapshot: eachOlder(old.stepsSnapshot, stepFromV1),
    development: null,
    turnedAt: null,
    position: position(old.position),
    addedSec: addedAt(old.position),
    history: eachOlder(old.history, ({ at, from }) => ({
      at,
      from: position(from),
      addedSec: addedAt(from),
    })),
    missed: old.missed && { ...Object(old.missed), carriedOn: false },
  };
}
