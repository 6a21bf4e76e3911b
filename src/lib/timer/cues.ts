import type { Position, Run } from '../schema/run';
import { agitationFrom, DRAIN_SEC, isAgitatedThroughout, type Period } from './agitation';
import type { Command } from './commands';
import type { CueKind } from './cueKinds';
import {
  elapsedSec,
  endsBath,
  isInDeveloper,
  isPouring,
  lengthSec,
  positionsAhead,
  startOfStep,
  stepAt,
  type Running,
  type Timed,
} from './position';

export interface Cue {
  readonly kind: CueKind;
  readonly at: number;
  /** Where the run stands up to the cue. For the end of a step or a pour, that which ends. */
  readonly position: Position;
}

/** A change of bath that is not a reminder. */
export function isStepEnd({ kind, position }: Cue): boolean {
  return kind === 'change' && position.state === 'running';
}

/** A step this short is all pouring, and gets no warning. */
const SHORT_STEP_SEC = 30;
const REMINDER_SEC = { paused: 30, change: 20 };
const REMIND_FOR_SEC = 300;

/** When in the step to get ready to drain; Infinity if it has no such warning. */
export function drainWarningSec(run: Run, position: Timed): number {
  const length = lengthSec(run, position);
  return length > SHORT_STEP_SEC && !position.pouring && endsBath(run, position.stepIndex)
    ? length - DRAIN_SEC
    : Infinity;
}

/** The agitation under way `sec` into the step, or else the next. */
export function agitationAhead(run: Run, position: Timed, sec: number): Period | null {
  if (position.pouring) return null;
  const step = stepAt(run, position.stepIndex);
  const length = lengthSec(run, position);
  return isAgitatedThroughout(step)
    ? { start: 0, end: length }
    : agitationFrom(step.agitation, length, sec);
}

function isAgitatingAt(run: Run, position: Timed, sec: number): boolean {
  const period = agitationAhead(run, position, sec);
  return period !== null && period.start <= sec && sec < drainWarningSec(run, position);
}

/** What sounds as the time runs out. "Change bath" also stands for the next opening agitation. */
function cueAtEnd(run: Run, position: Running): CueKind | null {
  if (position.pouring) return 'agitate';
  if (endsBath(run, position.stepIndex)) return 'change';
  if (isAgitatingAt(run, startOfStep(run, position.stepIndex + 1, 0), 0)) return 'agitate';
  return isAgitatingAt(run, position, lengthSec(run, position) - 1) ? 'rest' : null;
}

function* cuesWhileRunning(run: Run, position: Running, after: number): Generator<Cue> {
  const length = lengthSec(run, position);
  const drain = drainWarningSec(run, position);
  const startedAt = position.stepEndsAt - length * 1000;
  const cue = (kind: CueKind, sec: number): Cue => ({ kind, at: startedAt + sec * 1000, position });

  const from = (after - startedAt) / 1000;
  for (let sec = Math.max(0, from); ;) {
    const period = agitationAhead(run, position, sec);
    if (!period) break;
    const starts = period.start > sec;
    sec = starts ? period.start : period.end;
    // From the warning on, all that is left to do is drain.
    if (sec >= Math.min(drain, length)) break;
    yield cue(starts ? 'agitate' : 'rest', sec);
  }
  if (from < drain && drain < length) yield cue('drain', drain);
  const last = from < length && cueAtEnd(run, position);
  if (last) yield cue(last, length);
}

/** While the run stands still with the film in developer, it keeps saying so. */
function* reminders(run: Run, position: Position, after: number): Generator<Cue> {
  if (position.state !== 'paused' && position.state !== 'waiting') return;
  // During a pour, the film may not have left the bath before it.
  const bath = position.stepIndex - (isPouring(position) ? 1 : 0);
  if (bath < 0 || !isInDeveloper(run, bath)) return;
  const [kind, since] =
    position.state === 'paused'
      ? (['paused', position.pausedAt] as const)
      : (['change', position.endedAt] as const);
  for (let sec = REMINDER_SEC[kind]; sec <= REMIND_FOR_SEC; sec += REMINDER_SEC[kind]) {
    if (since + sec * 1000 > after) yield { kind, at: since + sec * 1000, position };
  }
}

/** Every cue later than `after`, in order, for as far as the run goes by itself. */
export function* cuesAfter(run: Run, after: number): Generator<Cue> {
  for (const position of positionsAhead(run)) {
    if (position.state === 'running') yield* cuesWhileRunning(run, position, after);
    else yield* reminders(run, position, after);
  }
}

export function nextCue(run: Run | null, after: number): Cue | null {
  const [cue = null] = run ? cuesAfter(run, after) : [];
  return cue;
}

/** The cues that fell due after `after`, up to and including `now`. */
export function cuesDue(run: Run, after: number, now: number): Cue[] {
  const due: Cue[] = [];
  for (const cue of cuesAfter(run, after)) {
    if (cue.at > now) break;
    due.push(cue);
  }
  return due;
}

function isAgitating(run: Run, now: number): boolean {
  const { position } = run;
  return (
    position.state === 'running' && isAgitatingAt(run, position, elapsedSec(run, position, now))
  );
}

/** Whether a step that opens with agitation is starting at this very moment. */
export function opensWithAgitation(run: Run, now: number): boolean {
  const { position } = run;
  return (
    position.state === 'running' && elapsedSec(run, position, now) === 0 && isAgitating(run, now)
  );
}

/** The cue that answers a command which has just turned `before` into `run`. */
export function cueOfCommand(before: Run, command: Command, run: Run, now: number): CueKind | null {
  const [from, to] = [before.position, run.position];
  if (to === from) return null;
  if (to.state === 'paused') return from.state === 'paused' ? null : 'paused';
  // Added time can make room for a repeat that was too near the end, or put off the draining.
  if (command === 'extend')
    return isAgitating(run, now) && !isAgitating(before, now) ? 'agitate' : null;
  const endsPour = command === 'skip' && isPouring(from);
  return endsPour || opensWithAgitation(run, now) ? 'agitate' : null;
}
