import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../app/Page';
import { useModule } from '../app/useModule';
import { EmptyState } from '../ui/EmptyState';

const loadScanner = (): Promise<typeof import('./Scanner')> => import('./Scanner');

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const module = useModule(loadScanner);
  return (
    <Page tabRoot title={t('common.tabs.scan')}>
      {module ? <module.Scanner /> : <EmptyState>{t('scan.loading')}</EmptyState>}
    </Page>
  );
}
