import { createContext, use, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, Text as NativeText, type TextProps } from 'react-native';

import { withoutEmoji } from '../../lib/emoji';
import { typeScale } from '../theme/fonts';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';

/** How far the system's text size may enlarge text. A screen that cannot scroll lowers it. */
export const TextGrowth = createContext(2);

interface Props extends TextProps {
  readonly variant?: keyof typeof typeScale;
  readonly tone?: ColourName;
  readonly centred?: boolean;
  /** Has a screen reader speak the text whenever it changes. */
  readonly live?: boolean;
}

export function Text(props: Props): ReactElement {
  const { variant = 'body', tone = 'text', centred, live, style, ...rest } = props;
  const { colours, safelight } = useTheme();
  const spoken = live && typeof rest.children === 'string' ? rest.children : null;
  useEffect(() => {
    // iOS has no live regions.
    if (spoken && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
    }
  }, [spoken]);

  return (
    <NativeText
      aria-live={live ? 'polite' : undefined}
      maxFontSizeMultiplier={use(TextGrowth)}
      {...rest}
      style={[
        typeScale[variant],
        { color: colours[tone] },
        centred && { textAlign: 'center' },
        // A selection is drawn in the system's colours.
        safelight && { userSelect: 'none' },
        style,
      ]}
    >
      {safelight && typeof rest.children === 'string' ? withoutEmoji(rest.children) : rest.children}
    </NativeText>
  );
}
