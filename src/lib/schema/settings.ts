import { z } from 'zod';

import {
  betweenBathsFromV1,
  betweenBathsSchema,
  idSchema,
  tankMlSchema,
  type Older,
} from './fields';
import { filmFormatSchema, filmTypeSchema, GUIDE_PERCENT, guidePercentSchema } from './film';

const outputFormatSchema = z.enum(['jpeg', 'png', 'tiff', 'webp']);

export const settingsSchema = z.object({
  unitSystem: z.enum(['metric', 'imperial']),
  tempScale: z.enum(['C', 'F']),
  volumeUnit: z.enum(['ml', 'oz']),
  language: z.enum(['en', 'de', 'es', 'fr', 'it', 'pl', 'pt', 'ja', 'zh']),
  languageOffered: z.boolean(),
  outputFormat: outputFormatSchema,
  filmFormat: filmFormatSchema,
  filmType: filmTypeSchema,
  guidePercent: guidePercentSchema,
  /** The roll that is being scanned, while roll mode is on. */
  roll: z.object({ id: idSchema, output: outputFormatSchema }).nullable(),
  tankMl: tankMlSchema,
  /** The batch that each recipe was last run with, by the recipe's id. */
  batchByRecipe: z.record(idSchema, idSchema),
  betweenBaths: betweenBathsSchema,
  safelight: z.boolean(),
  safelightNoteSeen: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type TempScale = Settings['tempScale'];
export type VolumeUnit = Settings['volumeUnit'];
export type Language = Settings['language'];

const scannerDefaults = {
  filmFormat: '135',
  filmType: 'colorNeg',
  guidePercent: GUIDE_PERCENT.max,
  roll: null,
} as const;

export const defaultSettings: Settings = {
  unitSystem: 'metric',
  tempScale: 'C',
  volumeUnit: 'ml',
  language: 'en',
  languageOffered: false,
  outputFormat: 'jpeg',
  ...scannerDefaults,
  tankMl: 500,
  batchByRecipe: {},
  betweenBaths: 0,
  safelight: false,
  safelightNoteSeen: false,
};

export function settingsFromV1(old: Older): Older {
  return { ...betweenBathsFromV1(old), ...scannerDefaults, batchByRecipe: {} };
}

export type OutputFormat = Settings['outputFormat'];

export const outputFormatNames: Readonly<Record<OutputFormat, string>> = {
  jpeg: 'JPEG',
  png: 'PNG',
  tiff: 'TIFF',
  webp: 'WebP',
};

export const unitPresets = {
  metric: { tempScale: 'C', volumeUnit: 'ml' },
  imperial: { tempScale: 'F', volumeUnit: 'oz' },
} as const;
