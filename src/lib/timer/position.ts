import type { Step } from '../schema/recipe';
import type { Position, Run } from '../schema/run';

export type Running = Extract<Position, { state: 'running' }>;
/** A position inside a step or its pour, with time left on it. */
export type Timed = Extract<Position, { state: 'running' | 'paused' }>;
/** What decides the order and the lengths of things. */
export type Course = Pick<Run, 'stepsSnapshot' | 'betweenBaths'>;

export function isTimed(position: Position): position is Timed {
  return position.state === 'running' || position.state === 'paused';
}

export function isPouring(position: Position): boolean {
  return isTimed(position) && position.pouring;
}

/** Whether the film is still on its way through the baths. */
export function isActive(run: Run | null): boolean {
  return run !== null && run.position.state !== 'finished' && run.position.state !== 'abandoned';
}

export function stepAt(run: Pick<Run, 'stepsSnapshot'>, index: number): Step {
  const step = run.stepsSnapshot[index];
  if (!step) throw new RangeError(`The run has no step ${index}`);
  return step;
}

/** Whether the tank is drained when this step ends. */
export function endsBath(run: Course, index: number): boolean {
  return !run.stepsSnapshot[index + 1]?.staysInBath;
}

/** Whether the tank is filled before this step. */
export function startsBath(run: Course, index: number): boolean {
  return index === 0 || endsBath(run, index - 1);
}

/** Whether this is a step, counting down, that ends in a change of bath. */
export function isBathEnd(run: Course, position: Position): position is Running {
  return position.state === 'running' && !position.pouring && endsBath(run, position.stepIndex);
}

/** Whether the film is in developer during this step. */
export function isInDeveloper(run: Course, index: number): boolean {
  const { kind, staysInBath } = stepAt(run, index);
  return kind === 'developer' || (staysInBath && index > 0 && isInDeveloper(run, index - 1));
}

/** The time allowed for pouring before this step. */
export function pourSec(run: Course, index: number): number {
  return run.betweenBaths !== 'wait' && startsBath(run, index) ? run.betweenBaths : 0;
}

export function lengthSec(run: Course, { stepIndex, pouring, extendedSec }: Timed): number {
  return (pouring ? pourSec(run, stepIndex) : stepAt(run, stepIndex).durationSec) + extendedSec;
}

export function remainingMs(position: Timed, now: number): number {
  return position.state === 'running' ? position.stepEndsAt - now : position.remainingMs;
}

export function elapsedSec(run: Course, position: Timed, now: number): number {
  return lengthSec(run, position) - remainingMs(position, now) / 1000;
}

export function startOfStep(run: Course, stepIndex: number, at: number): Running {
  const stepEndsAt = at + stepAt(run, stepIndex).durationSec * 1000;
  return { state: 'running', stepIndex, pouring: false, extendedSec: 0, stepEndsAt };
}

/** The pour before the step, or the step itself if it has none. */
export function startOfPour(run: Course, stepIndex: number, at: number): Running {
  const step = startOfStep(run, stepIndex, at);
  const sec = pourSec(run, stepIndex);
  return sec === 0 ? step : { ...step, pouring: true, stepEndsAt: at + sec * 1000 };
}

/** Where the run goes when this time is up. It chains from the deadline, not from now. */
export function afterStep(run: Course, { stepIndex, pouring, stepEndsAt }: Running): Position {
  if (pouring) return startOfStep(run, stepIndex, stepEndsAt);
  if (stepIndex === run.stepsSnapshot.length - 1) {
    return { state: 'finished', stepIndex, endedAt: stepEndsAt };
  }
  return run.betweenBaths === 'wait' && endsBath(run, stepIndex)
    ? { state: 'waiting', stepIndex, endedAt: stepEndsAt }
    : startOfPour(run, stepIndex + 1, stepEndsAt);
}

/** The run's position and each that will follow by itself, ending with the one where it stops. */
export function* positionsAhead(run: Run): Generator<Position> {
  let { position } = run;
  for (; position.state === 'running'; position = afterStep(run, position)) yield position;
  yield position;
}
