import { z } from 'zod';

/** In the order in which they are offered, which a schema's `options` would not keep. */
export const filmFormats = [
  '135',
  '6x4.5',
  '6x6',
  '6x7',
  '6x9',
  '110',
  '16mm',
  'S8',
  '4x5',
  '5x7',
  '8x10',
] as const;
export const filmFormatSchema = z.enum(filmFormats);
export type FilmFormat = z.infer<typeof filmFormatSchema>;

export const filmFormatNames: Readonly<Record<FilmFormat, string>> = {
  '135': '135',
  '6x4.5': '120 6×4.5',
  '6x6': '120 6×6',
  '6x7': '120 6×7',
  '6x9': '120 6×9',
  '110': '110',
  '16mm': '16 mm',
  S8: 'Super 8',
  '4x5': '4×5',
  '5x7': '5×7',
  '8x10': '8×10',
};

export const filmTypeSchema = z.enum(['colorNeg', 'bwNeg', 'slide']);
export type FilmType = z.infer<typeof filmTypeSchema>;

/** How much of the picture's limiting side the frame guide covers. The most leaves base in view. */
export const GUIDE_PERCENT = { min: 25, max: 85 } as const;
export const guidePercentSchema = z.int().min(GUIDE_PERCENT.min).max(GUIDE_PERCENT.max);
