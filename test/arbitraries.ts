import fc from 'fast-check';

import type { BetweenBaths } from '../src/lib/schema/fields';
import type { Step } from '../src/lib/schema/recipe';
import type { Command, RunPlan } from '../src/lib/timer/commands';
import { plan, step } from './fixtures';

export const agitations = fc.option(
  fc.record({ initialSec: fc.nat(70), everySec: fc.nat(65), forSec: fc.nat(20) }),
);

const steps = fc.record({
  durationSec: fc.integer({ min: 1, max: 150 }),
  agitation: agitations,
  kind: fc.constantFrom<Step['kind']>('developer', 'other'),
  staysInBath: fc.constantFrom(false, false, false, true),
});

export const plans = fc
  .tuple(
    fc.array(steps, { minLength: 1, maxLength: 5 }),
    fc.constantFrom<BetweenBaths>(0, 0, 10, 20, 30, 'wait', 'wait'),
  )
  .map(([chosen, betweenBaths]) =>
    plan({
      stepsSnapshot: chosen.map((each, index) => ({
        ...step(`Step ${index}`, 1),
        ...each,
        staysInBath: each.staysInBath && index > 0,
      })),
      betweenBaths,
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

/** An independent reading of the cue rules, second by second, for a run that is left to itself. */
export function expectedCues({ stepsSnapshot, betweenBaths }: RunPlan): [number, string][] {
  const cues: [number, string][] = [];
  let [start, agitating, inDeveloper] = [0, false, false];
  for (const [index, { agitation, durationSec, staysInBath, kind }] of stepsSnapshot.entries()) {
    const agitated = agitatedSeconds(agitation, durationSec);
    const next = stepsSnapshot[index + 1];
    const drainAt = durationSec > 30 && !next?.staysInBath ? durationSec - 10 : Infinity;
    const pour = staysInBath || betweenBaths === 'wait' ? 0 : betweenBaths;
    inDeveloper = kind === 'developer' || (staysInBath && inDeveloper);
    start += pour;
    if (pour > 0 || (agitated[0] && (index === 0 || staysInBath))) cues.push([start, 'agitate']);
    else if (staysInBath && agitating) cues.push([start, 'rest']);
    for (let sec = 1; sec < Math.min(durationSec, drainAt); sec += 1) {
      if (agitated[sec] !== agitated[sec - 1]) {
        cues.push([start + sec, agitated[sec] ? 'agitate' : 'rest']);
      }
    }
    if (drainAt < durationSec) cues.push([start + drainAt, 'drain']);
    start += durationSec;
    agitating = agitated.at(-1)!;
    if (next?.staysInBath) continue;
    cues.push([start, 'change']);
    if (next && betweenBaths === 'wait') {
      for (let sec = 20; inDeveloper && sec <= 300; sec += 20) cues.push([start + sec, 'change']);
      break;
    }
  }
  return cues;
}
