/** Stands in for expo-notifications, as its JavaScript, Kotlin and Swift behave. */
import { hold, ios, native, nativeWrite, ownedBy, system, type Item } from './system';

export * from 'expo-notifications/build/NotificationChannelManager.types';
export {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
} from 'expo-notifications/build/Notifications.types';

export const requestOf = ({ id, payload }: Item) => ({ identifier: id, content: payload });

export const setNotificationHandler = ({ handleNotification }: Item['payload']) => {
  system.handlers.present = handleNotification;
};
export const addNotificationResponseReceivedListener = (listener: () => void) => {
  system.handlers.response = listener;
};
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);

export const getPermissionsAsync = native(() => ({
  granted: !ios || system.granted,
  status: system.granted ? 'granted' : system.canAsk ? 'undetermined' : 'denied',
  canAskAgain: system.canAsk,
}));
export const requestPermissionsAsync = native(() => {
  if (system.canAsk) Object.assign(system, { granted: system.allows, canAsk: false });
});
export const getNotificationChannelsAsync = native(() => [...system.channels.values()]);
export const setNotificationChannelAsync = native((id: string, channel: object) => {
  system.channels.set(id, { id, ...channel, ...system.channels.get(id) });
});
export const setNotificationCategoryAsync = native((id: string, actions: Item['payload'][]) => {
  system.categories.set(id, actions);
});

export const getAllScheduledNotificationsAsync = native(() =>
  ownedBy(system.pending, 'expo').map(requestOf),
);
export const getPresentedNotificationsAsync = native(() =>
  [...system.shown.values()].map((item) => ({
    date: (item.shownAt ?? 0) / (ios ? 1000 : 1),
    request:
      item.library === 'expo'
        ? requestOf(item)
        : { identifier: 'expo-notifications://foreign_notifications?id=1' },
  })),
);
export const cancelScheduledNotificationAsync = nativeWrite((id: string) => {
  if (system.pending.get(id)?.library === 'expo') system.pending.delete(id);
});
export const dismissNotificationAsync = nativeWrite((id: string) => {
  if (system.shown.get(id)?.library === 'expo') system.shown.delete(id);
});

export const scheduleNotificationAsync = nativeWrite((request: Item['payload']) => {
  const { identifier: id, content, trigger } = request;
  const at = !trigger?.date
    ? system.now
    : ios
      ? Math.floor(trigger.date / 1000) * 1000
      : trigger.date;
  if (trigger?.date && at <= system.now) {
    if (ios) throw new Error('time interval must be greater than 0');
    return;
  }
  const channel = system.channels.get(trigger?.channelId);
  const sound = ios ? (content.sound ?? 'default') || null : (channel?.sound ?? 'default');
  const item: Item = {
    id,
    library: 'expo',
    at,
    firesAt: at + (ios ? 0 : system.exactAlarms ? system.lateness(at) : 300_000),
    armed: true,
    title: content.title,
    body: content.body,
    sound,
    buttons: (system.categories.get(content.categoryIdentifier) ?? []).map((a) => a.identifier),
    payload: content,
  };
  // With no date it is shown at once, and an alarm under the same id stays set.
  if (trigger?.date) hold(item);
  else system.arriving.push(item);
});
