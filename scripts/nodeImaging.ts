import { createRequire } from 'node:module';

import { createImaging } from '../src/services/scan/skiaImaging';
import type { Imaging } from '../src/services/scan/types';

/** The app's own imaging, on the Skia that the browser build uses. */
export async function nodeImaging(): Promise<Imaging> {
  const load = createRequire(__filename);
  const canvasKit: unknown = await load('canvaskit-wasm/bin/full/canvaskit')();
  return createImaging(
    load('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(canvasKit),
    () => null,
  );
}
