import { z } from 'zod';

import { durationText, readDuration, type DurationText } from '../input/duration';
import { limits } from '../limits';
import type { Dilution } from '../schema/fields';
import { stepSchema, type Agitation, type Recipe, type Step } from '../schema/recipe';
import {
  decimalField,
  dilutionField,
  dilutionText,
  field,
  temperatureField,
  textField,
  wholeField,
  type DilutionText,
  type Form,
  type FormContext,
} from './fields';

export interface StepText extends Pick<Step, 'id' | 'kind' | 'name' | 'staysInBath'> {
  readonly durationSec: DurationText;
  readonly agitation: Record<keyof Agitation, string>;
}

export interface RecipeText extends Pick<Recipe, 'film' | 'developerName' | 'chemicalId'> {
  readonly exposureIndex: string;
  readonly dilution: DilutionText;
  readonly stdTempC: string;
  readonly compFactor: string;
  readonly steps: StepText[];
}

export function stepText({ durationSec, agitation, ...step }: Step): StepText {
  const text = (sec = 0): string => (sec === 0 ? '' : String(sec));
  return {
    ...step,
    durationSec: durationSec === 0 ? { minutes: '', seconds: '' } : durationText(durationSec),
    agitation: {
      initialSec: text(agitation?.initialSec),
      everySec: text(agitation?.everySec),
      forSec: text(agitation?.forSec),
    },
  };
}

/** A step with no time yet: one that was guessed could be run by mistake. */
export function blankStep(id: string, kind: Step['kind'], name: string): Step {
  return { id, kind, name, durationSec: 0, agitation: null, staysInBath: false };
}

export function blankRecipe({ t }: FormContext, id: string, createdAt: string): Recipe {
  return {
    id,
    builtIn: false,
    film: '',
    exposureIndex: null,
    developerName: '',
    chemicalId: null,
    dilution: { a: 1, b: 0 },
    stdTempC: 20,
    compFactor: 1.1,
    steps: [blankStep(`${id}-1`, 'developer', t('recipe.stepNames.developer'))],
    advice: [],
    minConcentrateMlPerRoll: null,
    sources: [],
    createdAt,
    updatedAt: createdAt,
  };
}

function stepField(context: FormContext): z.ZodType<Step, StepText> {
  const { t } = context;
  const seconds = wholeField(context, limits.agitationSec, 0);
  return z.object({
    id: z.string(),
    kind: stepSchema.shape.kind,
    staysInBath: z.boolean(),
    name: textField(context, 'required'),
    durationSec: field<DurationText, number>((text) => {
      const { value, problem } = readDuration(text);
      return problem ? { problem: t(`input.duration.${problem}`) } : { value };
    }),
    agitation: z
      .object({ initialSec: seconds, everySec: seconds, forSec: seconds })
      .refine(({ everySec, forSec }) => everySec > 0 === forSec > 0, {
        path: ['forSec'],
        message: t('recipeEditor.repeatNeedsBoth'),
      })
      .transform((agitation) => (agitation.initialSec + agitation.everySec > 0 ? agitation : null)),
  });
}

/** Advice and sources are about one developer at one strength, and would mislead about another. */
function stillTrue(before: Recipe, developerName: string, { a, b }: Dilution): Partial<Recipe> {
  if (developerName !== before.developerName) {
    return { advice: [], minConcentrateMlPerRoll: null, sources: [] };
  }
  return a === before.dilution.a && b === before.dilution.b ? {} : { advice: [] };
}

export function recipeForm(context: FormContext, recipe: Recipe): Form<RecipeText, Recipe> {
  const { format } = context;
  return {
    text: {
      film: recipe.film,
      exposureIndex: String(recipe.exposureIndex ?? ''),
      developerName: recipe.developerName,
      chemicalId: recipe.chemicalId,
      dilution: dilutionText(context, recipe.dilution),
      stdTempC: format.temperatureNumber(recipe.stdTempC),
      compFactor: format.factor(recipe.compFactor),
      steps: recipe.steps.map(stepText),
    },
    schema: z
      .object({
        film: textField(context, 'required'),
        exposureIndex: wholeField(context, limits.exposureIndex, null),
        developerName: textField(context, 'optional'),
        chemicalId: z.string().nullable(),
        dilution: dilutionField(context),
        stdTempC: temperatureField(context, recipe.stdTempC),
        compFactor: decimalField(context, limits.factor),
        steps: z.array(stepField(context)),
      })
      .transform((read) => ({
        ...recipe,
        ...read,
        ...stillTrue(recipe, read.developerName, read.dilution),
      })),
  };
}
