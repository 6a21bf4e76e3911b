import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { adviceLines } from '../../lib/recipes/wording';
import type { Recipe } from '../../lib/schema/recipe';
import { useApp, useFormat } from '../app/storeHooks';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  readonly recipe: Recipe;
  readonly reuseAdded?: boolean;
}

export function RecipeAdvice({ recipe, reuseAdded }: Props): ReactElement | null {
  const { t } = useTranslation();
  const scale = useApp((state) => state.settings.tempScale);
  const lines = adviceLines(recipe, t, useFormat(), scale, reuseAdded);
  return lines.length === 0 ? null : (
    <Notice>
      <Column gap="xs">
        {lines.map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </Column>
    </Notice>
  );
}
