import { createRequire } from 'node:module';

import { createImaging } from '../src/services/scan/skiaImaging';
import type { SkiaApi } from '../src/services/scan/skiaPipeline';
import type { Imaging } from '../src/services/scan/types';

/** The Skia that the browser build uses. */
export async function nodeSkia(): Promise<SkiaApi> {
  const load = createRequire(__filename);
  const canvasKit: unknown = await load('canvaskit-wasm/bin/full/canvaskit')();
  return load('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(canvasKit);
}

/** The app's own imaging, in Node. */
export const nodeImaging = async (): Promise<Imaging> =>
  createImaging(await nodeSkia(), () => null);
