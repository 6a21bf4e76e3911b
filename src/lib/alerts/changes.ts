import { readId, type Identity, type Notification } from './notification';

/** The ids that the system holds for later, and those that it is showing. */
export interface Held {
  readonly scheduled: readonly string[];
  readonly shown: readonly string[];
}

export type Change =
  | { readonly type: 'schedule'; readonly notification: Notification }
  | { readonly type: 'cancel' | 'dismiss'; readonly id: string };

interface Options {
  readonly now: number;
  /** Alerts due by this moment are spent: the app played them, or the user has acted since. */
  readonly spentUntil: number;
  /** The most that may be pending at once. */
  readonly room: number;
  /** Schedules again what the system claims to hold, whose alarms may be gone or inexact. */
  readonly rearm: boolean;
}

/** An ordinary alarm can come this long after its time. */
const LATE_MS = 60_000;

const isStepEnd = ({ kind }: Identity): boolean => kind === 'change';
const own = (ids: readonly string[]): Identity[] => ids.flatMap((id) => readId(id) ?? []);

/**
 * The changes that make the system match the plan, in order. Step ends come first, in case the
 * process dies partway. An unchanged plan needs none.
 */
export function changesFor(plan: readonly Notification[], held: Held, options: Options): Change[] {
  const { now, spentUntil, room, rearm } = options;
  const [scheduled, shown] = [own(held.scheduled), own(held.shown)];
  const due = [...scheduled, ...shown].filter(
    ({ kind, at }) => kind !== 'status' && at > spentUntil && at <= now,
  );
  const newest = Math.max(...due.map(({ at }) => at));
  const kept = new Set(
    [...plan, ...due.filter(({ at }) => at === newest || at > now - LATE_MS)].map(({ id }) => id),
  );
  const present = new Set([...(rearm ? [] : held.scheduled), ...held.shown]);

  const missing = plan.filter(({ id }) => !present.has(id));
  const stale = scheduled.filter(({ id }) => !kept.has(id));
  const [staleEnds, staleOthers] = [
    stale.filter(isStepEnd),
    stale.filter((each) => !isStepEnd(each)),
  ];
  const missingEnds = missing.filter(isStepEnd);
  // An iPhone silently drops what does not fit, so make room for the step ends before adding them.
  const excess = Math.max(0, scheduled.length - staleEnds.length + missingEnds.length - room);

  const cancel = ({ id }: Identity): Change => ({ type: 'cancel', id });
  const schedule = (notification: Notification): Change => ({ type: 'schedule', notification });
  const others = missing.filter((each) => !isStepEnd(each));
  return [
    ...[...staleEnds, ...staleOthers.slice(0, excess)].map(cancel),
    ...missingEnds.map(schedule),
    ...shown.filter(({ id }) => !kept.has(id)).map(({ id }): Change => ({ type: 'dismiss', id })),
    ...staleOthers.slice(excess).map(cancel),
    // The status that is due now goes before the later cues, since someone is looking at it.
    ...[...others.filter(({ at }) => at <= now), ...others.filter(({ at }) => at > now)].map(
      schedule,
    ),
  ];
}
