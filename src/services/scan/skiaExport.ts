import type { SkImage } from '@shopify/react-native-skia';

import { Refusal } from '../../lib/refusal';
import {
  combined,
  fitted,
  inPixels,
  megapixels,
  pixelsInSource,
  UPRIGHT,
  viewSize,
  type Orientation,
} from '../../lib/scan/geometry';
import type { Pixels } from '../../lib/scan/pixels';
import { createConverter } from '../../lib/scan/positive';
import type { Rendering } from '../../lib/scan/rendering';
import { tiffHeader, tiffStrip } from '../../lib/scan/tiff';
import type { Rect } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import type { Original } from './skiaOriginal';
import { allOf, made, pixelsOf, sizeOf, using, type Pipeline } from './skiaPipeline';
import type { Breathe, Pace, Written } from './types';

const THUMBNAIL_SIDE = 720;
const WEBP_SIDE = 16_383;
/** Export goes in strips of about this many pixels, and breathes between them. */
const STRIP_PIXELS = 60_000;
const rowsPerStrip = (width: number): number => Math.ceil(STRIP_PIXELS / width);
/**
 * Strips are copied out of the decoded picture a band at a time. A phone's Skia keeps that picture
 * only in a cache, so at worst each band decodes it again; a single band would be one more copy.
 */
const STRIPS_PER_BAND = 130;

/** Skia encodes in one call. The times, per megapixel, allow for a slow phone. */
const encoders = {
  jpeg: { code: 3, quality: 95, ms: 150 },
  png: { code: 4, quality: 100, ms: 800 },
  webp: { code: 6, quality: 100, ms: 4000 }, // lossless at quality 100 only
} as const;

export interface Exporter {
  thumbnail(image: SkImage, rendering: Rendering): Uint8Array;
  write(
    original: Original,
    rendering: Rendering,
    format: OutputFormat,
    pace: Pace,
  ): Promise<Written>;
}

/** Cuts a rectangle into runs of `rows` whole rows. */
function* slices({ x, y, w, h }: Rect, rows: number): Generator<Rect> {
  for (let top = 0; top < h; top += rows) yield { x, y: y + top, w, h: Math.min(rows, h - top) };
}

export function createExporter({ imageFrom, paint, scaled }: Pipeline): Exporter {
  const encoded = (pixels: Pixels, code: number, quality: number): Uint8Array =>
    using(imageFrom(pixels), (image) => made(image.encodeToBytes(code, quality)));

  /** The crop from top to bottom as shown, but with each strip's pixels as they lie in the file. */
  async function eachStrip(
    image: SkImage,
    orientation: Orientation,
    crop: Rect,
    breathe: Breathe,
    take: (strip: Pixels) => void,
  ): Promise<void> {
    const rows = rowsPerStrip(crop.w);
    for (const band of slices(crop, rows * STRIPS_PER_BAND)) {
      const { x, y, w: width, h: height } = pixelsInSource(band, sizeOf(image), orientation);
      const surface = paint({ width, height }, (canvas) => canvas.drawImage(image, -x, -y));
      try {
        for (const strip of slices({ ...band, x: 0, y: 0 }, rows)) {
          take(pixelsOf(surface, pixelsInSource(strip, { width, height }, orientation)));
          await breathe(0);
        }
      } finally {
        surface.dispose();
      }
    }
  }

  return {
    thumbnail(image, { curves, edits, crop }) {
      const part = inPixels(crop, viewSize(sizeOf(image), edits));
      const size = fitted({ width: part.w, height: part.h }, THUMBNAIL_SIDE);
      const pixels = using(scaled(image, edits, part, size), (each) => pixelsOf(each, allOf(size)));
      createConverter(curves)(pixels, UPRIGHT, pixels.data);
      return encoded(pixels, encoders.jpeg.code, 85);
    },

    async write(original, { curves, edits, crop }, format, { breathe, onProgress }) {
      const orientation = combined(original.upright, edits);
      const shown = inPixels(crop, viewSize(original, orientation));
      const { w: width, h: height } = shown;
      const size = { width, height };
      if (format === 'webp' && Math.max(width, height) > WEBP_SIDE) {
        throw new Refusal('scan.errors.webpSide', { max: WEBP_SIDE });
      }

      const convert = createConverter(curves);
      const rows = rowsPerStrip(width);
      // A TIFF is compressed strip by strip, and so never needs the whole positive.
      const data = new Uint8Array(width * (format === 'tiff' ? rows : height) * 4);
      const strips: Uint8Array[] = [];
      let done = 0;
      function take(strip: Pixels): void {
        const into = data.subarray(format === 'tiff' ? 0 : done).subarray(0, strip.data.length);
        convert(strip, orientation, into);
        if (format === 'tiff') strips.push(tiffStrip(into, width));
        done += into.length;
        onProgress?.((0.9 * done) / (width * height * 4));
      }
      await eachStrip(await original.decoded(breathe), orientation, shown, breathe, take);
      // The encoder needs the memory.
      original.free();
      if (format === 'tiff') return { ...size, parts: [tiffHeader(size, rows, strips), ...strips] };

      const { code, quality, ms } = encoders[format];
      await breathe(ms * megapixels(size));
      return { ...size, parts: [encoded({ ...size, data }, code, quality)] };
    },
  };
}
