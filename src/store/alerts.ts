import { readId } from '../lib/alerts/notification';
import { createSerialQueue } from '../lib/serialQueue';
import { isActive } from '../lib/timer/position';
import type { Action, Readiness } from '../services/alerts/types';
import { createAlertSync } from './alertSync';
import { isSafelightOn } from './safelight';
import type { SliceContext } from './types';

/** Long enough to lock the phone. */
export const TEST_ALERT_SEC = 6;

export interface AlertsSlice {
  /** Whether cues will sound with the app out of sight; null until that is known. */
  readonly alerts: Readiness | 'failed' | null;
  /** When the test alert is due; 0 if none has been sent. */
  readonly testAlertAt: number;
  /** Starts taking notifications' actions. They wait for the launch themselves. */
  listenForActions(): void;
  syncAlerts(): Promise<void>;
  markAlertsSpent(): void;
  /** Asks for permission if the system still allows asking, but never during a run. */
  askForAlerts(): Promise<void>;
  openAlertSettings(): void;
  sendTestAlert(): Promise<void>;
}

export function createAlertsSlice(context: SliceContext): AlertsSlice {
  const { set, get, subscribe, services } = context;
  const { notifier, presence, clock } = services;
  const sync = createAlertSync(context);
  const inTurn = createSerialQueue();
  let waiting: Promise<void> | null = null;

  /** A sync reads the run when its turn comes, so one that is still waiting serves every caller. */
  const syncAlerts = (): Promise<void> =>
    (waiting ??= inTurn(async () => {
      waiting = null;
      set({ alerts: await sync.run() });
    }));

  async function onAction(action: Action): Promise<void> {
    await get().launch();
    if (action.type !== 'wake' && get().run) get().setTimerOpen(true);
    await ('runId' in action ? get().command(action.type, action.runId) : get().wake());
  }

  /** In front, the app plays the cues itself. */
  const shouldShow = (id: string): boolean =>
    !presence.isInFront() || (readId(id)?.kind === 'test' && !isSafelightOn(get()));

  subscribe(({ ready, settings, run, testAlertAt }, before) => {
    if (ready && settings.language !== before.settings.language) void syncAlerts();
    // Once the run has started, the test would be taken for a change of bath.
    if (testAlertAt > 0 && run?.id !== before.run?.id) set({ testAlertAt: 0 });
  });

  return {
    alerts: null,
    testAlertAt: 0,
    syncAlerts,
    markAlertsSpent: sync.markSpent,
    listenForActions: () => notifier.listen({ onAction, shouldShow }),
    async askForAlerts() {
      await syncAlerts();
      if (get().alerts !== 'unasked' || isActive(get().run)) return;
      await notifier.ask().catch(() => undefined);
      await syncAlerts();
    },
    openAlertSettings() {
      const reason = get().alerts === 'inexact' ? 'inexact' : 'refused';
      notifier.openSettings(reason).catch(() => get().report('alerts.readiness.failed'));
    },
    sendTestAlert() {
      set({ testAlertAt: clock.now() + TEST_ALERT_SEC * 1000 });
      return syncAlerts();
    },
  };
}
