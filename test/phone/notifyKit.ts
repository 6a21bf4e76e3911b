/** Stands in for react-native-notify-kit. Every payload goes through the library's own validators. */
import { EventType } from 'react-native-notify-kit/dist/types/Notification.js';
import { AlarmType } from 'react-native-notify-kit/dist/types/Trigger.js';
import validateChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel.js';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger.js';

import { hold, native, nativeWrite, ownedBy, system, type Item } from './system';

export * from 'react-native-notify-kit/dist/types/Notification.js';
export * from 'react-native-notify-kit/dist/types/NotificationAndroid.js';
export * from 'react-native-notify-kit/dist/types/Trigger.js';

const fromHtml = (html = '') =>
  html.replace(/<[^>]*>/g, '').replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

function card(notification: object, at: number, lateMs = 0): Item {
  const payload = validateNotification(notification) as Item['payload'];
  const { channelId, actions = [], timeoutAfter } = payload.android;
  if (!system.channels.has(channelId)) throw new Error(`No channel ${channelId}`);
  return {
    id: payload.id,
    library: 'notifee',
    at,
    firesAt: at + lateMs,
    armed: true,
    title: fromHtml(payload.title),
    body: fromHtml(payload.body),
    sound: system.channels.get(channelId)?.sound ?? null,
    buttons: actions.map((action: Item['payload']) => action.pressAction.id),
    payload,
    expiresAt: timeoutAfter && at + lateMs + timeoutAfter,
  };
}

export const raise = (type: EventType, { payload }: Item, button?: string) =>
  system.events.push({
    type,
    detail: { notification: payload, pressAction: button && { id: button } },
  });

export function display(item: Item) {
  if (system.granted) system.shown.set(item.id, item);
  raise(EventType.DELIVERED, item);
}

/** The call resolves before the service has started, and even if it never does. */
function startService(item: Item) {
  if (!system.inFront) throw new Error('startForegroundService() not allowed');
  raise(EventType.DELIVERED, item);
  if (system.refusesService || system.service !== 'down') return;
  system.service = 'starting';
  const run = () => {
    if (system.service !== 'starting') return;
    system.service = 'up';
    system.handlers.service?.(item.payload as never);
  };
  system.later.push({ at: system.now + 80, run });
}

export default {
  onForegroundEvent: (handler: () => void) => (system.handlers.foreground = handler),
  onBackgroundEvent: (handler: () => void) => (system.handlers.background = handler),
  getNotificationSettings: native(() => ({ android: { alarm: Number(system.exactAlarms) } })),
  createChannel: native((channel: never) => {
    const valid = validateChannel(channel);
    system.channels.set(valid.id, valid);
  }),
  deleteChannel: native((id: string) => system.channels.delete(id)),
  registerForegroundService: (runner: () => void) => (system.handlers.service = runner),
  stopForegroundService: native(() => {
    system.service = 'down';
  }),
  getTriggerNotificationIds: native(() => ownedBy(system.pending, 'notifee').map(({ id }) => id)),
  getDisplayedNotifications: native(() =>
    [...system.shown.values()].map(({ id, library }) => ({ id: library === 'notifee' ? id : '0' })),
  ),
  displayNotification: nativeWrite((notification: object) => {
    const item = card(notification, system.now);
    if (item.payload.android.asForegroundService) startService(item);
    else display(item);
  }),
  createTriggerNotification: nativeWrite((notification: object, trigger: never) => {
    const { timestamp, alarmManager } = validateTrigger(trigger) as Item['payload'];
    const onTime = alarmManager?.type === AlarmType.SET_ALARM_CLOCK;
    const item = card(notification, timestamp, onTime ? 0 : system.lateness(timestamp));
    hold(item);
    raise(EventType.TRIGGER_NOTIFICATION_CREATED, item);
  }),
  cancelTriggerNotification: nativeWrite((id: string) => {
    if (system.pending.get(id)?.library === 'notifee') system.pending.delete(id);
  }),
  cancelDisplayedNotification: nativeWrite((id: string) => {
    if (system.shown.get(id)?.library === 'notifee') system.shown.delete(id);
  }),
};
