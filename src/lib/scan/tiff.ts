import { huffmanDeflate } from './deflate';
import type { Size } from './geometry';

/** Compresses whole rows of RGBA into a strip: each sample minus the one to its left, deflated. */
export function tiffStrip(rgba: Uint8Array, width: number): Uint8Array {
  const differences = new Uint8Array((rgba.length / 4) * 3);
  const counts = new Uint32Array(256);
  for (let at = 0, to = 0; at < rgba.length;) {
    for (let end = at + width * 4, red = 0, green = 0, blue = 0; at < end; at += 4) {
      counts[(differences[to++] = (-red + (red = rgba[at]!)) & 255)]! += 1;
      counts[(differences[to++] = (-green + (green = rgba[at + 1]!)) & 255)]! += 1;
      counts[(differences[to++] = (-blue + (blue = rgba[at + 2]!)) & 255)]! += 1;
    }
  }
  return huffmanDeflate(differences, counts);
}

const SHORT = 3;
const LONG = 4;
const RATIONAL = 5;

/** The start of an 8-bit RGB TIFF, to be followed by the strips in order. */
export function tiffHeader(
  { width, height }: Size,
  rowsPerStrip: number,
  strips: readonly Uint8Array[],
): Uint8Array {
  const offsets = strips.map(() => 0);
  const tags: [tag: number, type: number, values: number[]][] = [
    [256, LONG, [width]],
    [257, LONG, [height]],
    [258, SHORT, [8, 8, 8]], // bits per sample
    [259, SHORT, [8]], // deflate
    [262, SHORT, [2]], // RGB
    [273, LONG, offsets],
    [277, SHORT, [3]], // samples per pixel
    [278, LONG, [rowsPerStrip]],
    [279, LONG, strips.map(({ length }) => length)],
    [282, RATIONAL, [300, 1]], // pixels per inch, across and down
    [283, RATIONAL, [300, 1]],
    [317, SHORT, [2]], // horizontal differences
  ];
  const sizeOf = (type: number, values: number[]): number =>
    values.length * (type === SHORT ? 2 : 4);
  // Values of more than four bytes go after the list of tags.
  let spill = 8 + 2 + tags.length * 12 + 4;
  const spilled = tags.map(([, type, values]) => sizeOf(type, values)).filter((size) => size > 4);
  const view = new DataView(new ArrayBuffer(spilled.reduce((sum, size) => sum + size, spill)));
  strips.reduce(
    (offset, strip, index) => (offsets[index] = offset) + strip.length,
    view.byteLength,
  );

  view.setUint32(0, 0x4d4d002a); // big-endian TIFF
  view.setUint32(4, 8);
  view.setUint16(8, tags.length);
  tags.forEach(([tag, type, values], index) => {
    const entry = 10 + index * 12;
    view.setUint16(entry, tag);
    view.setUint16(entry + 2, type);
    view.setUint32(entry + 4, type === RATIONAL ? 1 : values.length);
    let at = entry + 8;
    if (sizeOf(type, values) > 4) {
      view.setUint32(at, spill);
      [at, spill] = [spill, spill + sizeOf(type, values)];
    }
    values.forEach((value, nth) =>
      type === SHORT ? view.setUint16(at + nth * 2, value) : view.setUint32(at + nth * 4, value),
    );
  });
  return new Uint8Array(view.buffer);
}
