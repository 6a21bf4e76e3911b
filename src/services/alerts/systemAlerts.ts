import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Content } from '../../lib/alerts/notification';
import type { AlertKind } from '../../lib/timer/cueKinds';
import type { Action, Listener, Notifier } from './types';

/** An alarm this close may be past by the time the system gets it, and is then refused or dropped. */
export const TOO_SOON_MS = 100;

/** The cue whose sound an alert plays. */
export function soundOf(kind: Exclude<Content['kind'], 'status'>): AlertKind {
  return kind === 'test' ? 'change' : kind;
}

export function actionFor(button: string | undefined, runId: unknown): Action {
  return (button === 'pause' || button === 'resume') && typeof runId === 'string'
    ? { type: button, runId }
    : { type: 'open' };
}

function listen({ onAction, onArrival }: Listener): void {
  setNotificationHandler({
    async handleNotification({ request }) {
      const arrival = onArrival(request.identifier);
      return {
        shouldShowBanner: arrival === 'show',
        shouldShowList: arrival !== 'drop',
        shouldPlaySound: arrival !== 'drop',
        // Android 7 would otherwise pop it up.
        priority: AndroidNotificationPriority.DEFAULT,
        shouldSetBadge: false,
      };
    },
  });
  function respond({ actionIdentifier, notification }: NotificationResponse): void {
    // Left in place, it would be acted on again if the JavaScript were reloaded.
    clearLastNotificationResponse();
    void onAction(actionFor(actionIdentifier, notification.request.content.data?.runId));
  }
  addNotificationResponseReceivedListener(respond);
  const launchedBy = getLastNotificationResponse();
  if (launchedBy) respond(launchedBy);
}

/** What both phones do through expo-notifications. */
export const systemAlerts: Omit<Notifier, 'abilities' | 'forgetsAlarms' | 'prepare' | 'schedule'> =
  {
    listen,
    async readiness() {
      // Android can report `granted` with the app's notifications switched off; `status` allows for that.
      const { status, canAskAgain, ios } = await getPermissionsAsync();
      if (status === 'granted') return ios?.allowsSound === false ? 'refused' : 'ready';
      return canAskAgain ? 'unasked' : 'refused';
    },
    async ask() {
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSettings: () => openSettings(),
    async held() {
      // In this order, one that is delivered between the two calls is in both lists, not in neither.
      const scheduled = await getAllScheduledNotificationsAsync();
      const shown = await getPresentedNotificationsAsync();
      return {
        scheduled: scheduled.map(({ identifier }) => identifier),
        shown: shown.map(({ request }) => request.identifier),
        shownAt: Object.fromEntries(
          // iOS gives seconds, and Android milliseconds.
          shown.map(({ request, date }) => [
            request.identifier,
            date * (Platform.OS === 'ios' ? 1000 : 1),
          ]),
        ),
      };
    },
    cancel: (id) => cancelScheduledNotificationAsync(id),
    dismiss: (id) => dismissNotificationAsync(id),
  };
