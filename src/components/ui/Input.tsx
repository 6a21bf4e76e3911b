import { use, useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { hasUnit } from '../../lib/input/typed';
import { typeScale } from '../theme/fonts';
import { radius, space, target } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Text, TextGrowth } from './Text';
import { useTouchGuard } from './touch/TouchArea';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** What a screen reader calls the field. */
  readonly label: string;
  /** Shown after the text, inside the box, unless the user has typed one. */
  readonly unit?: string;
  readonly invalid?: boolean;
  readonly large?: boolean;
}

/** The box alone. `TextField` adds a visible label and the error. */
export function Input({ label, unit, invalid, large, ...rest }: InputProps): ReactElement {
  const { colours } = useTheme();
  const guard = useTouchGuard();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = typeScale[large ? 'display' : 'body'];
  const edge = invalid ? colours.danger : focused ? colours.accent : colours.outline;

  return (
    <View style={[styles.box, { backgroundColor: colours.surface, borderColor: edge }]}>
      <TextInput
        aria-label={unit ? `${label} (${unit})` : label}
        aria-invalid={invalid}
        keyboardAppearance="dark"
        placeholderTextColor={colours.muted}
        selectionColor={colours.accent}
        maxFontSizeMultiplier={use(TextGrowth)}
        selectTextOnFocus={rest.inputMode === 'decimal' || rest.inputMode === 'numeric'}
        {...rest}
        onFocus={(event) => {
          // A browser is stopped before it focuses; a phone cannot be.
          if (Platform.OS !== 'web' && guard.ignoresTap()) {
            guard.down(null);
            Keyboard.dismiss();
          }
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colours.text, fontFamily, fontSize },
          unit !== undefined && styles.beforeUnit,
          rest.multiline && styles.multiline,
        ]}
      />
      {unit !== undefined && !hasUnit(rest.value ?? '') && (
        <Text aria-hidden variant={large ? 'figure' : 'small'} tone="muted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target.plain,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineWidth: 0,
  },
  beforeUnit: { paddingRight: 0 },
  multiline: { minHeight: 2 * target.plain, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
});
