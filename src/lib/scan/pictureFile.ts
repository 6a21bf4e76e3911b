import { limits } from '../limits';
import { Refusal } from '../refusal';
import type { OutputFormat } from '../schema/settings';
import { megapixels, type Size } from './geometry';

export const extensions: Readonly<Record<OutputFormat, string>> = {
  jpeg: 'jpg',
  png: 'png',
  tiff: 'tif',
  webp: 'webp',
};

export const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;

type Kind = Exclude<OutputFormat, 'tiff'>;

export const textAt = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

/** Goes by the content, since a file's name often lies. */
export function pictureKind(bytes: Uint8Array): Kind {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return 'jpeg';
  if (textAt(bytes, 0) === '\x89PNG') return 'png';
  if (textAt(bytes, 0) === 'RIFF' && textAt(bytes, 8) === 'WEBP') return 'webp';
  throw new Refusal('scan.errors.unsupported');
}

/** A segment or chunk, and where its content starts. */
interface Part {
  readonly name: string;
  readonly start: number;
  readonly length: number;
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The parts of a file in order. A JPEG's are named by marker, and end where its pixels start. */
function* partsOf(bytes: Uint8Array): Generator<Part> {
  const view = viewOf(bytes);
  const kind = pictureKind(bytes);
  if (kind === 'jpeg') {
    for (let at = 2, name = ''; name !== 'ffda' && at + 4 <= bytes.length;) {
      // Decoders pass over padding and stray bytes between segments.
      if (bytes[at] !== 0xff || bytes[at + 1] === 0xff) {
        at += 1;
        continue;
      }
      name = view.getUint16(at).toString(16);
      const length = view.getUint16(at + 2) - 2;
      yield { name, start: at + 4, length };
      at += 4 + length;
    }
    return;
  }
  const png = kind === 'png';
  for (let at = png ? 8 : 12; at + 8 <= bytes.length;) {
    const length = png ? view.getUint32(at) : view.getUint32(at + 4, true);
    yield { name: textAt(bytes, png ? at + 4 : at), start: at + 8, length };
    // A PNG's chunk ends in a checksum, and a WebP's is padded to an even length.
    at += 8 + length + (png ? 4 : length % 2);
  }
}

export function findPart(bytes: Uint8Array, matches: (part: Part) => boolean): Part | null {
  for (const part of partsOf(bytes)) if (matches(part)) return part;
  return null;
}

function jpegEnds(bytes: Uint8Array): boolean {
  // Past the headers, whose thumbnail has an end mark of its own.
  const at = findPart(bytes, ({ name }) => name === 'ffda')?.start ?? bytes.length;
  for (let end = bytes.lastIndexOf(0xd9); end > at; end = bytes.lastIndexOf(0xd9, end - 1)) {
    if (bytes[end - 1] === 0xff) return true;
  }
  return false;
}

/** Skia draws what there is of a file that was cut short, and leaves the rest blank without a word. */
function isCutShort(bytes: Uint8Array): boolean {
  const kind = pictureKind(bytes);
  if (kind === 'webp') return viewOf(bytes).getUint32(4, true) + 8 > bytes.length;
  return kind === 'jpeg' ? !jpegEnds(bytes) : !findPart(bytes, ({ name }) => name === 'IEND');
}

/** The parts that state a picture's size: JPEG's kinds of frame, PNG's header and WebP's three. */
const SIZED = /^(ffc[0-35-79-bd-f]|IHDR|VP8[ LX])$/;

function statedSize(bytes: Uint8Array): Size | null {
  const part = findPart(bytes, ({ name }) => SIZED.test(name));
  if (!part || part.start + 10 > bytes.length) return null;
  const view = viewOf(bytes.subarray(part.start));
  const bits = (at: number, skip: number, count: number): number =>
    (view.getUint32(at, true) >>> skip) % 2 ** count;
  switch (part.name) {
    case 'IHDR':
      return { width: view.getUint32(0), height: view.getUint32(4) };
    case 'VP8 ':
      return { width: bits(6, 0, 14), height: bits(6, 16, 14) };
    case 'VP8L':
      return { width: bits(1, 0, 14) + 1, height: bits(1, 14, 14) + 1 };
    case 'VP8X':
      return { width: bits(4, 0, 24) + 1, height: bits(6, 8, 24) + 1 };
    default:
      return { width: view.getUint16(3), height: view.getUint16(1) };
  }
}

/**
 * The size at which a picture is stored. Throws a `Refusal` if it is unsupported, damaged or too
 * large. Skia is not asked, since in a browser it decodes the whole picture to answer.
 */
export function checkedSize(bytes: Uint8Array): Size {
  const size = statedSize(bytes);
  const [count, max] = [size ? megapixels(size) : 0, limits.megapixels];
  if (count > max) throw new Refusal('scan.errors.tooLarge', { size: Math.ceil(count), max });
  if (!size || count === 0 || isCutShort(bytes)) throw new Refusal('scan.errors.damaged');
  return size;
}
