import NativeSlider from '@react-native-community/slider';
import { useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Range } from '../../lib/limits';
import { space, target } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Row } from './layout';
import { Text } from './Text';
import { useTouchGuard } from './touch/TouchArea';
import { useDisabled } from './Touchable';

const ARROWS: Readonly<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

interface Props extends Range {
  readonly label: string;
  /** A whole number. */
  readonly value: number;
  /** How to show the value, if not as it is. */
  readonly shown?: string;
  /** Puts the label beside the track, for a value that shows itself elsewhere. */
  readonly inline?: boolean;
  readonly onChange: (value: number) => void;
  /** Called once, as the gesture ends. */
  readonly onDone?: (value: number) => void;
}

export function Slider({
  label,
  value,
  shown,
  inline,
  min,
  max,
  onChange,
  onDone = onChange,
}: Props): ReactElement {
  const { colours } = useTheme();
  const disabled = useDisabled();
  const guard = useTouchGuard();
  // The thumb follows even a tap that is ignored, and only a new slider puts it back.
  const [ignored, setIgnored] = useState(0);
  // A screen reader changes the value with no slide around it, so each change is a whole gesture.
  const sliding = useRef(false);
  // The library takes a value of 0 for no value, so its range is moved to start at 1.
  const shift = 1 - min;
  // The library's browser version takes no keys and names no range.
  const inBrowser = {
    tabIndex: 0 as const,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    onKeyDown({ key }: KeyboardEvent) {
      const step = ARROWS[key];
      if (step && !disabled) onDone(Math.max(min, Math.min(max, value + step * 5)));
    },
  };
  return (
    <View style={inline && styles.inline}>
      <Row aria-hidden style={inline ? styles.beside : styles.above}>
        <Text variant="small" tone="muted" style={{ flexShrink: 1 }}>
          {label}
        </Text>
        {!inline && <Text variant="small">{shown ?? value}</Text>}
      </Row>
      <NativeSlider
        key={ignored}
        {...(Platform.OS === 'web' && inBrowser)}
        aria-label={label}
        accessibilityLabel={label}
        minimumValue={min + shift}
        maximumValue={max + shift}
        step={1}
        disabled={disabled}
        value={value + shift}
        onSlidingStart={() => (sliding.current = true)}
        onValueChange={(next) => {
          if (!guard.ignoresTap()) (sliding.current ? onChange : onDone)(next - shift);
        }}
        onSlidingComplete={(next) => {
          sliding.current = false;
          if (guard.ignoresTap()) setIgnored(ignored + 1);
          else onDone(next - shift);
        }}
        minimumTrackTintColor={colours.accent}
        maximumTrackTintColor={colours.outline}
        thumbTintColor={colours.text}
        style={[{ height: target.plain, outlineColor: colours.text }, inline && { flex: 1 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  above: { justifyContent: 'space-between' },
  inline: { flexDirection: 'row', gap: space.md },
  beside: { maxWidth: '45%' },
});
