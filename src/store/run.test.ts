import fc from 'fast-check';

import { expectedCues, plans, scripts, waits } from '../../test/arbitraries';
import { agitate, launchApp, plan, settled, step } from '../../test/fixtures';
import { formatCountdown } from '../lib/format';
import { countdown } from '../lib/timer/describe';
import { isActive } from '../lib/timer/position';

type App = Awaited<ReturnType<typeof launchApp>>;

async function running(runPlan = plan()) {
  const app = await launchApp();
  await app.state().beginRun(runPlan);
  return app;
}

const shown = ({ state }: App) => formatCountdown(countdown(state().run!, state().now));
const heard = ({ device }: App) => device.sounded.map(({ kind }) => kind);

async function pass(app: App, ms: number) {
  app.clock.run(ms);
  await settled();
}

test('each cue fires once, at its time, through any pauses', async () => {
  const pauses = fc.array(fc.tuple(fc.integer({ min: 1, max: 60_000 }), waits), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(plans, pauses, async (runPlan, script) => {
      const app = await running(runPlan);
      const { sounded, vibrated } = app.device;
      const cues: unknown[] = [];
      let origin = app.clock.now();
      const collect = () =>
        cues.push(...sounded.splice(0).map(({ kind, at }) => [(at - origin) / 1000, kind]));

      for (const [runMs, pauseMs] of script) {
        app.clock.run(runMs);
        collect();
        if (app.state().run?.position.state !== 'running') break;
        await app.state().command('pause');
        app.clock.run(pauseMs);
        const whilePaused = sounded.splice(0).map(({ kind }) => kind);
        expect([['paused'], Array(1 + Math.floor(pauseMs / 30_000)).fill('paused')]).toContainEqual(
          whilePaused,
        );
        vibrated.length -= whilePaused.length;
        origin += pauseMs;
        await app.state().command('resume');
      }
      await pass(app, 1_300_000);
      collect();
      expect(cues).toEqual(expectedCues(runPlan));
      expect(vibrated).toHaveLength(cues.length);
    }),
    { numRuns: 200 },
  );
});

test('a killed and restored run equals one left running', async () => {
  const kills = fc.array(fc.option(fc.double({ min: 0, max: 1, noNaN: true })), { minLength: 10 });
  await fc.assert(
    fc.asyncProperty(plans, scripts, kills, async (runPlan, script, killPoints) => {
      const left = await running(runPlan);
      let killed = await running(runPlan);
      const facts = (app: App) => ({ ...app.state().run, id: null, missed: null });

      for (const [index, [ms, command]] of script.entries()) {
        await pass(left, ms);
        const point = killPoints[index] ?? null;
        const aliveMs = Math.round(ms * (point ?? 1));
        // Not awaited: the kill may come before a step's end has been saved.
        killed.clock.run(aliveMs);
        if (point !== null) killed = await killed.relaunch(ms - aliveMs);
        expect(facts(killed)).toEqual(facts(left));
        if (isActive(left.state().run)) expect(shown(killed)).toBe(shown(left));
        await Promise.all([left, killed].map((app) => app.state().command(command)));
      }
      expect(facts(killed)).toEqual(facts(left));
    }),
    { numRuns: 200 },
  );
});

test('ticking writes nothing, and the end of a step writes once', async () => {
  const app = await running();
  const { writes } = app.device.storage;
  writes.length = 0;
  await pass(app, 479_000);
  expect(writes).toEqual([]);
  await pass(app, 1000);
  expect(writes).toHaveLength(1);
});

test('a relaunch opens the timer, replays no cue and keeps the undo', async () => {
  const app = await running();
  await pass(app, 100_000);
  await app.state().command('restart');
  const again = await app.relaunch(9000);
  expect(again.state().timerOpen).toBe(true);
  expect(again.device.awake).toBe(true);
  expect(heard(again)).toEqual([]);
  await again.state().command('undo');
  expect(shown(again)).toBe('6:20');
});

test('coming back from the background replays no cue, and tells what ended', async () => {
  const app = await running();
  app.device.setInFront(false);
  app.clock.freeze(482_000);
  app.device.setInFront(true);
  await pass(app, 0);
  expect(heard(app)).toEqual(['agitate']);
  expect(shown(app)).toBe('0:28');
  expect(app.state().run?.missed).toMatchObject({ stepIndex: 0, lastIndex: 0 });
});

