import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from './types';

/** Brightness belongs to the app's window. At 0 some phones go blank and others go bright. */
const android: Brightness = {
  ownLevel: () => Promise.resolve(null),
  dim: () => setBrightnessAsync(0.01),
  restore: () => restoreSystemBrightnessAsync(),
};

/** Brightness belongs to the whole phone and outlasts the app, so the app must put it back. */
const ios: Brightness = {
  async ownLevel() {
    const level = await getBrightnessAsync();
    return level > 0 ? level : null;
  },
  dim: () => setBrightnessAsync(0),
  async restore(ownLevel) {
    if (ownLevel !== null) await setBrightnessAsync(ownLevel);
  },
};

export const brightness: Brightness = Platform.OS === 'ios' ? ios : android;
