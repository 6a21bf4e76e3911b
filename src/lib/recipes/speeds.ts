import { otherSpeedSec, retimed } from '../chemistry/stepTime';
import type { Recipe } from '../schema/recipe';

/** Every exposure index that the recipe has a time for, lowest first. Its own may be null. */
export function speedsOf({ exposureIndex, speeds }: Recipe): (number | null)[] {
  const all = new Set([exposureIndex, ...speeds.map(([speed]) => speed)]);
  return [...all].sort((a, b) => (a ?? 0) - (b ?? 0));
}

/** The recipe with new times, by step id. The developer's is kept for this speed alone. */
export function withTimes(
  recipe: Recipe,
  exposureIndex: number | null,
  times: Readonly<Record<string, number>>,
): Recipe {
  let { speeds } = recipe;
  const steps = recipe.steps.map((step) => {
    const sec = times[step.id];
    if (sec === undefined) return step;
    if (otherSpeedSec(recipe, step, exposureIndex) === undefined) return retimed(step, sec);
    speeds = speeds.map((row) => (row[0] === exposureIndex ? [exposureIndex, sec] : row));
    return step;
  });
  return { ...recipe, steps, speeds };
}
