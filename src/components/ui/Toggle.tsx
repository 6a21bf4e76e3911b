import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly testID?: string;
}

export function Toggle({ label, hint, value, onChange, testID }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      style={styles.row}
    >
      <Column grow style={styles.words}>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      <View
        style={[
          styles.track,
          value
            ? { borderColor: colours.accent, backgroundColor: colours.accentFill }
            : { borderColor: colours.outline },
          { alignItems: value ? 'flex-end' : 'flex-start' },
        ]}
      >
        <View
          style={[styles.knob, { backgroundColor: value ? colours.onAccentFill : colours.muted }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius },
  words: { gap: 0 },
  track: { width: 52, borderWidth: 2, borderRadius: 16, padding: 4 },
  knob: { width: 20, height: 20, borderRadius: 10 },
});
