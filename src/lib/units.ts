import {
  settingsSchema,
  unitPresets,
  type Settings,
  type TempScale,
  type VolumeUnit,
} from './schema/settings';

/** The US fluid ounce. */
const ML_PER_OZ = 29.5735;

export function toScale(tempC: number, scale: TempScale): number {
  return scale === 'C' ? tempC : (tempC * 9) / 5 + 32;
}

export function toCelsius(value: number, scale: TempScale): number {
  return scale === 'C' ? value : ((value - 32) * 5) / 9;
}

export function toUnit(ml: number, unit: VolumeUnit): number {
  return unit === 'ml' ? ml : ml / ML_PER_OZ;
}

export function toMl(value: number, unit: VolumeUnit): number {
  return unit === 'ml' ? value : value * ML_PER_OZ;
}

/** The system that both units belong to, or undefined if they are mixed. */
export function unitSystemOf(
  units: Pick<Settings, 'tempScale' | 'volumeUnit'>,
): Settings['unitSystem'] | undefined {
  return settingsSchema.shape.unitSystem.options.find((system) => {
    const { tempScale, volumeUnit } = unitPresets[system];
    return tempScale === units.tempScale && volumeUnit === units.volumeUnit;
  });
}
