import { viewSize, type Orientation } from './geometry';
import { LUMA, type Pixels } from './pixels';
import type { Curves } from './tone';

/** Writes the positive of some pixels into `into`, as RGBA, turned and mirrored. */
export type Converter = (pixels: Pixels, orientation: Orientation, into: Uint8Array) => void;

const table = (entry: (value: number) => number): Int32Array =>
  Int32Array.from({ length: 256 }, (_, value) => entry(value));

/** Where the first pixel shown lies in the source, and the steps to the next across and down. */
function walk(
  { width, height }: Pixels,
  { turns, mirrored }: Orientation,
): [number, number, number] {
  const corners = [0, (height - 1) * width, height * width - 1, width - 1];
  const steps = [1, -width, -1, width];
  const [across, down] = [steps[turns]!, steps[(turns + 3) % 4]!];
  return mirrored ? [corners[(turns + 3) % 4]!, -across, down] : [corners[turns]!, across, down];
}

/** Fills `to` from the pixels at `at`, `at + step` and so on. */
type Row = (from: Int32Array, at: number, step: number, to: Int32Array) => void;

/** A pixel is one little-endian word, which saves most of the work where there is no JIT. */
function rowFor(curves: Curves): Row {
  const reds = table((value) => curves.r[value]! | (255 << 24));
  const greens = table((value) => curves.g[value]! << 8);
  const blues = table((value) => curves.b[value]! << 16);
  if (!curves.grey) {
    return (from, at, step, to) => {
      const [red, green, blue] = [reds, greens, blues];
      for (let index = 0, end = to.length; index < end; index += 1, at += step) {
        const pixel = from[at]!;
        to[index] = red[pixel & 255]! | green[(pixel >> 8) & 255]! | blue[(pixel >> 16) & 255]!;
      }
    };
  }
  const greys = table((value) => reds[value]! | greens[value]! | blues[value]!);
  const weight = (channel: 0 | 1 | 2): number => Math.round(LUMA[channel] * 65_536);
  return (from, at, step, to) => {
    const [grey, r, g, b] = [greys, weight(0), weight(1), weight(2)];
    for (let index = 0, end = to.length; index < end; index += 1, at += step) {
      const pixel = from[at]!;
      const sum = r * (pixel & 255) + g * ((pixel >> 8) & 255) + b * ((pixel >> 16) & 255);
      to[index] = grey[(sum + 32_768) >> 16]!;
    }
  };
}

/** Does on the CPU what the preview's shader does on the GPU, far faster than that shader would. */
export function createConverter(curves: Curves): Converter {
  const convertRow = rowFor(curves);
  return (pixels, orientation, into) => {
    const { data } = pixels;
    const from = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
    const { width, height } = viewSize(pixels, orientation);
    const [first, across, down] = walk(pixels, orientation);
    for (let row = 0; row < height; row += 1) {
      const to = new Int32Array(into.buffer, into.byteOffset + row * width * 4, width);
      convertRow(from, first + row * down, across, to);
    }
  };
}
