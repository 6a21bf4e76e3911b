import type { SkCanvas, Skia, SkImage } from '@shopify/react-native-skia';

import { inPixels, viewSize, type Size } from '../../lib/scan/geometry';
import { LUMA } from '../../lib/scan/pixels';
import type { Rendering } from '../../lib/scan/rendering';

/** Skia is passed in and its enums are spelt out, because importing it before it has loaded fails. */
export type SkiaApi = typeof Skia;
export const RGBA = { colorType: 4, alphaType: 1 } as const; // RGBA_8888, opaque
export const [NEAREST, LINEAR] = [0, 1];
const [CLAMP, NO_MIPMAPS] = [0, 0];

/** Looks each channel up in its curve. */
const TONE = `
uniform shader capture;
uniform shader curves;
uniform float grey;
half4 main(float2 at) {
  float3 colour = capture.eval(at).rgb;
  colour = mix(colour, float3(dot(colour, float3(${LUMA.join()}))), grey);
  float3 x = floor(colour * 255.0 + 0.5) + 0.5;
  return half4(curves.eval(float2(x.r, 0.5)).r, curves.eval(float2(x.g, 0.5)).g, curves.eval(float2(x.b, 0.5)).b, 1);
}`;

export interface Pipeline {
  imageFrom(rgba: Uint8Array, size: Size): SkImage;
  /** Paints on the CPU, which unlike a phone's GPU has no limit on size. */
  paint(size: Size, draw: (canvas: SkCanvas) => void): SkImage;
  /** Draws the positive at `size`. Preview, thumbnail and export all come through here. */
  drawPositive(canvas: SkCanvas, image: SkImage, rendering: Rendering, size: Size): void;
}

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

export function made<Value>(value: Value | null): Value {
  if (value === null) throw new Error('Skia is out of memory');
  return value;
}

export function createPipeline(skia: SkiaApi): Pipeline {
  const tone = made(skia.RuntimeEffect.Make(TONE));

  function imageFrom(rgba: Uint8Array, { width, height }: Size): SkImage {
    return made(
      skia.Image.MakeImage({ ...RGBA, width, height }, skia.Data.fromBytes(rgba), width * 4),
    );
  }

  return {
    imageFrom,
    paint({ width, height }, draw) {
      const surface = made(skia.Surface.Make(width, height));
      try {
        const canvas = surface.getCanvas();
        canvas.clear(Float32Array.of(0, 0, 0, 1));
        draw(canvas);
        return surface.makeImageSnapshot();
      } finally {
        surface.dispose();
      }
    },
    drawPositive(canvas, image, { curves, edits, crop }, size) {
      const source = sizeOf(image);
      const view = viewSize(source, edits);
      const { x, y, w, h } = inPixels(crop, view);
      const table = imageFrom(
        Uint8Array.from(
          { length: 1024 },
          (_, at) => [curves.r, curves.g, curves.b][at % 4]?.[at >> 2] ?? 255,
        ),
        { width: 256, height: 1 },
      );
      const filter = w === size.width && h === size.height ? NEAREST : LINEAR;
      const inputs = [
        image.makeShaderOptions(CLAMP, CLAMP, filter, NO_MIPMAPS),
        table.makeShaderOptions(CLAMP, CLAMP, NEAREST, NO_MIPMAPS),
      ];
      const shader = tone.makeShaderWithChildren([Number(curves.grey)], inputs);
      const paint = skia.Paint();
      paint.setShader(shader);

      canvas.save();
      canvas.clipRect({ x: 0, y: 0, ...size }, 1, false);
      canvas.scale(size.width / w, size.height / h);
      canvas.translate(view.width / 2 - x, view.height / 2 - y);
      canvas.scale(edits.mirrored ? -1 : 1, 1);
      canvas.rotate(edits.turns * 90, 0, 0);
      canvas.translate(-source.width / 2, -source.height / 2);
      canvas.drawPaint(paint);
      canvas.restore();
      for (const each of [paint, shader, ...inputs, table]) each.dispose();
    },
  };
}
