import type { Orientation } from './geometry';
import { findPart, textAt, viewOf } from './pictureFile';

const ORIENTATION_TAG = 0x0112;
/** For the tag's values, 1 to 8. */
const TURNS = [0, 0, 2, 2, 1, 1, 3, 3];
const MIRRORED = [2, 4, 5, 7];

/** The EXIF block's TIFF structure, which shares its memory with `bytes`. */
function exifOf(bytes: Uint8Array): Uint8Array | null {
  const labelled = (at: number): boolean => textAt(bytes, at) === 'Exif';
  const part = findPart(
    bytes,
    ({ name, start }) => name === 'eXIf' || name === 'EXIF' || (name === 'ffe1' && labelled(start)),
  );
  // Some programs put JPEG's label in the other two as well.
  return (
    part && bytes.subarray(part.start + (labelled(part.start) ? 6 : 0), part.start + part.length)
  );
}

/** The one byte of `bytes` that holds the orientation's value. */
function orientationByte(bytes: Uint8Array): Uint8Array | null {
  const exif = exifOf(bytes);
  if (!exif || exif.length < 8) return null;
  const view = viewOf(exif);
  const little = exif[0] === 0x49;
  const list = view.getUint32(4, little);
  if (list + 2 > exif.length) return null;
  const end = Math.min(exif.length, list + 2 + 12 * view.getUint16(list, little));
  for (let entry = list + 2; entry + 12 <= end; entry += 12) {
    const at = entry + (little ? 8 : 9);
    if (view.getUint16(entry, little) === ORIENTATION_TAG) return exif.subarray(at, at + 1);
  }
  return null;
}

/** How to turn a file's pixels upright. */
export function uprightOf(bytes: Uint8Array): Orientation {
  const value = orientationByte(bytes)?.[0] ?? 1;
  return { turns: TURNS[value - 1] ?? 0, mirrored: MIRRORED.includes(value) };
}

/**
 * Gives `read` the file with its EXIF orientation reset. Skia honours the tag in some files and not
 * in others, and needs a second copy of the pixels when it does. The file may be too large to copy,
 * so it is changed in place and put back.
 */
export function withOrientationReset<Value>(
  bytes: Uint8Array,
  read: (bytes: Uint8Array) => Value,
): Value {
  const tag = orientationByte(bytes);
  const value = tag?.[0] ?? 1;
  tag?.fill(1);
  try {
    return read(bytes);
  } finally {
    tag?.fill(value);
  }
}
