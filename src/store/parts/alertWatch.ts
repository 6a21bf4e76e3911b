import { overdueMs } from '../../lib/alerts/changes';
import { readIds, type Identity } from '../../lib/alerts/notification';
import type { Notifier } from '../../services/alerts/types';
import type { SliceContext } from '../types';

/** More than an iPhone's rounding or a busy moment explains. */
const LATE_MS = 5000;

/** Keeps account of how the system has treated the alerts, for the log and the readiness line. */
export interface AlertWatch {
  /** An alert that is not `current` was outdated by the user or the clock, and proves nothing. */
  see(held: Awaited<ReturnType<Notifier['held']>>, current: (alert: Identity) => boolean): void;
}

export function createAlertWatch(context: SliceContext): AlertWatch {
  const { set, get, subscribe, services, log } = context;
  const { repository, clock, presence } = services;
  const seen = new Set<string>();

  function setLate(alertsRanLate: boolean): void {
    if (alertsRanLate === get().alertsRanLate) return;
    set({ alertsRanLate });
    repository.setFlag('late', alertsRanLate).catch(log.failure('noting late alerts'));
  }

  subscribe(({ ready, run, alertsRanLate }, before) => {
    if (ready && !before.ready && !alertsRanLate) {
      repository
        .flag('late')
        .then((late) => late && set({ alertsRanLate: true }), log.failure('reading a flag'));
    }
    if (before.ready && run && run.id !== before.run?.id) {
      seen.clear();
      setLate(false);
    }
  });

  function note(alert: Identity, outcome: 'rang' | 'has not rung', at: number): void {
    const { id } = alert;
    if (alert.kind === 'status' || seen.has(id + outcome)) return;
    const isLate = overdueMs(alert, at) > LATE_MS;
    if (outcome === 'has not rung' && !isLate) return;
    seen.add(id + outcome);
    const due = new Date(alert.at).toISOString();
    log.note(
      `cue ${alert.kind} due ${due}: its alert ${outcome}, ${Math.round(at - alert.at)} ms late`,
    );
    if (isLate) setLate(true);
  }

  return {
    see({ scheduled, shownAt = {} }, current) {
      const now = clock.now();
      const among = (ids: readonly string[]): Identity[] => readIds(ids).filter(current);
      for (const alert of among(Object.keys(shownAt)))
        note(alert, 'rang', shownAt[alert.id] ?? now);
      // In front, an alarm that never came may be one that a force stop cancelled.
      if (presence.isInFront()) return;
      for (const alert of among(scheduled)) note(alert, 'has not rung', now);
      void log.save();
    },
  };
}
