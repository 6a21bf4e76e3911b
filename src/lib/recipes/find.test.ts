import { t } from '../../../test/fixtures';
import { formatFor } from '../../../test/setup';
import { createI18n } from '../i18n';
import { builtInRecipes } from './builtIn';
import { findable, findRecipes } from './find';

const C41 = ['c41-cs41', 'c41-flexicolor'];
const found = (query: string, recipes = builtInRecipes(t)) =>
  findRecipes(
    recipes.map((recipe) => findable(recipe, formatFor())),
    query,
  ).map(({ id }) => id);

test.each([
  ['trix', ['trix-d76']],
  ['hp5 ddx', ['hp5-ddx']],
  ['hp5 1600', ['hp5-id11', 'hp5-ddx']],
  ['HP5 EI 3200', ['hp5-ddx']],
  ['delta 3200', ['delta3200-ddx', 'delta400-ddx']],
  ['1:50', ['foma100-r09', 'foma400-r09']],
  ['1+31', ['tmax100-hc110']],
  ['t max', ['tmax100-hc110', 'tmax400-xtol']],
  ['portra flexi', ['c41-flexicolor']],
  ['portra ddx', []],
])('%j finds %j', (query, ids) => {
  expect(found(query)).toEqual(ids);
});

test.each(['color', 'colour', 'C-41', 'Portra', 'gold', 'ektar', 'superia', 'Kodak Portra 400'])(
  '%j finds both C-41 recipes, in German too',
  (query) => {
    expect(found(query).sort()).toEqual(C41);
    expect(found(query, builtInRecipes(createI18n().getFixedT('de'))).sort()).toEqual(C41);
  },
);
