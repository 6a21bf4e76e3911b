import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Run } from '../../lib/schema/run';
import type { Command } from '../../lib/timer/commands';
import { stepAt } from '../../lib/timer/position';
import { useApp } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { PromptBand } from './PromptBand';
import { UndoButton, useCanUndo } from './UndoButton';

interface ControlProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'style'> {
  readonly name: Command;
  readonly narrow?: boolean;
}

/** Its props are plain values, so that a change of step draws only the buttons that change. */
const Control = memo(function Control({ name, narrow, ...button }: ControlProps): ReactElement {
  const command = useApp((state) => state.command);
  const tall = useWindowDimensions().height >= 760;
  return (
    <Button
      large
      testID={`timer-${name}`}
      {...button}
      onPress={() => void command(name)}
      style={[narrow ? styles.third : styles.grow, tall && styles.tall]}
    />
  );
});

/** The prompt and the buttons. No button ever moves, so each can be found in the dark. */
export function Controls({ run }: { readonly run: Run }): ReactElement {
  const { t } = useTranslation();
  const canUndo = useCanUndo();
  const { state, stepIndex } = run.position;
  const paused = state === 'paused';

  return (
    <Column gap="md">
      <Row>
        <PromptBand narrow={canUndo} />
        {canUndo && <UndoButton style={styles.third} />}
      </Row>
      <Row>
        <Control
          name="back"
          layout="tile"
          icon={SkipBack}
          label={t('timer.back')}
          spokenLabel={t('timer.backLabel')}
          disabled={stepIndex === 0}
        />
        <Control name="restart" layout="tile" icon={RotateCcw} label={t('timer.restart')} />
        <Control name="skip" layout="tile" icon={SkipForward} label={t('timer.skip')} />
      </Row>
      <Row>
        <Control
          name="extend"
          narrow
          repeats
          label={t('timer.extend')}
          spokenLabel={t('timer.extendLabel')}
          disabled={state === 'waiting'}
        />
        {state === 'waiting' ? (
          <Control
            name="continue"
            kind="primary"
            label={t('timer.continue', { step: stepAt(run, stepIndex + 1).name })}
          />
        ) : (
          <Control
            name={paused ? 'resume' : 'pause'}
            kind={paused ? 'primary' : 'secondary'}
            icon={paused ? Play : Pause}
            label={t(paused ? 'timer.resume' : 'timer.pause')}
            testID="timer-pause"
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  third: { width: '31%' },
  tall: { minHeight: 80 },
});
