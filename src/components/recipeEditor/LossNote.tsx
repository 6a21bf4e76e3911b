import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { lossesInForm, type RecipeText } from '../../lib/forms/recipeForm';
import type { Recipe } from '../../lib/schema/recipe';
import { useWording } from '../forms/useRecordForm';
import { Text } from '../ui/Text';

interface Props {
  readonly recipe: Recipe;
  readonly control: Control<RecipeText, unknown, Recipe>;
}

/** Says which of the maker's figures would not outlive the changes made so far. */
export function LossNote({ recipe, control }: Props): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const [compute] = useState(() => lossesInForm(wording, recipe));
  const losses = useWatch({ control, compute });
  const list = losses.map((loss) => t(`recipeEditor.losses.${loss}`));
  return list.length === 0 ? null : (
    <Text live variant="small" tone="accent" testID="recipe-losses">
      {t('recipeEditor.loses', { list: list.join(t('recipeEditor.losses.separator')) })}
    </Text>
  );
}
