import type { Recipe } from '../schema/recipe';

/** The user's own copy of a recipe. */
export function copyRecipe(recipe: Recipe, id: string, now: number): Recipe {
  const createdAt = new Date(now).toISOString();
  return { ...recipe, id, builtIn: false, createdAt, updatedAt: createdAt };
}
