import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  readonly label: string;
  readonly options: readonly { value: Value; label: string; testID?: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const { colours } = useTheme();
  return (
    <Column gap="xs">
      <Text aria-hidden variant="small" tone="muted">
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label} gap="sm" style={styles.options}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              label={option.label}
              onPress={() => onChange(option.value)}
              fill={chosen ? 'accentFill' : 'surface'}
              pressedFill={chosen ? 'accentFillPressed' : 'pressed'}
              testID={option.testID}
              style={[styles.option, { borderColor: chosen ? colours.accent : colours.outline }]}
            >
              <Text variant="strong" tone={chosen ? 'onAccentFill' : 'text'} centred>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { flexWrap: 'wrap' },
  option: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius,
  },
});
