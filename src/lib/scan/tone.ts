import type { FilmType } from '../schema/film';
import type { Edits, Rect, Rgb, Treatment } from '../schema/photo';
import { BRIGHT_END, findBase, MASKED_BLUE, type Contents, type FoundBase } from './base';
import { around, centreOf } from './geometry';
import { histograms, luma, percentile, rgbOf, total, type Pixels } from './pixels';

/** What the capture holds within one crop, and the base around it. */
export interface Analysis extends Contents {
  readonly auto: FoundBase;
}

/** A crop's edges often hold holder or sprocket holes, which would set the levels. */
const INSET = 0.05;
/** A frame whose brightness varies by less than this part of itself has no picture in it. */
const BLANK_SPREAD = 0.12;
/** The part of a channel's black point that is its own. All of it would cancel the base. */
const OWN_BLACK = 0.75;

export function analyse(pixels: Pixels, crop: Rect, filmType: FilmType): Analysis {
  const inset = around(centreOf(crop), crop.w * (1 - 2 * INSET), crop.h * (1 - 2 * INSET));
  const all = histograms(pixels, inset);
  const masked = filmType === 'colorNeg' && percentile(all.r, 0.5) > 2 * percentile(all.b, 0.5);
  const picture = masked ? histograms(pixels, inset, { bluest: MASKED_BLUE }) : all;
  return { picture, masked, auto: findBase(pixels, crop, { picture, masked }) };
}

/** Whether the camera recorded no blue in much of a colour negative. No curve brings that back. */
export function isBlueClipped({ picture, masked }: Analysis): boolean {
  const holder = total(picture.r.subarray(0, 24));
  return masked && total(picture.b.subarray(0, 3)) - holder > 0.15 * total(picture.b);
}

export function isBlank({ picture }: Analysis): boolean {
  const [dark, bright] = [
    percentile(picture.luma, 1 - BRIGHT_END),
    percentile(picture.luma, BRIGHT_END),
  ];
  return bright - dark < Math.max(8, BLANK_SPREAD * bright);
}

/** What each of a channel's 256 values becomes. With `grey`, the channels are merged first. */
export interface Curves extends Record<keyof Rgb, Uint8Array> {
  readonly grey: boolean;
}

const unit = (value: number): number => Math.max(0, Math.min(1, value));

/** Each adjustment but contrast keeps black and white in place, so the rebate stays neutral. */
function adjust(value: number, edits: Edits, gain: number): number {
  let tone = unit(value) ** (2 ** (-(edits.brightness + gain / 2) / 100));
  tone += (edits.shadows / 100) * tone * (1 - tone) ** 2;
  tone += (edits.highlights / 100) * tone ** 2 * (1 - tone);
  return unit(0.5 + (tone - 0.5) * 2 ** (edits.contrast / 100));
}

export function toneCurves(analysis: Analysis, { filmType, base, edits }: Treatment): Curves {
  const grey = filmType === 'bwNeg';
  const slide = filmType === 'slide';
  const colour = base ?? analysis.auto.base;
  const film = grey ? rgbOf(() => luma(colour.r, colour.g, colour.b)) : colour;
  const positive = (channel: keyof Rgb, value: number): number =>
    slide ? value / 255 : unit(1 - value / Math.max(1, film[channel]));
  const end = (channel: keyof Rgb, share: number): number =>
    positive(
      channel,
      percentile(analysis.picture[grey ? 'luma' : channel], slide ? share : 1 - share),
    );

  const blank = isBlank(analysis);
  const blacks = rgbOf((channel) => (blank ? 0 : end(channel, 1 - BRIGHT_END)));
  const lowest = Math.min(blacks.r, blacks.g, blacks.b);
  const whites = rgbOf((channel) => (blank ? 1 : end(channel, BRIGHT_END)));
  const curve = (channel: keyof Rgb): Uint8Array => {
    const black = slide ? lowest : lowest + OWN_BLACK * (blacks[channel] - lowest);
    const white = slide ? Math.max(whites.r, whites.g, whites.b) : whites[channel];
    const span = Math.max(white - black, 8 / 255);
    return Uint8Array.from({ length: 256 }, (_, value) =>
      Math.round(
        255 * adjust((positive(channel, value) - black) / span, edits, edits.gains[channel]),
      ),
    );
  };
  return { grey, r: curve('r'), g: curve('g'), b: curve('b') };
}

/** The positive's histogram in `bins` bars, worked out from the capture's without touching a pixel. */
export function positiveHistogram(
  { picture }: Analysis,
  curves: Curves,
  channel: keyof Rgb,
  bins: number,
): number[] {
  const bars = new Array<number>(bins).fill(0);
  picture[curves.grey ? 'luma' : channel].forEach((count, value) => {
    bars[Math.floor((curves[channel][value]! * bins) / 256)]! += count;
  });
  return bars;
}
