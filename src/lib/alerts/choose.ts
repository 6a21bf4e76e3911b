import type { Run } from '../schema/run';
import { startRun, type RunPlan } from '../timer/commands';
import { hasAlert, type AlertKind } from '../timer/cueKinds';
import { cuesAfter, isStepEnd, type Cue } from '../timer/cues';
import { isBathEnd, positionsAhead, startOfStep, startsBath } from '../timer/position';

export interface AlertCue extends Cue {
  readonly kind: AlertKind;
}

export interface Chosen {
  /** In order of time. */
  readonly cues: readonly AlertCue[];
  /** The last one before a cue that has no room; null if all fit. */
  readonly lastBeforeGap: AlertCue | null;
}

/** This share of the room is for whatever comes next, however many step ends lie beyond it. */
const NEAREST_SHARE = 1 / 3;

function nearestCues(run: Run, now: number, count: number): AlertCue[] {
  const cues: AlertCue[] = [];
  for (const cue of cuesAfter(run, now)) {
    if (cues.length === count) break;
    if (hasAlert(cue.kind)) cues.push({ ...cue, kind: cue.kind });
  }
  return cues;
}

/** The cues that get an alert: the nearest few, then step ends, then as many more as fit. */
export function chooseAlerts(run: Run, now: number, room: number): Chosen {
  const nearest = nearestCues(run, now, room + 1);
  if (nearest.length <= room) return { cues: nearest, lastBeforeGap: null };

  const first = nearest.slice(0, Math.ceil(room * NEAREST_SHARE));
  const ends = [...positionsAhead(run)]
    .filter((position) => isBathEnd(run, position))
    .map((position): AlertCue => ({ kind: 'change', at: position.stepEndsAt, position }))
    .filter(({ at }) => at > (first.at(-1)?.at ?? now));
  const others = nearest.slice(first.length).filter((cue) => !isStepEnd(cue));
  const cues = [...first, ...ends, ...others].slice(0, room).sort((a, b) => a.at - b.at);
  const gap = nearest.findIndex(({ at }, index) => at !== cues[index]?.at);
  return { cues, lastBeforeGap: cues[gap - 1] ?? null };
}

/** For how many seconds at the least alerts alone can carry this run; null if they carry all of it. */
export function alertsLastSec(plan: RunPlan, room: number): number | null {
  const run = startRun(plan, 'trial', 0);
  // A run that waits is opened for each bath, and that tops its alerts up.
  const starts =
    plan.betweenBaths === 'wait'
      ? plan.stepsSnapshot.flatMap((_, index) =>
          startsBath(plan, index) ? [startOfStep(plan, index, 0)] : [],
        )
      : [run.position];
  const gaps = starts.flatMap(
    (position) => chooseAlerts({ ...run, position }, 0, room).lastBeforeGap?.at ?? [],
  );
  return gaps.length > 0 ? Math.min(...gaps) / 1000 : null;
}
