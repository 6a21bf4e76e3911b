/** Bytes that can be read a piece at a time, wherever they are. */
export interface Source {
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export const CHUNK_BYTES = 512 * 1024;

export const readAll = (source: Source): Promise<Uint8Array> => source.read(0, source.size);

export async function* chunksOf(
  source: Source,
  from = 0,
  length = source.size,
  step = CHUNK_BYTES,
): AsyncGenerator<Uint8Array> {
  for (let at = 0; at < length; at += step)
    yield await source.read(from + at, Math.min(step, length - at));
}

export function sourceOf(bytes: Uint8Array): Source {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export async function joined(chunks: Chunks): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}
