import { TurboModuleRegistry } from 'react-native';
import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification as Card,
} from 'react-native-notify-kit';

import type { Notification } from '../../lib/alerts/notification';
import type { Clock } from '../clock';
import { actionFor, TOO_SOON_MS } from './systemAlerts';
import type { Labels, Notifier } from './types';

type Shared = Pick<Notifier, 'listen' | 'prepare' | 'held' | 'schedule' | 'cancel' | 'dismiss'>;

export interface StatusCards extends Shared {
  exactAlarmsOff(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}

const CHANNEL = 'status-1';

/** notify-kit reads every text as HTML. */
const asHtml = (text: string): string =>
  text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function cardFor(notification: Notification, shownAt: number, labels?: Labels): Card {
  const { id, title, body, runId, action, until, clock } = notification;
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    data: runId ? { runId } : {},
    android: {
      channelId: CHANNEL,
      smallIcon: 'notification_icon',
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // Before Android 8 there are no channels, and these keep the card quiet and its light off.
      importance: AndroidImportance.LOW,
      defaults: [AndroidDefaults.LIGHTS],
      lights: ['#000000', 1, 1],
      pressAction: { id: 'default', launchActivity: 'default' },
      ...(action &&
        labels && { actions: [{ title: asHtml(labels[action]), pressAction: { id: action } }] }),
      ...(until !== undefined && { timeoutAfter: Math.max(1, until - shownAt) }),
      ...(clock && {
        showChronometer: true,
        chronometerDirection: clock.direction,
        timestamp: clock.at,
      }),
    },
  };
}

/** Android's silent card with a countdown that the system draws. Null without the native part. */
export function createStatusCards(clock: Clock): StatusCards | null {
  if (!TurboModuleRegistry.get('NotifeeApiModule')) return null;
  /** Showing a card raises the same event as its alarm does, and must not lead to another sync. */
  const shownByApp = new Set<string>();
  let labels: Labels | undefined;

  return {
    listen({ onAction }) {
      async function handle({ type, detail: { notification, pressAction } }: Event): Promise<void> {
        if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
          await onAction(actionFor(pressAction?.id, notification?.data?.runId));
        } else if (type === EventType.DELIVERED && !shownByApp.delete(notification?.id ?? '')) {
          await onAction({ type: 'wake' });
        }
      }
      notifee.onBackgroundEvent(handle);
      notifee.onForegroundEvent((event) => void handle(event));
    },
    async prepare(newLabels) {
      labels = newLabels;
      await notifee.createChannel({
        id: CHANNEL,
        name: labels.status,
        importance: AndroidImportance.LOW,
        visibility: AndroidVisibility.PUBLIC,
        lights: false,
        vibration: false,
        badge: false,
      });
    },
    async exactAlarmsOff() {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm === AndroidNotificationSetting.DISABLED;
    },
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async held() {
      const scheduled = await notifee.getTriggerNotificationIds();
      const shown = await notifee.getDisplayedNotifications();
      return { scheduled, shown: shown.flatMap(({ id }) => id ?? []) };
    },
    async schedule(notification) {
      const now = clock.now();
      if (notification.at <= now) {
        shownByApp.add(notification.id);
        await notifee.displayNotification(cardFor(notification, now, labels));
        return;
      }
      await notifee.createTriggerNotification(cardFor(notification, notification.at, labels), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.at, now + TOO_SOON_MS),
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      });
    },
    cancel: (id) => notifee.cancelTriggerNotification(id),
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
  };
}
