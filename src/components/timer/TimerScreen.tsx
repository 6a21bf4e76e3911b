import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../lib/schema/run';
import { isActive } from '../../lib/timer/position';
import { ErrorMessage } from '../app/ErrorMessage';
import { useApp } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Frame } from '../ui/Frame';
import { Column } from '../ui/layout';
import { Text, TextGrowth } from '../ui/Text';
import { ControlsLocked } from '../ui/Touchable';
import { useBackButton } from '../ui/useBackButton';
import { Controls } from './Controls';
import { Dial } from './Dial';
import { Messages, useCrowded } from './Messages';
import { Progress } from './Progress';
import { RunEnd } from './RunEnd';
import { TopBar } from './TopBar';
import { useAfterTurn } from './useAfterTurn';
import { useLightUp } from './useLightUp';
import { useSafelightNote } from './useSafelightNote';
import { useTurnGuard } from './useTurnGuard';

const RunView = memo(function RunView({ run }: { readonly run: Run }): ReactElement {
  const { position } = run;
  const crowded = useCrowded();
  return (
    <ControlsLocked value={run.touchLocked}>
      <TopBar active={isActive(run)} safelight={run.safelight} locked={run.touchLocked} />
      <Column grow gap="xs" style={styles.body}>
        <Messages active={isActive(run)} />
        {position.state === 'finished' || position.state === 'abandoned' ? (
          <RunEnd run={run} endedAt={position.endedAt} />
        ) : (
          <>
            {!crowded && <Progress run={run} />}
            <Dial run={run} />
            <Controls run={run} />
          </>
        )}
      </Column>
    </ControlsLocked>
  );
});

function CurrentRun(): ReactElement | null {
  const run = useAfterTurn(useApp((state) => state.run));
  return run && <RunView run={run} />;
}

/** Safelight with no run, because it could not be saved or read. */
function Stranded(): ReactElement {
  const { t } = useTranslation();
  const lightUp = useLightUp();
  const leave = useApp((state) => state.leaveStrandedSafelight);
  useBackButton(() => lightUp(leave));
  return (
    <View style={[styles.body, styles.stranded]}>
      <ErrorMessage />
      <Text centred>{t('safelight.stranded')}</Text>
      <Button
        large
        label={t('safelight.off')}
        onPress={() => lightUp(leave)}
        testID="timer-safelight"
      />
    </View>
  );
}

export function TimerScreen(): ReactElement {
  const hasRun = useApp((state) => state.run !== null);
  useSafelightNote();
  useTurnGuard();
  return (
    <TextGrowth value={1.2}>
      <Frame>{hasRun ? <CurrentRun /> : <Stranded />}</Frame>
    </TextGrowth>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.md, paddingBottom: space.md },
  stranded: { flex: 1, justifyContent: 'center', gap: space.lg },
});
