import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { developerLine } from '../../lib/recipes/wording';
import { emptyDraft, readSetup } from '../../lib/setup';
import { Page } from '../app/Page';
import { useApp, useFormat } from '../app/storeHooks';
import { RecipeGone } from '../develop/RecipeGone';
import { useRecipe } from '../develop/recipeHooks';
import { Column } from '../ui/layout';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { BatchSection } from './BatchSection';
import { CueTest } from './CueTest';
import { DuringSection } from './DuringSection';
import { MixSection } from './MixSection';
import { StartButton } from './StartButton';
import { TemperatureSection } from './TemperatureSection';
import { TimesSection } from './TimesSection';

export function SetupScreen({ route }: StaticScreenProps<{ recipeId: string }>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // Saving times to a built-in recipe carries on with its copy.
  const [recipeId, setRecipeId] = useState(route.params.recipeId);
  const recipe = useRecipe(recipeId);
  const settings = useApp((state) => state.settings);
  const prepareSound = useApp((state) => state.prepareSound);
  const [draft, setDraft] = useState(emptyDraft);
  useEffect(prepareSound, [prepareSound]);
  if (!recipe) return <RecipeGone />;

  const section = { recipe, draft, setDraft, setup: readSetup(recipe, draft, settings) };
  return (
    <Page title={t('setup.title')} footer={<StartButton {...section} />}>
      <Scroll padded>
        <Column gap="md">
          <Column style={{ gap: 0 }}>
            <Text variant="heading">{recipe.film}</Text>
            <Text tone="muted">{developerLine(recipe, format)}</Text>
          </Column>
          <TemperatureSection {...section} />
        </Column>
        <MixSection {...section} />
        <BatchSection {...section} />
        <TimesSection {...section} onSaved={({ id }) => setRecipeId(id)} />
        <DuringSection />
        <CueTest plan={section.setup.plan.value} />
      </Scroll>
    </Page>
  );
}
