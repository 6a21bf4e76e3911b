import { Platform } from 'react-native';

import { version } from '../../package.json';

/** The system and the model. Never the name that the user gave the phone. */
function device(): string {
  if (Platform.OS === 'web') return navigator.userAgent;
  const model =
    Platform.OS === 'android' ? [Platform.constants.Manufacturer, Platform.constants.Model] : [];
  return [Platform.OS, Platform.Version, ...model].join(' ');
}

export const readIdentity = (): string => `Film Development Assistant ${version} on ${device()}`;
