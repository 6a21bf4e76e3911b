import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import { fitted, UPRIGHT, viewSize, type Orientation } from '../../lib/scan/geometry';
import { createExporter } from './skiaExport';
import { createOriginal, type Original } from './skiaOriginal';
import { allOf, createPipeline, pixelsOf, sizeOf, using, type SkiaApi } from './skiaPipeline';
import { createPreviewer } from './skiaPreview';
import type { Capture, Imaging, PictureView } from './types';

const PREVIEW_SIDE = 1400;
const ANALYSIS_SIDE = 640;

export function createImaging(skia: SkiaApi, View: PictureView): Imaging {
  const pipeline = createPipeline(skia);
  const preview = createPreviewer(skia, pipeline);
  const exporter = createExporter(pipeline);

  function reduced(image: SkImage, orientation: Orientation, longest: number): SkSurface {
    const view = viewSize(sizeOf(image), orientation);
    return pipeline.scaled(image, orientation, allOf(view), fitted(view, longest));
  }

  function captureOf(original: Original, image: SkImage): Capture {
    const { upright } = original;
    const small = using(reduced(image, upright, PREVIEW_SIDE), (each) => each.makeImageSnapshot());
    return {
      ...viewSize(original, upright),
      View,
      pixels: using(reduced(small, UPRIGHT, ANALYSIS_SIDE), (surface) =>
        pixelsOf(surface, allOf(sizeOf(surface))),
      ),
      preview: (look, size) => preview(small, look, size),
      thumbnail: (rendering) => exporter.thumbnail(small, rendering),
      write: (...args) => exporter.write(original, ...args),
      close() {
        original.free();
        small.dispose();
      },
    };
  }

  return {
    async open(file, breathe) {
      const original = createOriginal(pipeline, file);
      try {
        return captureOf(original, await original.decoded(breathe));
      } catch (error) {
        original.free();
        throw error;
      }
    },
  };
}
