import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification as Card,
} from 'react-native-notify-kit';

import { readId, type Notification } from '../../lib/alerts/notification';
import type { Clock } from '../clock';
import { asHtml, hasNotifyKit, QUIET, QUIET_CHANNEL } from './notifyKit';
import { actionFor, TOO_SOON_MS } from './systemAlerts';
import type { Labels, Notifier } from './types';

type Shared = Pick<Notifier, 'listen' | 'prepare' | 'held' | 'schedule' | 'cancel' | 'dismiss'>;

export interface StatusCards extends Shared {
  exactAlarmsOff(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}

const CHANNEL = 'status-2';
/** Its importance was LOW, which a Pixel hides on the lock screen, and cannot be raised. */
const OLD_CHANNEL = 'status-1';

function cardFor(notification: Notification, shownAt: number, labels?: Labels): Card {
  const { id, title, body, runId, action, until, clock } = notification;
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    data: runId ? { runId } : {},
    android: {
      ...QUIET,
      channelId: CHANNEL,
      // Android would otherwise fold it away with the alerts.
      groupId: CHANNEL,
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
  if (!hasNotifyKit()) return null;
  /** Showing a card raises the same event as its alarm does, and must not lead to another sync. */
  const shownByApp = new Set<string>();
  let labels: Labels | undefined;

  return {
    listen({ onAction }) {
      async function handle({ type, detail: { notification, pressAction } }: Event): Promise<void> {
        if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
          await onAction(actionFor(pressAction?.id, notification?.data?.runId));
        } else if (type === EventType.DELIVERED) {
          const id = notification?.id ?? '';
          if (readId(id) && !shownByApp.delete(id)) await onAction({ type: 'wake' });
        }
      }
      notifee.onBackgroundEvent(handle);
      notifee.onForegroundEvent((event) => void handle(event));
    },
    async prepare(newLabels) {
      labels = newLabels;
      await notifee.createChannel({
        ...QUIET_CHANNEL,
        id: CHANNEL,
        name: labels.status,
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.deleteChannel(OLD_CHANNEL);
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
      if (notification.showAt <= now) {
        shownByApp.add(notification.id);
        await notifee.displayNotification(cardFor(notification, now, labels));
        return;
      }
      await notifee.createTriggerNotification(cardFor(notification, notification.showAt, labels), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.showAt, now + TOO_SOON_MS),
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      });
    },
    cancel: (id) => notifee.cancelTriggerNotification(id),
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
  };
}
