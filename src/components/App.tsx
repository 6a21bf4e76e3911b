import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { isSafelightOn } from '../store/safelight';
import type { AppStore } from '../store/types';
import { CrashBoundary } from './app/CrashBoundary';
import { Screens } from './app/Screens';
import { StoreContext, useApp } from './app/storeHooks';
import { SystemBars } from './app/SystemBars';
import { fontFiles } from './theme/fonts';
import { safelightTheme, standardTheme } from './theme/palettes';
import { ThemeContext } from './theme/ThemeContext';
import { DialogHost } from './ui/DialogHost';
import { TouchArea } from './ui/touch/TouchArea';

function Themed(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = useApp((state) => state.ready) && (fontsLoaded || fontError !== null);
  // Black, with the bars hidden, until it is known that the room is not dark.
  const theme = useApp((state) => !state.ready || isSafelightOn(state))
    ? safelightTheme
    : standardTheme;
  const lang = useApp((state) => state.settings.language);
  const catchUp = useApp((state) => state.catchUp);
  const logFailure = useApp((state) => state.logFailure);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  useEffect(() => {
    if (fontError) logFailure('loading the fonts')(fontError);
  }, [fontError, logFailure]);

  return (
    <ThemeContext value={theme}>
      <SystemBars />
      <View
        role="main"
        {...(Platform.OS === 'web' && { lang })}
        style={{ flex: 1, backgroundColor: theme.colours.ground }}
      >
        {ready && (
          <TouchArea catchUp={catchUp}>
            <CrashBoundary onCrash={logFailure('drawing')}>
              <DialogHost>
                <Screens />
              </DialogHost>
            </CrashBoundary>
          </TouchArea>
        )}
      </View>
    </ThemeContext>
  );
}

export function App({ store }: { readonly store: AppStore }): ReactElement {
  return (
    <StoreContext value={store}>
      <I18nextProvider i18n={store.i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed />
        </SafeAreaProvider>
      </I18nextProvider>
    </StoreContext>
  );
}
