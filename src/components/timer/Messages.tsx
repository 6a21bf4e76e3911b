import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AlertsBanner } from '../alerts/AlertsBanner';
import { ErrorMessage } from '../app/ErrorMessage';
import { showsOn } from '../app/problemHomes';
import { useApp } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { Scroll } from '../ui/Scroll';
import { StatusLine } from '../ui/StatusLine';
import { MissedNotice } from './MissedNotice';

const SHORT_SCREEN = 700;

function DeviceStatus({ active }: { readonly active: boolean }): ReactElement {
  const { t } = useTranslation();
  const soundOff = useApp((state) => state.soundOff);
  const dimmingFailed = useApp((state) => state.dimmingFailed);
  const clockChanged = useApp((state) => state.clockChanged);
  const prepareSound = useApp((state) => state.prepareSound);
  return (
    <>
      {clockChanged && (
        <StatusLine icon={Clock} testID="timer-clock-changed">
          {t('timer.clockChanged')}
        </StatusLine>
      )}
      {active && soundOff && (
        <StatusLine icon={VolumeX} onPress={prepareSound}>
          {t('timer.soundOffTap')}
        </StatusLine>
      )}
      {dimmingFailed && <StatusLine icon={Sun}>{t('safelight.notDimmed')}</StatusLine>}
      {active && <AlertsBanner />}
    </>
  );
}

const useHasError = (): boolean =>
  useApp(({ problem }) => problem !== null && showsOn(problem.topic, 'Timer'));

/** Whether a notice or an error has taken all the room that a small phone can spare. */
export function useCrowded(): boolean {
  const [hasError, hasNotice] = [useHasError(), useApp(({ run }) => !!run?.missed)];
  return useWindowDimensions().height < SHORT_SCREEN && (hasError || hasNotice);
}

function Missed(): ReactElement | null {
  const run = useApp(({ run: current }) => (current?.missed ? current : null));
  return run?.missed ? <MissedNotice run={run} missed={run.missed} /> : null;
}

/** Everything the timer has to say. It gives way before the countdown or a control would. */
export const Messages = memo(function Messages({
  active,
}: {
  readonly active: boolean;
}): ReactElement {
  const [crowded, hasError] = [useCrowded(), useHasError()];
  return (
    <Scroll style={styles.messages} contentContainerStyle={styles.list}>
      {hasError && <ErrorMessage />}
      <Missed />
      {!crowded && <DeviceStatus active={active} />}
    </Scroll>
  );
});

const styles = StyleSheet.create({
  messages: { flexGrow: 0, flexShrink: 1 },
  list: { gap: space.xs },
});
