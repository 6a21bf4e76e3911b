import { agitate, plan, step, t } from '../../../test/fixtures';
import { formatCountdown } from '../format';
import type { Run } from '../schema/run';
import { advance, catchUp } from './advance';
import { applyCommand, startRun, stepToStartAfresh, type Command, type RunPlan } from './commands';
import { cueOfCommand, cuesAfter } from './cues';
import { countdown, finishesAt, isChangingBath, prompt, stepsAsRun } from './describe';
import { stepAt } from './position';
import { spanText } from './spanText';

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
    const wait = { betweenBaths: 'wait' };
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

  test.each<Command>(['back', 'resume', 'continue', 'undo', 'startAfresh', 'unlock'])(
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
  const back = catchUp(after([]), 610_000, false);

  test('marks the step that was running, and offers the one after it afresh', () => {
    expect(back.missed).toMatchObject({ stepIndex: 0, endedAt: 480_000, lastIndex: 1 });
    const afresh = applyCommand(back, 'startAfresh', 615_000);
    expect(shows(afresh, 615)).toBe('running Stop 0:30');
    expect(afresh.missed).toBeNull();
    expect(shows(applyCommand(afresh, 'undo', 620_000), 620)).toBe('running Fix 2:15');
  });

  test('is not hidden by a later one, and its offer stands', () => {
    const later = catchUp(back, 800_000, false);
    expect(later.missed).toMatchObject({ stepIndex: 0, endedAt: 480_000, lastIndex: 2 });
    expect(stepToStartAfresh(later)).toBe(1);
  });

  test('loses its offer once a later step ends in front, and not before', () => {
    expect(stepToStartAfresh(catchUp(back, 749_999, true))).toBe(1);
    const later = catchUp(back, 750_000, true);
    expect([later.missed?.stepIndex, stepToStartAfresh(later)]).toEqual([0, null]);
  });

  test('that ends only a pour needs no notice', () => {
    expect(catchUp(after([], { betweenBaths: 20 }), 60_000, false).missed).toBeNull();
  });

  test('within one step needs no notice', () => {
    expect(catchUp(after([]), 479_999, false).missed).toBeNull();
  });
});

describe('a pour time', () => {
  const poured = (script: [number, Command][]) => after(script, { betweenBaths: 20 });
  const at = (run: Run, sec: number) =>
    `${prompt(advance(run, sec * 1000), sec * 1000).kind} ${shows(run, sec)}`;

  test('comes before every bath, and takes nothing from any', () => {
    const run = poured([]);
    expect([0, 20, 500, 520].map((sec) => at(run, sec))).toEqual([
      'pour running Developer 0:20',
      'agitate running Developer 8:00',
      'pour running Stop 0:20',
      'agitate running Stop 0:30',
    ]);
    expect(finishesAt(run)).toBe(810_000);
    expect(cues(run, 489).slice(0, 6)).toEqual([
      '490 drain',
      '500 change',
      '520 agitate',
      '530 rest',
      '550 change',
      '570 agitate',
    ]);
  });

  test.each<[Command, string]>([
    ['skip', 'agitate running Stop 0:30'],
    ['restart', 'pour running Stop 0:20'],
    ['extend', 'pour running Stop 0:45'],
    ['back', 'agitate running Developer 8:00'],
    ['pause', 'paused paused Stop 0:15'],
  ])('answers %s with %s', (command, shown) => {
    expect(at(poured([[505, command]]), 505)).toBe(shown);
  });

  test('adds nothing to its step when it is lengthened', () => {
    expect(stepsAsRun(poured([[5, 'extend']]))[0]?.durationSec).toBe(480);
  });

  test('is left out by a jump from a step', () => {
    expect(at(poured([[100, 'skip']]), 100)).toBe('agitate running Stop 0:30');
  });

  test('ends in the agitate cue even when it is skipped into a step with no agitation', () => {
    const before = advance(poured([]), 555_000);
    expect(cueOfCommand(before, 'skip', applyCommand(before, 'skip', 555_000), 555_000)).toBe(
      'agitate',
    );
  });
});

