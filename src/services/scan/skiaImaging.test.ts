import { inflateSync } from 'node:zlib';

import fc from 'fast-check';
import sharp from 'sharp';

import { nodeSkia } from '../../../scripts/nodeImaging';
import { BASE, decode, negative, spots, WIDE_FRAME, wideShot } from '../../../test/negative';
import { Refusal } from '../../lib/refusal';
import { sampleBase } from '../../lib/scan/base';
import { huffmanDeflate } from '../../lib/scan/deflate';
import { uprightOf } from '../../lib/scan/exif';
import { cropOf, inSource, mirror, rotate, WHOLE, type Point } from '../../lib/scan/geometry';
import { record, redo, undo } from '../../lib/scan/history';
import { checkedSize } from '../../lib/scan/pictureFile';
import { analysisFor, renderingFor } from '../../lib/scan/rendering';
import { isBlank, isBlueClipped } from '../../lib/scan/tone';
import { noEdits, type Rgb, type Treatment } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import { createImaging } from './skiaImaging';
import type { SkiaApi } from './skiaPipeline';
import type { Capture, Imaging } from './types';

const plain: Treatment = { format: '135', filmType: 'colorNeg', base: null, edits: noEdits };
const nothing = async () => {};
let skia: SkiaApi;
let imaging: Imaging;
let capture: Capture;

const open = async (picture: sharp.Sharp) => imaging.open(await picture.toBuffer(), nothing);
const flat = (background: object, width = 60) =>
  sharp({ create: { width, height: 40, channels: 3, background } }).png();

async function write(
  change: Partial<Treatment> = {},
  format: OutputFormat = 'png',
  from = capture,
) {
  const { parts } = await from.write(renderingFor(from, { ...plain, ...change }), format, {
    breathe: nothing,
  });
  return decode(Buffer.concat(parts));
}

const tap = (spot: Point, from = capture, treatment = plain) =>
  sampleBase(from.pixels, spot, analysisFor(from, treatment));
const spread = (colour: number[]) => Math.max(...colour) - Math.min(...colour);

const meanError = (a: Uint8Array, b: Uint8Array) =>
  a.reduce((sum, value, at) => sum + Math.abs(value - b[at]!), 0) / a.length;

beforeAll(async () => {
  skia = await nodeSkia();
  imaging = createImaging(skia, () => null);
  capture = await open(negative(480, 360).png());
});

test('auto base passes over sprocket holes, and a tap agrees with it', () => {
  const { base, guessed } = analysisFor(capture, plain).auto;
  expect(guessed).toBe(false);
  for (const found of [base, tap(spots.base) as Rgb]) {
    expect(
      Math.max(Math.abs(found.r - BASE.r), Math.abs(found.g - BASE.g), Math.abs(found.b - BASE.b)),
    ).toBeLessThan(4);
  }
  expect([tap(spots.holder), tap(spots.hole)]).toEqual(['holder', 'bareLight']);
  const noBorder = { ...plain, edits: { ...noEdits, crop: WHOLE } };
  expect(analysisFor(capture, noBorder).auto.guessed).toBe(true);
});

test('a colour negative becomes a neutral ramp from black to white, with its red patch red', async () => {
  const { at } = await write({ base: BASE });
  expect(Math.max(...at(0.06, 0.7))).toBeLessThan(20);
  expect(Math.min(...at(0.94, 0.7))).toBeGreaterThan(235);
  expect(spread(at(0.5, 0.7))).toBeLessThan(16);
  expect(at(0.24, 0.24)[0]! - at(0.24, 0.24)[1]!).toBeGreaterThan(120);
});

test('a sprocket hole in black-and-white film is told by its shape, even under a yellow lamp', async () => {
  const film = await open(
    negative(480, 360)
      .recomb([
        [0.3, 0.5, 0],
        [0.3, 0.4, 0],
        [0.1, 0.1, 0],
      ])
      .png(),
  );
  const bw = { ...plain, filmType: 'bwNeg' } as const;
  expect(tap(spots.hole, film, bw)).toBe('bareLight');
  for (const spot of [spots.base, { x: 0.59, y: 0.93 }]) {
    expect((tap(spot, film, bw) as Rgb).r).toBeCloseTo(137, -1);
  }
});

