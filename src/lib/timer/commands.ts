import type { Jump, Position, Run } from '../schema/run';
import { advance } from './advance';
import { isActive, remainingMs, startOfStep, type Running } from './position';

const EXTENSION_SEC = 30;
export const UNDO_MS = 10_000;

/** Each names its outcome and none toggles, so one that does not apply changes nothing. */
export type Command =
  | 'pause'
  | 'resume'
  | 'continue'
  | 'extend'
  | 'skip'
  | 'back'
  | 'restart'
  | 'undo'
  | 'abandon'
  | 'startAfresh'
  | 'dismissNotice'
  | 'safelightOn'
  | 'safelightOff'
  | 'lock'
  | 'unlock';

/** What run setup decides. */
export type RunPlan = Omit<
  Run,
  'id' | 'touchLocked' | 'startedAt' | 'movedAt' | 'position' | 'history' | 'missed'
>;

export function startRun(plan: RunPlan, id: string, now: number): Run {
  return {
    ...plan,
    id,
    touchLocked: false,
    startedAt: now,
    movedAt: now,
    position: startOfStep(plan, 0, now),
    history: [],
    missed: null,
  };
}

function recentJumps(run: Run, now: number): Jump[] {
  return run.history.filter((jump) => now < jump.at + UNDO_MS);
}

export function undoableJump(run: Run, now: number): Jump | undefined {
  return recentJumps(run, now).at(-1);
}

/**
 * The step to offer afresh after an absence: the film may still be in the bath that ended. A run
 * that waits between steps has not started it yet.
 */
export function stepToStartAfresh({ missed, waitBetweenSteps, stepsSnapshot }: Run): number | null {
  return missed && !waitBetweenSteps && missed.stepIndex + 1 < stepsSnapshot.length
    ? missed.stepIndex + 1
    : null;
}

function frozen(position: Running, now: number): Position {
  const { stepIndex, extendedSec } = position;
  return { state: 'paused', stepIndex, extendedSec, remainingMs: remainingMs(position, now) };
}

function move(run: Run, position: Position, now: number): Run {
  return { ...run, position, movedAt: now };
}

function jump(run: Run, to: Position, now: number): Run {
  const history = [...recentJumps(run, now), { at: now, from: run.position }];
  return { ...move(run, to, now), history, missed: null };
}

/** A paused run stays paused, so that finding the right step costs none of its time. */
function jumpBy(run: Run, steps: number, now: number): Run {
  const { state, stepIndex } = run.position;
  const target = stepIndex + steps;
  if (!isActive(run) || target < 0) return run;
  if (target === run.stepsSnapshot.length) {
    return jump(run, { state: 'finished', stepIndex, endedAt: now }, now);
  }
  const start = startOfStep(run, target, now);
  return jump(run, state === 'paused' ? frozen(start, now) : start, now);
}

function undo(run: Run, now: number): Run {
  const last = undoableJump(run, now);
  if (!last) return run;
  const { from, at } = last;
  const position =
    from.state === 'running' ? { ...from, stepEndsAt: now + remainingMs(from, at) } : from;
  return { ...move(run, position, now), history: run.history.slice(0, -1), missed: null };
}

function extend(run: Run, now: number): Run {
  const { position } = run;
  const ms = EXTENSION_SEC * 1000;
  if (position.state !== 'running' && position.state !== 'paused') return run;
  const longer =
    position.state === 'running'
      ? { ...position, stepEndsAt: position.stepEndsAt + ms }
      : { ...position, remainingMs: position.remainingMs + ms };
  return move(run, { ...longer, extendedSec: position.extendedSec + EXTENSION_SEC }, now);
}

/** The run after a command given at `now`. */
export function applyCommand(before: Run, command: Command, now: number): Run {
  const run = advance(before, now);
  const { position } = run;
  const { stepIndex } = position;
  switch (command) {
    case 'pause':
      return position.state === 'running' ? move(run, frozen(position, now), now) : run;
    case 'resume': {
      if (position.state !== 'paused') return run;
      const { extendedSec } = position;
      const stepEndsAt = now + position.remainingMs;
      return move(run, { state: 'running', stepIndex, extendedSec, stepEndsAt }, now);
    }
    case 'continue':
      return position.state === 'waiting'
        ? { ...move(run, startOfStep(run, stepIndex + 1, now), now), missed: null }
        : run;
    case 'extend':
      return extend(run, now);
    case 'skip':
      return jumpBy(run, 1, now);
    case 'back':
      return jumpBy(run, -1, now);
    case 'restart':
      return jumpBy(run, 0, now);
    case 'undo':
      return undo(run, now);
    case 'abandon': {
      if (!isActive(run)) return run;
      const ended = move(run, { state: 'abandoned', stepIndex, endedAt: now }, now);
      return { ...ended, history: [], missed: null };
    }
    case 'startAfresh': {
      const target = stepToStartAfresh(run);
      return target === null ? run : jump(run, startOfStep(run, target, now), now);
    }
    case 'dismissNotice':
      return run.missed ? { ...run, missed: null } : run;
    case 'safelightOn':
      return run.safelight ? run : { ...run, safelight: true };
    case 'safelightOff':
      return run.safelight ? { ...run, safelight: false, touchLocked: false } : run;
    case 'lock':
      return run.safelight && !run.touchLocked ? { ...run, touchLocked: true } : run;
    case 'unlock':
      return run.touchLocked ? { ...run, touchLocked: false } : run;
  }
}
