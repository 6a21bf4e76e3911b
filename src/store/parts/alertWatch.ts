import { overdueMs } from '../../lib/alerts/changes';
import { readId } from '../../lib/alerts/notification';
import type { Notifier } from '../../services/alerts/types';
import type { SliceContext } from '../types';

/** More than an iPhone's rounding or a busy moment explains. */
const LATE_MS = 5000;

/** Keeps account of how the system has treated the alerts, for the log and the readiness line. */
export interface AlertWatch {
  see(held: Awaited<ReturnType<Notifier['held']>>): void;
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

  function note(id: string, outcome: 'rang' | 'has not rung', at: number): void {
    const alert = readId(id);
    if (!alert || alert.kind === 'status' || seen.has(id + outcome)) return;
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
    see({ scheduled, shownAt = {} }) {
      for (const [id, at] of Object.entries(shownAt)) note(id, 'rang', at);
      // In front, an alarm that never came may be one that a force stop cancelled.
      if (!presence.isInFront()) for (const id of scheduled) note(id, 'has not rung', clock.now());
      if (!presence.isInFront()) void log.save();
    },
  };
}
