import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../app/Page';
import { EmptyState } from '../ui/EmptyState';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page tabRoot title={t('common.tabs.scan')}>
      <EmptyState testID="scan-empty">{t('scan.unavailable')}</EmptyState>
    </Page>
  );
}
