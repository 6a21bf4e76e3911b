import { usualRange } from '../chemistry/compensation';
import { admit, isWithin, limits } from '../limits';
import type { TempScale } from '../schema/settings';
import { toCelsius } from '../units';
import { readQuantity, type Typed } from './typed';

export type TemperatureProblem = 'blank' | 'notANumber' | 'outOfRange';

/** How near the recipe's standard a reading must be for it to be what the user meant. */
const LIKELY_WITHIN_C = 10;

/** The scale that a typed unit names; undefined if the unit is not a temperature's. */
function scaleOf(unit: string, fallback: TempScale): TempScale | undefined {
  const match = /^(?:deg(?:rees?)?|o(?=[cf]))?(c|celsius|f|fahrenheit)?$/.exec(unit);
  if (!match) return undefined;
  if (!match[1]) return fallback;
  return match[1].startsWith('c') ? 'C' : 'F';
}

/** Reads a temperature into °C. A typed unit wins over the user's usual scale. */
export function readTemperature(text: string, scale: TempScale): Typed<number, TemperatureProblem> {
  const { value: quantity, problem } = readQuantity(text);
  if (!quantity) return { problem };
  const typedScale = scaleOf(quantity.unit, scale);
  if (!typedScale) return { problem: 'notANumber' };
  const value = admit(toCelsius(quantity.amount, typedScale), limits.tempC);
  return value === undefined ? { problem: 'outOfRange' } : { value };
}

export interface Reading {
  readonly amount: number;
  readonly scale: TempScale;
}

/** The same number in the other scale, where that is plainly what was meant: 68 typed in °C. */
export function likelierReading(text: string, scale: TempScale, stdTempC: number): Reading | null {
  const quantity = readQuantity(text).value;
  const typedScale = quantity && scaleOf(quantity.unit, scale);
  if (!quantity || !typedScale) return null;
  const { amount } = quantity;
  if (isWithin(toCelsius(amount, typedScale), usualRange(stdTempC))) return null;

  const other = typedScale === 'C' ? 'F' : 'C';
  const miss = (inScale: TempScale): number => Math.abs(toCelsius(amount, inScale) - stdTempC);
  return miss(other) <= LIKELY_WITHIN_C && miss(other) < miss(typedScale)
    ? { amount, scale: other }
    : null;
}
