import type { Step } from '../schema/recipe';
import type { Position, Run } from '../schema/run';

export type Running = Extract<Position, { state: 'running' }>;
/** A position inside a step, with time left on it. */
export type Timed = Extract<Position, { state: 'running' | 'paused' }>;

export function isTimed(position: Position): position is Timed {
  return position.state === 'running' || position.state === 'paused';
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

export function lengthSec(run: Run, position: Timed): number {
  return stepAt(run, position.stepIndex).durationSec + position.extendedSec;
}

export function remainingMs(position: Timed, now: number): number {
  return position.state === 'running' ? position.stepEndsAt - now : position.remainingMs;
}

export function elapsedSec(run: Run, position: Timed, now: number): number {
  return lengthSec(run, position) - remainingMs(position, now) / 1000;
}

export function startOfStep(
  run: Pick<Run, 'stepsSnapshot'>,
  stepIndex: number,
  at: number,
): Running {
  const stepEndsAt = at + stepAt(run, stepIndex).durationSec * 1000;
  return { state: 'running', stepIndex, extendedSec: 0, stepEndsAt };
}

/** Where the run goes when this step's time is up. It chains from the deadline, not from now. */
export function afterStep(run: Run, { stepIndex, stepEndsAt }: Running): Position {
  if (stepIndex === run.stepsSnapshot.length - 1) {
    return { state: 'finished', stepIndex, endedAt: stepEndsAt };
  }
  return run.waitBetweenSteps
    ? { state: 'waiting', stepIndex, endedAt: stepEndsAt }
    : startOfStep(run, stepIndex + 1, stepEndsAt);
}
