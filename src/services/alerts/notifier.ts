import {
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
} from 'expo-notifications';

import type { Clock } from '../clock';
import { soundOf, systemAlerts, TOO_SOON_MS } from './systemAlerts';
import type { Notifier } from './types';

/** The iPhone's notifier. Android and the browser have their own. */
export function createNotifier(clock: Clock): Notifier {
  return {
    ...systemAlerts,
    // iOS keeps 64 and drops the rest without a word.
    abilities: { alerts: 60, cards: 0 },
    forgetsAlarms: false,
    async prepare(labels) {
      for (const action of ['pause', 'resume'] as const) {
        // An action that stays in the background is reported finished before JavaScript has run.
        const options = { opensAppToForeground: true };
        await setNotificationCategoryAsync(action, [
          { identifier: action, buttonTitle: labels[action], options },
        ]);
      }
    },
    async schedule({ id, kind, showAt, title, body, runId, action }) {
      // iOS cuts the time to a whole second, which would make the alert early.
      const date = Math.ceil(showAt / 1000) * 1000;
      const now = clock.now();
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: runId ? { runId } : {},
          ...(action && { categoryIdentifier: action }),
          ...(kind === 'status'
            ? { sound: false, interruptionLevel: 'passive' }
            : { sound: `${soundOf(kind)}.wav`, interruptionLevel: 'timeSensitive' }),
        },
        trigger:
          showAt <= now
            ? null
            : {
                type: SchedulableTriggerInputTypes.DATE,
                date: date - now < TOO_SOON_MS ? date + 1000 : date,
              },
      });
    },
  };
}
