import { compensate, usualRange } from './chemistry/compensation';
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
import type { Recipe, Step } from './schema/recipe';
import type { Settings } from './schema/settings';
import type { RunPlan } from './timer/commands';
import { totalSec } from './timer/describe';

/**
 * Run setup as typed. An untouched field is null or absent and stands for its exact stored value,
 * so that showing 500 ml as 16.9 oz does not turn it into 499.8 ml.
 */
export interface SetupDraft {
  readonly temperature: string | null;
  readonly volume: string | null;
  readonly rolls: string;
  readonly batchId: string | null;
  /** Times at the standard temperature, by step id. */
  readonly overrides: Readonly<Record<string, DurationText>>;
}

export const emptyDraft: SetupDraft = {
  temperature: null,
  volume: null,
  rolls: '1',
  batchId: null,
  overrides: {},
};

export interface SetupStep {
  readonly step: Step;
  readonly text: DurationText;
  readonly standardSec: Typed<number, DurationProblem>;
  readonly adjustedSec: number | null;
}

export interface Setup {
  readonly tempC: Typed<number, TemperatureProblem>;
  readonly unusualTemperature: boolean;
  readonly tankMl: Typed<number, VolumeProblem>;
  readonly rolls: Typed<number, WholeNumberProblem>;
  readonly steps: readonly SetupStep[];
  /** The recipe's steps with their new, uncompensated times; null if none changed or one is wrong. */
  readonly overridden: Step[] | null;
  /** The run to start, or the first thing that stands in its way. */
  readonly plan: Typed<RunPlan, 'temperature' | 'volume' | 'rolls' | 'steps' | 'tooLong'>;
}

function readStep(step: Step, recipe: Recipe, draft: SetupDraft, tempC?: number): SetupStep {
  const text = draft.overrides[step.id] ?? durationText(step.durationSec);
  const standardSec = readDuration(text);
  const adjustedSec =
    standardSec.value === undefined || tempC === undefined
      ? null
      : compensate({ ...step, durationSec: standardSec.value }, recipe, tempC).durationSec;
  return { step, text, standardSec, adjustedSec };
}

/** The steps with the chosen times, or null if one has none. */
function timed(
  steps: readonly SetupStep[],
  choose: (step: SetupStep) => number | null | undefined,
): Step[] | null {
  const result = steps.map((each) => ({ ...each.step, durationSec: choose(each) ?? 0 }));
  return result.every((step) => step.durationSec > 0) ? result : null;
}

export function readSetup(recipe: Recipe, draft: SetupDraft, settings: Settings): Setup {
  const tempC: Setup['tempC'] =
    draft.temperature === null
      ? { value: recipe.stdTempC }
      : readTemperature(draft.temperature, settings.tempScale);
  const tankMl: Setup['tankMl'] =
    draft.volume === null
      ? { value: settings.tankMl }
      : readVolume(draft.volume, settings.volumeUnit, limits.tankMl);
  const rolls = readWholeNumber(draft.rolls, limits.rolls);
  const steps = recipe.steps.map((step) => readStep(step, recipe, draft, tempC.value));
  const changed = steps.some(({ step, standardSec }) => standardSec.value !== step.durationSec);

  function plan(): Setup['plan'] {
    if (tempC.problem) return { problem: 'temperature' };
    if (tankMl.problem) return { problem: 'volume' };
    if (rolls.problem) return { problem: 'rolls' };
    const stepsSnapshot = timed(steps, (step) => step.adjustedSec);
    if (!stepsSnapshot) return { problem: 'steps' };
    if (totalSec(stepsSnapshot) > limits.runDays * 86_400) return { problem: 'tooLong' };
    return {
      value: {
        recipeId: recipe.id,
        film: recipe.film,
        developerName: recipe.developerName,
        stepsSnapshot,
        actualTempC: tempC.value,
        tankMl: tankMl.value,
        rolls: rolls.value,
        batchId: draft.batchId,
        development: { exposureIndex: recipe.exposureIndex, dilution: recipe.dilution },
        betweenBaths: settings.betweenBaths,
        safelight: settings.safelight,
      },
    };
  }

  return {
    tempC,
    unusualTemperature: !tempC.problem && !isWithin(tempC.value, usualRange(recipe.stdTempC)),
    tankMl,
    rolls,
    steps,
    overridden: changed ? timed(steps, (step) => step.standardSec.value) : null,
    plan: plan(),
  };
}
