import type { Dilution } from '../schema/fields';
import type { Recipe } from '../schema/recipe';
import type { VolumeUnit } from '../schema/settings';
import { toMl, toUnit } from '../units';

/** Amounts are rounded to 1 ml or 0.1 oz. */
const MARKS_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, oz: 10 };
const ROUNDING_TOLERANCE = 0.015;
/** A maker's least amount is a round figure, and an amount this near that rounds up to it will do. */
const NEARLY = 0.97;

export const UNDILUTED: Dilution = { a: 1, b: 0 };

export interface Amount {
  /** In the chosen unit. */
  readonly rounded: number;
  readonly exactMl: number;
  /** Whether rounding moved it enough to change the developer's strength. */
  readonly roundingMatters: boolean;
}

/** The rounded amounts make up the rounded volume. */
export interface Mix {
  readonly concentrate: Amount;
  readonly second?: Amount;
  readonly water: number;
}

export function isUndiluted({ a2, b }: Dilution): boolean {
  return b === 0 && a2 === undefined;
}

export function isSameDilution(one: Dilution, other: Dilution): boolean {
  return one.a === other.a && one.a2 === other.a2 && one.b === other.b;
}

const allParts = ({ a, a2 = 0, b }: Dilution): number => a + a2 + b;

export function mix(volumeMl: number, dilution: Dilution, unit: VolumeUnit): Mix {
  const perUnit = MARKS_PER_UNIT[unit];
  const marks = (ml: number): number => Math.round(toUnit(ml, unit) * perUnit);
  let left = marks(volumeMl);

  function measure(parts: number, isLast: boolean): Amount {
    const exactMl = (volumeMl * parts) / allParts(dilution);
    const taken = isLast ? left : Math.min(left, marks(exactMl));
    left -= taken;
    const drift = Math.abs(toMl(taken / perUnit, unit) - exactMl) / exactMl;
    return {
      rounded: taken / perUnit,
      exactMl,
      roundingMatters: drift > ROUNDING_TOLERANCE + 1e-9,
    };
  }
  const concentrate = measure(dilution.a, isUndiluted(dilution));
  const second = dilution.a2 === undefined ? undefined : measure(dilution.a2, dilution.b === 0);
  return { concentrate, second, water: left / perUnit };
}

export interface Shortage {
  readonly heldMl: number;
  readonly neededMl: number;
  /** The least volume that would hold what is needed. */
  readonly enoughMl: number;
}

/** Null unless the tank holds less concentrate than the maker asks for these rolls. */
export function shortage(
  { dilution, minConcentrateMlPerRoll }: Pick<Recipe, 'dilution' | 'minConcentrateMlPerRoll'>,
  { tankMl, rolls, unit }: { tankMl: number; rolls: number; unit: VolumeUnit },
): Shortage | null {
  const neededMl = (minConcentrateMlPerRoll ?? 0) * rolls;
  const { rounded, exactMl } = mix(tankMl, dilution, unit).concentrate;
  const heldMl = Math.round(exactMl * 10) / 10;
  const roundsUpToIt = toMl(rounded, unit) >= neededMl && exactMl >= neededMl * NEARLY;
  return roundsUpToIt || Math.max(exactMl, heldMl) >= neededMl
    ? null
    : { heldMl, neededMl, enoughMl: (neededMl * allParts(dilution)) / dilution.a };
}
