import fc from 'fast-check';

import { builtIn } from '../../../test/fixtures';
import { mix, shortage } from './dilution';

test.each([
  [500, 1, 9, 'ml', 50, 450, false],
  [500, 1, 9, 'oz', 1.7, 15.2, false],
  [500, 1, 0, 'ml', 500, 0, false],
  [250, 1, 100, 'ml', 2, 248, true],
  [250, 1, 50, 'ml', 5, 245, true],
  [500, 1, 31, 'ml', 16, 484, true],
  [203, 1, 19, 'ml', 10, 193, false],
  [301, 1, 1, 'ml', 151, 150, false],
  [500, 2, 3, 'ml', 200, 300, false],
  [500, 1, 50, 'oz', 0.3, 16.6, true],
] as const)('%d ml at %d+%d in %s', (ml, a, b, unit, rounded, water, roundingMatters) => {
  expect(mix(ml, { a, b }, unit)).toMatchObject({
    concentrate: { rounded, roundingMatters },
    second: undefined,
    water,
  });
});

test('1+1+100 in 500 ml is 5 + 5 + 490, and 4.9 ml of each before rounding', () => {
  const part = { rounded: 5, exactMl: expect.closeTo(4.902, 3), roundingMatters: true };
  expect(mix(500, { a: 1, a2: 1, b: 100 }, 'ml')).toEqual({
    concentrate: part,
    second: part,
    water: 490,
  });
});

test('the amounts add up to the volume, and none is negative', () => {
  const parts = fc.integer({ min: 1, max: 9 });
  const a2 = fc.option(parts, { nil: undefined });
  const dilutions = fc.record({ a: parts, a2, b: fc.oneof(fc.constant(0), fc.nat(300)) });
  fc.assert(
    fc.property(fc.integer({ min: 50, max: 5000 }), dilutions, (ml, dilution) => {
      const { concentrate, second, water } = mix(ml, dilution, 'ml');
      expect(concentrate.rounded + (second?.rounded ?? 0) + water).toBe(ml);
      expect(Math.abs(concentrate.rounded - concentrate.exactMl)).toBeLessThanOrEqual(0.5);
      expect(dilution.b === 0 ? water === 0 : water >= 0).toBe(true);
    }),
  );
});

test.each([
  ['foma100-r09', 250, 1, null],
  ['foma100-r09', 240, 1, { heldMl: 4.7, neededMl: 5, enoughMl: 255 }],
  ['foma100-r09', 300, 2, { heldMl: 5.9, neededMl: 10, enoughMl: 510 }],
  ['tmax100-hc110', 200, 1, null],
  ['tmax100-hc110', 399, 2, null],
  ['tmax100-hc110', 199, 1, { heldMl: 6.2, neededMl: 6.25, enoughMl: 200 }],
  ['tmax400-xtol', 198, 1, { heldMl: 99, neededMl: 100, enoughMl: 200 }],
  ['hp5-ddx', 50, 99, null],
])('%s in %d ml for %d rolls is short by %j', (id, tankMl, rolls, short) => {
  expect(shortage(builtIn(id), { tankMl, rolls, unit: 'ml' })).toEqual(short);
});
