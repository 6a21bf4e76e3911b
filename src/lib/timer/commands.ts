import type { Jump, Position, Run } from '../schema/run';
import { advance } from './advance';
import {
  isActive,
  isPouring,
  isTimed,
  remainingMs,
  startOfPour,
  startOfStep,
  type Running,
} from './position';

const EXTENSION_SEC = 30;
export const UNDO_MS = 10_000;

/** None toggles, so a Pause that comes twice or late cannot resume. */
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
  | 'id'
  | 'touchLocked'
  | 'startedAt'
  | 'movedAt'
  | 'turnedAt'
  | 'position'
  | 'addedSec'
  | 'history'
  | 'missed'
>;

export function startRun(plan: RunPlan, id: string, now: number): Run {
  return {
    ...plan,
    id,
    touchLocked: false,
    startedAt: now,
    movedAt: now,
    turnedAt: null,
    position: startOfPour(plan, 0, now),
    addedSec: [],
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
export function stepToStartAfresh({ missed, betweenBaths, stepsSnapshot }: Run): number | null {
  if (!missed || missed.carriedOn || betweenBaths === 'wait') return null;
  return missed.stepIndex + 1 < stepsSnapshot.length ? missed.stepIndex + 1 : null;
}

function frozen(position: Running, now: number): Position {
  const { stepEndsAt, ...place } = position;
  return { ...place, state: 'paused', remainingMs: stepEndsAt - now, pausedAt: now };
}

function move(run: Run, position: Position, now: number): Run {
  return { ...run, position, movedAt: now };
}

/** Moves to another step, or another time in this one, at the user's word. */
function leap(run: Run, position: Position, now: number): Run {
  return { ...move(run, position, now), turnedAt: null, missed: null };
}

function jump(run: Run, to: Position, now: number): Run {
  const { position: from, addedSec } = run;
  return {
    ...leap(run, to, now),
    // The steps from here on are run anew.
    addedSec: isTimed(to) ? addedSec.slice(0, to.stepIndex) : addedSec,
    history: [...recentJumps(run, now), { at: now, from, addedSec }],
  };
}

/** A paused run stays paused, so that finding the right step costs none of its time. */
function jumpTo(run: Run, target: number, now: number, start = startOfStep): Run {
  const { state, stepIndex } = run.position;
  if (!isActive(run) || target < 0) return run;
  if (target === run.stepsSnapshot.length) {
    return jump(run, { state: 'finished', stepIndex, endedAt: now }, now);
  }
  const position = start(run, target, now);
  return jump(run, state === 'paused' ? frozen(position, now) : position, now);
}

function undo(run: Run, now: number): Run {
  const last = undoableJump(run, now);
  if (!last) return run;
  const { from, at, addedSec } = last;
  let position = from;
  if (from.state === 'running') position = { ...from, stepEndsAt: now + remainingMs(from, at) };
  return { ...leap(run, position, now), addedSec, history: run.history.slice(0, -1) };
}

function extend(run: Run, now: number): Run {
  const { position } = run;
  if (!isTimed(position)) return run;
  const { stepIndex, pouring } = position;
  const extendedSec = position.extendedSec + EXTENSION_SEC;
  const ms = EXTENSION_SEC * 1000;
  const longer =
    position.state === 'running'
      ? { ...position, extendedSec, stepEndsAt: position.stepEndsAt + ms }
      : { ...position, extendedSec, remainingMs: position.remainingMs + ms };
  const earlier = Array.from({ length: stepIndex }, (_, index) => run.addedSec[index] ?? 0);
  return { ...move(run, longer, now), addedSec: pouring ? earlier : [...earlier, extendedSec] };
}

/** The run after a command given at `now`. */
export function applyCommand(before: Run, command: Command, now: number): Run {
  const run = advance(before, now);
  const { position } = run;
  const { stepIndex } = position;
  const pouring = isPouring(position);
  switch (command) {
    case 'pause':
      return position.state === 'running' ? move(run, frozen(position, now), now) : run;
    case 'resume': {
      if (position.state !== 'paused') return run;
      const { extendedSec } = position;
      const stepEndsAt = now + position.remainingMs;
      return move(run, { state: 'running', stepIndex, pouring, extendedSec, stepEndsAt }, now);
    }
    case 'continue':
      return position.state === 'waiting'
        ? leap(run, startOfStep(run, stepIndex + 1, now), now)
        : run;
    case 'extend':
      return extend(run, now);
    case 'skip':
      return jumpTo(run, pouring ? stepIndex : stepIndex + 1, now);
    case 'back':
      return jumpTo(run, stepIndex - 1, now);
    case 'restart':
      return jumpTo(run, stepIndex, now, pouring ? startOfPour : startOfStep);
    case 'undo':
      return undo(run, now);
    case 'abandon':
      return isActive(run)
        ? { ...leap(run, { state: 'abandoned', stepIndex, endedAt: now }, now), history: [] }
        : run;
    case 'startAfresh': {
      const target = stepToStartAfresh(run);
      return target === null ? run : jump(run, startOfStep(run, target, now), now);
    }
    case 'dismissNotice':
      return run.missed ? { ...run, missed: null } : run;
    case 'safelightOn':
      return run.safelight ? run : { ...run, safelight: true };
    case 'safelightOff':
      return run.safelight ? { ...run, safelight: false } : run;
    case 'lock':
      return run.touchLocked ? run : { ...run, touchLocked: true };
    case 'unlock':
      return run.touchLocked ? { ...run, touchLocked: false } : run;
  }
}
