import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../app/Page';
import { EmptyState } from '../ui/EmptyState';

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page tabRoot title={t('common.tabs.photos')}>
      <EmptyState testID="photos-empty">{t('photos.empty')}</EmptyState>
    </Page>
  );
}
