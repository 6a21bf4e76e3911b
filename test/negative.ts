import sharp from 'sharp';

export const BASE = { r: 222, g: 140, b: 84 };
/** Spots in the synthetic negative, as parts of its size. */
export const spots = {
  base: { x: 0.04, y: 0.5 },
  holder: { x: 0.5, y: 0.015 },
  hole: { x: 0.53, y: 0.93 },
};

/**
 * A colour negative under light, as RGB bytes: a black holder, orange base with sprocket holes, and
 * a frame that runs from shadow on the left to highlight on the right, with a red patch top left.
 */
function negativePixels(width: number, height: number, grain = 3): Buffer {
  const data = Buffer.alloc(width * height * 3);
  let seed = 1;
  const noise = () => ((seed = (Math.imul(seed, 1_103_515_245) + 12_345) | 0) / 2 ** 31) * grain;
  for (let y = 0, at = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const [u, v] = [x / width, y / height];
      const inFrame = u > 0.075 && u < 0.925 && v > 0.125 && v < 0.875;
      const hole = v > 0.9 && v < 0.96 && (u * 8) % 1 < 0.5;
      const red = inFrame && u > 0.2 && u < 0.35 && v > 0.2 && v < 0.4;
      const density = inFrame ? 0.05 + (0.75 * (u - 0.075)) / 0.85 : 0;
      for (let channel = 0; channel < 3; channel += 1) {
        const base = channel === 0 ? BASE.r : channel === 1 ? BASE.g : BASE.b;
        const film = base * (1 - (red && channel === 0 ? 0.7 : density));
        data[at++] = (v < 0.03 ? 8 : hole ? 248 : film) + Math.max(-6, Math.min(6, noise()));
      }
    }
  }
  return data;
}

export function negative(width = 800, height = 600, grain?: number): sharp.Sharp {
  return sharp(negativePixels(width, height, grain), { raw: { width, height, channels: 3 } });
}

/** Where the frame lies in `wideShot`. */
export const WIDE_FRAME = { x: 0.2025, y: 0.2375, w: 0.595, h: 0.525 };

/** The same negative from too far away, with bare light all round it. */
export async function wideShot(): Promise<sharp.Sharp> {
  const background = { r: 220, g: 222, b: 229 };
  const input = await negative(560, 420).png().toBuffer();
  return sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .composite([{ input }])
    .png();
}

export interface Decoded {
  readonly data: Buffer;
  readonly width: number;
  readonly height: number;
  /** The colour at a spot given as parts of the picture. */
  at(x: number, y: number): number[];
}

/** Reads a picture with libvips, which shares no encoder with the app's TIFF. */
export async function decode(file: Uint8Array | string): Promise<Decoded> {
  const { data, info } = await sharp(file)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const at = (x: number, y: number): number[] => {
    const start = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
    return [...data.subarray(start, start + 3)];
  };
  return { data, width, height, at };
}
