import { isWithin, type Range } from '../limits';
import type { Agitation, Recipe, Step } from '../schema/recipe';

const USUAL_TEMP_C: Range = { min: 14, max: 30 };
/** A standard outside these belongs to a process that must be kept at its temperature. */
const ROOM_STANDARD_C: Range = { min: 14, max: 25 };
const STRICT_TOLERANCE_C = 1;
/** For a process whose maker says to hold the temperature, as Kodak does for Flexicolor. */
const HELD_TOLERANCE_C = 0.3;
/** 85 °F is 29.44 °C, and must count as the row for 29.5 °C. */
const ROW_TOLERANCE_C = 0.1;

/** Only developer follows the temperature: a fixer cut short for warmth leaves film under-fixed. */
export function isCompensated(step: Pick<Step, 'kind'>): boolean {
  return step.kind === 'developer';
}

export function isStandard({ stdTempC }: Recipe, tempC: number): boolean {
  return isWithin(tempC, { min: stdTempC, max: stdTempC });
}

/** An equal ratio per degree between two rows, and the factor beyond the first and the last. */
function tableTime({ table, compFactor }: Recipe, tempC: number): number | undefined {
  const rows = table?.times ?? [];
  const below = rows.filter(([rowC]) => rowC <= tempC).at(-1);
  const above = rows.find(([rowC]) => rowC > tempC);
  if (below && above) {
    return below[1] * (above[1] / below[1]) ** ((tempC - below[0]) / (above[0] - below[0]));
  }
  const nearest = below ?? above;
  return nearest && nearest[1] * compFactor ** (nearest[0] - tempC);
}

/** What a developer's time at the standard temperature is multiplied by. */
export function temperatureRatio(recipe: Recipe, tempC: number): number {
  const [actual, standard] = [tableTime(recipe, tempC), tableTime(recipe, recipe.stdTempC)];
  return actual && standard ? actual / standard : recipe.compFactor ** (recipe.stdTempC - tempC);
}

/** The agitation that the maker's table gives this step at this temperature, if it gives any. */
export function tableAgitation(
  { table }: Recipe,
  step: Step,
  tempC: number,
): Agitation | undefined {
  if (!table?.agitation?.stepIds.includes(step.id)) return undefined;
  const { rows } = table.agitation;
  const reached = rows.filter(([min]) => isWithin(tempC + ROW_TOLERANCE_C, { min, max: Infinity }));
  return (reached.at(-1) ?? rows[0])?.[1];
}

/** The temperatures that need no warning. */
export function trustedRange({ stdTempC, table, advice }: Recipe): Range {
  const around = (by: number): Range => ({ min: stdTempC - by, max: stdTempC + by });
  if (table?.trustedC) return table.trustedC;
  if (advice.includes('holdTemperature')) return around(HELD_TOLERANCE_C);
  return isWithin(stdTempC, ROOM_STANDARD_C) ? USUAL_TEMP_C : around(STRICT_TOLERANCE_C);
}

/** Whether the temperature lies between the first and the last row of the recipe's table. */
export function isInTable({ table }: Recipe, tempC: number): boolean {
  const rows = (table?.times ?? []).map(([rowC]) => rowC);
  return isWithin(tempC, { min: Math.min(...rows), max: Math.max(...rows) });
}
