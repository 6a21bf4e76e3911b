import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, target } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, useDisabled } from './Touchable';

interface Look {
  readonly tone: ColourName;
  readonly edge?: ColourName;
  readonly fill?: ColourName;
  readonly pressedFill?: ColourName;
}

const looks = {
  primary: {
    tone: 'onAccentFill',
    edge: 'accent',
    fill: 'accentFill',
    pressedFill: 'accentFillPressed',
  },
  secondary: { tone: 'text', edge: 'outline', fill: 'surface' },
  danger: { tone: 'danger', edge: 'outline', fill: 'surface' },
  bare: { tone: 'muted' },
} as const satisfies Record<string, Look>;

interface Props {
  readonly label: string;
  /** What a screen reader says, where the label alone is too short to be clear. */
  readonly spokenLabel?: string;
  readonly onPress: () => void;
  /** Called in place of `onPress` once the button has been held for a second. */
  readonly onHold?: () => void;
  readonly kind?: keyof typeof looks;
  readonly icon?: LucideIcon;
  /** `tile` puts a small label under the icon, and `icon` shows no label. */
  readonly layout?: 'row' | 'tile' | 'icon';
  /** Big enough for wet fingers. */
  readonly large?: boolean;
  /** Takes a quick second tap of its own as meant. */
  readonly repeats?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly testID?: string;
}

export function Button(props: Props): ReactElement {
  const { label, kind = 'secondary', icon, layout = 'row', large } = props;
  const { colours } = useTheme();
  const disabled = useDisabled(props.disabled);
  const usual: Look = looks[kind];
  const look: Look = disabled ? { tone: 'disabled', edge: usual.edge && 'line' } : usual;
  const tileText = kind === 'bare' ? 'tiny' : 'label';

  return (
    <Touchable
      label={props.spokenLabel ?? label}
      onPress={props.onPress}
      onLongPress={props.onHold}
      delayLongPress={1000}
      repeats={props.repeats}
      disabled={disabled}
      fill={look.fill}
      pressedFill={look.pressedFill}
      testID={props.testID}
      style={[
        styles.button,
        styles[layout],
        look.edge && { borderWidth: kind === 'primary' ? 2 : 1, borderColor: colours[look.edge] },
        large && styles.large,
        props.style,
      ]}
    >
      {icon && <Icon icon={icon} tone={look.tone} />}
      {layout !== 'icon' && (
        <Text
          variant={layout === 'tile' ? tileText : large ? 'heading' : 'strong'}
          tone={look.tone}
          centred
          numberOfLines={large ? 2 : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius },
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  tile: { gap: 2, paddingHorizontal: 2 },
  icon: {},
  large: { minHeight: target.timer, minWidth: target.timer },
  label: { flexShrink: 1, maxWidth: '100%' },
});
