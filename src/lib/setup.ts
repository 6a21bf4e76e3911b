import { isCompensated, trustedRange } from './chemistry/compensation';
import { batchEffect, type BatchEffect } from './chemistry/reuse';
import { otherSpeedSec, stepTime, type Conditions, type StepTime } from './chemistry/stepTime';
import {
  durationText,
  readDuration,
  type DurationProblem,
  type DurationText,
} from './input/duration';
import { readTemperature, type TemperatureProblem } from './input/temperature';
import { readWholeNumber, type Typed, type WholeNumberProblem } from './input/typed';
import { readVolume, type VolumeProblem } from './input/volume';
import { isWithin, limits } from './limits';
import { speedsOf } from './recipes/speeds';
import type { Batch } from './schema/chemical';
import type { JournalEntry } from './schema/journal';
import type { Recipe, Step } from './schema/recipe';
import type { Settings } from './schema/settings';
import type { UserData } from './schema/stored';
import type { RunPlan } from './timer/commands';
import { totalSec } from './timer/describe';

/**
 * Run setup as typed. An untouched field is null or absent and stands for its exact stored value,
 * so that showing 500 ml as 16.9 oz does not turn it into 499.8 ml.
 */
export interface SetupDraft {
  readonly exposureIndex: number | null;
  readonly temperature: string | null;
  readonly volume: string | null;
  /** What an untouched volume stands for. */
  readonly tankMl: number;
  readonly rolls: string;
  readonly batchId: string | null;
  /** The answer given here on whether the batch is reused. It counts even if it cannot be stored. */
  readonly reused: boolean | null;
  /** Times at the standard temperature, by step id. */
  readonly overrides: Readonly<Record<string, DurationText>>;
}

/** The draft at another speed. A developer time typed for the last one would be wrong for this. */
export function atSpeed(
  draft: SetupDraft,
  recipe: Recipe,
  exposureIndex: number | null,
): SetupDraft {
  if (exposureIndex === draft.exposureIndex) return draft;
  const overrides = { ...draft.overrides };
  for (const { id } of recipe.steps.filter(isCompensated)) delete overrides[id];
  return { ...draft, exposureIndex, overrides };
}

/** The speed of an earlier run, if the recipe no longer has a time for it. */
export function lostSpeed(recipe: Recipe, earlier?: JournalEntry): number | null {
  const speed = earlier?.development?.exposureIndex ?? null;
  return speedsOf(recipe).includes(speed) ? null : speed;
}

/** What setup opens with: the remembered choices, or those of an `earlier` run. */
export function firstDraft(recipe: Recipe, settings: Settings, earlier?: JournalEntry): SetupDraft {
  const { exposureIndex, tankMl, rolls = 1, overrides = {} } = earlier?.development ?? {};
  const draft: SetupDraft = {
    exposureIndex: exposureIndex ?? recipe.exposureIndex,
    temperature: null,
    volume: null,
    tankMl: tankMl ?? settings.tankMl,
    rolls: String(rolls),
    batchId: (earlier ? earlier.batch?.id : settings.batchByRecipe[recipe.id]) ?? null,
    reused: null,
    overrides: Object.fromEntries(
      Object.entries(overrides).map(([id, sec]) => [id, durationText(sec)]),
    ),
  };
  return lostSpeed(recipe, earlier) === null ? draft : atSpeed(draft, recipe, recipe.exposureIndex);
}

export interface SetupStep {
  readonly step: Step;
  readonly text: DurationText;
  readonly problem?: DurationProblem;
  readonly overrideSec?: number;
  /** Absent while the step's time or the temperature cannot be read. */
  readonly time?: StepTime;
}

export interface SetupBatch extends BatchEffect {
  readonly batch: Batch;
}

export type Obstacle = 'temperature' | 'volume' | 'rolls' | 'steps' | 'reuse' | 'tooLong';

export interface Setup {
  readonly tempC: Typed<number, TemperatureProblem>;
  readonly unusualTemperature: boolean;
  readonly tankMl: Typed<number, VolumeProblem>;
  readonly rolls: Typed<number, WholeNumberProblem>;
  readonly chosen: SetupBatch | null;
  readonly steps: readonly SetupStep[];
  /** The new, uncompensated times by step id; null if none changed or one is wrong. */
  readonly overrides: Readonly<Record<string, number>> | null;
  /** The run to start, or the first thing that stands in its way. */
  readonly plan: Typed<RunPlan, Obstacle>;
}

