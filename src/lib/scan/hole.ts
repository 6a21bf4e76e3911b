import { inPixels, type Point } from './geometry';
import { luma, type Pixels } from './pixels';

/** The least step from bare light down to a clear base. */
const EDGE = 0.95;
/** A 35 mm hole is under a tenth of a frame's length. */
const LARGEST = 1 / 8;
/** A rounded rectangle that lies a little askew still fills this much of its bounds. */
const SOLID = 0.7;

/**
 * Whether the spot lies in a sprocket hole, going by shape: a small, solid island of this
 * `brightness`. Film base runs on along the strip.
 */
export function isHole(pixels: Pixels, point: Point, brightness: number): boolean {
  const { data, width, height } = pixels;
  const { x, y } = inPixels({ ...point, w: 0, h: 0 }, pixels);
  const largest = LARGEST * Math.max(width, height);
  const island = new Set<number>();
  let [left, right, top, bottom] = [x, x, y, y];

  function join(column: number, row: number): void {
    if (column < 0 || column >= width || row < 0 || row >= height) return;
    const at = row * width + column;
    const value = luma(data[at * 4] ?? 0, data[at * 4 + 1] ?? 0, data[at * 4 + 2] ?? 0);
    if (value >= EDGE * brightness) island.add(at);
  }
  join(x, y);
  // A set's loop also visits what is added on the way.
  for (const at of island) {
    const [column, row] = [at % width, Math.floor(at / width)];
    [left, right] = [Math.min(left, column), Math.max(right, column)];
    [top, bottom] = [Math.min(top, row), Math.max(bottom, row)];
    if (Math.max(right - left, bottom - top) > largest) return false;
    join(column - 1, row);
    join(column + 1, row);
    join(column, row - 1);
    join(column, row + 1);
  }
  // Anything smaller is a grain.
  return island.size > 25 && island.size >= SOLID * (right - left + 1) * (bottom - top + 1);
}
