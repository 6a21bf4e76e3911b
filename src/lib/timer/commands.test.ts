import { agitate, plan, step } from '../../../test/fixtures';
import { formatCountdown } from '../format';
import type { Run } from '../schema/run';
import { advance, catchUp, markNoticeShown } from './advance';
import { applyCommand, startRun, stepToStartAfresh, type Command, type RunPlan } from './commands';
import { cuesAfter } from './cues';
import { countdown, finishesAt, prompt } from './describe';
import { stepAt } from './position';

/** Starts at time 0 and gives each command at its second. */
function after(script: [number, Command][], change: Partial<RunPlan> = {}) {
  return script.reduce(
    (run, [sec, command]) => applyCommand(run, command, sec * 1000),
    startRun(plan(change), 'run', 0),
  );
}

function shows(before: Run, sec: number) {
  const run = advance(before, sec * 1000);
  const { state, stepIndex } = run.position;
  return `${state} ${stepAt(run, stepIndex).name} ${formatCountdown(countdown(run, sec * 1000))}`;
}

const cues = (run: Run, afterSec = 0) =>
  [...cuesAfter(run, afterSec * 1000)].map(({ kind, at }) => `${at / 1000} ${kind}`);
const oneStep = (sec: number, agitation: ReturnType<typeof agitate> | null) => ({
  stepsSnapshot: [step('Only', sec, agitation)],
});

describe('the countdown', () => {
  test('rounds up, and chains each step from the deadline before it', () => {
    const run = after([]);
    expect([0, 0.999, 1, 479.999, 480, 517.3].map((sec) => shows(run, sec))).toEqual([
      'running Developer 8:00',
      'running Developer 8:00',
      'running Developer 7:59',
      'running Developer 0:01',
      'running Stop 0:30',
      'running Fix 3:53',
    ]);
    expect(finishesAt(run)).toBe(750_000);
    expect(advance(run, 9e9).position).toMatchObject({ state: 'finished', endedAt: 750_000 });
  });

  test('has as many minutes as it needs', () => {
    expect(shows(after([], oneStep(6378, null)), 0)).toBe('running Only 106:18');
  });

  test('stays paused for any length of time', () => {
    expect(shows(after([[100, 'pause']]), 9e6)).toBe('paused Developer 6:20');
  });

  test('waits between steps if asked, counting overtime, but not after the last', () => {
    const wait = { waitBetweenSteps: true };
    expect(shows(after([], wait), 4080)).toBe('waiting Developer +60:00');
    expect(shows(after([[500, 'continue']], wait), 501)).toBe('running Stop 0:29');
    const toLast: [number, Command][] = [
      [500, 'continue'],
      [600, 'continue'],
    ];
    expect(shows(after(toLast, wait), 840)).toBe('finished Fix +0:00');
  });
});

describe('commands', () => {
  test('+30 s repeats, works while paused, and goes with a restart', () => {
    const script: [number, Command][] = [
      [440, 'extend'],
      [440, 'pause'],
      [450, 'extend'],
    ];
    expect(shows(after(script), 460)).toBe('paused Developer 1:40');
    expect(shows(after([...script, [460, 'restart']]), 470)).toBe('paused Developer 8:00');
  });

  test('undo lasts 10 s, and takes back jumps in turn', () => {
    expect(
      shows(
        after([
          [60, 'skip'],
          [69.999, 'undo'],
        ]),
        69.999,
      ),
    ).toBe('running Developer 7:00');
    expect(
      shows(
        after([
          [60, 'skip'],
          [70, 'undo'],
        ]),
        70,
      ),
    ).toBe('running Stop 0:20');
    const twice = after([
      [60, 'skip'],
      [62, 'skip'],
      [63, 'undo'],
      [64, 'undo'],
    ]);
    expect(shows(twice, 64)).toBe('running Developer 7:00');
  });

  test('skipping the last step finishes the run, and can be undone', () => {
    expect(shows(after([[600, 'skip']]), 600)).toBe('finished Fix +0:00');
    expect(
      shows(
        after([
          [600, 'skip'],
          [605, 'undo'],
        ]),
        605,
      ),
    ).toBe('running Fix 2:30');
  });

  test.each<Command>(['back', 'resume', 'continue', 'undo', 'startAfresh', 'lock'])(
    '%s changes nothing where it does not apply',
    (command) => {
      const run = after([]);
      expect(applyCommand(run, command, 5000)).toBe(run);
    },
  );

  test.each<Command>(['undo', 'resume', 'restart', 'extend'])(
    '%s cannot revive an abandoned run',
    (command) => {
      const run = after([
        [1, 'skip'],
        [2, 'abandon'],
      ]);
      expect(applyCommand(run, command, 3000)).toBe(run);
    },
  );
});

describe('cues', () => {
  test('mark each agitation, the drain and the change', () => {
    expect(cues(after([], oneStep(150, agitate(30, 60, 10))))).toEqual([
      '30 rest',
      '60 agitate',
      '70 rest',
      '120 agitate',
      '130 rest',
      '140 drain',
      '150 change',
    ]);
  });

  test('merge periods that overlap or touch', () => {
    expect(cues(after([], oneStep(70, agitate(30, 15, 2)))).slice(0, 2)).toEqual([
      '32 rest',
      '45 agitate',
    ]);
  });

  test('give a step of 30 s no drain warning, and start no repeat in the last 10 s', () => {
    expect(cues(after([], oneStep(30, agitate(5, 20, 5))))).toEqual(['5 rest', '30 change']);
  });

  test('keep their rhythm through +30 s, which moves only the end', () => {
    expect(cues(after([[430, 'extend']]), 430).slice(0, 4)).toEqual([
      '480 agitate',
      '490 rest',
      '500 drain',
      '510 change',
    ]);
  });

  test('are counted down to on screen', () => {
    const run = after([]);
    expect([3, 18, 440, 471].map((sec) => prompt(run, sec * 1000))).toEqual([
      { kind: 'agitate', sec: 7 },
      { kind: 'rest', sec: 42 },
      { kind: 'stand', sec: null },
      { kind: 'drain', sec: null },
    ]);
  });
});

describe('an absence', () => {
  const back = catchUp(after([]), 610_000);

  test('marks the step that was running, and offers the one after it afresh', () => {
    expect(back.missed).toMatchObject({ stepIndex: 0, endedAt: 480_000, lastIndex: 1 });
    const afresh = applyCommand(back, 'startAfresh', 615_000);
    expect(shows(afresh, 615)).toBe('running Stop 0:30');
    expect(afresh.missed).toBeNull();
    expect(shows(applyCommand(afresh, 'undo', 620_000), 620)).toBe('running Fix 2:15');
  });

  test('is one notice until the user has seen it', () => {
    expect(catchUp(back, 800_000).missed).toMatchObject({ stepIndex: 0, lastIndex: 2 });
    const seen = catchUp(markNoticeShown(back), 800_000);
    expect(seen.missed).toMatchObject({ stepIndex: 2, endedAt: 750_000 });
    expect(stepToStartAfresh(seen)).toBeNull();
  });

  test('within one step needs no notice', () => {
    expect(catchUp(after([]), 479_999).missed).toBeNull();
  });
});
