import type { Rect, Rgb } from '../schema/photo';
import { inPixels, WHOLE, type Size } from './geometry';

/** RGBA, a byte each, in the picture's own gamma. */
export interface Pixels extends Size {
  readonly data: Uint8Array;
}

export const channels = ['r', 'g', 'b'] as const;
export const LUMA = [0.299, 0.587, 0.114] as const;

/** How many pixels have each of the 256 values, per channel and in brightness. */
export type Histograms = Record<keyof Rgb | 'luma', Uint32Array>;

export const luma = (r: number, g: number, b: number): number =>
  Math.round(LUMA[0] * r + LUMA[1] * g + LUMA[2] * b);

export const rgbOf = (value: (channel: keyof Rgb) => number): Rgb => ({
  r: value('r'),
  g: value('g'),
  b: value('b'),
});

interface Filter {
  /** Leaves out this part of the picture. */
  readonly except?: Rect;
  /** Counts only pixels whose brightness lies between these. */
  readonly lumas?: readonly [number, number];
  /** Leaves out pixels whose blue is over this share of their red. */
  readonly bluest?: number;
}

export function histograms(
  pixels: Pixels,
  rect = WHOLE,
  { except, lumas = [0, 255], bluest = Infinity }: Filter = {},
): Histograms {
  const { data, width } = pixels;
  const { x, y, w, h } = inPixels(rect, pixels);
  const hole = except && inPixels(except, pixels);
  const [r, g, b, light] = [
    new Uint32Array(256),
    new Uint32Array(256),
    new Uint32Array(256),
    new Uint32Array(256),
  ];
  const [least, most] = lumas;

  function count(row: number, from: number, to: number): void {
    for (let at = (row * width + from) * 4, end = (row * width + to) * 4; at < end; at += 4) {
      const red = data[at]!;
      const green = data[at + 1]!;
      const blue = data[at + 2]!;
      if (blue > bluest * red) continue;
      const value = luma(red, green, blue);
      if (value < least || value > most) continue;
      r[red]! += 1;
      g[green]! += 1;
      b[blue]! += 1;
      light[value]! += 1;
    }
  }
  for (let row = y; row < y + h; row += 1) {
    if (hole && row >= hole.y && row < hole.y + hole.h) {
      count(row, x, hole.x);
      count(row, hole.x + hole.w, x + w);
    } else {
      count(row, x, x + w);
    }
  }
  return { r, g, b, luma: light };
}

export const total = (counts: Uint32Array): number => counts.reduce((sum, count) => sum + count, 0);

/** The value below which `share` of the pixels lie. */
export function percentile(counts: Uint32Array, share: number): number {
  let left = total(counts) * share;
  return counts.findIndex((count) => (left -= count) <= 0);
}

export function mean(counts: Uint32Array): number {
  return counts.reduce((sum, count, value) => sum + count * value, 0) / Math.max(1, total(counts));
}
