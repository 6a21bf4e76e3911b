import { z } from 'zod';

import { tankMlSchema } from './fields';

export const settingsSchema = z.object({
  unitSystem: z.enum(['metric', 'imperial']),
  tempScale: z.enum(['C', 'F']),
  volumeUnit: z.enum(['ml', 'oz']),
  language: z.enum(['en', 'de', 'es', 'fr', 'it', 'pl', 'pt', 'ja', 'zh']),
  languageOffered: z.boolean(),
  outputFormat: z.enum(['jpeg', 'png', 'tiff', 'webp']),
  tankMl: tankMlSchema,
  waitBetweenSteps: z.boolean(),
  safelight: z.boolean(),
  safelightNoteSeen: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type TempScale = Settings['tempScale'];
export type VolumeUnit = Settings['volumeUnit'];
export type Language = Settings['language'];

export const defaultSettings: Settings = {
  unitSystem: 'metric',
  tempScale: 'C',
  volumeUnit: 'ml',
  language: 'en',
  languageOffered: false,
  outputFormat: 'jpeg',
  tankMl: 500,
  waitBetweenSteps: false,
  safelight: false,
  safelightNoteSeen: false,
};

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
