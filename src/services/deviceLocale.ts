import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** Such as "de". */
  readonly languageCode: string | null;
  readonly uses24HourClock: boolean;
}

export function readDeviceLocale(): DeviceLocale {
  return {
    languageCode: getLocales()[0].languageCode,
    // A browser has no such setting, only its locale's custom.
    uses24HourClock:
      getCalendars()[0].uses24hourClock ??
      !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}
