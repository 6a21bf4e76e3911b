import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { isCompensated } from '../../lib/chemistry/compensation';
import { formatDuration, plainSpaces, type Format } from '../../lib/format';
import { findable, findRecipes } from '../../lib/recipes/find';
import { developerLine } from '../../lib/recipes/wording';
import type { Recipe } from '../../lib/schema/recipe';
import { sortedBy } from '../../lib/sortedBy';
import { totalSec } from '../../lib/timer/describe';
import { useApp, useFormat } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { useScrollProps } from '../ui/Scroll';
import { useBuiltInRecipes } from './recipeHooks';

const RecipeRow = memo(function RecipeRow(props: { recipe: Recipe; format: Format }): ReactElement {
  const { recipe, format } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const developerSec = totalSec(recipe.steps.filter(isCompensated));
  return (
    <ListRow
      title={recipe.film}
      detail={developerLine(recipe, t, format)}
      figure={formatDuration(developerSec || totalSec(recipe.steps))}
      figureDetail={plainSpaces(format.temperature(recipe.stdTempC))}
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
  const builtInItems = useMemo(
    () => builtInRecipes.map((recipe) => findable(recipe, format)),
    [builtInRecipes, format],
  );
  const ownItems = useMemo(
    () =>
      sortedBy(
        ownRecipes.map((recipe) => findable(recipe, format)),
        ({ key, recipe }) => key + recipe.createdAt,
      ),
    [ownRecipes, format],
  );

  const builtIn = {
    key: 'builtIn',
    title: t('develop.builtIn'),
    data: findRecipes(builtInItems, query),
  };
  const mine = { key: 'mine', title: t('develop.mine'), data: findRecipes(ownItems, query) };
  // Someone who has recipes of their own came for those.
  const ordered = ownItems.length > 0 ? [mine, builtIn] : [builtIn, mine];
  const searching = query.trim() !== '';

  return (
    <SectionList
      {...useScrollProps()}
      sections={searching ? ordered.filter(({ data }) => data.length > 0) : ordered}
      keyExtractor={({ id }) => id}
      initialNumToRender={24}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => <RecipeRow recipe={item} format={format} />}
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
