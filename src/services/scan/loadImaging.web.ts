import { Asset } from 'expo-asset';

import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import type { Imaging } from './types';

/** Skia is 8 MB of WebAssembly here. It is fetched on first use, and must not be imported before. */
export async function loadImaging(): Promise<Imaging> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasm).uri });
  const [{ Skia, SkiaPictureView }, { createImaging }] = await Promise.all([
    import('@shopify/react-native-skia'),
    import('./skiaImaging'),
  ]);
  return createImaging(Skia, SkiaPictureView);
}
