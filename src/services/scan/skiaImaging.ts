import type { SkImage } from '@shopify/react-native-skia';

import { limits } from '../../lib/limits';
import { Refusal } from '../../lib/refusal';
import { fitted, inPixels, viewSize, type Size } from '../../lib/scan/geometry';
import { isCutShort, pictureKind } from '../../lib/scan/pictureFile';
import type { Rendering } from '../../lib/scan/rendering';
import { tiffHeader, tiffStrip } from '../../lib/scan/tiff';
import { createPipeline, LINEAR, made, NEAREST, RGBA, sizeOf, type SkiaApi } from './skiaPipeline';
import type { Breathe, Capture, Imaging, PictureView } from './types';

const PREVIEW_SIDE = 1400;
const ANALYSIS_SIDE = 640;
const THUMBNAIL_SIDE = 720;
const WEBP_SIDE = 16_383;
/** Export goes in strips of about this many pixels, and breathes between them. */
const STRIP_PIXELS = 60_000;

/** Skia decodes and encodes in one call. The times, per megapixel, allow for a slow phone. */
const DECODE_MS = 150;
const encoders = {
  jpeg: { code: 3, quality: 95, ms: 150 },
  png: { code: 4, quality: 100, ms: 800 },
  webp: { code: 6, quality: 100, ms: 4000 }, // lossless at quality 100 only
} as const;

const megapixels = ({ width, height }: Size): number => (width * height) / 1e6;

function using<Value>(image: SkImage, work: (image: SkImage) => Value): Value {
  try {
    return work(image);
  } finally {
    image.dispose();
  }
}

const rgbaOf = (image: SkImage): Uint8Array =>
  made(image.readPixels(0, 0, { ...RGBA, ...sizeOf(image) })) as Uint8Array;

export function createImaging(skia: SkiaApi, View: PictureView): Imaging {
  const { paint, drawPositive, imageFrom } = createPipeline(skia);

  function resized(image: SkImage, longest: number): SkImage {
    const size = fitted(sizeOf(image), longest);
    const filter = size.width === image.width() ? NEAREST : LINEAR;
    const [from, to] = [
      { x: 0, y: 0, ...sizeOf(image) },
      { x: 0, y: 0, ...size },
    ];
    return paint(size, (canvas) => canvas.drawImageRectOptions(image, from, to, filter, filter));
  }

  /** Reads the header only; Skia decodes, and applies EXIF orientation, when the image is drawn. */
  function undecoded(bytes: Uint8Array): SkImage {
    pictureKind(bytes);
    const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
    const size = image ? megapixels(sizeOf(image)) : 0;
    if (image && size <= limits.megapixels && !isCutShort(bytes)) return image;
    image?.dispose();
    throw size > limits.megapixels
      ? new Refusal('scan.errors.tooLarge', { size: Math.ceil(size), max: limits.megapixels })
      : new Refusal('scan.errors.damaged');
  }

  function cropSize(image: SkImage, { crop, edits }: Rendering): Size {
    const { w, h } = inPixels(crop, viewSize(sizeOf(image), edits));
    return { width: w, height: h };
  }

  function writer(full: SkImage, breathe: Breathe): Capture['write'] {
    return async (rendering, format, onProgress) => {
      const size = cropSize(full, rendering);
      const { width, height } = size;
      if (format === 'webp' && Math.max(width, height) > WEBP_SIDE) {
        throw new Refusal('scan.errors.webpSide', { max: WEBP_SIDE });
      }
      const rows = Math.ceil(STRIP_PIXELS / width);
      const strips: Uint8Array[] = [];
      const whole = new Uint8Array(format === 'tiff' ? 0 : width * height * 4);
      for (let top = 0; top < height; top += rows) {
        const strip = paint({ width, height: Math.min(rows, height - top) }, (canvas) => {
          canvas.translate(0, -top);
          drawPositive(canvas, full, rendering, size);
        });
        const rgba = using(strip, rgbaOf);
        if (format === 'tiff') strips.push(tiffStrip(rgba, width));
        else whole.set(rgba, top * width * 4);
        onProgress((0.9 * Math.min(height, top + rows)) / height);
        await breathe(0);
      }
      if (format === 'tiff') return { ...size, parts: [tiffHeader(size, rows, strips), ...strips] };

      const { code, quality, ms } = encoders[format];
      await breathe(ms * megapixels(size));
      return {
        ...size,
        parts: [using(imageFrom(whole, size), (image) => made(image.encodeToBytes(code, quality)))],
      };
    };
  }

  return {
    check: (bytes) => undecoded(bytes).dispose(),
    async open(bytes, breathe) {
      const encoded = undecoded(bytes);
      await breathe(DECODE_MS * megapixels(sizeOf(encoded)));
      const full = using(encoded, (image) => resized(image, Infinity));
      const small = resized(full, PREVIEW_SIDE);
      return {
        ...sizeOf(full),
        View,
        pixels: using(resized(small, ANALYSIS_SIDE), (image) => ({
          ...sizeOf(image),
          data: rgbaOf(image),
        })),
        preview(rendering, size) {
          const recorder = skia.PictureRecorder();
          drawPositive(recorder.beginRecording({ x: 0, y: 0, ...size }), small, rendering, size);
          const picture = recorder.finishRecordingAsPicture();
          recorder.dispose();
          return picture;
        },
        thumbnail(rendering) {
          const size = fitted(cropSize(small, rendering), THUMBNAIL_SIDE);
          const image = paint(size, (canvas) => drawPositive(canvas, small, rendering, size));
          return using(image, () => made(image.encodeToBytes(encoders.jpeg.code, 85)));
        },
        write: writer(full, breathe),
        close() {
          full.dispose();
          small.dispose();
        },
      };
    },
  };
}
