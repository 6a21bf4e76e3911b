/**
 * A zlib stream of Huffman codes with no search for repeats. Film grain has almost none to find,
 * and on a phone the search is most of what a general compressor costs.
 */

const END_OF_BLOCK = 256;
const LONGEST_CODE = 15;
/** The most bytes that Adler-32 can sum before its totals must be reduced to fit 31 bits. */
const ADLER_RUN = 3800;

function codeLengths(counts: Uint32Array): Uint8Array {
  // Raising the rarest counts flattens the tree until it is shallow enough.
  for (let floor = 1; ; floor *= 4) {
    const lengths = new Uint8Array(counts.length);
    const nodes = [...counts]
      .flatMap((count, symbol) =>
        count > 0 ? [{ weight: Math.max(count, floor), symbols: [symbol] }] : [],
      )
      .sort((a, b) => a.weight - b.weight);
    const merged: typeof nodes = [];
    const lightest = (): (typeof nodes)[number] =>
      ((nodes[0]?.weight ?? Infinity) <= (merged[0]?.weight ?? Infinity) ? nodes : merged).shift()!;
    while (nodes.length + merged.length > 1) {
      const [a, b] = [lightest(), lightest()];
      const symbols = a.symbols.concat(b.symbols);
      for (const symbol of symbols) lengths[symbol]! += 1;
      merged.push({ weight: a.weight + b.weight, symbols });
    }
    if (Math.max(...lengths) <= LONGEST_CODE) return lengths;
  }
}

function reversed(code: number, length: number): number {
  let result = 0;
  for (let bit = 0; bit < length; bit += 1) result |= ((code >> bit) & 1) << (length - 1 - bit);
  return result;
}

/** The canonical codes, in the bit order in which deflate sends them. */
function codesFor(lengths: Uint8Array): Uint16Array {
  const codes = new Uint16Array(lengths.length);
  for (let length = 1, next = 0; length <= LONGEST_CODE; length += 1, next <<= 1) {
    for (let symbol = 0; symbol < lengths.length; symbol += 1) {
      if (lengths[symbol] === length) codes[symbol] = reversed(next++, length);
    }
  }
  return codes;
}

/** One final block's header, as [value, bits] pairs. Each code length is sent in four plain bits. */
function header(lengths: Uint8Array): (readonly [number, number])[] {
  return [
    [0x0178, 16], // zlib
    [0b101, 3], // the last block, with its own codes
    [0, 10], // 257 literal codes, one distance code
    [15, 4], // 19 codes for code lengths:
    [0, 9], // the three for runs are unused,
    ...Array.from({ length: 16 }, () => [4, 3] as const),
    ...[...lengths, 0].map((length) => [reversed(length, 4), 4] as const),
  ];
}

/** `counts` says how often each byte value occurs in `data`, which must not be empty. */
export function huffmanDeflate(data: Uint8Array, counts: Uint32Array): Uint8Array {
  const withEnd = Uint32Array.of(...counts, 1);
  const lengths = codeLengths(withEnd);
  const codes = codesFor(lengths);
  const bitCount = withEnd.reduce((sum, count, symbol) => sum + count * lengths[symbol]!, 0);
  // Whole 16-bit words are written at once. Every phone and browser is little-endian.
  const words = new Uint16Array(Math.ceil(bitCount / 16) + 80);
  let [at, pending, bits] = [0, 0, 0];
  function put([value, count]: readonly [number, number]): void {
    pending |= value << bits;
    bits += count;
    if (bits >= 16) [words[at++], pending, bits] = [pending, pending >>> 16, bits - 16];
  }

  header(lengths).forEach(put);
  let [low, high] = [1, 0];
  // The hot loop works on locals: a variable that `put` can see is far slower without a JIT.
  let [word, buffer, held] = [at, pending, bits];
  for (let from = 0; from < data.length; from += ADLER_RUN) {
    for (let index = from, end = Math.min(data.length, from + ADLER_RUN); index < end; index += 1) {
      const byte = data[index]!;
      high += low += byte;
      buffer |= codes[byte]! << held;
      held += lengths[byte]!;
      if (held >= 16) {
        words[word++] = buffer;
        buffer >>>= 16;
        held -= 16;
      }
    }
    low %= 65_521;
    high %= 65_521;
  }
  [at, pending, bits] = [word, buffer, held];
  put([codes[END_OF_BLOCK]!, lengths[END_OF_BLOCK]!]);

  words[at] = pending;
  const size = at * 2 + Math.ceil(bits / 8);
  new DataView(words.buffer).setUint32(size, high * 65_536 + low);
  return new Uint8Array(words.buffer, 0, size + 4);
}
