import { defaultSettings, type Settings } from '../lib/schema/settings';
import type { DeviceLocale } from '../services/deviceLocale';
import type { SliceContext } from './types';

export interface SettingsSlice {
  readonly settings: Settings;
  readonly deviceLocale: DeviceLocale;
  /** Applies at once, then saves. */
  changeSettings(change: Partial<Settings>): Promise<boolean>;
}

export function createSettingsSlice(context: SliceContext): SettingsSlice {
  const { set, get, subscribe, services, i18n } = context;
  subscribe(({ settings }, before) => {
    if (settings.language !== before.settings.language) void i18n.changeLanguage(settings.language);
  });

  return {
    settings: defaultSettings,
    deviceLocale: services.locale,
    changeSettings(change) {
      const settings = { ...get().settings, ...change };
      set({ settings });
      return get().reportWrite(services.repository.write('settings', settings));
    },
  };
}
