import type { Range } from '../limits';
import type { VolumeUnit } from '../schema/settings';
import { toMl } from '../units';
import { amountWithin, readQuantity, type Typed } from './typed';

export type VolumeProblem = 'blank' | 'notANumber' | 'outOfRange' | 'ambiguous';

const ML_PER_TYPED_UNIT: readonly (readonly [RegExp, number])[] = [
  [/^(ml|cc|millilit(re|er)s?)$/, 1],
  [/^cl$/, 10],
  [/^(l|lit(re|er)s?)$/, 1000],
  [/^((us)?(fl)?oz|ounces?)$/, toMl(1, 'oz')],
];

/** Reads a volume into ml. */
export function readVolume(
  text: string,
  unit: VolumeUnit,
  rangeMl: Range,
): Typed<number, VolumeProblem> {
  // A space may set off thousands, as in "1 000".
  const { value: quantity, problem } = readQuantity(
    text.replace(/^(\s*[1-9]\d{0,2})\s(?=\d{3}(?!\d))/, '$1'),
  );
  if (!quantity) return { problem };
  const mlPerUnit = ML_PER_TYPED_UNIT.find(([name]) => name.test(quantity.unit || unit))?.[1];
  return mlPerUnit ? amountWithin(quantity, rangeMl, mlPerUnit) : { problem: 'notANumber' };
}
