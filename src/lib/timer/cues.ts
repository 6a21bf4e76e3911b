import type { Position, Run } from '../schema/run';
import { agitationFrom, DRAIN_SEC, type Period } from './agitation';
import type { Command } from './commands';
import { afterStep, elapsedSec, lengthSec, stepAt, type Running, type Timed } from './position';

export const cueKinds = ['agitate', 'rest', 'drain', 'change'] as const;
export type CueKind = (typeof cueKinds)[number];

export interface Cue {
  readonly kind: CueKind;
  readonly at: number;
  /** The step it sounds in; for `change`, the step that ends. */
  readonly step: Running;
}

/** A step this short is all pouring, and gets no warning. */
const SHORT_STEP_SEC = 30;

/** When in a step of this length to get ready to drain. */
export function drainWarningSec(length: number): number | null {
  return length > SHORT_STEP_SEC ? length - DRAIN_SEC : null;
}

export function agitationAhead(run: Run, position: Timed, sec: number): Period | null {
  return agitationFrom(stepAt(run, position.stepIndex).agitation, lengthSec(run, position), sec);
}

/** The step's first cue after `sec`. Of two due together, the more urgent one sounds. */
function nextInStep(run: Run, position: Running, sec: number): [CueKind, number] {
  const length = lengthSec(run, position);
  const drain = drainWarningSec(length);
  const period = agitationAhead(run, position, sec);
  let next: [CueKind, number] =
    drain !== null && drain > sec ? ['drain', drain] : ['change', length];
  if (period) {
    const own: typeof next = period.start > sec ? ['agitate', period.start] : ['rest', period.end];
    if (own[1] < next[1]) next = own;
  }
  return next;
}

/**
 * Every cue later than `after`, in order, for as far as the run goes by itself. Where one step
 * runs into the next, the `change` cue also stands for the new step's opening agitation.
 */
export function* cuesAfter(run: Run, after: number): Generator<Cue> {
  for (let step: Position = run.position; step.state === 'running'; step = afterStep(run, step)) {
    const length = lengthSec(run, step);
    const startedAt = step.stepEndsAt - length * 1000;
    let sec = Math.max(0, (after - startedAt) / 1000);
    while (sec < length) {
      const [kind, due] = nextInStep(run, step, sec);
      yield { kind, at: startedAt + due * 1000, step };
      sec = due;
    }
  }
}

/** The newest cue that fell due after `after`, up to and including `now`. */
export function latestCue(run: Run, after: number, now: number): CueKind | null {
  let latest: CueKind | null = null;
  for (const cue of cuesAfter(run, after)) {
    if (cue.at > now) break;
    latest = cue.kind;
  }
  return latest;
}

function isAgitating(run: Run, now: number): boolean {
  if (run.position.state !== 'running') return false;
  const sec = elapsedSec(run, run.position, now);
  return (agitationAhead(run, run.position, sec)?.start ?? Infinity) <= sec;
}

/** Whether a step that opens with agitation is starting at this very moment. */
export function opensWithAgitation(run: Run, now: number): boolean {
  const { position } = run;
  return (
    position.state === 'running' && elapsedSec(run, position, now) === 0 && isAgitating(run, now)
  );
}

/**
 * Whether a command has itself started an agitation: by starting a step, or by adding time that
 * makes room for a repeat which was too near the end.
 */
export function commandAgitates(before: Run, command: Command, run: Run, now: number): boolean {
  if (run.position === before.position) return false;
  return command === 'extend'
    ? isAgitating(run, now) && !isAgitating(before, now)
    : opensWithAgitation(run, now);
}
