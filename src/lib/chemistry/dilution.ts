import type { Dilution } from '../schema/fields';
import type { VolumeUnit } from '../schema/settings';
import { toMl, toUnit } from '../units';

/** Amounts are rounded to 1 ml or 0.1 oz. */
const MARKS_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, oz: 10 };
const ROUNDING_TOLERANCE = 0.02;

export interface Mix {
  /** Rounded, in the chosen unit. With `water` it makes up the rounded volume. */
  readonly concentrate: number;
  readonly water: number;
  readonly concentrateMl: number;
  /** Whether rounding moved the concentrate enough to change the developer's strength. */
  readonly roundingMatters: boolean;
}

export function mix(volumeMl: number, { a, b }: Dilution, unit: VolumeUnit): Mix {
  const perUnit = MARKS_PER_UNIT[unit];
  const marks = (ml: number): number => Math.round(toUnit(ml, unit) * perUnit);
  const concentrateMl = b === 0 ? volumeMl : (volumeMl * a) / (a + b);
  const concentrate = marks(concentrateMl) / perUnit;
  const drift = Math.abs(toMl(concentrate, unit) - concentrateMl) / concentrateMl;
  return {
    concentrate,
    water: (marks(volumeMl) - marks(concentrateMl)) / perUnit,
    concentrateMl,
    roundingMatters: drift > ROUNDING_TOLERANCE + 1e-9,
  };
}

/** The least volume that holds this much concentrate. */
export function volumeHolding(concentrateMl: number, { a, b }: Dilution): number {
  return (concentrateMl * (a + b)) / a;
}
