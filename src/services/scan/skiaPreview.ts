import type { SkImage, SkPicture } from '@shopify/react-native-skia';

import { viewSize, type Size } from '../../lib/scan/geometry';
import { LUMA } from '../../lib/scan/pixels';
import type { Look } from '../../lib/scan/rendering';
import {
  aim,
  allOf,
  LINEAR,
  made,
  NEAREST,
  NO_MIPMAPS,
  sizeOf,
  type Pipeline,
  type SkiaApi,
} from './skiaPipeline';

const CLAMP = 0;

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

/** Records the whole positive for the GPU to draw, so that a slider costs no work per pixel here. */
export function createPreviewer(
  skia: SkiaApi,
  { imageFrom }: Pipeline,
): (image: SkImage, look: Look, size: Size) => SkPicture {
  const tone = made(skia.RuntimeEffect.Make(TONE));

  return (image, { curves, edits }, size) => {
    const data = Uint8Array.from(
      { length: 1024 },
      (_, at) => [curves.r, curves.g, curves.b][at % 4]?.[at >> 2] ?? 255,
    );
    const table = imageFrom({ data, width: 256, height: 1 });
    const inputs = [
      image.makeShaderOptions(CLAMP, CLAMP, LINEAR, NO_MIPMAPS),
      table.makeShaderOptions(CLAMP, CLAMP, NEAREST, NO_MIPMAPS),
    ];
    const shader = tone.makeShaderWithChildren([Number(curves.grey)], inputs);
    const paint = skia.Paint();
    paint.setShader(shader);

    const recorder = skia.PictureRecorder();
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    canvas.clipRect({ x: 0, y: 0, ...size }, 1, false);
    aim(canvas, image, edits, allOf(viewSize(sizeOf(image), edits)), size);
    canvas.drawPaint(paint);
    const picture = recorder.finishRecordingAsPicture();
    for (const each of [recorder, paint, shader, ...inputs, table]) each.dispose();
    return picture;
  };
}