describe('with the film in developer', () => {
  const every = (sec: number, from: number, kind: string) =>
    Array.from({ length: 300 / sec }, (_, index) => `${from + sec * (index + 1)} ${kind}`);

  test('a pause reminds every 30 s for five minutes, whatever is added meanwhile', () => {
    expect(
      cues(
        after([
          [100, 'pause'],
          [110, 'extend'],
        ]),
      ),
    ).toEqual(every(30, 100, 'paused'));
    expect(cues(after([[600, 'pause']]))).toEqual([]);
  });

  test('so does a pause in the pour after it, and in no other pour', () => {
    const paused = (sec: number) => cues(after([[sec, 'pause']], { betweenBaths: 20 }));
    expect([paused(5), paused(505), paused(555)]).toEqual([[], every(30, 505, 'paused'), []]);
  });

  test('waiting repeats change bath every 20 s', () => {
    expect(cues(after([], { betweenBaths: 'wait' }), 480)).toEqual(every(20, 480, 'change'));
    expect(cues(after([[490, 'continue']], { betweenBaths: 'wait' }), 520)).toEqual([]);
  });
});

test('from the drain cue on, the screen says drain and no rest sounds', () => {
  const run = after([], oneStep(372, agitate(10, 60, 10)));
  expect(cues(run, 350)).toEqual(['360 agitate', '362 drain', '372 change']);
  expect([361, 362].map((sec) => prompt(run, sec * 1000).kind)).toEqual(['agitate', 'drain']);
});

test('a change of bath is shown for 10 s when one step runs into the next', () => {
  const shown = (run: Run, sec: number) => isChangingBath(advance(run, sec * 1000), sec * 1000);
  expect([0, 479, 480, 489, 490].map((sec) => shown(after([]), sec))).toEqual([
    false,
    false,
    true,
    true,
    false,
  ]);
  expect(shown(after([[485, 'restart']]), 485)).toBe(false);
});

test.each([0, 20, 'wait'] as const)(
  'a stand goes on in the same bath, with %s between baths',
  (betweenBaths) => {
    const stand = { ...step('Stand', 3600, agitate(10)), staysInBath: true };
    const run = after([], {
      stepsSnapshot: [step('Developer', 3600), stand, step('Stop', 30)],
      betweenBaths,
    });
    const start = betweenBaths === 20 ? 20 : 0;
    expect(cues(run, 60).slice(0, 4)).toEqual([
      `${start + 3600} agitate`,
      `${start + 3610} rest`,
      `${start + 7190} drain`,
      `${start + 7200} change`,
    ]);
    expect(catchUp(run, 4_000_000, false).missed).toBeNull();
    expect(catchUp(run, 7_225_000, false).missed?.stepIndex).toBe(1);
  },
);

test('agitation that covers a step also covers the time added to it', () => {
  expect(cues(after([[5, 'extend']], oneStep(600, agitate(600))))).toEqual([
    '620 drain',
    '630 change',
  ]);
});

test('each step’s time as run has what was added, until the step is started anew', () => {
  const times = (script: [number, Command][]) =>
    stepsAsRun(after(script)).map(({ durationSec }) => durationSec);
  const extended: [number, Command][] = [
    [5, 'extend'],
    [6, 'extend'],
    [600, 'extend'],
  ];
  expect(times(extended)).toEqual([540, 30, 270]);
  expect(times([...extended, [601, 'skip']])).toEqual([540, 30, 270]);
  expect(times([...extended, [601, 'restart']])).toEqual([540, 30, 240]);
});

test('a span is given in minutes, then hours, then days', () => {
  const spans = [3599, 3600, 172_799, 172_800].map((sec) => spanText(sec, t).replace(/\s/g, ' '));
  expect(spans).toEqual(['59:59', '1 h 0 min', '47 h 59 min', '2 d 0 h']);
});
