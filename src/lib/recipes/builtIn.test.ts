import { builtIn, t } from '../../../test/fixtures';
import { createFormat, plainSpaces } from '../format';
import { recipeSchema } from '../schema/recipe';
import { builtInRecipes } from './builtIn';
import { adviceLines, agitationLine } from './wording';

const recipes = builtInRecipes(t);

test('there are 15, with distinct ids, and each could be stored as a copy', () => {
  expect(new Set(recipes.map(({ id }) => id)).size).toBe(15);
  for (const recipe of recipes) expect(recipeSchema.parse(recipe)).toEqual(recipe);
});

test('their figures are the makers’', () => {
  const figures = recipes.map(({ film, exposureIndex, dilution, stdTempC, compFactor, steps }) =>
    [
      film,
      exposureIndex,
      `${dilution.a}+${dilution.b}`,
      stdTempC,
      compFactor,
      ...steps.map(({ durationSec, agitation }) =>
        [durationSec, ...Object.values(agitation ?? {})].join('/'),
      ),
    ].join(' '),
  );
  expect(figures).toEqual([
    'Ilford HP5 Plus 400 1+0 20 1.1 450/10/60/10 30/10/0/0 240/10/60/10 600 30',
    'Ilford HP5 Plus 400 1+4 20 1.1 540/10/60/10 30/10/0/0 240/10/60/10 600 30',
    'Ilford FP4 Plus 125 1+1 20 1.1 660/10/60/10 30/10/0/0 240/10/60/10 600 30',
    'Ilford Pan F Plus 50 1+1 20 1.1 510/10/60/10 30/10/0/0 240/10/60/10 600 30',
    'Ilford Delta 100 100 1+4 20 1.1 630/10/60/10 30/10/0/0 300/10/60/10 600 30',
    'Ilford Delta 400 400 1+4 20 1.1 480/10/60/10 30/10/0/0 300/10/60/10 600 30',
    'Ilford Delta 3200 3200 1+4 20 1.1 570/10/60/10 30/10/0/0 300/10/60/10 600 30',
    'Kentmere Pan 400 400 1+9 20 1.096 390/10/60/10 30/10/0/0 240/10/60/10 600 30',
    'Kodak Tri-X 400 400 1+0 20 1.093 405/5/30/5 30/30/0/0 240/30/30/5 1200 30/5/0/0',
    'Kodak T-Max 100 100 1+31 20 1.093 360/5/30/5 30/30/0/0 300/30/30/5 1200 30/5/0/0',
    'Kodak T-Max 400 400 1+1 20 1.077 555/5/30/5 30/30/0/0 300/30/30/5 1200 30/5/0/0',
    'Fomapan 100 100 1+50 20 1.087 540/30/60/10 30/10/0/0 240/30/60/10 900 30',
    'Fomapan 400 400 1+50 20 1.087 720/30/60/10 30/10/0/0 240/30/60/10 900 30',
    'Any C-41 colour negative film  1+0 39 1.134 210/10/30/10 480/10/30/10 180 60/15/0/0',
    'Any C-41 colour negative film  1+0 37.8 1 195/30/15/2 390/30/30/5 195 390/30/30/5 195 90/15/0/0',
  ]);
});

test('agitation is put into words', () => {
  expect(builtIn('trix-d76').steps.map((step) => plainSpaces(agitationLine(step, t)))).toEqual([
    'Agitate for the first 5 s, then 5 s every 30 s',
    'Agitate throughout',
    'Agitate for the first 30 s, then 5 s every 30 s',
    'No agitation',
    'Agitate for the first 5 s',
  ]);
});

test('advice gives temperatures in the user’s scale', () => {
  const format = createFormat({
    language: 'en',
    tempScale: 'F',
    volumeUnit: 'oz',
    uses24HourClock: true,
  });
  expect(adviceLines(builtIn('c41-flexicolor'), t, format, 'F').join(' ')).toContain(
    'within 0.27\u00a0°F of 100\u00a0°F',
  );
});
