import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../lib/format';
import type { Run } from '../../lib/schema/run';
import { isPouring, stepAt } from '../../lib/timer/position';
import { useRun } from '../app/storeHooks';
import { Text } from '../ui/Text';
import { useRoom } from '../ui/useRoom';
import { Digits, DIGITS_LINE_HEIGHT, Ring } from './Countdown';

/** With less room than this the ring goes, so that the digits can stay large. */
const SMALLEST_RING = 180;
const SMALLEST_DIGITS = 44;
/** Without the ring: the heights of the step's name, of the next step's, and of the least digits. */
const NAME_HEIGHT = 26;
const NEXT_HEIGHT = 20;
const LEAST_HEIGHT = NAME_HEIGHT + SMALLEST_DIGITS * DIGITS_LINE_HEIGHT;

function StepName(props: ComponentProps<typeof Text>): ReactElement {
  const name = useRun((run) => stepAt(run, run.position.stepIndex).name);
  return (
    <Text live centred role="heading" testID="timer-step" {...props}>
      {name}
    </Text>
  );
}

/** This step, its countdown and the next step, filling whatever room the screen leaves. */
export function Dial({ run }: { readonly run: Run }): ReactElement {
  const { t } = useTranslation();
  const [room, measured] = useRoom();
  const size = Math.min(room.width, room.height);
  const ringed = size >= SMALLEST_RING;
  const { stepIndex, state } = run.position;
  const next = run.stepsSnapshot[stepIndex + 1];
  const { durationSec } = stepAt(run, stepIndex);
  const pouring = isPouring(run.position);
  const ahead = next ? t('timer.next', { step: next.name }) : t('timer.lastStep');
  const words = ringed ? { width: size * 0.68 } : undefined;
  const squeezed = room.height > 0 && room.height < LEAST_HEIGHT + NEXT_HEIGHT;
  const roomy = size >= 300;
  const digits = ringed
    ? { width: size * 0.8, height: size * 0.42 }
    : {
        width: Math.max(room.width, SMALLEST_RING),
        height: Math.max(
          SMALLEST_DIGITS,
          (room.height - NAME_HEIGHT - NEXT_HEIGHT) / DIGITS_LINE_HEIGHT,
        ),
      };

  return (
    <View {...measured} style={styles.room}>
      {ringed && (
        <View aria-hidden style={styles.layer} testID="countdown-ring">
          <Ring size={size} paused={state === 'paused'} />
        </View>
      )}
      <View style={styles.layer}>
        <StepName
          variant={roomy ? 'title' : ringed && size < 210 ? 'strong' : 'heading'}
          numberOfLines={ringed ? 2 : 1}
          style={words}
        />
        <Digits {...digits} />
        {!squeezed && (
          <Text
            centred
            variant={roomy ? 'body' : 'small'}
            tone={pouring ? 'accent' : 'muted'}
            numberOfLines={ringed ? 2 : 1}
            style={words}
          >
            {pouring ? t('timer.afterPour', { time: formatDuration(durationSec) }) : ahead}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: LEAST_HEIGHT },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
