import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../app/storeHooks';
import { useLightUp } from '../timer/useLightUp';
import { StatusLine } from '../ui/StatusLine';

/** Says on the timer that cues will not reach a locked phone, and leads to the setting. */
export function AlertsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const lightUp = useLightUp();
  const alerts = useApp((state) =>
    state.alerts === 'ready' && state.alertsRanLate ? 'late' : state.alerts,
  );
  const command = useApp((state) => state.command);
  const openSettings = useApp((state) => state.openAlertSettings);
  if (alerts === null || alerts === 'ready') return null;

  const open = (): void =>
    lightUp(() => {
      void command('safelightOff');
      openSettings();
    });
  return (
    <StatusLine
      icon={BellOff}
      onPress={['refused', 'unasked', 'inexact'].includes(alerts) ? open : undefined}
      testID="alerts-banner"
    >
      {t(`alerts.banner.${alerts === 'unasked' ? 'refused' : alerts}`)}
    </StatusLine>
  );
}
