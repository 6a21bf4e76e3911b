import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { isCompensated } from '../../lib/chemistry/compensation';
import { formatDuration, type Format } from '../../lib/format';
import { developerLine } from '../../lib/recipes/wording';
import type { Recipe } from '../../lib/schema/recipe';
import { search, searchKey } from '../../lib/search';
import { sortedBy } from '../../lib/sortedBy';
import { totalSec } from '../../lib/timer/describe';
import { useApp, useFormat } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { useScrollProps } from '../ui/Scroll';
import { useBuiltInRecipes } from './recipeHooks';

interface Item {
  readonly key: string;
  readonly recipe: Recipe;
}

function searchable(recipe: Recipe): Item {
  return { recipe, key: `${searchKey(recipe.film)} ${searchKey(recipe.developerName)}` };
}

const RecipeRow = memo(function RecipeRow(props: { recipe: Recipe; format: Format }): ReactElement {
  const { recipe, format } = props;
  const navigation = useNavigation();
  const developerSec = totalSec(recipe.steps.filter(isCompensated));
  return (
    <ListRow
      title={recipe.film}
      detail={developerLine(recipe, format)}
      figure={formatDuration(developerSec || totalSec(recipe.steps))}
      figureDetail={format.temperature(recipe.stdTempC)}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      testID={recipe.builtIn ? 'recipe-builtin' : 'recipe-mine'}
    />
  );
});

export function RecipeList({ query }: { readonly query: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const builtInRecipes = useBuiltInRecipes();
  const ownRecipes = useApp((state) => state.library.recipes);
  const builtInItems = useMemo(() => builtInRecipes.map(searchable), [builtInRecipes]);
  const ownItems = useMemo(
    () => sortedBy(ownRecipes.map(searchable), ({ key, recipe }) => key + recipe.createdAt),
    [ownRecipes],
  );

  const builtIn = {
    key: 'builtIn',
    title: t('develop.builtIn'),
    data: search(builtInItems, query),
  };
  const mine = { key: 'mine', title: t('develop.mine'), data: search(ownItems, query) };
  // Someone who has recipes of their own came for those.
  const ordered = ownItems.length > 0 ? [mine, builtIn] : [builtIn, mine];
  const searching = query.trim() !== '';

  return (
    <SectionList
      {...useScrollProps()}
      sections={searching ? ordered.filter(({ data }) => data.length > 0) : ordered}
      keyExtractor={({ recipe }) => recipe.id}
      initialNumToRender={24}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => <RecipeRow recipe={item.recipe} format={format} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionTitle>{section.title}</SectionTitle>
        </View>
      )}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? <EmptyState>{t('develop.mineEmpty')}</EmptyState> : null
      }
      ListEmptyComponent={<EmptyState>{t('develop.noMatch', { query: query.trim() })}</EmptyState>}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
