import fc from 'fast-check';

import { builtIn, step } from '../../test/fixtures';
import { risksUnevenDevelopment } from './chemistry/compensation';
import { mix } from './chemistry/dilution';
import { formatDuration } from './format';
import { defaultSettings, type Settings } from './schema/settings';
import { emptyDraft, readSetup, type SetupDraft } from './setup';

const delta400 = builtIn('delta400-ddx');

const setUp = (draft: Partial<SetupDraft>, recipe = delta400, settings: Partial<Settings> = {}) =>
  readSetup(recipe, { ...emptyDraft, ...draft }, { ...defaultSettings, ...settings });
const times = (setup: ReturnType<typeof setUp>) =>
  setup.plan.value?.stepsSnapshot.map(({ durationSec }) => formatDuration(durationSec));
const developerFor = (minutes: string) => ({
  [delta400.steps[0]!.id]: { minutes, seconds: '0' },
});

describe('compensation', () => {
  test('changes developer steps only', () => {
    expect(times(setUp({ temperature: '22' }))).toEqual(['6:37', '0:30', '5:00', '10:00', '0:30']);
  });

  test('is per °C whatever the scale', () => {
    expect(times(setUp({ temperature: '69' }, delta400, { tempScale: 'F' }))?.[0]).toBe('7:35');
  });

  test('is neither clamped nor allowed to reach zero', () => {
    expect(times(setUp({ temperature: '18', overrides: developerFor('90') }))?.[0]).toBe('108:54');
    expect(times(setUp({ temperature: '100' }))?.[0]).toBe('0:01');
  });

  test('is never part of the times that can be saved', () => {
    expect(setUp({ temperature: '24' }).overridden).toBeNull();
    const { overridden } = setUp({ temperature: '24', overrides: developerFor('9') });
    expect(overridden?.[0]?.durationSec).toBe(540);
  });

  test('refuses a run that no clock could hold', () => {
    const recipe = { ...delta400, stdTempC: 100, compFactor: 1.3, steps: [step('Developer', 60)] };
    expect(setUp({ temperature: '0' }, recipe).plan.problem).toBe('tooLong');
  });

  test('is flagged only when it takes a step below 5:00', () => {
    expect(risksUnevenDevelopment(300, 299)).toBe(true);
    expect(risksUnevenDevelopment(480, 300)).toBe(false);
    expect(risksUnevenDevelopment(210, 185)).toBe(false);
  });
});

test.each([
  ['delta400-ddx', '14', false],
  ['delta400-ddx', '86 F', false],
  ['delta400-ddx', '13.9', true],
  ['delta400-ddx', '30.1', true],
  ['c41-cs41', '39', false],
  ['c41-cs41', '20', true],
  ['c41-cs41', '40.1', true],
  ['c41-flexicolor', '38.8', false],
  ['c41-flexicolor', '36.8', false],
])('%s at %s warns: %s', (id, temperature, warns) => {
  const setup = setUp({ temperature }, builtIn(id));
  expect(setup.unusualTemperature).toBe(warns);
  expect(setup.plan.value).toBeDefined();
});

test('untouched fields keep their exact values in any unit', () => {
  const setup = setUp({}, builtIn('c41-flexicolor'), { tempScale: 'F', volumeUnit: 'oz' });
  expect(setup.plan.value).toMatchObject({ actualTempC: 37.8, tankMl: 500 });
});

test.each([
  [{ temperature: '' }, 'temperature'],
  [{ volume: '49' }, 'volume'],
  [{ rolls: '0' }, 'rolls'],
  [{ overrides: developerFor('0') }, 'steps'],
])('%j cannot start', (draft, problem) => {
  expect(setUp(draft).plan).toEqual({ problem });
});

describe('mixing', () => {
  test.each([
    [500, 1, 9, 'ml', 50, 450, false],
    [500, 1, 9, 'oz', 1.7, 15.2, false],
    [500, 1, 0, 'ml', 500, 0, false],
    [250, 1, 100, 'ml', 2, 248, true],
    [301, 1, 1, 'ml', 151, 150, false],
    [500, 2, 3, 'ml', 200, 300, false],
    [500, 1, 50, 'oz', 0.3, 16.6, true],
  ] as const)('%d ml at %d+%d in %s', (ml, a, b, unit, concentrate, water, roundingMatters) => {
    expect(mix(ml, { a, b }, unit)).toMatchObject({ concentrate, water, roundingMatters });
  });

  test('the amounts add up to the volume', () => {
    const volumes = fc.integer({ min: 50, max: 5000 });
    fc.assert(
      fc.property(volumes, fc.integer({ min: 1, max: 9 }), fc.nat(300), (ml, a, b) => {
        const { concentrate, water } = mix(ml, { a, b }, 'ml');
        expect(concentrate + water).toBe(ml);
        expect(Math.abs(concentrate - (ml * a) / (a + b))).toBeLessThanOrEqual(0.5);
      }),
    );
  });
});