test.each([
  [1500, 'ready', true],
  [1501, 'ready', false],
  [5000, 'tabOnly', true],
  [5001, 'tabOnly', false],
] as const)(
  'a cue that is %d ms late, with alerts %s, is played: %s',
  async (ms, state, played) => {
    const app = await launchApp();
    app.services.notifier.state = state;
    await app.state().beginRun(plan());
    await pass(app, 59_000);
    app.clock.freeze(1000 + ms);
    await pass(app, 0);
    expect(heard(app)).toEqual(['agitate', 'rest', ...(played ? ['agitate'] : [])]);
  },
);

test.each([-3_600_000, 120_000])(
  'setting the clock by %d ms leaves the step its length',
  async (ms) => {
    const app = await running();
    await pass(app, 300_000);
    app.clock.adjust(ms);
    await pass(app, 60_000);
    expect([shown(app), app.state().clockChanged]).toEqual(['2:00', true]);
    expect(shown(await app.relaunch(60_000))).toBe('1:00');
  },
);

test('across a sleep the wall clock is trusted', async () => {
  const app = await running();
  app.device.setInFront(false);
  app.clock.adjust(120_000);
  app.device.setInFront(true);
  expect([shown(app), app.state().clockChanged]).toEqual(['6:00', false]);
});

test('a run whose clock is set, either way and at any time, sounds and shows the same', async () => {
  const changes = fc.array(fc.constantFrom(0, 0, 1000, -1000, 120_000, -86_400_000), {
    minLength: 10,
  });
  await fc.assert(
    fc.asyncProperty(plans, scripts, changes, async (runPlan, script, offsets) => {
      const [steady, reset] = [await running(runPlan), await running(runPlan)];
      const facts = (app: App) => [
        shown(app),
        heard(app),
        app.state().run?.position.stepIndex,
        app.state().run?.missed,
      ];
      for (const [index, [ms, command]] of script.entries()) {
        reset.clock.adjust(offsets[index]!);
        for (const app of [steady, reset]) {
          await pass(app, ms);
          await app.state().command(command);
        }
        expect(facts(reset)).toEqual(facts(steady));
      }
    }),
    { numRuns: 150 },
  );
});

test('+30 s that makes room for an agitation calls for it', async () => {
  const app = await running(plan({ stepsSnapshot: [step('Only', 65, agitate(0, 60, 10))] }));
  await pass(app, 62_000);
  await app.state().command('extend');
  await app.state().command('extend');
  expect(heard(app)).toEqual(['drain', 'agitate']);
});

test('a step reached while paused calls for its agitation on Resume', async () => {
  const app = await running();
  await pass(app, 5000);
  await app.state().command('pause');
  await app.state().command('skip');
  expect(heard(app)).toEqual(['agitate', 'paused']);
  await app.state().command('resume');
  expect(heard(app)).toEqual(['agitate', 'paused', 'agitate']);
});

test('when sound fails, vibration goes on and the failure is shown', async () => {
  const app = await running();
  app.device.soundFails = true;
  await pass(app, 60_000);
  expect(app.device.vibrated).toEqual(['agitate', 'rest', 'agitate']);
  expect(app.state().soundOff).toBe(true);
});

test('a failed save is shown, stops nothing, and is made good on leaving the app', async () => {
  const app = await running();
  app.device.storage.writesLeft = 0;
  await app.state().command('extend');
  await pass(app, 10_000);
  expect(app.state().problem?.key).toBe('errors.runSaveFailed');
  expect(shown(app)).toBe('8:20');

  app.device.storage.writesLeft = Infinity;
  app.device.setInFront(false);
  await settled();
  expect(shown(await app.relaunch(20_000))).toBe('8:00');
});

test('the screen stays awake through a pause, until the run ends', async () => {
  const app = await running();
  await app.state().command('pause');
  await settled();
  expect(app.device.awake).toBe(true);
  await app.state().command('resume');
  await pass(app, 750_000);
  expect(app.device.awake).toBe(false);
});