function readBatch(
  recipe: Recipe,
  draft: SetupDraft,
  { library }: UserData,
  rolls: number,
): SetupBatch | null {
  const stored = library.batches.find(({ id }) => id === draft.batchId);
  const chemical = library.chemicals.find(({ id }) => id === stored?.chemicalId);
  if (!stored || !chemical) return null;
  const batch = { ...stored, reused: draft.reused ?? stored.reused };
  return { batch, ...batchEffect(recipe, batch, chemical.type, rolls) };
}

function readStep(step: Step, recipe: Recipe, draft: SetupDraft, at?: Conditions): SetupStep {
  const recipeSec = otherSpeedSec(recipe, step, draft.exposureIndex) ?? step.durationSec;
  const typed = draft.overrides[step.id];
  const text = typed ?? durationText(recipeSec);
  const { value, problem } = typed ? readDuration(typed) : { value: recipeSec };
  if (problem) return { step, text, problem };
  const overrideSec = value === recipeSec ? undefined : value;
  return { step, text, overrideSec, time: at && stepTime(recipe, step, { ...at, overrideSec }) };
}

function byStepId<Value>(
  steps: readonly SetupStep[],
  pick: (step: SetupStep) => Value | undefined,
): Record<string, Value> {
  return Object.fromEntries(
    steps.flatMap((each) => {
      const value = pick(each);
      return value === undefined ? [] : [[each.step.id, value]];
    }),
  );
}

export function readSetup(recipe: Recipe, draft: SetupDraft, data: UserData): Setup {
  const { settings } = data;
  const { exposureIndex } = draft;
  const tempC: Setup['tempC'] =
    draft.temperature === null
      ? { value: recipe.stdTempC }
      : readTemperature(draft.temperature, settings.tempScale);
  const tankMl: Setup['tankMl'] =
    draft.volume === null
      ? { value: draft.tankMl }
      : readVolume(draft.volume, settings.volumeUnit, limits.tankMl);
  const rolls = readWholeNumber(draft.rolls, limits.rolls);
  const chosen = readBatch(recipe, draft, data, rolls.value ?? 1);
  const conditions = tempC.problem
    ? undefined
    : { exposureIndex, addedPercent: chosen?.addedPercent ?? 0, tempC: tempC.value };
  const steps = recipe.steps.map((step) => readStep(step, recipe, draft, conditions));
  const overrides = byStepId(steps, ({ overrideSec }) => overrideSec);
  const stepsWrong = steps.some(({ problem }) => problem);

  function plan(): Setup['plan'] {
    if (tempC.problem) return { problem: 'temperature' };
    if (tankMl.problem) return { problem: 'volume' };
    if (rolls.problem) return { problem: 'rolls' };
    if (chosen?.reuseMatters && chosen.batch.reused === null) return { problem: 'reuse' };
    if (stepsWrong) return { problem: 'steps' };
    const stepsSnapshot = steps.flatMap(({ time }) => time?.step ?? []);
    if (totalSec(stepsSnapshot) > limits.runDays * 86_400) return { problem: 'tooLong' };
    const sums = byStepId(steps, ({ time }) => time?.sum);
    return {
      value: {
        recipeId: recipe.id,
        film: recipe.film,
        developerName: recipe.developerName,
        stepsSnapshot,
        actualTempC: tempC.value,
        tankMl: tankMl.value,
        rolls: rolls.value,
        batchId: chosen?.batch.id ?? null,
        development: { exposureIndex, dilution: recipe.dilution, overrides, sums },
        betweenBaths: settings.betweenBaths,
        safelight: settings.safelight,
      },
    };
  }

  return {
    tempC,
    unusualTemperature: !tempC.problem && !isWithin(tempC.value, trustedRange(recipe)),
    tankMl,
    rolls,
    chosen,
    steps,
    overrides: stepsWrong || Object.keys(overrides).length === 0 ? null : overrides,
    plan: plan(),
  };
}
