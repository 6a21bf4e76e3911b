/** The bounds on what a user may enter. Schemas, forms and messages all read them from here. */
export const limits = {
  nameLength: 200,
  notesLength: 20_000,
  steps: 500,
  stepSec: { min: 1, max: 99 * 60 + 59 },
  factor: { min: 1, max: 1.3 },
  tempC: { min: 0, max: 100 },
  tankMl: { min: 50, max: 5000 },
  rolls: { min: 1, max: 99 },
  dilutionConcentrate: { min: 0.1, max: 1000 },
  dilutionWater: { min: 0, max: 10_000 },
  agitationSec: { min: 0, max: 99 * 60 + 59 },
  exposureIndex: { min: 1, max: 1_000_000 },
  reusePercent: { min: 0, max: 100 },
  batchMl: { min: 10, max: 100_000 },
  batchCapacity: { min: 1, max: 9999 },
  batchRolls: { min: 0, max: 9999 },
  year: { min: 1900, max: 2200 },
  megapixels: 100,
  pictureMegabytes: 400,
  backupGigabytes: 4,
  backupDataMegabytes: 200,
  backupRecords: 100_000,
  runDays: 365,
} as const;

export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Unit conversion leaves dust: 86 °F must still count as 30 °C. */
const TOLERANCE = 1e-9;

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min - TOLERANCE && value <= max + TOLERANCE;
}

/** The value if it is within the range, rid of any dust that would put it outside. */
export function admit(value: number, range: Range): number | undefined {
  return isWithin(value, range) ? Math.min(range.max, Math.max(range.min, value)) : undefined;
}
