import type { TFunction } from 'i18next';

import type { Format } from '../format';
import type { Recipe, Step } from '../schema/recipe';
import type { TempScale } from '../schema/settings';
import { agitationFrom } from '../timer/agitation';
import { toScale } from '../units';

const BLIX_TEMP_C = { min: 24, max: 40 };
const FLEXICOLOR_TOLERANCE_C = 0.15;

/** Such as "Ilford ID-11 · 1+1". */
export function developerLine({ developerName, dilution }: Recipe, format: Format): string {
  return [developerName, format.dilution(dilution)].filter(Boolean).join(' · ');
}

export function agitationLine({ agitation, durationSec }: Step, t: TFunction): string {
  const first = agitationFrom(agitation, durationSec, 0);
  if (!agitation || !first) return t('recipe.agitation.none');
  if (first.start === 0 && first.end === durationSec) return t('recipe.agitation.continuous');
  const { initialSec: initial, everySec: every, forSec: duration } = agitation;
  if (every === 0 || duration === 0) return t('recipe.agitation.opening', { initial });
  return t(`recipe.agitation.${initial > 0 ? 'both' : 'repeating'}`, { initial, every, duration });
}

/** Small amounts are measured with a syringe, so they are given in ml whatever the unit. */
export function exactMl(ml: number, format: Format): string {
  return `${format.number(ml, 2)} ml`;
}

/** What the user must know to mix and use the recipe's chemistry, a sentence each. */
export function adviceLines(
  recipe: Recipe,
  t: TFunction,
  format: Format,
  scale: TempScale,
): string[] {
  const values = {
    blixMin: format.temperature(BLIX_TEMP_C.min),
    blixMax: format.temperature(BLIX_TEMP_C.max),
    standard: format.temperature(recipe.stdTempC),
    tolerance: format.degrees(toScale(FLEXICOLOR_TOLERANCE_C, scale) - toScale(0, scale), scale),
  };
  const least = recipe.minConcentrateMlPerRoll;
  return [
    ...recipe.advice.map((code) => t(`recipe.advice.${code}`, values)),
    ...(least === null ? [] : [t('recipe.minConcentrate', { amount: exactMl(least, format) })]),
  ];
}
