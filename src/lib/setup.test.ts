import { agitate, builtIn, step, t } from '../../test/fixtures';
import { formatFor, setUp, stepsOf, timesOf, withBatch } from '../../test/setup';
import { namedBatches } from './chemistry/batch';
import { linesOf, risksUnevenDevelopment } from './chemistry/stepTime';
import { plainSpaces } from './format';
import { developerSec, entryOfRun } from './journal';
import { withTimes } from './recipes/speeds';
import { adviceLines } from './recipes/wording';
import { journalEntrySchema } from './schema/journal';
import { defaultSettings } from './schema/settings';
import { atSpeed, firstDraft, lostSpeed } from './setup';
import { isAgitatedThroughout } from './timer/agitation';
import { applyCommand, startRun } from './timer/commands';
import { toCelsius } from './units';

const delta400 = builtIn('delta400-ddx');
const imperial = { settings: { ...defaultSettings, tempScale: 'F', volumeUnit: 'oz' } } as const;
const typed = (stepId: string, minutes: string) => ({ [stepId]: { minutes, seconds: '0' } });
const developerFor = (minutes: string) => typed('delta400-ddx-1', minutes);
const developer = (...given: Parameters<typeof setUp>) => timesOf(setUp(...given))[0];

describe('compensation', () => {
  test('changes developer steps only', () => {
    const times = timesOf(setUp(delta400, { temperature: '22' }));
    expect(times).toEqual(['6:37', '0:30', '5:00', '10:00', '0:30']);
  });

  test('is per °C whatever the scale', () => {
    expect(developer(delta400, { temperature: '69' }, imperial)).toBe('7:35');
  });

  test('is neither clamped nor allowed to reach zero', () => {
    expect(developer(delta400, { temperature: '18', overrides: developerFor('90') })).toBe(
      '108:54',
    );
    expect(developer(delta400, { temperature: '100' })).toBe('0:01');
  });

  test.each([
    ['c41-cs41', '24', '35:00'],
    ['tmax100-hc110', '18', '6:30'],
    ['hp5-ddx', '16', '13:11'],
    ['hp5-ddx', '22', '7:56'],
    ['hp5-ddx', '26', '5:47'],
  ])('follows the table of %s at %s °C', (id, temperature, time) => {
    expect(developer(id, { temperature })).toBe(time);
  });

  test('scales an override and a speed by the table’s ratio', () => {
    const overrides = typed('hp5-ddx-1', '18');
    expect(developer('hp5-ddx', { temperature: '24', overrides })).toBe('14:00');
    expect(developer('hp5-ddx', { temperature: '24', exposureIndex: 1600 })).toBe('10:07');
  });

  test('is never part of the times that can be saved', () => {
    expect(
      setUp(delta400, { temperature: '24', overrides: developerFor('8') }).overrides,
    ).toBeNull();
    const { overrides } = setUp(delta400, { temperature: '24', overrides: developerFor('9') });
    expect(overrides).toEqual({ 'delta400-ddx-1': 540 });
  });

  test('refuses a run that no clock could hold', () => {
    const recipe = { ...delta400, stdTempC: 100, compFactor: 1.3, steps: [step('Developer', 60)] };
    expect(setUp(recipe, { temperature: '0' }).plan.problem).toBe('tooLong');
  });

  test.each([
    [{ recipe: 300, temperature: 299 }, true],
    [{ recipe: 480, temperature: 300 }, false],
    [{ recipe: 299, temperature: 185 }, false],
    [{ recipe: 480, override: 240 }, false],
    [{ recipe: 240, speed: 360, temperature: 280 }, true],
  ])('risks uneven development in %j: %s', (sum, risks) => {
    expect(linesOf(sum).some(risksUnevenDevelopment)).toBe(risks);
  });
});

describe('the warning about temperature', () => {
  const own = (stdTempC: number) => ({ ...delta400, stdTempC });
  const recipes = {
    'own C-41': own(30),
    monobath: own(toCelsius(80, 'F')),
    '25 °C': own(25),
    '13 °C': own(13),
  };

  test.each([
    ['delta400-ddx', ['14', '86 F'], ['13.9', '30.04']],
    ['c41-cs41', ['22', '39', '40'], ['21.9', '40.1']],
    ['c41-flexicolor', ['37.5', '38.1', '100 F'], ['37.4', '38.2', '36.8']],
    ['own C-41', ['29', '30.5', '31'], ['20', '31.1']],
    ['monobath', ['81 F'], ['85 F', '20']],
    ['25 °C', ['14', '30'], ['31']],
    ['13 °C', ['12', '14'], ['20']],
  ])('for %s is quiet at %j and warns at %j', (name, quiet, loud) => {
    for (const temperature of [...quiet, ...loud]) {
      const setup = setUp(recipes[name as keyof typeof recipes] ?? name, { temperature });
      expect([temperature, setup.unusualTemperature]).toEqual([
        temperature,
        loud.includes(temperature),
      ]);
      expect(setup.plan.value).toBeDefined();
    }
  });

  test.each([
    [{}, [14, 30, 30.04], '14 °C, 30 °C, 30.04 °C'],
    [{}, [14, 30, 31.26], '14 °C, 30 °C, 31.3 °C'],
    [imperial.settings, [38.1, toCelsius(100.6, 'F')], '100.58 °F, 100.6 °F'],
    [imperial.settings, [37.8, toCelsius(100.04, 'F')], '100 °F, 100 °F'],
  ])('shows different temperatures differently', (settings, tempsC, text) => {
    const write = formatFor(settings).temperatureAmong(tempsC);
    expect(plainSpaces(tempsC.map(write).join(', '))).toBe(text);
  });
});

