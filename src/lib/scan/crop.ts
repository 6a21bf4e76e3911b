import type { FilmFormat } from '../schema/film';
import type { Rect } from '../schema/photo';
import { around, centreOf, frameRect, type Point, type Size } from './geometry';

/** The least share of the picture that a crop's side may cover; in proportion, its longer side. */
export const LEAST_CROP = 0.1;

/** The corners in reading order, each as its share of the way across and down the crop. */
export const corners: readonly Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

export const cornerOf = ({ x, y, w, h }: Rect, corner: Point): Point => ({
  x: x + corner.x * w,
  y: y + corner.y * h,
});

export const isWide = ({ w, h }: Rect, view: Size): boolean => w * view.width >= h * view.height;

/** The crop in the format's proportions, where it is and about as large. */
export function reframed(
  crop: Rect,
  format: FilmFormat,
  view: Size,
  wide = isWide(crop, view),
): Rect {
  return frameRect(format, view, wide, Math.max(crop.w, crop.h), centreOf(crop));
}

export function isInProportion(crop: Rect, format: FilmFormat, view: Size): boolean {
  const { w, h } = reframed(crop, format, view);
  return Math.abs(w - crop.w) + Math.abs(h - crop.h) < 1e-6;
}

export function moved(crop: Rect, by: Point): Rect {
  const { x, y } = centreOf(crop);
  return around({ x: x + by.x, y: y + by.y }, crop.w, crop.h);
}

/** Drags a corner while the opposite one stays. `lockedIn` is the picture's size, to keep the shape. */
export function resized(crop: Rect, corner: Point, by: Point, lockedIn: Size | null): Rect {
  const anchor = cornerOf(crop, { x: 1 - corner.x, y: 1 - corner.y });
  const room = { w: corner.x ? 1 - anchor.x : anchor.x, h: corner.y ? 1 - anchor.y : anchor.y };
  const wanted = { w: crop.w + (corner.x ? by.x : -by.x), h: crop.h + (corner.y ? by.y : -by.y) };
  let w = Math.min(room.w, Math.max(LEAST_CROP, wanted.w));
  let h = Math.min(room.h, Math.max(LEAST_CROP, wanted.h));
  if (lockedIn) {
    // The nearest point to the finger on the crop's diagonal.
    const [across, down] = [crop.w * lockedIn.width ** 2, crop.h * lockedIn.height ** 2];
    const nearest = (wanted.w * across + wanted.h * down) / (crop.w * across + crop.h * down);
    const least = LEAST_CROP / Math.max(crop.w, crop.h);
    const scale = Math.min(room.w / crop.w, room.h / crop.h, Math.max(least, nearest));
    [w, h] = [crop.w * scale, crop.h * scale];
  }
  const centre = { x: anchor.x + (corner.x - 0.5) * w, y: anchor.y + (corner.y - 0.5) * h };
  return around(centre, Math.min(1, w), Math.min(1, h));
}
