import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Navigator } from '../navigation/Navigator';
import { useTheme } from '../theme/ThemeContext';
import { TimerScreen } from '../timer/TimerScreen';
import { useApp } from './storeHooks';

function Tabs({ hidden }: { readonly hidden: boolean }): ReactElement | null {
  const loadLibrary = useApp((state) => state.loadLibrary);
  const loaded = useApp((state) => state.libraryLoaded);
  useEffect(() => void loadLibrary(), [loadLibrary]);
  return loaded ? (
    <View style={hidden ? styles.hidden : styles.fill}>
      <Navigator />
    </View>
  ) : null;
}

/**
 * The timer stands outside the navigator, so a relaunch draws it and nothing else. Tabs that have
 * been opened wait behind it with whatever was typed in them.
 */
export function Screens(): ReactElement {
  const { safelight } = useTheme();
  const showTimer = useApp((state) => state.timerOpen) || safelight;
  const [tabsOpened, setTabsOpened] = useState(false);
  if (!showTimer && !tabsOpened) setTabsOpened(true);
  useEffect(() => {
    if (showTimer) Keyboard.dismiss();
  }, [showTimer]);

  return (
    <>
      {tabsOpened && <Tabs hidden={showTimer} />}
      {showTimer && <TimerScreen />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
