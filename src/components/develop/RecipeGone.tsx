import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../app/Page';
import { EmptyState } from '../ui/EmptyState';

export function RecipeGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('recipe.title')}>
      <EmptyState>{t('recipe.gone')}</EmptyState>
    </Page>
  );
}
