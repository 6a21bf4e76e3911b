import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/ThemeContext';

export function SystemBars(): ReactElement {
  const { safelight } = useTheme();
  return (
    <>
      <StatusBar style="light" hidden={safelight} />
      <NavigationBar hidden={safelight} />
    </>
  );
}
