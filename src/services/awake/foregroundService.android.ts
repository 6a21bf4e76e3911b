import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import { asHtml, hasNotifyKit, QUIET, QUIET_CHANNEL } from '../alerts/notifyKit';
import type { ForegroundService } from './types';

/** The service takes one notification, under one id, so the changing cards cannot be it. */
const ID = 'awake';
const CHANNEL = 'awake-1';

/** Without it, Android 17 drops audio that is played out of sight, and reports no error. */
export function createForegroundService(): ForegroundService | null {
  if (!hasNotifyKit()) return null;
  let onUp: (() => void) | null = null;
  let finish: (() => void) | null = null;
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        // It may have been stopped again before the system got round to starting it.
        if (!onUp) return resolve();
        finish = resolve;
        onUp();
      }),
  );

  return {
    isUp: () => finish !== null,
    async start(title, listener) {
      onUp = listener;
      await notifee.createChannel({
        ...QUIET_CHANNEL,
        id: CHANNEL,
        name: title,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: ID,
        title: asHtml(title),
        android: {
          ...QUIET,
          channelId: CHANNEL,
          groupId: CHANNEL,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
          ],
        },
      });
    },
    async stop() {
      const running = finish;
      [onUp, finish] = [null, null];
      await notifee.stopForegroundService().finally(() => running?.());
    },
  };
}
