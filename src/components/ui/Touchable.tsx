import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { target } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';

/** Disables every control inside it. */
export const ControlsLocked = createContext(false);

export function useDisabled(disabled?: boolean | null): boolean {
  return use(ControlsLocked) || disabled === true;
}

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls the control. */
  readonly label: string;
  readonly fill?: ColourName;
  readonly pressedFill?: ColourName;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of everything that can be tapped. Press and focus are shown in the theme's colours. */
export function Touchable(props: Props): ReactElement {
  const { label, fill, pressedFill = 'pressed', style, disabled, ...rest } = props;
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      disabled={useDisabled(disabled)}
      style={({ pressed }) => [
        { minHeight: target.plain, minWidth: target.plain, outlineColor: colours.text },
        fill && { backgroundColor: colours[fill] },
        pressed && { backgroundColor: colours[pressedFill] },
        style,
      ]}
    />
  );
}
