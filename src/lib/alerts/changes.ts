import { ALERT_DELAY_MS } from './live';
import { readIds, type Identity, type Notification } from './notification';

/** The ids that the system holds for later, and those that it is showing. */
export interface Held {
  readonly scheduled: readonly string[];
  readonly shown: readonly string[];
}

/** `hasten` rings an alert now that the system is still holding. */
export type Change =
  | { readonly type: 'schedule'; readonly notification: Notification }
  | { readonly type: 'cancel' | 'dismiss' | 'hasten'; readonly id: string };

export interface Options {
  readonly now: number;
  /** When the clock last changed the step. */
  readonly turnedAt: number;
  readonly inFront: boolean;
  /** Whether the app may still play a cue that is due. */
  readonly live: boolean;
  /** Whether the alert of a cue that has fallen due is still wanted. */
  readonly isOwed: (alert: Identity) => boolean;
  /** The most that may be pending at once. */
  readonly room: number;
  /** Whether the system's alarms can run late. */
  readonly runsLate: boolean;
  /** Schedules again what the system claims to hold, whose alarms may be gone or inexact. */
  readonly rearm: boolean;
}

/** An alert that has not rung this long after its time is late. */
export const GRACE_MS = 2000;
/** To someone who is looking at the timer, a cue this old says less than the screen does. */
const OUTDATED_IN_FRONT_MS = 60_000;
/** An alert that a newer cue has overtaken is left to its alarm for this long, and then dropped. */
const OVERTAKEN_MS = 20_000;
/** Dismissing an alert cuts its sound short. */
const RINGING_MS = ALERT_DELAY_MS + GRACE_MS + 5000;

/** Step ends come first, in case the process dies partway. */
function stepEndsAndOthers<Item extends Identity>(items: readonly Item[]): [Item[], Item[]] {
  return [items.filter(({ stepEnd }) => stepEnd), items.filter(({ stepEnd }) => !stepEnd)];
}

/** How long after its time an alert still has not rung. */
export const overdueMs = ({ at }: Identity, now: number): number => now - at - ALERT_DELAY_MS;

/** Of the alerts whose cues are past, the ones that stay and the ones to ring now. */
function dueAlerts(held: Held, options: Options): { kept: Identity[]; late: Identity[] } {
  const { now, turnedAt, inFront, live, isOwed, runsLate } = options;
  const isDue = (each: Identity): boolean =>
    each.kind !== 'status' && each.at <= now && isOwed(each);
  const waiting = readIds(held.scheduled).filter(
    (each) => isDue(each) && !(inFront && now - each.at > OUTDATED_IN_FRONT_MS),
  );
  // Android can silence an alert while an earlier one shows, so only the newest stays for long.
  const rung = readIds(held.shown).filter(isDue);
  const newest = inFront ? Infinity : Math.max(...rung.map(({ at }) => at));
  const showing = rung.filter(({ at }) => at === newest || now - at < RINGING_MS);
  // In Fallback this wake may be the last for a while, and nobody else will sound the cue.
  const isLate = (each: Identity): boolean =>
    runsLate && !held.shown.includes(each.id) && (!live || overdueMs(each, now) >= GRACE_MS);
  const [ends, others] = stepEndsAndOthers(waiting);
  const latest = Math.max(turnedAt, ...others.map(({ at }) => at));
  const stillTrue = others.filter(({ at }) => at === latest);
  const recent = others.filter((each) => overdueMs(each, now) < OVERTAKEN_MS);
  // One sound at a time: after "change bath", an overdue "drain" would be obeyed.
  const late = ends.some(isLate) ? ends.filter(isLate) : stillTrue.filter(isLate);
  return { kept: [...ends, ...stillTrue, ...recent, ...showing], late };
}

/** The changes that make the system match the plan, in order. An unchanged plan needs none. */
export function changesFor(plan: readonly Notification[], held: Held, options: Options): Change[] {
  const { now, room, rearm } = options;
  const due = dueAlerts(held, options);
  const kept = new Set([...plan, ...due.kept].map(({ id }) => id));
  const isStale = ({ id }: Identity): boolean => !kept.has(id);
  const present = new Set([...(rearm ? [] : held.scheduled), ...held.shown]);
  const scheduled = readIds(held.scheduled);

  const [staleEnds, staleOthers] = stepEndsAndOthers(scheduled.filter(isStale));
  const [missingEnds, others] = stepEndsAndOthers(plan.filter(({ id }) => !present.has(id)));
  // An iPhone silently drops what does not fit, so make room for the step ends before adding them.
  const excess = Math.max(0, scheduled.length - staleEnds.length + missingEnds.length - room);

  const to =
    (type: 'cancel' | 'dismiss' | 'hasten') =>
    ({ id }: Identity): Change => ({ type, id });
  const schedule = (notification: Notification): Change => ({ type: 'schedule', notification });
  return [
    ...[...staleEnds, ...staleOthers.slice(0, excess)].map(to('cancel')),
    ...missingEnds.map(schedule),
    ...readIds(held.shown).filter(isStale).map(to('dismiss')),
    ...due.late.map(to('hasten')),
    ...staleOthers.slice(excess).map(to('cancel')),
    // The status that is due now goes before the later cues, since someone is looking at it.
    ...[...others.filter(({ at }) => at <= now), ...others.filter(({ at }) => at > now)].map(
      schedule,
    ),
  ];
}
