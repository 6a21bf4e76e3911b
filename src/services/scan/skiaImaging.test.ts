import { inflateSync } from 'node:zlib';

import fc from 'fast-check';
import sharp from 'sharp';

import { nodeImaging } from '../../../scripts/nodeImaging';
import { BASE, decode, negative, spots } from '../../../test/negative';
import { sampleBase } from '../../lib/scan/base';
import { huffmanDeflate } from '../../lib/scan/deflate';
import { cropOf, inSource, mirror, rotate, WHOLE } from '../../lib/scan/geometry';
import { record, redo, undo } from '../../lib/scan/history';
import { analysisFor, renderingFor } from '../../lib/scan/rendering';
import { isBlank } from '../../lib/scan/tone';
import { noEdits, type Treatment } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import type { Capture, Imaging } from './types';

const plain: Treatment = { format: '135', filmType: 'colorNeg', base: null, edits: noEdits };
const nothing = async () => {};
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
  const { parts } = await from.write(renderingFor(from, { ...plain, ...change }), format, nothing);
  return decode(Buffer.concat(parts));
}

beforeAll(async () => {
  imaging = await nodeImaging();
  capture = await open(negative(480, 360).png());
});

test('auto base passes over sprocket holes, and a tap agrees with it', () => {
  const { base, guessed } = analysisFor(capture, plain).auto;
  expect(guessed).toBe(false);
  for (const found of [base, sampleBase(capture.pixels, spots.base)!]) {
    expect(
      Math.max(Math.abs(found.r - BASE.r), Math.abs(found.g - BASE.g), Math.abs(found.b - BASE.b)),
    ).toBeLessThan(4);
  }
  expect(sampleBase(capture.pixels, spots.holder)).toBeNull();
  const noBorder = { ...plain, edits: { ...noEdits, crop: WHOLE } };
  expect(analysisFor(capture, noBorder).auto.guessed).toBe(true);
});

test('a colour negative becomes a neutral ramp from black to white, with its red patch red', async () => {
  const { at } = await write({ base: BASE });
  expect(Math.max(...at(0.06, 0.7))).toBeLessThan(20);
  expect(Math.min(...at(0.94, 0.7))).toBeGreaterThan(235);
  expect(Math.max(...at(0.5, 0.7)) - Math.min(...at(0.5, 0.7))).toBeLessThan(16);
  expect(at(0.24, 0.24)[0]! - at(0.24, 0.24)[1]!).toBeGreaterThan(120);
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
  const error = jpeg.data.reduce((sum, value, at) => sum + Math.abs(value - png.data[at]!), 0);
  expect(error / png.data.length).toBeLessThan(6);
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

test.each([
  [6, 270],
  [8, 90],
  [3, 180],
])('a picture with EXIF orientation %d comes out upright', async (orientation, stored) => {
  const turned = await negative(480, 360).rotate(stored).png().toBuffer();
  const positive = await write(
    {},
    'png',
    await open(sharp(turned).withMetadata({ orientation }).jpeg()),
  );
  expect(positive.width).toBe(408);
  expect(positive.at(0.24, 0.24)[0]! - positive.at(0.24, 0.24)[1]!).toBeGreaterThan(100);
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
  expect(() => imaging.check(file)).not.toThrow();
  expect(() => imaging.check(file.subarray(0, file.length - 200))).toThrow('scan.errors.damaged');
});

test('a picture over 100 megapixels is refused unread, and WebP refuses a side it cannot hold', async () => {
  const file = await negative(16, 16).jpeg().toBuffer();
  file.writeUInt32BE(0x2ee02ee0, file.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  expect(() => imaging.check(file)).toThrow('scan.errors.tooLarge');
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