test('bare light inside the crop changes neither the base nor the colours', async () => {
  const wide = await open(await wideShot());
  const fitted = { ...plain, edits: { ...noEdits, crop: WIDE_FRAME } };
  for (const treatment of [plain, fitted]) {
    expect(Math.abs(analysisFor(wide, treatment).auto.base.b - BASE.b)).toBeLessThan(6);
  }
  const { at } = await write({}, 'png', wide);
  expect(Math.max(...at(0.17, 0.6))).toBeLessThan(35);
  expect(spread(at(0.5, 0.6))).toBeLessThan(16);
  expect(tap({ x: 0.05, y: 0.5 }, wide)).toBe('bareLight');
});

test('a channel’s black point is three quarters its own and one quarter the lowest', () => {
  // With this base, the thinnest red is 0.5 and the thinnest green and blue are 0.
  const counts = (...values: number[]) =>
    Uint32Array.from({ length: 256 }, (_, value) => Number(values.includes(value)));
  const picture = { r: counts(0, 100), g: counts(0, 100), b: counts(0, 100), luma: counts(0, 100) };
  const analysis = { ...analysisFor(capture, plain), picture };
  const { curves } = renderingFor(
    capture,
    { ...plain, base: { r: 200, g: 100, b: 100 } },
    analysis,
  );
  expect([curves.r[125], curves.r[100], curves.g[100]]).toEqual([0, 51, 0]);
});

test('clipped blue is reported for a colour negative, and a black holder is not taken for it', async () => {
  const clipped = await open(negative(480, 360).linear([1, 1, 1], [0, 0, -45]).png());
  const held = await open(
    sharp(await negative(300, 360).png().toBuffer()).extend({ left: 180, background: 'black' }),
  );
  expect([clipped, capture, held].map((each) => isBlueClipped(analysisFor(each, plain)))).toEqual([
    true,
    false,
    false,
  ]);
  expect(isBlueClipped(analysisFor(clipped, { ...plain, filmType: 'bwNeg' }))).toBe(false);
});

test('black-and-white is grey, and a slide is not inverted', async () => {
  expect(new Set((await write({ filmType: 'bwNeg' })).at(0.24, 0.24)).size).toBe(1);
  const slide = await write({ filmType: 'slide' });
  expect(slide.at(0.1, 0.7)[0]).toBeGreaterThan(slide.at(0.9, 0.7)[0]! + 100);
});

test.each([
  [{ brightness: 60 }, 0.5, 1],
  [{ contrast: 60 }, 0.25, -1],
  [{ shadows: 100 }, 0.3, 1],
  [{ highlights: -100 }, 0.7, -1],
  [{ gains: { r: 0, g: 100, b: 0 } }, 0.5, 1],
])('%j moves the tone at %d the right way', async (edit, x, sign) => {
  const [before, after] = [await write(), await write({ edits: { ...noEdits, ...edit } })];
  expect(sign * (after.at(x, 0.7)[1]! - before.at(x, 0.7)[1]!)).toBeGreaterThan(20);
});

test('libvips reads all four formats, and the lossless three hold the same pixels', async () => {
  const [png, tiff, webp, jpeg] = [
    await write(),
    await write({}, 'tiff'),
    await write({}, 'webp'),
    await write({}, 'jpeg'),
  ];
  expect([png.width, png.height]).toEqual([408, 272]);
  expect([tiff, webp].map(({ data }) => data.equals(png.data))).toEqual([true, true]);
  expect(meanError(jpeg.data, png.data)).toBeLessThan(6);
});

