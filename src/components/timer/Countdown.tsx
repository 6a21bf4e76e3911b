import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircularProgress } from 'react-native-circular-progress';

import { formatCountdown } from '../../lib/format';
import { countdown } from '../../lib/timer/describe';
import { isPouring } from '../../lib/timer/position';
import { useRun } from '../app/storeHooks';
import { digitsWidth } from '../theme/fonts';
import { useTheme } from '../theme/ThemeContext';
import { Text } from '../ui/Text';
import { useAfterTurn } from './useAfterTurn';

export const DIGITS_LINE_HEIGHT = 1.1;

/** The digits, as large as fits in the box. Time that is no step's own is in the accent colour. */
export function Digits(box: { width: number; height: number }): ReactElement | null {
  const { t } = useTranslation();
  const left = useRun((run, now) => ({ ...countdown(run, now), pouring: isPouring(run.position) }));
  if (!left) return null;
  const text = formatCountdown(left);
  const ems = (text.length - 1) * digitsWidth.digit + digitsWidth.colon;
  const fontSize = Math.floor(Math.min(box.width / ems, box.height));

  return (
    <Text
      role="timer"
      aria-label={t(left.overtime ? 'timer.timeOver' : 'timer.timeLeft', {
        minutes: Math.floor(left.sec / 60),
        seconds: left.sec % 60,
      })}
      variant="display"
      tone={left.overtime || left.pouring ? 'accent' : 'text'}
      allowFontScaling={false}
      testID="timer-countdown"
      style={{
        fontSize,
        lineHeight: Math.ceil(fontSize * DIGITS_LINE_HEIGHT),
        includeFontPadding: false,
      }}
    >
      {text}
    </Text>
  );
}

interface RingProps {
  readonly size: number;
  readonly paused: boolean;
}

const Arc = memo(function Arc({
  size,
  paused,
  share,
}: RingProps & { share: number }): ReactElement {
  const { colours, safelight } = useTheme();
  return (
    <CircularProgress
      size={size}
      width={safelight ? 3 : Math.round(size / 32)}
      backgroundWidth={safelight ? 1 : undefined}
      fill={share * 100}
      rotation={0}
      tintColor={paused ? colours.muted : colours.accent}
      backgroundColor={colours.line}
      dashedTint={{ width: paused ? 6 : 0, gap: paused ? 10 : 0 }}
    />
  );
});

/** What is left of the step. It breaks into dashes while paused, which shows without colour. */
export function Ring(props: RingProps): ReactElement {
  const share = useAfterTurn(useRun((run, now) => countdown(run, now).share));
  return <Arc {...props} share={share ?? 0} />;
}