test('untouched fields keep their exact values in any unit', () => {
  const { plan } = setUp('c41-flexicolor', {}, imperial);
  expect(plan.value).toMatchObject({ actualTempC: 37.8, tankMl: 500 });
});

test.each([
  [{ temperature: '' }, 'temperature'],
  [{ volume: '49' }, 'volume'],
  [{ rolls: '0' }, 'rolls'],
  [{ overrides: developerFor('0') }, 'steps'],
])('%j cannot start', (draft, problem) => {
  expect(setUp(delta400, draft).plan).toEqual({ problem });
});

describe('agitation throughout', () => {
  const rotary = (agitation = agitate(480)) => ({
    ...delta400,
    steps: [{ ...delta400.steps[0]!, agitation }, step('Stop', 30, agitate(30))],
  });

  test.each([
    { temperature: '18' },
    { temperature: '24' },
    { exposureIndex: 1600 },
    { overrides: { ...developerFor('12'), ...typed('Stop', '1') }, temperature: '17' },
  ])('still covers the step with %j', (draft) => {
    for (const recipe of [rotary(), rotary(agitate(30, 30, 30))]) {
      expect(stepsOf(setUp(recipe, draft)).map(isAgitatedThroughout)).toEqual([true, true]);
    }
  });

  test('is kept by saved times, and is not given to a step that rested', () => {
    const saved = withTimes(rotary(), 400, { 'delta400-ddx-1': 720 });
    expect(saved.steps[0]?.agitation).toEqual(agitate(720));
    const [first] = stepsOf(setUp(rotary(agitate(479)), { temperature: '18' }));
    expect(first?.agitation).toEqual(agitate(479));
  });
});

describe('speeds', () => {
  test('the boxes show the chosen speed’s time, and a time typed for another is dropped', () => {
    const overrides = { ...developerFor('9'), ...typed('delta400-ddx-3', '6') };
    const draft = { ...firstDraft(delta400, defaultSettings), overrides };
    expect(atSpeed(draft, delta400, 400)).toBe(draft);
    const setup = setUp(delta400, atSpeed(draft, delta400, 1600));
    expect(setup.steps[0]?.text).toEqual({ minutes: '13', seconds: '30' });
    expect(setup.overrides).toEqual({ 'delta400-ddx-3': 360 });
  });

  test.each([
    [1600, ['8:00', '10:30', '15:00']],
    [400, ['15:00', '10:30', '13:30']],
  ])('saving at EI %d changes that speed alone', (speed, times) => {
    const saved = withTimes(delta400, speed, { 'delta400-ddx-1': 900 });
    expect([400, 800, 1600].map((exposureIndex) => developer(saved, { exposureIndex }))).toEqual(
      times,
    );
  });
});

