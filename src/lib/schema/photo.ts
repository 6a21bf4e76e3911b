import { z } from 'zod';

import { idSchema, instantSchema, type Older } from './fields';
import { filmFormatSchema, filmTypeSchema, GUIDE_PERCENT, guidePercentSchema } from './film';
import { settingsSchema } from './settings';

/** Relative, since an iPhone moves the documents folder on each update, and never outside `photos/`. */
const pathSchema = z.string().regex(/^photos\/\w[\w-]*\.[a-z]+$/);
const level = z.number().min(-100).max(100);
const share = z.number().min(0).max(1);
const byte = z.number().min(0).max(255);

const editsSchema = z.object({
  brightness: level,
  contrast: level,
  shadows: level,
  highlights: level,
  gains: z.object({ r: level, g: level, b: level }),
  /** In the picture as shown, after turning and mirroring. Null is the frame guide's. */
  crop: z.object({ x: share, y: share, w: share.positive(), h: share.positive() }).nullable(),
  /** The frame guide's size when the picture was taken. */
  guidePercent: guidePercentSchema,
  /** Quarter turns clockwise. Mirroring comes after. */
  turns: z.int().min(0).max(3),
  mirrored: z.boolean(),
});
export type Edits = z.infer<typeof editsSchema>;
export type Rect = NonNullable<Edits['crop']>;

export const photoSchema = z.object({
  id: idSchema,
  sourcePath: pathSchema,
  /** Null from the capture until it is first converted. */
  output: z
    .object({
      path: pathSchema,
      format: settingsSchema.shape.outputFormat,
      width: z.int().positive(),
      height: z.int().positive(),
      bytes: z.int().positive(),
    })
    .nullable(),
  /** Set while a roll's frame waits for its conversion. */
  convertTo: settingsSchema.shape.outputFormat.nullable(),
  format: filmFormatSchema,
  filmType: filmTypeSchema,
  /** Null is found automatically. */
  base: z.object({ r: byte, g: byte, b: byte }).nullable(),
  edits: editsSchema,
  rollId: idSchema.nullable(),
  frameNo: z.int().positive().nullable(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;
export type Rgb = NonNullable<Photo['base']>;

/** Everything that decides how a capture becomes a positive. */
export type Treatment = Pick<Photo, 'format' | 'filmType' | 'base' | 'edits'>;

export const noEdits: Edits = {
  brightness: 0,
  contrast: 0,
  shadows: 0,
  highlights: 0,
  gains: { r: 0, g: 0, b: 0 },
  crop: null,
  guidePercent: GUIDE_PERCENT.max,
  turns: 0,
  mirrored: false,
};

export function photoFromV1(old: Older): Older {
  return { ...old, convertTo: null, edits: { ...Object(old.edits), guidePercent: 85 } };
}

/** The files that cannot be made again, and so belong in a backup. */
export function photoFiles({ sourcePath, output }: Photo): string[] {
  return output ? [sourcePath, output.path] : [sourcePath];
}

/** Named after the output, whose name is new each time it is written. */
export function thumbnailPath(outputPath: string): string {
  return `${outputPath.replace('photos/', 'thumbnails/')}.jpg`;
}

/** Each path followed by its thumbnail's, for removing them together. */
export function withThumbnails(paths: readonly string[]): string[] {
  return paths.flatMap((path) => [path, thumbnailPath(path)]);
}
