import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly nameOf: (value: Value) => string;
  /** Each option gets this with its value, or what this gives for its value. */
  readonly testID?: string | ((value: Value) => string);
  /** Undefined if none is chosen. */
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, values, nameOf, value, onChange, testID } = props;
  const { colours } = useTheme();
  return (
    <Column gap="xs">
      <Text aria-hidden variant="small" tone="muted">
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label} gap="sm" style={styles.options}>
        {values.map((option) => {
          const chosen = option === value;
          return (
            <Touchable
              key={String(option)}
              role="radio"
              aria-checked={chosen}
              label={nameOf(option)}
              onPress={() => onChange(option)}
              fill={chosen ? 'pressed' : 'surface'}
              pressedFill={chosen ? 'surface' : 'pressed'}
              testID={typeof testID === 'string' ? `${testID}-${String(option)}` : testID?.(option)}
              style={[
                styles.option,
                chosen && styles.chosen,
                { borderColor: chosen ? colours.text : colours.outline },
              ]}
            >
              <Text variant="strong" tone={chosen ? 'text' : 'muted'} centred>
                {nameOf(option)}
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
  // As large as the others, so that choosing moves nothing.
  chosen: { borderWidth: 3, paddingHorizontal: space.md - 2, paddingVertical: space.xs - 2 },
});
