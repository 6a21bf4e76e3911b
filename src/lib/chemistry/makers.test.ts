import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { agitate, builtIn, t } from '../../../test/fixtures';
import { setUp, stepsOf, withBatch } from '../../../test/setup';
import { builtInRecipes } from '../recipes/builtIn';
import { speedsOf } from '../recipes/speeds';
import type { Agitation } from '../schema/recipe';
import { temperatureRatio } from './compensation';

type Rows<Value = number> = [number, Value][];
interface Figures extends Partial<Record<'temperatures' | 'speeds' | 'speedsAt24C', Rows>> {
  id: string;
  agitationFromC?: Rows<Agitation>;
  reusePercent?: number;
}

/** The makers' figures, kept apart from the app's own so that a slip in either shows. */
const makers: Figures[] = JSON.parse(readFileSync('test/makers.json', 'utf8'));
const rowsOf = (table: 'temperatures' | 'speeds' | 'speedsAt24C') =>
  makers.flatMap((each) => (each[table] ?? []).map((row) => [each.id, ...row] as const));
const secAt = (...given: Parameters<typeof setUp>) => stepsOf(setUp(...given))[0]!.durationSec;

test.each(rowsOf('temperatures'))('%s at %d °C takes %d s', (id, tempC, sec) => {
  expect(secAt(id, { temperature: String(tempC) })).toBe(sec);
});

test.each(rowsOf('speeds'))('%s at EI %d takes %d s', (id, exposureIndex, sec) => {
  expect(secAt(id, { exposureIndex })).toBe(sec);
});

test.each(makers)('$id has the maker’s speeds and reuse rule, and no others', (figures) => {
  const recipe = builtIn(figures.id);
  expect(speedsOf(recipe)).toEqual(figures.speeds?.map(([ei]) => ei) ?? [recipe.exposureIndex]);
  expect(recipe.table?.times).toEqual(figures.temperatures);
  const reused = secAt(recipe, { batchId: 'batch' }, withBatch({ rollsUsed: 4, reused: true }));
  expect(reused).toBe(Math.round(secAt(recipe) * (1 + 0.04 * (figures.reusePercent ?? 0))));
});

test('at 24 °C, box speed is within 3 % of the maker’s time, and any other within 10 %', () => {
  const errors = rowsOf('speedsAt24C')
    .filter(([id, ei]) => speedsOf(builtIn(id)).includes(ei))
    .map(([id, exposureIndex, sec]) => ({
      name: `${id} ${exposureIndex}`,
      atBox: exposureIndex === builtIn(id).exposureIndex,
      percent: 100 * Math.abs(secAt(id, { exposureIndex, temperature: '24' }) / sec - 1),
    }))
    .sort((a, b) => b.percent - a.percent);
  expect(errors.filter(({ atBox }) => atBox)).toHaveLength(7);
  expect(errors.find(({ atBox }) => atBox)!.percent).toBeLessThan(3);
  // The figure that docs/recipes.md gives.
  expect(errors[0]).toMatchObject({ name: 'delta400-ddx 200', percent: expect.closeTo(8.9, 1) });
});

const cs41 = makers.find(({ id }) => id === 'c41-cs41')!;
test.each([
  ...cs41.agitationFromC!.map(([tempC, agitation]) => [String(tempC), agitation] as const),
  ['18', agitate(60, 120, 10)],
  ['29.39', agitate(60, 120, 10)],
  ['29.4', agitate(30, 60, 10)],
  ['85 F', agitate(30, 60, 10)],
  ['34.8', agitate(30, 60, 10)],
  ['45', agitate(10, 30, 10)],
])('Cs41’s developer and blix at %s are agitated %j', (temperature, agitation) => {
  const steps = stepsOf(setUp('c41-cs41', { temperature }));
  expect(steps.map((step) => step.agitation)).toEqual([agitation, agitation, null, agitate(15)]);
  expect(steps[1]?.durationSec).toBe(480);
});

describe.each(builtInRecipes(t))('$id', (recipe) => {
  const anyTemperature = fc.double({ min: 0, max: 100, noNaN: true });

  test('never takes longer when it is warmer', () => {
    fc.assert(
      fc.property(anyTemperature, fc.double({ min: 0, max: 3, noNaN: true }), (tempC, more) => {
        const [cool, warm] = [tempC, tempC + more].map((at) => temperatureRatio(recipe, at));
        expect(warm).toBeLessThanOrEqual(cool! * (1 + 1e-12));
      }),
    );
  });

  test('has no jump, at a row or anywhere else', () => {
    const rows = [recipe.stdTempC, ...(recipe.table?.times ?? []).map(([tempC]) => tempC)];
    const gap = fc.double({ min: 1e-9, max: 0.01, noNaN: true });
    fc.assert(
      fc.property(anyTemperature, gap, (elsewhere, by) => {
        for (const tempC of [...rows, elsewhere]) {
          const change =
            temperatureRatio(recipe, tempC - by) / temperatureRatio(recipe, tempC + by);
          expect(change).toBeLessThanOrEqual(1.3 ** (2 * by) + 1e-12);
        }
      }),
    );
  });

  if (recipe.table) return;
  test('follows its factor exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1000 }), (tenths) => {
        const sec =
          recipe.steps[0]!.durationSec * recipe.compFactor ** (recipe.stdTempC - tenths / 10);
        expect(secAt(recipe, { temperature: String(tenths / 10) })).toBe(
          Math.max(1, Math.round(sec)),
        );
      }),
    );
  });
});
