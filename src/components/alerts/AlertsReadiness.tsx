import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { alertsLastSec } from '../../lib/alerts/choose';
import { formatDuration } from '../../lib/format';
import type { RunPlan } from '../../lib/timer/commands';
import { isActive } from '../../lib/timer/position';
import { TEST_SEC } from '../../store/cues';
import { useApp, useAppStore } from '../app/storeHooks';
import { Notice } from '../ui/Notice';

/** What the locked test is doing, and afterwards which sound was which. */
function LockedTest(): ReactElement | null {
  const { t } = useTranslation();
  const appCue = useApp(({ lockedTest }) => lockedTest?.appCue);
  if (!appCue) return null;
  const said = t(`alerts.tested.${appCue}`, TEST_SEC);
  return (
    <Notice kind={appCue === 'silent' ? 'warning' : 'info'} testID="setup-test-result">
      {appCue === 'ahead' ? said : `${said} ${t('alerts.tested.alert')}`}
    </Notice>
  );
}

/**
 * Says in run setup whether cues will reach a locked phone. It asks for permission as it appears,
 * because most people go straight to Start, and nothing may ask once the run has begun.
 */
export function AlertsReadiness({ plan }: { readonly plan?: RunPlan }): ReactElement | null {
  const { t } = useTranslation();
  const { askForAlerts, openAlertSettings, startLockedTest, alertRoom } = useAppStore().getState();
  const { alerts, staysAwake, ranLate, running } = useApp((state) => ({
    alerts: state.alerts === 'unasked' ? ('refused' as const) : state.alerts,
    staysAwake: state.staysAwake,
    ranLate: state.alertsRanLate,
    running: isActive(state.run),
  }));
  const lastSec = useMemo(
    () => (plan && alertRoom ? alertsLastSec(plan, alertRoom) : null),
    [plan, alertRoom],
  );
  useEffect(() => void askForAlerts(), [askForAlerts]);
  if (alerts === null) return null;
  if (alerts === 'tabOnly') {
    return <Notice testID="setup-alerts">{t('alerts.readiness.tabOnly')}</Notice>;
  }

  const state = alerts === 'ready' && ranLate ? 'late' : alerts;
  const gap = alerts === 'ready' && lastSec !== null;
  const sentences = [
    t(staysAwake ? 'alerts.readiness.awake' : 'alerts.readiness.alertsOnly'),
    t(`alerts.readiness.${state}`),
    ...(gap ? [t('alerts.readiness.gap', { time: formatDuration(lastSec) })] : []),
  ];
  const test = running ? undefined : { label: t('alerts.test'), onPress: startLockedTest };
  const settings = { label: t('common.openSettings'), onPress: openAlertSettings };
  return (
    <>
      <Notice
        kind={state === 'ready' && staysAwake && !gap ? 'info' : 'warning'}
        action={alerts === 'refused' || alerts === 'inexact' ? settings : test}
        testID="setup-alerts"
      >
        {sentences.join(' ')}
      </Notice>
      <LockedTest />
    </>
  );
}
