import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnWidth } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

interface Props {
  readonly children: ReactNode;
  /** A tab bar below already keeps clear of the home bar. */
  readonly aboveTabs?: boolean;
}

/** A whole screen: one column, clear of the system's bars and the keyboard. */
export function Frame({ children, aboveTabs }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const backgroundColor = useTheme().colours.ground;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View
        style={[
          styles.fill,
          styles.column,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
          !aboveTabs && { paddingBottom: bottom },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
});
