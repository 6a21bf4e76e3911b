import { defaultSettings, type Settings } from '../lib/schema/settings';
import type { DeviceLocale } from '../services/deviceLocale';
import type { Keeper } from './parts/keeper';
import type { SliceContext } from './types';

export interface SettingsSlice {
  readonly settings: Settings;
  readonly deviceLocale: DeviceLocale;
  /** Applies at once, then saves. */
  changeSettings(change: Partial<Settings>): Promise<boolean>;
}

export function createSettingsSlice(context: SliceContext, keeper: Keeper): SettingsSlice {
  const { get, subscribe, services, i18n } = context;
  subscribe(({ settings }, before) => {
    if (settings.language !== before.settings.language) void i18n.changeLanguage(settings.language);
  });

  return {
    settings: defaultSettings,
    deviceLocale: services.locale,
    changeSettings: async (to) =>
      (await get().attempt('settings', () => keeper.owe([{ name: 'settings', to }]))) !== null,
  };
}
