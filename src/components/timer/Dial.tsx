import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../lib/schema/run';
import { stepAt } from '../../lib/timer/position';
import { Text } from '../ui/Text';
import { Digits, Ring } from './Countdown';

/** With less room than this the ring goes, so that the digits can stay large. */
const SMALLEST_RING = 200;
/** What the two lines of text need when there is no ring. */
const WORDS_HEIGHT = 46;
const SMALLEST_DIGITS = 44;

/** This step, its countdown and the next step, filling whatever room the screen leaves. */
export function Dial({ run }: { readonly run: Run }): ReactElement {
  const { t } = useTranslation();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const size = Math.min(room.width, room.height);
  const ringed = size >= SMALLEST_RING;
  const { stepIndex, state } = run.position;
  const next = run.stepsSnapshot[stepIndex + 1];
  const words = ringed ? { width: size * 0.68 } : undefined;
  const roomy = size >= 300;
  const digits = ringed
    ? { width: size * 0.8, height: size * 0.42 }
    : {
        width: Math.max(room.width, SMALLEST_RING),
        height: Math.max(SMALLEST_DIGITS, (room.height - WORDS_HEIGHT) / 1.1),
      };

  return (
    <View onLayout={({ nativeEvent: { layout } }) => setRoom(layout)} style={styles.room}>
      {ringed && (
        <View aria-hidden style={styles.layer}>
          <Ring size={size} paused={state === 'paused'} />
        </View>
      )}
      <View style={styles.layer}>
        <Text
          live
          centred
          role="heading"
          variant={roomy ? 'title' : 'heading'}
          numberOfLines={ringed ? 2 : 1}
          testID="timer-step"
          style={words}
        >
          {stepAt(run, stepIndex).name}
        </Text>
        <Digits {...digits} />
        <Text
          centred
          variant={roomy ? 'body' : 'small'}
          tone="muted"
          numberOfLines={ringed ? 2 : 1}
          style={words}
        >
          {next ? t('timer.next', { step: next.name }) : t('timer.lastStep')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: WORDS_HEIGHT + SMALLEST_DIGITS * 1.1 },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
