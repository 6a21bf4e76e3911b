import type { ExpoConfig } from 'expo/config';

import scannerPlugins from './config/scanner.json';

const BLACK = '#000000';

const config: ExpoConfig = {
  name: 'Film Development Assistant',
  slug: 'film-development-assistant',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-system-ui',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // A relaunch in a darkroom is black and dim red from its first frame.
    [
      'expo-splash-screen',
      { backgroundColor: BLACK, image: './assets/splash.png', imageWidth: 96 },
    ],
    ['expo-status-bar', { hidden: true, style: 'light' }],
    ['expo-navigation-bar', { hidden: true, enforceContrast: false }],
    ...(scannerPlugins as NonNullable<ExpoConfig['plugins']>),
  ],
};

export default config;
