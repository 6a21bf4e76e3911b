import { isWithin, type Range } from '../limits';
import type { Recipe, Step } from '../schema/recipe';

type Standard = Pick<Recipe, 'stdTempC' | 'compFactor'>;

const USUAL_TEMP_C: Range = { min: 14, max: 30 };
const HOT_PROCESS_TOLERANCE_C = 1;
/** Makers warn that development shorter than this comes out uneven. */
const EVEN_DEVELOPMENT_SEC = 300;

/** Only developer follows the temperature: a fixer cut short for warmth leaves film under-fixed. */
export function isCompensated(step: Step): boolean {
  return step.kind === 'developer';
}

export function compensate(step: Step, { stdTempC, compFactor }: Standard, tempC: number): Step {
  if (!isCompensated(step)) return step;
  const sec = Math.round(step.durationSec * compFactor ** (stdTempC - tempC));
  return { ...step, durationSec: Math.max(1, sec) };
}

export function risksUnevenDevelopment(standardSec: number, adjustedSec: number): boolean {
  return standardSec >= EVEN_DEVELOPMENT_SEC && adjustedSec < EVEN_DEVELOPMENT_SEC;
}

/** The temperatures that need no warning. A process such as C-41 has only its own. */
export function usualRange(stdTempC: number): Range {
  return isWithin(stdTempC, USUAL_TEMP_C)
    ? USUAL_TEMP_C
    : { min: stdTempC - HOT_PROCESS_TOLERANCE_C, max: stdTempC + HOT_PROCESS_TOLERANCE_C };
}