test('turning and mirroring move the same pixels as libvips does', async () => {
  const upright = await write();
  const { width, height } = upright;
  let expected = await sharp(upright.data, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
  let { edits } = plain;
  for (const move of [rotate, mirror, rotate, rotate, mirror, rotate]) {
    edits = move(edits, cropOf({ ...plain, edits }, capture));
    expected = await (
      move === rotate ? sharp(expected).rotate(90) : sharp(expected).flop()
    ).toBuffer();
    expect(inSource(edits.crop!, edits).x).toBeCloseTo(0.075);
    expect((await write({ edits })).data.equals((await decode(expected)).data)).toBe(true);
  }
});

test.each(['jpeg', 'png', 'webp'] as const)(
  'a %s comes out as libvips turns it, in each EXIF orientation',
  async (format) => {
    const edits = { ...noEdits, turns: 1, crop: { x: 0.1, y: 0.2, w: 0.5, h: 0.7 } };
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      const file = await negative(120, 90, 0)
        .withExif({})
        .withMetadata({ orientation })
        .toFormat(format, { quality: 100, lossless: true, chromaSubsampling: '4:4:4' })
        .toBuffer();
      const untouched = Buffer.from(file);
      const [ours, theirs] = [
        await imaging.open(file, nothing),
        await open(sharp(file).autoOrient().png()),
      ];
      const [got, expected] = [
        await write({ edits }, 'png', ours),
        await write({ edits }, 'png', theirs),
      ];
      expect([got.width, got.height, file.equals(untouched)]).toEqual([
        expected.width,
        expected.height,
        true,
      ]);
      expect(meanError(got.data, expected.data)).toBeLessThan(3);
      expect(meanError(ours.pixels.data, theirs.pixels.data)).toBeLessThan(1);
    }
  },
);

test('a WebP whose EXIF block has no label is turned once, not twice', async () => {
  const file = await negative(120, 90).withMetadata({ orientation: 6 }).webp().toBuffer();
  const at = file.indexOf('Exif\0\0');
  const bare = Buffer.concat([file.subarray(0, at), file.subarray(at + 6)]);
  for (const length of [4, at - 4]) bare.writeUInt32LE(bare.readUInt32LE(length) - 6, length);
  expect(await imaging.open(bare, nothing)).toMatchObject({ width: 90, height: 120 });
});

test.each(['colorNeg', 'bwNeg', 'slide'] as const)(
  'the preview’s shader and the export agree on %s',
  async (filmType) => {
    const edits = {
      ...noEdits,
      crop: WHOLE,
      turns: 3,
      mirrored: true,
      contrast: 30,
      gains: { r: 40, g: 0, b: -20 },
    };
    const [size, treatment] = [
      { width: 360, height: 480 },
      { ...plain, filmType, edits },
    ];
    const surface = skia.Surface.Make(size.width, size.height)!;
    surface.getCanvas().drawPicture(capture.preview(renderingFor(capture, treatment), size));
    const shown = await decode(surface.makeImageSnapshot().encodeToBytes());
    expect(meanError(shown.data, (await write(treatment)).data)).toBeLessThan(0.05);
  },
);

test('a picture of several bands is whole when turned, and can be saved a second time', async () => {
  const [width, height] = [3400, 2500];
  const large = await open(negative(width, height).jpeg());
  const upright = await write({ edits: { ...noEdits, crop: WHOLE } }, 'tiff', large);
  const turned = await write({ edits: { ...noEdits, crop: WHOLE, turns: 1 } }, 'tiff', large);
  const expected = await sharp(upright.data, { raw: { width, height, channels: 3 } })
    .rotate(90)
    .raw()
    .toBuffer();
  expect(turned.data.equals(expected)).toBe(true);
  large.close();
});

test('Skia is left holding no copy of a file or of a positive, and is never given part of a buffer', async () => {
  const held = new Set<unknown>();
  const fromBytes = skia.Data.fromBytes.bind(skia.Data);
  // A phone's Skia copies the whole buffer, and keeps the copy until it is disposed of.
  const copying = jest.spyOn(skia.Data, 'fromBytes').mockImplementation((bytes) => {
    const data = fromBytes(new Uint8Array(bytes.buffer.slice(0)));
    held.add(data);
    return Object.assign(data, { dispose: () => void held.delete(data) });
  });
  const padded = Buffer.concat([Buffer.alloc(9), await negative(120, 90).png().toBuffer()]);
  const opened = await imaging.open(padded.subarray(9), nothing);
  opened.preview(renderingFor(opened, plain), opened).dispose();
  expect((await write({}, 'jpeg', opened)).width).toBe(102);
  expect([copying.mock.calls.length > 2, held.size]).toEqual([true, 0]);
  copying.mockRestore();
});

