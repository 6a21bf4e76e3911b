import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '../../lib/limits';
import { Page } from '../app/Page';
import { space } from '../theme/metrics';
import { Input } from '../ui/Input';
import { Column } from '../ui/layout';
import { RecipeList } from './RecipeList';
import { RunBanner } from './RunBanner';

export function DevelopScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Page tabRoot title={t('common.tabs.develop')}>
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <RunBanner />
        <Input
          label={t('develop.search')}
          placeholder={t('develop.search')}
          inputMode="search"
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={limits.nameLength}
          value={query}
          onChangeText={setQuery}
          testID="recipe-search"
        />
      </Column>
      <RecipeList query={query} />
    </Page>
  );
}
