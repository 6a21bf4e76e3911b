/**
 * Reads a zip from its central directory, a piece at a time. jszip needs the whole file in memory,
 * and a reader that goes from the front cannot find the end of a streamed, uncompressed entry.
 */
import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { Refusal } from '../refusal';
import { chunksOf, type Source } from '../source';

export interface ZipEntry {
  /** As the zip declares it. No more than this is ever unpacked. */
  readonly size: number;
  /** Throws a `Refusal` if the entry turns out to be damaged. */
  chunks(): AsyncGenerator<Uint8Array>;
}

interface Place {
  readonly name: string;
  readonly encrypted: boolean;
  readonly method: number;
  readonly crc: number;
  readonly size: number;
  readonly packedSize: number;
  readonly offset: number;
}

const [END, DIRECTORY, LOCAL] = [0x06054b50, 0x02014b50, 0x04034b50];
/** The 64-bit extension: what points to its end record, its field's tag, and "see that field". */
const [LOCATOR_64, FIELD_64, IN_FIELD_64] = [0x07064b50, 1, 0xffffffff];
const [LOCATOR_64_BYTES, END_64_BYTES] = [20, 56];
const [STORED, DEFLATED] = [0, 8];
/** The end record is 22 bytes and a comment of up to 65,535. */
const LONGEST_END = 22 + 0xffff;
const LARGEST_DIRECTORY = 32e6;
/** Deflate expands at most about a thousandfold, which bounds what one piece can become. */
const DEFLATED_STEP = 32 * 1024;

async function viewAt(source: Source, offset: number, length: number): Promise<DataView> {
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const u64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function* inflated(
  packed: AsyncIterable<Uint8Array>,
  damaged: (cause: unknown) => Refusal,
): AsyncGenerator<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const inflate = new Inflate((piece) => pieces.push(piece));
  for await (const chunk of packed) {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw damaged(error);
    }
    yield* pieces.splice(0);
  }
}

async function* unpack(source: Source, place: Place): AsyncGenerator<Uint8Array> {
  const damaged = (cause?: unknown): Refusal =>
    new Refusal('backup.errors.damaged', { file: place.name }, cause);
  if (place.encrypted) throw new Refusal('backup.errors.encrypted');
  if (![STORED, DEFLATED].includes(place.method)) throw new Refusal('backup.errors.compression');
  const header = place.offset + 30 <= source.size && (await viewAt(source, place.offset, 30));
  if (!header || header.getUint32(0, true) !== LOCAL) throw damaged();
  const start = place.offset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  if (start + place.packedSize > source.size) throw damaged();

  let [size, crc] = [0, 0];
  for await (const chunk of place.method === STORED
    ? chunksOf(source, start, place.packedSize)
    : inflated(chunksOf(source, start, place.packedSize, DEFLATED_STEP), damaged)) {
    size += chunk.length;
    if (size > place.size) throw damaged();
    crc = crc32(chunk, crc);
    yield chunk;
  }
  if (size !== place.size || crc !== place.crc) throw damaged();
}

function* places(directory: DataView): Generator<Place> {
  const u16 = (at: number): number => directory.getUint16(at, true);
  const u32 = (at: number): number => directory.getUint32(at, true);

  /** Gives a reader for an entry's sizes and offset, which must be asked for in their stored order. */
  function figures(extra: number): (at: number) => number {
    let next: number | undefined;
    return (at) => {
      if (u32(at) !== IN_FIELD_64) return u32(at);
      while (u16(extra) !== FIELD_64) extra += 4 + u16(extra + 2);
      next = next === undefined ? extra + 4 : next + 8;
      return u64(directory, next);
    };
  }

  for (
    let at = 0;
    at < directory.byteLength;
    at += 46 + u16(at + 28) + u16(at + 30) + u16(at + 32)
  ) {
    if (u32(at) !== DIRECTORY) throw new RangeError('Not a directory entry');
    const name = new Uint8Array(directory.buffer, directory.byteOffset + at + 46, u16(at + 28));
    const figure = figures(at + 46 + name.length);
    yield {
      // Some Windows tools write backslashes.
      name: new TextDecoder().decode(name).replaceAll('\\', '/'),
      encrypted: (u16(at + 8) & 1) === 1,
      method: u16(at + 10),
      crc: u32(at + 16) | 0,
      size: figure(at + 24),
      packedSize: figure(at + 20),
      offset: figure(at + 42),
    };
  }
}

async function findDirectory(source: Source): Promise<{ size: number; offset: number }> {
  const length = Math.min(source.size, LOCATOR_64_BYTES + LONGEST_END);
  const tail = await viewAt(source, source.size - length, length);
  let end = length - 22;
  while (end >= 0 && tail.getUint32(end, true) !== END) end -= 1;
  if (end < 0) {
    const beginsAsZip = length >= 4 && (await viewAt(source, 0, 4)).getUint32(0, true) === LOCAL;
    throw new Refusal(beginsAsZip ? 'backup.errors.cutShort' : 'backup.errors.notBackup');
  }

  const locator = end - LOCATOR_64_BYTES;
  if (locator < 0 || tail.getUint32(locator, true) !== LOCATOR_64) {
    return { size: tail.getUint32(end + 12, true), offset: tail.getUint32(end + 16, true) };
  }
  const at = u64(tail, locator + 8);
  if (at + END_64_BYTES > source.size) throw new Refusal('backup.errors.cutShort');
  const end64 = await viewAt(source, at, END_64_BYTES);
  return { size: u64(end64, 40), offset: u64(end64, 48) };
}

/** The zip's entries by name. Throws a `Refusal` if it is no zip, or is cut short. */
export async function readZip(source: Source): Promise<Map<string, ZipEntry>> {
  const { size, offset } = await findDirectory(source);
  if (size > LARGEST_DIRECTORY || offset + size > source.size)
    throw new Refusal('backup.errors.cutShort');
  const directory = await viewAt(source, offset, size);
  try {
    return new Map(
      [...places(directory)].map((place) => [
        place.name,
        { size: place.size, chunks: () => unpack(source, place) },
      ]),
    );
  } catch (error) {
    throw new Refusal('backup.errors.cutShort', undefined, error);
  }
}
