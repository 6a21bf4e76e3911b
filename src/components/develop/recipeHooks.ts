import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { builtInRecipes } from '../../lib/recipes/builtIn';
import type { Recipe } from '../../lib/schema/recipe';
import { useApp } from '../app/storeHooks';

export function useBuiltInRecipes(): readonly Recipe[] {
  const { t } = useTranslation();
  return useMemo(() => builtInRecipes(t), [t]);
}

export function useRecipe(id: string | undefined): Recipe | undefined {
  const own = useApp((state) => state.library.recipes.find((recipe) => recipe.id === id));
  return useBuiltInRecipes().find((recipe) => recipe.id === id) ?? own;
}
