import type { Photo } from '../schema/photo';

/** Counted from the roll's stored frames, so that no kill can repeat or skip a number. */
export function nextFrame(photos: readonly Photo[], rollId: string): number {
  return (
    1 +
    photos.reduce(
      (last, each) => (each.rollId === rollId ? Math.max(last, each.frameNo ?? 0) : last),
      0,
    )
  );
}
