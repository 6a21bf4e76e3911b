import { SettingsScreen } from '../settings/SettingsScreen';
import { MoreScreen } from './MoreScreen';

export const moreTab = { More: MoreScreen };
export const moreScreens = { Settings: SettingsScreen };
