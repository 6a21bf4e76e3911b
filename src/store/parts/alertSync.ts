import { changesFor, GRACE_MS, type Change } from '../../lib/alerts/changes';
import { ALERT_DELAY_MS } from '../../lib/alerts/live';
import {
  cueKey,
  identify,
  readIds,
  type Identity,
  type Notification,
} from '../../lib/alerts/notification';
import { planNotifications } from '../../lib/alerts/plan';
import { createFormat } from '../../lib/format';
import { alertKinds } from '../../lib/timer/cueKinds';
import type { Cue } from '../../lib/timer/cues';
import type { Labels, Readiness } from '../../services/alerts/types';
import type { SliceContext } from '../types';
import { createAlertWatch } from './alertWatch';
import { persistently } from './persistently';
import type { Vigil } from './vigil';

export interface AlertSync {
  /** Makes the system's notifications match the run. Nothing else schedules. */
  sync(): Promise<void>;
  /** The app has played this cue, so its alert goes, at once. */
  spend(cue: Cue): Promise<void>;
  /** The user or the clock has changed the run, so no alert for an earlier moment is wanted. */
  outdate(): void;
  /** Whether the alert of a cue that has fallen due is still wanted. */
  isOwed(alert: Identity): boolean;
}

export function createAlertSync(context: SliceContext, vigil: Vigil): AlertSync {
  const { set, get, services, i18n, log } = context;
  const { notifier, clock, presence } = services;
  const { t } = i18n;
  const watch = createAlertWatch(context);
  const played = new Set<string>();
  /** The ids of the alerts that the system holds, as of the latest sync. */
  let known: readonly string[] = [];
  const hastenedAt = new Map<string, number>();
  let outdatedUntil = 0;
  let leftAt: number | null = null;
  let labelledIn: string | undefined;
  /** The readiness under which every alarm was last set, in this process. */
  let armedWhen: Readiness | undefined;
  let cancelCheck: (() => void) | undefined;

  async function label(): Promise<void> {
    if (labelledIn === i18n.language) return;
    const language = i18n.language;
    await notifier.prepare({
      ...Object.fromEntries(alertKinds.map((kind) => [kind, t(`cues.${kind}`)])),
      pause: t('timer.pause'),
      resume: t('timer.resume'),
      status: t('alerts.statusChannel'),
    } as Labels);
    labelledIn = language;
  }

  /** As of the run's own `now`, since a cue after that is still to be played. */
  function plan(): Notification[] {
    const { run, now, settings, deviceLocale, lockedTest } = get();
    const words = { t, format: createFormat({ ...settings, ...deviceLocale }) };
    const all = run ? planNotifications({ run, now, leftAt }, notifier.abilities, words) : [];
    // The app may have been suspended since the run last moved.
    const planned = all.filter(
      ({ kind, showAt, until = Infinity }) => (kind === 'status' ? until : showAt) > clock.now(),
    );
    if (!lockedTest || lockedTest.alertAt <= clock.now()) return planned;
    const text = { title: t('alerts.testTitle'), body: t('alerts.testBody') };
    const [showAt, at] = [lockedTest.alertAt, lockedTest.alertAt - ALERT_DELAY_MS];
    return [...planned, identify({ ...text, kind: 'test', at, showAt })];
  }

  function isOwed(alert: Identity): boolean {
    const { run, lockedTest } = get();
    if (alert.kind === 'test') return lockedTest !== null;
    if (!run || played.has(cueKey(alert))) return false;
    // What the stored run shows of the user's last action, for a process that did not see it.
    const actedAt = run.movedAt === run.turnedAt ? run.startedAt : run.movedAt;
    const happened = !alert.stepEnd || alert.at <= (run.turnedAt ?? 0) || alert.at > get().now;
    return happened && alert.at > Math.max(outdatedUntil, actedAt);
  }

  async function make(change: Change): Promise<void> {
    if (change.type === 'schedule') {
      if (!played.has(cueKey(change.notification))) await notifier.schedule(change.notification);
    } else if (change.type === 'hasten') {
      hastenedAt.set(change.id, clock.now());
      await notifier.hasten?.(change.id);
    } else if (
      change.type === 'cancel' ||
      clock.now() - (hastenedAt.get(change.id) ?? 0) > ALERT_DELAY_MS
    ) {
      // An old alert that has only just been rung is left to finish.
      await notifier[change.type](change.id);
    }
  }

  /** While the app is awake, it sees to it that an alert which is due does ring. */
  function checkLater(pending: readonly Identity[], now: number): void {
    const due = pending.filter((each) => each.kind !== 'status' && each.at <= now && isOwed(each));
    const waits = due.map(({ at }) => at + ALERT_DELAY_MS + GRACE_MS - now).filter((ms) => ms > 0);
    cancelCheck?.();
    if (waits.length > 0) cancelCheck = clock.after(Math.min(...waits), () => void sync());
  }

  async function match(readiness: Readiness): Promise<void> {
    const held = await notifier.held();
    const [now, inFront] = [clock.now(), presence.isInFront()];
    watch.see(held, (alert) => alert.at > outdatedUntil);
    // A lost run's alerts are all that is left of it, so none is cancelled until they have rung.
    if (get().runUnknown && inFront && held.scheduled.length === 0) {
      set({ runUnknown: false });
    }
    leftAt = inFront ? null : (leftAt ?? now);
    // A start with no screen comes from an alarm, which shows that the alarms are still there.
    const rearm = notifier.forgetsAlarms && inFront && armedWhen !== readiness;
    // Where only a sound or a channel is off, the other alerts still do some good.
    const wanted = readiness === 'unasked' ? [] : plan();
    known = [...held.scheduled, ...wanted.map(({ id }) => id)];
    const changes = changesFor(wanted, held, {
      turnedAt: get().run?.turnedAt ?? 0,
      now,
      inFront,
      isOwed,
      rearm,
      live: vigil.isLive(),
      room: notifier.abilities.alerts + notifier.abilities.cards,
      runsLate: notifier.hasten !== undefined,
    }).filter(({ type }) => type === 'schedule' || !get().runUnknown);
    checkLater(readIds(held.scheduled), now);

    // One refusal must not cost the alerts after it.
    const failures: unknown[] = [];
    for (const change of changes) await make(change).catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
    if (rearm) armedWhen = readiness;
  }

  const sync = persistently(context, { doing: 'setting alerts' }, async () => {
    let readiness: Readiness = 'ready';
    let failed = true;
    try {
      await label();
      readiness = await notifier.readiness();
      if (readiness !== 'tabOnly') await match(readiness);
      failed = false;
    } finally {
      const alerts = failed && readiness === 'ready' ? 'failed' : readiness;
      if (alerts !== get().alerts) {
        log.note(`alerts ${alerts}`);
        set({ alerts });
      }
    }
  });

  return {
    sync,
    isOwed,
    outdate() {
      outdatedUntil = clock.now();
      played.clear();
      hastenedAt.clear();
    },
    async spend(cue) {
      // Noted first, so that a sync which is under way cannot put the alert back.
      played.add(cueKey(cue));
      const ids = new Set(known.filter((id) => id.startsWith(`${cueKey(cue)}:`)));
      for (const id of ids) await notifier.cancel(id).catch(log.failure('cancelling an alert'));
      await sync();
    },
  };
}
