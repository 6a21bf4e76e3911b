import { limits } from '../limits';
import { readWholeNumber, type Typed } from './typed';

/** Two boxes, because a number pad has no colon and "6.30" could mean 6:30 or 6:18. */
export interface DurationText {
  readonly minutes: string;
  readonly seconds: string;
}

export type DurationProblem = 'notWhole' | 'secondsTooMany' | 'outOfRange' | 'tooLong';

export function durationText(sec: number): DurationText {
  return { minutes: String(Math.floor(sec / 60)), seconds: String(sec % 60).padStart(2, '0') };
}

/** An empty box counts as zero. */
export function readDuration(text: DurationText): Typed<number, DurationProblem> {
  const minutes = readWholeNumber(text.minutes, { min: 0, max: limits.stepSec.max / 60 });
  const seconds = readWholeNumber(text.seconds, { min: 0, max: 59 });
  if (minutes.problem === 'notWhole' || seconds.problem === 'notWhole') {
    return { problem: 'notWhole' };
  }
  if (seconds.problem === 'outOfRange') return { problem: 'secondsTooMany' };
  if (minutes.problem === 'outOfRange') return { problem: 'tooLong' };
  const value = (minutes.value ?? 0) * 60 + (seconds.value ?? 0);
  return value < limits.stepSec.min ? { problem: 'outOfRange' } : { value };
}
