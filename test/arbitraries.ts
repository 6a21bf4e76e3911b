import fc from 'fast-check';

import type { Command } from '../src/lib/timer/commands';
import { plan, step } from './fixtures';

export const agitations = fc.option(
  fc.record({ initialSec: fc.nat(70), everySec: fc.nat(65), forSec: fc.nat(20) }),
);

export const plans = fc
  .tuple(
    fc.array(fc.tuple(fc.integer({ min: 1, max: 150 }), agitations), {
      minLength: 1,
      maxLength: 5,
    }),
    fc.boolean(),
  )
  .map(([steps, waitBetweenSteps]) =>
    plan({
      stepsSnapshot: steps.map(([sec, agitation], index) => step(`Step ${index}`, sec, agitation)),
      waitBetweenSteps,
    }),
  );

/** Whole seconds come up often, since every deadline and cue lies on one. */
export const waits = fc.oneof(
  fc.nat(90_000),
  fc.nat(12_000),
  fc.nat(90).map((sec) => sec * 1000),
);

export const commands = fc.constantFrom<Command>(
  'pause',
  'resume',
  'resume',
  'continue',
  'extend',
  'skip',
  'back',
  'restart',
  'undo',
);

/** Time passing, then a command. */
export const scripts = fc.array(fc.tuple(waits, commands), { maxLength: 10 });

/** An independent reading of the agitation rule: whether each second of a step is agitated. */
export function agitatedSeconds(
  agitation: { initialSec: number; everySec: number; forSec: number } | null,
  length: number,
) {
  const seconds = Array.from({ length }, (_, sec) => sec < (agitation?.initialSec ?? 0));
  if (agitation?.everySec) {
    for (let start = agitation.everySec; length - start > 10; start += agitation.everySec) {
      seconds.fill(true, start, start + agitation.forSec);
    }
  }
  return seconds;
}
