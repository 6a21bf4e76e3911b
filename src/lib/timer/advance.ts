import type { Position, Run } from '../schema/run';
import { afterStep } from './position';

function shiftPosition(position: Position, ms: number): Position {
  if (position.state === 'paused') return position;
  return position.state === 'running'
    ? { ...position, stepEndsAt: position.stepEndsAt + ms }
    : { ...position, endedAt: position.endedAt + ms };
}

/**
 * If the clock reads earlier than `seenAt`, it has been set back: moves every time in the run back
 * with it, so that the step gains nothing.
 */
export function followClock(run: Run, seenAt: number, now: number): Run {
  const ms = now - seenAt;
  if (ms >= 0) return run;
  return {
    ...run,
    startedAt: run.startedAt + ms,
    movedAt: run.movedAt + ms,
    position: shiftPosition(run.position, ms),
    history: run.history.map(({ at, from }) => ({ at: at + ms, from: shiftPosition(from, ms) })),
    missed: run.missed && { ...run.missed, endedAt: run.missed.endedAt + ms },
  };
}

/** The run as it stands at `now`. Returns the same object when no step has ended. */
export function advance(stored: Run, now: number): Run {
  const run = followClock(stored, stored.movedAt, now);
  let { position, movedAt } = run;
  while (position.state === 'running' && position.stepEndsAt <= now) {
    movedAt = position.stepEndsAt;
    position = afterStep(run, position);
  }
  return position === run.position ? run : { ...run, position, movedAt };
}

/** Advances over time that nobody watched, and notes the steps that ended in it. */
export function catchUp(before: Run, now: number): Run {
  const run = advance(before, now);
  const left = before.position;
  if (left.state !== 'running' || left.stepEndsAt > now) return run;

  const { state, stepIndex } = run.position;
  const lastIndex = state === 'running' ? stepIndex - 1 : stepIndex;
  const first =
    run.missed?.shown === false
      ? run.missed
      : { stepIndex: left.stepIndex, endedAt: left.stepEndsAt, shown: false };
  return { ...run, missed: { ...first, lastIndex } };
}

/** The app is in front: steps missed from now on get a notice of their own. */
export function markNoticeShown(run: Run): Run {
  return run.missed?.shown === false ? { ...run, missed: { ...run.missed, shown: true } } : run;
}
