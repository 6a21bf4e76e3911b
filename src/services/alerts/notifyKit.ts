import { TurboModuleRegistry } from 'react-native';
import {
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type NotificationAndroid,
} from 'react-native-notify-kit';

export const hasNotifyKit = (): boolean => !!TurboModuleRegistry.get('NotifeeApiModule');

/** notify-kit reads every text as HTML. */
export const asHtml = (text: string): string =>
  text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A channel that names no sound has none. */
export const QUIET_CHANNEL = {
  visibility: AndroidVisibility.PUBLIC,
  lights: false,
  vibration: false,
  badge: false,
};

/** A silent notification that stays, and opens the app. */
export const QUIET: NotificationAndroid = {
  smallIcon: 'notification_icon',
  visibility: AndroidVisibility.PUBLIC,
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
  // Before Android 8 there are no channels, and these keep it quiet and its light off.
  importance: AndroidImportance.LOW,
  defaults: [AndroidDefaults.LIGHTS],
  lights: ['#000000', 1, 1],
  pressAction: { id: 'default', launchActivity: 'default' },
};