describe('reuse', () => {
  const batchId = 'batch';

  test.each([
    ['hp5-id11', { rollsUsed: 5, reused: true }, '11:15'],
    ['hp5-id11', { rollsUsed: 5, reused: true, volumeMl: 5000 }, '8:15'],
    ['hp5-id11', { rollsUsed: 5, reused: false }, '7:30'],
    ['hp5-id11', { rollsUsed: 0, reused: null }, '7:30'],
    ['c41-cs41', { rollsUsed: 5, reused: true }, '3:51'],
    ['trix-d76', { rollsUsed: 5, reused: null }, '6:45'],
  ])('%s from %j takes %s', (id, batch, time) => {
    const times = timesOf(setUp(id, { batchId }, withBatch(batch)));
    expect(times).toEqual([time, ...timesOf(setUp(id)).slice(1)]);
  });

  test('is never guessed, and an answer counts before it is stored', () => {
    const data = withBatch({ rollsUsed: 1 });
    expect(setUp('hp5-id11', { batchId }, data).plan.problem).toBe('reuse');
    expect(developer('hp5-id11', { batchId, reused: true }, data)).toBe('8:15');
  });

  test('a fixer’s batch adds nothing, asks nothing and does not “develop”', () => {
    for (const reused of [true, null]) {
      const data = withBatch({ rollsUsed: 20, capacityRolls: 20, reused }, 'fixer');
      const setup = setUp('hp5-id11', { batchId }, data);
      expect([timesOf(setup)[0], setup.chosen?.warnings]).toEqual(['7:30', ['exhausted']]);
    }
  });

  test.each([
    [{ rollsUsed: 9, reused: true }, '1', []],
    [{ rollsUsed: 9, reused: true }, '2', ['overused']],
    [{ rollsUsed: 5, reused: true, volumeMl: 500 }, '1', ['overused']],
    [{ rollsUsed: 30, reused: false }, '1', []],
    [{ rollsUsed: 3, capacityRolls: 4 }, '1', []],
    [{ rollsUsed: 3, capacityRolls: 4 }, '2', ['overCapacity']],
    [{ rollsUsed: 4, capacityRolls: 4 }, '1', ['exhaustedDeveloper']],
  ])('%j with %s rolls warns %j', (batch, rolls, warnings) => {
    expect(setUp('hp5-id11', { batchId, rolls }, withBatch(batch)).chosen?.warnings).toEqual(
      warnings,
    );
  });

  test('the advice to add time goes once it is added', () => {
    const advice = (added: boolean) =>
      adviceLines(builtIn('c41-cs41'), t, formatFor(), 'C', added).join(' ');
    expect(advice(false)).toMatch(/add 2/);
    expect(advice(true)).not.toMatch(/add 2|fresh/);
  });

  test('the sum is rounded once, at the end', () => {
    const data = withBatch({ rollsUsed: 6, reused: true });
    const { plan } = setUp('c41-cs41', { batchId, temperature: '22' }, data);
    // From the rounded 235 s it would be 3357.
    expect(plan.value?.development?.sums).toEqual({
      'c41-cs41-1': { recipe: 210, reuse: 235, temperature: 3360 },
    });
  });

  test('the batch is remembered for each recipe, unless it has been deleted', () => {
    const settings = { ...defaultSettings, batchByRecipe: { 'hp5-id11': batchId } };
    const data = { ...withBatch({}), settings };
    expect(setUp('hp5-id11', {}, data).plan.value?.batchId).toBe(batchId);
    expect(setUp('hp5-ddx', {}, data).plan.value?.batchId).toBeNull();
    expect(setUp('hp5-id11', {}, { settings }).plan.value?.batchId).toBeNull();
  });
});

describe('a run’s journal entry', () => {
  const data = withBatch({ rollsUsed: 2, reused: true });
  const overrides = { ...developerFor('14'), ...typed('delta400-ddx-3', '6') };
  const draft = { exposureIndex: 1600, temperature: '22', volume: '10 oz', rolls: '2', overrides };
  const { plan } = setUp(delta400, { ...draft, batchId: 'batch' }, data);
  const run = applyCommand(startRun(plan.value!, 'run', 0), 'extend', 1000);
  const entry = entryOfRun(run, namedBatches(data.library));

  test('keeps how the film was developed, through storage', () => {
    expect(journalEntrySchema.parse(JSON.parse(JSON.stringify(entry))).development).toEqual({
      exposureIndex: 1600,
      dilution: { a: 1, b: 4 },
      tankMl: 295.735,
      rolls: 2,
      overrides: { 'delta400-ddx-1': 840, 'delta400-ddx-3': 360 },
      steps: [
        [
          'Developer',
          863,
          { recipe: 480, speed: 810, override: 840, reuse: 1008, temperature: 833 },
        ],
        ['Stop bath', 30],
        ['Rapid fixer', 360],
        ['Wash', 600],
        ['Wetting agent', 30],
      ],
    });
    expect(developerSec(entry)).toBe(863);
  });

  test('sets the run up again, with all but the temperature', () => {
    const again = setUp(delta400, firstDraft(delta400, defaultSettings, entry), data);
    expect(again.plan.value).toMatchObject({
      actualTempC: 20,
      tankMl: 295.735,
      rolls: 2,
      batchId: 'batch',
    });
    expect(again.plan.value?.development?.exposureIndex).toBe(1600);
    expect(timesOf(again)).toEqual(['16:48', '0:30', '6:00', '10:00', '0:30']);
  });

  test('does not pass a push off as box speed once the recipe has lost that speed', () => {
    const recipe = { ...delta400, speeds: [] };
    expect([lostSpeed(delta400, entry), lostSpeed(recipe, entry)]).toEqual([null, 1600]);
    expect(firstDraft(recipe, defaultSettings, entry)).toMatchObject({ exposureIndex: 400 });
    expect(developer(recipe, firstDraft(recipe, defaultSettings, entry))).toBe('8:00');
  });
});
