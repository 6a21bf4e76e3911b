import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TEST_ALERT_SEC } from '../../store/alerts';
import { useApp } from '../app/storeHooks';
import { Notice } from '../ui/Notice';

/**
 * Says in run setup whether cues will reach a locked phone. It asks for permission as it appears,
 * because most people go straight to Start, and nothing may ask once the run has begun.
 */
export function AlertsReadiness(): ReactElement | null {
  const { t } = useTranslation();
  const { alerts, testSent, askForAlerts, openAlertSettings, sendTestAlert, playCue } = useApp(
    (state) => ({
      alerts: state.alerts === 'unasked' ? ('refused' as const) : state.alerts,
      testSent: state.testAlertAt > 0,
      askForAlerts: state.askForAlerts,
      openAlertSettings: state.openAlertSettings,
      sendTestAlert: state.sendTestAlert,
      playCue: state.playCue,
    }),
  );
  useEffect(() => void askForAlerts(), [askForAlerts]);
  if (alerts === null) return null;

  const test = (): void => {
    playCue('change');
    void sendTestAlert();
  };
  const settings = { label: t('common.openSettings'), onPress: openAlertSettings };
  const actions = {
    ready: { label: t('alerts.test'), onPress: test },
    refused: settings,
    inexact: settings,
    failed: undefined,
    tabOnly: undefined,
  };
  return (
    <Notice
      kind={alerts === 'ready' || alerts === 'tabOnly' ? 'info' : 'warning'}
      action={actions[alerts]}
      testID="setup-alerts"
    >
      {alerts === 'ready' && testSent
        ? t('alerts.testSent', { seconds: TEST_ALERT_SEC })
        : t(`alerts.readiness.${alerts}`)}
    </Notice>
  );
}
