import { readId } from '../lib/alerts/notification';
import { isActive } from '../lib/timer/position';
import type { Action, Readiness } from '../services/alerts/types';
import type { AlertSync } from './parts/alertSync';
import type { Timer } from './parts/timer';
import { isSafelightOn } from './safelight';
import type { SliceContext } from './types';

/** Long enough to lock the phone. */
export const TEST_ALERT_SEC = 6;

export interface AlertsSlice {
  /** Whether cues will sound with the app out of sight; null until that is known. */
  readonly alerts: Readiness | 'failed' | null;
  /** When the test alert is due; 0 if none has been sent. */
  readonly testAlertAt: number;
  /** Asks for permission if the system still allows asking, but never during a run. */
  askForAlerts(): Promise<void>;
  openAlertSettings(): void;
  sendTestAlert(): Promise<void>;
}

export function createAlertsSlice(
  { set, get, subscribe, services, log }: SliceContext,
  { alerts, timer, launch }: { alerts: AlertSync; timer: Timer; launch: () => Promise<void> },
): AlertsSlice {
  const { notifier, presence, clock } = services;
  const syncAlerts = alerts.sync;

  async function onAction(action: Action): Promise<void> {
    await launch();
    if (action.type !== 'wake' && get().run) get().setTimerOpen(true);
    await ('runId' in action ? timer.command(action.type, action.runId) : timer.wake());
  }

  /** In front, the app plays the cues itself. */
  const shouldShow = (id: string): boolean =>
    !presence.isInFront() || (readId(id)?.kind === 'test' && !isSafelightOn(get()));

  subscribe(({ ready, settings, run, testAlertAt }, before) => {
    if (ready && settings.language !== before.settings.language) void syncAlerts();
    // Once the run has started, the test would be taken for a change of bath.
    if (testAlertAt > 0 && run?.id !== before.run?.id) set({ testAlertAt: 0 });
  });

  notifier.listen({ onAction, shouldShow });

  return {
    alerts: null,
    testAlertAt: 0,
    async askForAlerts() {
      await syncAlerts();
      if (get().alerts !== 'unasked' || isActive(get().run)) return;
      await notifier.ask().catch(log.failure('asking for alerts'));
      await syncAlerts();
    },
    openAlertSettings() {
      const reason = get().alerts === 'inexact' ? 'inexact' : 'refused';
      void get().attempt('alerts', () => notifier.openSettings(reason));
    },
    sendTestAlert() {
      set({ testAlertAt: clock.now() + TEST_ALERT_SEC * 1000 });
      return syncAlerts();
    },
  };
}
