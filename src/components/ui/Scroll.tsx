import { useRef, type ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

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
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  /** Android keeps the focused field in view when the keyboard takes room; iOS does not. */
  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !padded) return;
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, height) => {
      scroll.current?.getNativeScrollRef()?.measureInWindow((_left, top) => {
        const hidden = y + height + 2 * space.xl - (top + layout.height);
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
      });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      // So that a keyboard can scroll text that holds no control.
      tabIndex={0}
      {...useScrollProps()}
      {...rest}
      contentContainerStyle={[padded && styles.padded, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ padded: { padding: space.lg, gap: space.xl } });
