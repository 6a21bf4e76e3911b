import { copyRecipe } from '../lib/recipes/copy';
import type { Recipe } from '../lib/schema/recipe';
import type { SliceContext } from './types';

/** Each resolves to the recipe as it was stored, or to null if the write failed. */
export interface RecipesSlice {
  duplicateRecipe(recipe: Recipe): Promise<Recipe | null>;
  /** Saves a changed recipe. A built-in one never changes, so its change is saved as a copy. */
  saveRecipe(recipe: Recipe): Promise<Recipe | null>;
}

export function createRecipesSlice({ get, services }: SliceContext): RecipesSlice {
  const { clock, newId } = services;
  const store = async (recipe: Recipe): Promise<Recipe | null> =>
    (await get().save('recipes', recipe)) ? recipe : null;
  const duplicateRecipe = (recipe: Recipe): Promise<Recipe | null> =>
    store(copyRecipe(recipe, newId(), clock.now()));

  return {
    duplicateRecipe,
    saveRecipe: (recipe) =>
      recipe.builtIn
        ? duplicateRecipe(recipe)
        : store({ ...recipe, updatedAt: new Date(clock.now()).toISOString() }),
  };
}
