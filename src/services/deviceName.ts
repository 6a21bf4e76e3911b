import { Platform } from 'react-native';

/** The system and the model, for diagnostics. Never the name that the user gave the phone. */
export function readDeviceName(): string {
  if (Platform.OS === 'web') return navigator.userAgent;
  const model =
    Platform.OS === 'android' ? [Platform.constants.Manufacturer, Platform.constants.Model] : [];
  return [Platform.OS, Platform.Version, ...model].join(' ');
}
