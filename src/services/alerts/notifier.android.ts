import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  getAllScheduledNotificationsAsync,
  getNotificationChannelsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { readId } from '../../lib/alerts/notification';
import { alertKinds, type AlertKind } from '../../lib/timer/cueKinds';
import { vibrationPattern } from '../../lib/timer/pulses';
import type { Clock } from '../clock';
import { createStatusCards } from './statusCards';
import { soundOf, systemAlerts, TOO_SOON_MS } from './systemAlerts';
import type { Labels, Notifier } from './types';

/** A channel's sound and vibration are fixed once it exists. To change them, raise the number. */
const channelOf = (cue: AlertKind): string => `${cue}-1`;

async function createChannels(labels: Labels): Promise<void> {
  for (const cue of alertKinds) {
    await setNotificationChannelAsync(channelOf(cue), {
      name: labels[cue],
      // The highest importance that does not pop up over the screen.
      importance: AndroidImportance.DEFAULT,
      sound: `${cue}.wav`,
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: [0, ...vibrationPattern(cue)],
      enableLights: false,
      showBadge: false,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    });
  }
}

async function isAnyCueSilenced(): Promise<boolean> {
  const cueChannels = alertKinds.map(channelOf);
  return (await getNotificationChannelsAsync()).some(
    ({ id, importance }) => cueChannels.includes(id) && importance < AndroidImportance.DEFAULT,
  );
}

/** Rings at `date`, or at once. */
async function ring(
  { id, title, body }: { id: string; title: string | null; body: string | null },
  cue: AlertKind,
  date: number | null,
): Promise<void> {
  const channelId = channelOf(cue);
  await scheduleNotificationAsync({
    identifier: id,
    // Android 7 has no channels, and takes the sound and vibration from here.
    content: { title, body, sound: `${cue}.wav`, vibrate: [0, ...vibrationPattern(cue)] },
    trigger:
      date === null ? { channelId } : { type: SchedulableTriggerInputTypes.DATE, date, channelId },
  });
}

export function createNotifier(clock: Clock): Notifier {
  const cards = createStatusCards(clock);
  const ownerOf = (id: string): Pick<Notifier, 'cancel' | 'dismiss'> =>
    cards && readId(id)?.kind === 'status' ? cards : systemAlerts;

  return {
    // Android allows an app 500 alarms.
    abilities: { alerts: 400, cards: 60 },
    forgetsAlarms: true,
    listen(listener) {
      systemAlerts.listen(listener);
      cards?.listen(listener);
    },
    async prepare(labels) {
      await createChannels(labels);
      await cards?.prepare(labels);
    },
    async readiness() {
      const permission = await systemAlerts.readiness();
      if (permission !== 'ready') return permission;
      if (await isAnyCueSilenced()) return 'refused';
      return (await cards?.exactAlarmsOff()) ? 'inexact' : 'ready';
    },
    ask: systemAlerts.ask,
    openSettings: (reason) =>
      cards && reason === 'inexact' ? cards.openAlarmSettings() : systemAlerts.openSettings(reason),
    async held() {
      const [alerts, status] = await Promise.all([systemAlerts.held(), cards?.held()]);
      return {
        ...alerts,
        scheduled: [...alerts.scheduled, ...(status?.scheduled ?? [])],
        shown: [...new Set([...alerts.shown, ...(status?.shown ?? [])])],
      };
    },
    async schedule(notification) {
      const { kind, showAt } = notification;
      if (kind === 'status') return cards?.schedule(notification);
      await ring(notification, soundOf(kind), Math.max(showAt, clock.now() + TOO_SOON_MS));
    },
    async hasten(id) {
      const kind = readId(id)?.kind;
      const held = (await getAllScheduledNotificationsAsync()).find(
        ({ identifier }) => identifier === id,
      );
      if (!held || !kind || kind === 'status') return;
      // In this order, a kill in between costs a repeat, and not the cue.
      await ring({ id, ...held.content }, soundOf(kind), null);
      await systemAlerts.cancel(id);
    },
    cancel: (id) => ownerOf(id).cancel(id),
    dismiss: (id) => ownerOf(id).dismiss(id),
  };
}
