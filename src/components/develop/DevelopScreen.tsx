import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Page } from '../app/Page';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { SearchInput } from '../ui/SearchInput';
import { LanguageOffer } from './LanguageOffer';
import { RecipeList } from './RecipeList';
import { RunBanner } from './RunBanner';

export function DevelopScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const narrow = useWindowDimensions().width < 380;
  const [query, setQuery] = useState('');
  return (
    <Page
      tabRoot
      title={t('common.tabs.develop')}
      action={
        <Button
          icon={Plus}
          layout={narrow ? 'icon' : 'row'}
          label={t('develop.newRecipe')}
          onPress={() => navigation.navigate('RecipeEditor', {})}
          testID="recipe-new"
        />
      }
    >
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <RunBanner />
        <LanguageOffer />
        <SearchInput
          label={t('develop.search')}
          value={query}
          onChangeText={setQuery}
          testID="recipe-search"
        />
      </Column>
      <RecipeList query={query} />
    </Page>
  );
}
