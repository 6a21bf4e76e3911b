import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { Section } from '../ui/layout';
import { Text } from '../ui/Text';
import { useBusy } from '../ui/useBusy';

export function DiagnosticsSection(): ReactElement {
  const { t } = useTranslation();
  const share = useBusy(useApp((state) => state.shareDiagnostics));
  return (
    <Section title={t('diagnostics.title')}>
      <Text variant="small" tone="muted">
        {t('diagnostics.hint')}
      </Text>
      <Button label={t('diagnostics.share')} onPress={share} testID="diagnostics-share" />
    </Section>
  );
}
