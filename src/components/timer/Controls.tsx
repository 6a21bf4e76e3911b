import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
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

/** The prompt and the buttons. No button ever moves, so each can be found in the dark. */
export function Controls({ run }: { readonly run: Run }): ReactElement {
  const { t } = useTranslation();
  const command = useApp((state) => state.command);
  const canUndo = useCanUndo();
  const height = useWindowDimensions().height >= 760 ? styles.tall : undefined;
  const { state, stepIndex } = run.position;
  const paused = state === 'paused';
  const on = (name: Command): { onPress: () => void; large: true } => ({
    onPress: () => void command(name),
    large: true,
  });
  const tile = { layout: 'tile' as const, style: [styles.grow, height] };

  return (
    <Column gap="md">
      <Row>
        <PromptBand narrow={canUndo} />
        {canUndo && <UndoButton style={styles.third} />}
      </Row>
      <Row>
        <Button
          {...on('back')}
          {...tile}
          icon={SkipBack}
          label={t('timer.back')}
          spokenLabel={t('timer.backLabel')}
          disabled={stepIndex === 0}
          testID="timer-back"
        />
        <Button
          {...on('restart')}
          {...tile}
          icon={RotateCcw}
          label={t('timer.restart')}
          testID="timer-restart"
        />
        <Button
          {...on('skip')}
          {...tile}
          icon={SkipForward}
          label={t('timer.skip')}
          testID="timer-skip"
        />
      </Row>
      <Row>
        <Button
          {...on('extend')}
          label={t('timer.extend')}
          spokenLabel={t('timer.extendLabel')}
          disabled={state === 'waiting'}
          testID="timer-extend"
          style={[styles.third, height]}
        />
        {state === 'waiting' ? (
          <Button
            {...on('continue')}
            kind="primary"
            label={t('timer.continue', { step: stepAt(run, stepIndex + 1).name })}
            testID="timer-continue"
            style={tile.style}
          />
        ) : (
          <Button
            {...on(paused ? 'resume' : 'pause')}
            kind={paused ? 'primary' : 'secondary'}
            icon={paused ? Play : Pause}
            label={t(paused ? 'timer.resume' : 'timer.pause')}
            testID="timer-pause"
            style={tile.style}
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
