import type { TFunction } from 'i18next';

import type { Recipe } from '../schema/recipe';
import { catalogue } from './catalogue';
import { makersTimes } from './makersTimes';
import { namedSteps } from './sequences';

const SHIPPED_AT = '2027-01-06T00:00:00.000Z';

/** The built-in recipes, worded in the user's language. They are never stored. */
export function builtInRecipes(t: TFunction): Recipe[] {
  return catalogue.map(({ film, developerName, remark, steps, ...figures }) => ({
    table: null,
    speeds: [],
    reusePercent: null,
    notes: '',
    advice: [],
    minConcentrateMlPerRoll: null,
    ...figures,
    ...makersTimes[figures.id],
    builtIn: true,
    film: film ?? t('recipe.anyC41'),
    developerName: remark ? `${developerName} (${t(`recipe.remarks.${remark}`)})` : developerName,
    chemicalId: null,
    steps: namedSteps(steps, figures.id, t),
    createdAt: SHIPPED_AT,
    updatedAt: SHIPPED_AT,
  }));
}
