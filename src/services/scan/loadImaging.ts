import type { Imaging } from './types';

/** Loaded on first use, so that the timer never pays for Skia. */
export async function loadImaging(): Promise<Imaging> {
  const [{ Skia, SkiaPictureView }, { createImaging }] = await Promise.all([
    import('@shopify/react-native-skia'),
    import('./skiaImaging'),
  ]);
  return createImaging(Skia, SkiaPictureView);
}
