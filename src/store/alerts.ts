import { readId } from '../lib/alerts/notification';
import { isActive } from '../lib/timer/position';
import type { Action, Listener, Readiness } from '../services/alerts/types';
import type { AlertSync } from './parts/alertSync';
import type { Timer } from './parts/timer';
import { isSafelightOn } from './safelight';
import type { SliceContext } from './types';

export interface AlertsSlice {
  /** Whether the system's alerts will ring; null until that is known. */
  readonly alerts: Readiness | 'failed' | null;
  /** An alert of the latest run came late. */
  readonly alertsRanLate: boolean;
  /** How many alerts the system can hold with nothing to top them up; null if something does. */
  readonly alertRoom: number | null;
  /** Asks for permission if the system still allows asking, but never during a run. */
  askForAlerts(): Promise<void>;
  openAlertSettings(): void;
}

export function createAlertsSlice(
  { get, subscribe, services, log }: SliceContext,
  { alerts, timer, launch }: { alerts: AlertSync; timer: Timer; launch: () => Promise<void> },
): AlertsSlice {
  const { notifier, presence } = services;

  async function onAction(action: Action): Promise<void> {
    await launch();
    if (action.type !== 'wake' && get().run) get().setTimerOpen(true);
    await ('runId' in action ? timer.command(action.type, action.runId) : timer.wake());
  }

  /** Being in front does not mean that the cue was played. */
  const onArrival: Listener['onArrival'] = (id) => {
    if (!presence.isInFront()) return 'show';
    const { ready, runUnknown } = get();
    if (ready) timer.tick();
    const alert = readId(id);
    if (!alert || alert.kind === 'status' || !(runUnknown || alerts.isOwed(alert))) return 'drop';
    // The alert obeys the mute switch, and a step's end must be heard.
    if (alert.stepEnd && ready) get().playCue('change');
    // A banner is white.
    return !ready || isSafelightOn(get()) ? 'ring' : 'show';
  };
  notifier.listen({ onAction, onArrival });

  subscribe(({ ready, settings }, before) => {
    if (ready && settings.language !== before.settings.language) void alerts.sync();
  });

  return {
    alerts: null,
    alertsRanLate: false,
    alertRoom: notifier.abilities.cards > 0 ? null : notifier.abilities.alerts || null,
    async askForAlerts() {
      await alerts.sync();
      if (get().alerts !== 'unasked' || isActive(get().run)) return;
      await notifier.ask().catch(log.failure('asking for alerts'));
      await alerts.sync();
    },
    openAlertSettings() {
      const reason = get().alerts === 'inexact' ? 'inexact' : 'refused';
      void get().attempt('alerts', () => notifier.openSettings(reason));
    },
  };
}