test.each([BASE, { r: 0, g: 0, b: 0 }])(
  'a frame of nothing but %j is blank, and is not stretched',
  async (colour) => {
    const blank = await open(flat(colour));
    expect([isBlank(analysisFor(blank, plain)), isBlank(analysisFor(capture, plain))]).toEqual([
      true,
      false,
    ]);
    expect(new Set((await write({}, 'tiff', blank)).data).size).toBe(1);
  },
);

test.each(['jpeg', 'png', 'webp'] as const)('a %s that is cut short is refused', async (format) => {
  const file = await negative(200, 150).toFormat(format).toBuffer();
  expect(checkedSize(file)).toEqual({ width: 200, height: 150 });
  expect(() => checkedSize(file.subarray(0, file.length - 200))).toThrow('scan.errors.damaged');
});

test('the size is read from each kind of WebP, and from a progressive JPEG', async () => {
  const picture = () => negative(201, 150);
  for (const each of [
    picture().webp({ lossless: true }),
    picture().withMetadata().webp(),
    picture().jpeg({ progressive: true }),
  ]) {
    expect(checkedSize(await each.toBuffer())).toEqual({ width: 201, height: 150 });
  }
});

test('a damaged header is refused by cause, or read, and never breaks the reader', async () => {
  const files = await Promise.all(
    (['jpeg', 'png', 'webp'] as const).map((format) =>
      negative(16, 16).withMetadata({ orientation: 6 }).toFormat(format).toBuffer(),
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...files),
      fc.nat(),
      fc.nat(255),
      fc.nat(2000),
      (file, at, byte, length) => {
        const bytes = Uint8Array.from(file.subarray(0, length));
        bytes[at % file.length] = byte;
        let outcome: unknown;
        try {
          outcome = [checkedSize(bytes), uprightOf(bytes)];
        } catch (error) {
          outcome = error;
        }
        expect(Array.isArray(outcome) || outcome instanceof Refusal).toBe(true);
      },
    ),
    { numRuns: 2000 },
  );
});

test('a picture over 100 megapixels is refused unread, and WebP refuses a side it cannot hold', async () => {
  const file = await negative(16, 16).jpeg().toBuffer();
  file.writeUInt32BE(0x2ee02ee0, file.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  await expect(imaging.open(file, nothing)).rejects.toThrow('scan.errors.tooLarge');
  const wide = await open(flat(BASE, 17_000));
  await expect(write({ edits: { ...noEdits, crop: WHOLE } }, 'webp', wide)).rejects.toThrow(
    'webpSide',
  );
});

test('zlib inflates whatever the TIFF compressor deflates', () => {
  // Counts that double give the deepest tree, which must be flattened to 15 bits.
  const skewed = Uint8Array.from({ length: 2 ** 19 }, (_, at) => 255 - Math.clz32(at));
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1, maxLength: 5000, size: 'max' }), (data) => {
      const counts = new Uint32Array(256);
      for (const byte of data) counts[byte]! += 1;
      expect(inflateSync(huffmanDeflate(data, counts)).equals(data)).toBe(true);
    }),
    { examples: [[skewed], [new Uint8Array(70_000).fill(255)]] },
  );
});

test('the editor keeps 50 steps of undo, and a new step drops the redo', () => {
  let history = { past: [], present: { step: 0 }, future: [] } as Parameters<
    typeof undo<{ step: number }>
  >[0];
  for (let step = 1; step <= 60; step += 1) history = record(record(history, { step }), { step });
  for (let step = 0; step < 99; step += 1) history = undo(history);
  expect([history.present.step, redo(history).present.step]).toEqual([10, 11]);
  expect(record(history, { step: -1 }).future).toEqual([]);
});
