import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { developerLine } from '../../lib/recipes/wording';
import type { JournalEntry } from '../../lib/schema/journal';
import type { Recipe } from '../../lib/schema/recipe';
import { firstDraft, lostSpeed, readSetup } from '../../lib/setup';
import { Page } from '../app/Page';
import { useApp, useFormat } from '../app/storeHooks';
import { RecipeGone } from '../develop/RecipeGone';
import { useRecipe } from '../develop/recipeHooks';
import { space } from '../theme/metrics';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Scroll } from '../ui/Scroll';
import type { Scroller } from '../ui/scroller';
import { Text } from '../ui/Text';
import { BatchSection } from './BatchSection';
import { CueTest } from './CueTest';
import { DuringSection } from './DuringSection';
import { MixSection } from './MixSection';
import { SpeedChoice } from './SpeedChoice';
import { StartButton } from './StartButton';
import { TemperatureSection } from './TemperatureSection';
import { TimesSection } from './TimesSection';

function Setup({ recipe, earlier }: { recipe: Recipe; earlier?: JournalEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const data = useApp(({ settings, library }) => ({ settings, library }));
  const prepareSound = useApp((state) => state.prepareSound);
  const [draft, setDraft] = useState(() => firstDraft(recipe, data.settings, earlier));
  const scroller = useRef<Scroller>(null);
  useEffect(prepareSound, [prepareSound]);
  const setup = readSetup(recipe, draft, data);
  const section = { recipe, draft, setDraft, setup };
  const speed = lostSpeed(recipe, earlier);

  /** Saving times to a built-in recipe carries on with its copy, here and on the page beneath. */
  function goOnWith({ id }: Recipe): void {
    if (id === recipe.id) return;
    for (const { name, key } of navigation.getState()?.routes.slice(-2) ?? []) {
      if (name !== 'Recipe' && name !== 'Setup') continue;
      const params = { recipeId: id, ...(name === 'Recipe' && { justCopied: true }) };
      navigation.dispatch({ ...CommonActions.setParams(params), source: key });
    }
  }

  return (
    <Page
      title={t('setup.title')}
      footer={<StartButton {...section} showObstacle={() => scroller.current?.revealFirst()} />}
    >
      <Scroll padded scroller={scroller} contentContainerStyle={{ paddingTop: 0, gap: space.lg }}>
        <Column>
          <Column style={{ gap: 0 }}>
            <Text variant="heading">{recipe.film}</Text>
            <Text tone="muted">
              {developerLine({ ...recipe, exposureIndex: draft.exposureIndex }, t, format)}
            </Text>
          </Column>
          {speed !== null && <Notice kind="warning">{t('setup.speedGone', { speed })}</Notice>}
          <SpeedChoice {...section} />
          <TemperatureSection {...section} />
        </Column>
        <MixSection {...section} />
        <BatchSection {...section} />
        <TimesSection {...section} onSaved={goOnWith} />
        <DuringSection />
        <CueTest plan={setup.plan.value} />
      </Scroll>
    </Page>
  );
}

/** With `entryId`, it opens as that journal entry's run was set up. */
type Props = StaticScreenProps<{ recipeId: string; entryId?: string }>;

export function SetupScreen({ route: { params } }: Props): ReactElement {
  const recipe = useRecipe(params.recipeId);
  const earlier = useApp(({ library }) => library.journal.find(({ id }) => id === params.entryId));
  return recipe ? <Setup recipe={recipe} earlier={earlier} /> : <RecipeGone />;
}
