import { requireNativeModule } from 'expo';
import { setStatusBarHidden, StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import { useTheme } from '../theme/ThemeContext';
import { useApp } from './storeHooks';

interface NavigationBarModule {
  setHidden(hidden: boolean): Promise<void>;
}

/**
 * Android can bring its bars back while the app is away, and a re-created window starts with them
 * hidden. expo-navigation-bar's own API drops a call that repeats the last one, hence its module.
 */
function useAndroidBars(hidden: boolean): void {
  const logFailure = useApp((state) => state.logFailure);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const apply = (): void => {
      setStatusBarHidden(hidden);
      requireNativeModule<NavigationBarModule>('ExpoNavigationBar')
        .setHidden(hidden)
        // It rejects while there is no window, and the next return tries again.
        .catch(logFailure('hiding the navigation bar'));
    };
    apply();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') apply();
    });
    return () => subscription.remove();
  }, [hidden, logFailure]);
}

/**
 * iOS asks the newest native screen about its status bar and home indicator, so this is an empty
 * one. The call that hides the bar for the whole app is deprecated, and may do nothing in iOS 27.
 */
function IosBars({ hidden }: { readonly hidden: boolean }): ReactElement {
  return (
    <ScreenStack aria-hidden pointerEvents="none" style={styles.speck}>
      <ScreenStackItem
        screenId="bars"
        statusBarHidden={hidden}
        statusBarStyle="light"
        statusBarAnimation="none"
        homeIndicatorHidden={hidden}
        headerConfig={{ hidden: true }}
      />
    </ScreenStack>
  );
}

/** The system draws its bars in white, so safelight hides them. */
export function SystemBars(): ReactElement {
  const { safelight } = useTheme();
  useAndroidBars(safelight);
  return Platform.OS === 'ios' ? (
    // Made anew at each change, so that it is the newest.
    <IosBars key={String(safelight)} hidden={safelight} />
  ) : (
    <StatusBar style="light" hidden={safelight} />
  );
}

const styles = StyleSheet.create({ speck: { position: 'absolute', width: 1, height: 1 } });
