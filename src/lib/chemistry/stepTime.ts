import { sumSchema, type Sum } from '../schema/development';
import type { Recipe, Step } from '../schema/recipe';
import { isAgitatedThroughout } from '../timer/agitation';
import { isCompensated, isStandard, tableAgitation, temperatureRatio } from './compensation';

/** Makers warn that development shorter than this comes out uneven. */
const EVEN_DEVELOPMENT_SEC = 300;

export interface Conditions {
  readonly exposureIndex: number | null;
  /** What reuse adds to a developer's time. */
  readonly addedPercent: number;
  readonly tempC: number;
  /** A time typed in place of the recipe's, at the standard temperature. */
  readonly overrideSec?: number;
}

export interface StepTime {
  /** As it is to be run. */
  readonly step: Step;
  /** Only a developer step has one. */
  readonly sum?: Sum;
}

/** The step at another length. If it was agitated throughout, it still is. */
export function retimed(step: Step, durationSec: number): Step {
  const changed = { ...step, durationSec };
  return isAgitatedThroughout(step) && !isAgitatedThroughout(changed)
    ? { ...changed, agitation: { initialSec: durationSec, everySec: 0, forSec: 0 } }
    : changed;
}

/** The maker's time for this step at a speed other than the recipe's own. */
export function otherSpeedSec(
  recipe: Recipe,
  step: Step,
  exposureIndex: number | null,
): number | undefined {
  if (!isCompensated(step) || exposureIndex === recipe.exposureIndex) return undefined;
  return recipe.speeds.find(([speed]) => speed === exposureIndex)?.[1];
}

/** The one place where a step's time is worked out. */
export function stepTime(recipe: Recipe, step: Step, conditions: Conditions): StepTime {
  const { exposureIndex, addedPercent, tempC, overrideSec: override } = conditions;
  const speed = otherSpeedSec(recipe, step, exposureIndex);
  const standardSec = override ?? speed ?? step.durationSec;
  const agitation = tableAgitation(recipe, step, tempC) ?? step.agitation;
  const atStandard = retimed({ ...step, agitation }, standardSec);
  if (!isCompensated(step)) return { step: atStandard };

  const reusedSec = standardSec * (1 + addedPercent / 100);
  const sec = Math.max(1, Math.round(reusedSec * temperatureRatio(recipe, tempC)));
  return {
    step: retimed(atStandard, sec),
    sum: {
      recipe: step.durationSec,
      ...(speed !== undefined && { speed }),
      ...(override !== undefined && { override }),
      ...(addedPercent > 0 && { reuse: Math.round(reusedSec) }),
      ...(!isStandard(recipe, tempC) && { temperature: sec }),
    },
  };
}

export interface SumLine {
  readonly cause: Exclude<keyof Sum, 'recipe'>;
  readonly fromSec: number;
  readonly toSec: number;
}

/** Each thing that changed the recipe's time, in order. */
export function linesOf(sum: Sum): SumLine[] {
  const lines: SumLine[] = [];
  for (const cause of sumSchema.keyof().options) {
    const toSec = sum[cause];
    if (cause === 'recipe' || toSec === undefined) continue;
    lines.push({ cause, fromSec: lines.at(-1)?.toSec ?? sum.recipe, toSec });
  }
  return lines;
}

export function risksUnevenDevelopment({ cause, fromSec, toSec }: SumLine): boolean {
  return cause === 'temperature' && fromSec >= EVEN_DEVELOPMENT_SEC && toSec < EVEN_DEVELOPMENT_SEC;
}
