import type { Step } from '../schema/recipe';
import type { Run } from '../schema/run';
import { UNDO_MS, undoableJump } from './commands';
import { agitationAhead, drainWarningSec } from './cues';
import { elapsedSec, isTimed, lengthSec, remainingMs } from './position';

export function totalSec(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => sum + step.durationSec, 0);
}

export function secondsSince(at: number, now: number): number {
  return Math.max(0, Math.floor((now - at) / 1000));
}

export interface Countdown {
  /** Time left, rounded up; or, once the step is over, the time since it ended. */
  readonly sec: number;
  readonly overtime: boolean;
  /** The part of the step still to go, from 1 down to 0. */
  readonly share: number;
}

export function countdown(run: Run, now: number): Countdown {
  const { position } = run;
  if (!isTimed(position)) {
    return { sec: secondsSince(position.endedAt, now), overtime: true, share: 0 };
  }
  const sec = Math.ceil(remainingMs(position, now) / 1000);
  return { sec, overtime: false, share: sec / lengthSec(run, position) };
}

/** What the user should be doing. `sec` counts down to the end of an agitation, or to the next. */
export interface Prompt {
  readonly kind: 'agitate' | 'rest' | 'drain' | 'stand' | 'paused' | 'change';
  readonly sec: number | null;
}

export function prompt(run: Run, now: number): Prompt {
  const { position } = run;
  if (position.state === 'paused') return { kind: 'paused', sec: null };
  if (position.state !== 'running') return { kind: 'change', sec: null };

  const sec = Math.floor(elapsedSec(run, position, now));
  const period = agitationAhead(run, position, sec);
  if (period) {
    return period.start <= sec
      ? { kind: 'agitate', sec: period.end - sec }
      : { kind: 'rest', sec: period.start - sec };
  }
  const drain = drainWarningSec(lengthSec(run, position));
  return { kind: drain !== null && sec >= drain ? 'drain' : 'stand', sec: null };
}

function laterSec(run: Run): number {
  return totalSec(run.stepsSnapshot.slice(run.position.stepIndex + 1));
}

/** The clock time at which the last step ends if nothing holds the run up; null while it is held. */
export function finishesAt(run: Run): number | null {
  return run.position.state === 'running' ? run.position.stepEndsAt + laterSec(run) * 1000 : null;
}

/** The time that a paused or waiting run still needs. */
export function heldSec(run: Run): number {
  const { position } = run;
  return laterSec(run) + (position.state === 'paused' ? Math.ceil(position.remainingMs / 1000) : 0);
}

function nextSecond(origin: number, now: number): number {
  return origin + (Math.floor((now - origin) / 1000) + 1) * 1000;
}

/**
 * When something on screen next changes, or null if nothing will. Cues fall on the countdown's
 * seconds, so waking for those is waking for the cues too.
 */
export function nextChangeAt(run: Run, now: number): number | null {
  const { position, missed } = run;
  const jump = undoableJump(run, now);
  const times = jump ? [jump.at + UNDO_MS] : [];
  if (position.state === 'running') times.push(nextSecond(position.stepEndsAt, now));
  else if (position.state === 'waiting') times.push(nextSecond(position.endedAt, now));
  else if (missed) times.push(nextSecond(missed.endedAt, now));
  return times.length > 0 ? Math.min(...times) : null;
}
