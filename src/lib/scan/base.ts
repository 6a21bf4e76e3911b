import type { Rect, Rgb } from '../schema/photo';
import { around, WHOLE, type Point } from './geometry';
import { isHole } from './hole';
import {
  histograms,
  luma,
  mean,
  percentile,
  rgbOf,
  total,
  type Histograms,
  type Pixels,
} from './pixels';

export const BRIGHT_END = 0.995;

/** What a crop holds. */
export interface Contents {
  readonly picture: Histograms;
  /** Whether it is film with an orange mask, which tells it from bare light. */
  readonly masked: boolean;
}

/** Under an orange mask, blue stays below this share of red. */
export const MASKED_BLUE = 0.6;

export interface FoundBase {
  readonly base: Rgb;
  /** No film base was seen outside the crop, so this is the picture's own thinnest part. */
  readonly guessed: boolean;
}

/** The first brightness from `least` up around which a hundredth of the border gathers. */
function firstPeak(counts: Uint32Array, least: number): number | null {
  const near = (level: number): number => total(counts.subarray(Math.max(0, level - 4), level + 5));
  const enough = Math.max(1, total(counts) / 100);
  for (let level = Math.ceil(least); level <= 255; level += 1) {
    const here = near(level);
    if (here >= enough && here >= near(level - 1) && here > near(level + 1)) return level;
  }
  return null;
}

/**
 * The film base: the brightest hundredth of the border, once bare light is left out. Light through
 * sprocket holes is brighter than any base, and the base is brighter than any of the picture.
 */
export function findBase(pixels: Pixels, crop: Rect, { picture, masked }: Contents): FoundBase {
  const outside = { except: crop, bluest: masked ? MASKED_BLUE : Infinity };
  const brightEnd = percentile(picture.luma, BRIGHT_END);
  const border = histograms(pixels, WHOLE, outside).luma;
  const peak = firstPeak(border, 0.95 * brightEnd);
  if (peak !== null) {
    const most = Math.min(255, Math.floor(peak * 1.08));
    const least = percentile(border.subarray(0, most + 1), 0.99);
    const brightest = histograms(pixels, WHOLE, { ...outside, lumas: [least, most] });
    const base = rgbOf((channel) => Math.round(mean(brightest[channel])));
    if (luma(base.r, base.g, base.b) <= 1.5 * brightEnd) return { base, guessed: false };
  }
  return { base: rgbOf((channel) => percentile(picture[channel], BRIGHT_END)), guessed: true };
}

const PATCH_PIXELS = 7;
/** Darker than this, a spot is the holder whatever the exposure. */
const HOLDER_LUMA = 40;
/** Some bases come close to `MASKED_BLUE`, so a tap is given the benefit of the doubt. */
const BARE_BLUE = 0.75;

export type NotBase = 'holder' | 'bareLight';

/** The median of a small patch of the capture, or what is there in place of film base. */
export function sampleBase(pixels: Pixels, point: Point, { masked }: Contents): Rgb | NotBase {
  const side = (whole: number): number => Math.min(1, PATCH_PIXELS / whole);
  const patch = histograms(pixels, around(point, side(pixels.width), side(pixels.height)));
  const base = rgbOf((channel) => percentile(patch[channel], 0.5));
  const brightness = percentile(patch.luma, 0.5);
  if (brightness < HOLDER_LUMA) return 'holder';
  const bare = (masked && base.b > BARE_BLUE * base.r) || isHole(pixels, point, brightness);
  return bare ? 'bareLight' : base;
}
