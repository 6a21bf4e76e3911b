import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';

interface Props {
  /** Import it from `lucide-react-native/icons/<name>`, which leaves the others out of the app. */
  readonly icon: LucideIcon;
  readonly tone?: ColourName;
  readonly size?: number;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = 'text',
  size = 22,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useTheme().colours[tone]} size={size} />
    </View>
  );
});
