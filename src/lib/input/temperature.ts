import { admit, isWithin, limits, type Range } from '../limits';
import type { TempScale } from '../schema/settings';
import { toCelsius } from '../units';
import { readQuantity, type Typed } from './typed';

export type TemperatureProblem = 'blank' | 'notANumber' | 'outOfRange';

/** Film is developed within these, whatever the process. */
const ANY_PROCESS_C: Range = { min: 5, max: 50 };

/** The scale that a typed unit names; undefined if the unit is not a temperature's. */
function scaleOf(unit: string, fallback: TempScale): TempScale | undefined {
  const match = /^(?:deg(?:rees?)?|o(?=[cf]))?(c|celsius|f|fahrenheit)?$/.exec(unit);
  if (!match) return undefined;
  if (!match[1]) return fallback;
  return match[1].startsWith('c') ? 'C' : 'F';
}

export interface Reading {
  readonly amount: number;
  readonly scale: TempScale;
}

/** A typed unit wins over the user's usual scale. */
function readDegrees(text: string, usual: TempScale): Typed<Reading, TemperatureProblem> {
  // The degree sign may stand for the decimal point, as in "20°5".
  const { value: quantity, problem } = readQuantity(text.replace(/(\d) ?[°º˚] ?(?=\d)/, '$1.'));
  if (!quantity) return { problem };
  const scale = scaleOf(quantity.unit, usual);
  return scale ? { value: { amount: quantity.amount, scale } } : { problem: 'notANumber' };
}

const inCelsius = ({ amount, scale }: Reading): number => toCelsius(amount, scale);

/** Reads a temperature into °C. */
export function readTemperature(text: string, scale: TempScale): Typed<number, TemperatureProblem> {
  const { value: reading, problem } = readDegrees(text, scale);
  if (!reading) return { problem };
  const value = admit(inCelsius(reading), limits.tempC);
  return value === undefined ? { problem: 'outOfRange' } : { value };
}

/** The same number in the other scale, where that is plainly what was meant: 68 typed in °C. */
export function likelierReading(text: string, scale: TempScale): Reading | null {
  const typed = readDegrees(text, scale).value;
  if (!typed || isWithin(inCelsius(typed), ANY_PROCESS_C)) return null;
  const other: Reading = { ...typed, scale: typed.scale === 'C' ? 'F' : 'C' };
  return isWithin(inCelsius(other), ANY_PROCESS_C) ? other : null;
}
