import type { SkCanvas, SkData, Skia, SkImage, SkSurface } from '@shopify/react-native-skia';

import { viewSize, type Orientation, type Size } from '../../lib/scan/geometry';
import type { Pixels } from '../../lib/scan/pixels';
import type { Rect } from '../../lib/schema/photo';

/** Skia is passed in and its enums are spelt out, because importing it before it has loaded fails. */
export type SkiaApi = typeof Skia;
const RGBA = { colorType: 4, alphaType: 1 } as const; // RGBA_8888, opaque
export const [NEAREST, LINEAR, NO_MIPMAPS] = [0, 1, 0];

/** The few things that are done with Skia's surfaces and images. The caller disposes of what they return. */
export interface Pipeline {
  /** Null if Skia cannot read the file. A browser decodes it at once, a phone when it is drawn. */
  imageOfFile(bytes: Uint8Array): SkImage | null;
  imageFrom(pixels: Pixels): SkImage;
  /** Paints on the CPU, which unlike a phone's GPU has no limit on size. */
  paint(size: Size, draw: (canvas: SkCanvas) => void): SkSurface;
  /** A part of an image, in pixels of the image as shown, scaled to `size`. */
  scaled(image: SkImage, orientation: Orientation, part: Rect, size: Size): SkSurface;
}

export const sizeOf = (of: SkImage | SkSurface): Size => ({
  width: of.width(),
  height: of.height(),
});
export const allOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, w: width, h: height });

export function made<Value>(value: Value | null): Value {
  if (value === null) throw new Error('Skia is out of memory');
  return value;
}

export function using<Held extends { dispose(): void }, Value>(
  held: Held,
  work: (held: Held) => Value,
): Value {
  try {
    return work(held);
  } finally {
    held.dispose();
  }
}

export function pixelsOf(surface: SkSurface, part: Rect): Pixels {
  const size = { width: part.w, height: part.h };
  const data = surface.getCanvas().readPixels(part.x, part.y, { ...RGBA, ...size });
  return { ...size, data: made(data) as Uint8Array };
}

/** Sets the canvas so that drawing `image` at its origin fills `size` with `part` of it as shown. */
export function aim(
  canvas: SkCanvas,
  image: SkImage,
  orientation: Orientation,
  part: Rect,
  size: Size,
): void {
  const source = sizeOf(image);
  const view = viewSize(source, orientation);
  canvas.scale(size.width / part.w, size.height / part.h);
  canvas.translate(view.width / 2 - part.x, view.height / 2 - part.y);
  canvas.scale(orientation.mirrored ? -1 : 1, 1);
  canvas.rotate(orientation.turns * 90, 0, 0);
  canvas.translate(-source.width / 2, -source.height / 2);
}

export function createPipeline(skia: SkiaApi): Pipeline {
  /** On a phone this copies the array's whole buffer, whatever part of it the array covers. */
  const dataOf = (bytes: Uint8Array): SkData =>
    skia.Data.fromBytes(bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes));

  function paint({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkSurface {
    const surface = made(skia.Surface.Make(width, height));
    try {
      const canvas = surface.getCanvas();
      canvas.clear(Float32Array.of(0, 0, 0, 1));
      draw(canvas);
      return surface;
    } catch (error) {
      surface.dispose();
      throw error;
    }
  }

  return {
    paint,
    imageOfFile: (bytes) => using(dataOf(bytes), (data) => skia.Image.MakeImageFromEncoded(data)),
    imageFrom: ({ data, width, height }) =>
      using(dataOf(data), (copy) =>
        made(skia.Image.MakeImage({ ...RGBA, width, height }, copy, width * 4)),
      ),
    scaled: (image, orientation, part, size) =>
      paint(size, (canvas) => {
        aim(canvas, image, orientation, part, size);
        const filter = part.w === size.width && part.h === size.height ? NEAREST : LINEAR;
        canvas.drawImageOptions(image, 0, 0, filter, NO_MIPMAPS);
      }),
  };
}
