import type { Step } from '../schema/recipe';
import type { Run } from '../schema/run';
import { UNDO_MS, undoableJump } from './commands';
import { agitationAhead, drainWarningSec, nextCue } from './cues';
import {
  elapsedSec,
  endsBath,
  isPouring,
  isTimed,
  lengthSec,
  pourSec,
  remainingMs,
} from './position';

export function totalSec(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => sum + step.durationSec, 0);
}

/** The run's steps with the times that they were given: adjusted, plus what +30 s added. */
export function stepsAsRun({ stepsSnapshot, addedSec }: Run): Step[] {
  return stepsSnapshot.map((step, index) => ({
    ...step,
    durationSec: step.durationSec + (addedSec[index] ?? 0),
  }));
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
  readonly kind: 'agitate' | 'rest' | 'drain' | 'stand' | 'paused' | 'change' | 'pour';
  readonly sec: number | null;
}

export function prompt(run: Run, now: number): Prompt {
  const { position } = run;
  if (position.state === 'paused') return { kind: 'paused', sec: null };
  if (position.state !== 'running') return { kind: 'change', sec: null };
  if (position.pouring) return { kind: 'pour', sec: null };

  const sec = Math.floor(elapsedSec(run, position, now));
  if (sec >= drainWarningSec(run, position)) return { kind: 'drain', sec: null };
  const period = agitationAhead(run, position, sec);
  if (!period) return { kind: 'stand', sec: null };
  return period.start <= sec
    ? { kind: 'agitate', sec: period.end - sec }
    : { kind: 'rest', sec: period.start - sec };
}

const CHANGE_SHOWN_SEC = 10;

/** Whether a step has just run into this one, or into its pour, and the bath is to be changed. */
export function isChangingBath(run: Run, now: number): boolean {
  const { position, turnedAt } = run;
  if (position.state !== 'running' || turnedAt === null || position.stepIndex === 0) return false;
  return (
    position.pouring ||
    (run.betweenBaths === 0 &&
      endsBath(run, position.stepIndex - 1) &&
      elapsedSec(run, position, now) < CHANGE_SHOWN_SEC)
  );
}

/** The time that follows what is counting down now. */
function laterSec(run: Run): number {
  const { position, stepsSnapshot } = run;
  return stepsSnapshot.reduce((sum, { durationSec }, index) => {
    if (index > position.stepIndex) return sum + pourSec(run, index) + durationSec;
    return index === position.stepIndex && isPouring(position) ? sum + durationSec : sum;
  }, 0);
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

/** When something on screen next changes or a cue is due, or null if neither will happen. */
export function nextChangeAt(run: Run, now: number): number | null {
  const { position, missed } = run;
  const jump = undoableJump(run, now);
  const times = jump ? [jump.at + UNDO_MS] : [];
  const cue = nextCue(run, now);
  if (cue) times.push(cue.at);
  if (position.state === 'running') times.push(nextSecond(position.stepEndsAt, now));
  else if (position.state === 'waiting') times.push(nextSecond(position.endedAt, now));
  else if (missed) times.push(nextSecond(missed.endedAt, now));
  return times.length > 0 ? Math.min(...times) : null;
}
