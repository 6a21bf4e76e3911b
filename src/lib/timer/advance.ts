import type { Position, Run } from '../schema/run';
import { afterStep, isBathEnd, positionsAhead, type Running } from './position';

function shiftPosition(position: Position, ms: number): Position {
  switch (position.state) {
    case 'running':
      return { ...position, stepEndsAt: position.stepEndsAt + ms };
    case 'paused':
      return { ...position, pausedAt: position.pausedAt + ms };
    default:
      return { ...position, endedAt: position.endedAt + ms };
  }
}

/** Moves every time in the run along with a clock that was changed, so the step keeps its length. */
export function followClock(run: Run, ms: number): Run {
  if (ms === 0) return run;
  return {
    ...run,
    startedAt: run.startedAt + ms,
    movedAt: run.movedAt + ms,
    turnedAt: run.turnedAt === null ? null : run.turnedAt + ms,
    position: shiftPosition(run.position, ms),
    history: run.history.map((jump) => ({
      ...jump,
      at: jump.at + ms,
      from: shiftPosition(jump.from, ms),
    })),
    missed: run.missed && { ...run.missed, endedAt: run.missed.endedAt + ms },
  };
}

/** The run as it stands at `now`. Returns the same object when no step has ended. */
export function advance(stored: Run, now: number): Run {
  const run = followClock(stored, Math.min(0, now - stored.movedAt));
  let { position, movedAt } = run;
  while (position.state === 'running' && position.stepEndsAt <= now) {
    movedAt = position.stepEndsAt;
    position = afterStep(run, position);
  }
  return position === run.position ? run : { ...run, position, movedAt, turnedAt: movedAt };
}

/** The steps that end a bath by `now`. */
function bathsEnded(run: Run, now: number): Running[] {
  const ended: Running[] = [];
  for (const position of positionsAhead(run)) {
    if (position.state !== 'running' || position.stepEndsAt > now) break;
    if (isBathEnd(run, position)) ended.push(position);
  }
  return ended;
}

/**
 * Advances, and keeps the notice of missed steps true. Steps that nobody `watched` end start a
 * notice, or join one that is still unanswered.
 */
export function catchUp(before: Run, now: number, watched: boolean): Run {
  const run = advance(before, now);
  const ended = bathsEnded(before, now);
  const [first, last] = [ended[0], ended.at(-1)];
  if (!first || !last) return run;
  if (watched) return { ...run, missed: run.missed && { ...run.missed, carriedOn: true } };
  const { stepIndex, stepEndsAt: endedAt } = first;
  const notice = run.missed ?? { stepIndex, endedAt, carriedOn: false };
  return { ...run, missed: { ...notice, lastIndex: last.stepIndex } };
}
