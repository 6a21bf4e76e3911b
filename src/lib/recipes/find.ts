import type { Format } from '../format';
import type { Recipe } from '../schema/recipe';
import { keyOf, search, wordsOf } from '../search';

/** What someone with a roll of colour negative film may type. Any C-41 recipe develops it. */
const COLOUR_WORDS = [
  'color',
  'colour',
  'c41',
  'portra',
  'gold',
  'ektar',
  'superia',
  'ultramax',
  'colorplus',
  'kodacolor',
  'fujicolor',
];
/** The rest of those films' names, as in "Kodak Portra 400". */
const BESIDE_COLOUR_WORDS = /^(kodak|fuji(film)?|film|xtra|\d{3,4})$/;
const IS_C41 = /c41|cs41|flexicolor/;

export interface Findable {
  readonly recipe: Recipe;
  readonly key: string;
}

export function findable(recipe: Recipe, format: Format): Findable {
  const { film, developerName, dilution, exposureIndex } = recipe;
  const speed = exposureIndex && `EI${exposureIndex}`;
  return { recipe, key: keyOf(film, developerName, speed, format.dilution(dilution)) };
}

/** The matches as they are listed come first, so that "delta 3200" leads with that film. */
export function findRecipes(items: readonly Findable[], query: string): Recipe[] {
  const words = wordsOf(query);
  const isColour = (word: string): boolean =>
    word.length >= 3 && COLOUR_WORDS.some((name) => name.startsWith(word));
  const notColour = words.some(isColour)
    ? words.filter((word) => !isColour(word) && !BESIDE_COLOUR_WORDS.test(word))
    : words;

  const wider = items.filter(({ key, recipe: { speeds } }) =>
    (IS_C41.test(key) ? notColour : words).every(
      (word) => key.includes(word) || speeds.some(([speed]) => `ei${speed}`.includes(word)),
    ),
  );
  return [...new Set([...search(items, query), ...wider])].map(({ recipe }) => recipe);
}
