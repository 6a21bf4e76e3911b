import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

/** The props that keep any scrolling view within the theme, and its taps alive under a keyboard. */
export function useScrollProps(): ScrollViewProps {
  const { safelight } = useTheme();
  return {
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    // The scroll bar and Android's edge glow are drawn in the system's colours.
    showsVerticalScrollIndicator: !safelight,
    overScrollMode: safelight ? 'never' : 'auto',
  };
}

/** A scrolling column. With `padded`, it is the body of an ordinary screen. */
export function Scroll(props: ScrollViewProps & { readonly padded?: boolean }): ReactElement {
  const { padded, contentContainerStyle, ...rest } = props;
  return (
    <ScrollView
      // So that a keyboard can scroll text that holds no control.
      tabIndex={0}
      {...useScrollProps()}
      {...rest}
      contentContainerStyle={[padded && styles.padded, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ padded: { padding: space.lg, gap: space.xl } });
