import type { TFunction } from 'i18next';

import type { SumLine } from '../chemistry/stepTime';
import { formatDuration, type Format } from '../format';
import type { AsRun } from '../schema/journal';
import type { Recipe, Step } from '../schema/recipe';
import type { TempScale } from '../schema/settings';
import { agitationFrom } from '../timer/agitation';
import { toScale } from '../units';

const BLIX_TEMP_C = { min: 24, max: 40 };
const FLEXICOLOR_TOLERANCE_C = 0.15;
/** Advice that is wrong once the time allows for reuse. */
const FOR_FRESH = new Set<Recipe['advice'][number]>([
  'reuseAddsTime',
  'freshStock',
  'workingSolution',
]);

/** Such as "Ilford ID-11 · 1+1 · EI 400". */
export function developerLine(
  parts: Pick<Recipe, 'developerName'> & Partial<Pick<AsRun, 'dilution' | 'exposureIndex'>>,
  t: TFunction,
  format: Format,
): string {
  const { developerName, dilution, exposureIndex: speed } = parts;
  return [developerName, dilution && format.dilution(dilution), speed && t('recipe.ei', { speed })]
    .filter(Boolean)
    .join(' · ');
}

/** Such as "Temperature: 8:00 → 6:37". */
export function sumLine(
  cause: string,
  { fromSec, toSec }: Omit<SumLine, 'cause'>,
  t: TFunction,
): string {
  return t('recipe.sumLine', { cause, from: formatDuration(fromSec), to: formatDuration(toSec) });
}

export function agitationLine({ agitation, durationSec }: Step, t: TFunction): string {
  const first = agitationFrom(agitation, durationSec, 0);
  if (!agitation || !first) return t('recipe.agitation.none');
  if (first.start === 0 && first.end === durationSec) return t('recipe.agitation.continuous');
  const { initialSec: initial, everySec: every, forSec: duration } = agitation;
  if (every === 0 || duration === 0) return t('recipe.agitation.opening', { initial });
  return t(`recipe.agitation.${initial > 0 ? 'both' : 'repeating'}`, { initial, every, duration });
}

/** What the user must know to mix and use the recipe's chemistry, a sentence each. */
export function adviceLines(
  recipe: Recipe,
  t: TFunction,
  format: Format,
  scale: TempScale,
  reuseAdded = false,
): string[] {
  const values = {
    blixMin: format.temperature(BLIX_TEMP_C.min),
    blixMax: format.temperature(BLIX_TEMP_C.max),
    standard: format.temperature(recipe.stdTempC),
    tolerance: format.degrees(toScale(FLEXICOLOR_TOLERANCE_C, scale) - toScale(0, scale), scale),
  };
  const least = recipe.minConcentrateMlPerRoll;
  return [
    ...recipe.advice
      .filter((code) => !(reuseAdded && FOR_FRESH.has(code)))
      .map((code) => t(`recipe.advice.${code}`, values)),
    ...(least === null ? [] : [t('recipe.minConcentrate', { amount: format.exactMl(least, 2) })]),
  ];
}
