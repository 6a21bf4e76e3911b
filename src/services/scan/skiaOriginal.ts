import type { SkImage } from '@shopify/react-native-skia';

import { Refusal } from '../../lib/refusal';
import { uprightOf, withOrientationReset } from '../../lib/scan/exif';
import { megapixels, type Orientation, type Size } from '../../lib/scan/geometry';
import { checkedSize } from '../../lib/scan/pictureFile';
import { made, using, type Pipeline } from './skiaPipeline';
import type { Breathe } from './types';

/** Skia decodes in one call. This time, per megapixel, allows for a slow phone. */
const DECODE_MS = 150;

/** A picture at full size and as it is stored, which is the largest thing that the app holds. */
export interface Original extends Size {
  readonly upright: Orientation;
  /** Valid until `free`. */
  decoded(breathe: Breathe): Promise<SkImage>;
  /** Gives the pixels' memory back. They are decoded again if they are asked for. */
  free(): void;
}

/** A phone's Skia keeps decoded files in a cache that it trims only as it adds to it. */
function trimCache({ imageFrom, imageOfFile, paint }: Pipeline): void {
  const dot = { width: 1, height: 1, data: new Uint8Array(4) };
  const file = using(imageFrom(dot), (image) => made(image.encodeToBytes()));
  using(made(imageOfFile(file)), (image) =>
    paint(dot, (canvas) => canvas.drawImage(image, 0, 0)).dispose(),
  );
}

export function createOriginal(pipeline: Pipeline, file: Uint8Array): Original {
  const size = checkedSize(file);
  let image: SkImage | null = null;
  return {
    ...size,
    upright: uprightOf(file),
    async decoded(breathe) {
      // Even an image that is at hand may have left that cache.
      await breathe(DECODE_MS * megapixels(size));
      image ??= withOrientationReset(file, pipeline.imageOfFile);
      if (!image) throw new Refusal('scan.errors.damaged');
      return image;
    },
    free() {
      if (!image) return;
      image.dispose();
      image = null;
      trimCache(pipeline);
    },
  };
}
