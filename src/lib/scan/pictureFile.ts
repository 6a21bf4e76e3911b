import { Refusal } from '../refusal';
import type { OutputFormat } from '../schema/settings';

export const extensions: Readonly<Record<OutputFormat, string>> = {
  jpeg: 'jpg',
  png: 'png',
  tiff: 'tif',
  webp: 'webp',
};

type Kind = Exclude<OutputFormat, 'tiff'>;

const textAt = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

/** Goes by the content, since a file's name often lies. */
export function pictureKind(bytes: Uint8Array): Kind {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return 'jpeg';
  if (textAt(bytes, 0) === '\x89PNG') return 'png';
  if (textAt(bytes, 0) === 'RIFF' && textAt(bytes, 8) === 'WEBP') return 'webp';
  throw new Refusal('scan.errors.unsupported');
}

function jpegEnds(bytes: Uint8Array, view: DataView): boolean {
  // Past the headers, whose thumbnail has an end mark of its own.
  let at = 2;
  while (at + 4 <= bytes.length && view.getUint16(at) !== 0xffda) {
    at += view.getUint16(at) === 0xffff ? 1 : 2 + view.getUint16(at + 2);
  }
  for (let end = bytes.lastIndexOf(0xd9); end > at; end = bytes.lastIndexOf(0xd9, end - 1)) {
    if (bytes[end - 1] === 0xff) return true;
  }
  return false;
}

function pngEnds(bytes: Uint8Array, view: DataView): boolean {
  let at = 8;
  while (at + 8 <= bytes.length && textAt(bytes, at + 4) !== 'IEND') at += 12 + view.getUint32(at);
  return at + 8 <= bytes.length;
}

/** Skia draws what there is of a file that was cut short, and leaves the rest blank without a word. */
export function isCutShort(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const kind = pictureKind(bytes);
  if (kind === 'webp') return view.getUint32(4, true) + 8 > bytes.length;
  return !(kind === 'jpeg' ? jpegEnds : pngEnds)(bytes, view);
}
