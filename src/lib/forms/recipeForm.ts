import { z } from 'zod';

import { durationText, readDuration, type DurationText } from '../input/duration';
import { limits } from '../limits';
import { lossesOf, revise, type Loss } from '../recipes/revise';
import { ilfordSteps, namedSteps } from '../recipes/sequences';
import { stepSchema, type Agitation, type Recipe, type Step } from '../schema/recipe';
import {
  decimalField,
  dilutionField,
  dilutionText,
  field,
  percentField,
  temperatureField,
  textField,
  wholeField,
  type DilutionText,
  type Form,
  type FormContext,
} from './fields';

/** Long enough for tabular-grain films too. */
const USUAL_FIXER_SEC = 300;

interface StepText extends Pick<Step, 'id' | 'kind' | 'name' | 'staysInBath'> {
  readonly durationSec: DurationText;
  readonly agitation: Record<keyof Agitation, string>;
}

export interface RecipeText extends Pick<
  Recipe,
  'film' | 'developerName' | 'chemicalId' | 'notes'
> {
  readonly exposureIndex: string;
  readonly dilution: DilutionText;
  readonly stdTempC: string;
  readonly compFactor: string;
  readonly reusePercent: string;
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

/** The usual black-and-white baths, with the developer's time left to fill in. */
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
    steps: namedSteps(ilfordSteps(0, USUAL_FIXER_SEC), id, t),
    table: null,
    speeds: [],
    reusePercent: null,
    notes: '',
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
      .refine(({ everySec, forSec }) => everySec === 0 || forSec <= everySec, {
        path: ['forSec'],
        message: t('recipeEditor.repeatTooLong'),
      })
      .transform((agitation) => (agitation.initialSec + agitation.everySec > 0 ? agitation : null)),
  });
}

type Edited = Pick<Recipe, keyof RecipeText>;

function recipeFields(
  context: FormContext,
  recipe: Recipe,
): { [Name in keyof RecipeText]: z.ZodType<Edited[Name], RecipeText[Name]> } {
  return {
    film: textField(context, 'required'),
    exposureIndex: wholeField(context, limits.exposureIndex, null),
    developerName: textField(context, 'optional'),
    chemicalId: z.string().nullable(),
    dilution: dilutionField(context),
    stdTempC: temperatureField(context, recipe.stdTempC),
    compFactor: decimalField(context, limits.factor),
    reusePercent: percentField(context, limits.reusePercent),
    steps: z.array(stepField(context)),
    notes: textField(context, 'notes'),
  };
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
      reusePercent: recipe.reusePercent === null ? '' : format.number(recipe.reusePercent, 3),
      steps: recipe.steps.map(stepText),
      notes: recipe.notes,
    },
    schema: z
      .object(recipeFields(context, recipe))
      .transform((read) => revise(recipe, { ...recipe, ...read })),
  };
}

/** Tells what saving the form's text would drop. A field that is still wrong counts as unchanged. */
export function lossesInForm(context: FormContext, recipe: Recipe): (text: RecipeText) => Loss[] {
  const fields = Object.entries<z.ZodType>(recipeFields(context, recipe));
  return (text) => {
    const read = fields.flatMap(([name, schema]) => {
      const { success, data } = schema.safeParse(text[name as keyof RecipeText]);
      return success ? [[name, data]] : [];
    });
    return lossesOf(recipe, { ...recipe, ...Object.fromEntries(read) });
  };
}
