import type { FilmFormat } from '../schema/film';
import type { Edits, Rect, Treatment } from '../schema/photo';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export type Orientation = Pick<Edits, 'turns' | 'mirrored'>;
export const UPRIGHT: Orientation = { turns: 0, mirrored: false };

/** Each frame's long side over its short one, from their sizes in mm. */
const FRAME_RATIOS: Record<FilmFormat, number> = {
  '135': 36 / 24,
  '6x4.5': 56 / 41.5,
  '6x6': 1,
  '6x7': 70 / 56,
  '6x9': 84 / 56,
  '110': 17 / 13,
  '16mm': 10.26 / 7.49,
  S8: 5.79 / 4.01,
  '4x5': 127 / 101.6,
  '5x7': 177.8 / 127,
  '8x10': 254 / 203.2,
};

export const megapixels = ({ width, height }: Size): number => (width * height) / 1e6;

export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 };

/** A rectangle of this size, moved as little as it takes to lie within the picture. */
export function around({ x, y }: Point, w: number, h: number): Rect {
  const place = (middle: number, side: number): number =>
    Math.max(0, Math.min(1 - side, middle - side / 2));
  return { x: place(x, w), y: place(y, h), w, h };
}

export const centreOf = ({ x, y, w, h }: Rect): Point => ({ x: x + w / 2, y: y + h / 2 });

/** A crop in the format's proportions that covers `share` of the picture's limiting side. */
export function frameRect(
  format: FilmFormat,
  size: Size,
  wide: boolean,
  share: number,
  centre: Point,
): Rect {
  const ratio =
    (wide ? FRAME_RATIOS[format] : 1 / FRAME_RATIOS[format]) / (size.width / size.height);
  return around(centre, share * Math.min(1, ratio), share * Math.min(1, 1 / ratio));
}

export function guideRect(format: FilmFormat, percent: number, size: Size): Rect {
  return frameRect(format, size, size.width >= size.height, percent / 100, centreOf(WHOLE));
}

/** The size of the picture as shown. */
export function viewSize({ width, height }: Size, { turns }: Orientation): Size {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

export function cropOf({ format, edits }: Treatment, source: Size): Rect {
  return edits.crop ?? guideRect(format, edits.guidePercent, viewSize(source, edits));
}

const turned = ({ x, y, w, h }: Rect): Rect => ({ x: Math.max(0, 1 - y - h), y: x, w: h, h: w });
const flipped = (rect: Rect): Rect => ({ ...rect, x: Math.max(0, 1 - rect.x - rect.w) });

/** Where a rectangle of the shown picture lies in the capture. */
export function inSource(rect: Rect, { turns, mirrored }: Orientation): Rect {
  let result = mirrored ? flipped(rect) : rect;
  for (let turn = turns; turn % 4 !== 0; turn += 1) result = turned(result);
  return result;
}

/** The one orientation that does what `first` and then `second` do. */
export function combined(first: Orientation, second: Orientation): Orientation {
  return {
    turns: (first.turns + (first.mirrored ? 4 - second.turns : second.turns)) % 4,
    mirrored: first.mirrored !== second.mirrored,
  };
}

/** Turns what is shown a quarter clockwise. The crop keeps to the same part of the film. */
export function rotate(edits: Edits, crop: Rect): Edits {
  return { ...edits, ...combined(edits, { turns: 1, mirrored: false }), crop: turned(crop) };
}

export function mirror(edits: Edits, crop: Rect): Edits {
  return { ...edits, mirrored: !edits.mirrored, crop: flipped(crop) };
}

/** The rectangle in whole pixels, at least one, and within the picture. */
export function inPixels({ x, y, w, h }: Rect, { width, height }: Size): Rect {
  const left = Math.min(width - 1, Math.round(x * width));
  const top = Math.min(height - 1, Math.round(y * height));
  const side = (share: number, whole: number, from: number): number =>
    Math.max(1, Math.min(whole - from, Math.round(share * whole)));
  return { x: left, y: top, w: side(w, width, left), h: side(h, height, top) };
}

/** Where whole pixels of the shown picture lie in a capture of this size. */
export function pixelsInSource({ x, y, w, h }: Rect, source: Size, orientation: Orientation): Rect {
  const { width, height } = viewSize(source, orientation);
  const shown = { x: x / width, y: y / height, w: w / width, h: h / height };
  return inPixels(inSource(shown, orientation), source);
}

/** The size scaled down, if need be, so that its longer side is `longest`. */
export function fitted({ width, height }: Size, longest: number): Size {
  const scale = Math.min(1, longest / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
