import Sun from 'lucide-react-native/icons/sun';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Run } from '../../lib/schema/run';
import { isActive } from '../../lib/timer/position';
import { AlertsBanner } from '../alerts/AlertsBanner';
import { ErrorMessage } from '../app/ErrorMessage';
import { useApp } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { Scroll } from '../ui/Scroll';
import { StatusLine } from '../ui/StatusLine';
import { MissedNotice } from './MissedNotice';

/** Everything the timer has to say. It gives way before the countdown or a control would. */
export function Messages({ run }: { readonly run: Run }): ReactElement {
  const { t } = useTranslation();
  const soundOff = useApp((state) => state.soundOff) && isActive(run);
  const dimmingFailed = useApp((state) => state.dimmingFailed);
  const prepareSound = useApp((state) => state.prepareSound);
  return (
    <Scroll style={styles.messages} contentContainerStyle={styles.list}>
      <ErrorMessage />
      {run.missed && <MissedNotice run={run} missed={run.missed} />}
      {soundOff && (
        <StatusLine icon={VolumeX} onPress={prepareSound}>
          {`${t('timer.soundOff')} ${t('timer.soundOn')}`}
        </StatusLine>
      )}
      {dimmingFailed && <StatusLine icon={Sun}>{t('safelight.notDimmed')}</StatusLine>}
      {isActive(run) && <AlertsBanner />}
    </Scroll>
  );
}

const styles = StyleSheet.create({
  messages: { flexGrow: 0, flexShrink: 1 },
  list: { gap: space.xs },
});
