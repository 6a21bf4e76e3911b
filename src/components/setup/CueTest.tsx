import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RunPlan } from '../../lib/timer/commands';
import { cueKinds } from '../../lib/timer/cueKinds';
import { AlertsReadiness } from '../alerts/AlertsReadiness';
import { useApp } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { Row, Section } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function CueTest({ plan }: { readonly plan?: RunPlan }): ReactElement {
  const { t } = useTranslation();
  const playCue = useApp((state) => state.playCue);
  const soundOff = useApp((state) => state.soundOff);
  return (
    <Section title={t('during.cueTest')}>
      <Text variant="small" tone="muted">
        {t('during.cueTestHint')}
      </Text>
      <Row gap="sm" style={{ flexWrap: 'wrap', alignItems: 'stretch' }}>
        {cueKinds.map((kind) => (
          <Button
            key={kind}
            large
            layout="tile"
            icon={Volume2}
            label={t(`cues.${kind}`)}
            onPress={() => playCue(kind)}
            style={{ flexBasis: '40%', flexGrow: 1 }}
          />
        ))}
      </Row>
      {soundOff && <Notice kind="warning">{t('timer.soundOff')}</Notice>}
      <AlertsReadiness plan={plan} />
    </Section>
  );
}
