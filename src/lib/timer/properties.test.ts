import fc from 'fast-check';

import { agitatedSeconds, agitations, plans, scripts, waits } from '../../../test/arbitraries';
import { plan, step } from '../../../test/fixtures';
import { runSchema } from '../schema/run';
import { advance } from './advance';
import { applyCommand, startRun, type Command, type RunPlan } from './commands';
import { cuesAfter } from './cues';
import { countdown, finishesAt, nextChangeAt, prompt } from './describe';
import { isActive, isPouring, isTimed, lengthSec } from './position';

const T0 = Date.UTC(2027, 2, 28, 0, 59, 30, 123);
const many = { numRuns: 1000 };

function play(runPlan: RunPlan, script: [number, Command][]) {
  let now = T0;
  let run = startRun(runPlan, 'run', now);
  for (const [ms, command] of script) {
    now += ms;
    run = applyCommand(run, command, now);
  }
  return { run, now };
}

test('advancing in pieces equals advancing once', () => {
  fc.assert(
    fc.property(plans, scripts, fc.array(waits), (runPlan, script, pieces) => {
      const { run, now } = play(runPlan, script);
      let [stepwise, end] = [run, now];
      for (const ms of pieces) stepwise = advance(stepwise, (end += ms));
      expect(stepwise).toEqual(advance(run, end));
    }),
    many,
  );
});

test('every run that commands can reach is stored and read back whole', () => {
  fc.assert(
    fc.property(plans, scripts, (runPlan, script) => {
      const { run } = play(runPlan, script);
      expect(runSchema.parse(JSON.parse(JSON.stringify(run)))).toEqual(run);
    }),
    many,
  );
});

test('a jump then undo gives the same step, time and pause', () => {
  const jumps = fc.constantFrom<Command>('skip', 'back', 'restart');
  fc.assert(
    fc.property(plans, scripts, jumps, fc.nat(9999), (runPlan, script, jump, delay) => {
      const { run, now } = play(runPlan, script);
      const jumped = applyCommand(run, jump, now);
      fc.pre(jumped !== run);
      const undone = applyCommand(jumped, 'undo', now + delay);

      const { state, stepIndex } = run.position;
      expect(undone.position).toMatchObject({ state, stepIndex });
      // Overtime goes on being counted, since the film was in the bath all along.
      const at = state === 'waiting' ? now + delay : now;
      expect([isPouring(undone.position), undone.addedSec]).toEqual([
        isPouring(run.position),
        run.addedSec,
      ]);
      expect(countdown(undone, now + delay)).toEqual(countdown(run, at));
    }),
    many,
  );
});

test('whatever the clock is set to, the countdown stays within the step', () => {
  const offsets = fc.integer({ min: -86_400_000, max: 600_000 });
  fc.assert(
    fc.property(plans, scripts, offsets, (runPlan, script, offset) => {
      const played = play(runPlan, script);
      const now = played.now + offset;
      const run = advance(played.run, now);
      if (!isTimed(run.position)) return;
      expect(countdown(run, now).sec).toBeGreaterThan(0);
      expect(countdown(run, now).sec).toBeLessThanOrEqual(lengthSec(run, run.position));
    }),
    many,
  );
});

test('the banner shows in exactly the seconds that the agitation pattern names, until it says drain', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), agitations, (length, agitation) => {
      const run = startRun(plan({ stepsSnapshot: [step('Only', length, agitation)] }), 'run', T0);
      const shown = Array.from({ length }, (_, sec) => prompt(run, T0 + sec * 1000 + 999).kind);
      const draining = (sec: number) => length > 30 && sec >= length - 10;
      expect(shown.map((kind) => kind === 'drain')).toEqual(shown.map((_, sec) => draining(sec)));
      expect(shown.map((kind) => kind === 'agitate')).toEqual(
        agitatedSeconds(agitation, length).map((agitated, sec) => agitated && !draining(sec)),
      );
    }),
    many,
  );
});

test('nothing changes on screen, and no cue falls due, before the next wake', () => {
  fc.assert(
    fc.property(plans, scripts, (runPlan, script) => {
      const { run, now } = play(runPlan, script);
      fc.pre(isActive(run));
      const wake = nextChangeAt(run, now) ?? now + 86_400_000;
      const [cue] = cuesAfter(run, now);
      expect(wake).toBeGreaterThan(now);
      expect(cue?.at ?? Infinity).toBeGreaterThanOrEqual(wake);
      expect(countdown(run, wake - 1)).toEqual(countdown(run, now));
      expect(prompt(run, wake - 1)).toEqual(prompt(run, now));
    }),
    many,
  );
});

test('the finish time is when the last cue sounds, whatever was done before', () => {
  fc.assert(
    fc.property(plans, scripts, (runPlan, script) => {
      const { run, now } = play(runPlan, script);
      fc.pre(run.position.state === 'running' && run.betweenBaths !== 'wait');
      expect([...cuesAfter(run, now)].at(-1)).toMatchObject({
        kind: 'change',
        at: finishesAt(run),
      });
    }),
    many,
  );
});
