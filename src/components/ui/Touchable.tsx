import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { target } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import { useTouchGuard } from './touch/TouchArea';
import { releasedAt } from './touch/touches';

/** Disables every control inside it. */
export const ControlsLocked = createContext(false);

export function useDisabled(disabled?: boolean | null): boolean {
  return use(ControlsLocked) || disabled === true;
}

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls the control. */
  readonly label: string;
  /** Takes a quick second tap of its own as meant, as +30 s does. */
  readonly repeats?: boolean;
  readonly fill?: ColourName;
  readonly pressedFill?: ColourName;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of everything that can be tapped. Press and focus are shown in the theme's colours. */
export function Touchable(props: Props): ReactElement {
  const {
    label,
    fill,
    pressedFill = 'pressed',
    style,
    disabled,
    repeats,
    onPress,
    ...rest
  } = props;
  const { colours } = useTheme();
  const guard = useTouchGuard();
  const ref = useRef<View>(null);

  function press(event: GestureResponderEvent): void {
    const at = releasedAt(event);
    if (at === null) guard.down(null);
    if (at === null || guard.accept(at, repeats ? ref.current : undefined)) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      ref={ref}
      onPress={press}
      disabled={useDisabled(disabled)}
      style={({ pressed }) => [
        styles.control,
        { outlineColor: colours.text },
        fill && { backgroundColor: colours[fill] },
        pressed && { backgroundColor: colours[pressedFill] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A touch whose target is replaced under the finger, as an icon can be, would never end.
  control: { minHeight: target.plain, minWidth: target.plain, pointerEvents: 'box-only' },
});
